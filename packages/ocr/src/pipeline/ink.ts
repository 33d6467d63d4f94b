import { clamp, mean, median, quantile, sum } from '../statistics';
import type { Planes } from './raster';

const SAMPLES = 600;
const GOLDEN_RATIO = 0.618034;
const MAX_GAIN = 6;
const CHANNELS = [0, 1, 2];

function dot(a: number[], b: number[]): number {
  return sum(a.map((value, channel) => value * (b[channel] ?? 0)));
}

/** The direction in which the colours vary most, which runs from ink to paper even for red on green. */
function inkAxis(colours: number[][]): number[] {
  const centre = CHANNELS.map((channel) => mean(colours.map((colour) => colour[channel] ?? 0)));
  const offsets = colours.map((colour) => colour.map((value, channel) => value - (centre[channel] ?? 0)));
  let axis = [0.5, 0.7, 0.5];
  for (let round = 0; round < 3; round++) {
    const weights = offsets.map((offset) => dot(offset, axis));
    const next = CHANNELS.map((channel) =>
      sum(offsets.map((offset, index) => (offset[channel] ?? 0) * (weights[index] ?? 0))),
    );
    const length = Math.hypot(...next);
    if (length > 0) axis = next.map((value) => value / length);
  }
  return axis;
}

/** Redraws a strip as dark ink on white paper. On coloured paper the recogniser drops letters that are plain to see. */
export function toInkOnPaper({ data, width, height }: Planes): void {
  const area = width * height;
  const colours = Array.from({ length: SAMPLES }, (_, index) => {
    const at = Math.floor(((index * GOLDEN_RATIO) % 1) * area);
    return CHANNELS.map((channel) => data[channel * area + at] ?? 0);
  });
  const axis = inkAxis(colours);
  const shades = colours.map((colour) => dot(colour, axis));
  const [low, high] = [quantile(shades, 0.01), quantile(shades, 0.99)];
  // Most of a strip is paper.
  const isPaperHigh = median(shades) >= mean(shades);
  const paper = isPaperHigh ? high : low;
  const gain = (isPaperHigh ? 1 : -1) * Math.min(MAX_GAIN, 255 / (high - low + 1));

  const [first = 0, second = 0, third = 0] = axis;
  for (let at = 0; at < area; at++) {
    const shade = first * (data[at] ?? 0) + second * (data[area + at] ?? 0) + third * (data[2 * area + at] ?? 0);
    data[at] = data[area + at] = data[2 * area + at] = clamp(255 + (shade - paper) * gain, 0, 255);
  }
}
