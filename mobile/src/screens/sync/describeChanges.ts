import type { TFunction } from 'i18next';

import type { Change } from '../../api/types';
import { listPhotoKeys, listRatedPoints } from '../../domain/changes';

/** For example "9 ratings · 2 photos · signature". */
export function describeChanges(t: TFunction<'sync'>, changes: Change[]): string {
  const types = new Set(changes.map((change) => change.type));
  const ratingCount = new Set(listRatedPoints(changes).map((rating) => rating.pointId)).size;
  const photoCount = listPhotoKeys(changes).length;
  const parts = [
    types.has('discardInspection') && t('content.discarded'),
    types.has('reportTaskDone') && t('content.reported'),
    types.has('approveTask') && t('content.approved'),
    types.has('returnTask') && t('content.returned'),
    ratingCount > 0 && t('content.ratings', { count: ratingCount }),
    photoCount > 0 && t('content.photos', { count: photoCount }),
    types.has('completeInspection') && t('content.signature'),
  ];
  return parts.filter(Boolean).join(' · ') || t('content.started');
}
