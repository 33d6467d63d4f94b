import type { PackStorage } from '@gluten/products/packs';

import type { Database } from './database';

export function packStorage(database: Database): PackStorage {
  return {
    async keys() {
      const rows = await database.read((sql) => sql.all<{ key: string }>('SELECT key FROM pack_files'));
      return rows.map((row) => row.key);
    },
    async read(key) {
      const [row] = await database.read((sql) =>
        sql.all<{ bytes: Uint8Array }>('SELECT bytes FROM pack_files WHERE key = ?', [key]),
      );
      return row?.bytes ?? null;
    },
    write: (key, bytes) =>
      database.writeOne((sql) => sql.run('INSERT OR REPLACE INTO pack_files (key, bytes) VALUES (?, ?)', [key, bytes])),
    remove: (key) => database.writeOne((sql) => sql.run('DELETE FROM pack_files WHERE key = ?', [key])),
  };
}
