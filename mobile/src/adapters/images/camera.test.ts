import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createCamera } from './camera';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const COMPLETE_JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xda, 1, 2, 0xff, 0xd9]);

const original = { bytes: jest.fn(async () => COMPLETE_JPEG), delete: jest.fn() };
const camera = createCamera(() => original);
const picker = jest.mocked(ImagePicker);
const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/original.jpg' }] };

/** Makes the manipulator decode an image of this size, and keep its ratio as the library does. */
function mockDecodedSize(width: number, height: number) {
  let scale = 1;
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    resize: (size) => (scale = size.width ? size.width / width : size.height / height),
    release() {},
    async renderAsync() {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = async ({ format }) => ({ ...size, uri: `file:///cache/saved.${format}` });
      return { ...size, saveAsync, release() {} };
    },
  });
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission response %j is "%s"', async (response, expectedStatus) => {
  picker.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe(expectedStatus);
});

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [800, 600, 800, 600],
])('a %i × %i photo is saved as a %i × %i JPEG', async (width, height, ...expectedSize) => {
  picker.launchCameraAsync.mockResolvedValue(PICKED);
  mockDecodedSize(width, height);

  const photo = await camera.takePhoto();

  expect([photo.width, photo.height]).toEqual(expectedSize);
  expect(photo).toMatchObject({ uri: 'file:///cache/saved.jpeg', mimeType: 'image/jpeg' });
});

test('checking the permission does not request it', async () => {
  picker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await camera.hasPermission()).toBe(false);
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('the full-size original is deleted after downscaling', async () => {
  picker.launchCameraAsync.mockResolvedValue(PICKED);
  mockDecodedSize(4000, 3000);

  await camera.takePhoto();

  expect(original.delete).toHaveBeenCalledTimes(1);
});

test('the photo is kept when its original cannot be deleted', async () => {
  picker.launchCameraAsync.mockResolvedValue(PICKED);
  mockDecodedSize(4000, 3000);
  original.delete.mockImplementationOnce(() => {
    throw new Error('Permission denied');
  });

  expect(await camera.takePhoto()).toMatchObject({ uri: 'file:///cache/saved.jpeg' });
});

test('a truncated photo is refused', async () => {
  picker.launchCameraAsync.mockResolvedValue(PICKED);
  original.bytes.mockResolvedValueOnce(COMPLETE_JPEG.slice(0, -2));

  await expect(camera.takePhoto()).rejects.toThrow('truncated');
});

test('cancelling the camera returns null', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takePhoto()).toBeNull();
});

test('the photo taken while Android had ended the app is downscaled too', async () => {
  picker.getPendingResultAsync.mockResolvedValue(PICKED);
  mockDecodedSize(4000, 3000);

  expect(await camera.getPendingPhoto()).toMatchObject({ width: 1600 });
});

test.each([
  [null],
  [{ code: 'ERR_FAILED', message: 'failed' }],
  [{ canceled: true, assets: null }],
])('the pending result %j holds no photo', async (result) => {
  picker.getPendingResultAsync.mockResolvedValue(result);

  expect(await camera.getPendingPhoto()).toBeNull();
});

test('an image from the library is saved as a PNG of at most 800 px', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED);
  mockDecodedSize(3200, 800);

  expect(await imagePicker.pickImage()).toEqual({
    uri: 'file:///cache/saved.png',
    mimeType: 'image/png',
    width: 800,
    height: 200,
  });
});
