// Draws what the fake camera shows and the photo picker is given. Every function returns an encoded image.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';

export const FRAME = { width: 1080, height: 1440 };
const PAPER = '#F4F1E8';

const { resolve } = createRequire(import.meta.url);
const FONT_FILE = resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

const writerWasm = await readFile(resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(writerWasm).buffer } });

function paper(size = FRAME): sharp.Sharp {
  return sharp({ create: { ...size, channels: 3, background: PAPER } });
}

export function drawBlank(): Promise<Buffer> {
  return paper().png().toBuffer();
}

/** An EAN-13 unless `options` names another format. */
export async function drawBarcode(value: string, options: WriterOptions = {}): Promise<Buffer> {
  const { svg, error } = await writeBarcode(value, { format: 'EAN13', ...options });
  if (error) throw new Error(`Cannot draw ${value}: ${error}`);
  const code = await sharp(Buffer.from(svg), { density: 600 }).resize(560, 560, { fit: 'inside' }).png().toBuffer();
  return paper()
    .composite([{ input: code }])
    .png()
    .toBuffer();
}

export interface PrintedText {
  text: string;
  /** From the top of the frame. The text is centred when this is left out. */
  top?: number;
}

/** Dark print on paper, wrapped well inside the frame. Pass several blocks to place them apart. */
export async function drawLabel(...blocks: (string | PrintedText)[]): Promise<Buffer> {
  const margin = 130;
  const layers = blocks.map(async (block) => {
    const { text, top } = typeof block === 'string' ? { text: block, top: undefined } : block;
    const markup = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    const print = { text: markup, font: 'DejaVu Sans 44', fontfile: FONT_FILE, spacing: 14, rgba: true };
    const input = await sharp({ text: { ...print, width: FRAME.width - 2 * margin } })
      .png()
      .toBuffer();
    return top === undefined ? { input } : { input, top, left: margin };
  });
  return paper()
    .composite(await Promise.all(layers))
    .png()
    .toBuffer();
}
