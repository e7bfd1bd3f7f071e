import { randomUUID } from 'node:crypto';
import { recordProblem } from '@carb-diary/core/records/record-schemas';
import { emptyEntry, nameOf } from '@carb-diary/core/sync/entry';
import { START } from '@carb-diary/core/sync/messages';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { openReplica } from './open-replica';
import { nodeDriver } from './test/node-driver';

const deep = JSON.parse('['.repeat(1001) + ']'.repeat(1001));
const ids = (records) => records.map(({ id }) => id);

async function diary() {
  const database = new Sqlite(':memory:');
  const replica = await openReplica(nodeDriver(database), { newId: randomUUID });
  const records = [samplePerson(), samplePerson({ id: 'tom' }), sampleMeal(), sampleMeal({ id: 'tea' })];
  await replica.write(records.map((put) => ({ put })));
  const store = (id, body) => database.prepare('UPDATE records SET body = ? WHERE id = ?').run(body, id);
  return { replica, store };
}

it('refuses a record nested too deep, and changes nothing', async () => {
  const { replica } = await diary();
  await expect(replica.write([{ restore: samplePerson({ id: 'zoe', deep }) }])).rejects.toMatchObject({
    problem: { code: 'limit', limit: 'recordDepth' },
  });
  expect(ids(await replica.persons())).toEqual(['lea', 'tom']);
});

it('reads, sends and edits one that an older app stored', async () => {
  const { replica, store } = await diary();
  const lea = await replica.get('person', 'lea');
  store('lea', JSON.stringify({ ...lea, deep, school: 'CM1' }));

  expect(ids(await replica.persons())).toEqual(['lea', 'tom']);
  const { changes } = await replica.exchange.nextBatch();
  expect(changes.map(({ entry }) => recordProblem(entry.versions[0].record))).toEqual([
    null,
    null,
    null,
    null,
  ]);
  await replica.write([{ put: { ...lea, name: 'Léonie' } }]);
  expect(await replica.get('person', 'lea')).toMatchObject({ name: 'Léonie', school: 'CM1' });
});

it('drops a damaged record from lists, totals and the outbox, and says what was unsent', async () => {
  const { replica, store } = await diary();
  store('tom', '{"kind":"per');
  store('tea', '{"kind":"me');
  expect(ids(await replica.persons())).toEqual(['lea']);
  expect(ids(await replica.meals('lea', '2026-06-12', '2026-06-12'))).toEqual(['lunch']);
  expect([...(await replica.lookup('person', ['lea', 'tom'])).keys()]).toEqual(['lea']);
  expect(await replica.dayTotals('lea', '2026-06-12', '2026-06-12')).toEqual([
    { day: '2026-06-12', carbs: 45 },
  ]);
  expect((await replica.exchange.nextBatch()).changes).toHaveLength(2);
  expect(await replica.damage.list()).toMatchObject([
    { kind: 'person' },
    { kind: 'meal', personId: 'lea', carbs: 45, eatenAt: '2026-06-12T10:00:00.000Z' },
  ]);
  await replica.damage.dismiss();
  expect(await replica.damage.list()).toEqual([]);
});

it('leaves no record of a pulled page out, however deep', async () => {
  const { replica } = await diary();
  const entries = [samplePerson({ id: 'deep', deep }), samplePerson({ id: 'zoe' })].map((record) => ({
    ...emptyEntry(nameOf(record)),
    seen: { tablet: 1 },
    versions: [{ writer: 'tablet', counter: 1, updatedAt: record.updatedAt, record }],
  }));
  const page = {
    type: 'page',
    epoch: 'e',
    refused: {},
    entries,
    cursors: START,
    complete: true,
    more: false,
  };
  await replica.exchange.apply(await replica.exchange.nextBatch(), page);
  expect(ids(await replica.persons())).toEqual(['deep', 'lea', 'tom', 'zoe']);
});
