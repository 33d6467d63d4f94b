import fc from 'fast-check';
import { expect, it } from 'vitest';
import { halve, sampleBilinear } from './resample';

const square = fc.uint8Array({ minLength: 16, maxLength: 16 }).map((data) => ({ width: 2, height: 2, data }));
const share = fc.integer({ min: 0, max: 16 }).map((sixteenths) => sixteenths / 16);

function blend({ data }, channel, across, down) {
  const row = (at) => data[at + channel] * (1 - across) + data[at + 4 + channel] * across;
  return row(0) * (1 - down) + row(8) * down;
}

it('samples each channel between its four neighbours, as blue, green and red', () => {
  const property = fc.property(square, share, share, (pixels, across, down) => {
    const { data } = sampleBilinear(pixels, [{ top: [0.5 + across, 0.5 + down], down: [0, 0] }], 1, []);
    for (const channel of [0, 1, 2]) {
      expect(Math.abs(data[2 - channel] - blend(pixels, channel, across, down))).toBeLessThanOrEqual(1);
      expect(Math.abs(halve(pixels).data[channel] - blend(pixels, channel, 0.5, 0.5))).toBeLessThanOrEqual(1);
    }
  });
  fc.assert(property, { seed: 1 });
});

it('gives the outside colour past the edge, and the last pixel on it', () => {
  const pixels = { width: 1, height: 1, data: Uint8Array.of(10, 20, 30, 255) };
  const { data } = sampleBilinear(pixels, [{ top: [1, 0.5], down: [0, 1] }], 2, [1, 2, 3]);
  expect([...data]).toEqual([30, 20, 10, 3, 2, 1]);
});
