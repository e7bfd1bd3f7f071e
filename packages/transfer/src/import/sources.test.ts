import { wallTime } from '@carb-diary/core/records/days';
import type { Meal } from '@carb-diary/core/records/meal';
import { referenceFile } from '@carb-diary/foods/test/reference-data';
import { workbook } from '@carb-diary/foods/test/workbook';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { bytesOf, read, sampleFile } from '../test/importing';
import { dateReadings, readTime } from './cell-dates';
import { findDiaryTable } from './find-table';
import { openDiaryFile } from './open-file';
import { previewDiaryFile } from './preview-file';

const lines = (meals: Meal[]) =>
  meals.map((meal) => `${meal.day} ${wallTime(meal)} ${meal.type} ${meal.totalCarbs}`);
const simple = (...rows: string[]) => ['Date;Meal;Carbohydrates (g)', ...rows, ''].join('\n');

test('Cronometer: foods become meals, and a blank figure is reported and named in its meal', async () => {
  const { meals, problems, untimed } = await read(sampleFile('cronometer'));
  expect(lines(meals)).toEqual([
    '2026-03-04 07:05 breakfast 45.4',
    '2026-03-04 10:30 snack 25.1',
    '2026-03-04 16:15 snack 12',
    '2026-03-15 19:30 dinner 60.5',
    '2026-03-15 13:00 lunch 44',
  ]);
  expect(meals[0]?.items).toMatchObject([
    { name: 'Oats, rolled', served: 40, basis: { unit: 'g' } },
    { name: 'Crème de marrons', count: 1.5, measure: { label: 'tbsp' }, basis: { fibre: null } },
  ]);
  expect([problems, untimed]).toEqual([['7 noCarbs'], 1]);
  expect([meals[3]?.note, meals[4]?.note]).toEqual([expect.stringContaining('House bread'), 'Pre-workout']);
});

test('fibre comes off Cronometer’s and MyFitnessPal’s figures for a person who excludes it, and not off mySugr’s', async () => {
  const totals = async (name: string, sourceIncludesFibre?: boolean) =>
    (await read(sampleFile(name), { fibreInCarbs: () => false, sourceIncludesFibre })).meals.map(
      (meal) => meal.totalCarbs,
    );
  expect(await totals('cronometer')).toEqual([41.3, 20.8, 12, 45.5, 44]);
  expect(await totals('myfitnesspal')).toEqual([40.5, 56.2, 20]);
  expect(await totals('myfitnesspal', false)).toEqual([45.5, 60.2, 22]);
  expect(await totals('mysugr')).toEqual([62.5, 15, 20]);
});

test('MyFitnessPal: the rows of a meal add up, and a meal with no figure is not a 0 g meal', async () => {
  const { meals, problems } = await read(sampleFile('myfitnesspal'));
  expect(lines(meals)).toEqual([
    '2026-03-04 07:05 breakfast 45.5',
    '2026-03-04 12:30 lunch 60.2',
    '2026-03-15 15:30 snack 22',
  ]);
  expect([meals[1]?.note, problems]).toEqual(['Café with Zoé', ['6 noCarbs']]);
});

test('mySugr: tags give the type and the hypo mark, and glucose readings are passed over', async () => {
  const { meals, problems } = await read(sampleFile('mysugr'));
  expect(meals).toMatchObject([
    { eatenAt: '2026-03-15T18:40:00.000Z', type: 'dinner', hypo: false, note: 'Ate late' },
    { type: 'snack', hypo: true },
    { day: '2026-03-04', eatenAt: '2026-03-04T05:10:00.000Z', offsetMinutes: -300 },
  ]);
  expect(problems).toEqual(['6 noCarbs']);
});

const german = (unit: string) =>
  `Datum,Zeit,Tags,"Mahlzeitkohlenhydrate (${unit})"\n07.08.2017,21:00:00,Mittagessen,"4,5"\n`;

test('mySugr’s exchanges are multiplied by their factor', async () => {
  expect(lines((await read(german('Broteinheiten, Faktor 12'))).meals)).toEqual([
    '2017-08-07 21:00 lunch 54',
  ]);
});

