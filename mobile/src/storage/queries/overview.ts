import { countBusinessDaysLeft, getMonthStart } from '../../domain/calendar';
import { computeComplianceRate } from '../../domain/compliance';
import type {
  Overview,
  OverviewProperty,
  UnfinishedInspection,
  UninspectedArea,
} from '../../domain/overview';
import type { Reader } from '../database';
import { listHolidayDates } from './common';

// CROSS JOIN fixes the join order, so that areas are read by index in their sort order.
const ACTIVE_AREAS = `properties CROSS JOIN areas
  ON areas.propertyId = properties.id AND areas.active = 1 AND properties.active = 1`;
const HAS_POINTS = 'EXISTS (SELECT 1 FROM points WHERE areaId = areas.id AND points.active = 1)';

function listProperties(reader: Reader): Promise<OverviewProperty[]> {
  return reader.getAll(
    `SELECT id, name,
       EXISTS (SELECT 1 FROM areas WHERE propertyId = properties.id AND areas.active = 1) AS hasAreas
     FROM properties WHERE active = 1 ORDER BY name COLLATE NOCASE`,
  );
}

function listUninspectedAreas(reader: Reader, monthStart: string): Promise<UninspectedArea[]> {
  return reader.getAll(
    `SELECT areas.id, areas.propertyId, areas.name, areas.kind, ${HAS_POINTS} AS hasPoints,
       latest.completedAt, latest.okCount, latest.deficientCount
     FROM ${ACTIVE_AREAS}
     LEFT JOIN inspections AS latest ON latest.rowid = (
       SELECT rowid FROM inspections WHERE areaId = areas.id AND status = 'completed'
       ORDER BY completedAt DESC LIMIT 1)
     WHERE latest.completedAt IS NULL OR latest.completedAt < ?
     ORDER BY areas.sortIndex`,
    [monthStart],
  );
}

async function countAreasWithPoints(reader: Reader): Promise<number> {
  const row = await reader.getFirst<{ count: number }>(
    `SELECT count(*) AS count FROM ${ACTIVE_AREAS} WHERE ${HAS_POINTS}`,
  );
  return row!.count;
}

/** The inspections of `memberId` come first. */
function listUnfinishedInspections(
  reader: Reader,
  memberId: string,
): Promise<UnfinishedInspection[]> {
  return reader.getAll(
    `SELECT inspections.id, areaId, areas.name AS areaName, properties.name AS propertyName,
       inspectorId, inspectorName, isPending, json_array_length(checklist) AS pointCount,
       (SELECT count(*) FROM ratings WHERE inspectionId = inspections.id) AS ratedCount
     FROM inspections
     JOIN areas ON areas.id = areaId AND areas.active
     JOIN properties ON properties.id = areas.propertyId AND properties.active
     WHERE status = 'inProgress' ORDER BY inspectorId = ? DESC, updatedAt DESC`,
    [memberId],
  );
}

async function getRateSince(reader: Reader, monthStart: string): Promise<number | null> {
  const totals = await reader.getFirst<{ okCount: number; deficientCount: number }>(
    `SELECT total(okCount) AS okCount, total(deficientCount) AS deficientCount
     FROM inspections JOIN properties ON properties.id = propertyId AND properties.active
     WHERE status = 'completed' AND completedAt >= ?`,
    [monthStart],
  );
  return computeComplianceRate(totals!.okCount, totals!.deficientCount);
}

export async function getOverview(
  reader: Reader,
  today: string,
  memberId: string,
): Promise<Overview> {
  const monthStart = getMonthStart(today.slice(0, 7));
  const uninspectedAreas = await listUninspectedAreas(reader, monthStart);
  const areaCount = await countAreasWithPoints(reader);
  return {
    properties: await listProperties(reader),
    uninspectedAreas,
    unfinishedInspections: await listUnfinishedInspections(reader, memberId),
    areaCount,
    inspectedCount: areaCount - uninspectedAreas.filter((area) => area.hasPoints).length,
    complianceRate: await getRateSince(reader, monthStart),
    businessDaysLeft: countBusinessDaysLeft(today, await listHolidayDates(reader)),
  };
}
