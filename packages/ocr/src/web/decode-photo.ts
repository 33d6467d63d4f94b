import { PhotoError, refuseAs } from '../photo-error';
import { checkPhotoFile, checkPhotoLength } from '../photo-file';
import { workingSize } from '../pipeline/raster';
import type { DecodedPhoto } from '../pipeline/read-photo';

export async function decodePhoto(file: Blob): Promise<DecodedPhoto> {
  checkPhotoLength(file.size);
  checkPhotoFile(new Uint8Array(await file.arrayBuffer()));

  const bitmap = await createImageBitmap(file).catch(refuseAs('notAnImage'));
  try {
    const { width, height } = workingSize(bitmap);
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!context) throw new PhotoError('readerFailed');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    return { width: bitmap.width, height: bitmap.height, pixels: context.getImageData(0, 0, width, height) };
  } finally {
    bitmap.close();
  }
}