test('a mySugr header that names both grams and a factor is asked about', async () => {
  const file = german('Gramm, Faktor 12');
  expect((await openDiaryFile(bytesOf(file))).unitQuestion).toBe(12);
  await expect(previewDiaryFile(bytesOf(file), { fibreInCarbs: true })).rejects.toThrow('--carb-unit');
  expect((await read(file, { carbUnit: 'grams' })).meals[0]?.totalCarbs).toBe(4.5);
  expect((await read(file, { carbUnit: 'exchanges' })).meals[0]?.totalCarbs).toBe(54);
});

test.each([
  ['Petit-déjeuner,Déjeuner,Dîner', 'breakfast,lunch,dinner'],
  ['Déjeuner,Dîner,Souper', 'breakfast,lunch,dinner'],
  ['Petit-déjeuner,Déjeuner,Dîner,Souper', 'breakfast,lunch,dinner,dinner'],
  ['Petit-déjeuner,Dîner,Souper', 'breakfast,lunch,dinner'],
])('the meals %s are %s', async (names, types) => {
  const { meals } = await read(simple(...names.split(',').map((name) => `2026-01-05;${name};10`)));
  expect(meals.map((meal) => meal.type).join()).toBe(types);
});

test('an evening snack is a snack, even at dinner time', async () => {
  const { meals } = await read(simple('2026-01-05 20:30;Evening Snack;10'));
  expect(meals).toMatchObject([{ type: 'snack', note: 'Evening Snack' }]);
});

test('a workbook’s time cells are fractions of a day', async () => {
  const rows = [0.25, 0.5, 0.75].map((time) => [{ xml: 's="2"><v>46027</v>' }, time, 'Snacks', 10]);
  const { meals } = await read(workbook({ Diary: [['Date', 'Time', 'Meal', 'Carbohydrates (g)'], ...rows] }));
  expect(lines(meals)).toEqual(['06:00', '12:00', '18:00'].map((time) => `2026-01-05 ${time} snack 10`));
});

const ZINC = 'Day,Food Name,Amount,Zinc (mg),Carbs (g),Category\n2026-01-05,Rice,50.00 g,1,40,\n';

test('a stray comma never makes another nutrient the carbohydrate', async () => {
  const { meals, problems } = await read(`${ZINC}2026-01-06,Oats, rolled,40.00 g,2,27,\n`);
  expect([meals.map((meal) => meal.totalCarbs), problems]).toEqual([[40], ['3 extraCells']]);
  expect((await read(simple('2026-01-05;Lunch;1;', '2026-01-06;Lunch;2;'))).problems).toEqual([]);
});

test('exports pasted together are read only if they have the same columns', async () => {
  expect((await read(ZINC + ZINC.toLowerCase().replace('05', '06'))).meals).toHaveLength(2);
  const other = 'Day,Food Name,Amount,Carbs (g),Fiber (g)\n2026-01-06,Oats,40.00 g,27,4\n';
  await expect(read(ZINC + other)).rejects.toMatchObject({ code: 'secondHeader', row: 3 });
});

test('the headers of real exports are recognised', (context) => {
  const folder = referenceFile(context, 'diary-exports');
  for (const name of readdirSync(folder)) {
    const [cells = []] = Papa.parse<string[]>(readFileSync(join(folder, name), 'utf8')).data;
    const table = findDiaryTable({ name, rows: [{ number: 1, cells }] });
    expect(table?.source.source).toBe(name.split('-')[0]);
    const absent = Object.entries(table?.columns ?? {}).flatMap(([column, place]) =>
      place === undefined ? column : [],
    );
    expect(
      absent.filter((column) => column !== 'zone' && !(column === 'time' && name.includes('2025'))),
    ).toEqual([]);
  }
});

test.each([
  '2017-08-07',
  '2017/8/7',
  '20170807',
  'Aug 7, 2017',
  '7 août 2017',
  '7. aug. 2017',
  '07-Aug-17',
  'lun. 7 août 2017',
  'Mon 2017-08-07',
  '42954',
  '2017-08-07T23:30:00',
  'Monday, August 7th, 2017 9:00 PM',
])('%s is 7 August 2017', (cell) =>
  expect(dateReadings(cell)).toEqual({
    dayFirst: '2017-08-07',
    monthFirst: '2017-08-07',
    yearFirst: '2017-08-07',
  }),
);

test.each([
  ['7:05 AM', '07:05'],
  ['12:10\u202fa.m.', '00:10'],
  ['12:10:59 PM', '12:10'],
  ['19h05', '19:05'],
  ['19.05.30', '19:05'],
  ['0.2951388888888889', '07:05'],
  ['00.25', '00:25'],
  ['46027.75', '18:00'],
  ['25:00', null],
  ['13:00 PM', null],
])('the time %s reads as %s', (cell, time) => expect(readTime(cell)).toBe(time));

