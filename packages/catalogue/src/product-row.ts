import { GTIN_LENGTH, mergeRecords, type ProductRecord } from '@gluten/products';

/** A record with what only the catalogue needs: where it is sold, to choose the products of a pack. */
export interface CatalogueEntry {
  record: ProductRecord;
  countries: readonly string[];
}

type Text = string | null;

/** The columns of the products table, in order. */
export type ProductRow = [
  gtin: number,
  name: string,
  brand: Text,
  ingredients: string,
  allergens: Text,
  traces: Text,
  language: Text,
  updatedAt: Text,
  attribution: Text,
  countries: string,
];

export const COLUMN_COUNT: ProductRow['length'] = 10;

export function rowOf({ record, countries }: CatalogueEntry): ProductRow {
  return [
    Number(record.barcode),
    record.productName,
    record.brand,
    record.ingredientText,
    record.allergens ?? null,
    record.traces ?? null,
    record.language ?? null,
    record.updatedAt ?? null,
    record.attribution ?? null,
    countries.join(','),
  ];
}

export function recordOf(row: ProductRow): ProductRecord {
  const [gtin, productName, brand, ingredientText, allergens, traces, language, updatedAt, attribution] = row;
  return {
    barcode: String(gtin).padStart(GTIN_LENGTH, '0'),
    productName,
    brand,
    ingredientText,
    allergens: allergens ?? undefined,
    traces: traces ?? undefined,
    language: language ?? undefined,
    updatedAt: updatedAt ?? undefined,
    attribution: attribution ?? undefined,
  };
}

export function entryOf(row: ProductRow): CatalogueEntry {
  const countries = row[9];
  return { record: recordOf(row), countries: countries ? countries.split(',') : [] };
}

export function mergeEntries(known: CatalogueEntry, incoming: CatalogueEntry): CatalogueEntry {
  return {
    record: mergeRecords(known.record, incoming.record),
    countries: [...new Set([...known.countries, ...incoming.countries])],
  };
}
