import { readFileSync } from 'node:fs';
import { createDecoder } from '@gluten/products/decoder';
import type { Gtin } from '@gluten/products/gtin';
import sharp from 'sharp';
import { BARCODE_DECODER_FILE, installedPath } from '../installed-files';

const LONGEST_SIDE = 2400;

const decoder = createDecoder(new Uint8Array(readFileSync(installedPath(BARCODE_DECODER_FILE))).buffer);

export async function barcodeInPhoto(path: string): Promise<Gtin | null> {
  const { data, info } = await sharp(path, { autoOrient: true })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });

  return decoder.onlyProduct({ data: new Uint8ClampedArray(data), ...info, colorSpace: 'srgb' });
}
