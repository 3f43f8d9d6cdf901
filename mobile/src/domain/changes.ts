import type { Change, Rating } from '../api/types';

type RatedPoint = Pick<Rating, 'pointId' | 'photoKeys'>;

export function listRatedPoints(changes: Change[]): RatedPoint[] {
  return changes.flatMap<RatedPoint>((change) => {
    if (change.type === 'completeInspection') return change.ratings;
    return change.type === 'ratePoint' ? [change] : [];
  });
}

/** Returns the distinct keys of the defect and rework photos of `changes`. */
export function listPhotoKeys(changes: Change[]): string[] {
  const reports = changes.filter((change) => change.type === 'reportTaskDone');
  return [...new Set([...listRatedPoints(changes), ...reports].flatMap((item) => item.photoKeys))];
}

/** Returns the keys of the images that the server needs before it accepts `change`. */
export function listMediaKeys(change: Change): string[] {
  const isSigned = change.type === 'completeInspection';
  const signatureKeys = isSigned ? [change.managerSignatureKey, change.contactSignatureKey] : [];
  return [...listPhotoKeys([change]), ...signatureKeys.filter((key) => key !== null)];
}
