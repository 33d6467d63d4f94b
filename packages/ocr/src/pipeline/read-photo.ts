import { mapQuad, turnsToUpright } from '../geometry';
import { groupIntoBlocks } from '../layout/blocks';
import { clamp, mean, median, sum } from '../statistics';
import type { Track } from '../track';
import type { Line, PageReading, Point, ReadingProgress, Size } from '../types';
import { findLines } from './find-lines';
import { findEdgeInk, findGlare } from './inspect-pixels';
import type { Models } from './models';
import { orientLines } from './orient-lines';
import { Raster, type Pixels } from './raster';
import { readLine, type LineReading, type Sampling } from './read-line';
import { findUnreadPrint } from './unread-print';

const QUICK: Sampling = { stripHeight: 32, pixelsPerLetter: 16 };
const CAREFUL: Sampling = { stripHeight: 48, pixelsPerLetter: 22 };
/** Capitals and serifs that stand close together are read only when pulled this far apart. */
const STRETCHED: Sampling = { stripHeight: 48, pixelsPerLetter: 34 };
const USUAL_LETTER_PITCH = 0.42;
/** A word with a letter less certain than this has its line read again. */
const SURE_LETTER = 0.6;
/** Below this mean confidence, letters have usually been dropped. */
const SURE_LINE = 0.92;
const FAIR_LINE = 0.88;
const HOPELESS_LINE = 0.45;
/** In heights of type. */
const SHORTEST_LIST_LINE = 5;
const ILLEGIBLE = 0.6;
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
  const found = await findLines(raster, models);
  const tracks = listsFirst(
    await orientLines(found, (track) => readLine(raster, models, track, QUICK, USUAL_LETTER_PITCH)),
  );

  const readings: LineReading[] = [];
  const lines: Line[] = [];
  const totalWork = sum(tracks.map(workOf));
  for (const track of tracks.slice(0, MAX_LINES)) {
    const reading = await readWithCare(raster, models, track, expectedPitch(readings));
    readings.push(reading);
    lines.push(reading.line);
    const done = sum(readings.map((each) => workOf(each.track))) / totalWork;
    const fraction = Math.min(1, FINDING_SHARE + (1 - FINDING_SHARE) * done);
    await report?.({ stage: 'readingText', fraction, partial: toPage(photo, { lines, glare: [] }) });
  }
  const unread =
    tracks.length > MAX_LINES ? tracks.slice(MAX_LINES) : findUnreadPrint(raster, readings.map(partThatWasRead));
  lines.push(...unread.map((track) => ({ text: '', quad: track.quad(), confidence: 0, words: [] })));

  const print = readings.filter(({ line }) => line.text.length >= 3).map(({ track }) => track);
  return toPage(photo, { lines, glare: findGlare(raster, print), edgeInk: findEdgeInk(raster, print) });
}

function partThatWasRead({ track, line }: LineReading): Track {
  const [first, last] = [line.words[0], line.words.at(-1)];
  return first && last ? track.slice(track.locate(first.quad[0]).along, track.locate(last.quad[1]).along) : track;
}

function workOf(track: Track): number {
  return track.length / track.height;
}

/** Ingredient lists are the wordiest blocks, so a gluten word comes early. */
function listsFirst(tracks: Track[]): Track[] {
  const blocks = groupIntoBlocks(tracks.map((track) => ({ track }))).map((rows) =>
    rows.flat().map(({ track }) => track),
  );
  const wordiness = (block: Track[]): number => mean(block.map(workOf)) * Math.min(block.length, 4);
  return blocks.sort((a, b) => wordiness(b) - wordiness(a)).flat();
}

/** Neighbouring lines share a typeface, and condensed type must be stretched further. */
function expectedPitch(readings: LineReading[]): number {
  const recent = readings.slice(-3).flatMap(({ letterPitch, confidence }) => (confidence > 0.8 && letterPitch) || []);
  return recent.length === 0 ? USUAL_LETTER_PITCH : clamp(median(recent), 0.22, 0.6);
}

async function readWithCare(raster: Raster, models: Models, track: Track, pitch: number): Promise<LineReading> {
  let best = await readLine(raster, models, track, QUICK, pitch);
  if (best.confidence < ILLEGIBLE && workOf(track) > 3) {
    // Wrappers print some panels upside down.
    const turned = await readLine(raster, models, track.reversed(), QUICK, pitch);
    if (turned.confidence > 0.85 && turned.line.text.length > 4) best = turned;
  }

  const ownPitch = clamp(best.letterPitch ?? pitch, 0.2, 0.6);
  const wasCramped = ownPitch < 0.8 * pitch;
  if (!wasCramped && isSure(best)) return best;
  // Figures in a table and scraps of a logo are not worth a second reading.
  if (best.line.text.replace(/\P{L}/gu, '').length < 3 && workOf(track) < SHORTEST_LIST_LINE) return best;

  for (const sampling of [CAREFUL, STRETCHED]) {
    const again = await readLine(raster, models, best.track, sampling, Math.min(ownPitch, 1.2 * pitch));
    if (sureLetters(again) >= sureLetters(best)) best = again;
    if (best.confidence >= FAIR_LINE || best.confidence < HOPELESS_LINE || workOf(track) < SHORTEST_LIST_LINE) break;
  }
  return best;
}

function isSure({ line, confidence }: LineReading): boolean {
  return confidence >= SURE_LINE && line.words.every((word) => (word.confidence ?? 1) >= SURE_LETTER);
}

/** Mean confidence alone would favour a reading that skips the hard letters. */
function sureLetters({ line, confidence }: LineReading): number {
  return line.text.replaceAll(' ', '').length * (confidence - 0.6);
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
