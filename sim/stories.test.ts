import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { backupEntries, isBackupEntry, restoreEntries } from '@carb-diary/server/api/sync/record-backup';
import { listSharedFoods, saveSharedFoods } from '@carb-diary/server/api/sync/shared-foods';
import { beforeEach, describe, expect, it } from 'vitest';
import { memoryStore, openServer } from './server';
import { openPhone, syncInTurn, withCarbs } from './test/phone';

// The stories that the design tells, one by one, between real replicas and the real API.

let server, mum, dad, time;

const phone = (account = 'family') => openPhone(server, account, () => new Date((time += 1000)));
const manyMeals = (count, fields) =>
  Array.from({ length: count }, (_, n) => sampleMeal({ id: `m${n}`, ...fields }));

const syncBoth = () => syncInTurn(mum, dad, mum);

async function serverEntries() {
  const lines = [];
  for await (const line of backupEntries(server.store)) lines.push(line);
  return lines;
}

beforeEach(async () => {
  time = Date.parse('2026-06-13T00:00:00Z');
  server = await openServer(await memoryStore());
  [mum, dad] = [await phone(), await phone()];
  await mum.put(samplePerson(), withCarbs(sampleMeal(), 40));
  await syncBoth();
});

it('stores one meal when the reply is lost twice', async () => {
  await mum.put(sampleMeal({ id: 'dinner' }));
  expect([await mum.tripLosingReply(), await mum.tripLosingReply()]).toEqual(['offline', 'offline']);
  expect(await mum.outbox.pendingIds('meal')).toEqual(['dinner']);
  await syncBoth();
  expect([await dad.countMeals('lea'), await dad.choices(), await mum.outbox.pendingIds('meal')]).toEqual([
    2,
    [],
    [],
  ]);
});

describe('conflicts', () => {
  it('shows the later of two edits on both, offers the other on both, and settles on both', async () => {
    await dad.put(withCarbs(await dad.lunch(), 55));
    await mum.put(withCarbs(await mum.lunch(), 50));
    await syncBoth();
    for (const device of [mum, dad]) {
      expect([(await device.lunch()).totalCarbs, await device.choices()]).toEqual([50, [50, 55]]);
    }
    const [conflict] = await dad.conflicts.list();
    expect(conflict.choices.map(({ mine }) => mine)).toEqual([false, true]);
    await dad.conflicts.settle(conflict, conflict.choices[1]);
    await syncBoth();
    expect([(await mum.lunch()).totalCarbs, await mum.choices()]).toEqual([55, []]);
  });

  it('keeps a version that arrived while the editor was open', async () => {
    const opened = await mum.lunch();
    await dad.put(withCarbs(opened, 55));
    await syncBoth();
    await mum.put(withCarbs(opened, 50));
    await mum.put(withCarbs(opened, 51));
    expect(await mum.choices()).toEqual([51, 55]);
  });

  it("keeps a newer app's field when an older app saves from an editor that has gone stale", async () => {
    const opened = await mum.lunch();
    await dad.put({ ...(await dad.lunch()), photo: 'plate' });
    await syncBoth();
    await mum.put(withCarbs(opened, 55));
    await syncBoth();
    expect(await dad.lunch()).toMatchObject({ totalCarbs: 55, photo: 'plate' });
  });

  it("does not take another's version for the opened one when both have one stamp", async () => {
    const start = time;
    await mum.put(withCarbs(await mum.lunch(), 50));
    time = start;
    await dad.put(withCarbs(await dad.lunch(), 55));
    const opened = await mum.lunch();
    expect(opened.updatedAt).toBe((await dad.lunch()).updatedAt);
    await mum.put(withCarbs(opened, 51));
    await syncBoth();
    await mum.put(withCarbs(opened, 52));
    expect(await mum.choices()).toEqual([52, 55]);
  });

  it('offers an edit that lost to a deletion', async () => {
    await dad.put(withCarbs(await dad.lunch(), 55));
    await mum.write([{ remove: sampleMeal() }]);
    await syncBoth();
    expect([await dad.lunch(), await dad.choices()]).toEqual([null, [null, 55]]);
  });

  it('lets a third device edit a meal that two others restored from one backup', async () => {
    for (const device of [mum, dad]) await device.write([{ restore: sampleMeal({ id: 'old' }) }]);
    await syncBoth();
    const tablet = await phone();
    await tablet.sync();
    await tablet.put(withCarbs(await tablet.get('meal', 'old'), 60));
    expect(await tablet.choices()).toEqual([]);
  });

  it('asks nothing when both made the same change, or when one followed the other', async () => {
    for (const device of [mum, dad]) await device.put(withCarbs(await device.lunch(), 50));
    await syncBoth();
    await dad.put({ ...withCarbs(await dad.lunch(), 60), fromNewerApp: true });
    await syncBoth();
    expect(await mum.lunch()).toMatchObject({ totalCarbs: 60, fromNewerApp: true });
    expect(await mum.choices()).toEqual([]);
  });
});

