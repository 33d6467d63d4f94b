import * as v from 'valibot';
import type { Gtin } from '../gtin';

export const PACK_FORMAT = 1;

/** A name is also a folder, part of an address and part of a storage key. */
export const PACK_NAME = /^[a-z0-9][a-z0-9_-]{0,39}$/i;

export const MAX_SHARD_BYTES = 4 * 1024 * 1024;

/** Where a pack's files lie, below `/packs/`. A shard is named by its content, so it never changes. */
export const PACK_PATHS = {
  index: 'index.json',
  manifest: (name: string): string => `${name}/manifest.json`,
  shard: (name: string, sha256: string): string => `${name}/${sha256}.bin`,
};

export interface PackSummary {
  name: string;
  /** A hash of the content. An update is on offer when it differs from the installed pack's. */
  version: string;
  /** ISO 8601. */
  builtAt: string;
  productCount: number;
  /** The size of the download, which is also the size on the device. */
  bytes: number;
  /** ISO 3166-1 alpha-2. */
  country?: string;
  /** ISO 639-1. */
  language?: string;
}

export interface ShardEntry {
  /** The shard holds the products from this one up to the next shard's first. */
  first: Gtin;
  bytes: number;
  sha256: string;
}

export interface PackManifest extends PackSummary {
  format: typeof PACK_FORMAT;
  shards: ShardEntry[];
}

export interface PackIndex {
  format: typeof PACK_FORMAT;
  packs: PackSummary[];
}

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const shortText = v.pipe(v.string(), v.maxLength(64));

const summaryFields = {
  name: v.pipe(v.string(), v.regex(PACK_NAME)),
  version: shortText,
  builtAt: v.pipe(v.string(), v.isoTimestamp()),
  productCount: count,
  bytes: count,
  country: v.optional(shortText),
  language: v.optional(shortText),
};

const shardSchema = v.object({
  first: v.pipe(v.string(), v.regex(/^\d{14}$/)),
  bytes: v.pipe(count, v.maxValue(MAX_SHARD_BYTES)),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

export const formatSchema = v.object({ format: v.number() });

export const indexSchema: v.GenericSchema<unknown, PackIndex> = v.object({
  format: v.literal(PACK_FORMAT),
  packs: v.array(v.object(summaryFields)),
});

export const manifestSchema: v.GenericSchema<unknown, PackManifest> = v.object({
  ...summaryFields,
  format: v.literal(PACK_FORMAT),
  shards: v.array(shardSchema),
});

export function summaryOf({ format, shards, ...summary }: PackManifest): PackSummary {
  return summary;
}
