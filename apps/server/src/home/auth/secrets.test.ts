import { ACCOUNT_PATHS } from '@carb-diary/core/api/account-api';
import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { PASSWORD } from '../../test/home-client';
import { startServer, startWithAdmin, temporaryFolder } from '../../test/test-server';
import { databasePath, openHomeDatabase } from '../database';
import { backUpHome } from '../home-backup';
import { Tickets } from './tickets';

const whoAmI = { method: 'GET', path: ACCOUNT_PATHS.account } as const;

it('gives a one-time token to one of many callers, in one process or two', () => {
  const folder = temporaryFolder();
  const databases = [openHomeDatabase(folder), openHomeDatabase(folder)];
  const both = databases.map((database) => new Tickets(database));
  const token = both[0]!.issue('set-up', {});
  const contents = [...both, ...both].map((tickets) => tickets.redeem('set-up', token));
  expect(contents.filter(Boolean)).toHaveLength(1);
  for (const database of databases) database.close();
});

it('lets nobody in with what the database or a backup holds', async () => {
  const { client, admin, url, dataFolder, close } = await startWithAdmin();
  const { link } = await client.invite(admin);
  const database = openHomeDatabase(dataFolder);
  const stored = (sql: string) => database.prepare<[], string>(sql).pluck().get()!;
  const session = stored('SELECT id FROM sessions');
  const invitation = stored("SELECT hash FROM tickets WHERE purpose = 'invitation'");
  database.close();

  for (const token of [session, `${session}.`, `${session}.${'A'.repeat(43)}=`]) {
    expect((await client.api(whoAmI, token)).status).toBe(401);
    await client.api({ method: 'POST', path: ACCOUNT_PATHS.signOut }, token);
  }
  expect((await admin.api(whoAmI)).status).toBe(200);
  expect((await fetch(`${url}/auth/invitation?token=${invitation}`)).status).toBe(410);

  const backup = join(temporaryFolder(), 'backup');
  await backUpHome(dataFolder, backup);
  await close();
  const copies = Buffer.concat([readFileSync(databasePath(dataFolder)), gunzipSync(readFileSync(backup))]);
  const secret = readFileSync(join(dataFolder, 'session-secret'), 'utf8');
  for (const text of [secret, admin.token, new URL(link).searchParams.get('token')!, PASSWORD]) {
    expect(copies.includes(text)).toBe(false);
  }
});

it('keeps sessions across a restart by a secret that only its owner can read', async () => {
  const { admin, dataFolder, close } = await startWithAdmin();
  await close();
  const file = join(dataFolder, 'session-secret');
  async function statusAfterRestart() {
    const server = await startServer({ dataFolder });
    const { status } = await server.client.api(whoAmI, admin.token);
    await server.close();
    return status;
  }
  if (process.platform !== 'win32') expect(statSync(file).mode & 0o077).toBe(0);
  expect(await statusAfterRestart()).toBe(200);
  writeFileSync(file, '');
  await expect(statusAfterRestart()).rejects.toThrow('is damaged');
  rmSync(file);
  expect(await statusAfterRestart()).toBe(401);
});
