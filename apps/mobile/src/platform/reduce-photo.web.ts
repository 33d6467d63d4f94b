import type { Size } from '@gluten/ocr';

import { PHOTO_QUALITY } from '@/core/labels/stored-photo';

/** expo-image-manipulator resizes in script on the main thread here, which freezes the screen on a large photo. */
export async function reducePhoto(uri: string, { width, height }: Size): Promise<Uint8Array> {
  const original = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(original, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'medium',
  });
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  // JPEG has no transparency, which would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
