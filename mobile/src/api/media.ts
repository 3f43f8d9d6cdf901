import type { FileStore } from '../adapters/types';
import { getTransferRequest, REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import { createApiError, NetworkError } from './errors';
import type { MediaKind, Rendition, Schemas } from './types';

interface MediaUpload {
  key: string;
  kind: MediaKind;
  fileName: string;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function throwNetworkError(cause: unknown): never {
  throw new NetworkError(cause);
}

/** Resolves only when the server has confirmed `key`. Repeating an upload is harmless. */
export async function uploadMedia(
  client: ApiClient,
  files: FileStore,
  { key, kind, fileName, onProgress }: MediaUpload,
): Promise<void> {
  const response = await files
    .upload(fileName, {
      ...getTransferRequest(client, '/media'),
      mimeType: kind === 'photo' ? 'image/jpeg' : 'image/png',
      fields: { key, kind },
      onProgress,
    })
    .catch(throwNetworkError);
  const body = parseJson(response.body) as Schemas['UploadedMedia'] | null;
  if (body?.key !== key) throw createApiError(response.status, body);
}

export async function downloadMedia(
  client: ApiClient,
  files: FileStore,
  { key, rendition, fileName }: { key: string; rendition: Rendition; fileName: string },
): Promise<void> {
  const { data } = await client.get<Schemas['SignedUrl']>(`/media/${key}`, {
    params: { rendition },
  });
  await files
    .download(fileName, { url: data.url, timeoutMs: REQUEST_TIMEOUT_MS })
    .catch(throwNetworkError);
}
