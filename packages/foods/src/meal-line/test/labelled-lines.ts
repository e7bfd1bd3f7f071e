import { measuredAmount } from '@carb-diary/core/measures';
import { bundledTables } from '@carb-diary/foods/bundled';
import { createCatalog } from '../../catalog';
import { openTables } from '../../tables/tables';
import { readMealLine } from '../read-line';

export const tables = { en: openTables(bundledTables, [], 'en'), fr: openTables(bundledTables, [], 'fr') };
export const catalogs = { en: createCatalog(tables.en), fr: createCatalog(tables.fr) };

/**
 * One a row: `language | line | part; part`. A part is `?` (left to the user), `=30` (a direct figure),
 * or a pattern for the food's English name followed by its grams or their range: `^apple$ 150-200`.
 */
export function readLabelledLines(text) {
  return text
    .split('\n')
    .filter((row) => row.trim() !== '' && !row.startsWith('#'))
    .map((row) => {
      const [language, line, parts] = row.trim().split(' | ');
      return { language, line, expected: parts.split('; ') };
    });
}

const englishName = ({ id, name }) =>
  bundledTables.everyday.foods.find(({ usda, ciqual }) => id === usda || id === ciqual)?.en ?? name;
const gramsOf = ({ quantity }) => measuredAmount(quantity.measure, quantity.count);

function agrees(part, label) {
  if (part.status === 'unsettled') return label === '?';
  if (part.status === 'direct') return label === `=${part.grams}`;
  const [, name, least, most = least] = /^(.+) ([\d.]+)(?:-([\d.]+))?$/.exec(label) ?? [];
  if (!name || !new RegExp(name, 'i').test(englishName(part.food))) return false;
  return gramsOf(part) >= Number(least) && gramsOf(part) <= Number(most);
}

function shown(part) {
  if (part.status === 'unsettled') return `[${part.text}: ${part.reason}]`;
  return part.status === 'direct' ? `=${part.grams}` : `${englishName(part.food)} ${gramsOf(part)}`;
}

/** `asked` leaves more to the user than it should. `wrong` counts what was not meant, or drops a part. */
export function judgeLine({ language, line, expected }, catalog = catalogs[language]) {
  const parts = readMealLine(line, { catalog, language });
  const read = parts.map(shown).join('; ');
  if (parts.length === expected.length && parts.every((part, at) => agrees(part, expected[at])))
    return { verdict: 'right', read };
  const settled = parts.filter(({ status }) => status !== 'unsettled');
  const meant = settled.every((part) => expected.some((label) => agrees(part, label)));
  return { verdict: meant && settled.length < parts.length ? 'asked' : 'wrong', read };
}
