import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkDigit } from '@gluten/products';
import { onTestFinished } from 'vitest';
import { importSources, packsFolder, ProductStore, startServer, type SkippedRow } from '../src';

export const NOW = new Date('2027-01-06T00:00:00Z');

export function gtinNumber(index: number): string {
  const digits = `0952${String(index).padStart(9, '0')}`;
  return `${digits}${checkDigit(digits)}`;
}

/** An empty catalogue in a folder that goes when the test ends. */
export function scratchCatalogue() {
  const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
  const store = new ProductStore(join(folder, 'catalogue.db'), { create: true });
  const skipped: SkippedRow[] = [];
  let files = 0;
  onTestFinished(() => {
    store.close();
    rmSync(folder, { recursive: true });
  });

  return {
    folder,
    store,
    skipped,
    load(...contents: (string | Buffer)[]) {
      const paths = contents.map((content) => {
        const path = join(folder, `source-${++files}`);
        writeFileSync(path, content);
        return path;
      });
      return importSources(store, paths, { now: NOW, onSkipped: (row) => skipped.push(row) });
    },
    async serve() {
      const products = new ProductStore(store.file);
      products.mapIntoMemory();
      const options = { host: '127.0.0.1', port: 0, products, packsFolder: packsFolder(store), webFolder: folder };
      const server = await startServer({ ...options, onError: console.error });
      onTestFinished(() => server.close().then(() => products.close()));
      return server.url;
    },
  };
}
