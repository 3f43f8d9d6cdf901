/** The outbox as the sync status screen presents it. */
import type { Change, ErrorCode, TaskStatus } from '../api/types';
import { listRatedPoints } from '../domain/changes';
import type { Reader } from '../storage/database';
import { listEntries, type OutboxEntry, type Subject } from '../storage/outbox';
import { groupEntries, listQueues, type SubjectQueue } from './queues';

export interface ChangeGroup {
  subjectId: string;
  subject: Subject;
  changes: Change[];
}

/** Changes of one area or task that the server refused for the same reason. */
export interface Rejection extends ChangeGroup {
  code: ErrorCode;
  /** The status that the task had on the server. */
  taskStatus: TaskStatus | null;
}

export interface BrokenImage extends ChangeGroup {
  key: string;
  status: 'missing' | 'invalid';
  /** `onlyProof` is the single photo of a report, which cannot be sent without one. */
  usage: 'photo' | 'onlyProof' | 'managerSignature' | 'contactSignature';
  /** The inspection point that a defect photo shows. */
  pointLabel: string | null;
}

export interface OutboxSummary {
  waiting: ChangeGroup[];
  rejections: Rejection[];
  brokenImages: BrokenImage[];
  /** Some changes were made after the trial, and wait for the company's activation. */
  isWaitingForActivation: boolean;
}

function toGroup(entries: OutboxEntry[]): ChangeGroup {
  const { subjectId, subject } = entries[0]!;
  return { subjectId, subject, changes: entries.map((entry) => entry.change) };
}

function getImageUsage(key: string, changes: Change[]): BrokenImage['usage'] {
  for (const change of changes) {
    if (change.type === 'reportTaskDone' && change.photoKeys.length === 1) return 'onlyProof';
    if (change.type !== 'completeInspection') continue;
    if (change.managerSignatureKey === key) return 'managerSignature';
    if (change.contactSignatureKey === key) return 'contactSignature';
  }
  return 'photo';
}

async function getPointLabel(
  reader: Reader,
  key: string,
  changes: Change[],
): Promise<string | null> {
  const rating = listRatedPoints(changes).find(({ photoKeys }) => photoKeys.includes(key));
  const point = await reader.getFirst<{ label: string }>('SELECT label FROM points WHERE id = ?', [
    rating?.pointId ?? null,
  ]);
  return point?.label ?? null;
}

async function listBrokenImages(reader: Reader, queues: SubjectQueue[]): Promise<BrokenImage[]> {
  const images: BrokenImage[] = [];
  for (const { entries, unsentMedia } of queues) {
    for (const { key, status } of unsentMedia) {
      if (status !== 'missing' && status !== 'invalid') continue;
      const group = toGroup(entries.filter((entry) => entry.mediaKeys.includes(key)));
      const pointLabel = await getPointLabel(reader, key, group.changes);
      images.push({ ...group, key, status, usage: getImageUsage(key, group.changes), pointLabel });
    }
  }
  return images;
}

async function listRejections(reader: Reader): Promise<Rejection[]> {
  const getCode = (entry: OutboxEntry): ErrorCode => entry.outcome?.code ?? 'invalid_input';
  const rejected = await listEntries(reader, ['rejected']);
  // A refused start takes its ratings down with it, and they share its way forward.
  const refusedStarts = new Map(
    rejected.flatMap((entry) =>
      entry.change.type === 'startInspection' ? [[entry.change.inspectionId, entry] as const] : [],
    ),
  );
  const getCause = (entry: OutboxEntry): OutboxEntry =>
    ('inspectionId' in entry.change && refusedStarts.get(entry.change.inspectionId)) || entry;
  const groups = groupEntries(rejected, (entry) => entry.subjectId + getCode(getCause(entry)));
  return [...groups.values()].map((entries) => ({
    ...toGroup(entries),
    code: getCode(entries[0]!),
    taskStatus: entries[0]?.outcome?.taskStatus ?? null,
  }));
}

export async function summarizeOutbox(reader: Reader): Promise<OutboxSummary> {
  const queues = await listQueues(reader);
  return {
    waiting: queues.map((queue) => toGroup(queue.entries)),
    rejections: await listRejections(reader),
    brokenImages: await listBrokenImages(reader, queues),
    isWaitingForActivation: queues.some(({ entries }) =>
      entries.some((entry) => entry.outcome?.code === 'trial_expired'),
    ),
  };
}

export async function getOutboxStatus(reader: Reader): Promise<'empty' | 'waiting' | 'attention'> {
  const row = await reader.getFirst<{ hasProblem: boolean; hasWaiting: boolean }>(
    `SELECT EXISTS (SELECT 1 FROM outbox WHERE status IN ('held', 'queued')) AS hasWaiting,
            EXISTS (SELECT 1 FROM outbox WHERE status = 'rejected') OR EXISTS (
              SELECT 1 FROM outbox, json_each(mediaKeys) AS used JOIN media ON media.key = used.value
              WHERE media.status IN ('missing', 'invalid')
            ) AS hasProblem`,
  );
  if (row?.hasProblem) return 'attention';
  return row?.hasWaiting ? 'waiting' : 'empty';
}
