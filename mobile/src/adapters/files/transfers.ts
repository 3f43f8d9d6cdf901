import { randomUUID } from 'expo-crypto';
import { File, Paths, UploadType } from 'expo-file-system';

import { runWithInactivityTimeout } from './inactivityTimeout';
import type { TransferRequest, UploadRequest, UploadResponse } from './types';

/** Downloads through the cache, since Android leaves a partial file when a download fails. */
export async function downloadFile(destination: File, request: TransferRequest): Promise<void> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  await runWithInactivityTimeout(request.timeoutMs, (signal, restartTimeout) =>
    File.downloadFileAsync(request.url, temporaryFile, {
      headers: request.headers,
      signal,
      onProgress: restartTimeout,
    }),
  );
  await temporaryFile.move(destination, { overwrite: true });
}

export function uploadFile(source: File, request: UploadRequest): Promise<UploadResponse> {
  return runWithInactivityTimeout(request.timeoutMs, (signal, restartTimeout) =>
    source.upload(request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: request.mimeType,
      parameters: request.fields,
      headers: request.headers,
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress({ bytesSent, totalBytes }) {
        restartTimeout();
        if (totalBytes > 0) request.onProgress?.(bytesSent / totalBytes);
      },
    }),
  );
}
