import type { Moment } from './days';
import type { CarbBasis, Category } from './food';
import type { RecordStamp } from './record';

export const MEAL_TYPES = ['breakfast', 'lunch', 'snack', 'dinner'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

/** `unit` is the food's own; `ml` pours a food given by weight; `whole` weighs it in its peel. */
export const MEASURE_KINDS = ['unit', 'oz', 'floz', 'ml', 'whole', 'portion'] as const;
export type MeasureKind = (typeof MEASURE_KINDS)[number];

/** What an amount was typed in. */
export interface Measure {
  kind: MeasureKind;
  /** How much of the food's unit one of it is. */
  size: number;
  /** Portions only. */
  label?: string;
  estimate?: boolean;
}

interface ItemAmounts {
  id: string;
  name: string;
  served: number;
  /** May be 0. Totals count this. */
  eaten: number;
  /** Grams of carbohydrate eaten, by the meal's convention, rounded to 0.1. */
  carbs: number;
  /** The words of the meal line that the user chose this item for, by which the line remembers the choice. */
  typed?: string;
}

/** A snapshot of a food with an amount. `served` and `eaten` are in the basis's unit. */
export interface FoodItem extends ItemAmounts {
  kind: 'food';
  foodId: string;
  category: Category;
  basis: CarbBasis;
  measure: Measure;
  /** As typed: `served` is this many of the measure. */
  count: number;
  /** What the scale read before this food went on, when its weight is the difference of two readings. */
  weighedOnto?: number;
  /** The meal line guessed it without asking: the grams of carbohydrate by which it may be out. */
  leeway?: number;
}

/** A carbohydrate figure with no food. `served` and `eaten` are grams of it; the name may be empty. */
export interface DirectItem extends ItemAmounts {
  kind: 'direct';
}

export type MealItem = FoodItem | DirectItem;

/** What a user edits, and a draft and its meal hold alike. */
export interface EditableFields {
  items: MealItem[];
  note: string | null;
  /** A hypo treatment counts in the day's total, but not in targets, averages or habits. */
  hypo: boolean;
}

interface MealContent extends EditableFields {
  personId: string;
  /** The convention that the items were counted by. */
  fibreInCarbs: boolean;
  deviceId: string;
  deviceName: string;
}

export interface Meal extends MealContent, Moment, RecordStamp {
  kind: 'meal';
  id: string;
  type: MealType;
  totalCarbs: number;
  /** The import that brought it, so that the import can be undone. */
  importId?: string;
  /** Imported with no meal type and no time, and so filed as a snack. Ask `isUnsorted` or `countedType`. */
  unsorted?: boolean;
}

/** What the diary's search looks through. `words` is the folded text of the items' names and the note. */
export interface MealTerms extends Pick<Meal, 'type' | 'hypo' | 'unsorted'> {
  words: string;
  foodIds: string[];
}

/** A meal being built or edited. Never counted. */
export interface Draft extends MealContent, RecordStamp {
  kind: 'draft';
  id: string;
  /** The id it is saved under, chosen up front so that saving twice makes one meal. */
  mealId: string;
  /** When it edits a saved meal: the `updatedAt` of the version that was opened. */
  editsVersion: string | null;
  /** Null until the user chooses: it then follows the time. */
  type: MealType | null;
  /** Null until the user chooses: it is then the moment of saving. */
  moment: Moment | null;
  /** What is typed in the meal line and has not become items yet. */
  line: string;
  startedAt: string;
}
