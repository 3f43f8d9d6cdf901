import {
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

/** `readBytes` loads the file at a URI that the picker has returned. */
export function createCamera(readBytes: (uri: string) => Promise<Uint8Array>): Camera {
  async function extractPhoto(result: ImagePickerResult): Promise<CapturedImage | null> {
    const uri = result.assets?.[0]?.uri;
    if (!uri) return null;
    // Downscaling would turn a truncated file into a valid, half-blank one.
    if (isTruncatedJpeg(await readBytes(uri))) throw new Error(`The photo at ${uri} is truncated`);
    return downscaleImage(uri, PHOTO_MAX_EDGE_PX, 'image/jpeg');
  }

  return {
    async requestPermission() {
      const { granted, canAskAgain } = await requestCameraPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'denied' : 'blocked';
    },

    takePhoto: async () => extractPhoto(await launchCameraAsync({ mediaTypes: 'images' })),

    async getPendingPhoto() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? extractPhoto(result) : null;
    },

    openSettings: () => Linking.openSettings(),
  };
}
