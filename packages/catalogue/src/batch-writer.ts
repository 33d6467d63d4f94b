import type { Gtin } from '@gluten/products';
import type Database from 'libsql';
import type { Connection } from './database';
import { COLUMN_COUNT, entryOf, mergeEntries, rowOf, type CatalogueEntry, type ProductRow } from './product-row';
import type { RowFinder } from './row-finder';

/** A call into SQLite costs more than a row does, so rows travel in batches. */
const BATCH_SIZE = 250;
const ROW_PLACEHOLDERS = `(${Array(COLUMN_COUNT).fill('?').join()})`;

/** Merges entries into the products table. The caller holds the transaction. */
export class BatchWriter {
  private readonly batch = new Map<Gtin, CatalogueEntry>();
  private readonly replaceFullBatch: Database.Statement;

  constructor(
    private readonly connection: Connection,
    private readonly findRows: RowFinder,
  ) {
    this.replaceFullBatch = this.prepareReplace(BATCH_SIZE);
  }

  add(entry: CatalogueEntry): void {
    const earlier = this.batch.get(entry.record.barcode);
    this.batch.set(entry.record.barcode, earlier ? mergeEntries(earlier, entry) : entry);
    if (this.batch.size === BATCH_SIZE) this.flush();
  }

  flush(): void {
    if (this.batch.size === 0) return;

    for (const known of this.findRows(this.batch.keys()).map(entryOf)) {
      const incoming = this.batch.get(known.record.barcode);
      if (incoming) this.batch.set(known.record.barcode, mergeEntries(known, incoming));
    }

    const values: ProductRow[number][] = [];
    for (const entry of this.batch.values()) values.push(...rowOf(entry));
    const replace = this.batch.size === BATCH_SIZE ? this.replaceFullBatch : this.prepareReplace(this.batch.size);
    replace.run(values);
    this.batch.clear();
  }

  private prepareReplace(rowCount: number): Database.Statement {
    return this.connection.prepare(`REPLACE INTO products VALUES ${Array(rowCount).fill(ROW_PLACEHOLDERS).join()}`);
  }
}
