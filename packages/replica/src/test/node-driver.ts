import Database from 'better-sqlite3';
import type { SqlDriver } from '../sql-driver';

/** The replica's driver on Node, for tests, benchmarks and the simulation. */
export function nodeDriver(database: Database.Database = new Database(':memory:')): SqlDriver {
  const statements = new Map<string, Database.Statement>();
  function prepare(sql: string): Database.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }
  return {
    exec: async (sql) => void database.exec(sql),
    run: async (sql, parameters = []) => void prepare(sql).run(parameters),
    all: async <Row>(sql: string, parameters: readonly unknown[] = []) =>
      prepare(sql).all(parameters) as Row[],
    close: async () => void database.close(),
  };
}
