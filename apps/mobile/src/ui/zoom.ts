import type { Size } from '@gluten/ocr';

export const MAX_ZOOM = 8;

/** Positions are measured from the centre of the frame. */
export interface Position {
  x: number;
  y: number;
}

export interface Zoom extends Position {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}

/** Scales by `factor`, and carries the point of the photo that was under `from` to `to`. */
export function moveZoom(zoom: Zoom, from: Position, to: Position, factor: number): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM);
  const growth = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * growth, y: to.y - (from.y - zoom.y) * growth };
}

/** Stops the photo from being dragged out of sight. `shown` is its size before zooming. */
export function keepInFrame({ scale, x, y }: Zoom, shown: Size, frame: Size): Zoom {
  const slackX = Math.max(0, (shown.width * scale - frame.width) / 2);
  const slackY = Math.max(0, (shown.height * scale - frame.height) / 2);
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}
