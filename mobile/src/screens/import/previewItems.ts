import { getGroupPosition, type GroupPosition } from '../../components';
import type {
  ImportPlan,
  PlannedArea,
  PlannedPoint,
} from '../../domain/checklistImport/importPlan';
import type { ParsedChecklist, RowError } from '../../domain/checklistImport/parseChecklist';

export type PreviewItem =
  | { type: 'errorHeading' }
  | { type: 'error'; error: RowError; showsSheet: boolean; position: GroupPosition }
  | { type: 'areaHeading'; area: PlannedArea }
  | { type: 'point'; point: PlannedPoint; position: GroupPosition };

/** Flattens the preview for a virtualized list: the row errors first, then each area. */
export function buildPreviewItems(
  { rowErrors, sheetNames }: ParsedChecklist,
  plan: ImportPlan,
): PreviewItem[] {
  const errorItems = rowErrors.map((error, index): PreviewItem => ({
    type: 'error',
    error,
    showsSheet: sheetNames.length > 1,
    position: getGroupPosition(index, rowErrors.length),
  }));
  const areaItems = plan.areas.flatMap((area): PreviewItem[] => [
    { type: 'areaHeading', area },
    ...area.points.map((point, index): PreviewItem => ({
      type: 'point',
      point,
      position: getGroupPosition(index, area.points.length),
    })),
  ]);
  return errorItems.length > 0
    ? [{ type: 'errorHeading' }, ...errorItems, ...areaItems]
    : areaItems;
}
