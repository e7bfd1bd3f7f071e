import { createQueue } from '@carb-diary/core/tasks/queue';
import type { ReplicaTopic } from './replica';
import { ReplicaError } from './replica-error';
import type { SqlDriver, SqlValue } from './sql-driver';

export interface Transaction {
  sql: SqlDriver;
  /** What to tell the listeners once it has committed. */
  topics: Set<ReplicaTopic>;
}

type Listener = (topics: ReadonlySet<ReplicaTopic>) => void;

export interface Database {
  /** Runs outside any transaction, so it never sees what may yet be rolled back. */
  read<Result>(work: (sql: SqlDriver) => Promise<Result>): Promise<Result>;
  transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: Listener): () => void;
}

/** The driver has one connection, so each piece of work waits for the one before it. */
export function queueDatabase(sql: SqlDriver): Database {
  const listeners = new Set<Listener>();
  const inTurn = createQueue();

  function read<Result>(work: (sql: SqlDriver) => Promise<Result>): Promise<Result> {
    return inTurn(() => work(sql)).catch((error: unknown) => {
      throw error instanceof ReplicaError ? error : new ReplicaError({ code: 'storage' }, error);
    });
  }

  async function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const topics = new Set<ReplicaTopic>();
    const result = await read(async () => {
      try {
        await sql.exec('BEGIN IMMEDIATE');
        const value = await work({ sql, topics });
        await sql.exec('COMMIT');
        return value;
      } catch (error) {
        // On a full disk SQLite has already rolled back, and refuses to do so again.
        await sql.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    // Each in its own task, so that a listener's failure cannot pass for a failed save.
    if (topics.size > 0) for (const listener of listeners) void Promise.resolve(topics).then(listener);
    return result;
  }

  return {
    read,
    transact,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** On the web each statement is a round trip to a worker, so one carries many rows. */
const ROWS_PER_STATEMENT = 250;

function placeholders(count: number, each = '?'): string {
  return new Array<string>(count).fill(each).join(',');
}

/** `insert` is a statement up to its `VALUES`. */
export async function insertRows(sql: SqlDriver, insert: string, rows: readonly SqlValue[][]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const some = rows.slice(start, start + ROWS_PER_STATEMENT);
    const row = `(${placeholders(some[0]?.length ?? 0)})`;
    await sql.run(`${insert} VALUES ${placeholders(some.length, row)}`, some.flat());
  }
}

/** Matches any of the values in one parameter, which is their JSON array. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export async function readState<Value>(sql: SqlDriver, name: string): Promise<Value | null> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM state WHERE name = ?', [name]);
  return row ? (JSON.parse(row.value) as Value) : null;
}

export function writeState(sql: SqlDriver, name: string, value: unknown): Promise<void> {
  if (value === null) return sql.run('DELETE FROM state WHERE name = ?', [name]);
  return sql.run('INSERT OR REPLACE INTO state VALUES (?, ?)', [name, JSON.stringify(value)]);
}