describe('deleting a person', () => {
  it('erases their meals everywhere, though the device that did it goes away half way', async () => {
    await mum.put(
      samplePerson({ id: 'tom' }),
      sampleMeal({ id: 'kept', personId: 'tom' }),
      ...manyMeals(400, { note: 'secret' }),
    );
    await syncBoth();
    await mum.write([{ remove: samplePerson() }]);
    expect(await mum.trip()).toMatchObject({ more: true });
    await dad.sync();
    expect([await dad.countMeals('lea'), await dad.countMeals('tom')]).toEqual([0, 1]);
    expect(JSON.stringify(await serverEntries())).not.toContain('secret');
  });

  it('leaves nothing stuck in the outbox when an erased meal arrives a page before the deletion', async () => {
    await mum.write([{ remove: samplePerson() }]);
    await restoreEntries(server.store, []);
    await mum.trip();
    await dad.trip();
    // The deletion is stored alone, and dad hears only that his meal is refused.
    const pick = (request, keep) => ({
      ...request,
      body: { ...request.body, changes: request.body.changes.filter(keep) },
    });
    await mum.trip((request) =>
      server
        .handle(
          'family',
          pick(request, ({ kind }) => kind === 'person'),
        )
        .then(() => Promise.reject()),
    );
    const hearing = (keep) => async (request) => {
      const { status, body } = await server.handle('family', request);
      return { status, body: { ...body, cursors: request.body.cursors, entries: body.entries.filter(keep) } };
    };
    await dad.trip(hearing(() => false));
    await mum.sync();
    await dad.trip(hearing(({ kind }) => kind === 'meal'));
    await dad.sync();
    expect(await dad.outbox.count()).toEqual({ meals: 0, others: 0 });
  });

  it('cannot be undone by a device that was offline, which is asked about its unsent meals', async () => {
    await dad.put(samplePerson({ id: 'tom' }), sampleMeal({ id: 'dinner' }));
    await mum.write([{ remove: samplePerson() }]);
    await dad.put({ ...(await dad.get('person', 'lea')), color: 'blue' });
    await syncBoth();
    expect(await mum.persons()).toMatchObject([{ id: 'tom' }]);
    const groups = await dad.stranded.list();
    expect(groups).toMatchObject([{ personName: 'Léa', meals: [{ id: 'dinner' }] }]);
    expect(await dad.outbox.count()).toEqual({ meals: 1, others: 0 });
    expect(await dad.outbox.records()).toMatchObject([{ id: 'dinner' }]);

    await dad.stranded.move(groups[0], 'tom');
    await syncBoth();
    expect([await mum.countMeals('tom'), await dad.stranded.list()]).toEqual([1, []]);
  });
});

