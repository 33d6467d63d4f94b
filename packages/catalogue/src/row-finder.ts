import type { Gtin } from '@gluten/products';
import type { Connection } from './database';
import type { ProductRow } from './product-row';

// Each call into SQLite takes a lock, and each value that crosses over has its price. As JSON, any number of rows
// cost one call and one value.
const SELECT_ROWS = `
  SELECT json_group_array(
    json_array(gtin, name, brand, ingredients, allergens, traces, language, updated_at, attribution, countries)
  )
  FROM json_each(?) CROSS JOIN products ON gtin = value`;

/** The rows of those GTINs that have one. */
export type RowFinder = (gtins: Iterable<Gtin>) => ProductRow[];

export function createRowFinder(connection: Connection): RowFinder {
  const select = connection.prepare(SELECT_ROWS).raw();
  return (gtins) => {
    const [rows] = select.get([JSON.stringify(Array.from(gtins, Number))]) as [string];
    return JSON.parse(rows) as ProductRow[];
  };
}
