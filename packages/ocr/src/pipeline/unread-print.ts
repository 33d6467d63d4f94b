import { endOf, startOf } from '../geometry';
import { mean } from '../statistics';
import type { Track } from '../track';
import type { Line, Quad } from '../types';
import { shadesOf } from './inspect-pixels';
import type { Raster } from './raster';
import type { LineReading, Stretch } from './read-line';

/** Distances are in heights of type. */
const SHORTEST_LINE = 5;
/** "råg" is as short as a gluten word gets. */
const SHORTEST_WORD = 0.8;
/** A word's box is a little off, so ink this close to it may be its own. */
const SLACK = 0.2;
/** A further word would start within this much of the end of a line. */
const PAST_THE_END = 1.8;
const STEP = 0.1;
/** Makes the shortest unread word longer than the detector's specks. */
const REPORTED_MARGIN = 0.4;
const LEGIBLE = 0.7;
const MIDDLE = [-0.12, 0, 0.12];
const ABOVE_AND_BELOW = [-0.6, 0.6];

type ReadLine = Pick<LineReading, 'track' | 'line'>;

/** The lines that surely are print, and no speck that was read as a letter or two. */
export function tracksOfPrint(readings: readonly ReadLine[]): Track[] {
  return readings.filter(({ line }) => line.text.length >= 3).map(({ track }) => track);
}

export function unreadLine(quad: Quad): Line {
  return { text: '', quad, confidence: 0, words: [] };
}

/** Another line has read the print there. */
function isReadBy({ track, line }: ReadLine, place: Track): boolean {
  const { along, across } = track.locate(place.middle);
  if ((line.confidence ?? 1) < LEGIBLE || Math.abs(across) > 0.7 * track.height) return false;
  return (
    !gapsIn({ track, line }).some(({ from, to }) => along > from && along < to) && along > 0 && along < track.length
  );
}

/** The stretches of a track, and just past its ends, that no word accounts for. */
function gapsIn({ track, line }: ReadLine): Stretch[] {
  const reach = (PAST_THE_END + SHORTEST_WORD) * track.height;
  const slack = SLACK * track.height;
  const starts = line.words.map(({ quad }) => track.locate(startOf(quad)).along - slack);
  const ends = line.words.map(({ quad }) => track.locate(endOf(quad)).along + slack);
  const first = Math.min(0, (starts[0] ?? 0) - reach);
  const last = Math.max(track.length, (ends.at(-1) ?? 0) + reach);
  return [first, ...ends].map((from, index) => ({ from, to: starts[index] ?? last }));
}

/** The part of each gap that is as dark as print along its middle, and lighter above and below. */
function findInk(raster: Raster, track: Track, gaps: Stretch[]): Track[] {
  const word = SHORTEST_WORD * track.height;
  const margin = REPORTED_MARGIN * track.height;
  const { paper, ink } = shadesOf(raster, track);
  const darkness = (start: number, length: number, offsets: number[]): number =>
    mean(
      Array.from({ length: Math.ceil(length / track.height / STEP) }, (_, index) => {
        const along = start + index * STEP * track.height;
        const brightness = mean(offsets.map((offset) => raster.brightness(track.at(along, offset * track.height))));
        return (brightness - paper) / (ink - paper);
      }),
    );
  const faintest = Math.max(0.12, 0.58 * darkness(0, track.length, MIDDLE));

  return gaps.flatMap(({ from, to }) => {
    const inked: number[] = [];
    for (let start = from; start + word <= to; start += 2 * STEP * track.height) {
      // Both halves, or one dark stroke would pass for a word.
      const middle = Math.min(darkness(start, word / 2, MIDDLE), darkness(start + word / 2, word / 2, MIDDLE));
      if (middle > faintest && darkness(start, word, ABOVE_AND_BELOW) < 0.55 * middle) inked.push(start);
    }
    return inked.length > 0 ? track.slice(Math.min(...inked) - margin, Math.max(...inked) + word + margin) : [];
  });
}

/** The networks pass over a smeared word in silence, and the rest of the list then looks whole. */
export function findUnreadPrint(raster: Raster, readings: readonly ReadLine[]): Track[] {
  return readings
    .filter(({ track, line }) => line.words.length > 0 && track.length > SHORTEST_LINE * track.height)
    .flatMap((reading) => findInk(raster, reading.track, gapsIn(reading)))
    .filter((place) => !readings.some((reading) => isReadBy(reading, place)));
}
