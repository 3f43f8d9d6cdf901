import type { Reader } from '../storage/database';
import { getUnsentMedia, type MediaRecord } from '../storage/media';
import { listEntries, type OutboxEntry } from '../storage/outbox';

/** The unsent changes of one area or task. */
export interface SubjectQueue {
  subjectId: string;
  entries: OutboxEntry[];
  /** The leading entries that are not held back and whose images the server has. */
  readyEntries: OutboxEntry[];
  /** The images of `entries` that the server does not have, broken ones included. */
  unsentMedia: MediaRecord[];
}

export function groupEntries(
  entries: OutboxEntry[],
  getKey: (entry: OutboxEntry) => string,
): Map<string, OutboxEntry[]> {
  const groups = new Map<string, OutboxEntry[]>();
  for (const entry of entries) {
    const group = groups.get(getKey(entry)) ?? [];
    group.push(entry);
    groups.set(getKey(entry), group);
  }
  return groups;
}

/** Returns the queues in the order of their oldest change. */
export async function listQueues(reader: Reader): Promise<SubjectQueue[]> {
  const unsentEntries = await listEntries(reader, ['held', 'queued']);
  const mediaByKey = await getUnsentMedia(reader);
  const isBlocked = (entry: OutboxEntry): boolean =>
    entry.status === 'held' || entry.mediaKeys.some((key) => mediaByKey.has(key));

  return [...groupEntries(unsentEntries, (entry) => entry.subjectId)].map(
    ([subjectId, entries]) => {
      const blockedIndex = entries.findIndex(isBlocked);
      const mediaKeys = new Set(entries.flatMap((entry) => entry.mediaKeys));
      return {
        subjectId,
        entries,
        readyEntries: blockedIndex === -1 ? entries : entries.slice(0, blockedIndex),
        unsentMedia: [...mediaKeys].flatMap((key) => mediaByKey.get(key) ?? []),
      };
    },
  );
}

export function listUploads(queue: SubjectQueue): MediaRecord[] {
  return queue.unsentMedia.filter((media) => media.status === 'local');
}
