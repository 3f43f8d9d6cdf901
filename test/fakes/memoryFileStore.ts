import type {
  FileStore,
  TransferRequest,
  UploadRequest,
  UploadResponse,
} from '../../mobile/src/adapters/types';

/** Carries the file transfers of a memory file store to a real or an in-memory server. */
export interface FileTransport {
  upload(bytes: Uint8Array, request: UploadRequest): Promise<UploadResponse>;
  download(request: TransferRequest): Promise<Uint8Array>;
}

const offlineTransport: FileTransport = {
  upload: () => Promise.reject(new Error('Upload failed: no FileTransport was given')),
  download: () => Promise.reject(new Error('Download failed: no FileTransport was given')),
};

function createMemoryFileStore(directoryName: string, transport: FileTransport): FileStore {
  const files = new Map<string, Uint8Array>();

  async function readBytes(name: string): Promise<Uint8Array> {
    const bytes = files.get(name);
    if (!bytes) throw new Error(`File "${name}" does not exist in "${directoryName}"`);
    return bytes;
  }

  return {
    async importFile(dataUri, name) {
      files.set(name, Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64'));
    },
    writeBytes: async (name, bytes) => void files.set(name, bytes),
    readBytes,
    getSize: async (name) => files.get(name)?.length ?? null,
    getUri: (name) => `memory://${directoryName}/${name}`,
    listFiles: async () => [...files].map(([name, bytes]) => ({ name, size: bytes.length })),
    deleteFile: async (name) => void files.delete(name),
    deleteAll: async () => files.clear(),
    download: async (name, request) => void files.set(name, await transport.download(request)),
    upload: async (name, request) => transport.upload(await readBytes(name), request),
  };
}

/** Returns an `openFileStore` whose stores import `data:` URIs only and survive reopening. */
export function createMemoryFileStores(transport: FileTransport = offlineTransport) {
  const stores = new Map<string, FileStore>();
  return async (directoryName: string): Promise<FileStore> => {
    const store = stores.get(directoryName) ?? createMemoryFileStore(directoryName, transport);
    stores.set(directoryName, store);
    return store;
  };
}
