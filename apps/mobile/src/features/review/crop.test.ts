import fc from 'fast-check';
import { expect, it } from 'vitest';
import { boxOfCrop, cropOfBox, type Edge, isWholePhoto, moveEdges, WHOLE_PHOTO } from './crop';

it('moves only the edges of the handle', () => {
  expect(moveEdges(WHOLE_PHOTO, ['top', 'left'], 0.25, 0.5)).toEqual({ left: 0.25, top: 0.5, right: 1, bottom: 1 });
  expect(moveEdges(WHOLE_PHOTO, ['bottom'], -0.25, -0.5)).toEqual({ left: 0, top: 0, right: 1, bottom: 0.5 });
});

it('opens a saved crop as it was left', () => {
  const photo = { width: 4000, height: 2000 };
  const box = { x: 1000, y: 500, width: 2000, height: 250 };
  expect(boxOfCrop(cropOfBox(box, photo), photo)).toEqual(box);
  expect(isWholePhoto(cropOfBox(null, photo))).toBe(true);
});

it('stays a box inside the photo, wherever the handles are dragged', () => {
  const handle = fc.constantFrom<Edge[]>(
    ['left'],
    ['top'],
    ['right'],
    ['bottom'],
    ['top', 'left'],
    ['bottom', 'right'],
  );
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(handle, distance, distance)), (drags) => {
      const { left, top, right, bottom } = drags.reduce((crop, drag) => moveEdges(crop, ...drag), WHOLE_PHOTO);
      expect(Math.min(left, top)).toBeGreaterThan(-1e-9);
      expect(Math.max(right, bottom)).toBeLessThanOrEqual(1);
      expect(Math.min(right - left, bottom - top)).toBeGreaterThan(0.07);
    }),
    { seed: 1 },
  );
});
