/** The index of the images in the member's file store. */
import { ApiError } from '../api/errors';
import type { MediaKind, Rendition } from '../api/types';
import type { Reader, Transaction } from './database';
import type { LocalStore } from './localStore';
import { IN_JSON_ARRAY, upsertRows } from './rows';

/**
 * - `local`: only this phone has the image.
 * - `uploaded`: the server has it, so the file is a cached copy.
 * - `missing`, `invalid`: the file is gone or the server refused it, so it must be replaced.
 */
export type MediaStatus = 'local' | 'uploaded' | 'missing' | 'invalid';

export interface MediaRecord {
  key: string;
  rendition: Rendition;
  kind: MediaKind;
  status: MediaStatus;
  /** In bytes. */
  size: number;
  storedAt: number;
}

export function getFileName({
  key,
  rendition,
  kind,
}: Pick<MediaRecord, 'key' | 'rendition' | 'kind'>): string {
  return `${key}.${rendition}.${kind === 'photo' ? 'jpg' : 'png'}`;
}

export function saveMediaRecord(store: LocalStore, record: MediaRecord): Promise<void> {
  return store.database.write((transaction) => upsertRows(transaction, 'media', [record]));
}

/** Moves the image at `uri` into the file store, and returns its new media key. */
export async function importMedia(
  store: LocalStore,
  uri: string,
  kind: MediaKind,
): Promise<string> {
  const media = { key: store.generateId(), rendition: 'full', kind } as const;
  const fileName = getFileName(media);
  await store.files.importFile(uri, fileName);
  const size = await store.files.getSize(fileName);
  if (!size) {
    await store.files.deleteFile(fileName);
    throw new ApiError(422, { code: 'media_invalid', message: `File ${fileName} is empty` });
  }
  await saveMediaRecord(store, { ...media, status: 'local', size, storedAt: store.clock.now() });
  return media.key;
}

/** Returns, by key, the images that the server does not have. */
export async function getUnsentMedia(reader: Reader): Promise<Map<string, MediaRecord>> {
  const records = await reader.getAll<MediaRecord>(
    "SELECT * FROM media WHERE status <> 'uploaded'",
  );
  return new Map(records.map((record) => [record.key, record]));
}

export async function setMediaStatus(
  transaction: Transaction,
  key: string,
  status: MediaStatus,
): Promise<void> {
  await transaction.run("UPDATE media SET status = ? WHERE key = ? AND rendition = 'full'", [
    status,
    key,
  ]);
}

/** Queues another upload of `keys`. It flags those whose file this phone does not have. */
export async function requeueMedia(transaction: Transaction, keys: string[]): Promise<void> {
  await transaction.run(
    `INSERT OR IGNORE INTO media (key, rendition, kind, status, size, storedAt)
     SELECT value, 'full', 'photo', 'local', 0, 0 FROM json_each(?)`,
    [JSON.stringify(keys)],
  );
  await transaction.run(
    `UPDATE media SET status = 'local' WHERE rendition = 'full' AND key ${IN_JSON_ARRAY}`,
    [JSON.stringify(keys)],
  );
}
