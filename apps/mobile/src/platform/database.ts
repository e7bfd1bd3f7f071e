import type { SqlDriver, SqlValue } from '@carb-diary/replica/sql-driver';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

/** A browser's files cost by the call more than by the byte, so fewer, larger pages are faster there. */
const BROWSER_TUNING = 'PRAGMA page_size = 32768; PRAGMA cache_size = -32000;';

/** Enough for a save. Larger inserts differ by their number of rows, and would pile up. */
const MOST_PARAMETERS_KEPT = 30;

/** In a browser a database's whole path, with its journal's suffix, must fit in 64 characters. */
function fileName(name: string): string {
  return `${name}.db`;
}

export async function openDatabase(name: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(fileName(name), { useNewConnection: true });
  // It fails on a damaged file, which must still open to be reported as such, or erased.
  if (Platform.OS === 'web') await database.execAsync(BROWSER_TUNING).catch(() => undefined);

  // Preparing and finalizing are each a round trip to another thread, so a statement is kept for next time.
  const kept = new Map<string, SQLiteStatement>();
  const finalize = (statement: SQLiteStatement): Promise<void> =>
    // It repeats the error of the statement's last run, which has been reported.
    statement.finalizeAsync().catch(() => undefined);
  async function all<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
    kept.delete(sql);
    try {
      const rows = await (await statement.executeAsync<Row>([...parameters])).getAllAsync();
      if (parameters.length <= MOST_PARAMETERS_KEPT) kept.set(sql, statement);
      return rows;
    } finally {
      if (!kept.has(sql)) await finalize(statement);
    }
  }

  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, parameters) => void (await all(sql, parameters)),
    all,
    async close() {
      for (const statement of kept.values()) await finalize(statement);
      kept.clear();
      await database.closeAsync();
    },
  };
}

/** The database must be closed. */
export function deleteDatabase(name: string): Promise<void> {
  return deleteDatabaseAsync(fileName(name));
}
