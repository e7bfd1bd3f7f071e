import { directItem, foodItem, snapshotOf, withShareEaten } from '@carb-diary/core/counting/items';
import { momentAt } from '@carb-diary/core/records/days';
import { draftEditing } from '@carb-diary/core/records/drafts';
import { CATEGORIES, FOOD_UNITS } from '@carb-diary/core/records/food';
import { MEAL_TYPES, type Meal, type Measure } from '@carb-diary/core/records/meal';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import fc from 'fast-check';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { backupOfAccount, backupOfRecords } from './backup/write-backup';
import { guardText, unguardText } from './csv/cell-text';
import { csvOfDiaries } from './csv/write-csv';
import { openDiaryFile } from './import/open-file';
import { mealsOver } from './test/family';
import { bytesOf, diaryWith, everything, importInto, NOW, planOf } from './test/importing';

const PERSONS = [
  samplePerson({ birthYear: 2019 }),
  samplePerson({ id: 'tom', name: '=Tom; "T"', fibreInCarbs: true }),
];

const piece = fc.constantFrom(...'=+-@\'";,\t\n 1/.eé€œ🍎<', 'Gâteau', 'n/a');
const anyText = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(''));
// The app trims what is typed.
const text = anyText.map((typed) => typed.trim());
const name = text.filter(Boolean);
const decimal = (max: number) => fc.integer({ min: 1, max: max * 1000 }).map((value) => value / 1000);
const measure: fc.Arbitrary<Measure> = fc.oneof(
  fc.constantFrom<Measure>({ kind: 'unit', size: 1 }, { kind: 'oz', size: 28.349523125 }),
  fc.record(
    { kind: fc.constant('portion'), size: decimal(50), label: name, estimate: fc.constant(true) },
    { requiredKeys: ['kind', 'size', 'label'] },
  ),
);
const snapshot = fc.record({
  foodId: fc.uuid(),
  name,
  category: fc.constantFrom(...CATEGORIES),
  basis: fc.record({
    per: fc.constantFrom(100, 30, 1250),
    unit: fc.constantFrom(...FOOD_UNITS),
    carbs: decimal(100),
    sugars: fc.option(decimal(9)),
    fibre: fc.option(decimal(9)),
    fibreInCarbs: fc.boolean(),
  }),
});
const item = (fibreInCarbs: boolean) =>
  fc
    .tuple(
      fc.oneof(
        fc.tuple(fc.uuid(), decimal(1000), text).map((parts) => directItem(...parts)),
        fc
          .tuple(
            fc.uuid(),
            snapshot,
            fc.record({ measure, count: fc.oneof(decimal(20), fc.constant(1 / 3)) }),
          )
          .map((parts) => foodItem(...parts, fibreInCarbs)),
      ),
      fc.constantFrom(1, 1, 0.5, 1 / 3, 0),
    )
    .map(([served, share]) => withShareEaten(served, share, fibreInCarbs));
const moment = fc
  .tuple(
    fc.constantFrom('2026-03-04', '2026-03-29', '2026-10-25'),
    fc.constantFrom('00:00', '00:30', '02:30', '23:59'),
    fc.constantFrom(0, 120, -300, 345),
    fc.nat(59_999),
  )
  .map(([day, time, offset, later]) => {
    const onTheMinute = momentAt(day, time, offset);
    return { ...onTheMinute, eatenAt: new Date(Date.parse(onTheMinute.eatenAt) + later).toISOString() };
  });
const meal = fc.boolean().chain((fibreInCarbs) =>
  fc
    .tuple(
      moment,
      fc.record({
        id: fc.uuid(),
        personId: fc.constantFrom('lea', 'tom'),
        type: fc.constantFrom(...MEAL_TYPES),
        items: fc.array(item(fibreInCarbs), { minLength: 1, maxLength: 4 }),
        note: fc.option(name),
        hypo: fc.boolean(),
        deviceName: text,
      }),
    )
    .map(([when, fields]) => sampleMeal({ ...when, ...fields, fibreInCarbs })),
);
const meals = fc.uniqueArray(meal, { minLength: 1, maxLength: 6, selector: ({ id }) => id });

