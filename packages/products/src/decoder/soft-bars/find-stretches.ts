import type { Stretch } from './read-symbol';

const FEWEST_BARS = 10;
const MOST_BARS = 34;
/** A smaller change in brightness is noise, whatever the line's contrast. */
const SMALLEST_SWING = 4;

export interface Candidate extends Stretch {
  bars: number;
  /** The narrower of the two blank margins, in pixels. */
  margin: number;
}

interface Space {
  start: number;
  end: number;
  /** Infinite where the space runs off the line. */
  width: number;
}

/** Positions of the line's brightest and darkest points in turn, starting with a bright one. */
function findTurns(line: Float32Array, swing: number): number[] {
  const turns: number[] = [];
  let extreme = 0;
  line.forEach((value, x) => {
    const beyond = (value - (line[extreme] ?? 0)) * (turns.length % 2 === 0 ? 1 : -1);
    if (beyond < -swing) turns.push(extreme);
    if (beyond > 0 || beyond < -swing) extreme = x;
  });
  return [...turns, extreme];
}

/** Walks from a bar's darkest point to where the line is halfway to the neighbouring brightest. */
function findEdge(line: Float32Array, dark: number, bright: number): number {
  const half = ((line[dark] ?? 0) + (line[bright] ?? 0)) / 2;
  const direction = Math.sign(bright - dark);
  let x = dark;
  while (x !== bright && (line[x] ?? 0) < half) x += direction;
  return x - direction / 2;
}

function findSpaces(line: Float32Array, sensitivity: number): Space[] {
  const contrast = line.reduce((a, b) => Math.max(a, b)) - line.reduce((a, b) => Math.min(a, b));
  const swing = Math.max(SMALLEST_SWING, sensitivity * contrast);
  const turns = findTurns(line, swing);
  return turns.flatMap((bright, index) => {
    if (index % 2 === 1) return [];
    const [before, after] = [turns[index - 1], turns[index + 1]];
    const start = before === undefined ? -Infinity : findEdge(line, before, bright);
    const end = after === undefined ? Infinity : findEdge(line, after, bright);
    return { start, end, width: end - start };
  });
}

/**
 * Runs of bars between two spaces that are wider than any inside them, as a barcode's margins are.
 * `sensitivity` is the share of the line's contrast that a bar must have.
 */
export function findStretches(line: Float32Array, sensitivity: number): Candidate[] {
  const spaces = findSpaces(line, sensitivity);
  return spaces.flatMap((first, index) => {
    const found: Candidate[] = [];
    let widestInside = 0;
    for (const [offset, last] of spaces.slice(index + 1, index + 1 + MOST_BARS).entries()) {
      const bars = offset + 1;
      const margin = Math.min(first.width, last.width);
      if (bars >= FEWEST_BARS && margin > widestInside) {
        found.push({ line, start: first.end, end: last.start, bars, margin });
      }
      widestInside = Math.max(widestInside, last.width);
    }
    return found;
  });
}
