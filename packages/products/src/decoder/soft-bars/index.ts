// ZXing turns each pixel black or white, which loses thin bars that are out of focus, small or faintly printed, and
// now and then gives another product's number. This reader keeps the grey levels.
import { type Candidate, findStretches } from './find-stretches';
import { readSymbol } from './read-symbol';
import { SYMBOLOGIES, type Symbology } from './symbologies';

const LINES = 24;
const SLOPES = [0, 0.18, -0.18];
const SENSITIVITIES = [0.14, 0.06];
const LEAD_NEEDED = 3;
/** Bounds the time spent on a frame full of print, so that the next frame is not kept waiting. */
const MOST_ATTEMPTS = 600;
const SMALLEST_MODULE_PIXELS = 0.9;

interface Code {
  type: Symbology['type'];
  data: string;
}

interface Attempt {
  stretch: Candidate;
  symbology: Symbology;
}

interface ScanLine {
  isVertical: boolean;
  /** Where it crosses the frame's middle, from 0 to 1. */
  offset: number;
  slope: number;
}

/** From the middle outwards, since the user aims at the middle. */
const SCAN_LINES: ScanLine[] = SLOPES.flatMap((slope) =>
  Array.from({ length: LINES }, (_, index) => (index + 0.5) / LINES)
    .sort((a, b) => Math.abs(a - 0.5) - Math.abs(b - 0.5))
    .flatMap((offset) => [false, true].map((isVertical) => ({ isVertical, offset, slope }))),
);

/** The green channel, which carries most of the brightness, averaged over three rows to calm the noise. */
function sampleLine({ data, width, height }: ImageData, { isVertical, offset, slope }: ScanLine): Float32Array {
  const [length, breadth] = isVertical ? [height, width] : [width, height];
  const [along, across] = isVertical ? [4 * width, 4] : [4, 4 * width];
  const line = new Float32Array(length);
  for (let x = 0; x < length; x++) {
    const y = Math.min(Math.max(Math.round(offset * breadth + slope * (x - length / 2)), 1), breadth - 2);
    const green = x * along + y * across + 1;
    line[x] = ((data[green - across] ?? 0) + (data[green] ?? 0) + (data[green + across] ?? 0)) / 3;
  }
  return line;
}

function fits({ start, end, bars, margin }: Candidate, symbology: Symbology): boolean {
  const moduleWidth = (end - start) / symbology.modules;
  // Blur merges bars, and dirt adds a few.
  const hasItsBars = bars >= 0.6 * symbology.bars && bars <= symbology.bars + 3;
  return hasItsBars && moduleWidth >= SMALLEST_MODULE_PIXELS && margin >= symbology.leastMargin * moduleWidth;
}

function findAttempts(line: Float32Array): Attempt[] {
  const candidates = SENSITIVITIES.flatMap((sensitivity) => findStretches(line, sensitivity));
  return SYMBOLOGIES.flatMap((symbology) =>
    candidates.filter((stretch) => fits(stretch, symbology)).map((stretch) => ({ stretch, symbology })),
  );
}

function readFirst(attempts: Attempt[]): Code | null {
  for (const { stretch, symbology } of attempts) {
    const backwards = { line: stretch.line, start: stretch.end, end: stretch.start };
    const data = readSymbol(stretch, symbology) ?? readSymbol(backwards, symbology);
    if (data) return { type: symbology.type, data };
  }
  return null;
}

/** The first EAN or UPC code that gets a clear lead in the votes of the scan lines. */
export function readSoftBars(frame: ImageData): Code | null {
  const votes: string[] = [];
  let attemptsLeft = MOST_ATTEMPTS;
  for (const scanLine of SCAN_LINES) {
    const attempts = findAttempts(sampleLine(frame, scanLine));
    const code = readFirst(attempts);
    if (code) {
      votes.push(code.data);
      const agreeing = votes.filter((vote) => vote === code.data).length;
      if (agreeing - (votes.length - agreeing) >= LEAD_NEEDED) return code;
    }
    attemptsLeft -= attempts.length;
    if (attemptsLeft <= 0) break;
  }
  return null;
}
