import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { simulate } from '../../../../sim/simulate';
import { describeRollbacks } from '../../../../sim/test/rollback-stories';
import { describeRecordStore } from '../api/sync/test/record-store-contract';
import { appwriteRecordStore } from './appwrite-record-store';
import { appwriteClient } from './cloud-settings';
import { deployTables } from './deploy/deploy-tables';
import { DATABASE_ID } from './layout';
import { startAppwrite } from './test/appwrite/appwrite-double';
import { fail } from './test/appwrite/project';

const head = (seq) => ({ seq, persons: [], erasing: null });
const row = (id, seq) => ({ key: `meal:${id}`, seq, entry: { id } });
const ALL = { after: 0, before: 1000, order: 'oldest', limit: 500 };

let appwrite, client;
beforeAll(async () => {
  appwrite = await startAppwrite();
  client = appwriteClient(appwrite).setKey(appwrite.key);
  await deployTables(client);
});
afterAll(() => appwrite.close());

async function openStore() {
  for (const table of appwrite.project.databases.get(DATABASE_ID).tables.values()) table.rows.clear();
  return appwriteRecordStore(client);
}

describeRecordStore("Appwrite's double", openStore);
describeRollbacks("Appwrite's double", openStore);

describe.each([0, 1])('from number %i', (from) => {
  test.each([
    ['staging', /^POST .*operations$/],
    ['committing', /^PATCH .*transactions/],
  ])('an execution that is overtaken just before %s writes nothing', async (_, call) => {
    const store = await openStore();
    if (from > 0) await store.commit('ann', 0, head(1), []);
    // The rival ends on another number, so the two new heads do not share an id.
    const before = () => store.commit('ann', from, head(from + 2), [row('rival', from + 2)]);
    appwrite.intercept(call, { before });
    expect(await store.commit('ann', from, head(from + 1), [row('late', from + 1)])).toBe(false);
    expect(await store.range('ann', ALL)).toEqual([row('rival', from + 2)]);
    expect(await store.head('ann')).toEqual(head(from + 2));
  });
});

test('a commit whose reply is lost is an error, since it may have been written', async () => {
  const store = await openStore();
  appwrite.intercept(/^PATCH .*transactions/, { after: () => fail(504, 'general_unknown') });
  await expect(store.commit('ann', 0, head(1), [row('a', 1)])).rejects.toMatchObject({ code: 504 });
  expect(await store.range('ann', ALL)).toEqual([row('a', 1)]);
});

test('a commit larger than one request to Appwrite is still all or nothing', async () => {
  const store = await openStore();
  const rows = Array.from({ length: 14 }, (_, n) => ({
    ...row(n, n + 1),
    entry: { note: 'x'.repeat(900_000) },
  }));
  appwrite.intercept(/^POST .*operations$/, { skip: 3, before: () => fail(503, 'general_unknown') });
  await expect(store.commit('ann', 0, head(14), rows)).rejects.toMatchObject({ code: 503 });
  expect(await store.range('ann', ALL)).toEqual([]);
  expect(await store.commit('ann', 0, head(14), rows)).toBe(true);
});

test('the sync simulation loses, doubles and leaks nothing', async () => {
  const clean = { runs: 12, lost: 0, doubled: 0, diverged: 0, leaked: 0 };
  expect(await simulate({ seed: 1, runs: clean.runs, openStore })).toEqual(clean);
});

const {
  LIVE_APPWRITE_ENDPOINT: endpoint,
  LIVE_APPWRITE_PROJECT: projectId,
  LIVE_APPWRITE_KEY: key,
} = process.env;

// The contract makes owners of its own and erases them, so it leaves a project's diaries alone.
describe.runIf(endpoint && projectId && key)('with LIVE_APPWRITE_ENDPOINT, _PROJECT and _KEY', () => {
  const live = () => appwriteClient({ endpoint, projectId }).setKey(key);
  beforeAll(() => deployTables(live()), 20 * 60_000);
  describeRecordStore('a live Appwrite project', async () => appwriteRecordStore(live()));
});
