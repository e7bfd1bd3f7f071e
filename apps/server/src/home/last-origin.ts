import type { HomeDatabase } from './database';

/** The server notes its address as it starts, so that a command run beside it can print a link. */
export function rememberOrigin(database: HomeDatabase, origin: string): void {
  database.prepare('UPDATE server SET last_origin = ?').run(origin);
}

export function lastOrigin(database: HomeDatabase): string | null {
  return database.prepare<[], string | null>('SELECT last_origin FROM server').pluck().get() ?? null;
}
