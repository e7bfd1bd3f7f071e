import type { Category, Food } from '@carb-diary/core/food';

export type FoodSort = 'best' | 'name' | 'carbs';

export interface FoodQuery {
  /** Empty to browse. */
  text: string;
  category?: Category | null;
  sort?: FoodSort;
  /** The person's convention, by which `carbs` sorts. */
  fibreInCarbs?: boolean;
  /** How often this person has logged each food id. */
  habits?: ReadonlyMap<string, number>;
  limit?: number;
}

/** Every food that a user can choose, in one language: the tables, shared foods and their own. */
export interface Catalog {
  /** The food as it stands today: a corrected food's id gives its correction. */
  get(id: string): Food | null;
  /** The member's own food wins over a shared one. */
  byBarcode(code: string): Food | null;
  /** Ids, so that a list of thousands builds only the rows on screen. */
  search(query: FoodQuery): string[];
}
