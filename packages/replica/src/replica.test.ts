import { directItem } from '@carb-diary/core/counting/items';
import { newDraft } from '@carb-diary/core/records/drafts';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { describe, expect, it } from 'vitest';
import { moveDiary, suggestPersonMapping } from './move-diary';
import { testReplica } from './test/test-replica';

const meal = (id, day, carbs, fields = {}) =>
  sampleMeal({ id, day, items: [directItem('i', carbs)], ...fields });
const puts = (...records) => records.map((put) => ({ put }));
const ids = (records) => records.map(({ id }) => id);
const draftOf = (personId) =>
  newDraft({ id: personId, fibreInCarbs: false }, { id: 'phone', name: 'Phone' }, () => 'draft', new Date(0));

describe('queries', () => {
  it('lists and sums the meals of one person, exactly', async () => {
    const replica = await testReplica();
    await replica.write(
      puts(
        meal('a', '2026-06-11', 0.1),
        meal('b', '2026-06-11', 0.2),
        meal('c', '2026-06-13', 45),
        meal('d', '2026-06-13', 9, { personId: 'tom' }),
        draftOf('lea'),
      ),
    );
    expect(await replica.dayTotals('lea', '2026-06-11', '2026-06-13')).toEqual([
      { day: '2026-06-11', carbs: 0.3 },
      { day: '2026-06-13', carbs: 45 },
    ]);
    expect(ids(await replica.meals('lea', '2026-06-11', '2026-06-12'))).toEqual(['a', 'b']);
    expect(ids(await replica.recentMeals('lea', 1))).toEqual(['c']);
    expect(ids(await replica.page('meal', 'a', 2))).toEqual(['b', 'c']);
    expect(ids(await replica.drafts('lea'))).toEqual(['draft']);
    expect(await replica.countMeals('lea')).toBe(3);
  });

  it('shows a personal food instead of the shared one that has its id', async () => {
    const replica = await testReplica();
    await replica.write(puts(sampleFood({ scope: 'shared' }), sampleFood({ name: 'Mine' })));
    expect(await replica.foods()).toMatchObject([{ name: 'Mine' }]);
    await replica.write([{ remove: { kind: 'food', id: 'granola' } }]);
    expect(await replica.get('food', 'granola')).toMatchObject({ scope: 'shared' });
  });
});

