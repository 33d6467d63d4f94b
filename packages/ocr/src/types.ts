import type { Span } from '@gluten/engine';

/** `[x, y]` in pixels of the photo as its EXIF orientation shows it. */
export type Point = readonly [x: number, y: number];

/** Corners as the text is read: top left, top right, bottom right, bottom left. */
export type Quad = readonly [Point, Point, Point, Point];

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

export type QuarterTurns = 0 | 1 | 2 | 3;

/** A range of its line's text, and where that is printed. */
export interface Word extends Span {
  quad: Quad;
  /** Of its least certain letter, from 0 to 1, where the reader gives one. */
  confidence?: number;
}

export interface Line {
  /** Empty when print was found here but could not be read. */
  text: string;
  quad: Quad;
  /** From 0 to 1. Null when the reader gives none. */
  confidence: number | null;
  words: Word[];
}

/** All that was read in one photo. Plain JSON, stored with the scan. Scale by `width` to draw on a reduced copy. */
export interface PageReading extends Size {
  version: 1;
  /** Clockwise turns that make the text upright. Coordinates are not turned. */
  quarterTurns: QuarterTurns;
  /** In the order in which they were read. */
  lines: Line[];
  /** Patches washed out by a reflection. Empty when the reader cannot see pixels. */
  glare: Box[];
  /** Where the edge of the photo cuts through a stroke of print. Absent when the reader cannot see pixels. */
  edgeInk?: Point[];
}

export interface LabelPage {
  reading: PageReading;
  /** The user's crop, in the reading's coordinates. */
  crop?: Box | null;
}

/** Why a photo cannot clear a product. */
export const PHOTO_DOUBTS = [
  /** The list touches the edge of the photo or of the crop: step back, or add another photo. */
  'runsOffFrame',
  /** The lines go out of sight on a curved pack: turn it and add another photo. */
  'wrapsRoundPack',
  /** A reflection or something else hides part of the list: tilt the pack. */
  'glare',
  /** Part of the list is blurred or too small: move closer and hold still. */
  'blurred',
  /** The print is in a script that this reader lacks: type it. */
  'unsupportedScript',
  /** Several photos do not overlap, so a part between them may be missing: add one that bridges them. */
  'photosDoNotJoin',
  /** The photo shows no ingredient list, only other print such as the front of the pack. */
  'notAList',
] as const;
export type PhotoDoubt = (typeof PHOTO_DOUBTS)[number];

/** Ready to spread into the engine's `Evidence`. */
export interface LabelText {
  text: string;
  surroundingText: string;
  doubts: PhotoDoubt[];
}

export interface PhotoMark {
  /** Index into the readings. */
  page: number;
  quad: Quad;
}

export interface ReadingProgress {
  stage: 'loadingReader' | 'findingText' | 'readingText';
  /** From 0 to 1 over all stages. */
  fraction: number;
  /** The lines read so far, for `findEarlyAlarm`. Never take a clear verdict from them. */
  partial: PageReading | null;
}

export interface RecogniseOptions {
  /** ISO 639-1. */
  languageHint?: string | null;
  signal?: AbortSignal;
  onProgress?: (progress: ReadingProgress) => void;
}

export interface TextRecogniser {
  /** Loads the reader ahead of the first photo. Never rejects: `recognise` reports a failure. */
  warmUp(): Promise<void>;
  /** Rejects with a `PhotoError`. Pass the photo at full resolution, not the reduced copy. */
  recognise(photoUri: string, options?: RecogniseOptions): Promise<PageReading>;
}
