import fc from 'fast-check';
import { expect, it } from 'vitest';
import { keepInFrame, MAX_ZOOM, moveZoom, NO_ZOOM, previewOf } from './zoom';

const FRAME = { width: 400, height: 600 };

it('keeps the pinched point under the fingers', () => {
  const zoom = moveZoom(NO_ZOOM, { x: 100, y: -50 }, { x: 110, y: -50 }, 2);
  expect({ x: zoom.x + 100 * zoom.scale, y: zoom.y - 50 * zoom.scale }).toEqual({ x: 110, y: -50 });
});

it('stops at the whole photo and at the largest zoom', () => {
  expect(moveZoom(NO_ZOOM, NO_ZOOM, NO_ZOOM, 0.1).scale).toBe(1);
  expect(moveZoom(NO_ZOOM, NO_ZOOM, NO_ZOOM, 100).scale).toBe(MAX_ZOOM);
});

it('lets a photo be dragged only as far as its edge', () => {
  expect(keepInFrame({ scale: 2, x: 999, y: 999 }, { width: 400, height: 200 }, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});

it('shows all of the focus in a preview', () => {
  const length = fc.integer({ min: 1, max: 1000 });
  const focuses = fc.record({ x: length, y: length, width: length, height: length });
  fc.assert(
    fc.property(focuses, (focus) => {
      const { frame, shown, x, y } = previewOf({ width: 2000, height: 3000 }, focus, FRAME);
      const scale = shown.width / 2000;
      const left = (frame.width - shown.width) / 2 + x + focus.x * scale;
      const top = (frame.height - shown.height) / 2 + y + focus.y * scale;
      const gaps = [left, top, frame.width - left - focus.width * scale, frame.height - top - focus.height * scale];
      expect(Math.min(...gaps, FRAME.height - frame.height)).toBeGreaterThan(-0.001);
    }),
    { seed: 1 },
  );
});
