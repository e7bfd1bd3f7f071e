import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RECORD_KINDS } from '@carb-diary/core/records/record';
import { recordProblem } from '@carb-diary/core/records/record-schemas';
import { openReplica } from '@carb-diary/replica/open-replica';
import { roundTrip } from '@carb-diary/replica/round-trip';
import { nodeDriver } from '@carb-diary/replica/test/node-driver';
import { undoImport } from '@carb-diary/transfer/import/apply';
import { pastImports } from '@carb-diary/transfer/import/history';
import { diaryWith, everything, importInto } from '@carb-diary/transfer/test/importing';
import Sqlite from 'better-sqlite3';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { restoreHome } from '../../apps/server/src/home/home-backup';
import { recordsOf } from '../../apps/server/src/test/diary-client';
import { PASSWORD, submit } from '../../apps/server/src/test/home-client';
import { startServer, temporaryFolder } from '../../apps/server/src/test/test-server';

const pathOf = (name) => join(import.meta.dirname, 'fixtures/d120cb8', name);
const textOf = (name) => readFileSync(pathOf(name), 'utf8');
const released = JSON.parse(textOf('expected.json'));
const ofKind = (kind) => released.device.filter((record) => record.kind === kind);

beforeEach(
  () => void vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(released.writtenAt) + 3_600_000 }),
);
afterEach(() => void vi.useRealTimers());

function openDevice() {
  return openReplica(nodeDriver(new Sqlite(':memory:').exec(textOf('device.sql'))), { newId: randomUUID });
}

function serverFolder() {
  const folder = temporaryFolder();
  cpSync(pathOf('server'), folder, { recursive: true });
  new Sqlite(join(folder, 'carb-diary.sqlite')).exec(textOf('server.sql')).close();
  return folder;
}

/** A device that signed in before the upgrade. */
const stillSignedIn = (client, user) => ({ ...user, api: (request) => client.api(request, user.token) });

async function syncFully(replica, { id, api }) {
  for (let more = true; more;) {
    const result = await roundTrip(replica.exchange, id, api);
    expect(result).toHaveProperty('more');
    more = result.more;
  }
}

async function expectPasswordsAndDiaries(client) {
  for (const user of [released.admin, released.member]) {
    const device = await client.signIn(user);
    expect(device).toMatchObject({ account: user.account, diarySecret: user.diarySecret });
    expect(await recordsOf(device)).toEqual(user.records);
  }
  await expect(client.signIn({ ...released.member, password: 'another passphrase' })).rejects.toThrow();
}

/** The unsent meal reaches the server, and the device loses nothing. */
async function expectDeviceToCarryOn(member) {
  const replica = await openDevice();
  await syncFully(replica, member);
  expect(await replica.outbox.count()).toEqual({ meals: 0, others: 0 });
  expect(await everything(replica)).toEqual(released.device);
  expect(await replica.conflicts.list()).toHaveLength(1);
  expect(await recordsOf(member)).toEqual({
    ...released.member.records,
    unsent: ofKind('meal').find(({ id }) => id === 'unsent'),
  });
}

