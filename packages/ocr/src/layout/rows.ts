import { angleBetween, distance } from '../geometry';
import { maxBy, median } from '../statistics';
import { Track } from '../track';

export interface Placed {
  track: Track;
}

/** All distances here are in heights of type. */
const SAME_LEVEL = 0.55;
const WIDEST_SPACE = 2.5;
const WIDEST_HOLE = 14;
/** How far up and down to look for a line that spans a gap, or for one that starts a column. */
const BRIDGE_REACH = 5;
const COLUMN_REACH = 3.2;
const MAX_BEND = 0.6;
const MAX_SIZE_RATIO = 1.8;

/** Joins the pieces of each printed line, left to right, without crossing from one column into the next. */
export function groupIntoRows<Piece extends Placed>(pieces: readonly Piece[]): Piece[][] {
  const tracks = pieces.map(({ track }) => track);
  const next = new Map<Piece, Piece>();
  const followers = new Set<Piece>();
  for (const piece of pieces) {
    const ahead = pieces.filter((other) => other !== piece && continues(piece.track, other.track));
    const nearest = maxBy(ahead, (other) => -distance(piece.track.end, other.track.start));
    if (nearest && !followers.has(nearest) && sharesColumn(piece.track, nearest.track, tracks)) {
      next.set(piece, nearest);
      followers.add(nearest);
    }
  }
  return chainsOf(pieces, next);
}

/** Follows the links from each item that nothing links to. Every item ends up in exactly one chain. */
export function chainsOf<Item>(items: readonly Item[], next: ReadonlyMap<Item, Item>): Item[][] {
  const followers = new Set(next.values());
  const left = new Set(items);
  const chains: Item[][] = [];
  // The second round picks up rings, such as print round a lid.
  for (const first of [...items.filter((item) => !followers.has(item)), ...items]) {
    const chain: Item[] = [];
    for (let item: Item | undefined = first; item && left.delete(item); item = next.get(item)) chain.push(item);
    if (chain.length > 0) chains.push(chain);
  }
  return chains;
}

export function trackOfRow(row: readonly Placed[]): Track {
  const longest = maxBy(row, ({ track }) => track.length)?.track;
  if (row.length === 1 && longest) return longest;
  const inner = row.map(({ track }) => (track.points.length > 2 ? track.points.slice(1, -1) : [track.middle]));
  const points = [row[0]?.track.start, ...inner.flat(), row.at(-1)?.track.end].filter((point) => point !== undefined);
  return new Track(points, longest?.height ?? median(row.map(({ track }) => track.height)));
}

/** The detector can break a line inside a word. The pieces then overlap, and each would read the letters there. */
export function mendBrokenLines(tracks: readonly Track[]): Track[] {
  return groupIntoRows(tracks.map((track) => ({ track }))).flatMap((row) => {
    const runs: Placed[][] = [];
    for (const piece of row) {
      const run = runs.at(-1);
      const before = run?.at(-1)?.track;
      if (run && before && before.locate(piece.track.start).along < before.length) run.push(piece);
      else runs.push([piece]);
    }
    return runs.map(trackOfRow);
  });
}

export function areAlike(a: Track, b: Track): boolean {
  const sizeRatio = Math.max(a.height, b.height) / Math.min(a.height, b.height);
  return sizeRatio < MAX_SIZE_RATIO && angleBetween(a.angle, b.angle) < MAX_BEND;
}

function continues(left: Track, right: Track): boolean {
  const height = Math.max(left.height, right.height);
  if (distance(left.end, right.start) > WIDEST_HOLE * height || !areAlike(left, right)) return false;
  const forwards = left.locate(right.start);
  const backwards = right.locate(left.end);
  const offLevel = Math.abs(left.length > right.length ? forwards.across : backwards.across);
  const gap = forwards.along - left.length;
  return offLevel < SAME_LEVEL * height && gap > -Math.min(1.5 * height, left.length / 2, right.length / 2);
}

function sharesColumn(left: Track, right: Track, all: readonly Track[]): boolean {
  const height = Math.max(left.height, right.height);
  const gap = (left.locate(right.start).along - left.length) / height;
  const neighbours = all
    .filter((other) => other !== left && other !== right && areAlike(other, right))
    .map((other) => {
      const { along, across } = other.locate(right.start);
      return { before: along / height, after: (other.length - along) / height, rise: across / height };
    })
    .filter(({ rise }) => Math.abs(rise) > SAME_LEVEL && Math.abs(rise) < BRIDGE_REACH);

  const bridges = neighbours.filter(({ before, after }) => before > Math.max(gap, 0) + 1 && after > 1);
  if (bridges.some(({ rise }) => rise > 0) && bridges.some(({ rise }) => rise < 0)) return true;
  const startsColumn = neighbours.some(({ before, rise }) => Math.abs(before) < 1 && Math.abs(rise) < COLUMN_REACH);
  return gap < WIDEST_SPACE && !startsColumn;
}
