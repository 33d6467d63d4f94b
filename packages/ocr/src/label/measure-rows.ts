import { depthIn, distance, endOf, startOf, widthOf } from '../geometry';
import { dropBetween } from '../layout/blocks';
import { trackOfRow } from '../layout/rows';
import { mean, median, sum } from '../statistics';
import { Track } from '../track';
import type { Box, Point } from '../types';
import { measureClearances, type Frame } from './clearance';
import type { Piece, PrintedWord } from './pieces';
import { endsSentence, type Letter, type Row } from './row';

/** Distances are in heights of type. */
const USUAL_PITCH = 1.25;
const HOLE = 1.1;
const LONE_HOLE = 3;
const BEFORE_STRANDED_MARK = 0.8;
const NOTCH = 2;
const ROOM_TO_SPARE = 0.7;
const INDENT = 1.5;
const SHORTEST_UNREAD = 1.5;
const NEIGHBOUR_ROWS = 4;
const END_LETTERS = 6;

/** Reduces a block to rows that carry their own evidence, so that rows from several photos can be joined. */
export function measureRows(block: Piece[][], frame: Frame, glare: readonly Box[], unread: readonly Track[]): Row[] {
  const tracks = block.map(trackOfRow);
  const words = block.map((pieces) => pieces.flatMap((piece) => piece.words));
  const drops = tracks.map((track, index) => {
    const upper = tracks[index - 1];
    return upper ? dropBetween(upper, track) : null;
  });
  const height = median(tracks.map((track) => track.height));
  const pitch = median(drops.filter((drop) => drop !== null)) || USUAL_PITCH * height;
  const clearances = measureClearances(tracks, pitch, frame);

  return tracks.map((track, index): Row => {
    const pieces = block[index] ?? [];
    const own = words[index] ?? [];
    const neighbours = [
      ...tracks.slice(Math.max(0, index - NEIGHBOUR_ROWS), index),
      ...tracks.slice(index + 1, index + 1 + NEIGHBOUR_ROWS),
    ];
    const wholeRow = toMargins(track, neighbours);
    const nextWord = words[index + 1]?.[0];
    const room = Math.max(track.length, ...neighbours.map(({ length }) => length)) - track.length;
    const spare = (room - (nextWord ? widthOf(nextWord.quad) : 0)) / height;
    const lastWord = own.at(-1)?.text ?? '';
    const stopsMidItem = !/[.,:;。、，-]$/.test(lastWord);
    // A list with no full stop may go on in a row that the glare hides whole.
    const watched = nextWord || endsSentence(lastWord) ? [wholeRow] : [wholeRow, rowBelow(wholeRow, pitch)];
    const { start, end, above, below } = clearances(index);
    return {
      letters: lettersOf(own, height),
      confidence: mean(pieces.flatMap((piece) => piece.words.map(() => piece.confidence))),
      start: { clearance: start, isHidden: startsLate(track, neighbours), squeeze: squeezeAt(own) },
      end: {
        clearance: end,
        isHidden:
          nextWord !== undefined &&
          (stopsMidItem
            ? spare > ROOM_TO_SPARE && fallsShort(track, neighbours)
            : spare > NOTCH && stopsEarly(track, neighbours)),
        squeeze: squeezeAt([...own].reverse()),
      },
      above,
      below,
      isFull: spare < NOTCH,
      isSetApart: (drops[index] ?? 0) > 1.35 * pitch,
      hasGlare: glare.some((patch) => watched.some((row) => liesOnRow(patch, row))),
      hasUnreadPrint: unread.some(
        (print) => print.length > SHORTEST_UNREAD * height && passesThrough(wholeRow, print.middle, print.length),
      ),
      typeHeight: height,
    };
  });
}

