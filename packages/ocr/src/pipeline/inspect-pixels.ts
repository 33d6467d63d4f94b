import { boundsOf, cornersOf, depthIn, scaleBox } from '../geometry';
import { mean, median, quantile } from '../statistics';
import { Track } from '../track';
import type { Box, Point } from '../types';
import type { Raster } from './raster';
import { paperBeside } from './read-line';
import { findRegions } from './regions';

/** The edge is inspected this many heights of type round each line, which takes in a next line that is cut in half. */
const EDGE_REACH = 1.6;
const MIN_CONTRAST = 25;
const WASHED_OUT = 240;
/** A reflection cannot be told from paper that is this white. */
const WHITE_PAPER = 241;
/** A reflection is at least this much lighter than the paper. */
const SHINE = 12;
const MAX_GRID_SIDE = 400;
/** Where to look for the rim of a patch, in cells from each of its own. */
const RIM: Point[] = [
  [2, 0],
  [-2, 0],
  [0, 2],
  [0, -2],
];

/** The places where the photo's edge cuts through strokes of print, which a tight but whole crop does not have. */
export function findEdgeInk(raster: Raster, tracks: readonly Track[]): Point[] {
  const frame = { x: 0.5, y: 0.5, width: raster.width - 1, height: raster.height - 1 };
  const rim = new Track([...cornersOf(frame), [frame.x, frame.y]], 0);
  const nearEdge = tracks.filter((track) => track.quad().some((corner) => depthIn(frame, corner) < 2 * track.height));
  const rimPoints = nearEdge.length === 0 ? [] : Array.from({ length: rim.length }, (_, along) => rim.at(along));
  return nearEdge.flatMap((track) => strokesBeside(raster, track, rimPoints));
}

function strokesBeside(raster: Raster, track: Track, rim: Point[]): Point[] {
  const { paper, ink } = shadesOf(raster, track);
  if (Math.abs(ink - paper) < MIN_CONTRAST) return [];

  const bounds = boundsOf(track.points);
  const strokes: Point[] = [];
  let run: Point[] | null = null;
  for (const point of rim) {
    if (depthIn(bounds, point) < -EDGE_REACH * track.height) {
      run = null;
    } else if ((raster.brightness(point) - paper) / (ink - paper) > 0.5) {
      run?.push(point);
    } else {
      // A stroke has paper on both sides and is no longer than the type is high. Rules and backgrounds are longer.
      const middle = run && run.length <= track.height ? run[run.length >> 1] : undefined;
      if (middle) strokes.push(middle);
      run = [];
    }
  }
  return strokes;
}

export function shadesOf(raster: Raster, track: Track): { paper: number; ink: number } {
  const paper = median(paperBeside(track).map((point) => raster.brightness(point)));
  const core = Array.from({ length: 200 }, (_, index) => raster.brightness(track.at((track.length * index) / 200)));
  return { paper, ink: quantile(core, mean(core) < paper ? 0.08 : 0.92) };
}

/** Washed-out patches that fade into the pack. A white panel or background has a sharp border instead. */
export function findGlare(raster: Raster, tracks: readonly Track[]): Box[] {
  const paper = median(tracks.map((track) => shadesOf(raster, track).paper));
  if (tracks.length === 0 || paper > WHITE_PAPER) return [];

  const washedOut = Math.max(WASHED_OUT, paper + SHINE);
  const typeHeight = median(tracks.map(({ height }) => height));
  const cell = Math.max(typeHeight / 3, raster.width / MAX_GRID_SIDE, raster.height / MAX_GRID_SIDE);
  const grid = { width: Math.ceil(raster.width / cell), height: Math.ceil(raster.height / cell) };
  const brightnessAt = (x: number, y: number): number => raster.brightness([x * cell, y * cell]);
  const shades = new Float32Array(grid.width * grid.height).map((_, at) => {
    const x = (at % grid.width) + 0.25;
    const y = Math.floor(at / grid.width) + 0.25;
    return Math.min(
      brightnessAt(x, y),
      brightnessAt(x + 0.5, y),
      brightnessAt(x, y + 0.5),
      brightnessAt(x + 0.5, y + 0.5),
    );
  });

  const fades = (region: Point[]): boolean => {
    const rim = region
      .flatMap(([x, y]) => RIM.map(([right, down]) => brightnessAt(x + right, y + down)))
      .filter((brightness) => brightness < washedOut);
    return quantile(rim, 0.75) > paper + 0.25 * (255 - paper);
  };
  return findRegions(shades, grid, washedOut)
    .filter((region) => region.length * cell * cell >= typeHeight * typeHeight && region.length < shades.length / 4)
    .filter(fades)
    .map(boundsOf)
    .map((box) => scaleBox(box, cell));
}
