import { getGroupPosition, matchesSearch, type GroupPosition } from '../../components';
import {
  groupAreasByProperty,
  type Overview,
  type PropertyWork,
  type UnfinishedInspection,
  type UninspectedArea,
} from '../../domain/overview';

export type OverviewItem = { key: string } & (
  | { type: 'inspection'; inspection: UnfinishedInspection; position: GroupPosition }
  | { type: 'unsent'; count: number; position: GroupPosition }
  | { type: 'property'; name: string; dueCount: number }
  | { type: 'area'; area: UninspectedArea; position: GroupPosition }
  | { type: 'noAreas'; propertyId: string }
);

function buildPropertyItems({ property, areas }: PropertyWork, search: string): OverviewItem[] {
  const matches = areas.filter((area) => matchesSearch(search, property.name, area.name));
  const rows = matches.map<OverviewItem>((area, index) => ({
    type: 'area',
    key: area.id,
    area,
    position: getGroupPosition(index, matches.length),
  }));
  if (!property.hasAreas && matchesSearch(search, property.name)) {
    rows.push({ type: 'noAreas', key: `${property.id}:noAreas`, propertyId: property.id });
  }
  if (rows.length === 0) return [];
  const dueCount = matches.filter((area) => area.hasPoints).length;
  return [{ type: 'property', key: property.id, name: property.name, dueCount }, ...rows];
}

function buildInspectionItems(overview: Overview, search: string): OverviewItem[] {
  const inspections = overview.unfinishedInspections.filter(({ propertyName, areaName }) =>
    matchesSearch(search, propertyName, areaName),
  );
  const hasUnsentItem = overview.unsentCount > 0 && search === '';
  const itemCount = inspections.length + (hasUnsentItem ? 1 : 0);
  const items = inspections.map<OverviewItem>((inspection, index) => ({
    type: 'inspection',
    key: `${inspection.areaId}:inspection`,
    inspection,
    position: getGroupPosition(index, itemCount),
  }));
  if (hasUnsentItem) {
    const position = getGroupPosition(itemCount - 1, itemCount);
    items.push({ type: 'unsent', key: 'unsent', count: overview.unsentCount, position });
  }
  return items;
}

/** Flattens the overview into the items of one virtualized list. */
export function buildOverviewItems(overview: Overview, search: string): OverviewItem[] {
  return [
    ...buildInspectionItems(overview, search),
    ...groupAreasByProperty(overview).flatMap((work) => buildPropertyItems(work, search)),
  ];
}
