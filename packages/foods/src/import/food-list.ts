import { describedServing } from '@carb-diary/core/forms/serving-words';
import { hasValidCheckDigit, parseBarcode } from '@carb-diary/core/records/barcode';
import { CATEGORIES, type Category, type Food } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { OnProgress } from '@carb-diary/core/tasks/slices';
import { fold } from '@carb-diary/core/text/fold';
import { WORDS } from '@carb-diary/core/text/words';
import { stem, wordsOf } from '../search/words';
import { cellNumber, hasNoValue } from '../sheets/cell-number';
import { readFigures } from '../tables/pack';
import { ALL_UNITS, GRAM, MILLILITRE, unitNamed, unitPattern } from '../words/units';
import { headerWords } from './columns';
import { rowFigures } from './figures';
import type { ListLayout } from './list-layout';
import { RowError, type RowProblem } from './problems';
import { cleanText, takeRows, type Table } from './table-rows';

export type ListedFood = Pick<
  Food,
  'name' | 'brand' | 'barcode' | 'category' | 'nutrition' | 'portions' | 'published'
>;

/** Two foods with the same key are the same food, within a list and from one import to the next. */
export function listedFoodKey({ name, brand }: Pick<Food, 'name' | 'brand'>): string {
  return `${name.toLowerCase()}\n${brand?.toLowerCase() ?? ''}`;
}

const OTHER_CATEGORY_WORDS: Partial<Record<Category, string>> = {
  starch: 'starches cereal grain pasta rice riz',
  bread: 'bakery boulangerie viennoiserie',
  dairy: 'laitier lait milk cheese fromage',
  sweet: 'sucrerie dessert confiserie cake gateau biscuit',
  drink: 'beverage',
  dish: 'meal',
};

const CATEGORY_BY_WORD = new Map(
  CATEGORIES.flatMap((category) =>
    wordsOf(
      [
        category,
        WORDS.en.category[category],
        WORDS.fr.category[category],
        OTHER_CATEGORY_WORDS[category] ?? '',
      ].join(' '),
    )
      .filter((word) => word !== 'produits')
      .map((word) => [stem(word), category] as const),
  ),
);

function categoryOf(cell = ''): Category {
  return (
    wordsOf(cell)
      .map((word) => CATEGORY_BY_WORD.get(stem(word)))
      .find(Boolean) ?? 'other'
  );
}

interface Serving {
  label: string;
  /** Null when the list gives it only in words. */
  size: number | null;
  unit: 'g' | 'ml';
}

const BASE_UNITS = unitPattern(GRAM, MILLILITRE);
const UNIT_AFTER = new RegExp(`\\s?(${BASE_UNITS})$`, 'i');
const IN_ML = new RegExp(`(${unitPattern(MILLILITRE)})\\b`, 'i');
/** A lone "l" is more often the French article than a litre. */
const IN_OTHER_UNIT = new RegExp(
  `\\b(?!l\\b)(${unitPattern(...ALL_UNITS.filter(({ size }) => size !== 1))})\\b`,
);
/** Among a portion's words only the symbols are sure: "1 gr bol" is a large bowl. */
const AMOUNT = /\(?(?<![\d/x×.,-]\s?)(\d[\d.,]*)\s?(g|ml)\b\)?/i;

/** A bare number takes its word from the column of units: "3" and "biscuits", or "150" and "g". */
function portionWords(cells: readonly string[], { portion, unit }: ListLayout): string {
  const words = cleanText(cells[portion]);
  const unitWord = cleanText(cells[unit]);
  const named = unitNamed(fold(unitWord));
  return /^[\d.,/½¼¾]+$/.test(words) ? `${words} ${named?.size === 1 ? named.base : unitWord}`.trim() : words;
}

