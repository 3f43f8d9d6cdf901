import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker } from '../types';
import { downscaleImage } from './downscale';

const IMAGE_MAX_EDGE_PX = 800;

/** The system picker needs no photo library permission. PNG keeps a logo's transparency. */
export const imagePicker: ImagePicker = {
  async pickImage() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    return asset ? downscaleImage(asset.uri, IMAGE_MAX_EDGE_PX, 'image/png') : null;
  },
};
