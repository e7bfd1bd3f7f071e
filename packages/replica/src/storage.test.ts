import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { openReplica } from './open-replica';
import { nodeDriver } from './test/node-driver';

const STORAGE = { problem: { code: 'storage' } };
const open = (database) => openReplica(nodeDriver(database), { newId: randomUUID });
const meals = (count, note = null) =>
  Array.from({ length: count }, (_, n) => ({ put: sampleMeal({ id: `m${n}`, note }) }));

it('says that the disk is full, keeps what it had, and saves again once there is room', async () => {
  const database = new Sqlite(':memory:');
  const replica = await open(database);
  await replica.write([{ put: sampleMeal() }]);
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
  const heard = [];
  replica.subscribe((topics) => heard.push(topics));

  await expect(replica.write([{ remove: sampleMeal() }, ...meals(50)])).rejects.toMatchObject(STORAGE);
  expect(heard).toEqual([]);
  expect(await replica.countMeals('lea')).toBe(1);
  const { changes } = await replica.exchange.nextBatch();
  expect(changes).toMatchObject([{ entry: { versions: [{ record: { id: 'lunch' } }] } }]);

  database.pragma('max_page_count = 100000');
  await replica.write(meals(50));
  expect(await replica.countMeals('lea')).toBe(51);
});

it('reports damage to any page of the file, or works, and never has a deletion to send', async () => {
  const database = new Sqlite(':memory:');
  await (await open(database)).write(meals(30));
  const file = database.serialize();
  const size = database.pragma('page_size', { simple: true });
  let reports = 0;
  for (let start = 0; start < file.length; start += size) {
    try {
      const replica = await open(new Sqlite(Buffer.from(file).fill(0x5a, start, start + size)));
      const { changes } = await replica.exchange.nextBatch();
      expect(changes.map(({ entry }) => entry.versions[0].record.totalCarbs)).toEqual(new Array(30).fill(45));
    } catch (error) {
      expect(error).toMatchObject(STORAGE);
      reports += 1;
    }
  }
  expect(reports).toBeGreaterThan(3);
});

it('does not take a record that has lost its content for a deletion', async () => {
  const database = new Sqlite(':memory:');
  const replica = await open(database);
  await replica.write(meals(1));
  database.exec('UPDATE records SET body = NULL');
  expect((await replica.exchange.nextBatch()).changes).toEqual([]);
  expect(await replica.damage.list()).toMatchObject([{ kind: 'meal', carbs: 45 }]);
});

it("reopens with its outbox, and leaves a newer app's database alone", async () => {
  const database = new Sqlite(':memory:');
  await (await open(database)).write(meals(2));
  expect(await (await open(database)).outbox.pendingIds('meal', ['m1', 'other'])).toEqual(['m1']);
  database.pragma('user_version = 999');
  await expect(open(database)).rejects.toMatchObject({ problem: { code: 'newerDatabase' } });
});

it("leaves nothing of a deleted person's in the file", async () => {
  const database = new Sqlite(':memory:');
  const replica = await open(database);
  await replica.write([{ put: samplePerson({ name: 'secret' }) }, ...meals(40, 'secret')]);
  expect(database.serialize().includes('secret')).toBe(true);
  await replica.write([{ remove: samplePerson() }]);
  expect(database.serialize().includes('secret')).toBe(false);
});

it('answers every everyday query, save and poll from an index', async () => {
  const statements = [];
  const database = new Sqlite(':memory:', { verbose: (sql) => statements.push(sql) });
  const replica = await open(database);
  statements.length = 0;
  await replica.write([{ put: samplePerson() }, ...meals(1)]);
  await Promise.all([
    replica.get('meal', 'm0'),
    replica.persons(),
    replica.foods(),
    replica.drafts('lea'),
    replica.meals('lea', '2026-06-12', '2026-06-12'),
    replica.recentMeals('lea', 9),
    replica.searchMeals('lea', () => true, 9),
    replica.countMeals('lea'),
    replica.dayTotals('lea', '2026-06-06', '2026-06-12'),
    replica.page('meal', 'a', 9),
    replica.conflicts.list(),
    replica.outbox.refused(),
    replica.outbox.pendingIds('meal', ['m0']),
    replica.exchange.nextBatch(),
  ]);
  const reads = statements.filter((sql) => sql.startsWith('SELECT'));
  const steps = reads.flatMap((sql) => database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all());
  // These partial indexes hold only the rows that are asked for.
  const harmless = /json_each|SCAN item VIRTUAL|INDEX (conflicts|refusals|outbox_order)$/;
  expect(reads.length).toBeGreaterThan(14);
  expect(steps.filter(({ detail }) => detail.startsWith('SCAN') && !harmless.test(detail))).toEqual([]);
});
