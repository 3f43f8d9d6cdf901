import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { PHOTOS } from './gestures';
import type { TestServer } from './testServer';
import type { User } from './users';

export interface TestArea {
  id: string;
  name: string;
  points: { id: string; label: string }[];
}

/** Returns the first page of the user's full pull, which holds all rows of a test company. */
export async function pullRows(user: User) {
  return (await user.api.get('/sync')).rows;
}

export async function uploadImage(user: User, kind: string, filePath: string): Promise<string> {
  const form = new FormData();
  form.set('key', randomUUID());
  form.set('kind', kind);
  form.set('file', new Blob([await readFile(filePath)], { type: 'image/jpeg' }), 'image.jpg');
  return (await user.api.post('/media', form)).key;
}

/** Pushes one change as `user`, stamped with the server's time, and throws unless it is applied. */
export async function pushChange(server: TestServer, user: User, values: object) {
  const change = { id: randomUUID(), updatedAt: await server.getTime(), ...values };
  const [result] = (await user.api.post('/sync', { changes: [change] })).results;
  if (result.status !== 'applied') throw new Error(`Change not applied: ${JSON.stringify(result)}`);
  return result;
}

/** Signs an inspection whose first `deficientCount` points are deficient, and returns its tasks. */
export async function completeInspection(
  server: TestServer,
  inspector: User,
  area: TestArea,
  deficientCount = 0,
) {
  const now = await server.getTime();
  const ratings = area.points.map(async ({ id, label }, index) => {
    const isDeficient = index < deficientCount;
    return {
      pointId: id,
      label,
      result: isDeficient ? 'deficient' : 'ok',
      note: isDeficient ? 'Limescale around the tap' : null,
      photoKeys: isDeficient ? [await uploadImage(inspector, 'photo', PHOTOS.defect)] : [],
      photoMarks: {},
      ratedAt: now,
    };
  });
  const { inspectionId } = await pushChange(server, inspector, {
    type: 'completeInspection',
    inspectionId: randomUUID(),
    areaId: area.id,
    startedAt: now,
    ratings: await Promise.all(ratings),
    managerSignatureKey: await uploadImage(inspector, 'signature', PHOTOS.signature),
    contactName: null,
    contactSignatureKey: null,
  });
  const { tasks = [] } = await pullRows(inspector);
  return { inspectionId, tasks: tasks.filter((task) => task.inspectionId === inspectionId) };
}

export async function reportTaskDone(server: TestServer, foreman: User, taskId: string) {
  const photoKeys = [await uploadImage(foreman, 'photo', PHOTOS.rework)];
  await pushChange(server, foreman, { type: 'reportTaskDone', taskId, photoKeys, note: null });
}
