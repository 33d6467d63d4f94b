import { openDatabaseAsync } from 'expo-sqlite';

import type { Sql } from '@/core/ports';

const FILE_NAME = 'gluten-scanner.db';

export async function connectToDatabase(): Promise<Sql> {
  const database = await openDatabaseAsync(FILE_NAME);
  return {
    exec: (statements) => database.execAsync(statements),
    async run(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    all: (query, parameters = []) => database.getAllAsync(query, parameters),
  };
}
