import type { Box, PageReading } from '@gluten/ocr';

/** As a share of the photo's shorter side. */
const MARGIN = 0.07;

/** The part of a photo that holds print, with a margin. The whole photo when none was found. */
export function printedArea({ lines, width, height }: PageReading): Box {
  const corners = lines.flatMap((line) => line.quad);
  if (corners.length === 0) return { x: 0, y: 0, width, height };

  const margin = MARGIN * Math.min(width, height);
  const xs = corners.map(([x]) => x);
  const ys = corners.map(([, y]) => y);
  const left = Math.max(0, Math.min(...xs) - margin);
  const top = Math.max(0, Math.min(...ys) - margin);
  const right = Math.min(width, Math.max(...xs) + margin);
  const bottom = Math.min(height, Math.max(...ys) + margin);
  return { x: left, y: top, width: right - left, height: bottom - top };
}
