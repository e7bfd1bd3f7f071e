import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { MARKS_IN_HEAD } from '@carb-diary/server/api/sync/history';
import { saveSharedFoods } from '@carb-diary/server/api/sync/shared-foods';
import { beforeEach, describe, expect, it } from 'vitest';
import { openServer } from '../server';
import { copyStore, putBack } from '../store-copy';
import { openPhone, syncInTurn, withCarbs } from './phone';

const meal = (id, grams) => withCarbs(sampleMeal({ id }), grams);
const bread = (id) => sampleFood({ id, scope: 'shared' });

/** What must happen on every store when an older copy of it is put back, with no new epoch. */
export function describeRollbacks(name, openStore) {
  describe(`an older copy put back on ${name}`, () => {
    let server, mum, dad;
    beforeEach(async () => {
      server = await openServer(await openStore());
      [mum, dad] = [await openPhone(server), await openPhone(server)];
      await mum.put(samplePerson());
      await syncInTurn(mum, dad);
    });

    async function commitMany(count) {
      for (let n = 0; n < count; n += 1) {
        await dad.put({ ...(await dad.get('person', 'lea')), name: `Léa ${n}` });
        await dad.sync();
      }
    }

    async function replyType(phone) {
      let type;
      await phone.trip(async (request) => {
        const reply = await server.handle('family', request);
        type = reply.body.type;
        return reply;
      });
      return type;
    }

    it.each([0, 1, MARKS_IN_HEAD + 1])('loses neither meal after %i more commits', async (commits) => {
      const copy = await copyStore(server.store);
      await mum.put(meal('a', 45));
      await mum.sync();
      await putBack(server.store, copy);
      await dad.put(meal('b', 80));
      await dad.sync();
      await commitMany(commits);
      await syncInTurn(mum, dad);
      for (const phone of [mum, dad]) expect(await phone.totals()).toEqual([45, 80]);
    });

    it('brings shared foods back, and takes from a member one that nobody can send again', async () => {
      const member = await openPhone(server, 'neighbour');
      const copy = await copyStore(server.store);
      await mum.put(bread('rye'));
      await mum.sync();
      await saveSharedFoods(server.store, [bread('gone')]);
      await member.sync();
      await putBack(server.store, copy);
      await dad.put(bread('spelt'), bread('wheat'));
      await syncInTurn(dad, member, mum, dad, member);
      for (const phone of [mum, dad, member]) {
        expect((await phone.foods()).map(({ id }) => id)).toEqual(['rye', 'spelt', 'wheat']);
      }
    });

    it('asks nothing again of a device that was only away for long', async () => {
      await commitMany(2 * MARKS_IN_HEAD + 1);
      expect(await replyType(mum)).toBe('page');
    });

    it('takes on a store and a cursor from before commits were marked', async () => {
      const unmarked = async () =>
        (await copyStore(server.store)).map(({ head: { marks, ...head }, ...rest }) => ({ ...rest, head }));
      const older = await unmarked();
      await commitMany(1);
      await putBack(server.store, await unmarked());
      const ask = async () => {
        const cursors = { own: { done: 2, pass: null }, shared: { done: 0, pass: null } };
        const body = { format: 1, accountId: 'family', epoch: 'first', cursors, changes: [] };
        return (await server.handle('family', { method: 'POST', path: '/api/sync', body })).body.type;
      };
      expect(await ask()).toBe('page');
      await dad.put(meal('b', 80));
      await dad.sync();
      expect(await ask()).toBe('page');

      await putBack(server.store, older);
      await dad.sync();
      expect(await ask()).toBe('reset');
    });
  });
}
