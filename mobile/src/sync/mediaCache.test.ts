import { FAKE_PHOTO } from '../../../test/fakes/fakeAdapters';
import { buildStructure, recordDefect } from '../../../test/server/inspectionFixture';
import { buildForeman, buildInspection, buildRating, buildTask } from '../../../test/server/rows';
import { openSeededEngine } from '../../../test/server/seededEngine';
import type { LocalStore } from '../storage/localStore';
import { evictMedia, getMediaUri, prefetchDefectPhotos } from './mediaCache';

const DOWNLOAD_SIZE = 4;
const A_YEAR_LATER = Date.parse('2028-01-13T08:00:00Z');

async function listStoredKeys({ files }: LocalStore): Promise<string[]> {
  return (await files.listFiles()).map(({ name }) => name.split('.')[0]);
}

test('an image is downloaded once', async () => {
  const { store, client, server } = await openSeededEngine();

  await getMediaUri(store, client, 'photo', 'thumbnail');
  await getMediaUri(store, client, 'photo', 'thumbnail');

  expect(server.listRequests('GET /media/photo')).toHaveLength(1);
});

test('the oldest images beyond the cache size are evicted', async () => {
  const { store, client } = await openSeededEngine();
  for (const key of ['first', 'second', 'third']) await getMediaUri(store, client, key, 'full');

  await evictMedia(store, 2 * DOWNLOAD_SIZE);

  expect(await listStoredKeys(store)).toEqual(['second', 'third']);
});

test('of the images that were never sent, only unused ones are ever evicted', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  const queuedKey = await recordDefect(phone);
  const draftKey = await phone.commands.importMedia(FAKE_PHOTO.uri, 'photo');
  await phone.commands.saveDraft('draft', { photoKeys: [draftKey] });
  await phone.commands.importMedia(FAKE_PHOTO.uri, 'photo');
  phone.server.now = () => A_YEAR_LATER;

  await evictMedia(phone.store, 0);

  expect(await listStoredKeys(phone.store)).toEqual([queuedKey, draftKey]);
});

test('the photo of a rejected rating is not evicted', async () => {
  const phone = await openSeededEngine({ rows: buildStructure() });
  phone.server.answerChange = () => ({ status: 'rejected', code: 'not_found' });
  const key = await recordDefect(phone);
  await phone.sync();

  await evictMedia(phone.store, 0);

  expect(await listStoredKeys(phone.store)).toEqual([key]);
});

test("a foreman's open tasks keep their photos for when the signal is lost", async () => {
  const tasks = [
    buildTask({ photoKeys: ['open'] }),
    buildTask({ id: 'task-2', status: 'approved', photoKeys: ['approved'] }),
  ];
  const { store, client, server } = await openSeededEngine({
    member: buildForeman(),
    rows: { tasks },
  });
  await prefetchDefectPhotos(store, client);
  await evictMedia(store, 0);
  server.isReachable = false;

  expect(await getMediaUri(store, client, 'open', 'thumbnail')).toContain('open.full');
  expect(await listStoredKeys(store)).toEqual(['open']);
});

test("a manager gets the photos of open tasks and of each area's latest defects", async () => {
  const ids = ['2027-01-04', '2027-01-11'];
  const { store, client } = await openSeededEngine({
    rows: {
      inspections: ids.map((id) => buildInspection({ id, status: 'completed', completedAt: id })),
      ratings: ids.map((id) =>
        buildRating({ id, inspectionId: id, result: 'deficient', photoKeys: [id] }),
      ),
      tasks: [buildTask({ photoKeys: ['open'] })],
    },
  });

  await prefetchDefectPhotos(store, client);

  expect((await listStoredKeys(store)).sort()).toEqual(['2027-01-11', 'open']);
});
