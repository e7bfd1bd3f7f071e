import type { SqlDriver } from '@carb-diary/replica/sql-driver';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** In a browser a database's whole path, with its journal's suffix, must fit in 64 characters. */
function fileName(name: string): string {
  return `${name}.db`;
}

export async function openDatabase(name: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(fileName(name), { useNewConnection: true });
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => {
      await database.runAsync(sql, [...parameters]);
    },
    all: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}

/** The database must be closed. */
export function deleteDatabase(name: string): Promise<void> {
  return deleteDatabaseAsync(fileName(name));
}
