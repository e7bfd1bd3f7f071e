import { round } from '@carb-diary/core/counting/decimal';
import { directItem, recounted } from '@carb-diary/core/counting/items';
import { CATEGORIES, type FoodUnit } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import { MEASURE_KINDS, type FoodItem, type MealItem, type Measure } from '@carb-diary/core/records/meal';
import { ID_PATTERN } from '@carb-diary/core/records/record-schemas';
import { LANGUAGES } from '@carb-diary/core/text/language';
import { WORDS } from '@carb-diary/core/text/words';
import { RowError } from '@carb-diary/foods/import/problems';
import { GRAM, MILLILITRE } from '@carb-diary/foods/words/units';
import { unguardText } from '../../csv/cell-text';
import { CSV_COLUMNS, CSV_HEADERS, CSV_WORDS, type CsvColumn } from '../../csv/columns';
import type { Cells } from '../cells';
import { matchKey } from '../match-key';
import type { TableSource } from '../table-source';
import { importedFoodId } from './logged-item';
import { namedMeal } from './meal-names';

type Row = Cells<CsvColumn>;

const YES = /^(yes|y|oui|o|true|vrai|1|x)$/i;
const NO = /^(no|n|non|false|faux|0)$/i;

const UNITS = new Map<string, FoodUnit>([
  ...[GRAM, MILLILITRE].flatMap(({ base, names }) => names.map((name) => [name, base] as const)),
  ...LANGUAGES.map((language) => [CSV_WORDS[language].serving, 'serving'] as const),
]);

const CATEGORY_NAMED = new Map(
  LANGUAGES.flatMap((language) =>
    CATEGORIES.map((key) => [matchKey(WORDS[language].category[key]), key] as const),
  ),
);

function yesOrNo(cells: Row, column: CsvColumn): boolean | undefined {
  const text = cells.given(column);
  if (text === '') return undefined;
  if (!YES.test(text) && !NO.test(text)) throw cells.error('badYesNo', column);
  return YES.test(text);
}

function idIn(cells: Row, column: CsvColumn): string | undefined {
  const id = unguardText(cells.given(column));
  return ID_PATTERN.test(id) ? id : undefined;
}

function offsetIn(cells: Row): number | undefined {
  const text = cells
    .given('offset')
    .replace('−', '-')
    .replace(/([.,]0+)?\s*(min)?$/, '');
  if (text === '') return undefined;
  if (!/^[+-]?\d{1,4}$/.test(text)) throw cells.error('notANumber', 'offset');
  return Number(text);
}

function measureIn(cells: Row): Measure | null {
  const kind = MEASURE_KINDS.find((known) => known === cells.text('measure').toLowerCase());
  const size = cells.number('measureSize');
  const label = unguardText(cells.text('portion'));
  if (!kind || !size) return null;
  return {
    kind,
    size,
    ...(label ? { label } : {}),
    ...(yesOrNo(cells, 'estimate') ? { estimate: true } : {}),
  };
}

/** The food's snapshot, or null when a column that it needs is empty or was removed. */
function snapshotIn(cells: Row, name: string): Omit<FoodItem, 'id' | 'served' | 'eaten' | 'carbs'> | null {
  const unit = UNITS.get(cells.text('unit').toLowerCase());
  const [per, carbs, count] = [cells.number('labelPer'), cells.number('labelCarbs'), cells.number('count')];
  const fibreInCarbs = yesOrNo(cells, 'labelFibreCounted');
  const measure = measureIn(cells);
  if (!name || !unit || !per || !count || !measure || carbs === null || fibreInCarbs === undefined)
    return null;
  return {
    kind: 'food',
    name,
    foodId: idIn(cells, 'foodId') ?? importedFoodId(name),
    category: CATEGORY_NAMED.get(matchKey(cells.text('category'))) ?? 'other',
    basis: {
      per,
      unit,
      carbs,
      sugars: cells.number('labelSugars'),
      fibre: cells.number('labelFibre'),
      fibreInCarbs,
    },
    measure,
    count,
  };
}

/** Null when the row has no amounts, and `unreadable` when one of them is not a figure. */
function itemFromAmounts(cells: Row, name: string, fibreInCarbs: boolean): MealItem | 'unreadable' | null {
  try {
    const [served, eaten] = [cells.number('served'), cells.number('eaten')];
    const what = cells.given('unit') === '' ? ({ kind: 'direct', name } as const) : snapshotIn(cells, name);
    if (served === null || eaten === null || what === null) return null;
    return recounted({ ...what, id: 'item', served, eaten, carbs: 0 }, fibreInCarbs);
  } catch (error) {
    if (error instanceof RowError) return 'unreadable';
    throw error;
  }
}

export const OWN_CSV: TableSource<CsvColumn> = {
  source: 'csv',
  headers: Object.fromEntries(
    CSV_COLUMNS.map((column): [CsvColumn, string[]] => [column, Object.values(CSV_HEADERS[column])]),
  ) as Record<CsvColumn, string[]>,
  signature: ['date', 'meal', 'food'],
  figures: ['carbs', 'served', 'eaten', 'labelCarbs', 'labelSugars', 'labelFibre', 'measureSize'],
  ownerFacts(cells) {
    const fibre = cells.text('fibreCounted');
    const fibreInCarbs = YES.test(fibre) || (NO.test(fibre) ? false : undefined);
    return { id: idIn(cells, 'mealId'), fibreInCarbs, eatenAt: cells.text('instant') };
  },
  meal(cells, time, mealTypes) {
    const { group, type, notes, unsorted } = namedMeal(cells.text('meal'), mealTypes);
    const [id, hypo] = [idIn(cells, 'mealId'), yesOrNo(cells, 'hypo')];
    return {
      id,
      group: id ?? `${group} ${time} ${hypo ?? false}`,
      type,
      unsorted,
      hypo,
      notes: [...notes, unguardText(cells.text('note'))],
      food: unguardText(cells.text('food')),
      fibreInCarbs: yesOrNo(cells, 'fibreCounted'),
      offsetMinutes: offsetIn(cells),
      eatenAt: cells.text('instant'),
      deviceName: unguardText(cells.text('device')).slice(0, LIMITS.deviceName),
    };
  },
  // The carbohydrate column is what people read and correct, so it wins over the amounts.
  item(cells, { name, fibreInCarbs, warn }) {
    const amounts = itemFromAmounts(cells, name, fibreInCarbs);
    const item = amounts === 'unreadable' ? null : amounts;
    const carbs = cells.carbs('carbs', Math.max(LIMITS.directCarbs, item?.carbs ?? 0));
    if (item?.carbs === round(carbs, 1)) return item;
    if (amounts) warn({ code: 'figureOnly' });
    return directItem('item', carbs, name);
  },
};
