import { boundsOf, rotate } from '../geometry';
import { maxBy } from '../statistics';
import type { Track } from '../track';
import type { Box } from '../types';
import { areAlike, chainsOf, groupIntoRows, trackOfRow, type Placed } from './rows';

/** The distance from one row of a paragraph to the next, in heights of type. */
const MIN_PITCH = 0.45;
const MAX_PITCH = 2.2;

interface Row<Piece> {
  pieces: Piece[];
  track: Track;
}

/**
 * Groups pieces of print into blocks of rows, in reading order. It compares each piece with its neighbours
 * only, so it holds for any rotation, for curved packs and for panels printed in different directions.
 */
export function groupIntoBlocks<Piece extends Placed>(pieces: readonly Piece[]): Piece[][][] {
  const rows = groupIntoRows(pieces).map((row) => ({ pieces: row, track: trackOfRow(row) }));
  const above = new Map(rows.map((row) => [row, closest(row, rows, (other) => pitchBetween(other.track, row.track))]));
  const next = new Map<Row<Piece>, Row<Piece>>();
  for (const row of rows) {
    const below = closest(row, rows, (other) => pitchBetween(row.track, other.track));
    if (below && above.get(below) === row) next.set(row, below);
  }
  return inReadingOrder(chainsOf(rows, next)).map((block) => block.map((row) => row.pieces));
}

/** How far `lower` lies below `upper` where they overlap, or null when they do not. */
export function dropBetween(upper: Track, lower: Track): number | null {
  const from = Math.max(0, upper.locate(lower.start).along);
  const to = Math.min(upper.length, upper.locate(lower.end).along);
  if (to - from < 0.3 * Math.min(upper.length, lower.length)) return null;
  return -lower.locate(upper.at((from + to) / 2)).across;
}

function pitchBetween(upper: Track, lower: Track): number | null {
  if (!areAlike(upper, lower)) return null;
  const pitch = (2 * (dropBetween(upper, lower) ?? 0)) / (upper.height + lower.height);
  return pitch > MIN_PITCH && pitch < MAX_PITCH ? pitch : null;
}

/** Of the nearest rows, the longest: where a paragraph meets two columns it goes on in the wider one. */
function closest<Piece>(
  row: Row<Piece>,
  rows: Row<Piece>[],
  pitchTo: (other: Row<Piece>) => number | null,
): Row<Piece> | undefined {
  const near = rows.flatMap((other) => {
    const pitch = other === row ? null : pitchTo(other);
    return pitch === null ? [] : [{ other, pitch }];
  });
  const least = Math.min(...near.map(({ pitch }) => pitch));
  const level = near.filter(({ pitch }) => pitch < least + MIN_PITCH);
  return maxBy(level, ({ other }) => other.track.length)?.other;
}

/** Down each column, then across. */
function inReadingOrder<Piece>(blocks: Row<Piece>[][]): Row<Piece>[][] {
  const angle = maxBy(blocks.flat(), ({ track }) => track.length)?.track.angle ?? 0;
  const left = blocks.map((rows) => ({
    rows,
    box: boundsOf(rows.flatMap(({ track }) => track.points.map((point) => rotate(point, -angle)))),
  }));
  left.sort((a, b) => a.box.y - b.box.y);

  const ordered: Row<Piece>[][] = [];
  while (left.length > 0) {
    const first = left.findIndex((block) => !left.some((other) => comesBefore(other.box, block.box)));
    ordered.push(...left.splice(Math.max(0, first), 1).map(({ rows }) => rows));
  }
  return ordered;
}

function comesBefore(a: Box, b: Box): boolean {
  if (a.x + a.width <= b.x) return a.y <= b.y + b.height;
  return a.x < b.x + b.width && a.y < b.y;
}
