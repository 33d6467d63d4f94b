import { expose } from 'comlink';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { createFrameDecoder, type DecodedCode, LONGEST_FRAME_SIDE } from './decode-frame';

const decodeFrame = createFrameDecoder(decoderUrl);
const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });

function decode(frame: ImageBitmap): Promise<DecodedCode | null> {
  if (!context) throw new Error('This browser cannot draw in a worker.');
  const scale = Math.min(1, LONGEST_FRAME_SIDE / Math.max(frame.width, frame.height));
  canvas.width = Math.round(frame.width * scale);
  canvas.height = Math.round(frame.height * scale);
  context.drawImage(frame, 0, 0, canvas.width, canvas.height);
  frame.close();
  return decodeFrame(context.getImageData(0, 0, canvas.width, canvas.height));
}

export type Decode = typeof decode;

expose(decode);
