import type { Adapters, FileStore } from '../adapters/types';
import { Database } from './database';
import type { Author } from './overlay/inspections';
import { ServerClock } from './serverClock';
import { getSyncState } from './syncState';

export type StorageAdapters = Pick<
  Adapters,
  'clock' | 'databases' | 'generateId' | 'openFileStore'
>;

/** Everything that one member keeps on the phone. Members share neither database nor files. */
export interface LocalStore {
  member: Author;
  database: Database;
  files: FileStore;
  clock: ServerClock;
  generateId(): string;
}

function getDatabaseName(memberId: string): string {
  return `member-${memberId}.db`;
}

export async function openLocalStore(
  adapters: StorageAdapters,
  member: Author,
): Promise<LocalStore> {
  const files = await adapters.openFileStore(member.id);
  const database = await Database.open(await adapters.databases.open(getDatabaseName(member.id)));
  const { clockOffsetMs } = await database.read(getSyncState);
  const clock = new ServerClock(adapters.clock, clockOffsetMs);
  return { member, database, files, clock, generateId: adapters.generateId };
}

/** Deletes the member's database and files, unsent work included. */
export async function eraseLocalStore(adapters: StorageAdapters, store: LocalStore): Promise<void> {
  await store.database.close();
  await adapters.databases.delete(getDatabaseName(store.member.id));
  await store.files.deleteAll();
}
