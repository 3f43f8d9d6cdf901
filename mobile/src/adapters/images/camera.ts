import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { isTruncatedJpeg } from '../../domain/jpeg';
import type { Camera, CapturedImage } from '../types';
import { downscaleImage } from './downscale';

const PHOTO_MAX_EDGE_PX = 1600;

/** The temporary file that the picker has written. */
interface OriginalFile {
  bytes(): Promise<Uint8Array>;
  delete(): void;
}

/** The original takes several megabytes of the cache and may hold the location. */
function deleteOriginal(file: OriginalFile): void {
  try {
    file.delete();
  } catch {
    // The system clears the cache eventually, and the photo must not be lost over this.
  }
}

export function createCamera(openFile: (uri: string) => OriginalFile): Camera {
  async function extractPhoto(result: ImagePickerResult): Promise<CapturedImage | null> {
    const uri = result.assets?.[0]?.uri;
    if (!uri) return null;
    const original = openFile(uri);
    // Downscaling would turn a truncated file into a valid, half-blank one.
    if (isTruncatedJpeg(await original.bytes()))
      throw new Error(`The photo at ${uri} is truncated`);
    const photo = await downscaleImage(uri, PHOTO_MAX_EDGE_PX, 'image/jpeg');
    deleteOriginal(original);
    return photo;
  }

  return {
    async requestPermission() {
      const { granted, canAskAgain } = await requestCameraPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'denied' : 'blocked';
    },

    hasPermission: async () => (await getCameraPermissionsAsync()).granted,
    takePhoto: async () => extractPhoto(await launchCameraAsync({ mediaTypes: 'images' })),

    async getPendingPhoto() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? extractPhoto(result) : null;
    },

    openSettings: () => Linking.openSettings(),
  };
}
