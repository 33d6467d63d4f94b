import { imageMeta } from 'image-meta';
import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS, PhotoError } from './photo-error';
import type { Size } from './types';

const PHOTO_TYPES = ['jpg', 'png', 'webp', 'heic', 'avif', 'gif', 'bmp', 'tiff'];
const JPEG_START = [0xff, 0xd8, 0xff];
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END = [0xff, 0xd9];
const PNG_END = [0x49, 0x45, 0x4e, 0x44];

/** Call it before the file is read into memory. */
export function checkPhotoLength(byteLength: number): void {
  if (byteLength > MAX_PHOTO_MEGABYTES * 1_000_000) throw new PhotoError('tooManyBytes');
}

/** Refuses a bad file without decoding it. Some decoders fill a missing half with grey, which could hide wheat. */
export function checkPhotoFile(bytes: Uint8Array): Size {
  const { type, width, height } = readHeader(bytes);
  if (!PHOTO_TYPES.includes(type ?? '') || !(width > 0 && height > 0)) throw new PhotoError('notAnImage');
  // Cameras sold as 64 megapixels write up to 64.2.
  if (Math.floor((width * height) / 1_000_000) > MAX_PHOTO_MEGAPIXELS) throw new PhotoError('tooManyPixels');
  if (!hasItsEnd(bytes, type)) throw new PhotoError('truncated');
  return { width, height };
}

function readHeader(bytes: Uint8Array): ReturnType<typeof imageMeta> {
  try {
    return imageMeta(bytes);
  } catch (cause) {
    throw new PhotoError(matchesAt(bytes, JPEG_START, 0) ? 'truncated' : 'notAnImage', { cause });
  }
}

function hasItsEnd(bytes: Uint8Array, type: string | undefined): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (type === 'png') return includes(bytes, PNG_END, 0);
  if (type === 'webp') return view.getUint32(4, true) + 8 <= bytes.length;
  if (type !== 'jpg') return true;

  // The headers may hold a thumbnail with an end marker of its own, and a video may follow the real one.
  let offset = 2;
  while (offset + 4 <= bytes.length && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isPadding = bytes[offset] !== 0xff || bytes[offset + 1] === 0xff;
    offset += isPadding ? 1 : 2 + view.getUint16(offset + 2);
  }
  return includes(bytes, JPEG_END, offset);
}

function includes(bytes: Uint8Array, marker: number[], from: number): boolean {
  const first = marker[0] ?? 0;
  for (let at = bytes.indexOf(first, from); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (matchesAt(bytes, marker, at)) return true;
  }
  return false;
}

function matchesAt(bytes: Uint8Array, marker: number[], at: number): boolean {
  return marker.every((byte, index) => bytes[at + index] === byte);
}
