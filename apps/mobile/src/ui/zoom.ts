import type { Box, Size } from '@gluten/ocr';

export const MAX_ZOOM = 8;
/** Keeps one short word from being blown up to fill a preview. */
const MAX_PREVIEW_ZOOM = 3;

/** Positions are measured from the centre of the frame. */
export interface Position {
  x: number;
  y: number;
}

interface Zoom extends Position {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}

export function fitInside(photo: Size, frame: Size): Size {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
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

interface Preview extends Position {
  frame: Size;
  /** The size of the whole photo, of which the frame shows a part. */
  shown: Size;
}

/** Lays out a preview, that fills `room` and shows all of `focus`. With no focus, it is only as tall as the photo. */
export function previewOf(photo: Size, focus: Box | null, room: Size): Preview {
  const part = focus ?? { x: 0, y: 0, width: photo.width, height: photo.height };
  const scale = Math.min(fitInside(part, room).width / part.width, (MAX_PREVIEW_ZOOM * room.width) / photo.width);
  const frame = { width: room.width, height: focus ? room.height : part.height * scale };
  const shown = { width: photo.width * scale, height: photo.height * scale };
  const centred = {
    scale: 1,
    x: (photo.width / 2 - part.x - part.width / 2) * scale,
    y: (photo.height / 2 - part.y - part.height / 2) * scale,
  };
  const { x, y } = keepInFrame(centred, shown, frame);
  return { frame, shown, x, y };
}
