import { ACCOUNT_PATHS } from '@carb-diary/core/api/account-api';
import Sqlite from 'better-sqlite3';
import { writeFileSync } from 'node:fs';
import { afterEach, expect, it, vi } from 'vitest';
import { submit } from '../../test/home-client';
import { startServer, temporaryFolder } from '../../test/test-server';
import { ACCOUNT_TABLES } from '../account-tables';
import { databasePath } from '../database';
import { RECORD_TABLES } from '../sqlite-record-store';
import { AUTH_TABLES } from './auth-tables';
import { DAY } from './durations';
// The rows that the first release's code wrote, and the tokens that it gave out for them.
import released from './first-release.json';
import { secretPath } from './session-secret';

afterEach(() => vi.useRealTimers());

async function upgradeAfter(days: number) {
  vi.setSystemTime(Date.parse(released.writtenAt) + days * DAY);
  const dataFolder = temporaryFolder();
  writeFileSync(secretPath(dataFolder), released.secret);
  const database = new Sqlite(databasePath(dataFolder));
  database.exec(`${ACCOUNT_TABLES} ${AUTH_TABLES} ${RECORD_TABLES} PRAGMA user_version = 3`);
  for (const [table, rows] of Object.entries(released.tables)) {
    for (const values of rows.map(Object.values)) {
      database.prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`).run(values);
    }
  }
  database.close();
  const { client, url } = await startServer({ dataFolder });
  return {
    client,
    invitation: `${url}/auth/invitation?token=${released.invitation}`,
    whoAmI: (token: string) => client.api({ method: 'GET', path: ACCOUNT_PATHS.account }, token),
  };
}

it("keeps the first release's passwords, sessions, invitations and notices of deletion", async () => {
  const { client, invitation, whoAmI } = await upgradeAfter(2);
  expect((await whoAmI(released.session)).body.account.email).toBe(released.email);
  expect((await whoAmI(released.deletedSession)).body.error).toBe('account-deleted');
  expect((await client.signIn(released)).account.role).toBe('admin');
  expect((await submit(invitation, { password: 'a new passphrase' })).status).toBe(303);
});

it('gives them no longer than they had', async () => {
  const { invitation, whoAmI } = await upgradeAfter(90);
  expect((await whoAmI(released.session)).body.error).toBe('unauthenticated');
  expect((await fetch(invitation)).status).toBe(410);
});
