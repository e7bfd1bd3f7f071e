import { itemsIfEaten, mealOfPlan } from '@carb-diary/core/records/planning';
import { moveDiary } from '@carb-diary/replica/move-diary';
import { openReplica } from '@carb-diary/replica/open-replica';
import { deletePerson, mergeWrites } from '@carb-diary/replica/person-changes';
import { nodeDriver } from '@carb-diary/replica/test/node-driver';
import { testReplica } from '@carb-diary/replica/test/test-replica';
import { samplePerson, samplePlan } from '@carb-diary/samples/records';
import { backupEntries, isBackupEntry } from '@carb-diary/server/api/sync/record-backup';
import { backupOfAccount } from '@carb-diary/transfer/backup/write-backup';
import { diaryWith, importInto } from '@carb-diary/transfer/test/importing';
import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeEach, expect, it } from 'vitest';
import { memoryStore, openServer } from './server';
import { openPhone, syncInTurn } from './test/phone';

const DAY = '2026-06-12';
const plan = samplePlan();
const plansOf = (replica, personId = 'lea') => replica.plans(personId, DAY, DAY);
let store, server, mum, dad;

async function stored() {
  const lines = [];
  for await (const line of backupEntries(store)) if (line.entry.kind === 'plan') lines.push(line);
  return lines;
}

function confirm(phone, name, share, at) {
  return phone.put(mealOfPlan(plan, itemsIfEaten(plan, share), { id: name, name }, new Date(at)));
}

beforeEach(async () => {
  store = await memoryStore();
  server = await openServer(store);
  let time = Date.parse(`${DAY}T08:00:00Z`);
  const now = () => new Date((time += 1000));
  [mum, dad] = [await openPhone(server, 'family', now), await openPhone(server, 'family', now)];
  await mum.put(samplePerson(), samplePerson({ id: 'tom', name: 'Tom' }), plan);
  await syncInTurn(mum, dad);
});

it('syncs a plan, which is in the server’s backup and in no total', async () => {
  expect(await plansOf(dad)).toMatchObject([{ id: 'canteen', items: plan.items }]);
  expect((await stored()).map(isBackupEntry)).toEqual([true]);
  expect(await dad.dayTotals('lea', DAY, DAY)).toEqual([]);
  expect(await dad.recentMeals('lea', 9)).toEqual([]);
  expect(await dad.searchMeals('lea', () => true, 9)).toEqual([]);
  expect(await dad.countMeals('lea')).toBe(0);
});

it('makes one meal, with no question, when both parents confirm it', async () => {
  await confirm(mum, 'mum', 1, `${DAY}T00:01:00Z`);
  await confirm(dad, 'dad', 1, `${DAY}T23:00:00Z`);
  await syncInTurn(mum, dad, mum);
  for (const phone of [mum, dad]) expect([await phone.totals(), await phone.choices()]).toEqual([[55], []]);
});

it('makes one meal, and asks, when they disagree on what was eaten', async () => {
  await confirm(mum, 'mum', 1, `${DAY}T23:00:00Z`);
  await confirm(dad, 'dad', 0.5, `${DAY}T23:00:00Z`);
  await syncInTurn(mum, dad, mum);
  expect([await mum.totals(), await mum.choices()]).toEqual([[27.5], [27.5, 55]]);
});

it('keeps only the later of two changes, so that no older app is ever sent a conflict', async () => {
  await mum.put({ ...plan, note: 'first' });
  await dad.put({ ...plan, note: 'second' });
  await syncInTurn(dad, mum, dad);
  expect((await stored())[0].entry.versions).toHaveLength(1);
  for (const phone of [mum, dad]) expect(await plansOf(phone)).toMatchObject([{ note: 'second' }]);
});

it('erases plans with their person, sent or not', async () => {
  await dad.put(samplePlan({ id: 'unsent' }));
  await deletePerson(mum, 'lea');
  expect(await plansOf(mum)).toEqual([]);
  await syncInTurn(mum, dad);
  expect(await dad.page('plan', null, 9)).toEqual([]);
  expect(await dad.outbox.count()).toEqual({ meals: 0, others: 0 });
  expect((await stored()).flatMap(({ entry }) => entry.versions)).toEqual([]);
});

it('gives plans to whoever their person is merged into, those made meanwhile too', async () => {
  await dad.put(samplePlan({ id: 'meanwhile' }));
  await mum.write(mergeWrites(await mum.get('person', 'tom'), await mum.get('person', 'lea'), {}));
  await syncInTurn(mum, dad, mum);
  expect((await plansOf(mum, 'tom')).map(({ id }) => id)).toEqual(['canteen', 'meanwhile']);
});

it('moves plans with a diary', async () => {
  const own = await diaryWith(
    samplePerson({ id: 'thomas' }),
    samplePlan({ id: 'moved', personId: 'thomas' }),
  );
  await moveDiary(own, dad, { mapping: new Map([['thomas', 'tom']]), choices: {}, newId: randomUUID });
  expect(await plansOf(dad, 'tom')).toMatchObject([{ id: 'moved' }]);
});

it('restores plans from a backup, and gives another person’s copy a meal of its own', async () => {
  const [file] = await backupOfAccount(mum, ['lea'], new Date());
  const empty = await testReplica();
  await importInto(empty, file);
  expect(await plansOf(empty)).toEqual(await plansOf(mum));
  await importInto(mum, file, { personId: 'tom' });
  const [copy] = await plansOf(mum, 'tom');
  expect(copy.items).toEqual(plan.items);
  expect(copy.mealId).not.toBe(plan.mealId);
});

it('finds the plans that the first release stored without reading them', async () => {
  const released = readFileSync(new URL('upgrade/fixtures/d120cb8/device.sql', import.meta.url), 'utf8');
  const database = new Sqlite(':memory:').exec(released);
  const versions = JSON.stringify([{ writer: 'mum', counter: 1, updatedAt: plan.updatedAt }]);
  database
    .prepare(
      `INSERT INTO records (key, kind, id, shared, conflicted, seen, versions, stamps, body)
       VALUES ('plan:canteen', 'plan', 'canteen', 0, 0, '{"mum":1}', ?, '[]', ?)`,
    )
    .run(versions, JSON.stringify(plan));
  expect(await plansOf(await openReplica(nodeDriver(database), { newId: randomUUID }))).toEqual([plan]);
});

it('holds plans that an older server refuses, and sends them all once one is retried', async () => {
  await dad.put(samplePlan({ id: 'a' }), samplePlan({ id: 'b' }));
  await dad.trip(async (request) => {
    const reply = await server.handle('family', { ...request, body: { ...request.body, changes: [] } });
    const tooOld = { reason: 'serverTooOld' };
    return { ...reply, body: { ...reply.body, refused: { 'plan:a': tooOld, 'plan:b': tooOld } } };
  });
  expect(await plansOf(dad)).toHaveLength(3);
  await dad.outbox.retry((await dad.outbox.refused())[0]);
  await syncInTurn(dad, mum);
  expect(await plansOf(mum)).toHaveLength(3);
});
