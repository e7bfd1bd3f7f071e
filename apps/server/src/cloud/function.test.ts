import { ACCOUNT_PATHS, userActionPath } from '@carb-diary/core/api/account-api';
import { directItem } from '@carb-diary/core/counting/items';
import { LIMITS } from '@carb-diary/core/records/limits';
import { PACK_FORMAT } from '@carb-diary/foods/tables/pack';
import { TABLE_PATHS } from '@carb-diary/foods/tables/shared-table';
import { RELEASED } from '@carb-diary/foods/test/released-pack';
import { startSyncLoop } from '@carb-diary/replica/sync-loop';
import { testReplica } from '@carb-diary/replica/test/test-replica';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { TablesDB } from 'node-appwrite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { entryOf, recordsOf, save, sync } from '../test/diary-client';
import { deploy } from './deploy/deploy';
import { DATABASE_ID, TABLES } from './layout';
import { fail } from './test/appwrite/project';
import { buildFunction } from './test/function-build';
import { ADMIN_EMAIL, startCloud } from './test/test-cloud';

const build = await buildFunction();
let cloud, admin;
beforeAll(async () => {
  cloud = await startCloud();
  await deploy(cloud.environment, build, () => {});
  admin = await cloud.admin();
});
afterAll(() => cloud.close());

const post = (user, path, body = {}) => user.api({ method: 'POST', path, body });
const ownAccount = (user) => user.api({ method: 'GET', path: ACCOUNT_PATHS.account });
const at = (tableId) => ({ databaseId: DATABASE_ID, tableId });
const readDirectly = async ({ client }, tableId) => (await new TablesDB(client).listRows(at(tableId))).rows;
const storedText = ({ id }) => {
  const rows = [...cloud.appwrite.project.databases.get(DATABASE_ID).tables.get('records').rows.values()];
  return rows.flatMap(({ owner, entry }) => (owner === id ? entry : [])).join();
};

/** A real replica that syncs only when asked. */
async function deviceOf(user) {
  const replica = await testReplica();
  const loop = await startSyncLoop({
    replica,
    accountId: user.id,
    transport: user.api,
    setTimer: () => () => {},
  });
  await loop.syncNow();
  return { replica, loop };
}

describe('accounts', () => {
  test("a WorkOS user who is not on our list is refused, as is an address that isn't verified", async () => {
    const { userManagement } = cloud.workos;
    const stranger = await userManagement.createUser({ email: 'stranger@example.test', emailVerified: true });
    const unverified = await cloud.invite({ emailVerified: false });
    const lookalike = await userManagement.createUser({ email: 'admín@example.test', emailVerified: true });
    for (const { id, email } of [stranger, unverified, lookalike]) {
      expect(await cloud.trySignIn(email)).toEqual({ status: 403, body: { error: 'sign-in-not-allowed' } });
      expect(cloud.appwrite.project.users.has(id)).toBe(false);
    }
  });

  test('the Appwrite user has the id of the WorkOS user, on every device', async () => {
    const { id, email } = await cloud.invite();
    expect([(await cloud.signIn(email)).userId, (await cloud.signIn(email)).userId]).toEqual([id, id]);
  });

  test('an address is added once, and not at all when WorkOS fails', async () => {
    const add = (email) =>
      post(admin, ACCOUNT_PATHS.users, { email, displayName: 'B', role: 'member', language: 'fr' });
    expect((await add(ADMIN_EMAIL)).body.error).toBe('email-taken');
    cloud.workos.emulator.addErrorHook({
      method: 'POST',
      path: '/user_management/invitations',
      status: 500,
      count: 1,
    });
    expect((await add('bea@example.test')).body.error).toBe('service-unavailable');
    expect((await add('bea@example.test')).body.invitation.delivery).toBe('email');
  });

  test('deactivating takes effect at the next request, and reactivating asks for a new sign-in', async () => {
    const member = await cloud.newMember();
    await save(member, samplePerson());
    await post(admin, userActionPath(member.id, 'deactivate'));
    expect(await sync(member)).toEqual({ status: 403, body: { error: 'account-disabled' } });
    expect(await readDirectly(member, 'records')).toEqual([]);
    expect(await cloud.trySignIn(member.email)).toEqual({ status: 403, body: { error: 'account-disabled' } });

    await post(admin, userActionPath(member.id, 'reactivate'));
    expect((await ownAccount(member)).status).toBe(401);
    expect(await recordsOf(await cloud.signIn(member.email))).toHaveProperty('lea');
  });

  test('deleting an account leaves nothing in either service, even if the first try fails', async () => {
    const member = await cloud.newMember();
    await save(member, ...Array.from({ length: 150 }, (_, n) => sampleMeal({ id: `m${n}` })));
    const erase = () => post(member, ACCOUNT_PATHS.deleteAccount, { confirmation: member.email });
    cloud.appwrite.intercept(/^DELETE .*records\/rows$/, {
      skip: 1,
      before: () => fail(503, 'general_unknown'),
    });
    expect([(await erase()).status, (await erase()).status]).toEqual([500, 200]);
    expect(storedText(member)).toBe('');
    expect(cloud.appwrite.project.users.has(member.userId)).toBe(false);
    expect((await cloud.workos.userManagement.listUsers({ email: member.email })).data).toEqual([]);
  });
});

