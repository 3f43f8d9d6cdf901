import type { Area, ChecklistItem, Point } from '../../api/types';
import type { Defect, InspectionResult } from '../../domain/inspection';
import type { Reader } from '../database';
import { getDefectDraftKey } from '../drafts';
import { IN_JSON_ARRAY, type LocalInspection, type LocalRating } from '../rows';
import { findInspectionInProgress, getInspection, listRatings } from './common';

type AreaWithProperty = Area & { propertyName: string };

export interface PreviousDefect extends Defect {
  source: 'openTask' | 'lastInspection';
  foundAt: string;
}

/** Has no sync state or timestamp, so that only a visible change renders a row again. */
export interface ChecklistEntry extends ChecklistItem {
  rating: Pick<LocalRating, 'result' | keyof Defect> | null;
  hasDraft: boolean;
  recentNotes: string[];
  previousDefect: PreviousDefect | null;
}

export interface AreaChecklist {
  area: AreaWithProperty;
  /** Null until the first rating starts an inspection. */
  inspection: LocalInspection | null;
  /** The server does not know `inspection` yet, and an undo can still remove it. */
  isStartHeld: boolean;
  entries: ChecklistEntry[];
}

export interface LocalInspectionResult extends InspectionResult {
  inspection: LocalInspection;
  ratings: LocalRating[];
}

function mapByPointId<Row extends { pointId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.pointId, row]));
}

/** Returns null for an area that is unknown to this phone or deleted. */
export function getActiveArea(reader: Reader, areaId: string): Promise<AreaWithProperty | null> {
  return reader.getFirst(
    `SELECT areas.*, properties.name AS propertyName
     FROM areas JOIN properties ON properties.id = areas.propertyId
     WHERE areas.id = ? AND areas.active AND properties.active`,
    [areaId],
  );
}

/** For each point, its newest task that awaits rework, or else its defect of the last inspection. */
async function mapPreviousDefects(
  reader: Reader,
  areaId: string,
): Promise<Map<string, PreviousDefect>> {
  const lastDefects = await reader.getAll<PreviousDefect & { pointId: string }>(
    `SELECT pointId, note, photoKeys, photoMarks, ratedAt AS foundAt, 'lastInspection' AS source
     FROM ratings WHERE result = 'deficient' AND inspectionId = (
       SELECT id FROM inspections WHERE areaId = ? AND status = 'completed'
       ORDER BY completedAt DESC LIMIT 1)`,
    [areaId],
  );
  const openTasks = await reader.getAll<PreviousDefect & { pointId: string }>(
    `SELECT pointId, note, photoKeys, photoMarks, foundAt, 'openTask' AS source
     FROM tasks INDEXED BY tasksByArea
     WHERE areaId = ? AND status IN ('open', 'returned') ORDER BY foundAt`,
    [areaId],
  );
  return mapByPointId([...lastDefects, ...openTasks]);
}

async function listDefectDraftKeys(reader: Reader, checklist: ChecklistItem[]): Promise<string[]> {
  const drafts = await reader.getAll<{ key: string }>(
    `SELECT key FROM drafts WHERE key ${IN_JSON_ARRAY}`,
    [JSON.stringify(checklist.map(({ pointId }) => getDefectDraftKey(pointId)))],
  );
  return drafts.map(({ key }) => key);
}

async function listEntries(
  reader: Reader,
  areaId: string,
  inspection: LocalInspection | null,
): Promise<ChecklistEntry[]> {
  const points = await reader.getAll<ChecklistItem & Pick<Point, 'recentNotes'>>(
    `SELECT id AS pointId, label, recentNotes FROM points
     WHERE areaId = ? AND active = 1 ORDER BY sortIndex`,
    [areaId],
  );
  const ratings = await reader.getAll<ChecklistEntry['rating'] & { pointId: string }>(
    'SELECT pointId, result, note, photoKeys, photoMarks FROM ratings WHERE inspectionId = ?',
    [inspection?.id ?? null],
  );
  const checklist = inspection?.checklist ?? points;
  const pointsById = mapByPointId(points);
  const ratingsByPointId = mapByPointId(ratings);
  const previousDefects = await mapPreviousDefects(reader, areaId);
  const draftKeys = await listDefectDraftKeys(reader, checklist);
  return checklist.map(({ pointId, label }) => ({
    pointId,
    label,
    rating: ratingsByPointId.get(pointId) ?? null,
    hasDraft: draftKeys.includes(getDefectDraftKey(pointId)),
    recentNotes: pointsById.get(pointId)?.recentNotes ?? [],
    previousDefect: previousDefects.get(pointId) ?? null,
  }));
}

async function hasHeldStart(reader: Reader, areaId: string): Promise<boolean> {
  const start = await reader.getFirst(
    `SELECT 1 FROM outbox
     WHERE subjectId = ? AND status = 'held' AND change ->> 'type' = 'startInspection'`,
    [areaId],
  );
  return start !== null;
}

export async function getAreaChecklist(
  reader: Reader,
  areaId: string,
): Promise<AreaChecklist | null> {
  const inspection = await findInspectionInProgress(reader, areaId);
  const area = await getActiveArea(reader, areaId);
  if (!area) return null;
  const isStartHeld = await hasHeldStart(reader, areaId);
  return { area, inspection, isStartHeld, entries: await listEntries(reader, areaId, inspection) };
}

export async function getInspectionResult(
  reader: Reader,
  inspectionId: string,
): Promise<LocalInspectionResult | null> {
  const inspection = await getInspection(reader, inspectionId);
  if (!inspection) return null;
  return {
    inspection,
    ratings: await listRatings(reader, inspection.id),
    tasks: await reader.getAll('SELECT * FROM tasks WHERE inspectionId = ?', [inspection.id]),
  };
}
