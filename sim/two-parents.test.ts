import { directItem } from '@carb-diary/core/counting/items';
import { momentOf } from '@carb-diary/core/records/days';
import { newDraft } from '@carb-diary/core/records/drafts';
import { NO_TARGETS } from '@carb-diary/core/records/person';
import { disputedSettings } from '@carb-diary/core/records/person-settings';
import { moveDiary, suggestPersonMapping } from '@carb-diary/replica/move-diary';
import { deletePerson, isShownEmpty, mergeWrites } from '@carb-diary/replica/person-changes';
import { startSyncLoop } from '@carb-diary/replica/sync-loop';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { memoryStore, openServer } from './server';
import { openPhone, syncInTurn } from './test/phone';

// What two parents do to the persons of one account, between real replicas and the real API.

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;
let server, mum, dad, time;

async function phone() {
  const device = { clockError: 0, offline: false };
  const now = () => new Date((time += 1000) + device.clockError);
  async function handle(account, request) {
    if (device.offline) throw new Error('Offline');
    const reply = await server.handle(account, request);
    await replica.clock.compare(new Date(time));
    return reply;
  }
  const replica = await openPhone({ handle }, 'family', now);
  return Object.assign(device, replica, {
    transport: (request) => handle('family', request),
    log: (id, personId, grams = 10, fields = {}) =>
      device.put(meal(id, personId, grams, { ...momentOf(now()), ...fields })),
    merge: async (keptId, otherId, choices = {}) =>
      replica.write(
        mergeWrites(await replica.get('person', keptId), await replica.get('person', otherId), choices),
      ),
    /** Each person's id, with the figures of their meals. */
    async diary() {
      const meals = await replica.page('meal', null, 99);
      const of = (id) => meals.flatMap((each) => (each.personId === id ? each.totalCarbs : []));
      return Object.fromEntries((await replica.persons()).map(({ id }) => [id, of(id).sort()]));
    },
  });
}

const meal = (id, personId, grams, fields) =>
  sampleMeal({
    id,
    personId,
    items: [directItem('i', grams)],
    totalCarbs: grams,
    updatedAt: undefined,
    ...fields,
  });
const person = (id, fields) =>
  samplePerson({
    id,
    targets: NO_TARGETS,
    exchangeGrams: null,
    fibreInCarbs: false,
    updatedAt: undefined,
    ...fields,
  });
const targets = (some) => ({ ...NO_TARGETS, ...some });

const syncBoth = () => syncInTurn(mum, dad, mum, dad);

async function expectBoth(diary) {
  await syncBoth();
  expect([await mum.diary(), await dad.diary()]).toEqual([diary, diary]);
}

beforeEach(async () => {
  time = Date.parse('2026-06-13T12:00:00Z');
  server = await openServer(await memoryStore());
  [mum, dad] = [await phone(), await phone()];
  await mum.put(person('lea', { targets: targets({ lunch: 60, dinner: 70 }) }), meal('a', 'lea', 10));
  await dad.put(person('twin', { targets: targets({ lunch: 50, snack: 15 }), fibreInCarbs: true }));
  await dad.log('b', 'twin', 20);
  await syncBoth();
});

describe('merging two persons', () => {
  it('fills blanks, follows the choices, and leaves one person in an export', async () => {
    expect(disputedSettings(...(await mum.persons()))).toEqual(['fibreInCarbs', 'lunch']);
    await mum.merge('lea', 'twin', { fibreInCarbs: 'kept', lunch: 'other' });
    expect(await mum.diary()).toEqual({ lea: [10, 20] });
    await expectBoth({ lea: [10, 20] });
    expect(await dad.page('person', null, 9)).toMatchObject([
      { id: 'lea', fibreInCarbs: false, targets: { breakfast: null, lunch: 50, snack: 15, dinner: 70 } },
    ]);
    expect(await dad.conflicts.list()).toEqual([]);
  });

  it('keeps what the other phone logs meanwhile, sent or not, and its meal in progress', async () => {
    await dad.log('sent', 'twin', 30);
    await dad.sync();
    await dad.log('unsent', 'twin', 40);
    const draft = newDraft(person('twin'), { id: 'dad', name: 'Dad' }, randomUUID, new Date(time));
    await dad.put({ ...draft, line: 'toast' });
    await mum.merge('lea', 'twin');
    await expectBoth({ lea: [10, 20, 30, 40] });
    expect(await dad.drafts('lea')).toMatchObject([{ line: 'toast' }]);
    expect([await dad.conflicts.list(), await dad.stranded.list()]).toEqual([[], []]);
  });

  it('shows the figure that the other phone corrected meanwhile', async () => {
    time += HOUR;
    await dad.put({ ...(await dad.get('meal', 'b')), items: [directItem('i', 25)], totalCarbs: 25 });
    await mum.merge('lea', 'twin');
    await expectBoth({ lea: [10, 25] });
  });

  it('offers a setting that the other phone changed meanwhile', async () => {
    await mum.merge('lea', 'twin');
    await dad.put({ ...(await dad.get('person', 'twin')), targets: targets({ lunch: 45, snack: 15 }) });
    await expectBoth({ lea: [10, 20] });
    const [{ id, choices }, ...others] = await mum.conflicts.list();
    expect([id, choices.map(({ record }) => record.targets.lunch), others]).toEqual(['lea', [45, 60], []]);
  });

  it('ends with one person when each phone merges the other way round', async () => {
    await mum.merge('lea', 'twin');
    await dad.merge('twin', 'lea');
    await expectBoth({ lea: [10, 20] });
  });

  it('sets the meals aside when the other phone has deleted the person that they join', async () => {
    await deletePerson(dad, 'lea');
    await dad.sync();
    await mum.merge('lea', 'twin');
    await syncBoth();
    const [group] = await mum.stranded.list();
    await mum.stranded.move(group, 'twin');
    await expectBoth({ twin: [20] });
  });

  it('is deleted as one, and a late meal for the one merged away is set aside', async () => {
    await mum.merge('lea', 'twin');
    await deletePerson(mum, 'lea');
    await dad.log('late', 'twin', 30);
    await expectBoth({});
    expect(await dad.stranded.list()).toMatchObject([{ meals: [{ id: 'late' }] }]);
  });
});

