import assert from 'node:assert/strict';

import type { Inspection, Point } from '../../mobile/src/api/types';
import { findInspectionInProgress, listRatings } from '../../mobile/src/storage/queries/common';
import { importImage } from './images';
import type { Phone } from './phone';
import type { World } from './world';

/** Returns what the inspection screen of `areaId` shows. */
export function readArea(phone: Phone, areaId: string) {
  return phone.read(async (reader) => {
    const inspection = await findInspectionInProgress(reader, areaId);
    const points = await reader.getAll<Point>(
      'SELECT * FROM points WHERE areaId = ? ORDER BY sortIndex',
      [areaId],
    );
    return {
      inspection,
      ratings: inspection ? await listRatings(reader, inspection.id) : [],
      pointIds: inspection?.checklist.map((item) => item.pointId) ?? points.map(({ id }) => id),
    };
  });
}

/** Runs `command`, and enters the ratings that appear on the screen into the ledger. */
export async function recordRatings(
  world: World,
  phone: Phone,
  areaId: string,
  command: () => Promise<unknown>,
) {
  const before = (await readArea(phone, areaId)).ratings;
  await command();
  const added = (await readArea(phone, areaId)).ratings.filter(
    (rating) => !before.some((old) => old.id === rating.id && old.ratedAt === rating.ratedAt),
  );
  world.ledger.ratings.push(...added.map((rating) => ({ ...world.createEdit(phone), rating })));
  return added;
}

export async function ratePoint(world: World, phone: Phone): Promise<void> {
  const { random } = world;
  const areaId = random.pickItem(world.areaIds)!;
  const pointId = random.pickItem((await readArea(phone, areaId)).pointIds);
  if (!pointId) return;
  const result = random.isHit(0.5) ? 'ok' : 'deficient';
  const hasPhoto = result === 'deficient' && random.isHit(0.6);
  const photoKeys = hasPhoto ? [await importImage(phone, 'photo')] : [];
  const input = { pointId, result, note: world.createUniqueText(), photoKeys } as const;
  const added = await recordRatings(world, phone, areaId, () =>
    phone.commands.ratePoint(areaId, input),
  );
  assert.deepEqual(
    added.map((rating) => rating.note),
    [input.note],
    'A saved rating is not shown',
  );
}

export async function rateRemainingAndUndo(world: World, phone: Phone): Promise<void> {
  const areaId = world.random.pickItem(world.areaIds)!;
  const before = await readArea(phone, areaId);
  if (!before.inspection) return;
  let changeIds: string[] = [];
  const added = await recordRatings(world, phone, areaId, async () => {
    changeIds = await phone.commands.rateRemainingOk(areaId);
  });
  if (world.random.isHit(0.5)) return;
  await phone.commands.undoRatings(changeIds);
  world.ledger.ratings = world.ledger.ratings.filter(({ rating }) => !added.includes(rating));
  assert.equal((await readArea(phone, areaId)).ratings.length, before.ratings.length);
}

export async function signInspection(world: World, phone: Phone): Promise<void> {
  const running = await phone.read((reader) =>
    reader.getAll<Inspection>(
      "SELECT * FROM inspections WHERE status = 'inProgress' ORDER BY areaName",
    ),
  );
  const areaId = world.random.pickItem(running)?.areaId;
  if (!areaId) return;
  await recordRatings(world, phone, areaId, () => phone.commands.rateRemainingOk(areaId));
  const { inspection, ratings } = await readArea(phone, areaId);
  // The tables can change while the user signs.
  if (world.random.isHit(0.2)) await phone.pull();
  const signatureKey = await importImage(phone, 'signature');
  await phone.commands.completeInspection({
    inspection: inspection!,
    ratings,
    managerSignatureKey: signatureKey,
    contactName: null,
    contactSignatureKey: null,
  });
  const edit = world.createEdit(phone);
  world.ledger.completions.push({ ...edit, inspectionId: inspection!.id, ratings, signatureKey });
}

export async function discardInspection(world: World, phone: Phone): Promise<void> {
  const areaId = world.random.pickItem(world.areaIds)!;
  const { inspection } = await readArea(phone, areaId);
  if (!inspection) return;
  await phone.commands.discardInspection(inspection.id);
  world.ledger.discards.push({ ...world.createEdit(phone), inspectionId: inspection.id, areaId });
}