describe('writes', () => {
  it('makes one meal and one unsent change of a double tap on Save', async () => {
    const replica = await testReplica();
    const { updatedAt, ...fresh } = sampleMeal();
    await Promise.all([replica.write(puts(fresh)), replica.write(puts(fresh))]);
    expect(await replica.countMeals('lea')).toBe(1);
    expect(await replica.outbox.count()).toEqual({ meals: 1, others: 0 });
    expect(await replica.conflicts.list()).toEqual([]);
  });

  it('writes all or none, and names the field at fault', async () => {
    const replica = await testReplica();
    await expect(replica.write(puts(samplePerson(), sampleMeal({ totalCarbs: 1 })))).rejects.toMatchObject({
      problem: { code: 'invalid', id: 'lunch', path: 'totalCarbs' },
    });
    expect(await replica.persons()).toEqual([]);
    expect(await replica.outbox.records()).toEqual([]);
  });

  it('refuses a 51st person and an oversized record', async () => {
    const replica = await testReplica();
    await replica.write(puts(...Array.from({ length: 50 }, (_, n) => samplePerson({ id: `p${n}` }))));
    await expect(replica.write(puts(samplePerson()))).rejects.toMatchObject({
      problem: { code: 'limit', limit: 'personsPerAccount', max: 50 },
    });
    await expect(replica.write(puts({ ...sampleMeal(), photo: 'x'.repeat(200_000) }))).rejects.toMatchObject({
      problem: { code: 'limit', limit: 'recordBytes' },
    });
  });

  it.each(['2030-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
    'edits a record stamped %s',
    async (updatedAt) => {
      const replica = await testReplica();
      await replica.write(puts(sampleMeal({ updatedAt })));
      await replica.write(puts({ ...(await replica.get('meal', 'lunch')), note: 'later' }));
      const stored = await replica.get('meal', 'lunch');
      expect(stored.note).toBe('later');
      expect(stored.updatedAt >= updatedAt).toBe(true);
    },
  );

  it("keeps a newer app's fields, and lets an optional one go", async () => {
    const replica = await testReplica();
    await replica.write(puts({ ...sampleFood({ density: 1.03 }), glycemicIndex: 55 }));
    await replica.write(puts(sampleFood({ name: 'Muesli' })));
    const food = await replica.get('food', 'granola');
    expect(food).toMatchObject({ name: 'Muesli', glycemicIndex: 55 });
    expect(food).not.toHaveProperty('density');
  });

  it("undoes a meal's removal, but never a person's", async () => {
    const replica = await testReplica();
    await replica.write(puts(samplePerson(), sampleMeal(), draftOf('lea')));
    const saved = await replica.get('meal', 'lunch');
    await replica.write([{ remove: saved }]);
    expect(await replica.countMeals('lea')).toBe(0);
    await replica.write(puts(saved));
    expect(await replica.countMeals('lea')).toBe(1);
    expect(await replica.conflicts.list()).toEqual([]);

    await replica.write([{ remove: { kind: 'person', id: 'lea' } }]);
    expect([await replica.get('meal', 'lunch'), await replica.drafts('lea')]).toEqual([null, []]);
    expect(await replica.stranded.list()).toEqual([]);
    for (const record of [samplePerson(), saved]) {
      await expect(replica.write(puts(record))).rejects.toMatchObject({ problem: { code: 'personDeleted' } });
    }
  });

  it('restores a record with its stamp, and tells a removed id from an unknown one', async () => {
    const replica = await testReplica();
    await replica.write([{ restore: sampleMeal() }, { restore: sampleFood() }, { remove: sampleFood() }]);
    expect([...(await replica.lookup('meal', ['lunch', 'never']))]).toEqual([['lunch', sampleMeal()]]);
    expect([...(await replica.lookup('food', ['granola']))]).toEqual([['granola', 'removed']]);
  });

  it('tells listeners what changed, and counts no draft as unsent', async () => {
    const replica = await testReplica();
    const heard = [];
    replica.subscribe((topics) => heard.push([...topics]));
    await replica.write(puts(draftOf('lea')));
    expect(await replica.outbox.count()).toEqual({ meals: 0, others: 0 });
    await replica.write(puts(sampleMeal()));
    expect(heard).toEqual([['draft'], ['meal', 'sync']]);
  });
});

it('moves a device-only diary into an account, once however often it runs', async () => {
  const [device, account] = [await testReplica(), await testReplica()];
  const tom = samplePerson({ id: 'tom', name: 'Tom' });
  await device.write(
    puts(samplePerson(), tom, sampleMeal(), sampleMeal({ id: 'b', personId: 'tom' }), sampleFood()),
  );
  await account.write(puts(samplePerson({ id: 'known', name: 'lea ' })));
  const mapping = suggestPersonMapping(await device.persons(), await account.persons());
  expect([...mapping]).toEqual([['lea', 'known']]);

  await moveDiary(device, account, { mapping, choices: {} });
  const again = suggestPersonMapping(await device.persons(), await account.persons());
  await moveDiary(device, account, { mapping: again, choices: {} });
  expect(ids(await account.persons())).toEqual(['known', 'tom']);
  expect([await account.countMeals('known'), await account.countMeals('tom')]).toEqual([1, 1]);
  expect(await account.foods()).toHaveLength(1);
  expect(await device.countMeals('lea')).toBe(1);
});

it('stamps a yielding edit just after its version, so that a rival edit wins', async () => {
  let now = new Date('2026-06-12T10:00:00Z');
  const replica = await testReplica({ now: () => now });
  await replica.write(puts(samplePerson({ updatedAt: undefined })));
  now = new Date('2026-06-20T10:00:00Z');
  await replica.write([
    { put: { ...(await replica.get('person', 'lea')), pinnedFoodIds: ['honey'] }, yielding: true },
  ]);
  expect(await replica.get('person', 'lea')).toMatchObject({
    pinnedFoodIds: ['honey'],
    updatedAt: '2026-06-12T10:00:00.001Z',
  });
});
