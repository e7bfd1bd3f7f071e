import type { MealItem } from '@carb-diary/core/records/meal';
import type { Format } from '@carb-diary/core/text/format';

const WORDS = {
  en: { served: (amount: string) => `${amount} served`, eaten: (amount: string) => `${amount} eaten` },
  fr: {
    served: (amount: string) => `servi\u00a0: ${amount}`,
    eaten: (amount: string) => `mangé\u00a0: ${amount}`,
  },
};

/** What was served and, where some was left, what was eaten. Empty for a direct figure eaten whole. */
export function amountText(item: MealItem, format: Format): string {
  const isFood = item.kind === 'food';
  if (item.eaten >= item.served) return isFood ? format.quantity(item) : '';
  const words = WORDS[format.language];
  const served = isFood ? format.quantity(item) : format.grams(item.served);
  const eaten = isFood ? format.amount(item.eaten, item.basis.unit) : format.grams(item.eaten);
  return `${words.served(served)}, ${words.eaten(eaten)}`;
}