describe('data', () => {
  test('the largest meal fits a row, and stays out of the logs', async () => {
    const member = await cloud.newMember();
    const name = 'é'.repeat(LIMITS.tableFoodName);
    const items = Array.from({ length: LIMITS.itemsPerMeal }, (_, n) => ({
      ...directItem(`i${n}`, 1),
      name,
    }));
    const meal = sampleMeal({ items, note: '鍋'.repeat(LIMITS.note), fromNewerApp: 'x'.repeat(80_000) });
    expect((await save(member, meal)).body.refused).toEqual({});
    expect(await recordsOf(member)).toMatchObject({ lunch: meal });
    expect(cloud.appwrite.logs.join()).not.toMatch(/鍋|éé|@example/);
  });

  test('without the Function, a member reads their own rows and shared foods, and writes nothing', async () => {
    const member = await cloud.newMember();
    await save(member, samplePerson());
    await save(admin, samplePerson({ id: 'tom' }), sampleFood({ scope: 'shared' }));
    const rows = await readDirectly(member, 'records');
    expect(rows.map(({ key }) => key).sort()).toEqual(['person:lea', 'shared:granola']);

    const database = new TablesDB(member.client);
    const refused = { type: 'user_unauthorized' };
    for (const { $id: rowId } of rows) {
      await expect(database.updateRow({ ...at('records'), rowId, data: { seq: 9 } })).rejects.toMatchObject(
        refused,
      );
      await expect(database.deleteRow({ ...at('records'), rowId })).rejects.toMatchObject(refused);
    }
    for (const tableId of Object.keys(TABLES)) {
      await expect(database.createRow({ ...at(tableId), rowId: 'x', data: {} })).rejects.toMatchObject(
        refused,
      );
      if (tableId !== 'records') expect(await readDirectly(member, tableId)).toEqual([]);
    }
  });

  test('executions that run at once lose nothing', async () => {
    const member = await cloud.newMember();
    const meals = Array.from({ length: 8 }, (_, n) => sampleMeal({ id: `m${n}` }));
    await Promise.all(meals.map((meal) => save(member, meal)));
    expect(Object.values(await recordsOf(member))).toEqual(expect.arrayContaining(meals));
  });

  test("a large import and a person's cascade span executions, and resume after a failure", async () => {
    const member = await cloud.newMember();
    const { replica, loop } = await deviceOf(member);
    async function writeThroughFailure(writes) {
      const after = () => fail(408, 'general_server_error');
      cloud.appwrite.intercept(/^PATCH .*transactions/, { skip: 4, after });
      await replica.write(writes);
      await loop.syncNow();
      expect((await loop.syncNow()).status).toBe('idle');
    }
    const meals = Array.from({ length: 700 }, (_, n) => sampleMeal({ id: `m${n}`, note: 'pancakes' }));
    await writeThroughFailure([samplePerson(), ...meals].map((put) => ({ put })));
    expect(await (await deviceOf(member)).replica.countMeals('lea')).toBe(700);
    await writeThroughFailure([{ remove: { kind: 'person', id: 'lea' } }]);
    expect(storedText(member)).not.toMatch(/pancakes|Léa/);
  });

  test("downloads Ciqual, and takes an administrator's table in its place", async () => {
    const get = async (path) => (await admin.api({ method: 'GET', path })).body;
    expect(await get(TABLE_PATHS.status)).toMatchObject({ ciqual: null });
    const { body: downloaded } = await post(admin, TABLE_PATHS.download('ciqual'));
    expect(await get(TABLE_PATHS.status)).toMatchObject({ ciqual: downloaded.version });
    for (const name of ['Pomme', 'Poire']) {
      const columns = { ids: ['ciqual-1'], names: [name], categories: '2', otherCarbs: [0], costs: [0] };
      const body = {
        ...columns,
        format: PACK_FORMAT,
        edition: '2025',
        language: 'fr',
        figures: ['50|12||||||'],
      };
      const put = await admin.api({ method: 'PUT', path: TABLE_PATHS.pack('ciqual'), body });
      expect(await get(TABLE_PATHS.status)).toMatchObject(put.body);
      expect(await get(TABLE_PATHS.pack('ciqual'))).toMatchObject({ names: [name] });
    }

    // The row as the first release wrote it.
    const { version, pack } = RELEASED;
    const { rows } = cloud.appwrite.project.databases.get(DATABASE_ID).tables.get('packs');
    Object.assign(rows.get('ciqual'), { version, pack: JSON.stringify(pack) });
    expect(await get(TABLE_PATHS.status)).toMatchObject({ ciqual: version });
    expect(await get('/api/tables/ciqual')).toEqual(pack);
  });
});

