/**
 * A shard is one file of a pack: a run of blocks that are compressed one by one, so that a look-up inflates one small
 * block however large the pack is. Numbers are little-endian.
 *
 *   uint32                  the number of blocks
 *   for each block          its first GTIN (float64), its compressed size and its plain size (uint32)
 *   the blocks              raw deflate
 */
import { inflateSync } from 'fflate';
import { GTIN_LENGTH, type Gtin } from '../gtin';
import type { ProductRecord } from '../record';
import { findInBlock } from './block';

const COUNT_BYTES = 4;
const ENTRY_BYTES = 16;
const COMPRESSED_SIZE_AT = 8;
const PLAIN_SIZE_AT = 12;
const MAX_PLAIN_BYTES = 1024 * 1024;

export interface CompressedBlock {
  first: Gtin;
  plainSize: number;
  bytes: Uint8Array;
}

export function encodeShard(blocks: readonly CompressedBlock[]): Uint8Array {
  let offset = COUNT_BYTES + blocks.length * ENTRY_BYTES;
  const shard = new Uint8Array(blocks.reduce((size, block) => size + block.bytes.length, offset));
  const view = new DataView(shard.buffer);
  view.setUint32(0, blocks.length, true);

  blocks.forEach((block, index) => {
    const entry = COUNT_BYTES + index * ENTRY_BYTES;
    view.setFloat64(entry, Number(block.first), true);
    view.setUint32(entry + COMPRESSED_SIZE_AT, block.bytes.length, true);
    view.setUint32(entry + PLAIN_SIZE_AT, block.plainSize, true);
    shard.set(block.bytes, offset);
    offset += block.bytes.length;
  });
  return shard;
}

function decodeShard(shard: Uint8Array): CompressedBlock[] {
  const view = new DataView(shard.buffer, shard.byteOffset, shard.byteLength);
  const blockCount = view.getUint32(0, true);
  const blocks: CompressedBlock[] = [];
  let offset = COUNT_BYTES + blockCount * ENTRY_BYTES;

  for (let index = 0; index < blockCount; index++) {
    const entry = COUNT_BYTES + index * ENTRY_BYTES;
    const end = offset + view.getUint32(entry + COMPRESSED_SIZE_AT, true);
    const plainSize = view.getUint32(entry + PLAIN_SIZE_AT, true);
    if (end > shard.length || plainSize > MAX_PLAIN_BYTES) throw new Error('A pack shard is damaged');

    const first = String(view.getFloat64(entry, true)).padStart(GTIN_LENGTH, '0');
    blocks.push({ first, plainSize, bytes: shard.subarray(offset, end) });
    offset = end;
  }
  return blocks;
}

/** The last of these ascending ranges that starts at or before `gtin`. */
export function rangeHolding<Range extends { first: Gtin }>(ranges: readonly Range[], gtin: Gtin): Range | undefined {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((ranges[middle]?.first ?? '') <= gtin) low = middle + 1;
    else high = middle;
  }
  return ranges[low - 1];
}

/** Throws when the bytes are not a shard. */
export function findInShard(shard: Uint8Array, gtin: Gtin): ProductRecord | null {
  const block = rangeHolding(decodeShard(shard), gtin);
  if (!block) return null;
  return findInBlock(inflateSync(block.bytes, { out: new Uint8Array(block.plainSize) }), block.first, gtin);
}
