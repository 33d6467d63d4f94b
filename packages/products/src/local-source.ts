import { GTIN_LENGTH, type Gtin } from './gtin';
import products from './products.json';
import type { ProductRecord } from './record';
import type { Lookup, ProductSource } from './source';

/** Records keyed by their printed barcode, the shape of products.json. */
export type ProductFile = Record<string, Omit<ProductRecord, 'barcode'>>;

export function recordsOf(file: ProductFile): ProductRecord[] {
  return Object.entries(file).map(([code, fields]) => ({ barcode: code.padStart(GTIN_LENGTH, '0'), ...fields }));
}

export const BUNDLED_PRODUCTS: readonly ProductRecord[] = recordsOf(products);

/** Answers from the products that ship inside the app, with no network. */
export class LocalProductSource implements ProductSource {
  private readonly records: Map<Gtin, ProductRecord>;

  constructor(records: readonly ProductRecord[] = BUNDLED_PRODUCTS) {
    this.records = new Map(records.map((record) => [record.barcode, record]));
  }

  async lookup(gtin: Gtin): Promise<Lookup> {
    const record = this.records.get(gtin);
    return record ? { status: 'found', record } : { status: 'notFound' };
  }
}
