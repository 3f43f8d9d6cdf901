import type { Inspection, Rating, RatingResult, Task } from '../api/types';
import { getAreaStatus, type AreaProgress } from './areaStatus';
import { toPhotos, type PhotoDraft } from './photos';

export type Defect = Pick<Rating, 'note' | 'photoKeys' | 'photoMarks'>;

export interface InspectionResult {
  inspection: Inspection & { isPending?: boolean };
  ratings: Rating[];
  tasks: Task[];
}

interface ResultCounts {
  okCount: number;
  deficientCount: number;
}

export function toDefectDraft({ note, photoKeys, photoMarks }: Defect): PhotoDraft {
  return { note: note ?? '', photoKeys, photoMarks };
}

export function countResults(ratings: ({ result: RatingResult } | null)[]): ResultCounts {
  return {
    okCount: ratings.filter((rating) => rating?.result === 'ok').length,
    deficientCount: ratings.filter((rating) => rating?.result === 'deficient').length,
  };
}

export function isFullyRated({ inspection, ratings }: InspectionResult): boolean {
  const ratedPointIds = new Set(ratings.map(({ pointId }) => pointId));
  return inspection.checklist.every(({ pointId }) => ratedPointIds.has(pointId));
}

/** Returns a string that changes exactly when something that a signature covers changes. */
export function serializeSignedContent({ inspection, ratings }: InspectionResult): string {
  return JSON.stringify([
    inspection.checklist.map(({ pointId }) => pointId).sort(),
    ratings.map(({ pointId, result, note, photoKeys, photoMarks }) => [
      pointId,
      result,
      note,
      toPhotos(photoKeys, photoMarks).map(({ key, marks }) => [key, marks.length]),
    ]),
  ]);
}

/** Searches `areas`, which are in walking order, from the one after `currentAreaId` and wraps around. */
export function findNextDueArea<Area extends AreaProgress & { id: string }>(
  areas: Area[],
  currentAreaId: string,
  month: string,
): Area | null {
  const startIndex = areas.findIndex(({ id }) => id === currentAreaId) + 1;
  const candidates = [...areas.slice(startIndex), ...areas.slice(0, startIndex)];
  return (
    candidates.find((area) => getAreaStatus({ ...area, isInProgress: false }, month) === 'due') ??
    null
  );
}
