import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { CapturedImage } from '../types';

const JPEG_QUALITY = 0.8;

const SAVE_FORMATS = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG };

/** Saves an upright copy without metadata, of at most `maxEdgePx` on its long edge, to the cache. */
export async function downscaleImage(
  sourceUri: string,
  maxEdgePx: number,
  mimeType: CapturedImage['mimeType'],
): Promise<CapturedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The decoded size is the upright one. A picker may report the size before EXIF rotation.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxEdgePx) {
      context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
    }
    const resized = await context.renderAsync();
    const saved = await resized.saveAsync({
      format: SAVE_FORMATS[mimeType],
      compress: JPEG_QUALITY,
    });
    original.release();
    resized.release();
    return { uri: saved.uri, mimeType, width: saved.width, height: saved.height };
  } finally {
    context.release();
  }
}
