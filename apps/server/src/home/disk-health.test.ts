import { startSyncLoop } from '@carb-diary/replica/sync-loop';
import { testReplica } from '@carb-diary/replica/test/test-replica';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { statfs } from 'node:fs/promises';
import { afterEach, expect, it, vi } from 'vitest';
import { recordsOf, save } from '../test/diary-client';
import { startServer, startWithAdmin } from '../test/test-server';
import { DAY, MINUTE } from './auth/durations';
import { openHomeDatabase } from './database';

vi.mock('node:fs/promises', { spy: true });
vi.mock('./database', { spy: true });
afterEach(() => vi.useRealTimers());

const FULL = { status: 507, body: { error: 'server-full' } };
const health = (client) => client.api({ method: 'GET', path: '/api/health' });
const serverDatabase = () => vi.mocked(openHomeDatabase).mock.results.at(-1)!.value;

it('fails the health check when little space is left, and not when the size is unknown', async () => {
  const { client } = await startServer();
  for (const [disk, status] of [
    [{ blocks: 1e6, bavail: 100 }, 507],
    [{ blocks: 1e6, bavail: 1e5 }, 200],
    [{ blocks: 0, bavail: 0 }, 200],
  ] as const) {
    vi.mocked(statfs).mockResolvedValueOnce({ bsize: 4096, ...disk });
    expect((await health(client)).status).toBe(status);
  }
});

it('tells devices that the disk is full, and takes what they kept once there is room', async () => {
  const { client, admin } = await startWithAdmin();
  await save(admin, samplePerson());
  // SQLite then fails just as it does on a full disk.
  serverDatabase().pragma('max_page_count = 1');
  const replica = await testReplica();
  const meals = Array.from({ length: 80 }, (_, n) => sampleMeal({ id: `m${n}`, note: 'x'.repeat(2000) }));
  await replica.write(meals.map((restore) => ({ restore })));
  const loop = await startSyncLoop({
    replica,
    accountId: admin.id,
    transport: admin.api,
    setTimer: () => () => {},
  });

  expect((await loop.syncNow()).status).toBe('server-full');
  expect(await replica.outbox.count()).toEqual({ meals: 80, others: 0 });
  expect(await health(client)).toEqual(FULL);

  serverDatabase().pragma('max_page_count = 100000');
  expect((await loop.syncNow()).status).toBe('idle');
  expect(Object.keys(await recordsOf(admin))).toHaveLength(81);
  vi.setSystemTime(Date.now() + 2 * MINUTE);
  expect((await health(client)).status).toBe(200);
});

it('lets a device read the diary when its session cannot be renewed', async () => {
  const { admin } = await startWithAdmin();
  await save(admin, samplePerson());
  const database = serverDatabase();
  database.exec(`CREATE TABLE filler (bytes);
    CREATE TRIGGER grow AFTER UPDATE ON sessions BEGIN INSERT INTO filler VALUES (zeroblob(1000000)); END`);
  database.pragma('max_page_count = 1');
  vi.setSystemTime(Date.now() + 2 * DAY);
  expect(await recordsOf(admin)).toEqual({ lea: samplePerson() });
});
