import type { MealType } from './meal';
import type { RecordStamp } from './record';

/** Names, not values: each theme has its own readable shade of them. */
export const PERSON_COLORS = ['teal', 'blue', 'violet', 'berry', 'clay', 'olive'] as const;
export type PersonColor = (typeof PERSON_COLORS)[number];

export const EXCHANGE_SIZES = [10, 12, 15] as const;
export type ExchangeSize = (typeof EXCHANGE_SIZES)[number];

export type Targets = Record<MealType, number | null>;

export const NO_TARGETS: Targets = { breakfast: null, lunch: null, dinner: null, snack: null };

export interface Person extends RecordStamp {
  kind: 'person';
  id: string;
  name: string;
  color: PersonColor;
  targets: Targets;
  /** Whether this person's counts include fibre. */
  fibreInCarbs: boolean;
  /** Grams of carbohydrate in one exchange, for a person who also counts in those. */
  exchangeGrams: ExchangeSize | null;
  pinnedFoodIds: string[];
  /** Sizes a child's servings: read it with `ageGroupOn`. */
  birthYear?: number;
  createdAt: string;
  /** Where the family lives: read it with `diaryRegion`. A later app may know other regions. */
  region?: string;
}
