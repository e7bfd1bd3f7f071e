import { directItem } from '@carb-diary/core/counting/items';
import { isUnsorted } from '@carb-diary/core/counting/meal-type';
import { parseTypedNumber } from '@carb-diary/core/forms/typed-number';
import { wallTime, type Day } from '@carb-diary/core/records/days';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { FoodItem, Meal, MealItem } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import { distinctName } from '@carb-diary/core/records/person-names';
import { eachInSlices, inBatches, stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import type { Language } from '@carb-diary/core/text/language';
import { WORDS } from '@carb-diary/core/text/words';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { byteLength, type ExportedFile } from '../exported-file';
import { guardText } from './cell-text';
import { CSV_COLUMNS, CSV_HEADERS, CSV_WORDS, type CsvColumn } from './columns';

export interface MealReader {
  dayTotals(personId: string, from: Day, to: Day): Promise<{ day: Day }[]>;
  meals(personId: string, from: Day, to: Day): Promise<Meal[]>;
}

type Value = string | number | boolean | null | undefined;
type Row = Partial<Record<CsvColumn, Value>>;

const DAYS_A_QUERY = 15;

/** Without it Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

/** Excel splits a CSV and reads its decimals the way its own language does. */
const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
};

function foodCells({ basis, measure, count, category, foodId }: FoodItem, language: Language): Row {
  return {
    unit: basis.unit === 'serving' ? CSV_WORDS[language].serving : basis.unit,
    count,
    portion: measure.label,
    measure: measure.kind,
    measureSize: measure.size,
    estimate: measure.estimate,
    labelPer: basis.per,
    labelCarbs: basis.carbs,
    labelSugars: basis.sugars,
    labelFibre: basis.fibre,
    labelFibreCounted: basis.fibreInCarbs,
    category: WORDS[language].category[category],
    foodId,
  };
}

function mealRows(meal: Meal, person: Person, language: Language): Row[] {
  const time = wallTime(meal);
  const items: MealItem[] = meal.items.length > 0 ? meal.items : [directItem('none', 0)];
  return items.map((item, index) => ({
    person: person.name,
    date: meal.day,
    time,
    meal: isUnsorted(meal) ? WORDS[language].unsorted : WORDS[language].mealType[meal.type],
    food: item.name,
    served: item.served,
    eaten: item.eaten,
    carbs: item.carbs,
    hypo: meal.hypo,
    fibreCounted: meal.fibreInCarbs,
    note: index === 0 ? meal.note : null,
    device: meal.deviceName,
    offset: meal.offsetMinutes,
    instant: meal.eatenAt,
    mealId: meal.id,
    ...(item.kind === 'food' ? foodCells(item, language) : {}),
  }));
}

/** In full, and "1.125" as "1.1250", which nobody can take for thousands. */
function figureText(value: number, language: Language): string {
  const digits = String(value);
  const clear = parseTypedNumber(digits).problem === 'ambiguous' ? `${digits}0` : digits;
  return clear.replace('.', DIALECTS[language].decimalMark);
}

function cellText(column: CsvColumn, value: Value, language: Language): string {
  if (typeof value === 'number') return figureText(value, language);
  if (typeof value === 'boolean') return value ? CSV_WORDS[language].yes : CSV_WORDS[language].no;
  return column === 'date' || column === 'time' ? (value ?? '') : guardText(value ?? '');
}

function csvLines(rows: string[][], language: Language): string {
  return `${Papa.unparse(rows, { delimiter: DIALECTS[language].delimiter })}\r\n`;
}

/** Every saved meal of these persons, one row an item, for a spreadsheet in that language. */
export async function csvOfDiaries(
  store: MealReader,
  persons: readonly Person[],
  language: Language,
  onProgress?: OnProgress,
): Promise<ExportedFile> {
  const header = CSV_COLUMNS.map((column) => CSV_HEADERS[column][language]);
  const chunks = [strToU8(BYTE_ORDER_MARK + csvLines([header], language))];
  const written = { meals: 0, rows: 1 };
  // A CSV tells its persons apart by name alone.
  const named: Person[] = [];
  for (const person of persons) named.push({ ...person, name: distinctName(person.name, named) });
  for (const [index, person] of named.entries()) {
    const days = (await store.dayTotals(person.id, '0000-01-01', '9999-12-31')).map(({ day }) => day);
    const writeDays = async (batch: Day[]): Promise<void> => {
      const meals = await store.meals(person.id, batch[0] ?? '', batch.at(-1) ?? '');
      const rows = meals
        .flatMap((meal) => mealRows(meal, person, language))
        .map((row) => CSV_COLUMNS.map((column) => cellText(column, row[column], language)));
      chunks.push(strToU8(csvLines(rows, language)));
      written.meals += meals.length;
      written.rows += rows.length;
    };
    const progress = stage(onProgress, index / persons.length, (index + 1) / persons.length);
    await eachInSlices(inBatches(days, DAYS_A_QUERY), writeDays, progress);
  }
  const importable = written.rows <= LIMITS.importRows && byteLength(chunks) <= LIMITS.importBytes;
  return { chunks, extension: 'csv', mimeType: 'text/csv', meals: written.meals, importable };
}
