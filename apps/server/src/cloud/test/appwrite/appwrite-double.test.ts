import { Account, Query, TablesDB, Users } from 'node-appwrite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { appwriteClient } from '../../cloud-settings';
import { deployTables } from '../../deploy/deploy-tables';
import { DATABASE_ID } from '../../layout';
import { startAppwrite } from './appwrite-double';
import { departures, hasOpenApi } from './openapi';

// The other tests prove little unless the double is as awkward as Appwrite.

const at = { databaseId: DATABASE_ID, tableId: 'server' };
const data = { serverId: 'a' };
let appwrite, client, database, guest;
beforeAll(async () => {
  appwrite = await startAppwrite();
  client = appwriteClient(appwrite).setKey(appwrite.key);
  await deployTables(client);
  [database, guest] = [new TablesDB(client), new TablesDB(appwriteClient(appwrite))];
  await database.createRows({
    ...at,
    rows: Array.from({ length: 30 }, (_, n) => ({ ...data, $id: `r${n}` })),
  });
});
afterAll(() => appwrite.close());

const refusal = (call) => call.then(null, ({ code, type }) => `${code} ${type}`);

test('a page has 25 rows, and a cursor dies with its row', async () => {
  expect((await database.listRows(at)).rows).toHaveLength(25);
  const after = () => database.listRows({ ...at, queries: [Query.cursorAfter('r27')] });
  expect((await after()).rows).toHaveLength(2);
  await database.deleteRow({ ...at, rowId: 'r27' });
  expect(await refusal(after())).toBe('400 general_cursor_not_found');
});

test.each([
  ['meal:1', '400 general_argument_invalid'],
  ['-1', '400 general_argument_invalid'],
  ['x'.repeat(37), '400 general_argument_invalid'],
  ['R1', '409 row_already_exists'],
])('the id %s is refused with %s', async (rowId, expected) => {
  expect(await refusal(database.createRow({ ...at, rowId, data }))).toBe(expected);
});

test('what is forbidden is an empty list, a 404 or a 401, and then a 429', async () => {
  expect((await guest.listRows(at)).rows).toEqual([]);
  expect(await refusal(guest.getRow({ ...at, rowId: 'r1' }))).toBe('404 row_not_found');
  const remove = () => refusal(guest.deleteRow({ ...at, rowId: 'r1' }));
  for (let count = 0; count < 60; count += 1) expect(await remove()).toBe('401 user_unauthorized');
  expect(await remove()).toBe('429 general_rate_limit_exceeded');
});

test('a transaction notices a change made after staging, but not one made after a read', async () => {
  const change = () => database.updateRow({ ...at, rowId: 'r2', data: { serverId: 'b' } });
  const stage = async (count = 1) => {
    const { $id: transactionId } = await database.createTransaction();
    const operations = Array(count).fill({ ...at, action: 'update', rowId: 'r2', data });
    await database.createOperations({ transactionId, operations });
    return () => database.updateTransaction({ transactionId, commit: true });
  };
  const overtaken = await stage();
  await change();
  expect(await refusal(overtaken())).toBe('409 transaction_conflict');
  expect(await (await stage())()).toMatchObject({ status: 'committed' });
  expect(await refusal(stage(101))).toBe('400 transaction_limit_exceeded');
});

test("a token works once, and the session's secret is not in the reply", async () => {
  const users = new Users(client);
  await users.create({ userId: 'ann' });
  const { userId, secret } = await users.createToken({ userId: 'ann' });
  const open = () => new Account(appwriteClient(appwrite)).createSession({ userId, secret });
  expect(await open()).toMatchObject({ userId, secret: '' });
  expect(await refusal(open())).toBe('401 user_invalid_token');
});

test('traffic that departs from the OpenAPI files is noticed', ({ skip }) => {
  skip(!hasOpenApi, "Appwrite's OpenAPI files are not in the reference data");
  const call = { withKey: true, method: 'POST', path: '/users/ann/tokens', query: [], status: 201 };
  expect(departures({ ...call, body: { length: '64', ttl: 60 }, reply: {} })).toEqual([
    'unknown parameter ttl',
    expect.stringContaining('length must be integer'),
    expect.stringContaining("required property '$id'"),
  ]);
  expect(departures({ ...call, withKey: false, body: {} })).toEqual(['no such operation']);
});
