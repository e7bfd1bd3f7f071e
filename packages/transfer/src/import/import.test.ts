import { directItem } from '@carb-diary/core/counting/items';
import { LIMITS } from '@carb-diary/core/records/limits';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { backupOfRecords } from '../backup/write-backup';
import { csvOfDiaries } from '../csv/write-csv';
import type { RecordStore } from '../record-store';
import { mealsOver } from '../test/family';
import { bytesOf, diaryWith, everything, importInto, NOW, planOf, sampleFile } from '../test/importing';
import { redoImport, undoImport } from './apply';
import { findOtherImports } from './find-imports';
import { eraseSpentImports, pastImports } from './history';
import { openDiaryFile } from './open-file';
import { refusalText } from './problem-words';

const [LEA, TOM] = [samplePerson(), samplePerson({ id: 'tom', name: 'Tom' })];
const CRONOMETER = sampleFile('cronometer');

const backup = async (...records: Parameters<typeof backupOfRecords>[0]) =>
  bytesOf((await backupOfRecords(records, NOW))[0]).toString();
const totals = async (store: RecordStore) =>
  (await store.page('meal', null, 1e6)).map((meal) => meal.totalCarbs).sort((a, b) => a - b);

/** A database whose disk fills up after so many commits. */
function failingAfter(store: RecordStore, commits: number): RecordStore {
  const limited =
    <Args extends unknown[]>(commit: (...args: Args) => Promise<void>) =>
    (...args: Args) =>
      commits-- > 0 ? commit(...args) : Promise.reject(new Error('full'));
  return {
    persons: () => store.persons(),
    page: (...args) => store.page(...args),
    meals: (...args) => store.meals(...args),
    lookup: (...args) => store.lookup(...args),
    localValue: (key) => store.localValue(key),
    write: limited(store.write.bind(store)),
    setLocalValue: limited(store.setLocalValue.bind(store)),
  };
}

test('a file adds nothing the second time, even re-saved by a spreadsheet in another order', async () => {
  const diary = await diaryWith(LEA);
  await importInto(diary, CRONOMETER);
  const [header = '', ...rows] = CRONOMETER.trim().split('\n');
  const resaved = ['My diary', '', header.toUpperCase(), ...rows.reverse(), '']
    .join('\r\n')
    .replace(/2026-03-(\d\d)/g, '$1/03/2026')
    .replace(/:(\d\d) /g, ':$1:00 ');
  for (const file of [CRONOMETER, Buffer.from(resaved, 'latin1')]) {
    expect(await planOf(file, diary)).toMatchObject({ additions: [], differing: [], known: 5 });
  }
});

test('a later export adds its new meals, and one that grew is replaced only when asked', async () => {
  const diary = await diaryWith(LEA);
  const early = 'Date,Meal,Carbohydrates (g)\n2026-03-04,Lunch,40\n';
  const later = `${early}2026-03-04,Lunch,5\n2026-03-05,Lunch,60\n`;
  await importInto(diary, early);
  expect((await importInto(diary, later)).plan.problems).toMatchObject([
    { row: 2, fault: { code: 'differs' } },
  ]);
  expect(await totals(diary)).toEqual([40, 60]);
  const { entry } = await importInto(diary, later, { replace: true });
  expect(await totals(diary)).toEqual([45, 60]);
  await undoImport(entry, diary);
  expect(await totals(diary)).toEqual([40]);
});

test('a snack added or removed since the last export doubles none of that day’s others', async () => {
  const diary = await diaryWith(LEA);
  const snacks = (...hours: number[]) =>
    `Date,Meal,Time,Carbohydrates (g)\n${hours.map((hour) => `2026-03-04,Snacks,${hour}:00,${hour}\n`).join('')}`;
  for (const [file, expected] of [
    [snacks(16), [16]],
    [snacks(10, 16), [10, 16]],
    [snacks(10, 16), [10, 16]],
    [snacks(10, 21), [10, 16, 21]],
    [snacks(21), [10, 16, 21]],
  ] as const) {
    const { plan } = await importInto(diary, file);
    expect([await totals(diary), plan.problems]).toEqual([expected, []]);
  }
});