it('calls a person empty only when a sync has just shown it', async () => {
  await mum.put(person('tom'), person('zoe'));
  await syncBoth();
  const loop = await startSyncLoop({ replica: mum, accountId: 'family', transport: mum.transport });
  onTestFinished(loop.stop);
  await loop.syncNow();
  await dad.log('c', 'tom');
  await dad.sync();
  expect(await mum.countMeals('tom')).toBe(0);
  expect([await isShownEmpty(mum, loop, 'tom'), await isShownEmpty(mum, loop, 'zoe')]).toEqual([false, true]);
  mum.offline = true;
  expect(await isShownEmpty(mum, loop, 'zoe')).toBe(false);
});

describe('moving a diary into the account', () => {
  async function move(from, to, choices = {}) {
    const mapping = suggestPersonMapping(await from.persons(), await to.persons());
    await moveDiary(from, to, { mapping, choices, newId: () => 'fresh' });
  }

  it('fills the person’s blanks, and changes a value only by choice', async () => {
    const [own, account] = [await phone(), await phone()];
    await account.put(person('lea', { targets: targets({ lunch: 60, dinner: 70 }) }));
    const settings = { targets: targets({ lunch: 55, snack: 15, dinner: 65 }), exchangeGrams: 10 };
    await own.put(person('own', { ...settings, fibreInCarbs: true, pinnedFoodIds: ['honey'] }));
    await move(own, account, { own: { fibreInCarbs: 'other', lunch: 'other', dinner: 'kept' } });
    expect(await account.persons()).toMatchObject([
      {
        id: 'lea',
        targets: { lunch: 55, snack: 15, dinner: 70 },
        exchangeGrams: 10,
        fibreInCarbs: true,
        pinnedFoodIds: ['honey'],
      },
    ]);
  });

  it('joins both parents’ copies of a lost account, and offers the later edit', async () => {
    await dad.put({ ...(await dad.get('meal', 'a')), items: [directItem('i', 15)], totalCarbs: 15 });
    await dad.log('c', 'lea', 30);
    const account = await phone();
    for (const copy of [mum, dad, dad]) await move(copy, account);
    expect(await account.diary()).toEqual({ lea: [15, 30], twin: [20] });
    expect(await account.conflicts.list()).toMatchObject([{ id: 'a', choices: [{}, {}] }]);
  });

  it('brings what was still to be settled, and a person whom the account has deleted', async () => {
    await mum.put({ ...(await mum.get('meal', 'a')), note: 'Mum' });
    await dad.put({ ...(await dad.get('meal', 'a')), note: 'Dad' });
    await deletePerson(mum, 'twin');
    await dad.log('late', 'twin');
    await syncBoth();
    const account = await phone();
    await account.put(person('lea'));
    await deletePerson(account, 'lea');
    await move(dad, account);
    expect(await account.diary()).toEqual({ fresh: [10] });
    const [{ choices }] = await account.conflicts.list();
    expect(choices.map(({ record }) => record.note)).toEqual(['Dad', 'Mum']);
    expect(await account.stranded.list()).toMatchObject([{ meals: [{ id: 'late' }] }]);
  });
});

describe('a wrong clock', () => {
  const misdated = async () => (await mum.clock.status()).misdated.map((each) => each.meal.id);

  it.each([YEAR, -YEAR, 24 * HOUR, -24 * HOUR])('of %i ms re-dates only what it dated', async (error) => {
    await mum.log('before', 'lea');
    mum.clockError = error;
    await mum.log('offline', 'lea');
    await mum.log('by-hand', 'lea', 10, momentOf(new Date(time)));
    await mum.put({ ...(await mum.get('meal', 'b')), note: 'Edited' });
    await mum.sync();
    expect(Math.abs((await mum.clock.status()).error - error)).toBeLessThan(5000);

    await mum.log('warned', 'lea');
    mum.clockError = 0;
    await mum.log('after', 'lea');
    await mum.sync();
    expect([(await mum.clock.status()).error, await misdated()]).toEqual([0, ['offline', 'warned']]);

    await mum.clock.redate();
    await syncBoth();
    for (const id of ['before', 'offline', 'by-hand', 'warned', 'after']) {
      expect(Math.abs(Date.parse((await dad.get('meal', id)).eatenAt) - time)).toBeLessThan(HOUR);
    }
    expect([await misdated(), await dad.conflicts.list()]).toEqual([[], []]);
  });

  it('is not mentioned for a few minutes, and the dates can be kept', async () => {
    mum.clockError = 5 * 60_000;
    await mum.log('near', 'lea');
    await mum.sync();
    expect(await mum.clock.status()).toEqual({ error: 0, misdated: [] });
    mum.clockError = YEAR;
    await mum.log('far', 'lea');
    await mum.sync();
    await mum.clock.keepDates();
    expect([await misdated(), (await mum.get('meal', 'far')).day.slice(0, 4)]).toEqual([[], '2027']);
  });
});
