import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { backupOfRecords } from '../backup/write-backup';
import { csvOfDiaries } from '../csv/write-csv';
import { bytesOf, diaryWith, importInto, NOW, planOf } from '../test/importing';
import { destinationsOf } from './destinations';
import { openDiaryFile } from './open-file';

const [LEA, TOM] = [samplePerson(), samplePerson({ id: 'tom', name: 'Tom' })];
const TOMS_MEAL = sampleMeal({ id: 'toms', personId: 'tom' });
const backup = async (...records) => (await backupOfRecords(records, NOW))[0];
const csv = async (persons, ...meals) => csvOfDiaries(await diaryWith(...persons, ...meals), persons, 'en');
const NOTHING_NEW = { additions: [], differing: [] };

test('a file’s Léa is the Léa added here, also once she is renamed, and another would get her own name', async () => {
  for (const file of [await backup(LEA, sampleMeal()), await csv([LEA], sampleMeal())]) {
    const here = samplePerson({ id: 'here', name: 'lea' });
    const diary = await diaryWith(here);
    const { owners } = await openDiaryFile(bytesOf(file));
    const [{ newPerson }] = await destinationsOf(owners, diary, { fibreInCarbs: false, now: NOW });
    expect([newPerson.name, newPerson.color === here.color]).toEqual(['Léa 2', false]);
    await importInto(diary, file);
    expect([(await diary.persons()).length, await diary.countMeals('here')]).toEqual([1, 1]);
    await diary.write([{ restore: { ...here, name: 'Lili' } }]);
    expect(await planOf(file, diary)).toMatchObject(NOTHING_NEW);
  }
});

test('a CSV adds nothing after its persons are renamed, even with each other’s names', async () => {
  const file = await csv([LEA, TOM], sampleMeal(), TOMS_MEAL);
  const diary = await diaryWith({ ...LEA, name: 'Tom' }, { ...TOM, name: 'Léa' }, sampleMeal(), TOMS_MEAL);
  expect(await planOf(file, diary)).toMatchObject({ ...NOTHING_NEW, known: 2 });
});

test('two persons of one name stay two, and no longer look alike', async () => {
  const twin = { ...TOM, name: 'Léa' };
  const meals = [sampleMeal(), TOMS_MEAL];
  for (const file of [await backup(LEA, twin, ...meals), await csv([LEA, twin], ...meals)]) {
    const diary = await diaryWith();
    await importInto(diary, file);
    expect((await diary.persons()).map(({ name }) => name).sort()).toEqual(['Léa', 'Léa 2']);
    expect(await planOf(file, diary)).toMatchObject(NOTHING_NEW);
  }
});

test('a person from a CSV counts fibre as their latest meal did, whatever the device’s region', async () => {
  const earlier = sampleMeal({ id: 'earlier', day: '2020-01-01', eatenAt: '2020-01-01T12:00:00.000Z' });
  const file = await csv([LEA], { ...earlier, fibreInCarbs: false }, sampleMeal({ fibreInCarbs: true }));
  expect((await planOf(file, await diaryWith())).persons).toMatchObject([{ fibreInCarbs: true }]);
});
