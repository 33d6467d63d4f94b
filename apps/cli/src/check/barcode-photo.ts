import { readFileSync } from 'node:fs';
import { gtinFromScan, type Gtin } from '@gluten/products/gtin';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { BARCODE_DECODER_FILE, installedPath } from '../installed-files';

const LONGEST_SIDE = 2400;

// Given its own bytes, the decoder asks no other host for them.
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(readFileSync(installedPath(BARCODE_DECODER_FILE))).buffer },
});

/** The one product code in a photo. Null when there is none, or when there are different ones. */
export async function barcodeInPhoto(path: string): Promise<Gtin | null> {
  const { data, info } = await sharp(path, { autoOrient: true })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });

  const image: ImageData = { data: new Uint8ClampedArray(data), ...info, colorSpace: 'srgb' };
  const reads = await readBarcodes(image, { formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE', 'QRCode', 'DataMatrix'] });
  const [gtin, other] = new Set(reads.flatMap(({ text, format }) => gtinFromScan(text, format) ?? []));
  return gtin && !other ? gtin : null;
}
