import type { Category, Food, PortionKind } from '@carb-diary/core/records/food';
import type { Language } from '@carb-diary/core/text/language';
import type { WordIndex } from '../search/word-index';
import type { FoodTraits, FoodWords } from './food-knowledge';

export interface EverydayPortion extends Record<Language, string> {
  kind?: PortionKind;
  grams: number;
  estimate?: boolean;
}

/** A table row under the name that families use. Its nutrients come only from the table. */
export interface EverydayFood extends Record<Language, string> {
  /** The id of its row in each table that has it, in the registry's order. */
  rows: string[];
  category: Category;
  density?: number;
  refusePercent?: number;
  traits?: FoodTraits;
  portions: EverydayPortion[];
}

/** The names and synonyms of one language, by phrase. */
export interface EverydayNames {
  index: WordIndex;
  /** Places in the list's `foods`. */
  foods: number[];
  texts: string[];
  costs: number[];
}

export interface EverydayList {
  /** The commonest first. */
  foods: EverydayFood[];
  names: Record<Language, EverydayNames>;
  words: FoodWords;
}

export function withEverydayName(food: Food, everyday: EverydayFood, language: Language): Food {
  const { category, density, refusePercent } = everyday;
  const portions = everyday.portions.map((portion, at) => ({
    id: `e${at}`,
    label: portion[language],
    size: portion.grams,
    ...(portion.kind ? { kind: portion.kind } : {}),
    ...(portion.estimate ? { estimate: true } : {}),
  }));
  return {
    ...food,
    name: everyday[language],
    tableName: food.name,
    category,
    portions,
    ...(density ? { density } : {}),
    ...(refusePercent ? { refusePercent } : {}),
  };
}
