import { mergeRecords, type ProductRecord } from '@gluten/products';

import type { KnownRecord } from '../history/stored-scan';

/** An owner's undated record counts from when it was fetched; a public export's has no age. */
export function recordDate({ product, fetchedAt }: KnownRecord): string | null {
  return product.updatedAt ?? (product.attribution ? null : fetchedAt);
}

/** Joins what several sources say of one product. The source that is named is the one whose text won. */
export function joinRecords(records: readonly (KnownRecord | null)[]): KnownRecord | null {
  const [first, ...rest] = records.filter((record) => record !== null).sort((a, b) => fetchTime(a) - fetchTime(b));
  return first ? rest.reduce(join, first) : null;
}

function join(earlier: KnownRecord, later: KnownRecord): KnownRecord {
  const incoming = dated(later);
  const merged = mergeRecords(dated(earlier), incoming);
  const isLaterText = merged.ingredientText === incoming.ingredientText && merged.updatedAt === incoming.updatedAt;
  const winner = isLaterText ? later : earlier;
  return { ...winner, product: { ...merged, updatedAt: winner.product.updatedAt } };
}

function dated(record: KnownRecord): ProductRecord {
  return { ...record.product, updatedAt: recordDate(record) ?? undefined };
}

function fetchTime({ fetchedAt }: KnownRecord): number {
  return fetchedAt ? Date.parse(fetchedAt) : 0;
}