function servingOf(cells: readonly string[], { headers }: Table, layout: ListLayout): Serving {
  const words = portionWords(cells, layout);
  const weight = cleanText(cells[layout.weight]);
  const unitCell = fold(cells[layout.unit] ?? '');
  const [, digitsInWords, unitInWords] = AMOUNT.exec(words) ?? [];
  const digits = weight === '' ? digitsInWords : weight.replace(UNIT_AFTER, '');
  const weightHeader = headers[layout.weight] ?? '';
  const unitWords =
    weight === '' ? (unitInWords ?? unitCell) : `${weight} ${headerWords(weightHeader)} ${unitCell}`;
  const label = cleanText(words.replace(AMOUNT, '').replace(/^1 (?!\d)|[\s,=–-]+$/g, ''));
  const unit = IN_ML.test(unitWords) ? 'ml' : 'g';
  // Ounces and the like are not weights that this reads.
  if (digits === undefined || IN_OTHER_UNIT.test(unitWords)) return { label, size: null, unit };

  const { value, problem } = cellNumber(digits, { mark: layout.decimalMark });
  if (value === null) return { label, size: null, unit };
  const cell =
    weight === ''
      ? { column: headers[layout.portion] ?? '', value: words }
      : { column: weightHeader, value: weight };
  if (problem === 'ambiguous') throw new RowError({ code: problem, ...cell });
  if (problem || value < LIMITS.minAmount) throw new RowError({ code: 'notANumber', ...cell });
  if (value > LIMITS.maxAmount) throw new RowError({ code: 'tooLarge', ...cell });
  return { label, size: value, unit };
}

/** A spreadsheet that takes a barcode for a number drops its leading zero, and may group its digits or add ".0". */
function barcodeOf(cell: string): string | null {
  const digits = parseBarcode(cell.replace(/^'|^="|"$|[.,]00?$|[.,](?=\d{3}\b)/g, ''));
  return digits && digits.length < 12 && digits.length > 8 && hasValidCheckDigit(digits)
    ? digits.padStart(12, '0')
    : digits;
}

function foodOf(name: string, cells: readonly string[], table: Table, layout: ListLayout): ListedFood {
  const { basis, fibreInCarbs } = layout;
  const serving = servingOf(cells, table, layout);
  const inMl = unitNamed(fold(cells[layout.unit] ?? '')) === MILLILITRE;
  const amount =
    basis !== 'portion'
      ? { per: basis.amount, unit: inMl ? ('ml' as const) : basis.unit }
      : serving.size === null
        ? { per: 1, unit: 'serving' as const }
        : { per: serving.size, unit: serving.unit };
  const quoted = { ...amount, fibreInCarbs };
  // A glass in ml cannot be weighed against figures per 100 g.
  const size = amount.unit === 'serving' ? 1 : serving.unit === amount.unit ? serving.size : null;
  return {
    name,
    brand: cleanText(cells[layout.brand]).slice(0, LIMITS.brand) || null,
    barcode: barcodeOf(cells[layout.barcode] ?? ''),
    category: categoryOf(cells[layout.category]),
    ...readFigures(rowFigures(cells, layout.figures, quoted, layout.decimalMark), quoted),
    portions:
      size === null || (amount.unit === 'serving' && serving.label === '')
        ? []
        : [describedServing(size, serving.label, layout.language)],
  };
}

export interface FoodList {
  foods: ListedFood[];
  problems: RowProblem[];
}

export async function readFoodList(
  tables: readonly { table: Table; layout: ListLayout }[],
  onProgress?: OnProgress,
): Promise<FoodList> {
  const list: FoodList = { foods: [], problems: [] };
  const firstRows = new Map<string, number>();
  for (const [done, { table, layout }] of tables.entries()) {
    await takeRows(
      table,
      layout.name,
      (name, { cells, number }) => {
        if (/^((grand|sous|sub)[ -]?)?tota(l|ls|ux)( general)?\W*$/.test(fold(name)))
          throw new RowError({ code: 'total' });
        const food = foodOf(name, cells, table, layout);
        const firstRow = firstRows.get(listedFoodKey(food));
        if (firstRow) throw new RowError({ code: 'repeated', firstRow });
        firstRows.set(listedFoodKey(food), number);
        list.foods.push(food);
        const portion = [layout.portion, layout.weight]
          .map((at) => cells[at] ?? '')
          .filter((cell) => !hasNoValue(cell))
          .join(' ');
        if (portion !== '' && portion !== '1' && food.portions.length === 0)
          list.problems.push({
            row: number,
            sheet: table.sheet,
            name,
            fault: { code: 'unusedPortion', value: portion },
          });
        const value = cells[layout.barcode];
        if (value && value !== '-' && !food.barcode) throw new RowError({ code: 'badBarcode', value });
      },
      list.problems,
      (share) => onProgress?.((done + share) / tables.length),
    );
  }
  return tables.length > 1
    ? list
    : { ...list, problems: list.problems.map((one) => ({ ...one, sheet: '' })) };
}
