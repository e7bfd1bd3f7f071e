import { perReference } from '../counting/carbs';
import type { Food, Nutrient, Nutrition, Portion } from '../records/food';
import type { Language } from '../text/language';

/** Figures as read from a label or a lookup, where even the carbohydrate may be missing. */
export interface Label extends Omit<Nutrition, 'carbs'> {
  carbs: number | null;
}

/** A food that may not be fit to count with yet. Every `Food` is one. */
export interface FoodDetails extends Pick<Food, 'name' | 'brand' | 'barcode' | 'category' | 'portions'> {
  nutrition: Label;
}

/** The portion that stands for the serving which a label's figures are given for. */
export const SERVING_PORTION_ID = 'serving';

export function blankLabel(fibreInCarbs: boolean): Label {
  return {
    per: 100,
    unit: 'g',
    fibreInCarbs,
    kcal: null,
    carbs: null,
    sugars: null,
    polyols: null,
    fibre: null,
    protein: null,
    fat: null,
    salt: null,
  };
}

const SERVING_WORD: Record<Language, string> = { en: 'serving', fr: 'portion' };

export function servingPortion(size: number, language: Language): Portion {
  return { id: SERVING_PORTION_ID, label: SERVING_WORD[language], size, kind: 'serving' };
}

/** A figure brought to 100 g, 100 ml or one serving, to show. Never count with it. */
export function quotedFigure(label: Label, nutrient: Nutrient): number | null {
  const figure = label[nutrient];
  return figure === null ? null : perReference({ ...label, carbs: 0 }, figure);
}
