import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { recordsOf, save, sync } from '../test/diary-client';
import { startServer, startWithAdmin, temporaryFolder } from '../test/test-server';
import { databasePath, openHomeDatabase } from './database';
import { backUpHome, restoreHome } from './home-backup';
import { sqliteRecordStore } from './sqlite-record-store';

async function backedUpServer() {
  const server = await startWithAdmin();
  const meals = Array.from({ length: 150 }, (_, index) =>
    sampleMeal({ id: `meal-${index}`, note: 'Crêpe\u2028\n"' }),
  );
  await save(server.admin, samplePerson(), sampleFood({ scope: 'shared' }), ...meals);
  const file = join(temporaryFolder(), 'diary.backup');
  expect(await backUpHome(server.dataFolder, file)).toEqual({ accounts: 1, records: 152 });
  return { ...server, file, records: await recordsOf(server.admin) };
}

it('brings a running server’s accounts, passwords, diaries and id back on another machine', async () => {
  const { admin, file, records } = await backedUpServer();
  const dataFolder = join(temporaryFolder(), 'new');
  expect(await restoreHome(dataFolder, file)).toEqual({ accounts: 1, records: 152, replacedCopy: null });

  const restored = await startServer({ dataFolder });
  expect(restored.setUpLink).toBeNull();
  expect((await restored.client.signIn(admin)).diarySecret).toBe(admin.diarySecret);
  expect(await recordsOf(await restored.client.signIn(admin))).toEqual(records);
});

it('starts a new epoch under a running server, and keeps a copy of what it replaces', async () => {
  const { admin, addMember, dataFolder, file, records } = await backedUpServer();
  const newcomer = await addMember();
  const { epoch } = (await save(admin, sampleMeal({ id: 'later' }))).body;
  const { replacedCopy } = await restoreHome(dataFolder, file);

  expect((await sync(admin, { epoch })).body.type).toBe('reset');
  expect(await recordsOf(admin)).toEqual(records);
  // Not `account-deleted`: this device may hold the only copy of the newcomer's diary.
  expect(await sync(newcomer)).toEqual({ status: 401, body: { error: 'unauthenticated' } });

  await restoreHome(dataFolder, replacedCopy!);
  expect(await recordsOf(admin)).toHaveProperty('later');
  expect((await sync(newcomer)).status).toBe(200);
});

it('answers reads during a restore, and tells writers to come back', async () => {
  const { admin, dataFolder, records } = await backedUpServer();
  const restoring = openHomeDatabase(dataFolder).exec('BEGIN IMMEDIATE');
  const meal = sampleMeal({ id: 'meanwhile' });
  expect(await save(admin, meal)).toEqual({
    status: 503,
    body: { error: 'service-unavailable', retryAfterSeconds: 5 },
  });
  expect(await recordsOf(admin)).toEqual(records);
  restoring.close();
  expect((await save(admin, meal)).status).toBe(200);
});

it('does not commit what was planned before a restore ended', async () => {
  const folder = temporaryFolder();
  const [serving, restoring] = [openHomeDatabase(folder), openHomeDatabase(folder)];
  const committed = sqliteRecordStore(serving).commit('a', 0, { seq: 1, persons: [], erasing: null }, []);
  restoring.exec("UPDATE server SET id = 'restored'").close();
  expect(await committed).toBe(false);
  serving.close();
});

it('changes nothing for a bad file', async () => {
  const { admin, dataFolder, file, records } = await backedUpServer();
  const { epoch } = (await sync(admin)).body;
  const bytes = readFileSync(file);
  const text = gunzipSync(bytes).toString();
  const header = JSON.parse(text.split('\n')[0]!);
  const withHeader = (fields: object) => gzipSync(`${JSON.stringify({ ...header, ...fields })}\n`);

  for (const [content, message] of [
    ['', /empty|damaged/],
    ['day,carbs\n', /damaged/],
    [bytes.subarray(0, -4), /damaged/],
    [gzipSync(''), /is empty/],
    [gzipSync('{"meals":[]}'), /not a backup/],
    [gzipSync(text.replace('"totalCarbs":45', '"totalCarbs":-1')), /on line \d+/],
    [withHeader({ version: 2 }), /newer/],
    [withHeader({ accounts: [] }), /no account/],
    [withHeader({ accounts: [header.accounts[0], header.accounts[0]] }), /UNIQUE/],
  ] as const) {
    writeFileSync(file, content);
    await expect(restoreHome(dataFolder, file)).rejects.toThrow(message);
  }
  await expect(restoreHome(dataFolder, `${file}.missing`)).rejects.toThrow('ENOENT');
  expect((await sync(admin, { epoch })).body.type).toBe('page');
  expect(await recordsOf(admin)).toEqual(records);
});

it('neither backs up a mistyped folder nor writes over the database', async () => {
  const folder = temporaryFolder();
  await expect(backUpHome(join(folder, 'typo'), join(folder, 'file'))).rejects.toThrow(
    'holds no server data',
  );
  expect(existsSync(join(folder, 'typo'))).toBe(false);
  await expect(backUpHome(folder, databasePath(folder))).rejects.toThrow('the database itself');
  await expect(backUpHome(folder, join(folder, 'session-secret'))).rejects.toThrow('secret');
});
