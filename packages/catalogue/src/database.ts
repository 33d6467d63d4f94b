import { existsSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import Database from 'libsql';
import { CatalogueError } from './catalogue-error';

/** "GLUT" in the SQLite header, which tells a catalogue from any other database. */
const APPLICATION_ID = 0x474c5554;
const FORMAT_VERSION = 1;
const PAGE_BYTES = 8_192;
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

/** Says what a failure of SQLite means for this file. */
export function databaseFailure(file: string, error: unknown): CatalogueError {
  if (error instanceof CatalogueError) return error;

  const cause = error instanceof Error ? error.message : String(error);
  if (cause.includes('not a database')) return notACatalogue(file);
  if (cause.includes('locked'))
    return new CatalogueError(`An import is writing to ${file}. Try again when it has finished.`);
  return new CatalogueError(`Cannot use ${file}: ${cause}`);
}

function noCatalogue(file: string): CatalogueError {
  return new CatalogueError(`There is no catalogue at ${file}. Make one with "gluten-scanner import".`);
}

function notACatalogue(file: string): CatalogueError {
  return new CatalogueError(`${file} is not a gluten-scanner catalogue.`);
}

export function readNumber(connection: Connection, sql: string): number {
  const [value] = connection.prepare(sql).raw().get() as [number];
  return value;
}

function checkPath(file: string, create: boolean): void {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (stats && !stats.isFile()) throw new CatalogueError(`${file} is not a file. Give --db a file's path.`);
  if (stats) return;

  if (!create) throw noCatalogue(file);
  if (!existsSync(dirname(file))) throw new CatalogueError(`The folder ${dirname(file)} does not exist.`);
}

function prepareFormat(connection: Connection, file: string, create: boolean): void {
  if (readNumber(connection, 'SELECT count(*) FROM sqlite_schema') === 0) {
    if (!create) throw noCatalogue(file);
    // The first update commits this, so a first import that fails or is killed leaves no empty catalogue to serve.
    connection.exec(`PRAGMA page_size = ${PAGE_BYTES}; BEGIN IMMEDIATE; ${SCHEMA}`);
  }
  if (readNumber(connection, 'PRAGMA application_id') !== APPLICATION_ID) throw notACatalogue(file);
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
    throw databaseFailure(file, error);
  }
}
