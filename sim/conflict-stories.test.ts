import { directItem } from '@carb-diary/core/counting/items';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { backupEntries } from '@carb-diary/server/api/sync/record-backup';
import { beforeEach, describe, expect, it } from 'vitest';
import { memoryStore, openServer } from './server';
import { openPhone, syncInTurn, withCarbs } from './test/phone';

// Which changes made at once get a question, and who is asked.

let server, mum, dad, time;
const phone = (account = 'family') => openPhone(server, account, () => new Date((time += 1000)));
const syncBoth = () => syncInTurn(mum, dad, mum);
const lea = (device) => device.get('person', 'lea');

beforeEach(async () => {
  time = Date.parse('2026-06-13T00:00:00Z');
  server = await openServer(await memoryStore());
  [mum, dad] = [await phone(), await phone()];
  await mum.put(samplePerson({ pinnedFoodIds: ['jam'] }));
  await syncBoth();
});

describe('a draft that is saved on two devices', () => {
  const logged = (deviceId, type, itemId, grams) => ({
    ...sampleMeal({ deviceId, type, items: [directItem(itemId, grams)] }),
    updatedAt: undefined,
  });
  beforeEach(async () => {
    await dad.put(logged('dad', 'lunch', 'pasta', 45));
    await dad.sync();
  });

  it.each([
    ['before', false],
    ['after', true],
  ])('makes two meals when one became a dinner %s its device heard of the lunch', async (_, hasHeard) => {
    if (hasHeard) await mum.sync();
    await mum.put(logged('mum', 'dinner', 'rice', 48));
    expect(await mum.choices()).toEqual([]);
    await syncBoth();
    for (const each of [mum, dad])
      expect([await each.totals(), await each.choices()]).toEqual([[45, 48], []]);
  });

  it('makes two meals and no more when both devices separate them', async () => {
    await mum.put(logged('mum', 'dinner', 'rice', 80));
    await mum.tripLosingReply();
    await dad.trip();
    await mum.trip();
    await syncBoth();
    for (const each of [mum, dad])
      expect([await each.totals(), await each.choices()]).toEqual([[45, 80], []]);
  });

  it.each([
    ['the same plate, saved later', 'dinner', 'pasta'],
    ['the same lunch, typed again', 'lunch', 'rice'],
  ])('never counts twice what may be %s', async (_, type, itemId) => {
    await mum.put(logged('mum', type, itemId, 50));
    await syncBoth();
    expect([await dad.totals(), await dad.choices()]).toEqual([[50], [50, 45]]);
  });

  it('keeps both versions once, though both parents ask and one has edited the new meal since', async () => {
    await mum.put(logged('mum', 'lunch', 'pasta', 50));
    await syncBoth();
    for (const each of [mum, dad]) await each.conflicts.keepAll((await each.conflicts.list())[0]);
    expect(await dad.totals()).toEqual([45, 50]);
    const kept = (await mum.page('meal', null, 9)).find(({ id }) => id !== 'lunch');
    await mum.put(withCarbs(kept, 52));
    await syncBoth();
    for (const each of [mum, dad])
      expect([await each.totals(), await each.choices()]).toEqual([[45, 52], []]);
  });
});

