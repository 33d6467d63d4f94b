import { mean } from '../statistics';
import type { Track } from '../track';
import { shadesOf } from './inspect-pixels';
import type { Raster } from './raster';

/** In heights of type: where a further word would stand, past the end of a line. */
const WORD_START = 0.6;
const WORD_END = 2.6;
const SHORTEST_LINE = 5;
const SAMPLES = 24;

/** The rows above or below reach past this stretch, so it lies inside the column of print. */
function isInsideColumn(stretch: Track, tracks: readonly Track[]): boolean {
  return tracks.some((other) => {
    const { along, across } = other.locate(stretch.at(stretch.length - stretch.height / 2));
    const rows = Math.abs(across) / stretch.height;
    return along > 0 && along < other.length && rows > 0.7 && rows < 2.2;
  });
}

function isFound(stretch: Track, tracks: readonly Track[]): boolean {
  return tracks.some((other) => {
    const { along, across } = other.locate(stretch.middle);
    return along > -stretch.height && along < other.length + stretch.height && Math.abs(across) < 0.7 * other.height;
  });
}

/** As dark as print along its middle and lighter above and below, unlike a shadow or a picture. */
function isInked(raster: Raster, line: Track, stretch: Track): boolean {
  const { paper, ink } = shadesOf(raster, line);
  const darkness = (track: Track, offsets: number[]): number =>
    mean(
      offsets.flatMap((offset) =>
        Array.from({ length: SAMPLES }, (_, index) => {
          const point = track.at((track.length * (index + 0.5)) / SAMPLES, offset * track.height);
          return (raster.brightness(point) - paper) / (ink - paper);
        }),
      ),
    );
  const middle = darkness(stretch, [-0.1, 0, 0.1]);
  return (
    middle > 0.55 * darkness(line, [-0.1, 0, 0.1]) && middle > 0.12 && darkness(stretch, [-0.6, 0.6]) < 0.55 * middle
  );
}

/** The detector passes over a smeared word at the end of a line, and the rest of the list then looks whole. */
export function findUnreadPrint(raster: Raster, tracks: readonly Track[]): Track[] {
  const lines = tracks.filter(({ length, height }) => length > SHORTEST_LINE * height);
  return lines.flatMap((line) =>
    [line, line.reversed()].flatMap((outwards) => {
      const stretch = outwards.slice(line.length + WORD_START * line.height, line.length + WORD_END * line.height);
      const isUnread = isInsideColumn(stretch, lines) && !isFound(stretch, tracks) && isInked(raster, line, stretch);
      return isUnread ? [outwards === line ? stretch : stretch.reversed()] : [];
    }),
  );
}
