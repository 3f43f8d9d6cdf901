import axios from 'axios';
import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { FileStore, UploadRequest, UploadResponse } from '../../mobile/src/adapters/types';

/** A URI from `getUri` carries its file name in the fragment, which a blob URL ignores. */
export function getFileName(uri: string): string {
  return decodeURIComponent(new URL(uri).hash.slice(1));
}

async function uploadBlob(file: File, request: UploadRequest): Promise<UploadResponse> {
  const response = await axios.postForm<string>(
    request.url,
    { ...request.fields, file },
    {
      headers: request.headers,
      timeout: request.timeoutMs,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress }) => request.onProgress?.(progress ?? 0),
    },
  );
  return { status: response.status, body: response.data };
}

/** Keeps files in IndexedDB, so that they survive a reload, and displays them by blob URL. */
export async function openIndexedDbFileStore(directoryName: string): Promise<FileStore> {
  const store = createStore(`files-${directoryName}`, 'files');
  const files = new Map<string, { blob: Blob; url: string }>();

  function registerBlob(name: string, blob: Blob): void {
    files.set(name, { blob, url: URL.createObjectURL(blob) });
  }

  async function saveBlob(name: string, blob: Blob): Promise<void> {
    await set(name, blob, store);
    registerBlob(name, blob);
  }

  function getBlob(name: string): Blob {
    const file = files.get(name);
    if (!file) throw new Error(`File "${name}" does not exist in "${directoryName}"`);
    return file.blob;
  }

  for (const [name, blob] of await entries<string, Blob>(store)) registerBlob(name, blob);

  return {
    importFile: async (sourceUri, name) => saveBlob(name, await (await fetch(sourceUri)).blob()),
    writeBytes: (name, bytes) => saveBlob(name, new Blob([new Uint8Array(bytes)])),
    readBytes: async (name) => new Uint8Array(await getBlob(name).arrayBuffer()),
    getSize: async (name) => files.get(name)?.blob.size ?? null,
    getUri: (name) => `${files.get(name)?.url ?? 'blob:missing'}#${encodeURIComponent(name)}`,
    listFiles: async () => [...files].map(([name, { blob }]) => ({ name, size: blob.size })),
    async deleteFile(name) {
      await del(name, store);
      files.delete(name);
    },
    async deleteAll() {
      await clear(store);
      files.clear();
    },
    async download(name, { url, headers, timeoutMs }) {
      const response = await axios.get(url, { headers, timeout: timeoutMs, responseType: 'blob' });
      await saveBlob(name, response.data);
    },
    upload: async (name, request) =>
      uploadBlob(new File([getBlob(name)], name, { type: request.mimeType }), request),
  };
}
