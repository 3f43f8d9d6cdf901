import { randomUUID } from 'node:crypto';

import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { openFileStore } from './fileStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const BYTES = new Uint8Array([1, 2, 3]);
const UPLOAD_REQUEST = {
  url: 'https://api.reinblick.test/media',
  headers: { Authorization: 'Bearer token' },
  mimeType: 'image/jpeg',
  fields: { key: 'photo' },
  timeoutMs: 1000,
};

async function openStoreWithPhoto() {
  const store = await openFileStore(randomUUID());
  await store.writeBytes('photo.jpg', BYTES);
  return store;
}

afterEach(() => jest.restoreAllMocks());

test('an imported file moves from the cache to the document directory', async () => {
  const store = await openFileStore('member');
  const cachedFile = new File(Paths.cache, 'capture.jpg');
  cachedFile.write(BYTES);

  await store.importFile(cachedFile.uri, 'photo.jpg');

  expect(store.getUri('photo.jpg')).toBe(`${Paths.document.uri}members/member/photo.jpg`);
  expect(await store.readBytes('photo.jpg')).toEqual(BYTES);
  expect(cachedFile.exists).toBe(false);
});

test('an imported data URI is decoded', async () => {
  const store = await openFileStore(randomUUID());

  await store.importFile('data:image/png;base64,AQID', 'signature.png');

  expect(await store.readBytes('signature.png')).toEqual(BYTES);
});

test('a file is found by name after the document directory has moved', async () => {
  const store = await openFileStore('moved');
  await store.writeBytes('photo.jpg', BYTES);
  const newDocumentDirectory = new Directory('file:///mock/reinstalled');
  newDocumentDirectory.create({ intermediates: true });
  await new Directory(Paths.document, 'members').move(newDocumentDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDocumentDirectory);

  const reopened = await openFileStore('moved');

  expect(reopened.getUri('photo.jpg')).toContain('/reinstalled/');
  expect(await reopened.readBytes('photo.jpg')).toEqual(BYTES);
});

test("a member lists only their own files, with each file's size", async () => {
  const store = await openStoreWithPhoto();
  const otherStore = await openFileStore(randomUUID());

  expect(await store.listFiles()).toEqual([{ name: 'photo.jpg', size: 3 }]);
  expect(await otherStore.listFiles()).toEqual([]);
});

test('deleting a file twice succeeds and leaves it without a size', async () => {
  const store = await openStoreWithPhoto();

  await store.deleteFile('photo.jpg');
  await store.deleteFile('photo.jpg');

  expect(await store.getSize('photo.jpg')).toBeNull();
});

test('deleteAll empties the store', async () => {
  const store = await openStoreWithPhoto();

  await store.deleteAll();

  expect(await store.listFiles()).toEqual([]);
});

describe('download', () => {
  const request = { url: 'https://storage.reinblick.test/photo', timeoutMs: 1000 };

  test('stores the response under the name', async () => {
    const store = await openFileStore(randomUUID());
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => file.write(BYTES));

    await store.download('photo.jpg', request);

    expect(await store.readBytes('photo.jpg')).toEqual(BYTES);
  });

  test('leaves no partial file when it is interrupted', async () => {
    const store = await openFileStore(randomUUID());
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => {
      file.write(BYTES);
      throw new Error('connection reset');
    });

    await expect(store.download('photo.jpg', request)).rejects.toThrow('connection reset');

    expect(await store.listFiles()).toEqual([]);
  });
});

describe('upload', () => {
  test('sends a multipart request and resolves with an error status too', async () => {
    const store = await openStoreWithPhoto();
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockResolvedValue({ status: 503, body: '' });

    const response = await store.upload('photo.jpg', UPLOAD_REQUEST);

    expect(response.status).toBe(503);
    expect(upload).toHaveBeenCalledWith(
      UPLOAD_REQUEST.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: UPLOAD_REQUEST.fields,
        headers: UPLOAD_REQUEST.headers,
      }),
    );
  });

  test('reports progress as a fraction', async () => {
    const store = await openStoreWithPhoto();
    const onProgress = jest.fn();
    jest
      .spyOn(File.prototype, 'upload')
      .mockImplementation(async (_, options) =>
        options.onProgress({ bytesSent: 1, totalBytes: 4 }),
      );

    await store.upload('photo.jpg', { ...UPLOAD_REQUEST, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});
