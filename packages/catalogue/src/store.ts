import type { Gtin, Lookup, ProductRecord, ProductSource } from '@gluten/products';
import type Database from 'libsql';
import { BatchWriter } from './batch-writer';
import { CatalogueError } from './catalogue-error';
import { openDatabase, sqliteCode, type Connection } from './database';
import { recordOf, type CatalogueEntry, type ProductRow } from './product-row';

export interface ProductFilter {
  country?: string;
  language?: string;
}

const WRITE_CACHE_KIB = 64 * 1024;

/** The catalogue: one SQLite file. */
export class ProductStore implements ProductSource {
  private readonly connection: Connection;
  private readonly selectOne: Database.Statement;

  constructor(
    readonly file: string,
    options = { create: false },
  ) {
    this.connection = openDatabase(file, options);
    this.selectOne = this.connection.prepare('SELECT * FROM products WHERE gtin = ?').raw();
  }

  find(gtin: Gtin): ProductRecord | null {
    const row = this.selectOne.get([Number(gtin)]);
    return row ? recordOf(row as ProductRow) : null;
  }

  async lookup(gtin: Gtin): Promise<Lookup> {
    const record = this.find(gtin);
    return record ? { status: 'found', record } : { status: 'notFound' };
  }

  count(): number {
    const [count] = this.connection.prepare('SELECT count(*) FROM products').raw().get() as [number];
    return count;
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
      const writer = new BatchWriter(this.connection);
      await fill((entry) => writer.add(entry));
      writer.flush();
      this.connection.exec('COMMIT');
    } finally {
      if (this.connection.inTransaction) this.connection.exec('ROLLBACK');
      // Empties the log, so that the one file is the whole catalogue and can be copied.
      this.connection.exec('PRAGMA wal_checkpoint(TRUNCATE)');
    }
  }

  close(): void {
    this.connection.close();
  }

  private beginWrite(): void {
    try {
      this.connection.exec(`PRAGMA cache_size = -${WRITE_CACHE_KIB}; BEGIN IMMEDIATE`);
    } catch (error) {
      if (sqliteCode(error) !== 'SQLITE_BUSY') throw error;
      throw new CatalogueError(`Another import is writing to ${this.file}. Try again when it has finished.`);
    }
  }
}