describe('a device database', () => {
  it('has every record, and each passes today’s checks', async () => {
    const records = await everything(await openDevice());
    expect(records).toEqual(released.device);
    expect(RECORD_KINDS.filter((kind) => ofKind(kind).length > 0)).toEqual([
      'person',
      'food',
      'meal',
      'draft',
    ]);
    expect(records.map(recordProblem).filter(Boolean)).toEqual([]);
  });

  it('has its totals, search, draft, deletions, conflict and unsent meal', async () => {
    const replica = await openDevice();
    expect(await replica.persons()).toMatchObject([
      { name: 'Léa', school: { year: 'CM1' } },
      { name: 'Tom' },
    ]);
    // Breakfast 21.8, lunch 68.4, a hypo treatment 20 and dinner 61.
    expect(await replica.dayTotals('lea', '2026-06-01', '2026-06-30')).toEqual([
      { day: '2026-06-12', carbs: 171.2 },
    ]);
    expect(await replica.searchMeals('lea', ({ words }) => words.includes('crepe'), 9)).toMatchObject([
      { id: 'lunch' },
    ]);
    expect(await replica.drafts('tom')).toMatchObject([{ line: '2 tranches de pain' }]);
    expect((await replica.lookup('meal', ['deleted'])).get('deleted')).toBe('removed');
    expect((await replica.lookup('person', ['guest'])).get('guest')).toBe('removed');
    expect(await replica.outbox.pendingIds('meal')).toEqual(['unsent']);
    const choices = [
      { mine: true, record: { totalCarbs: 20 } },
      { mine: false, record: { totalCarbs: 10 } },
    ];
    expect(await replica.conflicts.list()).toMatchObject([{ id: 'hypo', choices }]);
  });

  it('can still undo its import', async () => {
    const replica = await openDevice();
    const imports = await pastImports(replica);
    expect(imports).toMatchObject([{ source: 'cronometer', meals: 5, state: 'done' }]);
    await undoImport(imports[0], replica);
    expect(await everything(replica)).toEqual(released.device.filter(({ importId }) => !importId));
  });
});

describe('a server folder', () => {
  it('keeps its sessions, passwords, diaries and food table', async () => {
    const { client, setUpLink } = await startServer({ dataFolder: serverFolder() });
    expect(setUpLink).toBeNull();
    const [admin, member] = [released.admin, released.member].map((user) => stillSignedIn(client, user));
    expect(await recordsOf(admin)).toEqual(admin.records);
    expect(await recordsOf(member)).toEqual(member.records);
    await expectPasswordsAndDiaries(client);
    const get = async (path) => (await member.api({ method: 'GET', path })).body;
    expect(await get('/api/tables')).toMatchObject(released.tables);
    expect(await get('/api/tables/ciqual')).toMatchObject(JSON.parse(textOf('server/ciqual.json')));
  });

  it('honours an open invitation', async () => {
    const { client, url } = await startServer({ dataFolder: serverFolder() });
    const { email, link } = released.invited;
    await submit(url + link, { password: PASSWORD });
    expect(await client.signIn({ email, password: PASSWORD })).toMatchObject({ email });
  });

  it('syncs with its device where they left off', async () => {
    const { client } = await startServer({ dataFolder: serverFolder() });
    await expectDeviceToCarryOn(stillSignedIn(client, released.member));
  });
});

it('a server backup restores its accounts, passwords and diaries', async () => {
  const dataFolder = temporaryFolder();
  expect(await restoreHome(dataFolder, pathOf('server.backup'))).toMatchObject({ accounts: 3, records: 22 });
  const { client } = await startServer({ dataFolder });
  await expectPasswordsAndDiaries(client);
  await expectDeviceToCarryOn(await client.signIn(released.member));
});

it('an app backup restores every record of the account’s own', async () => {
  const replica = await diaryWith();
  const { plan } = await importInto(replica, readFileSync(pathOf('app-backup.json')));
  expect(plan.problems).toEqual([]);
  // A restored meal is marked with the import that brought it.
  const unmarked = ({ importId, ...record }) => record;
  const own = released.device.filter(({ scope }) => scope !== 'shared');
  expect((await everything(replica)).map(unmarked)).toEqual(own.map(unmarked));
});

it.each(['en', 'fr'])(
  'a CSV export in %s brings back every meal with its amounts and labels',
  async (language) => {
    const replica = await diaryWith(...ofKind('person'));
    const { plan } = await importInto(replica, readFileSync(pathOf(`diary-${language}.csv`)));
    expect(plan.problems).toEqual([]);
    const content = ({ updatedAt, importId, deviceId, items, ...meal }) => ({
      ...meal,
      items: items.map(({ id, ...item }) => item),
    });
    expect((await replica.page('meal', null, 99)).map(content)).toEqual(ofKind('meal').map(content));
  },
);
