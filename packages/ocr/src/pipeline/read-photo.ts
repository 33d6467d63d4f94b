import pLimit from 'p-limit';
import { mapQuad, turnsToUpright } from '../geometry';
import { groupIntoBlocks } from '../layout/blocks';
import { clamp, mean, median, sum } from '../statistics';
import type { Track } from '../track';
import type { Line, PageReading, Point, ReadingProgress, Size } from '../types';
import { findLines } from './find-lines';
import { findEdgeInk, findGlare } from './inspect-pixels';
import type { Models } from './models';
import { orientLines } from './orient-lines';
import { Raster } from './raster';
import { letterReader, type LineReading } from './read-line';
import { heightsAlong, readQuickly, readWithCare } from './read-with-care';
import type { Pixels } from './resample';
import { findUnreadPrint, tracksOfPrint, unreadLine } from './unread-print';

const USUAL_LETTER_PITCH = 0.42;
/** Enough to keep every worker busy, and few enough that the list is finished first. */
const LINES_AT_ONCE = 6;
/** Far above the densest pack. Lines past it are reported as unread. */
const MAX_LINES = 400;
const FINDING_SHARE = 0.25;

/** A photo as its EXIF orientation shows it: its own size, and its pixels at the working size. */
export interface DecodedPhoto extends Size {
  pixels: Pixels;
}

/** Called between steps. Reading waits for it, and stops if it throws. */
export type ProgressListener = (progress: ReadingProgress) => void | Promise<void>;

export async function readPhoto(photo: DecodedPhoto, models: Models, report?: ProgressListener): Promise<PageReading> {
  const raster = new Raster(photo.pixels);
  await report?.({ stage: 'findingText', fraction: 0.05, partial: null });
  const read = letterReader(raster, models);
  const oriented = await orientLines(await findLines(raster, models), (track) =>
    readQuickly(read, track, USUAL_LETTER_PITCH),
  );
  const tracks = listsFirst(oriented.tracks);

  const linesSoFar: Line[] = [];
  const totalWork = sum(tracks.map(heightsAlong));
  let fraction = FINDING_SHARE;
  const limit = pLimit(LINES_AT_ONCE);
  async function readAndReport(track: Track): Promise<LineReading> {
    const reading = await readWithCare(read, track, expectedPitch(track, oriented.samples));
    linesSoFar.push(reading.line);
    fraction = Math.min(1, fraction + ((1 - FINDING_SHARE) * heightsAlong(track)) / totalWork);
    await report?.({ stage: 'readingText', fraction, partial: toPage(photo, { lines: linesSoFar, glare: [] }) });
    return reading;
  }
  const readings = await limit.map(tracks.slice(0, MAX_LINES), readAndReport).finally(limit.clearQueue);

  const lines = readings.map(({ line }) => line);
  const unread = tracks.length > MAX_LINES ? tracks.slice(MAX_LINES) : findUnreadPrint(raster, readings);
  lines.push(...unread.map((track) => unreadLine(track.quad())));

  const print = tracksOfPrint(readings);
  return toPage(photo, { lines, glare: findGlare(raster, print), edgeInk: findEdgeInk(raster, print) });
}

/** Ingredient lists are the wordiest blocks, so a gluten word comes early. */
function listsFirst(tracks: Track[]): Track[] {
  const blocks = groupIntoBlocks(tracks.map((track) => ({ track }))).map((rows) =>
    rows.flat().map(({ track }) => track),
  );
  const wordiness = (block: Track[]): number => mean(block.map(heightsAlong)) * Math.min(block.length, 4);
  return blocks.sort((a, b) => wordiness(b) - wordiness(a)).flat();
}

/** Lines of one size mostly share a typeface, and condensed type must be stretched further. */
function expectedPitch({ height }: Track, samples: LineReading[]): number {
  const alike = samples.filter(
    ({ track, confidence }) => confidence > 0.8 && Math.abs(track.height / height - 1) < 0.3,
  );
  const pitches = alike.flatMap(({ letterPitch }) => letterPitch ?? []);
  return pitches.length === 0 ? USUAL_LETTER_PITCH : clamp(median(pitches), 0.22, 0.6);
}

/** Scales to the photo's own size, and rounds so that the stored form is small. */
function toPage(photo: DecodedPhoto, found: Pick<PageReading, 'lines' | 'glare' | 'edgeInk'>): PageReading {
  const scale = (value: number): number => Math.round((10 * value * photo.width) / photo.pixels.width) / 10;
  const toPhoto = ([x, y]: Point): Point => [scale(x), scale(y)];
  const round = (confidence: number): number => Math.round(100 * confidence) / 100;
  const lines = found.lines.map((line) => ({
    text: line.text,
    quad: mapQuad(line.quad, toPhoto),
    confidence: round(line.confidence ?? 0),
    words: line.words.map((word) => ({
      ...word,
      quad: mapQuad(word.quad, toPhoto),
      confidence: round(word.confidence ?? 0),
    })),
  }));
  return {
    version: 1,
    width: photo.width,
    height: photo.height,
    quarterTurns: turnsToUpright(lines.filter(({ text }) => text !== '').map(({ quad }) => quad)),
    lines,
    glare: found.glare.map((box) => ({
      x: scale(box.x),
      y: scale(box.y),
      width: scale(box.width),
      height: scale(box.height),
    })),
    edgeInk: found.edgeInk?.map(toPhoto),
  };
}
