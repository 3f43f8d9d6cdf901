import type { Area, Point } from '../../api/types';
import type { AreaProgress } from '../../domain/areaStatus';
import type { ExistingArea } from '../../domain/checklistImport/importPlan';
import type { Reader } from '../database';

export interface AreaSummary extends Area, AreaProgress {
  lastInspectionId: string | null;
  okCount: number | null;
  deficientCount: number | null;
}

export interface AreaDetail extends AreaSummary {
  propertyName: string;
  points: Point[];
}

const SELECT_AREA_SUMMARIES = `
  SELECT areas.*, properties.name AS propertyName,
         latest.id AS lastInspectionId, latest.completedAt AS lastCompletedAt,
         latest.okCount, latest.deficientCount,
         (SELECT count(*) FROM points WHERE areaId = areas.id AND active = 1) AS pointCount,
         EXISTS (SELECT 1 FROM inspections WHERE areaId = areas.id AND status = 'inProgress')
           AS isInProgress
  FROM areas JOIN properties ON properties.id = areas.propertyId
  LEFT JOIN inspections AS latest ON latest.id = (
    SELECT id FROM inspections WHERE areaId = areas.id AND status = 'completed'
    ORDER BY completedAt DESC LIMIT 1
  )
  WHERE areas.active = 1`;

export function listAreaSummaries(reader: Reader, propertyId: string): Promise<AreaSummary[]> {
  return reader.getAll(
    `${SELECT_AREA_SUMMARIES} AND areas.propertyId = ? ORDER BY areas.sortIndex`,
    [propertyId],
  );
}

/** Returns null for a deleted area. */
export async function getAreaDetail(reader: Reader, areaId: string): Promise<AreaDetail | null> {
  const area = await reader.getFirst<Omit<AreaDetail, 'points'>>(
    `${SELECT_AREA_SUMMARIES} AND areas.id = ?`,
    [areaId],
  );
  if (!area) return null;
  const points = await reader.getAll<Point>(
    'SELECT * FROM points WHERE areaId = ? AND active = 1 ORDER BY sortIndex',
    [areaId],
  );
  return { ...area, points };
}

export async function listExistingAreas(
  reader: Reader,
  propertyId: string,
): Promise<ExistingArea[]> {
  const rows = await reader.getAll<{ name: string; labelsJson: string[] }>(
    `SELECT name, (SELECT json_group_array(label) FROM points
                   WHERE areaId = areas.id AND active = 1) AS labelsJson
     FROM areas WHERE propertyId = ? AND active = 1 ORDER BY sortIndex`,
    [propertyId],
  );
  return rows.map(({ name, labelsJson }) => ({ name, labels: labelsJson }));
}
