import { NUTRIENTS, type Nutrient } from '@carb-diary/core/records/food';
import type { Language } from '@carb-diary/core/text/language';
import { DecimalMarkFinder, type DecimalMark } from '../sheets/cell-number';
import { GRAM, MILLILITRE, unitPattern } from '../words/units';
import { basisIn, figureColumns, findColumn, headerWords, type Basis, type FigureColumn } from './columns';
import type { FigureColumns } from './figures';
import { FoodListError } from './problems';
import type { Table } from './table-rows';

/** The user's answers, for what a list's headers do not say. */
export interface ListOptions {
  fibreInCarbs?: boolean;
  per?: 'hundred' | 'portion';
  /** Ask for `per` even where the list has no portions, rather than take its figures as per 100 g. */
  alwaysAsk?: boolean;
}

/** What each column of a list holds: its place, or -1. */
export interface ListLayout {
  name: number;
  brand: number;
  barcode: number;
  category: number;
  unit: number;
  portion: number;
  weight: number;
  figures: FigureColumns;
  decimalMark: DecimalMark | null;
  basis: Basis;
  fibreInCarbs: boolean;
  /** False when the headers settle it. */
  fibreIsAssumed: boolean;
  language: Language;
}

const THING = '(aliments?|produits?|plats?|foods?|products?|items?|dish|ingredients?|recettes?|recipes?)';

export function nameColumn(headers: readonly string[]): number {
  return findColumn(
    headers,
    new RegExp(
      `^(nom|name)$|^(nom|name|libelle|designation) (de l |du |des? |of (the )?)?${THING}$|^${THING} (name|item)$`,
    ),
    new RegExp(`^${THING}$|^(libelle|designation|denomination|intitule)$`),
    new RegExp(`^(nom|name) (fr|en|francais|english)$|^(food )?description$|^${THING} (per|or|ou|et|and) `),
  );
}

const EXCLUDES_FIBRE =
  /\b(nets?|available|assimilables?|disponibles?)\b|\b(hors|sans|excl\w*|without|minus) fib|fib\w+ exclu/;
const INCLUDES_FIBRE = /\bdifference\b|\b(avec|incl\w*|with|y compris) fib|fib\w+ (compris|inclu)/;

const isHundred = (basis: Basis | null): boolean =>
  basis !== null && basis !== 'portion' && basis.amount === 100;
const sameBasis = (a: Basis, b: Basis): boolean => JSON.stringify(a) === JSON.stringify(b);

function carbsColumn(headers: readonly string[]): { carbs: FigureColumn; besideNet: boolean } {
  const all = figureColumns(headers, 'carbs');
  const prefer = (columns: FigureColumn[], test: (column: FigureColumn) => boolean): FigureColumn[] =>
    columns.some(test) ? columns.filter(test) : columns;
  const perHundred = prefer(all, ({ basis }) => isHundred(basis));
  const totals = prefer(perHundred, ({ words }) => !EXCLUDES_FIBRE.test(words));
  const [carbs, second] = totals;
  if (!carbs) throw new FoodListError('noCarbsColumn');
  if (second) throw new FoodListError('twoCarbsColumns');
  return { carbs, besideNet: totals.length < perHundred.length };
}

export function listLayout({ headers, title, rows }: Table, options: ListOptions): ListLayout {
  const { carbs, besideNet } = carbsColumn(headers);
  const weight = findColumn(
    headers,
    new RegExp(
      `^(?!.*\\b(net|paquet|pack|package)\\b)(poids|weight|grammage|(?=gram)(${unitPattern(GRAM)})$)`,
    ),
    new RegExp(
      `^(portion|serving|quantite|quantity|amount|taille|size)\\b(?!.*\\b(gluc|carb|cho)).*\\b(${unitPattern(GRAM, MILLILITRE)}|weight|poids)$`,
    ),
  );
  const namedPortion = findColumn(
    headers.map((header, at) => (at === weight ? '' : header)),
    /^(portions?|servings?|mesure|measure|household measure|quantite|quantity|amount|taille de (la )?portion)\b/,
    /^(size|taille|qty|qte|dose|ration|per|pour)$/,
  );
  // Under any other header, a column of "1 slice" and "3 biscuits" is known by its cells.
  const holdsPortions = (header: string, at: number): boolean =>
    at !== weight &&
    at !== nameColumn(headers) &&
    NUTRIENTS.every((nutrient) => figureColumns([header], nutrient).length === 0) &&
    rows.filter(({ cells }) => /^[\d½¼¾][\d.,/]* (?!(k?cal|kj|m?g)$)\p{L}/iu.test(cells[at] ?? '')).length >
      rows.length / 2;
  const portion = namedPortion >= 0 ? namedPortion : headers.findIndex(holdsPortions);
  const candidates = new Map(NUTRIENTS.map((nutrient) => [nutrient, figureColumns(headers, nutrient)]));

  // A basis stated once, in a title or over another nutrient, is that of every column that states none.
  const titleBasis = /\b(per|par|pour) (100 \w+|portion|serving)/.exec(headerWords(title))?.[0] ?? '';
  const statedBases = [
    basisIn(titleBasis),
    ...[...candidates.values()].flat().map(({ basis }) => basis),
  ].filter((basis) => basis !== null);
  const [first] = statedBases;
  const shared = first && statedBases.every((basis) => sameBasis(basis, first)) ? first : null;
  const answered = options.per === 'portion' ? 'portion' : ({ amount: 100, unit: 'g' } as const);
  const stated = carbs.basis ?? shared;
  if (!stated && !options.per && (options.alwaysAsk || weight >= 0 || portion >= 0 || first))
    throw new FoodListError('unclearBasis');
  const basis = stated ?? answered;

  const columnFor = (nutrient: Nutrient): FigureColumn | undefined => {
    const columns = candidates.get(nutrient) ?? [];
    return (
      columns.find((column) => column.basis && sameBasis(column.basis, basis)) ??
      columns.find((column) => column.basis === null)
    );
  };
  const figures = {
    ...Object.fromEntries(NUTRIENTS.map((nutrient) => [nutrient, columnFor(nutrient)])),
    carbs,
  };

  const marks = new DecimalMarkFinder();
  const numberColumns = [weight, ...[...candidates.values()].flat().map(({ at }) => at)];
  for (const { cells } of rows) for (const at of numberColumns) marks.add(cells[at] ?? '');

  const language = /gluc|hdc|carbone/.test(carbs.words) ? 'fr' : 'en';
  const statedFibre = EXCLUDES_FIBRE.test(carbs.words)
    ? false
    : INCLUDES_FIBRE.test(carbs.words) || besideNet || null;
  const american = language === 'en' && findColumn(headers, /\bfibres?\b/) < 0;
  return {
    name: nameColumn(headers),
    brand: findColumn(headers, /^(marques?|brands?|brand name|fabricant|manufacturer)$/),
    barcode: findColumn(headers, /^(bar ?codes?|codes? (a )?barres?|(code )?(ean|upc|gtin)( 13)?)$/),
    category: findColumn(headers, /^(food )?(categor(y|ies?)|groupe?|famille|type)\b/),
    unit: findColumn(headers, /^(unit|unite)s?$/),
    portion,
    weight,
    figures,
    decimalMark: marks.settle(),
    basis,
    fibreInCarbs: statedFibre ?? options.fibreInCarbs ?? american,
    fibreIsAssumed: statedFibre === null,
    language,
  };
}
