import { CATEGORIES, PORTION_KINDS } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import { fold } from '@carb-diary/core/text/fold';
import { LANGUAGES, type Language } from '@carb-diary/core/text/language';
import { REGIONS } from '@carb-diary/core/text/region';
import { readdirSync, readFileSync } from 'node:fs';
import { array, boolean, number, object, string, type InferType } from 'yup';
import { buildIndex, phraseOf, type Phrase } from '../src/search/word-index';
import type { EverydayList, EverydayNames } from '../src/tables/everyday';
import { WEIGHED_STATES, isUncooked, type FoodTraits } from '../src/tables/food-knowledge';
import { TABLES } from '../src/tables/registry';
import { readFoodWords } from './food-words';
import type { UsdaRow } from './usda';

const FOLDER = new URL('../everyday/', import.meta.url);
const COMMONEST = 5;

const name = string().required().trim().max(LIMITS.typedFoodName);
const portion = object({
  kind: string().oneOf(PORTION_KINDS),
  en: name,
  fr: name,
  grams: number().required().min(LIMITS.minAmount).max(LIMITS.maxAmount),
  estimate: boolean(),
}).noUnknown();

/** A line gives its row in a table under that table's id. */
const rowCodes = Object.fromEntries(TABLES.map(({ id, code }) => [id, string().matches(code)]));

function codeIn(table: string, entry: object): string | undefined {
  return (entry as Record<string, string | undefined>)[table];
}

function rowIds(entry: object): string[] {
  return TABLES.filter(({ id }) => codeIn(id, entry)).map(({ id }) => `${id}-${codeIn(id, entry)}`);
}

const entrySchema = object({
  ...rowCodes,
  category: string().required().oneOf(CATEGORIES),
  rank: number().required().integer().min(1).max(COMMONEST),
  en: name,
  fr: name,
  enAlso: array(name),
  frAlso: array(name),
  density: number().min(0.5).max(1.6),
  weighWhole: boolean(),
  state: string().oneOf(WEIGHED_STATES),
  /** The English name of another entry. */
  uncooked: string(),
  differsIn: array(string().required().oneOf(REGIONS)),
  shopBought: boolean(),
  anyFruit: boolean(),
  portions: array(portion).required().min(1).max(LIMITS.portionsPerFood),
})
  .noUnknown()
  .test('row', 'needs a row of a table', (entry) => rowIds(entry).length > 0);

export type EverydayEntry = InferType<typeof entrySchema>;

export function readEverydayEntries(): EverydayEntry[] {
  const files = readdirSync(FOLDER).filter((file) => file.endsWith('.jsonl'));
  return files.sort().flatMap((file) =>
    readFileSync(new URL(file, FOLDER), 'utf8')
      .trimEnd()
      .split('\n')
      .map((line, at) => {
        try {
          return entrySchema.validateSync(JSON.parse(line), { strict: true });
        } catch (cause) {
          throw new Error(`everyday/${file}, line ${at + 1}: ${String(cause)}`);
        }
      }),
  );
}

function assertUnique(entries: readonly EverydayEntry[]): void {
  const keys = entries.flatMap((entry) => [
    ...rowIds(entry).map((id) => `row ${id}`),
    ...LANGUAGES.map((language) => `${language} name "${fold(entry[language])}"`),
  ]);
  const seen = new Set<string>();
  const repeated = keys.filter((key) => seen.size === seen.add(key).size);
  if (repeated.length > 0) throw new Error(`The everyday list repeats: ${repeated.join(', ')}.`);
}

const RANK_COST = 6;
const SYNONYM_COST = 2;
const MIXED_COST = 10;

function namesIn(language: Language, entries: readonly EverydayEntry[]): EverydayNames {
  const phrases: Phrase[] = [];
  const names: Omit<EverydayNames, 'index'> = { foods: [], texts: [], costs: [] };
  entries.forEach((entry, food) => {
    const add = (text: string, phrase: Phrase, cost: number): void => {
      phrases.push(phrase);
      names.foods.push(food);
      names.texts.push(text);
      names.costs.push((COMMONEST - entry.rank) * RANK_COST + cost);
    };
    const synonyms = entry[`${language}Also`] ?? [];
    add(entry[language], phraseOf(entry[language]), 0);
    for (const synonym of synonyms) add(synonym, phraseOf(synonym), SYNONYM_COST);
    // All its words together, for a query that takes one from the name and one from a synonym.
    const mixed = [...new Set([entry[language], ...synonyms].join(' ').toLowerCase().split(' '))].join(' ');
    if (synonyms.length > 0) add(mixed, { ...phraseOf(mixed), headSize: 0 }, MIXED_COST);
  });
  return { ...names, index: buildIndex(phrases) };
}

function traitsOf(entry: EverydayEntry, entries: readonly EverydayEntry[]): FoodTraits | undefined {
  const { state, uncooked, differsIn, shopBought, anyFruit } = entry;
  const before = uncooked ? entries.find(({ en }) => en === uncooked) : undefined;
  if (uncooked && !(before && isUncooked({ state: before.state })))
    throw new Error(`"${entry.en}" is cooked from "${uncooked}", which is no raw or dry food of the list.`);
  const traits = {
    state,
    uncooked: before && { en: before.en, fr: before.fr },
    differsIn,
    shopBought,
    anyFruit,
  };
  return Object.values(traits).some(Boolean) ? traits : undefined;
}

export function buildEverydayList(
  unsorted: readonly EverydayEntry[],
  usda: readonly UsdaRow[],
): EverydayList {
  assertUnique(unsorted);
  const entries = [...unsorted].sort((a, b) => b.rank - a.rank);
  const rows = new Map(usda.map((row) => [row.code, row]));
  const foods = entries.map((entry) => {
    const { category, en, fr, density, weighWhole, portions } = entry;
    const code = codeIn('usda', entry);
    const row = code ? rows.get(code) : undefined;
    if (code && !row) throw new Error(`"${en}" points at USDA row ${code}, which does not exist.`);
    if (weighWhole && !row?.refusePercent)
      throw new Error(`"${en}" is weighed whole, but USDA gives no refuse.`);
    return {
      rows: rowIds(entry),
      refusePercent: weighWhole ? row?.refusePercent : undefined,
      category,
      en,
      fr,
      density,
      traits: traitsOf(entry, entries),
      portions,
    };
  });
  return { foods, names: { en: namesIn('en', entries), fr: namesIn('fr', entries) }, words: readFoodWords() };
}
