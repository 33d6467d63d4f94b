import { expect, it } from 'vitest';
import { Track } from '../track';
import { Raster } from './raster';
import { findUnreadPrint } from './unread-print';

const [WIDTH, HEIGHT, TYPE] = [600, 100, 20];
const WORDS = [
  [100, 200],
  [210, 280],
  [340, 460],
];
const track = new Track(
  [
    [100, 50],
    [460, 50],
  ],
  TYPE,
);
const words = WORDS.map(([from, to]) => ({ start: 0, end: 1, quad: track.quad(from - 100, to - 100) }));
const reading = { track, line: { text: 'x', quad: track.quad(), confidence: 1, words } };

/** Words are black stripes on white. The patch is an even grey, as a smear is. */
function unreadWith([left, right], patchHeight = 12) {
  const data = new Uint8ClampedArray(4 * WIDTH * HEIGHT).map((_, index) => {
    const [x, y] = [(index >> 2) % WIDTH, Math.floor(index / 4 / WIDTH)];
    if (x >= left && x < right && Math.abs(y - 50) < patchHeight / 2) return 150;
    return Math.abs(y - 50) < 6 && x % 5 < 2 && WORDS.some(([from, to]) => x >= from && x < to) ? 0 : 255;
  });
  return findUnreadPrint(new Raster({ width: WIDTH, height: HEIGHT, data }), [reading]);
}

it.each([
  ['between words', [290, 330]],
  ['before the line', [55, 92]],
  ['after the line', [468, 505]],
])('finds a smeared word %s', (_, [left, right]) => {
  const places = unreadWith([left, right]).map(({ middle }) => middle[0]);
  expect(places).toHaveLength(1);
  expect(places[0]).toBeGreaterThan(left);
  expect(places[0]).toBeLessThan(right);
});

it('takes neither a wide space nor the edge of the pack for print', () => {
  expect(unreadWith([0, 0])).toEqual([]);
  expect(unreadWith([468, WIDTH], HEIGHT)).toEqual([]);
});