test("an instance remembers a guest's requests, and holds them against no one else", async () => {
  const ask = async (address) => {
    const headers = { 'X-Forwarded-For': address };
    return (await fetch(cloud.origin + ACCOUNT_PATHS.server, { headers })).status;
  };
  expect(await Promise.all(Array.from({ length: 130 }, () => ask('192.0.2.1')))).toContain(429);
  expect(await ask('192.0.2.2')).toBe(200);
});

test('a barcode is looked up for members only', async () => {
  const scan = { barcode: '3017620422003', language: 'en' };
  cloud.barcodes.upcitemdb.set(scan.barcode, {
    ean: scan.barcode,
    title: 'Hazelnut spread',
    brand: 'Sample',
  });
  expect((await post({ api: cloud.guest }, '/api/lookup', scan)).status).toBe(401);
  expect((await post(admin, '/api/lookup', scan)).body.product.food.name).toBe('Hazelnut spread');
});

test('what each step is billed, as the manual gives it', async () => {
  const { usage } = cloud.appwrite.project;
  async function billed(step) {
    Object.assign(usage, { executions: 0, reads: 0, writes: 0 });
    await step();
    return { ...usage };
  }
  const member = await cloud.newMember();
  await save(member, samplePerson());
  const { cursors } = (await sync(member)).body;
  const changes = [entryOf(sampleMeal())];
  expect({
    poll: await billed(() => sync(member, { cursors })),
    save: await billed(() => sync(member, { cursors, changes })),
    receive: await billed(() => sync(member, { cursors })),
    start: await billed(async () => {
      for (const path of [ACCOUNT_PATHS.account, ACCOUNT_PATHS.server, TABLE_PATHS.status]) {
        await member.api({ method: 'GET', path });
      }
    }),
  }).toEqual({
    poll: { executions: 1, reads: 3, writes: 0 },
    save: { executions: 1, reads: 8, writes: 3 },
    receive: { executions: 1, reads: 5, writes: 0 },
    start: { executions: 3, reads: 3, writes: 0 },
  });
});
