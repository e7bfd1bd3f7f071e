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
 * or a food followed by its grams or their range. The food is a
 * pattern for its English name: `^apple$ 150-200`.
 */
export const readLabelledLines = (text) =>
  rowsOf(text).map(([language, line, parts]) => ({ language, line, expected: parts.split('; ') }));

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

function agrees(part, label) {
  const food = foodIn(label);
  if (part.status === 'unsettled') return label === '?';
  if (part.status === 'direct') return label === `=${part.grams}`;
  return (
    food !== label &&
    new RegExp(food, 'i').test(englishName(part.food)) &&
    isWithin(gramsOf(part), label.slice(food.length))
  );
}

function shown(part) {
  if (part.status === 'unsettled') return `[${part.text}: ${part.reason}]`;
  if (part.status === 'direct') return `=${part.grams}`;
  return `${englishName(part.food)} (${carbsOf(part)}%) ${gramsOf(part)}`;
}

/** `asked` leaves more to the user than it should. `wrong` counts what was not meant, or drops a part. */
export function judgeLine({ language, line, expected }) {
  const parts = readMealLine(line, { catalog: catalogs[language], language });
  const read = parts.map(shown).join('; ');
  if (parts.length === expected.length && parts.every((part, at) => agrees(part, expected[at])))
    return { verdict: 'right', read };
  const settled = parts.filter(({ status }) => status !== 'unsettled');
  const meant = settled.every((part) => expected.some((label) => agrees(part, label)));
  return { verdict: meant && settled.length < parts.length ? 'asked' : 'wrong', read };
}
