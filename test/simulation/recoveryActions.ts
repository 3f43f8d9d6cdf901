import { getFileName, getUnsentMedia } from '../../mobile/src/storage/media';
import { summarizeOutbox, type Rejection } from '../../mobile/src/sync/outboxSummary';
import { importImage, TRUNCATED_JPEG } from './images';
import { readArea, recordRatings } from './inspectionActions';
import type { Phone } from './phone';
import { countEvent } from './statistics';
import type { World } from './world';

/** Deletes or truncates the file of an image that has not been uploaded. */
export async function breakImage(world: World, phone: Phone): Promise<void> {
  const media = world.random.pickItem([...(await phone.read(getUnsentMedia)).values()]);
  if (!media) return;
  countEvent('fault: broken image file');
  if (world.random.isHit(0.5)) await phone.store.files.deleteFile(getFileName(media));
  else await phone.store.files.writeBytes(getFileName(media), TRUNCATED_JPEG);
}

export async function retakeBrokenImages(world: World, phone: Phone): Promise<void> {
  for (const { key, usage } of (await phone.read(summarizeOutbox)).brokenImages) {
    const newKey = await importImage(phone, usage === 'managerSignature' ? 'signature' : 'photo');
    await phone.commands.replaceMedia(key, { newKey });
    world.ledger.replacedKeys.set(key, newKey);
  }
}

async function keepAsNewInspection(world: World, phone: Phone, rejection: Rejection) {
  const { subjectId: areaId, changes } = rejection;
  if ((await readArea(phone, areaId)).pointIds.length === 0) return;
  const changeIds = changes.map((change) => change.id);
  const added = await recordRatings(world, phone, areaId, () =>
    phone.commands.moveRatingsToNewInspection(areaId, changeIds),
  );
  const movedTimes = changes.flatMap((change) =>
    change.type === 'ratePoint' && added.some((rating) => rating.pointId === change.pointId)
      ? [change.pointId + change.ratedAt]
      : [],
  );
  world.ledger.ratings = world.ledger.ratings.filter(
    ({ rating }) => added.includes(rating) || !movedTimes.includes(rating.pointId + rating.ratedAt),
  );
}

/** Takes the way forward that the sync status screen offers. */
export async function resolveRejection(world: World, phone: Phone): Promise<void> {
  const rejection = world.random.pickItem((await phone.read(summarizeOutbox)).rejections);
  if (!rejection || rejection.code === 'task_status_changed') return;
  countEvent(`resolved: ${rejection.code}`);
  if (rejection.code.startsWith('inspection_')) return keepAsNewInspection(world, phone, rejection);
  await phone.commands.retryRejected(rejection.changes.map((change) => change.id));
}
