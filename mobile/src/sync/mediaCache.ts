import type { ApiClient } from '../api/client';
import { NetworkError } from '../api/errors';
import { downloadMedia } from '../api/media';
import type { Rendition } from '../api/types';
import type { Transaction } from '../storage/database';
import type { LocalStore } from '../storage/localStore';
import { getFileName, saveMediaRecord, type MediaRecord } from '../storage/media';

const MEDIA_CACHE_BYTES = 200 * 1024 * 1024;
/** How long an image that was taken but never used in a change or draft is kept. */
const UNUSED_MEDIA_RETENTION_MS = 7 * 24 * 3_600_000;

/** The defect photos that the member, given as the parameter, still has to fix. */
const OWN_TASK_PHOTO_KEYS = `
  SELECT value FROM tasks, json_each(photoKeys)
  WHERE status IN ('open', 'returned') AND foremanId = ?1`;

const RECENT_PHOTO_COUNT = 150;

/** The newest photos that an inspection can show as "Task still open" or "Deficient last time". */
const RECENT_DEFECT_PHOTOS = `
  SELECT value, foundAt FROM tasks, json_each(photoKeys) WHERE status IN ('open', 'returned')
  UNION
  SELECT * FROM (
    SELECT value, ratedAt
    FROM ratings CROSS JOIN inspections AS own ON own.id = inspectionId, json_each(photoKeys)
    WHERE result = 'deficient' AND own.status = 'completed' AND NOT EXISTS (
      SELECT 1 FROM inspections
      WHERE areaId = own.areaId AND status = 'completed' AND completedAt > own.completedAt
    )
    ORDER BY ratedAt DESC LIMIT ${RECENT_PHOTO_COUNT}
  )
  ORDER BY foundAt DESC LIMIT ${RECENT_PHOTO_COUNT}`;

/** Returns the URI of a file on the phone, which it downloads first if necessary. */
export async function getMediaUri(
  store: LocalStore,
  client: ApiClient,
  key: string,
  rendition: Rendition,
): Promise<string> {
  const { database, files } = store;
  const records = await database.read((reader) =>
    reader.getAll<MediaRecord>("SELECT * FROM media WHERE key = ? AND rendition IN (?, 'full')", [
      key,
      rendition,
    ]),
  );
  for (const fileName of records.map(getFileName)) {
    if (await files.getSize(fileName)) return files.getUri(fileName);
  }
  // Image decoders go by content, so a downloaded signature can carry a photo's file extension.
  const media = { key, rendition, kind: 'photo' } as const;
  const fileName = getFileName(media);
  await downloadMedia(client, files, { key, rendition, fileName });
  const size = (await files.getSize(fileName)) ?? 0;
  await saveMediaRecord(store, { ...media, status: 'uploaded', size, storedAt: store.clock.now() });
  return files.getUri(fileName);
}

/** Downloads the photos that a round or a rework needs offline. A later call retries failures. */
export async function prefetchDefectPhotos(store: LocalStore, client: ApiClient): Promise<void> {
  const photos = await store.database.read((reader) =>
    reader.getAll<{ value: string }>(
      `SELECT value FROM (${OWN_TASK_PHOTO_KEYS} UNION ALL SELECT value FROM (${RECENT_DEFECT_PHOTOS}))
       WHERE value NOT IN (SELECT key FROM media WHERE rendition = 'full')`,
      [store.member.id],
    ),
  );
  const errors: unknown[] = [];
  for (const { value: key } of photos) {
    await getMediaUri(store, client, key, 'full').catch((error: unknown) => errors.push(error));
    if (errors.at(-1) instanceof NetworkError) break;
  }
  if (errors.length > 0) throw errors[0];
}

async function deleteEvictableRecords(
  transaction: Transaction,
  { member, clock }: LocalStore,
  cacheBytes: number,
): Promise<MediaRecord[]> {
  const records = await transaction.getAll<MediaRecord>(
    `SELECT * FROM (
       SELECT *, sum(size) OVER (ORDER BY storedAt DESC, rowid DESC) AS cumulativeSize FROM media
     ) AS cached
     WHERE iif(status = 'uploaded', cumulativeSize > ?2, storedAt < ?3)
       AND key NOT IN (SELECT value FROM outbox, json_each(mediaKeys))
       AND key NOT IN (${OWN_TASK_PHOTO_KEYS})
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(content, cached.key))`,
    [member.id, cacheBytes, clock.now() - UNUSED_MEDIA_RETENTION_MS],
  );
  for (const { key, rendition } of records) {
    await transaction.run('DELETE FROM media WHERE key = ? AND rendition = ?', [key, rendition]);
  }
  return records;
}

/** Deletes the oldest cached images beyond `cacheBytes`, but none that a change or draft uses. */
export function evictMedia(store: LocalStore, cacheBytes = MEDIA_CACHE_BYTES): Promise<void> {
  return store.database.write(async (transaction) => {
    const records = await deleteEvictableRecords(transaction, store, cacheBytes);
    for (const record of records) await store.files.deleteFile(getFileName(record));
  });
}
