import { mergeWrites } from '@carb-diary/replica/person-changes';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { expect, it } from 'vitest';
import { Dice } from './dice';
import { memoryStore, openServer } from './server';
import { copyStore, putBack } from './store-copy';
import { openPhone, syncInTurn } from './test/phone';

// The simulation's model cannot follow a meal that the app itself moves, so merges have a play of their own.

const STEPS = 60;
const FIRST_SEED = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 25);

/** Three phones, with wrong clocks, log, edit and merge in any order. Resolves to the notes still owed. */
async function play(dice, server, phones) {
  const owed = new Set();
  let copy = await copyStore(server.store);
  for (let step = 0; step < STEPS; step += 1) {
    const phone = dice.pick(phones);
    const persons = await phone.persons();
    const [person, other] = [dice.pick(persons), dice.pick(persons)];
    const meal = dice.pick(await phone.page('meal', null, 3));
    const note = `write ${step}`;
    const save = (record) => phone.put({ ...record, note }).then(() => owed.add(note));
    await dice.weighted([
      [3, () => phone.put(samplePerson({ id: `p${step}`, updatedAt: undefined }))],
      [6, () => person && save(sampleMeal({ id: `m${step}`, personId: person.id, updatedAt: undefined }))],
      [4, () => meal && save(meal).then(() => owed.delete(meal.note))],
      [2, () => person && phone.put({ ...person, targets: { ...person.targets, lunch: step } })],
      [4, () => person !== other && phone.write(mergeWrites(person, other, {}))],
      [8, () => phone.sync()],
      [2, () => phone.tripLosingReply()],
      [1, async () => (copy = await copyStore(server.store))],
      [1, () => putBack(server.store, copy)],
    ])();
  }
  return owed;
}

it('loses no meal, and leaves none out of sight, however persons are merged', async () => {
  const server = await openServer(await memoryStore());
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed += 1) {
    const dice = new Dice(seed);
    server.store = await memoryStore();
    let time = Date.parse('2026-06-12T10:00:00Z');
    const open = (error) => openPhone(server, 'family', () => new Date((time += 1000) + error));
    const phones = [await open(0), await open(86_400_000), await open(-86_400_000)];
    const owed = await play(dice, server, phones);
    await syncInTurn(...phones, ...phones, ...phones, ...phones);

    const views = [];
    for (const phone of phones) {
      const [persons, meals] = [await phone.persons(), await phone.page('meal', null, STEPS)];
      const offered = (await phone.conflicts.list()).flatMap(({ choices }) => choices);
      const notes = [...meals, ...offered.map(({ record }) => record)].map(({ note }) => note);
      const lost = [...owed].filter((note) => !notes.includes(note));
      const hidden = meals.filter(({ personId }) => !persons.some(({ id }) => id === personId));
      expect({ seed, lost, hidden }).toEqual({ seed, lost: [], hidden: [] });
      views.push({ persons, meals });
      await phone.close();
    }
    expect(views, `seed ${seed}`).toEqual([views[0], views[0], views[0]]);
  }
});
