import { FAKE_PHOTO } from '../../../test/fakes/fakeAdapters';
import { openEngine, openSeededEngine } from '../../../test/server/seededEngine';
import { recoverInterruptedDraft, takeDraftPhoto } from './draftPhotos';
import { getDraft } from './drafts';

const DRAFT = { note: 'Limescale', photoKeys: [] };
const EMPTY_PHOTO = { ...FAKE_PHOTO, uri: 'data:image/jpeg;base64,' };

async function openWithDraft() {
  const phone = await openSeededEngine();
  await phone.commands.saveDraft('draft', DRAFT);
  return { phone, camera: jest.mocked(phone.adapters.camera) };
}

async function endAppBehindCamera(pendingPhoto: typeof FAKE_PHOTO) {
  const { phone, camera } = await openWithDraft();
  camera.takePhoto.mockReturnValue(new Promise(() => {}));
  void takeDraftPhoto(phone.store, camera, 'draft');
  await phone.close();
  camera.getPendingPhoto.mockResolvedValueOnce(pendingPhoto);
  return { store: (await openEngine(phone.server, phone.adapters)).store, camera };
}

test('a draft is back with its pending photo after Android ended the app', async () => {
  const { store, camera } = await endAppBehindCamera(FAKE_PHOTO);

  const draft = await recoverInterruptedDraft(store, camera);

  expect(draft).toEqual({ key: 'draft', value: { ...DRAFT, photoKeys: [expect.any(String)] } });
});

test('a draft is back without its pending photo if that is empty', async () => {
  const { store, camera } = await endAppBehindCamera(EMPTY_PHOTO);

  expect(await recoverInterruptedDraft(store, camera)).toEqual({ key: 'draft', value: DRAFT });
});

test('a finished capture leaves nothing to recover', async () => {
  const { phone, camera } = await openWithDraft();

  await takeDraftPhoto(phone.store, camera, 'draft');

  expect(await recoverInterruptedDraft(phone.store, camera)).toBeNull();
});

test('a zero-byte photo is refused and does not reach the draft', async () => {
  const { phone, camera } = await openWithDraft();
  camera.takePhoto.mockResolvedValue(EMPTY_PHOTO);

  const capture = takeDraftPhoto(phone.store, camera, 'draft');

  await expect(capture).rejects.toMatchObject({ code: 'media_invalid' });
  expect(await phone.read((reader) => getDraft(reader, 'draft'))).toEqual(DRAFT);
});
