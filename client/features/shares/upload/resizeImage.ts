import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { MAX_PHOTO_EDGE_PX } from '@core/share/limits';

import type { ResizedImage } from './types';

const JPEG_QUALITY = 0.8;

/** Always re-encodes the pixels, which drops the EXIF data and its GPS position. Never upscales. */
export async function resizeImage(sourceUri: string): Promise<ResizedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The decoded size reflects rotation and edits, which the library's metadata may not.
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > MAX_PHOTO_EDGE_PX) {
      const longEdge = original.width >= original.height ? 'width' : 'height';
      resized = await context.resize({ [longEdge]: MAX_PHOTO_EDGE_PX }).renderAsync();
    }
    return await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } finally {
    // A decoded 48-megapixel photo takes 190 MB, too much to leave to the garbage collector.
    resized?.release();
    original?.release();
    context.release();
  }
}
