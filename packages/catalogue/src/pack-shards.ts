import { deflateRawSync } from 'node:zlib';
import type { Gtin, ProductRecord } from '@gluten/products';
import { encodeLine, encodeShard, type CompressedBlock } from '@gluten/products/packs';

/** Larger blocks compress better, and take a phone longer to inflate. */
const BLOCK_CHARACTERS = 24_000;

/** The most that a broken download loses, and what a look-up reads from storage. */
const SHARD_BYTES = 200_000;

interface Block extends CompressedBlock {
  productCount: number;
}

export interface Shard {
  first: Gtin;
  productCount: number;
  bytes: Uint8Array;
}

/** Cuts `items` into runs, each ending with the item that brings it to `targetSize`. */
function* runsOf<Item>(
  items: Iterable<Item>,
  targetSize: number,
  sizeOf: (item: Item) => number,
): Generator<[Item, ...Item[]]> {
  let run: [Item, ...Item[]] | null = null;
  let size = 0;
  for (const item of items) {
    if (run) run.push(item);
    else run = [item];
    size += sizeOf(item);
    if (size < targetSize) continue;

    yield run;
    run = null;
    size = 0;
  }
  if (run) yield run;
}

function textLength({ productName, brand, ingredientText, allergens, traces, attribution }: ProductRecord): number {
  const texts = [productName, brand, ingredientText, allergens, traces, attribution];
  return texts.reduce((sum, text) => sum + (text?.length ?? 0) + 1, 0);
}

function* blocksOf(records: Iterable<ProductRecord>): Generator<Block> {
  for (const run of runsOf(records, BLOCK_CHARACTERS, textLength)) {
    const lines = run.map((record, index) => encodeLine(record, (run[index - 1] ?? record).barcode));
    const plain = Buffer.from(lines.join(''));
    yield { first: run[0].barcode, productCount: run.length, plainSize: plain.length, bytes: deflateRawSync(plain) };
  }
}

/** `records` must be in GTIN order. */
export function* shardsOf(records: Iterable<ProductRecord>): Generator<Shard> {
  for (const blocks of runsOf(blocksOf(records), SHARD_BYTES, (block) => block.bytes.length)) {
    const productCount = blocks.reduce((sum, block) => sum + block.productCount, 0);
    yield { first: blocks[0].first, productCount, bytes: encodeShard(blocks) };
  }
}
