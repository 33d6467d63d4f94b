// Pixels in, a product code out. The web app and the command use this; phones have a decoder of their own.
import { prepareZXingModule, readBarcodes, type ReaderOptions, type ReadResult } from 'zxing-wasm/reader';
import { gtinFromScan, type Gtin } from '../gtin';
import { readSoftBars } from './soft-bars';

/** Larger frames are reduced to this on their long side before they are decoded. */
export const LONGEST_FRAME_SIDE = 1280;

/** The decoder's formats, under the names that expo-camera gives them on phones. */
const CAMERA_TYPES = {
  EAN13: 'ean13',
  EAN8: 'ean8',
  UPCA: 'upc_a',
  UPCE: 'upc_e',
  QRCode: 'qr',
  DataMatrix: 'datamatrix',
} as const;
type Format = keyof typeof CAMERA_TYPES;

const OPTIONS: ReaderOptions = {
  formats: Object.keys(CAMERA_TYPES) as Format[],
  textMode: 'Plain',
  // The default of two agreeing lines lets misreadings through.
  minLineCount: 4,
};

export interface DecodedCode {
  type: (typeof CAMERA_TYPES)[Format];
  data: string;
}

export interface Decoder {
  /** The code that the user is aiming at: the bars nearest the middle, or failing those the nearest square code. */
  aimedCode(frame: ImageData): Promise<DecodedCode | null>;
  /** The one product in a photo that nobody aimed. Null when there is none, or when there are different ones. */
  onlyProduct(photo: ImageData): Promise<Gtin | null>;
}

function distanceFromMiddle({ position: { topLeft, bottomRight } }: ReadResult, frame: ImageData): number {
  return Math.hypot(topLeft.x + bottomRight.x - frame.width, topLeft.y + bottomRight.y - frame.height);
}

/** Square codes, and bars that are crumpled or printed light on dark. Bars come first, nearest the middle first. */
async function readWithZXing(frame: ImageData): Promise<DecodedCode[]> {
  const isSquare = (code: ReadResult): number => Number(code.symbology !== 'EANUPC');
  return (await readBarcodes(frame, OPTIONS))
    .filter((code) => code.format in CAMERA_TYPES)
    .sort((a, b) => isSquare(a) - isSquare(b) || distanceFromMiddle(a, frame) - distanceFromMiddle(b, frame))
    .map((code) => ({ type: CAMERA_TYPES[code.format as Format], data: code.text }));
}

async function aimedCode(frame: ImageData): Promise<DecodedCode | null> {
  return readSoftBars(frame) ?? (await readWithZXing(frame))[0] ?? null;
}

async function onlyProduct(photo: ImageData): Promise<Gtin | null> {
  const codes = [readSoftBars(photo), ...(await readWithZXing(photo))];
  const [gtin, other] = new Set(codes.flatMap((code) => (code && gtinFromScan(code.data, code.type)) ?? []));
  return gtin && !other ? gtin : null;
}

/** The WebAssembly must be supplied, by address or as bytes: left to itself, the library would ask a CDN. */
export function createDecoder(wasm: string | ArrayBuffer): Decoder {
  const overrides = typeof wasm === 'string' ? { locateFile: () => wasm } : { wasmBinary: wasm };
  // A failure to load is reported by the first decode.
  prepareZXingModule({ overrides, fireImmediately: true }).catch(() => undefined);
  return { aimedCode, onlyProduct };
}
