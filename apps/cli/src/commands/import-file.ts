import type { MealType } from '@carb-diary/core/records/meal';
import { Format } from '@carb-diary/core/text/format';
import { flatFood, type FlatFood } from '@carb-diary/foods/flat-food';
import { planImport } from '@carb-diary/foods/import/plan-import';
import { FoodListError, type RowProblem } from '@carb-diary/foods/import/problems';
import { readFoods, type ListImport } from '@carb-diary/foods/import/read-foods';
import { rowProblemText } from '@carb-diary/foods/import/row-words';
import { checkFileSize, readSheets } from '@carb-diary/foods/sheets/read-sheets';
import { packFood } from '@carb-diary/foods/tables/pack';
import type { TableImport } from '@carb-diary/foods/tables/read-table';
import { readAllTables, type NamedFile } from '@carb-diary/foods/tables/table-files';
import { saveSharedFoods } from '@carb-diary/server/api/sync/shared-foods';
import { openHomeDatabase } from '@carb-diary/server/home/database';
import { fileTableStore } from '@carb-diary/server/home/file-table-store';
import { sqliteRecordStore } from '@carb-diary/server/home/sqlite-record-store';
import { previewDiaryFile } from '@carb-diary/transfer/import/preview-file';
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { printable } from '../printable';
import { sharedFoodsIn } from '../shared-foods';
import type { ImportOptions } from './import';

interface Report {
  foods: (FlatFood & { id?: string })[];
  meals: { day: string; type: MealType; totalCarbs: number }[];
  problems: { row: number; message: string }[];
  summary: string;
}

const DATE_ORDERS = {
  'day-first': 'dayFirst',
  'month-first': 'monthFirst',
  'year-first': 'yearFirst',
} as const;

function worded(problems: readonly RowProblem[], { lang }: ImportOptions): Report['problems'] {
  return problems.map((problem) => ({ row: problem.row, message: rowProblemText(problem, lang) }));
}

async function importTable({ table, pack, problems }: TableImport, options: ImportOptions): Promise<Report> {
  const installed = !options.dryRun && (await fileTableStore(options.data).write(pack));
  const outcome = installed ? 'Installed.' : options.dryRun ? '' : 'It was already installed.';
  return {
    foods: pack.ids.map((id, row) => ({ id, ...flatFood(packFood(pack, row, pack.language)) })),
    meals: [],
    problems: worded(problems, options),
    summary: `${table.publisher}'s ${table.name} table, with ${pack.ids.length} foods. ${outcome}`,
  };
}

/** Every file is read before any table is stored, so that one bad file changes nothing. */
async function importTables(files: readonly NamedFile[], options: ImportOptions): Promise<Report> {
  const { tables, unused } = await readAllTables(files);
  if (tables.length === 0)
    throw new Error('These files hold no food table. Import a list of foods or a diary by itself.');
  const reports: Report[] = [];
  for (const table of tables) reports.push(await importTable(table, options));
  for (const name of unused) console.error(`Not used, since no table needs it: ${printable(name)}`);
  return {
    foods: reports.flatMap(({ foods }) => foods),
    meals: [],
    problems: reports.flatMap(({ problems }) => problems),
    summary: reports.map(({ summary }) => summary).join('\n'),
  };
}

async function importList(list: ListImport, options: ImportOptions): Promise<Report> {
  const plan = planImport(list.foods, await sharedFoodsIn(options.data), 'shared', randomUUID);
  const { added, edited, unchanged } = plan;
  const changed = options.replaceEdited ? [...plan.changed, ...edited] : plan.changed;
  const names = options.replaceEdited ? '' : edited.map(({ name }) => printable(name)).join(', ');
  const kept =
    names &&
    ` Kept, since they may have been edited by hand: ${names}. To take the list's, add --replace-edited.`;
  if (!options.dryRun && added.length + changed.length > 0) {
    const database = openHomeDatabase(options.data);
    await saveSharedFoods(sqliteRecordStore(database), [...added, ...changed]).finally(() =>
      database.close(),
    );
  }
  const per = list.basis === 'portion' ? 'portion' : `${list.basis.amount} ${list.basis.unit}`;
  const fibre = list.fibreInCarbs ? 'included' : 'excluded';
  const hint = list.fibreIsAssumed && !options.fibre ? ' (change it with --fibre)' : '';
  return {
    foods: list.foods.map(flatFood),
    meals: [],
    problems: worded(list.problems, options),
    summary: `Shared foods: ${added.length} new, ${changed.length} changed, ${unchanged} unchanged. Figures were read per ${per}, with fibre ${fibre}${hint}.${kept}`,
  };
}

async function importFoods(bytes: Uint8Array, options: ImportOptions): Promise<Report> {
  const found = await readFoods(await readSheets(bytes), {
    fibreInCarbs: options.fibre && options.fibre === 'included',
    per: options.per === '100g' ? 'hundred' : options.per,
    // Nothing is stored on a guess. A dry run may take a list with no portions as per 100 g, and says so.
    alwaysAsk: !options.dryRun,
  }).catch((error: unknown) => {
    const unclear = error instanceof FoodListError && error.problem === 'unclearBasis';
    throw unclear ? new Error(`${error.message} Add --per 100g or --per portion.`) : error;
  });
  return found.kind === 'table' ? importTable(found, options) : importList(found, options);
}

/** Null when the file is no diary. */
async function previewDiary(bytes: Uint8Array, options: ImportOptions): Promise<Report | null> {
  const diary = await previewDiaryFile(bytes, {
    fibreInCarbs: options.fibre !== 'excluded',
    dateOrder: options.dateOrder && DATE_ORDERS[options.dateOrder],
    carbUnit: options.carbUnit,
    language: options.lang,
  });
  if (!diary) return null;
  if (!options.dryRun)
    throw new Error('This is a diary. Import it in the app, which asks whose it is, or add --dry-run.');
  return {
    ...diary,
    foods: diary.foods.map(flatFood),
    summary: `Meals in this diary: ${diary.meals.length}.`,
  };
}

function printReport({ foods, meals, problems, summary }: Report, options: ImportOptions): void {
  const format = new Format(options.lang);
  for (const food of options.dryRun ? foods : []) {
    const per = food.perServing ? format.amount(1, 'serving') : format.amount(100, food.unit);
    const name = food.serving ? `${food.name} (${food.serving})` : food.name;
    console.log(
      `${format.carbs((food.perServing ?? food).carbs ?? 0).padStart(7)} / ${per}  ${printable(name)}`,
    );
  }
  for (const { day, type, totalCarbs } of meals)
    console.log(`${day}  ${type.padEnd(9)}  ${format.carbs(totalCarbs)}`);
  for (const { row, message } of problems) console.log(`Row ${row}: ${printable(message)}`);
  console.log(options.dryRun ? `${summary.trim()} Dry run: nothing was changed.` : summary);
}

async function loadFile(name: string): Promise<NamedFile> {
  checkFileSize((await stat(name)).size);
  return { name, bytes: await readFile(name) };
}

export async function importFiles(
  [name, ...others]: [string, ...string[]],
  options: ImportOptions,
): Promise<void> {
  const first = await loadFile(name);
  const report =
    others.length > 0
      ? await importTables([first, ...(await Promise.all(others.map(loadFile)))], options)
      : ((await previewDiary(first.bytes, options)) ?? (await importFoods(first.bytes, options)));
  const { foods, meals, problems } = report;
  if (options.json) console.log(JSON.stringify({ foods, meals, problems }));
  else printReport(report, options);
  if (foods.length + meals.length === 0) throw new Error('No row could be taken. Nothing was changed.');
}
