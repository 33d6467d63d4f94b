import { existsSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import Database from 'libsql';
import { CatalogueError } from './catalogue-error';

/** "GLUT" in the SQLite header, which tells a catalogue from any other database. */
const APPLICATION_ID = 0x474c5554;
const FORMAT_VERSION = 1;
const BUSY_TIMEOUT_MS = 2_000;

const SCHEMA = `
  CREATE TABLE IF NOT EXISTS products (
    gtin INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    brand TEXT,
    ingredients TEXT NOT NULL,
    allergens TEXT,
    traces TEXT,
    language TEXT,
    updated_at TEXT,
    attribution TEXT,
    countries TEXT NOT NULL
  );
  PRAGMA application_id = ${APPLICATION_ID};
  PRAGMA user_version = ${FORMAT_VERSION};`;

export type Connection = Database.Database;

export function sqliteCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

function readNumber(connection: Connection, sql: string): number {
  const [value] = connection.prepare(sql).raw().get() as [number];
  return value;
}

function checkPath(file: string, create: boolean): void {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (stats && !stats.isFile()) throw new CatalogueError(`${file} is not a file. Give --db a file's path.`);
  if (stats) return;

  if (!create) throw new CatalogueError(`There is no catalogue at ${file}. Make one with "gluten-scanner import".`);
  if (!existsSync(dirname(file))) throw new CatalogueError(`The folder ${dirname(file)} does not exist.`);
}

function prepareFormat(connection: Connection, file: string, create: boolean): void {
  if (create && readNumber(connection, 'SELECT count(*) FROM sqlite_schema') === 0) {
    // With a write-ahead log, readers keep the last whole catalogue while an import runs.
    connection.exec(`PRAGMA journal_mode = WAL; BEGIN IMMEDIATE; ${SCHEMA} COMMIT;`);
  }
  if (readNumber(connection, 'PRAGMA application_id') !== APPLICATION_ID) {
    throw new CatalogueError(`${file} is not a gluten-scanner catalogue.`);
  }
  if (readNumber(connection, 'PRAGMA user_version') > FORMAT_VERSION) {
    throw new CatalogueError(`${file} was written by a later gluten-scanner. Update this one to open it.`);
  }
}

/** Opens a catalogue file, and never changes a file that is something else. */
export function openDatabase(file: string, { create }: { create: boolean }): Connection {
  checkPath(file, create);
  let connection: Connection | undefined;
  try {
    // An absolute path, because libsql takes some other names for the address of a remote database.
    connection = new Database(resolve(file));
    connection.exec(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
    prepareFormat(connection, file, create);
    return connection;
  } catch (error) {
    connection?.close();
    if (error instanceof CatalogueError) throw error;

    const cause = error instanceof Error ? error.message : String(error);
    if (cause.includes('not a database')) throw new CatalogueError(`${file} is not a gluten-scanner catalogue.`);
    throw new CatalogueError(`Cannot open ${file}: ${cause}`);
  }
}