test('a backup restores every record exactly, with fields that this app does not know', async () => {
  const unknown = fc.json({ maxDepth: 2 }).map((json) => JSON.parse(JSON.stringify(JSON.parse(json))));
  const property = fc.asyncProperty(meals, unknown, async (saved, future) => {
    const draft = {
      ...draftEditing(saved[0]!, { id: 'phone', name: '' }, () => 'draft', NOW),
      format: 1,
      updatedAt: NOW.toISOString(),
    };
    const records = [...PERSONS, sampleFood(), ...saved, draft].map((record) => ({ ...record, future }));
    const [from, to] = [await diaryWith(...records), await diaryWith()];
    const [file] = await backupOfAccount(from, ['lea', 'tom'], NOW);
    expect(JSON.parse(bytesOf(file).toString()).records).toHaveLength(records.length);
    await importInto(to, file);
    expect(await everything(to)).toEqual(await everything(from));
    expect(await planOf(file, to)).toMatchObject({ additions: [], problems: [] });
  });
  await fc.assert(property, { numRuns: 40 });
});

test.each(['en', 'fr'] as const)('a CSV in %s imports as the same diary', async (language) => {
  const content = ({ updatedAt, deviceId, importId, items, ...rest }: Meal) => ({
    ...rest,
    items: items.map(({ id, ...others }) => others),
  });
  const property = fc.asyncProperty(meals, async (saved) => {
    const [from, to] = [await diaryWith(...PERSONS, ...saved), await diaryWith(...PERSONS)];
    const file = await csvOfDiaries(from, PERSONS, language);
    expect((await importInto(to, file)).plan.problems).toEqual([]);
    expect((await to.page('meal', null, 99)).map(content)).toEqual(
      (await from.page('meal', null, 99)).map(content),
    );
    expect(await planOf(file, from)).toMatchObject({ additions: [], problems: [] });
  });
  await fc.assert(property, { numRuns: 80 });
});

test('no text becomes a formula, whichever separator the spreadsheet expects, and all of it comes back', () => {
  const property = fc.property(anyText, (typed) => {
    const cell = guardText(typed);
    expect(cell.split(/[,;\t\n]/).filter((part) => /^[ "]*[=+\-@]/.test(part))).toEqual([]);
    expect(unguardText(cell)).toBe(typed);
  });
  fc.assert(property, { numRuns: 5000 });
});

test.each([
  ['en', ',', ['Léa', '2026-06-12', '12:00', 'Lunch', "'=1+1", '12.5', '12.5', '', '12.5']],
  ['fr', ';', ['Léa', '2026-06-12', '12:00', 'Déjeuner', "'=1+1", '12,5', '12,5', '', '12,5']],
] as const)(
  'the CSV for Excel in %s has its separator, its decimals and a byte order mark',
  async (language, delimiter, first) => {
    const items = ['=1+1', 'Gâteau "maison"; 1/2', '1/2'].map((food, index) =>
      directItem(`item${index}`, 12.5, food),
    );
    const person = samplePerson({ exchangeGrams: 10 });
    const csv = bytesOf(
      await csvOfDiaries(await diaryWith(person, sampleMeal({ items })), [person], language),
    ).toString();
    const rows = Papa.parse<string[]>(csv, { delimiter }).data;
    expect(csv[0]).toBe('\ufeff');
    expect(rows[1]?.slice(0, 9)).toEqual(first);
    expect([rows[2]?.[4], rows[3]?.[4]]).toEqual(['Gâteau "maison"; 1/2', "'1/2"]);
  },
);

test('a large backup is compressed JSON, and reads again', async () => {
  const saved = mealsOver(700, '2026-06-12', 'lea').map((one) => ({ ...one, note: 'é'.repeat(1500) }));
  const [file] = await backupOfRecords(saved, NOW);
  expect(file).toMatchObject({ extension: 'json.gz', importable: true, meals: 2800 });
  expect(JSON.parse(gunzipSync(bytesOf(file)).toString()).records.at(-1)).toEqual(saved.at(-1));
  const { records } = await (
    await openDiaryFile(bytesOf(file))
  ).read({ fibreInCarbs: () => false, language: 'en', now: NOW });
  expect(records.map(({ record }) => JSON.stringify(record))).toEqual(
    saved.map((one) => JSON.stringify(one)),
  );
  await expect(openDiaryFile(bytesOf(file).subarray(0, 9000))).rejects.toMatchObject({
    code: 'damagedBackup',
  });
});

test('a backup keeps the words that an item was chosen for, and that another is a guess', async () => {
  const guess = foodItem(
    'guess',
    snapshotOf(sampleFood()),
    { measure: { kind: 'unit', size: 1 }, count: 5 },
    false,
  );
  const items = [
    { ...directItem('chosen', 60), typed: ':school lunch' },
    { ...guess, leeway: 0.5 },
  ];
  const [from, to] = [await diaryWith(...PERSONS, sampleMeal({ items })), await diaryWith()];
  await importInto(to, (await backupOfAccount(from, ['lea'], NOW))[0]);
  expect(await to.page('meal', null, 9)).toMatchObject([{ items }]);
});