describe('two changes to one person', () => {
  const target = (type, grams) => (person) => ({ targets: { ...person.targets, [type]: grams } });
  const pins =
    (...pinnedFoodIds) =>
    () => ({ pinnedFoodIds });
  const rename = (name) => () => ({ name });
  async function edit(device, change, opened = lea(device)) {
    await device.put({ ...(await opened), ...change(await opened) });
  }
  async function expectEverywhere(fields) {
    await syncBoth();
    for (const each of [mum, dad]) {
      expect(await lea(each)).toMatchObject(fields);
      expect(await each.conflicts.list()).toEqual([]);
    }
  }

  it.each([
    [
      'a pin and a target',
      pins('jam', 'rice'),
      target('lunch', 70),
      { pinnedFoodIds: ['jam', 'rice'], targets: { lunch: 70 } },
    ],
    ['a pin and an unpin', pins('jam', 'rice'), pins(), { pinnedFoodIds: ['rice'] }],
    ['two targets', target('snack', 15), target('lunch', 70), { targets: { snack: 15, lunch: 70 } }],
    [
      'a name and a convention',
      rename('Lili'),
      () => ({ fibreInCarbs: true }),
      { name: 'Lili', fibreInCarbs: true },
    ],
  ])('keeps %s, with no question', async (_, hers, his, fields) => {
    await edit(mum, hers);
    await edit(dad, his);
    await expectEverywhere(fields);
  });

  it('keeps what arrived while the form was open, even once this device has combined it', async () => {
    const opened = await lea(mum);
    await edit(mum, pins());
    await edit(dad, target('lunch', 70));
    await syncInTurn(dad, mum);
    await edit(mum, rename('Lili'), opened);
    await expectEverywhere({ name: 'Lili', pinnedFoodIds: [], targets: { lunch: 70 } });
  });

  it('does not take a combination for a change of its own', async () => {
    await edit(mum, rename('Lili'));
    await edit(dad, target('lunch', 70));
    await syncInTurn(mum, dad);
    await edit(mum, rename('Léa B.'));
    await expectEverywhere({ name: 'Léa B.', targets: { lunch: 70 } });
  });

  it.each([false, true])('asks when both set one target (form left open: %s)', async (wasOpen) => {
    const opened = await lea(dad);
    await edit(mum, target('lunch', 55));
    if (wasOpen) await syncBoth();
    await edit(dad, target('lunch', 70), opened);
    await syncBoth();
    const [conflict] = await mum.conflicts.list();
    expect(conflict.choices.map(({ record }) => record.targets.lunch)).toEqual([70, 55]);
    await mum.conflicts.settle(conflict, conflict.choices[1]);
    await edit(dad, pins());
    await expectEverywhere({ targets: { lunch: 55 }, pinnedFoodIds: [] });
  });

  it("never undoes an older app's change, which says nothing of its fields", async () => {
    await edit(mum, target('lunch', 55));
    await edit(dad, rename('Lili'));
    await mum.trip((request) => {
      const body = JSON.parse(
        JSON.stringify(request.body, (key, value) => (key === 'lineage' ? undefined : value)),
      );
      return server.handle('family', { ...request, body });
    });
    await dad.sync();
    expect(await dad.conflicts.list()).toHaveLength(1);
  });

  it('leaves nothing of them on the server once the person is deleted', async () => {
    await edit(mum, pins('secret'));
    await mum.write([{ remove: samplePerson() }]);
    await mum.sync();
    for await (const line of backupEntries(server.store))
      expect(JSON.stringify(line)).not.toContain('secret');
  });
});

describe('two administrators change one shared food', () => {
  let member;
  const bread = (device) => device.get('food', 'bread');
  beforeEach(async () => {
    member = await phone('neighbour');
    await mum.put(sampleFood({ id: 'bread', scope: 'shared' }));
    await syncBoth();
    await mum.put({ ...(await bread(mum)), name: 'Rye' });
    await dad.put({ ...(await bread(dad)), name: 'Spelt' });
    await syncInTurn(mum, dad, mum, member);
  });

  it('asks only administrators, and shows everyone the same', async () => {
    expect(await member.conflicts.list({ mayShare: false })).toEqual([]);
    expect((await bread(member)).name).toBe('Spelt');
    const [conflict] = await mum.conflicts.list({ mayShare: true });
    await mum.conflicts.settle(conflict, conflict.choices[1]);
    await syncInTurn(mum, member);
    expect((await bread(member)).name).toBe('Rye');
  });

  it('drops the choice of a member whose app did ask', async () => {
    const [conflict] = await member.conflicts.list();
    await member.conflicts.settle(conflict, conflict.choices[1]);
    await member.sync();
    expect([(await bread(member)).name, await member.outbox.refused()]).toEqual(['Spelt', []]);
  });
});
