import assert from 'node:assert/strict';

import type { Inspection, PullPage } from '../../mobile/src/api/types';
import { listEntries } from '../../mobile/src/storage/outbox';
import { SYNCED_TABLES } from '../../mobile/src/storage/serverRows';
import { pullRows } from '../e2e/support/inspections';
import type { Phone } from './phone';
import { assertRatingsAreAccountedFor, describeRating } from './ratingInvariant';
import { countEvent } from './statistics';
import type { World } from './world';

type ServerRows = PullPage['rows'];

/** Gives instants one form, leaves out the phone's own column, and sorts by id. */
function normalizeRows(rows: { id: string }[]): unknown {
  const sortedRows = [...rows].sort((first, second) => first.id.localeCompare(second.id));
  return JSON.parse(JSON.stringify(sortedRows), (key, value) => {
    if (key === 'isPending' && value === false) return undefined;
    return key.endsWith('At') && value ? Date.parse(value) : value;
  });
}

async function assertPhoneEqualsServer(phone: Phone): Promise<void> {
  assert.deepEqual(phone.network.unexpectedResponses, [], `${phone.name} got error responses`);
  const unsent = await phone.read((reader) => listEntries(reader, ['held', 'queued', 'applied']));
  assert.deepEqual(unsent, [], `The outbox of ${phone.name} is not empty`);
  const serverRows: ServerRows = await pullRows(phone.user);
  for (const table of SYNCED_TABLES) {
    const rows = await phone.read((reader) =>
      reader.getAll<{ id: string }>(`SELECT * FROM ${table}`),
    );
    assert.deepEqual(
      { [`${phone.name}.${table}`]: normalizeRows(rows) },
      { [`${phone.name}.${table}`]: normalizeRows(serverRows[table]) },
    );
  }
}

async function assertSignedInspectionsAreUnchanged({ ledger }: World, rows: ServerRows) {
  const unclaimed = new Set<Inspection>(rows.inspections.filter((row) => row.completedAt));
  for (const { phone, signatureKey, ratings } of ledger.completions) {
    const key = ledger.resolveKey(signatureKey);
    const stored = rows.inspections.filter((row) => row.managerSignatureKey === key);
    const rejected = (await phone.listRejectedChanges()).filter(
      (change) => change.type === 'completeInspection' && change.managerSignatureKey === key,
    );
    assert.equal(stored.length + rejected.length, 1, `Signature ${key} must count exactly once`);
    countEvent(stored[0] ? 'signed inspection stored' : 'signed inspection rejected');
    if (!stored[0]) continue;
    unclaimed.delete(stored[0]);
    const storedRatings = rows.ratings.filter((row) => row.inspectionId === stored[0].id);
    assert.deepEqual(
      storedRatings.map((rating) => describeRating(ledger, rating)).sort(),
      ratings.map((rating) => describeRating(ledger, rating)).sort(),
    );
  }
  assert.deepEqual([...unclaimed], [], 'Nobody signed these completed inspections');
}

function assertOneTaskPerDefect(rows: ServerRows): void {
  const completedIds = rows.inspections.filter((row) => row.completedAt).map((row) => row.id);
  const defects = rows.ratings.filter(
    (rating) => rating.result === 'deficient' && completedIds.includes(rating.inspectionId),
  );
  countEvent('task created', rows.tasks.length);
  assert.deepEqual(
    rows.tasks.map((task) => task.ratingId).sort(),
    defects.map((rating) => rating.id).sort(),
  );
}

async function assertTaskEventsCountOnce({ ledger, phones }: World, rows: ServerRows) {
  const stored = rows.tasks.flatMap((task) =>
    task.events
      .filter((event) => event.kind !== 'assigned')
      .map(({ note, photoKeys }) => `${task.id} ${note} ${photoKeys}`),
  );
  const rejected = (await Promise.all(phones.map((phone) => phone.listRejectedChanges())))
    .flat()
    .flatMap((change) => {
      if (change.type === 'reportTaskDone')
        return `${change.taskId} ${change.note} ${change.photoKeys}`;
      if (change.type === 'returnTask') return `${change.taskId} ${change.reason} `;
      return change.type === 'approveTask' ? `${change.taskId} null ` : [];
    });
  const saved = ledger.taskEvents.map(
    ({ taskId, note, photoKeys }) =>
      `${taskId} ${note} ${photoKeys.map((key) => ledger.resolveKey(key))}`,
  );
  countEvent('task command stored', stored.length);
  countEvent('task command rejected', rejected.length);
  assert.deepEqual([...stored, ...rejected].sort(), saved.sort());
}

async function assertImagesAreStored({ company }: World, rows: ServerRows): Promise<void> {
  const keys = new Set([
    ...rows.ratings.flatMap((rating) => rating.photoKeys),
    ...rows.tasks.flatMap((task) => task.events.flatMap((event) => event.photoKeys)),
    ...rows.inspections.flatMap((inspection) => inspection.managerSignatureKey ?? []),
  ]);
  countEvent('image stored', keys.size);
  for (const key of keys) {
    const response = await fetch((await company.admin.api.get(`/media/${key}`)).url);
    const { byteLength } = await response.arrayBuffer();
    assert.ok(response.ok && byteLength > 0, `Image ${key} cannot be downloaded`);
  }
}

export async function assertInvariants(world: World): Promise<void> {
  for (const phone of world.phones) await assertPhoneEqualsServer(phone);
  // A needless full load would hide the rows that a broken cursor has skipped.
  const [adminPhone] = world.phones;
  assert.equal(
    adminPhone.network.fullLoadCount,
    1,
    'A cursor was refused without a change of access',
  );
  const rows: ServerRows = await world.company.pullRows();
  await assertSignedInspectionsAreUnchanged(world, rows);
  assertOneTaskPerDefect(rows);
  await assertTaskEventsCountOnce(world, rows);
  await assertRatingsAreAccountedFor(world.ledger, rows);
  await assertImagesAreStored(world, rows);
}
