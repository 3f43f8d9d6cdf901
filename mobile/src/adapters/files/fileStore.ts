import { Directory, File, Paths } from 'expo-file-system';

import { downloadFile, uploadFile } from './transfers';
import type { FileStore } from './types';

export async function openFileStore(directoryName: string): Promise<FileStore> {
  const directory = new Directory(Paths.document, 'members', directoryName);
  directory.create({ intermediates: true, idempotent: true });

  const getFile = (name: string): File => new File(directory, name);

  return {
    async importFile(sourceUri, name) {
      if (sourceUri.startsWith('data:')) {
        getFile(name).write(sourceUri.slice(sourceUri.indexOf(',') + 1), { encoding: 'base64' });
      } else {
        await new File(sourceUri).move(getFile(name), { overwrite: true });
      }
    },
    writeBytes: async (name, bytes) => getFile(name).write(bytes),
    readBytes: (name) => getFile(name).bytes(),
    async getSize(name) {
      const file = getFile(name);
      return file.exists ? file.size : null;
    },
    getUri: (name) => getFile(name).uri,
    listFiles: async () => directory.list().map(({ name, size }) => ({ name, size: size ?? 0 })),
    async deleteFile(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    deleteAll: async () => directory.list().forEach((file) => file.delete()),
    download: (name, request) => downloadFile(getFile(name), request),
    upload: (name, request) => uploadFile(getFile(name), request),
  };
}
