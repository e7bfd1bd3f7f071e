import { convertedCarbs } from '@carb-diary/core/counting/carbs';
import { scale } from '@carb-diary/core/counting/decimal';
import {
  CATEGORIES,
  NUTRIENTS,
  type Category,
  type Food,
  type Nutrient,
  type Nutrition,
  type PortionKind,
} from '@carb-diary/core/records/food';
import type { Language } from '@carb-diary/core/text/language';
import { buildIndex, phraseOf, type Phrase, type WordIndex } from '../search/word-index';

/** Raise it when the layout or the way words are indexed changes: stored packs are then fetched again. */
export const PACK_FORMAT = 1;

export interface PortionLabel extends Record<Language, string> {
  kind?: PortionKind;
}

/** A read-only food table, per 100 g, in columns with one entry for each food. */
export interface Pack {
  format: number;
  /** The id of its table. */
  source: string;
  /** "SR28", "2025"; empty when the file does not say. */
  edition: string;
  language: Language;
  fibreInCarbs: boolean;
  ids: string[];
  names: string[];
  /** One digit a food: its place in `CATEGORIES`. */
  categories: string;
  /** Each food's `Figure`s in the order of `NUTRIENTS`, joined by `|`. */
  figures: string[];
  /** Carbohydrate by the convention that the table does not use, worked out ahead for sorting. */
  otherCarbs: number[];
  costs: number[];
  labels: PortionLabel[];
  /** Each food's portions, as pairs of a place in `labels` and grams. */
  portions: number[][];
  densities: Record<string, number>;
  index: WordIndex;
}

/** A number, unknown, or nearly nothing in the table's words: "traces" or "< 0,5". */
export type Figure = number | string | null;

export interface TableRow {
  code: string;
  name: string;
  category: Category;
  figures: Record<Nutrient, Figure>;
  /** Seldom what a short query means, as a baby food is. */
  special?: boolean;
  /** Sends it a little way down the results. */
  cost?: number;
  portions?: (PortionLabel & { grams: number })[];
  density?: number;
}

/** "Traces" counts as 0, and "< x" as half of x. */
function figureValue(figure: Figure): number | null {
  if (typeof figure !== 'string') return figure;
  return figure.startsWith('<') ? scale(Number(figure.slice(1).replace(',', '.')), 1, 2, 9) : 0;
}

/** The figures as numbers, and beside them those that were published in words. */
export function readFigures(
  figures: Record<Nutrient, Figure>,
  basis: Pick<Nutrition, 'per' | 'unit' | 'fibreInCarbs'>,
): Pick<Food, 'nutrition' | 'published'> {
  const values = {} as Record<Nutrient, number | null>;
  let published: Food['published'];
  for (const nutrient of NUTRIENTS) {
    const figure = figures[nutrient];
    values[nutrient] = figureValue(figure);
    if (typeof figure === 'string') published = { ...published, [nutrient]: figure };
  }
  if (values.carbs === null) throw new Error('A food needs a carbohydrate figure.');
  return { nutrition: { ...basis, ...values, carbs: values.carbs }, ...(published ? { published } : {}) };
}

// What sends a row down the results, beside rows that match as well. Tables write brands in capitals.
const SPECIAL_COST = 50;
const BRAND_COST = 10;
const BRAND = /\b(?!USDA|UHT)[A-Z]{3,}/;

export interface PackBuilder {
  add(row: TableRow): void;
  finish(): Pack;
}

/** Takes rows one at a time, so that a phone can build a pack between frames. */
export function packBuilder(
  table: Pick<Pack, 'source' | 'edition' | 'language' | 'fibreInCarbs'>,
): PackBuilder {
  const pack: Omit<Pack, 'index'> = {
    format: PACK_FORMAT,
    ...table,
    ids: [],
    names: [],
    categories: '',
    figures: [],
    otherCarbs: [],
    costs: [],
    labels: [],
    portions: [],
    densities: {},
  };
  const phrases: Phrase[] = [];
  const labelPlaces = new Map<string, number>();
  const placeOf = (label: PortionLabel): number => {
    const key = `${label.kind} ${label.en}`;
    const place = labelPlaces.get(key) ?? pack.labels.push(label) - 1;
    labelPlaces.set(key, place);
    return place;
  };
  return {
    add({ code, name, category, figures, special, cost = 0, portions = [], density }) {
      const id = `${table.source}-${code}`;
      const { nutrition } = readFigures(figures, { per: 100, unit: 'g', fibreInCarbs: table.fibreInCarbs });
      pack.ids.push(id);
      pack.names.push(name);
      pack.categories += String(CATEGORIES.indexOf(category));
      pack.figures.push(NUTRIENTS.map((nutrient) => figures[nutrient] ?? '').join('|'));
      pack.otherCarbs.push(convertedCarbs(nutrition, !table.fibreInCarbs));
      pack.costs.push(cost + (special ? SPECIAL_COST : 0) + (BRAND.test(name) ? BRAND_COST : 0));
      pack.portions.push(portions.flatMap(({ grams, ...label }) => [placeOf(label), grams]));
      if (density) pack.densities[id] = density;
      phrases.push(phraseOf(name));
    },
    finish: () => ({ ...pack, index: buildIndex(phrases) }),
  };
}

function storedFigure(text = ''): Figure {
  if (text === '') return null;
  return Number.isNaN(Number(text)) ? text : Number(text);
}

export function packCategory(pack: Pack, row: number): Category {
  return CATEGORIES[Number(pack.categories[row])] ?? 'other';
}

/** One figure without building the food, since a sort asks for thousands. */
export function packCarbs(pack: Pack, row: number, fibreInCarbs: boolean): number {
  if (fibreInCarbs !== pack.fibreInCarbs) return pack.otherCarbs[row] ?? 0;
  return figureValue(storedFigure(pack.figures[row]?.split('|', 2)[NUTRIENTS.indexOf('carbs')])) ?? 0;
}

export function packFood(pack: Pack, row: number, language: Language): Food {
  const id = pack.ids[row] ?? '';
  const stored = pack.figures[row]?.split('|') ?? [];
  const figures = Object.fromEntries(NUTRIENTS.map((nutrient, at) => [nutrient, storedFigure(stored[at])]));
  const pairs = pack.portions[row] ?? [];
  const density = pack.densities[id];
  return {
    id,
    scope: 'table',
    source: pack.source,
    name: pack.names[row] ?? '',
    brand: null,
    barcode: null,
    category: packCategory(pack, row),
    ...readFigures(figures as Record<Nutrient, Figure>, {
      per: 100,
      unit: 'g',
      fibreInCarbs: pack.fibreInCarbs,
    }),
    portions: pairs.flatMap((place, at) => {
      const label = at % 2 === 0 ? pack.labels[place] : undefined;
      if (!label) return [];
      const size = pairs[at + 1] ?? 0;
      return { id: `m${at / 2}`, label: label[language], size, ...(label.kind ? { kind: label.kind } : {}) };
    }),
    ...(density ? { density } : {}),
  };
}

/** Null for a stored pack that is damaged or of another format. It can always be installed again. */
export function parsePack(json: string): Pack | null {
  try {
    const pack = JSON.parse(json) as Pack;
    return pack.format === PACK_FORMAT ? pack : null;
  } catch {
    return null;
  }
}
