import { readFile, stat } from 'node:fs/promises';
import sharp from 'sharp';
import { PhotoError, refuseAs } from '../photo-error';
import { checkPhotoFile, checkPhotoLength } from '../photo-file';
import { workingSize } from '../pipeline/raster';
import { readPhoto, type DecodedPhoto } from '../pipeline/read-photo';
import type { PageReading } from '../types';
import { startModelWorkers, type ModelWorkers } from './start-model-workers';

export interface PhotoReaderOptions {
  /** A folder written by `buildModels`. */
  modelFolder: string;
}

export interface PhotoReader {
  /** Rejects with a `PhotoError`, or with the file system's error. */
  read(path: string): Promise<PageReading>;
  close(): Promise<void>;
}

/** The models load with the first good photo. */
export function createPhotoReader({ modelFolder }: PhotoReaderOptions): PhotoReader {
  let workers: ModelWorkers | undefined;
  return {
    async read(path) {
      const photo = await decodePhoto(path);
      workers ??= startModelWorkers(modelFolder);
      return readPhoto(photo, await workers.models);
    },
    async close() {
      const started = workers;
      workers = undefined;
      await started?.stop();
    },
  };
}

async function decodePhoto(path: string): Promise<DecodedPhoto> {
  const file = await stat(path);
  if (!file.isFile()) throw new PhotoError('notAnImage');
  checkPhotoLength(file.size);
  const bytes = await readFile(path);
  checkPhotoFile(bytes);

  const image = sharp(bytes, { autoOrient: true, failOn: 'error' });
  const { autoOrient: size } = await image.metadata().catch(refuseAs('notAnImage'));
  const working = workingSize(size);
  const data = await image
    .resize({ ...working, fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw({ depth: 'uchar' })
    .toBuffer()
    .catch(refuseAs('truncated'));
  return { ...size, pixels: { ...working, data } };
}
