import { isUtf8 } from 'node:buffer';
import { existsSync, statSync } from 'node:fs';
import { parseBarcode, tidyDigits } from '@gluten/products/gtin';

export const INPUT_KINDS = ['text', 'photo', 'barcode'] as const;

export interface Input {
  kind: (typeof INPUT_KINDS)[number];
  value: string;
}

export const MAX_INPUT_MEGABYTES = 16;

const FILE_EXTENSION = /\.(?:jpe?g|png|webp|hei[cf]|avif|gif|tiff?|bmp|pdf|txt|csv|jsonl?)$/i;
const PATH_START = /^(?:(?:\.{1,2}|~|[a-z]:)[/\\]|\/)[^,\n]*$/i;
const LINK = /^[a-z]+:\/\/\S+$/i;

/** Digits alone, or GS1's bracketed form. A wrong one is a mistyped barcode, not an ingredient list. */
const MEANT_AS_BARCODE = /^(?:\d+$|\(01\)\d)/;

function isFile(path: string): boolean {
  return existsSync(path) && statSync(path).isFile();
}

function classifyInput(value: string): Input {
  if (MEANT_AS_BARCODE.test(tidyDigits(value)) || parseBarcode(value).valid) return { kind: 'barcode', value };
  if (LINK.test(value)) throw new Error('Links are never opened. Download the photo, and give its path.');
  // A path that does not exist must fail as a photo, not pass as a text.
  const isPath = FILE_EXTENSION.test(value) || PATH_START.test(value) || isFile(value);
  return { kind: isPath ? 'photo' : 'text', value };
}

async function readStandardInput(): Promise<string> {
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of process.stdin as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    length += chunk.length;
    if (length > MAX_INPUT_MEGABYTES * 2 ** 20) throw new Error(`The text is longer than ${MAX_INPUT_MEGABYTES} MB.`);
  }
  const bytes = Buffer.concat(chunks);
  if (!isUtf8(bytes)) throw new Error('Standard input is not UTF-8 text. For a photo, give its path.');
  return bytes.toString().trim();
}

/** What the command's arguments ask to check. Words that were not quoted are one text, or one barcode. */
export async function readInput(words: readonly string[]): Promise<Input> {
  if (words.length === 0) throw new Error('Give a text, a photo file or a barcode to check. See check --help.');
  if (words.length === 1 && words[0] === '-') return { kind: 'text', value: await readStandardInput() };

  const value = words.join(' ');
  if (words.length > 1 && !isFile(value) && words.some((word) => FILE_EXTENSION.test(word))) {
    throw new Error('check takes one photo. For several, use check --jsonl.');
  }
  return classifyInput(value);
}
