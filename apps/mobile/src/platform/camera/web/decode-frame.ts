import { prepareZXingModule, readBarcodes, type ReaderOptions, type ReadResult } from 'zxing-wasm/reader';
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

function distanceFromMiddle({ position: { topLeft, bottomRight } }: ReadResult, frame: ImageData): number {
  return Math.hypot(topLeft.x + bottomRight.x - frame.width, topLeft.y + bottomRight.y - frame.height);
}

/** The code that the user is aiming at: the bars nearest the middle, or failing those the nearest square code. */
async function decodeFrame(frame: ImageData): Promise<DecodedCode | null> {
  const bars = readSoftBars(frame);
  if (bars) return bars;

  // ZXing reads what is left: square codes, and bars that are crumpled or printed light on dark.
  const found = (await readBarcodes(frame, OPTIONS))
    .filter((code) => code.format in CAMERA_TYPES)
    .sort((a, b) => distanceFromMiddle(a, frame) - distanceFromMiddle(b, frame));
  const aimedAt = found.find((code) => code.symbology === 'EANUPC') ?? found[0];
  return aimedAt ? { type: CAMERA_TYPES[aimedAt.format as Format], data: aimedAt.text } : null;
}

/** The WebAssembly must be supplied, by address or as bytes: left to itself, the library would ask a CDN. */
export function createFrameDecoder(wasm: string | ArrayBuffer): typeof decodeFrame {
  const overrides = typeof wasm === 'string' ? { locateFile: () => wasm } : { wasmBinary: wasm };
  // A failure to load is reported by the first decode.
  prepareZXingModule({ overrides, fireImmediately: true }).catch(() => undefined);
  return decodeFrame;
}
