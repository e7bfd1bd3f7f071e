import { inExchanges } from '@carb-diary/core/counting/carbs';
import { hasLeftovers, servedAndEaten } from '@carb-diary/core/counting/items';
import type { Meal, MealItem } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { mealPartStrings } from './strings';

interface MealWords {
  /** "6 exchanges", or null for a person who does not use them. */
  exchanges: (carbs: number, person: Person) => string | null;
  /** What was served, eaten and not eaten, or null when all was eaten. */
  leftovers: (meal: Pick<Meal, 'items' | 'fibreInCarbs'>) => string | null;
  /** How much of an item was eaten, or null when all was. */
  eaten: (item: MealItem) => string | null;
  /** The items' names on one line, with what a draft has typed. */
  contents: (meal: Pick<Meal, 'items'> & { line?: string }) => string;
}

/** How the builder and the diary both describe a meal. */
export function useMealWords(): MealWords {
  const t = useStrings(mealPartStrings);
  const format = useFormat();
  return {
    exchanges(carbs, { exchangeGrams }) {
      if (exchangeGrams === null) return null;
      const count = inExchanges(carbs, exchangeGrams);
      return t.exchanges(format.number(count), count);
    },
    leftovers({ items, fibreInCarbs }) {
      if (!hasLeftovers(items)) return null;
      const { served, eaten, left } = servedAndEaten(items, fibreInCarbs);
      return t.servedAndEaten(format.carbs(served), format.carbs(eaten), format.carbs(left));
    },
    eaten(item) {
      if (item.eaten >= item.served) return null;
      return item.eaten === 0
        ? t.notEaten
        : t.eaten(format.amount(item.eaten, item.kind === 'food' ? item.basis.unit : 'g'));
    },
    contents: ({ items, line }) =>
      [...items.map((item) => format.itemName(item)), line].filter(Boolean).join('\u00a0· '),
  };
}
