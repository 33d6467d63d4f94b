import { expect, it } from 'vitest';
import { Track } from '../track';
import { mendBrokenLines } from './rows';

const piece = (from, to, y) =>
  new Track(
    [
      [from, y],
      [to, y],
    ],
    20,
  );

it('joins the pieces of a line that overlap, and leaves those with a space between them', () => {
  const mended = mendBrokenLines([piece(190, 400, 0), piece(0, 200, 0), piece(0, 90, 26), piece(120, 400, 26)]);
  expect(mended.map(({ start, end }) => [start[0], end[0]]).sort()).toEqual([
    [0, 400],
    [0, 90],
    [120, 400],
  ]);
});
