import type { Box, Size } from '@gluten/ocr';

export type Edge = 'left' | 'top' | 'right' | 'bottom';

/** Each edge as a share of the photo's width or height, from its left or top. */
export type Crop = Record<Edge, number>;

export const WHOLE_PHOTO: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
const SMALLEST_SIDE = 0.08;

const clamp = (value: number, low: number, high: number): number => Math.min(Math.max(value, low), high);

/** Moves the named edges, as far as the photo and the opposite edges allow. */
export function moveEdges(crop: Crop, edges: readonly Edge[], across: number, down: number): Crop {
  const moved: Crop = {
    left: clamp(crop.left + across, 0, crop.right - SMALLEST_SIDE),
    right: clamp(crop.right + across, crop.left + SMALLEST_SIDE, 1),
    top: clamp(crop.top + down, 0, crop.bottom - SMALLEST_SIDE),
    bottom: clamp(crop.bottom + down, crop.top + SMALLEST_SIDE, 1),
  };
  return { ...crop, ...Object.fromEntries(edges.map((edge) => [edge, moved[edge]])) };
}

export function cropOfBox(box: Box | null, { width, height }: Size): Crop {
  if (!box) return WHOLE_PHOTO;
  return {
    left: box.x / width,
    top: box.y / height,
    right: (box.x + box.width) / width,
    bottom: (box.y + box.height) / height,
  };
}

export function boxOfCrop({ left, top, right, bottom }: Crop, { width, height }: Size): Box {
  return { x: left * width, y: top * height, width: (right - left) * width, height: (bottom - top) * height };
}

export function isWholePhoto({ left, top, right, bottom }: Crop): boolean {
  return left === 0 && top === 0 && right === 1 && bottom === 1;
}
