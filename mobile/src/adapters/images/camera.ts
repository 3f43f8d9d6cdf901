import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { Camera, CapturedImage } from '../types';
import { downscaleImage } from './downscale';

const PHOTO_MAX_EDGE_PX = 1600;

async function extractPhoto(result: ImagePickerResult): Promise<CapturedImage | null> {
  const asset = result.assets?.[0];
  return asset ? downscaleImage(asset.uri, PHOTO_MAX_EDGE_PX, 'image/jpeg') : null;
}

export const camera: Camera = {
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
