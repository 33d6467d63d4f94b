import { endOf, heightOf, mapQuad, scaleBox, startOf } from '../geometry';
import { Track } from '../track';
import type { PageReading, Quad, Size } from '../types';
import { findGlare } from './inspect-pixels';
import { Raster, workingSize } from './raster';
import type { Pixels } from './resample';
import { findUnreadPrint, tracksOfPrint, unreadLine } from './unread-print';

/** A phone decodes the copy in JavaScript, so it is as small as will still show a word. */
const COPY_PIXELS = 300_000;

export function inspectionSize(photo: Size): Size {
  return workingSize(photo, COPY_PIXELS);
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

  const unread = findUnreadPrint(raster, readings).map((track) => unreadLine(scaleQuad(track.quad(), 1 / scale)));
  const glare = findGlare(raster, tracksOfPrint(readings)).map((box) => scaleBox(box, 1 / scale));
  return { ...page, lines: [...page.lines, ...unread], glare };
}
