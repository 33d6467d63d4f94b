/** Step N brings a database from format version N to N + 1. Add steps; never change a released one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE photos (
    scan_id TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    page TEXT NOT NULL,
    jpeg BLOB NOT NULL,
    PRIMARY KEY (scan_id, position)
  );
  CREATE TABLE notices (
    name TEXT PRIMARY KEY,
    dismissed_at TEXT NOT NULL
  );
  CREATE TABLE products (
    gtin TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    fetched_at TEXT
  );
  CREATE TABLE pack_files (
    key TEXT PRIMARY KEY,
    bytes BLOB NOT NULL
  );
  `,
];
