import { measuredAmount } from '@carb-diary/core/counting/measures';
import { bundledTables } from '@carb-diary/foods/bundled';
import { createCatalog } from '../../catalog';
import { openTables } from '../../tables/tables';
import { readMealLine } from '../read-line';

export const tables = { en: openTables(bundledTables, [], 'en'), fr: openTables(bundledTables, [], 'fr') };
export const catalogs = { en: createCatalog(tables.en), fr: createCatalog(tables.fr) };

const rowsOf = (text) =>
  text
    .split('\n')
    .filter((row) => row.trim() !== '' && !row.startsWith('#'))
    .map((row) => row.trim().split(' | '));

/**
 * One a row: `language | line | part; part`. A part is `?` (left to the user), `=30` (a direct figure),
 * or a food followed by its grams or their range. The food is a label of `readFoodLabels`, or else a
 * pattern for its English name: `^apple$ 150-200`.
 */
export const readLabelledLines = (text) =>
  rowsOf(text).map(([language, line, parts]) => ({ language, line, expected: parts.split('; ') }));

/** One a row: `label | pattern | carbohydrate per 100 g`, then `ciqual` or `none` for a food that USDA lacks. */
export function readFoodLabels(text, hasCiqual) {
  const labels = new Map();
  for (const [label, pattern, carbs, table] of rowsOf(text))
    labels.set(label, { pattern, carbs, lacking: table === 'none' || (table === 'ciqual' && !hasCiqual) });
  return labels;
}

const englishName = ({ id, name }) =>
  bundledTables.everyday.foods.find(({ rows }) => rows.includes(id))?.en ?? name;
const gramsOf = ({ quantity }) => measuredAmount(quantity.measure, quantity.count);
const carbsOf = ({ food }) => food.nutrition.carbs;
const foodIn = (label) => label.replace(/ [\d.-]+$/, '');

/** A range is an estimate, so each end gives by a tenth, and by at most a quarter of its width. */
function isWithin(value, range) {
  const [least, most = least] = range.split('-').map(Number);
  const give = (end) => Math.min(end / 10, (most - least) / 4);
  return value >= least - give(least) && value <= most + give(most);
}

function agrees(part, label, foods) {
  const food = foodIn(label);
  const { pattern = food, carbs = '0-101', lacking = false } = foods.get(food) ?? {};
  if (part.status === 'unsettled') return label === '?' || lacking;
  if (part.status === 'direct') return label === `=${part.grams}`;
  return (
    food !== label &&
    new RegExp(pattern, 'i').test(englishName(part.food)) &&
    isWithin(carbsOf(part), carbs) &&
    isWithin(gramsOf(part), label.slice(food.length))
  );
}

function shown(part) {
  if (part.status === 'unsettled') return `[${part.text}: ${part.reason}]`;
  if (part.status === 'direct') return `=${part.grams}`;
  return `${englishName(part.food)} (${carbsOf(part)}%) ${gramsOf(part)}`;
}

/**
 * `noTable` is right, with a food that the tables lack left to the user. `asked` leaves more to the user
 * than it should. `wrong` counts what was not meant, or drops a part.
 */
export function judgeLine({ language, line, expected }, catalog = catalogs[language], foods = new Map()) {
  const parts = readMealLine(line, { catalog, language });
  const read = parts.map(shown).join('; ');
  const settled = parts.filter(({ status }) => status !== 'unsettled');
  if (parts.length === expected.length && parts.every((part, at) => agrees(part, expected[at], foods))) {
    const countable = expected.filter((label) => label !== '?');
    return { verdict: settled.length === countable.length ? 'right' : 'noTable', read };
  }
  const meant = settled.every((part) => expected.some((label) => agrees(part, label, foods)));
  return { verdict: meant && settled.length < parts.length ? 'asked' : 'wrong', read };
}