test('a row with no figure, removed since the last export, doubles nothing', async () => {
  const diary = await diaryWith(LEA);
  const file = 'Date,Meal,Time,Carbohydrates (g)\n2026-03-04,Snacks,16:00,16\n';
  await importInto(diary, `${file}2026-03-04,Snacks,10:00,\n`);
  expect(await planOf(file, diary)).toMatchObject({ additions: [], known: 1 });
});

test('a CSV goes into a second diary without touching the first', async () => {
  const diary = await diaryWith(LEA, TOM, sampleMeal());
  const file = await csvOfDiaries(diary, [LEA], 'fr');
  await importInto(diary, file, { personId: 'tom' });
  await importInto(diary, file, { personId: 'tom' });
  expect([await diary.countMeals('lea'), await diary.countMeals('tom')]).toEqual([1, 1]);
});

test('a figure corrected in the CSV wins over the amounts', async () => {
  const csv = bytesOf(await csvOfDiaries(await diaryWith(LEA, sampleMeal()), [LEA], 'en')).toString();
  const diary = await diaryWith();
  const { plan } = await importInto(diary, csv.replace('45,45,,45', '45,45,,30'));
  expect([await totals(diary), plan.problems[0]?.fault.code, plan.persons[0]?.name]).toEqual([
    [30],
    'figureOnly',
    'Léa',
  ]);
});

test('a spoilt amount in the CSV does not cost its row’s carbohydrate', async () => {
  const csv = bytesOf(await csvOfDiaries(await diaryWith(LEA, sampleMeal()), [LEA], 'en')).toString();
  const diary = await diaryWith();
  const { plan } = await importInto(diary, csv.replace('45,45,,45', '#VALUE!,45,,45'));
  expect([await totals(diary), plan.problems[0]?.fault.code]).toEqual([[45], 'figureOnly']);
});

test('undo takes out only what was imported, and redo brings it back with later edits', async () => {
  const diary = await diaryWith(LEA, sampleMeal());
  const { plan, entry } = await importInto(diary, sampleFile('mysugr'));
  const first = (await diary.get('meal', plan.additions[0]!.record.id))!;
  expect(first.importId).toBe(entry.id);
  await diary.write([{ put: { ...first, items: [directItem('a', 70)], totalCarbs: 70 } }]);
  const undone = await undoImport(entry, diary);
  expect(await totals(diary)).toEqual([45]);
  await redoImport(undone, diary);
  expect(await totals(diary)).toEqual([15, 20, 45, 70]);
  await undoImport(entry, diary);
  expect((await importInto(diary, sampleFile('mysugr'))).plan.returning).toBe(3);
  expect(await totals(diary)).toEqual([15, 20, 45, 62.5]);
  expect(await pastImports(diary)).toMatchObject([{ state: 'done', meals: 3 }]);
});

test('another device finds an import by the mark on its meals, and can undo it', async () => {
  const first = await diaryWith(LEA, sampleMeal());
  await importInto(first, CRONOMETER);
  const second = await diaryWith(...(await everything(first)));
  expect([await findOtherImports(second, 2), await findOtherImports(second, 2)]).toEqual([1, 0]);
  const [entry] = await pastImports(second);
  expect(entry).toMatchObject({ source: 'cronometer', meals: 5, personIds: ['lea'] });
  await undoImport(entry!, second);
  expect(await totals(second)).toEqual([45]);
});

