import type { AreaKind } from '../api/types';

/** An active area without a completed inspection this month. */
export interface UninspectedArea {
  id: string;
  propertyId: string;
  name: string;
  kind: AreaKind;
  sortIndex: number;
  /** Without points the area is not due; it needs a checklist first. */
  hasPoints: boolean;
  /** These three describe the latest completed inspection, and are null without one. */
  completedAt: string | null;
  okCount: number | null;
  deficientCount: number | null;
}

export interface OverviewProperty {
  id: string;
  name: string;
  hasAreas: boolean;
}

/** An inspection in progress, or an area that has only defect drafts so far. */
export interface UnfinishedInspection {
  areaId: string;
  areaName: string;
  propertyName: string;
  /** The inspector, unless that is the signed-in member. */
  colleagueName: string | null;
  pointCount: number;
  ratedCount: number;
  draftCount: number;
  isPending: boolean;
}

export interface Overview {
  /** By name. */
  properties: OverviewProperty[];
  /** In each property's own order. */
  uninspectedAreas: UninspectedArea[];
  unfinishedInspections: UnfinishedInspection[];
  /** Completed inspections that have not synced. */
  unsentCount: number;
  /** Active areas with points, and how many of them were inspected this month. */
  areaCount: number;
  inspectedCount: number;
  complianceRate: number | null;
  businessDaysLeft: number;
}

export interface PropertyWork {
  property: OverviewProperty;
  areas: UninspectedArea[];
}

/**
 * Returns the properties that have an area to inspect or to set up, or no area yet. An area with an
 * unfinished inspection is left out, because that inspection has its own entry.
 */
export function groupAreasByProperty(overview: Overview): PropertyWork[] {
  const startedAreaIds = new Set(overview.unfinishedInspections.map(({ areaId }) => areaId));
  const groups = new Map<string, PropertyWork>(
    overview.properties.map((property) => [property.id, { property, areas: [] }]),
  );
  for (const area of overview.uninspectedAreas) {
    if (!startedAreaIds.has(area.id)) groups.get(area.propertyId)?.areas.push(area);
  }
  return [...groups.values()].filter(
    ({ property, areas }) => areas.length > 0 || !property.hasAreas,
  );
}
