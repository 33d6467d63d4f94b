import { rm, stat } from 'node:fs/promises';
import type { Gtin, Lookup, ProductRecord, ProductSource } from '@gluten/products';
import { BatchWriter } from './batch-writer';
import { databaseFailure, openDatabase, readNumber, type Connection } from './database';
import { recordOf, type CatalogueEntry, type ProductRow } from './product-row';
import { createRowFinder, type RowFinder } from './row-finder';

export interface ProductFilter {
  country?: string;
  language?: string;
}

const WRITE_CACHE_KIB = 64 * 1024;

/** As much as SQLite will map. It reads the rest of a larger file as usual. */
const MAPPED_BYTES = 2 ** 31;

/** With a write-ahead log, readers keep the last whole catalogue while an import runs. */
const USE_LOG = 'PRAGMA journal_mode = WAL';

/** The catalogue: one SQLite file. */
export class ProductStore implements ProductSource {
  private readonly connection: Connection;
  private readonly findRows: RowFinder;

  constructor(
    readonly file: string,
    options = { create: false },
  ) {
    this.connection = openDatabase(file, options);
    this.findRows = createRowFinder(this.connection);
  }

  /** For a server: scattered look-ups then read the system's file cache in place, with no copy of each page. */
  mapIntoMemory(): void {
    this.connection.exec(`PRAGMA mmap_size = ${MAPPED_BYTES}`);
  }

  /** The records of those GTINs that have one. Many at once cost much less than each in turn. */
  findAll(gtins: Iterable<Gtin>): ProductRecord[] {
    return this.findRows(gtins).map(recordOf);
  }

  find(gtin: Gtin): ProductRecord | null {
    return this.findAll([gtin])[0] ?? null;
  }

  async lookup(gtin: Gtin): Promise<Lookup> {
    const record = this.find(gtin);
    return record ? { status: 'found', record } : { status: 'notFound' };
  }

  count(): number {
    return readNumber(this.connection, 'SELECT count(*) FROM products');
  }

  /** In GTIN order, from one snapshot. */
  *records({ country, language }: ProductFilter = {}): Generator<ProductRecord> {
    const select = this.connection.prepare(`
      SELECT * FROM products
      WHERE (:language IS NULL OR language = :language)
        AND (:country IS NULL OR instr(',' || countries || ',', ',' || :country || ','))
      ORDER BY gtin`);
    for (const row of select.raw().iterate({ country: country ?? null, language: language ?? null })) {
      yield recordOf(row as ProductRow);
    }
  }

  /** Merges in all that `fill` adds, or nothing if it fails or the process dies. */
  async update(fill: (add: (entry: CatalogueEntry) => void) => Promise<void> | void): Promise<void> {
    this.beginWrite();
    try {
      const writer = new BatchWriter(this.connection, this.findRows);
      await fill((entry) => writer.add(entry));
      writer.flush();
      // Empties the log, so that the one file is the whole catalogue and can be copied.
      this.connection.exec(`COMMIT; ${USE_LOG}; PRAGMA wal_checkpoint(TRUNCATE)`);
    } catch (error) {
      await this.abandonWrite();
      throw error;
    }
  }

  close(): void {
    this.connection.close();
  }

  private beginWrite(): void {
    this.connection.exec(`PRAGMA cache_size = -${WRITE_CACHE_KIB}`);
    // A new catalogue is in its first transaction already. Nobody reads it yet, so it is written once, with no log.
    if (this.connection.inTransaction) return;
    try {
      this.connection.exec(`${USE_LOG}; BEGIN IMMEDIATE`);
    } catch (error) {
      throw databaseFailure(this.file, error);
    }
  }

  private async abandonWrite(): Promise<void> {
    if (this.connection.inTransaction) this.connection.exec('ROLLBACK');
    this.connection.exec('PRAGMA wal_checkpoint(TRUNCATE)');
    // Windows cannot remove a file that is open. An empty one counts as no catalogue, so it may stay.
    if ((await stat(this.file)).size === 0) await rm(this.file).catch(() => undefined);
  }
}
