/** Android may end the app while the camera is open, so the photo's draft is recorded first. */
import type { Camera } from '../adapters/types';
import { deleteDraft, getDraft, saveDraft } from './drafts';
import type { LocalStore } from './localStore';
import { importMedia } from './media';

/** Its content is the key of the draft that the open camera belongs to. */
const CAMERA_TARGET_KEY = 'cameraTarget';

export interface InterruptedDraft<Content> {
  key: string;
  value: Content;
}

/** Appends the photo at `uri`, if any, to the `photoKeys` of the draft, and returns its key. */
async function finishCapture(
  store: LocalStore,
  draftKey: string,
  uri: string | undefined,
): Promise<string | null> {
  const photoKey = uri ? await importMedia(store, uri, 'photo') : null;
  await store.database.write(async (transaction) => {
    await deleteDraft(transaction, CAMERA_TARGET_KEY);
    const draft = await getDraft<{ photoKeys: string[] }>(transaction, draftKey);
    if (!draft || !photoKey) return;
    await saveDraft(transaction, draftKey, { ...draft, photoKeys: [...draft.photoKeys, photoKey] });
  });
  return photoKey;
}

/** Returns the media key of the new photo, or null when the user cancels. */
export async function takeDraftPhoto(
  store: LocalStore,
  camera: Camera,
  draftKey: string,
): Promise<string | null> {
  await store.database.write((transaction) => saveDraft(transaction, CAMERA_TARGET_KEY, draftKey));
  try {
    return await finishCapture(store, draftKey, (await camera.takePhoto())?.uri);
  } catch (error) {
    await finishCapture(store, draftKey, undefined);
    throw error;
  }
}

/** Returns, once, the draft whose camera was open when the app ended, with the photo added. */
export async function recoverInterruptedDraft<Content>(
  store: LocalStore,
  camera: Camera,
): Promise<InterruptedDraft<Content> | null> {
  const key = await store.database.read((reader) => getDraft<string>(reader, CAMERA_TARGET_KEY));
  if (!key) return null;
  try {
    await finishCapture(store, key, (await camera.getPendingPhoto())?.uri);
  } catch {
    // The draft opens without the unusable photo, so that the user can take it again.
    await finishCapture(store, key, undefined);
  }
  const value = await store.database.read((reader) => getDraft<Content>(reader, key));
  return value && { key, value };
}
