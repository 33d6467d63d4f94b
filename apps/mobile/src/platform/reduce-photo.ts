import type { Size } from '@gluten/ocr';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_QUALITY } from '@/core/labels/stored-photo';

export async function reducePhoto(uri: string, size: Size): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri).resize(size);
  const image = await context.renderAsync();
  try {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    const file = new File(saved.uri);
    const jpeg = await file.bytes();
    file.delete();
    return jpeg;
  } finally {
    image.release();
    context.release();
  }
}
