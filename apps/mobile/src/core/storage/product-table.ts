import type { Gtin, ProductRecord } from '@gluten/products';

import type { KnownRecord } from '../history/stored-scan';
import type { Sql } from '../ports';

export async function readSavedProduct(sql: Sql, gtin: Gtin): Promise<KnownRecord | null> {
  const [row] = await sql.all<{ data: string; fetched_at: string | null }>(
    'SELECT data, fetched_at FROM products WHERE gtin = ?',
    [gtin],
  );
  return row ? { product: JSON.parse(row.data) as ProductRecord, source: 'cache', fetchedAt: row.fetched_at } : null;
}

export async function writeSavedProduct(sql: Sql, { product, fetchedAt }: KnownRecord): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO products (gtin, data, fetched_at) VALUES (?, ?, ?)', [
    product.barcode,
    JSON.stringify(product),
    fetchedAt,
  ]);
}

export async function eraseSavedProducts(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM products');
}