describe('refused changes', () => {
  it("keeps a member's shared food with the reason, sends what is behind it, and discards it", async () => {
    const neighbour = await phone('neighbour');
    await saveSharedFoods(server.store, [sampleFood()]);
    await neighbour.sync();
    await neighbour.put({ ...(await neighbour.get('food', 'granola')), name: 'Mine' }, samplePerson());
    await neighbour.sync();
    const [change] = await neighbour.outbox.refused();
    expect(change).toMatchObject({ record: { name: 'Mine' }, refusal: { reason: 'notPermitted' } });
    expect(await neighbour.outbox.count()).toEqual({ meals: 0, others: 1 });

    await saveSharedFoods(server.store, [sampleFood({ name: 'Corrected' })]);
    await neighbour.sync();
    await neighbour.outbox.discard(change);
    expect(await neighbour.foods()).toMatchObject([{ name: 'Corrected', scope: 'shared' }]);
    expect(await listSharedFoods(server.store)).toEqual(await neighbour.foods());
  });

  it('refuses a 51st person, who can be retried, or discarded without losing a meal', async () => {
    await mum.put(...Array.from({ length: 49 }, (_, n) => samplePerson({ id: `p${n}` })));
    await dad.put(
      samplePerson({ id: 'x' }),
      samplePerson({ id: 'y' }),
      sampleMeal({ id: 'm', personId: 'y' }),
    );
    await syncBoth();
    expect(await dad.outbox.refused()).toMatchObject(
      new Array(2).fill({ refusal: { reason: 'personLimit' } }),
    );

    await mum.write([{ remove: { kind: 'person', id: 'p0' } }]);
    await dad.outbox.retry({ kind: 'person', id: 'x', shared: false });
    await dad.outbox.discard({ kind: 'person', id: 'y', shared: false });
    await syncBoth();
    expect(await dad.persons()).toEqual(await mum.persons());
    expect(await dad.persons()).toHaveLength(50);
    expect(await dad.stranded.list()).toMatchObject([{ meals: [{ id: 'm' }] }]);
  });
});

it('brings persons and the newest meals first, and is complete only at the end', async () => {
  await mum.put(...manyMeals(600));
  await mum.sync();
  await mum.put(sampleMeal({ id: 'newest' }));
  await mum.sync();
  const fresh = await phone();
  expect(await fresh.trip()).toMatchObject({ more: true, position: { complete: false, lastSyncedAt: null } });
  expect([await fresh.persons(), await fresh.get('meal', 'newest'), await fresh.lunch()]).toMatchObject([
    [{}],
    {},
    null,
  ]);

  await mum.put(withCarbs(await mum.lunch(), 55));
  await mum.sync();
  expect(await fresh.trip()).toMatchObject({ position: { complete: false } });
  expect(await fresh.trip()).toMatchObject({ more: false, position: { complete: true } });
  expect([await fresh.countMeals('lea'), (await fresh.lunch()).totalCarbs]).toEqual([602, 55]);
});

it('splits large records by bytes in both directions', async () => {
  await mum.put(...manyMeals(25, { fromNewerApp: 'é'.repeat(55_000) }));
  await mum.sync();
  await dad.trip();
  expect(await dad.countMeals('lea')).toBe(10);
  await dad.sync();
  expect(await dad.countMeals('lea')).toBe(26);
});

it('gets back from devices what a restored backup lacks, deletions included', async () => {
  const backup = JSON.parse(JSON.stringify(await serverEntries()));
  expect(backup.map(isBackupEntry)).toEqual([true, true]);
  expect([null, { ...backup[0], owner: 'shared' }].map(isBackupEntry)).toEqual([false, false]);
  await mum.write([{ remove: sampleMeal() }, { put: sampleMeal({ id: 'dinner' }) }]);
  await mum.sync();
  await restoreEntries(server.store, backup);
  await syncBoth();
  expect(await dad.page('meal', null, 9)).toMatchObject([{ id: 'dinner' }]);
});

it('keeps only what is unsent for a disabled account, and fetches the rest when it is back', async () => {
  await mum.put(sampleMeal({ id: 'dinner' }));
  await server.setDisabled('family', true);
  expect(await mum.trip()).toBe('disabled');
  await mum.outbox.keepOnlyUnsent();
  expect([await mum.persons(), await mum.page('meal', null, 9)]).toMatchObject([[], [{ id: 'dinner' }]]);
  await server.setDisabled('family', false);
  await syncBoth();
  expect([await mum.countMeals('lea'), await dad.countMeals('lea')]).toEqual([2, 2]);
});

it('does not replace a version of its own that it forgot while disabled', async () => {
  await mum.put(withCarbs(await mum.lunch(), 50));
  await dad.put(withCarbs(await dad.lunch(), 55));
  await syncBoth();
  const opened = await mum.lunch();
  await mum.outbox.keepOnlyUnsent();
  await mum.put(withCarbs(opened, 56));
  await syncBoth();
  expect(await dad.choices()).toEqual([56, 55, 50]);
});
