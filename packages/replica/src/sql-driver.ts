export type SqlValue = string | number | null;

/** The little that expo-sqlite and better-sqlite3 have in common. The replica queues transactions. */
export interface SqlDriver {
  /** Several statements, with no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  all<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
