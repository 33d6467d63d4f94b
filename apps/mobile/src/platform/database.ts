import { openDatabaseAsync, type SQLiteExecuteAsyncResult, type SQLiteStatement } from 'expo-sqlite';

import type { Sql, SqlValue } from '@/core/ports';

const FILE_NAME = 'gluten-scanner.db';

export async function connectToDatabase(): Promise<Sql> {
  const database = await openDatabaseAsync(FILE_NAME);
  // Preparing and finalising are each a trip to another thread, and the app has only a few statements.
  const prepared = new Map<string, SQLiteStatement>();

  async function execute<Row>(source: string, parameters: SqlValue[] = []): Promise<SQLiteExecuteAsyncResult<Row>> {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    return statement.executeAsync<Row>(parameters);
  }

  /** A statement that failed would report its error again when it is next used. */
  async function discard(source: string, error: unknown): Promise<never> {
    const statement = prepared.get(source);
    prepared.delete(source);
    await statement?.finalizeAsync().catch(() => {
      // It repeats the same error.
    });
    throw error;
  }

  return {
    exec: (statements) => database.execAsync(statements),
    async run(source, parameters) {
      await execute(source, parameters).catch((error: unknown) => discard(source, error));
    },
    all: <Row>(source: string, parameters?: SqlValue[]) =>
      execute<Row>(source, parameters)
        .then((result) => result.getAllAsync())
        .catch((error: unknown) => discard(source, error)),
  };
}
