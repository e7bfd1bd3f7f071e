import { directItem } from '@carb-diary/core/counting/items';
import { presetRegion } from '@carb-diary/replica/person-changes';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { beforeEach, describe, expect, it } from 'vitest';
import { memoryStore, openServer } from './server';
import { openPhone, syncInTurn, withCarbs } from './test/phone';

// What happens to a record between the opening of its editor and the saving.

let server, mum, dad, time;
const phone = () => openPhone(server, 'family', () => new Date(time));
const syncBoth = () => syncInTurn(mum, dad, mum);
const outcome = (each) => Promise.all([each.totals(), each.choices()]);

beforeEach(async () => {
  time = Date.parse('2026-06-13T00:00:00Z');
  server = await openServer(await memoryStore());
  [mum, dad] = [await phone(), await phone()];
  await mum.put(samplePerson());
  await syncBoth();
  time += 1000;
});

describe('a meal that leaves its id', () => {
  const logged = (deviceId, type, itemId, grams) => ({
    ...sampleMeal({ deviceId, type, items: [directItem(itemId, grams)] }),
    updatedAt: undefined,
  });
  const saveEdit = async (device, opened, grams) =>
    device.put(withCarbs({ ...opened, id: await device.editedMealId(opened.id, opened.updatedAt) }, grams));

  it('takes the edit with it when it proves to be another meal', async () => {
    await dad.put(logged('dad', 'lunch', 'pasta', 45));
    await dad.sync();
    time += 1000;
    await mum.put(logged('mum', 'dinner', 'rice', 80));
    const opened = await mum.lunch();
    await mum.sync();
    await saveEdit(mum, opened, 70);
    await syncBoth();
    for (const each of [mum, dad]) expect(await outcome(each)).toEqual([[45, 70], []]);
  });

  it('takes the edit with it when the other parent keeps both', async () => {
    await dad.put(logged('dad', 'lunch', 'pasta', 45));
    time += 1000;
    await mum.put(logged('mum', 'lunch', 'pasta', 80));
    const opened = await mum.lunch();
    await syncBoth();
    await dad.conflicts.keepAll((await dad.conflicts.list())[0]);
    await syncInTurn(dad, mum);
    await saveEdit(mum, opened, 70);
    await syncBoth();
    for (const each of [mum, dad]) expect(await outcome(each)).toEqual([[45, 70], []]);
  });

  it('does not keep on offer what an edit replaces, though both were saved in one millisecond', async () => {
    await dad.put(logged('dad', 'lunch', 'pasta', 45));
    await mum.put(logged('mum', 'dinner', 'rice', 80));
    await syncInTurn(dad, mum);
    time += 1000;
    const lunch = await mum.lunch();
    await mum.put({ ...lunch, items: [...lunch.items, directItem('pear', 15)], totalCarbs: 60 });
    await syncBoth();
    for (const each of [mum, dad]) expect(await outcome(each)).toEqual([[60, 80], []]);
  });
});

describe('two phones that upgrade to an app with regions', () => {
  const lea = (device) => device.get('person', 'lea');
  const withLunch = (person) => ({ ...person, targets: { ...person.targets, lunch: 50 } });
  const loopOf = (device) => ({
    syncNow: () => device.sync().then(() => ({ status: 'idle', complete: true })),
  });
  const AS_FIRST_RELEASED = `UPDATE records SET
    versions = json_remove(versions, '$[0].lineage'),
    stamps = json_array(json_object('writer', versions ->> '$[0].writer', 'updatedAt', versions ->> '$[0].updatedAt'))`;

  async function expectSettled(region) {
    await syncBoth();
    for (const each of [mum, dad]) {
      expect(await lea(each)).toMatchObject({ region, targets: { lunch: 50 } });
      expect(await each.conflicts.list()).toEqual([]);
    }
  }

  it.each([
    ['this phone', () => mum],
    ['the other', () => dad],
  ])('keep the region that %s sets while a form is open', async (_, setter) => {
    for (const each of [mum, dad]) each.database.exec(AS_FIRST_RELEASED);
    const opened = await lea(mum);
    await presetRegion(setter(), null, 'FR');
    await syncBoth();
    time += 1000;
    await mum.put(withLunch(opened));
    await expectSettled('FR');
  });

  it('are asked nothing about an edit that one made before upgrading', async () => {
    await dad.put(withLunch(await lea(dad)));
    dad.database.exec(AS_FIRST_RELEASED);
    await dad.sync();
    await presetRegion(mum, loopOf(mum), 'FR');
    await expectSettled('FR');
  });

  it('are asked nothing when each sets another region', async () => {
    await presetRegion(mum, null, 'FR');
    await presetRegion(dad, null, 'GB');
    await dad.put(withLunch(await lea(dad)));
    await syncBoth();
    await expectSettled((await lea(mum)).region);
  });
});

it('fetches a damaged meal again, and says nothing', async () => {
  await mum.put(sampleMeal());
  await syncBoth();
  mum.database.exec(`UPDATE records SET body = '{"kind":"me' WHERE id = 'lunch'`);
  expect(await mum.totals()).toEqual([]);
  expect((await mum.exchange.position()).complete).toBe(false);
  await syncBoth();
  for (const each of [mum, dad]) expect(await outcome(each)).toEqual([[45], []]);
  expect(await mum.damage.list()).toEqual([]);
});
