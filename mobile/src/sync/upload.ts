import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { uploadMedia } from '../api/media';
import type { LocalStore } from '../storage/localStore';
import { getFileName, setMediaStatus, type MediaRecord, type MediaStatus } from '../storage/media';

async function uploadFile(
  { files }: LocalStore,
  client: ApiClient,
  media: MediaRecord,
  onProgress: (fraction: number) => void,
): Promise<MediaStatus> {
  const fileName = getFileName(media);
  if ((await files.getSize(fileName)) === null) return 'missing';
  try {
    await uploadMedia(client, files, { ...media, fileName, onProgress });
    return 'uploaded';
  } catch (error) {
    if (hasErrorCode(error, 'media_invalid', 'too_large')) return 'invalid';
    throw error;
  }
}

/** Flags an image that can never be uploaded and goes on. Rejects when a retry can help. */
export async function uploadImages(
  store: LocalStore,
  client: ApiClient,
  uploads: MediaRecord[],
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (const [index, media] of uploads.entries()) {
    const reportProgress = (fraction: number) => onProgress((index + fraction) / uploads.length);
    reportProgress(0);
    const status = await uploadFile(store, client, media, reportProgress);
    await store.database.write((transaction) => setMediaStatus(transaction, media.key, status));
  }
}
