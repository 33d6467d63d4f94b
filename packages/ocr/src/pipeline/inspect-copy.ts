import { endOf, heightOf, mapQuad, scaleBox, startOf } from '../geometry';
import { Track } from '../track';
import type { Line, PageReading, Quad, Size } from '../types';
import { findGlare } from './inspect-pixels';
import { Raster } from './raster';
import type { Pixels } from './resample';
import { findUnreadPrint } from './unread-print';

/** A phone decodes the copy in JavaScript, so it is as small as will still show a word. */
const COPY_PIXELS = 300_000;

export function inspectionSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(COPY_PIXELS / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

function scaleQuad(quad: Quad, scale: number): Quad {
  return mapQuad(quad, ([x, y]) => [x * scale, y * scale]);
}

/** For a reader that gives only text: adds the glare and the unread print that a small copy of the photo shows. */
export function withHiddenPrint(page: PageReading, copy: Pixels): PageReading {
  const raster = new Raster(copy);
  const scale = copy.width / page.width;
  const readings = page.lines.map((line) => {
    const quad = scaleQuad(line.quad, scale);
    const words = line.words.map((word) => ({ ...word, quad: scaleQuad(word.quad, scale) }));
    return { track: new Track([startOf(quad), endOf(quad)], heightOf(quad)), line: { ...line, quad, words } };
  });

  const print = readings.filter(({ line }) => line.text.length >= 3).map(({ track }) => track);
  const unread = findUnreadPrint(raster, readings).map((track): Line => ({
    text: '',
    quad: scaleQuad(track.quad(), 1 / scale),
    confidence: 0,
    words: [],
  }));
  const glare = findGlare(raster, print).map((box) => scaleBox(box, 1 / scale));
  return { ...page, lines: [...page.lines, ...unread], glare };
}