test('day and month are asked about, unless another date settles them', async () => {
  const twoWays = simple('03/04/2026;Lunch;10');
  expect((await openDiaryFile(bytesOf(twoWays))).dateQuestion).toEqual({
    row: 2,
    text: '03/04/2026',
    readings: [
      { order: 'dayFirst', day: '2026-04-03' },
      { order: 'monthFirst', day: '2026-03-04' },
    ],
  });
  await expect(previewDiaryFile(bytesOf(twoWays), { fibreInCarbs: true })).rejects.toThrow(
    /Row 2: “03\/04\/2026”.*--date-order/,
  );
  expect((await read(twoWays, { dateOrder: 'monthFirst' })).meals[0]?.day).toBe('2026-03-04');
  expect((await read(`${twoWays}03/15/2026;Lunch;10\n`)).meals[0]?.day).toBe('2026-03-04');
  expect((await read(`${twoWays}15/03/2026;Lunch;10\n`)).meals[0]?.day).toBe('2026-04-03');
});

const daysOf = async (dates: string[], dateOrder?) =>
  (await read(simple(...dates.map((date) => `${date};Lunch;10`)), { dateOrder })).meals.map(
    (meal) => meal.day,
  );

test('dotted dates have the day first, unless the file shows otherwise', async () => {
  expect(await daysOf(['03.04.2026'])).toEqual(['2026-04-03']);
  expect(await daysOf(['03.04.2026', '03.15.2026'])).toEqual(['2026-03-04', '2026-03-15']);
});

test('26-03-14 may have its year first', async () => {
  await expect(daysOf(['26-03-14'])).rejects.toMatchObject({ code: 'ambiguousDate' });
  expect(await daysOf(['26-03-14'], 'yearFirst')).toEqual(['2026-03-14']);
  expect(await daysOf(['26/03/14'])).toEqual(['2014-03-26']);
});

test('each bad row is reported with its cause, and the others are read', async () => {
  const rows = [
    '2026-02-30;Lunch;1',
    ';Lunch;1',
    '2026-12-05;Lunch;1',
    '2026-01-01;Lunch;-4',
    '2026-01-02;Lunch;12abc',
    '2026-01-03;Lunch;1200',
    '2026-01-04;Lunch;N/A',
    '2026-01-05;Lunch;1,250',
    '2026-01-06;Lunch;12;5',
    '2026-01-07;Lunch;0',
  ];
  const { meals, problems } = await read(simple(...rows));
  expect(problems).toEqual([
    '2 badDate',
    '3 noDate',
    '4 futureDate',
    '5 notANumber',
    '6 notANumber',
    '7 tooMuchCarbs',
    '8 noCarbs',
    '9 ambiguous',
    '10 extraCells',
  ]);
  expect(lines(meals)).toEqual(['2026-01-07 12:30 lunch 0']);
});

test('the file’s other figures settle whether 1,250 has decimals', async () => {
  expect((await read(simple('2026-01-05;Lunch;1,250', '2026-01-06;Lunch;2,5'))).meals[0]?.totalCarbs).toBe(
    1.3,
  );
  expect((await read(simple('2026-01-05;Lunch;1,250', '2026-01-06;Lunch;2.5'))).problems).toEqual([
    '2 tooMuchCarbs',
  ]);
});

test('more foods than a meal may hold make two meals', async () => {
  const { meals } = await read(simple(...Array<string>(60).fill('2026-01-05;Lunch;1')));
  expect(meals.map((meal) => meal.totalCarbs)).toEqual([50, 10]);
});

test('the command’s preview leaves a list of foods to the food import', async () => {
  const preview = (text: string) => previewDiaryFile(bytesOf(text), { fibreInCarbs: true });
  expect(await preview('Food Name,Amount,Carbs (g)\nOats,100 g,60\n')).toBeNull();
  expect(await preview(simple('2026-01-05;Dinner;12,5', '2026-01-06;Lunch;'))).toEqual({
    foods: [],
    meals: [{ day: '2026-01-05', type: 'dinner', totalCarbs: 12.5 }],
    problems: [{ row: 3, message: 'No carbohydrate figure. Left out.' }],
  });
});
