import { directItem } from '@carb-diary/core/counting/items';
import { samplePerson } from '@carb-diary/samples/records';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { diaryWith, importInto, planOf, read, sampleFile } from '../test/importing';
import { redoImport, undoImport } from './apply';
import { previewUndo } from './undo-preview';

const DAY = '2026-03-04';
const table =
  (header) =>
  (...rows) =>
    `${header}\n${rows.map((row) => `${DAY},${row}\n`).join('')}`;
const cronometer = table('Day,Time,Group,Food Name,Carbs (g)');
const myFitnessPal = table('Date,Time,Meal,Carbohydrates (g)');
const mySugr = table('Date,Time,Tags,"Meal Carbohydrates (Grams, Factor 1)"');
const totals = async (diary) => (await diary.meals('lea', DAY, DAY)).map((meal) => meal.totalCarbs).sort();

const UNTIMED = cronometer(',Snacks,Apple,20', ',Snacks,Milk,15');
const TIMED = cronometer('10:00,Snacks,Apple,20', '16:00,Snacks,Milk,15');
const UNGROUPED = cronometer(',,Apple,20', ',,Milk,15');
const GROUPED = cronometer('08:10,Breakfast,Apple,20', '13:10,Lunch,Milk,15');

test.each([
  [UNTIMED, TIMED, [35], [15, 20]],
  [UNTIMED, TIMED.replace('16:00', '21:00'), [35], [15, 20]],
  [TIMED, UNTIMED, [15, 20], [35]],
  [UNGROUPED, GROUPED, [35], [15, 20]],
  [GROUPED, UNGROUPED, [15, 20], [35]],
  [myFitnessPal(',Snacks,35'), myFitnessPal('10:00,Snacks,20', '21:00,Snacks,15'), [35], [15, 20]],
  [myFitnessPal('10:00,Snacks,20', '21:00,Snacks,15'), myFitnessPal(',Snacks,35'), [15, 20], [35]],
])('a day grouped in two ways is counted once: %j then %j', async (first, second, kept, taken) => {
  const diary = await diaryWith(samplePerson());
  await importInto(diary, first);
  await importInto(diary, second);
  expect(await totals(diary)).toEqual(kept);
  const { entry } = await importInto(diary, second, { replace: true });
  expect(await totals(diary)).toEqual(taken);
  expect(await planOf(second, diary)).toMatchObject({ additions: [], differing: [] });
  const undone = await undoImport(entry, diary);
  expect(await totals(diary)).toEqual(kept);
  await redoImport(undone, diary);
  expect(await totals(diary)).toEqual(taken);
});

test('a snack that only the export with times has is added', async () => {
  const diary = await diaryWith(samplePerson());
  await importInto(diary, UNTIMED);
  await importInto(diary, `${TIMED}${DAY},21:00,Snacks,Biscuit,10\n`);
  expect(await totals(diary)).toEqual([10, 35]);
});

test('MyFitnessPal’s zip reads as its nutrition summary', async () => {
  const zip = zipSync({
    'Export/Exercise-Summary-2026.csv': strToU8(`Date,Exercise,Type\n${DAY},Running,Cardio\n`),
    'Export/Measurement-Summary-2026.csv': strToU8(''),
    'Export/Nutrition-Summary-2026.csv': strToU8(sampleFile('myfitnesspal')),
    '__MACOSX/Export/._Nutrition-Summary-2026.csv': new Uint8Array([0, 5, 22, 7]),
  });
  expect(await read(zip)).toEqual(await read(sampleFile('myfitnesspal')));
});

test('a mySugr meal eaten while feeling low is that meal, under the id that it always had', async () => {
  const { meals } = await read(mySugr('12:30,"Lunch, Hypo feeling",75', '15:00,"Snack, Hypo feeling",15'));
  expect(meals).toMatchObject([
    { type: 'lunch', hypo: false, id: `mysugr ["","${DAY}","12:30 true"] 0` },
    { type: 'snack', hypo: true },
  ]);
});

test('before an undo, what will go is counted and what was edited is named, also after a redo', async () => {
  const diary = await diaryWith(samplePerson());
  const { entry } = await importInto(diary, GROUPED);
  expect(await previewUndo(entry, diary)).toEqual({ meals: 2, foods: 0, restored: 0, edited: [] });
  const [, lunch] = await diary.meals('lea', DAY, DAY);
  await diary.write([{ put: { ...lunch, items: [directItem('a', 70)], totalCarbs: 70 } }]);
  const expected = { meals: 2, edited: [{ totalCarbs: 70 }] };
  expect(await previewUndo(entry, diary)).toMatchObject(expected);
  expect(await previewUndo(await redoImport(await undoImport(entry, diary), diary), diary)).toMatchObject(
    expected,
  );
});
