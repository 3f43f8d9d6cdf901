import type { AreaKind } from '../../api/types';
import { getLabelKey } from '../checklists';
import type { ParsedChecklist, ParsedPoint } from './parseChecklist';

export interface ExistingArea {
  name: string;
  labels: string[];
}

type PointStatus = 'new' | 'existing' | 'duplicate';

export interface PlannedPoint {
  rowNumber: number;
  label: string;
  status: PointStatus;
}

export interface PlannedArea {
  name: string;
  kind: AreaKind;
  isNew: boolean;
  points: PlannedPoint[];
}

export interface ImportPlan {
  areas: PlannedArea[];
  newPointCount: number;
  /** Rows with an error, duplicates and points that the property already has. */
  skippedRowCount: number;
}

/** Previews what the server will add to a property that has `existingAreas`. */
export function planImport(checklist: ParsedChecklist, existingAreas: ExistingArea[]): ImportPlan {
  const existingKeys = existingAreas.map((area) => getLabelKey(area.name));
  const areas = checklist.areas.map(({ name, kind, points }) => {
    const existingArea = existingAreas[existingKeys.indexOf(getLabelKey(name))];
    const labelKeys = new Set(existingArea?.labels.map(getLabelKey));
    return {
      name,
      kind,
      isNew: existingArea === undefined,
      points: points.map((point) => planPoint(point, labelKeys)),
    };
  });
  const points = areas.flatMap((area) => area.points);
  const newPointCount = points.filter((point) => point.status === 'new').length;
  const skippedRowCount = checklist.rowErrors.length + points.length - newPointCount;
  return { areas, newPointCount, skippedRowCount };
}

function planPoint(point: ParsedPoint, existingLabelKeys: Set<string>): PlannedPoint {
  const { rowNumber, label } = point;
  if (point.isDuplicate) return { rowNumber, label, status: 'duplicate' };
  const status = existingLabelKeys.has(getLabelKey(label)) ? 'existing' : 'new';
  return { rowNumber, label, status };
}

export function getDistinctLabels(points: ParsedPoint[]): string[] {
  return points.filter((point) => !point.isDuplicate).map((point) => point.label);
}
