// Draws every icon: a white ear of wheat inside scanner corner marks, on ink.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { MOBILE_APP } from './paths';

const INK = '#14181C';
const GRAIN = 'M0 0C-7.2 -4.6 -6.6 -13.4 0 -20C6.6 -13.4 7.2 -4.6 0 0Z';
const CORNER = 'M-46 -24V-35Q-46 -46 -35 -46H-24';

interface IconStyle {
  /** The share of the icon's width that the mark takes. Launchers that cut their own shape need a wide margin. */
  markSize: number;
  ground: 'square' | 'rounded' | 'none';
}

function drawMark(): string {
  const corners = [0, 90, 180, 270].map((angle) => `<path d="${CORNER}" transform="rotate(${angle})"/>`);
  const sideGrains = [-5, 9, 23].flatMap((y) =>
    [-1, 1].map((side) => `<path d="${GRAIN}" transform="translate(${side * 2.2} ${y}) rotate(${side * 46})"/>`),
  );
  return `<g fill="none" stroke="#FFF" stroke-width="6" stroke-linecap="round">${corners.join('')}
    <path d="M0 24V36" stroke-width="3.6"/></g>
    <g fill="#FFF"><path d="${GRAIN}" transform="translate(0 -15)"/>${sideGrains.join('')}</g>`;
}

function drawIcon({ markSize, ground }: IconStyle): string {
  const radius = ground === 'rounded' ? 22 : 0;
  const backdrop = `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${INK}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="1024" height="1024">
    ${ground === 'none' ? '' : backdrop}<g transform="scale(${markSize})">${drawMark()}</g></svg>\n`;
}

async function writePng(path: string, pixels: number, style: IconStyle): Promise<void> {
  const image = sharp(Buffer.from(drawIcon(style))).resize(pixels);
  // The App Store refuses an icon that has an alpha channel.
  if (style.ground === 'square') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(join(MOBILE_APP, path));
}

await Promise.all([
  writePng('assets/icon.png', 1024, { markSize: 0.66, ground: 'square' }),
  writePng('assets/adaptive-icon.png', 1024, { markSize: 0.44, ground: 'none' }),
  writePng('assets/splash-icon.png', 512, { markSize: 0.7, ground: 'none' }),
  writePng('public/icons/icon-192.png', 192, { markSize: 0.66, ground: 'rounded' }),
  writePng('public/icons/icon-512.png', 512, { markSize: 0.66, ground: 'rounded' }),
  writePng('public/icons/maskable-512.png', 512, { markSize: 0.56, ground: 'square' }),
  writePng('public/icons/apple-touch-icon.png', 180, { markSize: 0.66, ground: 'square' }),
  writeFile(join(MOBILE_APP, 'public/icons/icon.svg'), drawIcon({ markSize: 0.74, ground: 'rounded' })),
]);
