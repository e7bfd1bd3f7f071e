import { servedAndEaten } from '@carb-diary/core/counting/items';
import type { Meal, MealItem } from '@carb-diary/core/records/meal';
import type { Format } from '@carb-diary/core/text/format';
import { amountText } from './item-text';

const WORDS = {
  en: {
    colon: ':',
    total: (carbs: string) => `Total: ${carbs} of carbohydrate`,
    leftovers: (served: string, left: string) => `Served: ${served}. Left: ${left}.`,
  },
  fr: {
    colon: '\u00a0:',
    total: (carbs: string) => `Total\u00a0: ${carbs} de glucides`,
    leftovers: (served: string, left: string) => `Servi\u00a0: ${served}. Reste\u00a0: ${left}.`,
  },
};

/** One meal as a plain message, for school or a grandparent. The total comes first: it is what they need. */
export function mealText(meal: Meal, personName: string, format: Format): string {
  const words = WORDS[format.language];
  const { served, left } = servedAndEaten(meal.items, meal.fibreInCarbs);
  const itemLine = (item: MealItem): string => {
    const amount = amountText(item, format);
    return `• ${format.itemName(item)}${amount && ` (${amount})`}${words.colon} ${format.carbs(item.carbs)}`;
  };
  const paragraphs = [
    [`${personName} · ${format.mealTitle(meal)}`, `${format.day(meal.day, 'full')}, ${format.time(meal)}`],
    [
      `${words.total(format.carbs(meal.totalCarbs))} (${format.words.convention(meal.fibreInCarbs).toLowerCase()})`,
      ...(left > 0 ? [words.leftovers(format.carbs(served), format.carbs(left))] : []),
    ],
    meal.items.map(itemLine),
    meal.note ? [meal.note] : [],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
