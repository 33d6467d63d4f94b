import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { listFiles } from '../list-files';

/** Model weights and pictures shrink too little to be worth a second copy. */
const COMPRESSIBLE = /\.(js|mjs|css|json|txt|wasm)$/;
const SMALLEST_WORTHWHILE_BYTES = 1024;
/** Levels 10 and 11 take ten times as long, and this runs in every `npm ci`. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function writeSiblings(path: string): Promise<void> {
  const content = await readFile(path);
  if (content.length < SMALLEST_WORTHWHILE_BYTES) return;
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Writes a .br and a .gz file beside each script and WebAssembly file. */
export async function precompress(folder: string): Promise<void> {
  const files = await listFiles(folder);
  await Promise.all(files.filter((path) => COMPRESSIBLE.test(path)).map(writeSiblings));
}
