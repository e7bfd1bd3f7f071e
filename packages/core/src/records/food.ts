import type { FoodItem } from './meal';
import type { RecordStamp } from './record';

export const CATEGORIES = [
  'starch',
  'bread',
  'fruit',
  'vegetable',
  'dairy',
  'sweet',
  'drink',
  'dish',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** What a food is measured in. `serving` is for a label or recipe whose serving has no weight. */
export const FOOD_UNITS = ['g', 'ml', 'serving'] as const;
export type FoodUnit = (typeof FOOD_UNITS)[number];

export const NUTRIENTS = ['kcal', 'carbs', 'sugars', 'polyols', 'fibre', 'protein', 'fat', 'salt'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

/** Where a food's figures come from: `user`, `recipe`, `import`, a barcode service, or the id of a food table. */
export type FoodSource = string;
/** Any such id is valid in a record, so that a device can hold a food from a table that it does not know. */
export const FOOD_SOURCE_PATTERN = /^[a-z]{1,20}$/;

/**
 * The figures that decide a count, exactly as the label gives them: for `per` of `unit`, which is
 * 100 g, a 30 g serving or a whole cooked dish. Dividing them down to 100 g would round them.
 * Null is unknown, which is never 0.
 */
export interface CarbBasis {
  per: number;
  unit: FoodUnit;
  carbs: number;
  sugars: number | null;
  fibre: number | null;
  /** Whether `carbs` includes `fibre`: true in the US and Canada, false in Europe. */
  fibreInCarbs: boolean;
}

export interface Nutrition extends CarbBasis {
  kcal: number | null;
  polyols: number | null;
  protein: number | null;
  fat: number | null;
  salt: number | null;
}

/** The household words that the meal line can match to a portion, whatever its label. */
export const PORTION_KINDS = [
  'small',
  'medium',
  'large',
  'piece',
  'slice',
  'cup',
  'tbsp',
  'tsp',
  'glass',
  'bowl',
  'mug',
  'can',
  'bottle',
  'pot',
  'bar',
  'square',
  'scoop',
  'handful',
  'serving',
  'packet',
  'plate',
] as const;
export type PortionKind = (typeof PORTION_KINDS)[number];

export interface Portion {
  /** Unique within its food. */
  id: string;
  /** Singular and without a count: "slice". */
  label: string;
  /** The amount of one portion, in the food's unit. */
  size: number;
  kind?: PortionKind;
  /** The size is our guess at a household measure, not a published one. */
  estimate?: boolean;
}

/** A food from a table or from a user, with its words in the language it was read in. */
export interface Food {
  id: string;
  scope: 'table' | 'shared' | 'personal';
  source: FoodSource;
  name: string;
  brand: string | null;
  barcode: string | null;
  category: Category;
  nutrition: Nutrition;
  /** The first is the usual one. */
  portions: Portion[];
  /** Grams in one ml, which lets a liquid given by weight be poured. */
  density?: number;
  /** The share of peel or stone, which lets the food be weighed whole. */
  refusePercent?: number;
  /** The table's own name, where `name` is an everyday one. */
  tableName?: string;
  /** Figures that the table gives in words ("traces", "< 0,5"), to show as published. */
  published?: Partial<Record<Nutrient, string>>;
}

export interface Recipe {
  /** Their sum is the food's `nutrition`, whose `per` is the cooked weight or the servings. */
  ingredients: FoodItem[];
  /** The ids of ingredients that cannot be counted as they stand. It is worked out at each reading. */
  unsettled?: string[];
}

export interface FoodRecord extends Food, RecordStamp {
  kind: 'food';
  scope: 'shared' | 'personal';
  /** The id of the table or shared food that this one corrects and stands in for. */
  overrides: string | null;
  /** With `overrides`: take that food out of search instead of correcting it. Without: see `isDeletedFood`. */
  hidden: boolean;
  recipe: Recipe | null;
  /** What its list gave at the last import, by which the next import tells an edit made by hand. */
  listedAs?: string;
}

/**
 * A deleted shared food stays on record, hidden. Members' recipes need its last figures, which
 * their devices may not have seen before it went.
 */
export function isDeletedFood({ hidden, overrides }: FoodRecord): boolean {
  return hidden && overrides === null;
}
