import type { Point, Size } from '../types';

/** The connected sets of cells at or above a threshold, each as the centres of its cells. */
export function findRegions(values: ArrayLike<number>, { width, height }: Size, threshold: number): Point[][] {
  const seen = new Uint8Array(width * height);
  const regions: Point[][] = [];
  let region: Point[] = [];

  function visit(x: number, y: number): void {
    const at = y * width + x;
    if (x < 0 || y < 0 || x >= width || y >= height || seen[at] || (values[at] ?? 0) < threshold) return;
    seen[at] = 1;
    region.push([x + 0.5, y + 0.5]);
  }

  for (let at = 0; at < seen.length; at++) {
    if (seen[at] || (values[at] ?? 0) < threshold) continue;
    region = [];
    visit(at % width, Math.floor(at / width));
    // The loop also reaches the cells that it appends.
    for (const centre of region) {
      const x = Math.floor(centre[0]);
      const y = Math.floor(centre[1]);
      visit(x - 1, y);
      visit(x + 1, y);
      visit(x, y - 1);
      visit(x, y + 1);
    }
    regions.push(region);
  }
  return regions;
}
