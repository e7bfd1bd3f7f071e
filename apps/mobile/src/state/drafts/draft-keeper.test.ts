import { directItem } from '@carb-diary/core/counting/items';
import { draftEditing } from '@carb-diary/core/records/drafts';
import { testReplica } from '@carb-diary/replica/test/test-replica';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { DraftKeeper } from './draft-keeper';

const lea = samplePerson();
const PHONE = { id: 'phone', name: 'Phone' };
const items = [directItem('item', 45)];

async function open() {
  const replica = await testReplica();
  await replica.write([{ put: lea }]);
  const restart = (device = PHONE) => new DraftKeeper(replica, device, randomUUID);
  const keeper = restart();
  return { replica, keeper, restart, draft: await keeper.load(lea) };
}

test('fast typing is never rolled back, and its end survives a restart', async () => {
  const { keeper, draft, restart } = await open();
  const lengths = [];
  keeper.subscribe(() => lengths.push(keeper.own(lea.id, null).line.length));
  for (let length = 1; length <= 30; length++) {
    void keeper.put({ ...draft, line: 'x'.repeat(length) });
    if (length % 4 === 0) await new Promise(setImmediate);
  }
  await keeper.load(lea);
  expect(lengths).toEqual([...lengths].sort((a, b) => a - b));
  expect((await restart().load(lea)).line).toHaveLength(30);
});

test('a double tap saves one meal, and a change made meanwhile does not bring it back', async () => {
  const { replica, keeper, draft, restart } = await open();
  const full = { ...draft, items };
  await Promise.all([
    keeper.put(full),
    keeper.save(full),
    keeper.put({ ...full, note: 'late' }),
    keeper.save(full),
  ]);
  expect(await replica.countMeals(lea.id)).toBe(1);
  expect((await restart().load(lea)).items).toEqual([]);
});

test('a failed save keeps the meal in the builder', async () => {
  const { replica, keeper, draft } = await open();
  const write = vi.spyOn(replica, 'write').mockRejectedValue(new Error('disk full'));
  await expect(keeper.put({ ...draft, items })).rejects.toThrow();
  await expect(keeper.save({ ...draft, items })).rejects.toThrow();
  expect((await keeper.load(lea)).items).toEqual(items);
  write.mockRestore();
  expect((await keeper.save(keeper.own(lea.id, null))).totalCarbs).toBe(45);
});

test('editing a saved meal leaves the new meal alone, and keeps who logged it', async () => {
  const { replica, keeper, draft } = await open();
  await replica.write([{ put: sampleMeal() }]);
  await keeper.put({ ...draft, line: 'an apple' });
  const edit = draftEditing(await replica.get('meal', 'lunch'), PHONE, randomUUID, new Date());
  await keeper.save({ ...edit, items: [directItem('item', 50)] });
  expect(await replica.get('meal', 'lunch')).toMatchObject({
    totalCarbs: 50,
    deviceName: 'Kitchen tablet',
    day: '2026-06-12',
  });
  expect(await replica.drafts(lea.id)).toMatchObject([{ line: 'an apple' }]);
});

test('undoing a clear keeps what was added since', async () => {
  const { keeper, draft } = await open();
  const cleared = { ...draft, items };
  await keeper.discard(cleared);
  await keeper.put({ ...keeper.own(lea.id, null), items: [directItem('later', 5)] });
  await keeper.restore(cleared);
  expect(keeper.own(lea.id, null).items.map(({ carbs }) => carbs)).toEqual([45, 5]);
});

test("another device's draft is listed, not resumed", async () => {
  const { keeper, draft, restart } = await open();
  await keeper.put({ ...draft, items });
  const tablet = restart({ id: 'tablet', name: 'Tablet' });
  expect((await tablet.load(lea)).items).toEqual([]);
  expect(tablet.drafts(lea.id)).toHaveLength(2);
});
