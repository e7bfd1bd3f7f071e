import { foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { jsonBytes } from '@carb-diary/core/records/record-size';
import { startSyncLoop } from '@carb-diary/replica/sync-loop';
import { testReplica } from '@carb-diary/replica/test/test-replica';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { expect, it, onTestFinished } from 'vitest';
import { deploy } from '../../cloud/deploy/deploy';
import { buildFunction } from '../../cloud/test/function-build';
import { startCloud } from '../../cloud/test/test-cloud';
import { openDatabase } from '../../home/database';
import { settingsFromEnvironment } from '../../home/environment';
import { sqliteRecordStore } from '../../home/sqlite-record-store';
import { entryOf, recordsOf, save } from '../../test/diary-client';
import { startWithAdmin } from '../../test/test-server';
import { eraseStep } from './cascade';
import { pushEntries } from './push';
import { QUOTA_BYTES, quotaFrom } from './quota';
import { entriesOf } from './record-backup';

const ONE_MEGABYTE = { CARB_DIARY_QUOTA_MB: '1' };
const heavyMeals = (personId: string, count: number) =>
  Array.from({ length: count }, (_, n) =>
    sampleMeal({ id: `${personId}${n}`, personId, padding: 'x'.repeat(100_000) }),
  );

function deletionOf(record) {
  const versions = [{ writer: 'phone', counter: 2, updatedAt: record.updatedAt, record: null }];
  return { ...entryOf(record), seen: { phone: 2 }, versions };
}

const HOSTS = {
  async home() {
    const { admin, addMember } = await startWithAdmin({
      quotaBytes: settingsFromEnvironment(ONE_MEGABYTE).quotaBytes,
    });
    return [admin, await addMember()];
  },
  async cloud() {
    const cloud = await startCloud();
    onTestFinished(() => cloud.close());
    await deploy({ ...cloud.environment, ...ONE_MEGABYTE }, await buildFunction(), () => {});
    return [await cloud.admin(), await cloud.newMember()];
  },
};

it.each(Object.keys(HOSTS))(
  '%s: a full account keeps its changes on the device, and can make room',
  async (host) => {
    const [other, member] = await HOSTS[host]();
    const replica = await testReplica();
    const loop = await startSyncLoop({
      replica,
      accountId: member.id,
      transport: member.api,
      setTimer: () => () => {},
    });
    async function write(writes) {
      await replica.write(writes);
      await loop.syncNow();
      return replica.outbox.refused();
    }
    const put = (...records) => write(records.map((restore) => ({ restore })));
    const [lea, tom] = [samplePerson(), samplePerson({ id: 'tom' })];

    expect(await put(lea, tom, ...heavyMeals('tom', 9))).toEqual([]);
    const refused = await put(...heavyMeals('lea', 3));
    expect(refused.map(({ refusal }) => refusal.reason)).toEqual(['quota', 'quota', 'quota']);
    expect(await replica.outbox.count()).toEqual({ meals: 3, others: 0 });
    expect((await save(other, lea, ...heavyMeals('lea', 3))).body.refused).toEqual({});

    await write([{ remove: tom }]);
    await replica.outbox.retry(refused[0]);
    await loop.syncNow();
    expect(await replica.outbox.count()).toEqual({ meals: 0, others: 0 });
    expect((await recordsOf(member)).lea2).toMatchObject({ personId: 'lea' });
  },
);

it('counts exactly what is stored, through edits, deletions and the erasing of a person', async () => {
  const store = sqliteRecordStore(openDatabase(':memory:'));
  const meals = heavyMeals('lea', 3);
  const steps = [
    [samplePerson(), ...meals].map((each) => entryOf(each)),
    [entryOf(meals[0], 'tablet'), deletionOf(meals[1])],
    [deletionOf(samplePerson())],
  ];
  for (const changes of steps) {
    await pushEntries(store, 'ann', changes);
    while (await eraseStep(store, 'ann'));
    let bytes = 0;
    for await (const entry of entriesOf(store, 'ann')) bytes += jsonBytes(entry);
    expect((await store.head('ann')).bytes).toBe(bytes);
  }
});

it('takes deletions far over the quota, but not a flood of them for records that never were', async () => {
  const store = sqliteRecordStore(openDatabase(':memory:'));
  const meals = heavyMeals('lea', 3);
  const limit = { quotaBytes: 10_000 };
  await pushEntries(
    store,
    'ann',
    [samplePerson(), ...meals].map((each) => entryOf(each)),
    { ...limit, fromBackup: true },
  );
  expect(await pushEntries(store, 'ann', [deletionOf(meals[0]), deletionOf(samplePerson())], limit)).toEqual(
    {},
  );

  const flood = Array.from({ length: 200 }, (_, n) => deletionOf(sampleMeal({ id: `m${n}` })));
  await pushEntries(store, 'bob', flood, limit);
  expect((await store.head('bob')).bytes).toSatisfy((bytes) => bytes > 10_000 && bytes <= 11_000);
});

it('holds twenty years of eight persons several times over, and refuses a setting that is no size', () => {
  const food = sampleFood({ id: crypto.randomUUID(), name: 'Pasta, wholemeal, cooked, unsalted' });
  const item = foodItem(crypto.randomUUID(), snapshotOf(food), { measure: UNIT_MEASURE, count: 150 }, false);
  const meal = sampleMeal({ id: crypto.randomUUID(), items: Array.from({ length: 5 }, () => item) });
  const mealAndItsDraft = jsonBytes(entryOf(meal)) + jsonBytes(deletionOf(meal));
  expect(20 * 365 * 8 * 5 * mealAndItsDraft * 4).toBeLessThan(QUOTA_BYTES);
  expect(quotaFrom({})).toBe(QUOTA_BYTES);
  for (const value of ['0', 'lots'])
    expect(() => quotaFrom({ CARB_DIARY_QUOTA_MB: value })).toThrow('CARB_DIARY_QUOTA_MB');
});