test.each([1, 2, 3, 4, 5])(
  'an import, an undo and a redo stopped after %i commits finish when run again',
  async (commits) => {
    const file = await backup(LEA, ...mealsOver(20, '2026-06-12', 'lea'));
    const diary = await diaryWith();
    await expect(importInto(failingAfter(diary, commits), file)).rejects.toThrow('full');
    expect(await pastImports(diary)).toMatchObject([{ state: 'importing' }]);
    const { entry } = await importInto(diary, file);
    expect([entry.meals, await diary.countMeals('lea')]).toEqual([80, 80]);
    for (const [job, meals] of [
      [undoImport, 0],
      [redoImport, 80],
    ] as const) {
      await expect(job(entry, failingAfter(diary, commits))).rejects.toThrow('full');
      await job(entry, diary);
      expect(await diary.countMeals('lea')).toBe(meals);
    }
  },
);

test('a deleted person comes back under a new id, once, however often they are deleted', async () => {
  const file = await backup(LEA, sampleMeal());
  const diary = await diaryWith(LEA, sampleMeal());
  let id = 'lea';
  for (let round = 0; round < 2; round++) {
    await diary.write([{ remove: { kind: 'person', id } }]);
    expect(await pastImports(diary)).toHaveLength(round);
    await eraseSpentImports(diary);
    expect(await pastImports(diary)).toEqual([]);
    await importInto(diary, file);
    const [person] = await diary.persons();
    expect(person?.id).not.toBe(id);
    id = person!.id;
    expect([person?.name, await diary.countMeals(id)]).toEqual(['Léa', 1]);
    expect(await planOf(file, diary)).toMatchObject({ additions: [], differing: [] });
  }
});

test('unsent meals saved without their person go to the one chosen, and a shared food becomes personal', async () => {
  const diary = await diaryWith(TOM);
  await importInto(diary, await backup(sampleMeal(), sampleFood({ scope: 'shared' })));
  expect([await diary.countMeals('tom'), (await diary.foods())[0]?.scope]).toEqual([1, 'personal']);
});

test('a backup laid out anew still reads, and a bad record costs only itself', async () => {
  const file = await backup(
    LEA,
    sampleMeal(),
    sampleMeal({ id: 'b', totalCarbs: 1 }),
    sampleMeal({ id: 'c', format: 2 }),
    sampleMeal(),
  );
  for (const text of [
    `\ufeff${file.replace(/\n/g, '\r\n')}`,
    JSON.stringify(JSON.parse(file), null, 2),
    JSON.stringify(JSON.parse(file)),
  ]) {
    const plan = await planOf(text, await diaryWith());
    expect(plan.additions).toHaveLength(2);
    expect(plan.problems.map(({ row, fault }) => `${row} ${fault.code}`)).toEqual([
      '3 badRecord',
      '4 newerRecord',
      '5 repeated',
    ]);
  }
});

test('a file that is empty, wrong, cut short or too large is refused with its cause', async () => {
  const whole = await backup(LEA, sampleMeal());
  const cases: [string | Uint8Array, RegExp][] = [
    [await backup(), /nothing to import/],
    ['', /empty/],
    ['{"hello": 1}', /not a Carb Diary backup/],
    ['a,b\n1,2\n', /not a Carb Diary backup/],
    [whole.slice(0, whole.lastIndexOf(']')), /damaged or cut short/],
    [whole.slice(0, 300), /damaged or cut short/],
    [whole.replace('"version":1', '"version":2'), /newer Carb Diary/],
    [CRONOMETER.slice(0, CRONOMETER.indexOf('60.50') + 1), /cut short in row 6/],
    [CRONOMETER.replace(',Carbs (g)', ',Other'), /“Carbs \(g\)” is missing/],
    [Buffer.alloc(LIMITS.importBytes + 1, '{'), /50 MB/],
    [gzipSync(Buffer.alloc(LIMITS.importUnpackedBytes + 1, ' '), { level: 1 }), /50 MB/],
  ];
  for (const [file, message] of cases) {
    expect(await openDiaryFile(bytesOf(file)).catch((error) => refusalText(error, 'en'))).toMatch(message);
  }
});
