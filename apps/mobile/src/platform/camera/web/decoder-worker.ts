import { createDecoder, type DecodedCode, LONGEST_FRAME_SIDE } from '@gluten/products/decoder';
import { expose } from 'comlink';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const decoder = createDecoder(decoderUrl);
const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });

export interface Frame {
  picture: VideoFrame | ImageBitmap;
  size: { width: number; height: number };
  /** The middle part that the preview shows. A code outside it belongs to some other product on the shelf. */
  visible: Frame['size'];
}

function decode({ picture, size, visible }: Frame): Promise<DecodedCode | null> {
  if (!context) throw new Error('This browser cannot draw in a worker.');
  const scale = Math.min(1, LONGEST_FRAME_SIDE / Math.max(visible.width, visible.height));
  const [width, height] = [size.width * scale, size.height * scale];
  canvas.width = Math.ceil(visible.width * scale);
  canvas.height = Math.ceil(visible.height * scale);
  context.drawImage(
    picture,
    Math.round((canvas.width - width) / 2),
    Math.round((canvas.height - height) / 2),
    width,
    height,
  );
  picture.close();
  return decoder.aimedCode(context.getImageData(0, 0, canvas.width, canvas.height));
}

export type Decode = typeof decode;

expose(decode);
