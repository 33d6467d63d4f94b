import { clamp } from '../statistics';
import type { Point, Size } from '../types';

/** Small print in a 12-megapixel frame is still over 20 pixels high at this size. */
const MAX_WORKING_PIXELS = 6_000_000;

/** Opaque RGBA, row by row. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** Blue, green and red planes from 0 to 255, which is the order that the models were trained on. */
export interface Planes extends Size {
  data: Float32Array;
}

/** A column of samples: where its top lies in the photo, and the step from one sample to the next. */
export interface Column {
  top: Point;
  down: Point;
}

/** The size to decode a photo at. */
export function workingSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(MAX_WORKING_PIXELS / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** A photo that can be resampled along any grid. It keeps halved copies, so that shrinking does not alias. */
export class Raster implements Size {
  readonly width: number;
  readonly height: number;
  private readonly pixels: Pixels;
  private half: Raster | undefined;

  constructor(pixels: Pixels) {
    this.pixels = pixels;
    this.width = pixels.width;
    this.height = pixels.height;
  }

  /** From 0 to 255, of the nearest pixel. */
  brightness([x, y]: Point): number {
    const { data } = this.pixels;
    const at = 4 * (clamp(Math.floor(y), 0, this.height - 1) * this.width + clamp(Math.floor(x), 0, this.width - 1));
    return 0.3 * (data[at] ?? 0) + 0.59 * (data[at + 1] ?? 0) + 0.11 * (data[at + 2] ?? 0);
  }

  /** Bilinear samples. Those outside the photo take `outside`, an RGB colour. */
  sample(columns: readonly Column[], height: number, outside: readonly number[]): Planes {
    const spacing = Math.hypot(...(columns[0]?.down ?? [0, 0]));
    if (spacing >= 1.8 && Math.min(this.width, this.height) >= 4) {
      this.half ??= new Raster(halve(this.pixels));
      const halved = columns.map(({ top, down }): Column => ({
        top: [top[0] / 2, top[1] / 2],
        down: [down[0] / 2, down[1] / 2],
      }));
      return this.half.sample(halved, height, outside);
    }
    return sampleBilinear(this.pixels, columns, height, outside);
  }

  /** The median RGB colour at some points. */
  colourAt(points: readonly Point[]): number[] {
    const inside = points.filter(([x, y]) => x >= 0 && y >= 0 && x < this.width && y < this.height);
    const byBrightness = inside.sort((a, b) => this.brightness(a) - this.brightness(b));
    const [x, y] = byBrightness[inside.length >> 1] ?? [0, 0];
    const at = 4 * (Math.floor(y) * this.width + Math.floor(x));
    return [...this.pixels.data.subarray(at, at + 3)];
  }
}

function sampleBilinear(
  source: Pixels,
  columns: readonly Column[],
  height: number,
  outside: readonly number[],
): Planes {
  const width = columns.length;
  const area = width * height;
  const data = new Float32Array(3 * area);
  const pixels = source.data;

  columns.forEach(({ top: [topX, topY], down: [downX, downY] }, column) => {
    for (let row = 0; row < height; row++) {
      const x = topX + downX * (row + 0.5);
      const y = topY + downY * (row + 0.5);
      const target = row * width + column;
      if (x < 0 || y < 0 || x > source.width || y > source.height) {
        for (let channel = 0; channel < 3; channel++) data[(2 - channel) * area + target] = outside[channel] ?? 0;
        continue;
      }
      const left = Math.max(0, Math.floor(x - 0.5));
      const upper = Math.max(0, Math.floor(y - 0.5));
      const shareRight = Math.max(0, x - 0.5 - left);
      const shareBelow = Math.max(0, y - 0.5 - upper);
      const toRight = left + 1 < source.width ? 4 : 0;
      const toBelow = upper + 1 < source.height ? 4 * source.width : 0;
      for (let channel = 0; channel < 3; channel++) {
        const at = 4 * (upper * source.width + left) + channel;
        const above = mix(pixels[at] ?? 0, pixels[at + toRight] ?? 0, shareRight);
        const below = mix(pixels[at + toBelow] ?? 0, pixels[at + toBelow + toRight] ?? 0, shareRight);
        data[(2 - channel) * area + target] = mix(above, below, shareBelow);
      }
    }
  });
  return { width, height, data };
}

function mix(a: number, b: number, share: number): number {
  return a + (b - a) * share;
}

function halve(source: Pixels): Pixels {
  const width = source.width >> 1;
  const height = source.height >> 1;
  const data = new Uint8Array(4 * width * height);
  const pixels = source.data;
  const stride = 4 * source.width;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let channel = 0; channel < 3; channel++) {
        const at = 2 * y * stride + 8 * x + channel;
        const above = (pixels[at] ?? 0) + (pixels[at + 4] ?? 0);
        const below = (pixels[at + stride] ?? 0) + (pixels[at + stride + 4] ?? 0);
        data[4 * (y * width + x) + channel] = (above + below + 2) >> 2;
      }
    }
  }
  return { width, height, data };
}
