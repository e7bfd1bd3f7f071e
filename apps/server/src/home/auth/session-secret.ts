import { readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { HomeDatabase } from '../database';
import { randomToken, TOKEN_LENGTH } from './random-token';

export function secretPath(dataFolder: string): string {
  return join(dataFolder, 'session-secret');
}

/** Signs session tokens. It is in neither the database nor a backup, so a copy of those opens no session. */
export function sessionSecret(database: HomeDatabase): string {
  const fresh = randomToken();
  if (database.memory) return fresh;
  const file = secretPath(dirname(database.name));
  try {
    writeFileSync(file, fresh, { flag: 'wx', mode: 0o600, flush: true });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  }
  const secret = readFileSync(file, 'utf8');
  // Anyone could sign with an empty key.
  if (secret.length < TOKEN_LENGTH)
    throw new Error(`${file} is damaged. Delete it; everyone then signs in again.`);
  return secret;
}
