import type { SqlDriver } from '@carb-diary/replica/sql-driver';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

/** A browser's files cost by the call more than by the byte, so fewer, larger pages are faster there. */
const BROWSER_TUNING = 'PRAGMA page_size = 32768; PRAGMA cache_size = -32000;';

/** In a browser a database's whole path, with its journal's suffix, must fit in 64 characters. */
function fileName(name: string): string {
  return `${name}.db`;
}

export async function openDatabase(name: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(fileName(name), { useNewConnection: true });
  // It fails on a damaged file, which must still open to be reported as such, or erased.
  if (Platform.OS === 'web') await database.execAsync(BROWSER_TUNING).catch(() => undefined);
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
