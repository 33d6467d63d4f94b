// The loops over every pixel. They read a pixel as one little-endian word, with red in its lowest byte.
import type { Point, Size } from '../types';

/** Opaque RGBA, row by row. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** Rows of pixels from 0 to 255: grey, or blue, green and red, which is the order that the models were trained on. */
export interface Samples extends Size {
  data: Float32Array<ArrayBuffer>;
}

/** A column of samples: where its top lies in the photo, and the step from one sample to the next. */
export interface Column {
  top: Point;
  down: Point;
}

/** Red and blue lie a byte apart, so one sum serves both. */
const RED_AND_BLUE = 0x00ff00ff;
const GREEN = 0x0000ff00;

function wordsOf({ data, width, height }: Pixels): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height);
}

/** `share` is in 256ths. */
function mix(from: number, to: number, share: number): number {
  const rest = 256 - share;
  const redAndBlue = Math.imul(from & RED_AND_BLUE, rest) + Math.imul(to & RED_AND_BLUE, share) + 0x00800080;
  const green = (from & GREEN) * rest + (to & GREEN) * share + 0x8000;
  return ((redAndBlue >> 8) & RED_AND_BLUE) | ((green >> 8) & GREEN);
}

/** Samples outside the photo take `outside`, an RGB colour. */
export function sampleBilinear(
  source: Pixels,
  columns: readonly Column[],
  height: number,
  [red = 0, green = 0, blue = 0]: readonly number[],
): Samples {
  const { width: sourceWidth, height: sourceHeight } = source;
  const words = wordsOf(source);
  const width = columns.length;
  const grid = Float64Array.from(columns.flatMap(({ top, down }) => [...top, ...down]));
  const data = new Float32Array(3 * width * height);

  for (let row = 0, target = 0; row < height; row++) {
    for (let column = 0; column < 4 * width; column += 4) {
      const x = (grid[column] as number) + (grid[column + 2] as number) * (row + 0.5);
      const y = (grid[column + 1] as number) + (grid[column + 3] as number) * (row + 0.5);
      let colour = red | (green << 8) | (blue << 16);
      if (x >= 0 && y >= 0 && x <= sourceWidth && y <= sourceHeight) {
        const across = Math.max(0, (256 * x - 128) | 0);
        const down = Math.max(0, (256 * y - 128) | 0);
        const at = (down >> 8) * sourceWidth + (across >> 8);
        const toRight = (across >> 8) + 1 < sourceWidth ? 1 : 0;
        const below = (down >> 8) + 1 < sourceHeight ? at + sourceWidth : at;
        const upper = mix(words[at] as number, words[at + toRight] as number, across & 0xff);
        const lower = mix(words[below] as number, words[below + toRight] as number, across & 0xff);
        colour = mix(upper, lower, down & 0xff);
      }
      data[target++] = colour >> 16;
      data[target++] = (colour >> 8) & 0xff;
      data[target++] = colour & 0xff;
    }
  }
  return { width, height, data };
}

export function halve(source: Pixels): Pixels {
  const stride = source.width;
  const half = { width: stride >> 1, height: source.height >> 1 };
  const words = wordsOf(source);
  const halved = new Int32Array(half.width * half.height);
  for (let y = 0, target = 0; y < half.height; y++) {
    for (let at = 2 * y * stride, end = at + 2 * half.width; at < end; at += 2) {
      const upper = mix(words[at] as number, words[at + 1] as number, 128);
      const lower = mix(words[at + stride] as number, words[at + stride + 1] as number, 128);
      halved[target++] = mix(upper, lower, 128);
    }
  }
  return { ...half, data: new Uint8Array(halved.buffer) };
}