function lettersOf(words: PrintedWord[], height: number): Letter[] {
  const gaps = words.map((word, index) => {
    const previous = words[index - 1];
    return previous ? distance(endOf(previous.quad), startOf(word.quad)) / height : 0;
  });
  return words.flatMap((word, index) => {
    const letters = word.text.split('').map((text) => ({ text, confidence: word.confidence, isHole: false }));
    const previous = words[index - 1];
    if (!previous) return letters;

    // Justified text has wide spaces too, but all of one width.
    const others = gaps.filter((_, other) => other > 0 && other !== index);
    const limit = others.length > 0 ? median(others) + HOLE : LONE_HOLE;
    const gap = gaps[index] ?? 0;
    // A comma or a stop follows its word closely, so one that stands alone has lost that word.
    const isStrandedMark = /^[,.]/.test(word.text) && gap > BEFORE_STRANDED_MARK;
    const isHole = isStrandedMark || (gap > limit && !endsSentence(previous.text));
    return word.spaced || isHole ? [{ text: ' ', confidence: 1, isHole }, ...letters] : letters;
  });
}

/** How far each neighbour reaches past the row's two ends, in heights of type. */
function overhangs(track: Track, neighbours: Track[]): { before: number; after: number }[] {
  return neighbours.map((other) => ({
    before: other.locate(track.start).along / track.height,
    after: (other.length - other.locate(track.end).along) / track.height,
  }));
}

/** Two rows that agree on a margin show where it is. */
function hasMarginPast(overhang: number[], least: number, tolerance: number): boolean {
  const past = overhang.filter((value) => value > least);
  return past.some((value, index) => past.slice(index + 1).some((other) => Math.abs(value - other) < tolerance));
}

/** A centred row is short at both ends, and shows nothing by that. */
function offCentreOverhangs(track: Track, neighbours: Track[], side: 'before' | 'after'): number[] {
  return overhangs(track, neighbours)
    .filter(({ before, after }) => Math.abs(before - after) > INDENT)
    .map((overhang) => overhang[side]);
}

function startsLate(track: Track, neighbours: Track[]): boolean {
  return hasMarginPast(offCentreOverhangs(track, neighbours, 'before'), INDENT, 0.6);
}

function stopsEarly(track: Track, neighbours: Track[]): boolean {
  return hasMarginPast(offCentreOverhangs(track, neighbours, 'after'), NOTCH, 3);
}

/** One longer row is enough to show that there was room. */
function fallsShort(track: Track, neighbours: Track[]): boolean {
  return offCentreOverhangs(track, neighbours, 'after').some((overhang) => overhang > NOTCH);
}

/** Letters narrow where a label curves away. `words` run from the end in question. */
function squeezeAt(words: PrintedWord[]): number | null {
  const count = words.findIndex((_, index) => sum(words.slice(0, index).map(naturalWidth)) >= END_LETTERS);
  const rest = words.slice(count);
  if (count < 0 || sum(rest.map(naturalWidth)) < 2 * END_LETTERS) return null;
  const scaleOf = (part: PrintedWord[]): number =>
    sum(part.map(({ quad }) => widthOf(quad))) / sum(part.map(naturalWidth));
  return scaleOf(words.slice(0, count)) / scaleOf(rest);
}

/** In widths of an ordinary small letter. */
function naturalWidth({ text }: PrintedWord): number {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return text.length - 0.45 * count(/[iljftrI.,:;()']/g) + 0.5 * count(/[mwMW%]/g) + 0.25 * count(/[A-HJ-Z]/g);
}

/** A row counts as reaching the block's margins, since glare or a smear may be what stops it. */
function toMargins(track: Track, neighbours: Track[]): Track {
  const reach = overhangs(track, neighbours);
  const before = Math.max(0.5, ...reach.map((overhang) => overhang.before));
  const after = Math.max(0.5, ...reach.map((overhang) => overhang.after));
  return track.slice(-before * track.height, track.length + after * track.height);
}

function rowBelow(row: Track, pitch: number): Track {
  return new Track([row.at(0, pitch), row.at(row.length, pitch)], row.height);
}

function passesThrough(row: Track, point: Point, pastEnds = 0): boolean {
  const { along, across } = row.locate(point);
  return Math.abs(across) < row.height / 2 && along > -pastEnds && along < row.length + pastEnds;
}

function liesOnRow(patch: Box, row: Track): boolean {
  const samples = Array.from({ length: 41 }, (_, index): Point => row.at((row.length * index) / 40));
  const centre: Point = [patch.x + patch.width / 2, patch.y + patch.height / 2];
  return passesThrough(row, centre) || samples.some((point) => depthIn(patch, point) > 0);
}
