import { countBusinessDaysLeft, getMonthStart } from '../../domain/calendar';
import { computeComplianceRate } from '../../domain/compliance';
import type {
  Overview,
  OverviewProperty,
  UnfinishedInspection,
  UninspectedArea,
} from '../../domain/overview';
import type { Reader } from '../database';
import { getDefectDraftKey } from '../drafts';
import { listHolidayDates } from './common';

interface AreaCoverage {
  areaCount: number;
  inspectedCount: number;
  uninspectedAreasJson: UninspectedArea[];
}

function listProperties(reader: Reader): Promise<OverviewProperty[]> {
  return reader.getAll(
    `SELECT id, name,
       EXISTS (SELECT 1 FROM areas WHERE propertyId = properties.id AND areas.active = 1) AS hasAreas
     FROM properties WHERE active = 1 ORDER BY name COLLATE NOCASE`,
  );
}

/**
 * One pass over the active areas. SQLite builds the list as JSON, because reading thousands of rows
 * cell by cell takes longer than the query.
 */
async function getAreaCoverage(reader: Reader, monthStart: string): Promise<AreaCoverage> {
  const coverage = await reader.getFirst<AreaCoverage>(
    `WITH activeAreas AS MATERIALIZED (
       SELECT areas.id, areas.propertyId, areas.name, kind, sortIndex, completedAt, okCount,
         deficientCount, ifnull(completedAt >= ?, 0) AS isInspected,
         EXISTS (SELECT 1 FROM points WHERE areaId = areas.id AND points.active = 1) AS hasPoints
       FROM properties
       CROSS JOIN areas ON areas.propertyId = properties.id AND areas.active = 1
       LEFT JOIN inspections AS latest ON latest.rowid = (
         SELECT rowid FROM inspections WHERE areaId = areas.id AND status = 'completed'
         ORDER BY completedAt DESC LIMIT 1)
       WHERE properties.active = 1
     )
     SELECT total(hasPoints) AS areaCount, total(hasPoints AND isInspected) AS inspectedCount,
       json_group_array(json_object(
         'id', id, 'propertyId', propertyId, 'name', name, 'kind', kind, 'sortIndex', sortIndex,
         'hasPoints', json(iif(hasPoints, 'true', 'false')), 'completedAt', completedAt,
         'okCount', okCount, 'deficientCount', deficientCount
       )) FILTER (WHERE NOT isInspected) AS uninspectedAreasJson
     FROM activeAreas`,
    [monthStart],
  );
  return coverage!;
}

/** Includes areas that have only a defect draft. The work of `memberId` comes first. */
function listUnfinishedInspections(
  reader: Reader,
  memberId: string,
): Promise<UnfinishedInspection[]> {
  return reader.getAll(
    `WITH draftCounts AS (
       SELECT areaId, count(*) AS draftCount
       FROM drafts CROSS JOIN points ON points.id = replace(drafts.key, ?, '') AND points.active
       GROUP BY areaId
     ), startedAreas AS (
       SELECT areaId FROM inspections WHERE status = 'inProgress'
       UNION SELECT areaId FROM draftCounts
     )
     SELECT areas.id AS areaId, areas.name AS areaName, properties.name AS propertyName,
       iif(inspectorId != ?, inspectorName, NULL) AS colleagueName,
       ifnull(isPending, 0) AS isPending, ifnull(draftCount, 0) AS draftCount,
       ifnull(json_array_length(checklist),
         (SELECT count(*) FROM points WHERE areaId = areas.id AND points.active = 1)) AS pointCount,
       (SELECT count(*) FROM ratings WHERE inspectionId = inspections.id) AS ratedCount
     FROM startedAreas
     CROSS JOIN areas ON areas.id = startedAreas.areaId AND areas.active
     CROSS JOIN properties ON properties.id = areas.propertyId AND properties.active
     LEFT JOIN draftCounts ON draftCounts.areaId = areas.id
     LEFT JOIN inspections ON inspections.rowid = (
       SELECT rowid FROM inspections WHERE areaId = areas.id AND status = 'inProgress'
       ORDER BY isPending DESC, startedAt DESC LIMIT 1)
     ORDER BY colleagueName IS NOT NULL, updatedAt DESC`,
    [getDefectDraftKey(''), memberId],
  );
}

async function countUnsentInspections(reader: Reader): Promise<number> {
  const row = await reader.getFirst<{ count: number }>(
    `SELECT count(*) AS count FROM inspections INDEXED BY pendingInspections
     WHERE isPending = 1 AND status = 'completed'`,
  );
  return row!.count;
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
  const { uninspectedAreasJson, ...counts } = await getAreaCoverage(reader, monthStart);
  return {
    ...counts,
    properties: await listProperties(reader),
    uninspectedAreas: uninspectedAreasJson.sort(
      (first, second) => first.sortIndex - second.sortIndex,
    ),
    unfinishedInspections: await listUnfinishedInspections(reader, memberId),
    unsentCount: await countUnsentInspections(reader),
    complianceRate: await getRateSince(reader, monthStart),
    businessDaysLeft: countBusinessDaysLeft(today, await listHolidayDates(reader)),
  };
}
