import { centreOf, depthIn, distance, endOf, heightOf, sliceQuad, startOf } from '../geometry';
import { clamp, quantile } from '../statistics';
import { Track } from '../track';
import type { Box, Line, PageReading, Quad } from '../types';

/** A reader sometimes runs one line across two columns, so lines are parted at gaps this many heights wide. */
const COLUMN_GAP = 1;
const WIDEST_JUSTIFIED_SPACE = 2.5;
const WIDER_THAN_USUAL = 1.6;
const FEWEST_GAPS_TO_COMPARE = 3;
const EASTERN_LETTER = /[\u3040-\u30ff\u4e00-\u9fff]/;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const ORDINARY_MARKS: Record<string, string> = { '。': '.', '、': ',', '【': '[', '】': ']', '〔': '(', '〕': ')' };

export interface PrintedWord {
  text: string;
  /** What parts it from the word before: Chinese and Japanese words may have nothing. */
  spaced: boolean;
  quad: Quad;
  confidence: number;
}

/** An unbroken run of print. It has no words if it could not be read. */
export interface Piece {
  track: Track;
  words: PrintedWord[];
  confidence: number;
}

export function wordsOf(line: Line): PrintedWord[] {
  const text = withOrdinaryPunctuation(line.text);
  const words = line.words.length > 0 ? line.words : spreadWords(line);
  return words.map(({ start, end, quad, confidence = 1 }) => ({
    text: text.slice(start, end),
    spaced: start === 0 || /\s/.test(text.charAt(start - 1)),
    quad,
    confidence,
  }));
}

export function spellOut(words: PrintedWord[]): string {
  return words.map(({ text, spaced }, index) => (spaced && index > 0 ? ` ${text}` : text)).join('');
}

/** The print of a page, parted into what lies inside the crop and what lies outside it. */
export function piecesOf(page: PageReading, crop?: Box | null): { inside: Piece[]; outside: Piece[] } {
  const isInside = (quad: Quad): boolean => !crop || depthIn(crop, centreOf(quad)) >= 0;
  const inside: Piece[] = [];
  const outside: Piece[] = [];
  for (const line of page.lines) {
    const runs = splitRuns(wordsOf(line), heightOf(line.quad), isInside);
    for (const words of runs.length > 0 ? runs : [[]]) {
      const piece = { track: trackOf(words, line.quad), words, confidence: line.confidence ?? 1 };
      (isInside(words[0]?.quad ?? line.quad) ? inside : outside).push(piece);
    }
  }
  return { inside, outside };
}

/** The recogniser often gives Chinese punctuation in Latin text. Each mark maps to one, so offsets hold. */
function withOrdinaryPunctuation(text: string): string {
  if (EASTERN_LETTER.test(text) && !/[a-z]{3}.*[a-z]{3}/i.test(text)) return text;
  return text
    .replace(FULL_WIDTH, (mark) => String.fromCharCode(mark.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[。、【】〔〕]/g, (mark) => ORDINARY_MARKS[mark] ?? mark);
}

/** For a reader that places lines only. */
function spreadWords({ text, quad }: Line): Line['words'] {
  return [...text.matchAll(/\S+/g)].map(({ index: start, 0: word }) => ({
    start,
    end: start + word.length,
    quad: sliceQuad(quad, start / text.length, (start + word.length) / text.length),
  }));
}

function splitRuns(words: PrintedWord[], height: number, isInside: (quad: Quad) => boolean): PrintedWord[][] {
  const gaps = words.slice(1).map(({ quad }, index) => distance(endOf(words[index]?.quad ?? quad), startOf(quad)));
  // Justified text widens all the spaces of a line alike.
  const usual = gaps.length >= FEWEST_GAPS_TO_COMPARE ? quantile(gaps, 0.25) : 0;
  const limit = clamp(WIDER_THAN_USUAL * usual, COLUMN_GAP * height, WIDEST_JUSTIFIED_SPACE * height);
  const runs: PrintedWord[][] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const follows = previous && isInside(previous.quad) === isInside(word.quad) && (gaps[index - 1] ?? 0) < limit;
    if (follows) runs.at(-1)?.push(word);
    else runs.push([word]);
  });
  return runs;
}

function trackOf(words: PrintedWord[], lineQuad: Quad): Track {
  const height = Math.max(1, heightOf(words[words.length >> 1]?.quad ?? lineQuad));
  const start = startOf(words[0]?.quad ?? lineQuad);
  const end = endOf(words.at(-1)?.quad ?? lineQuad);
  const points = [start];
  for (const { quad } of words) {
    // Points too close together would turn the jitter of word boxes into bends.
    const centre = centreOf(quad);
    if (Math.min(distance(points.at(-1) ?? start, centre), distance(centre, end)) > 3 * height) points.push(centre);
  }
  return new Track([...points, end], height);
}
