import type { Person } from '@carb-diary/core/records/person';
import type { OpenPlan } from '@carb-diary/core/records/planning';
import type { Format } from '@carb-diary/core/text/format';
import { SHEET_WORDS, sheetCaveat, sheetMeal, type SheetRow } from './sheet-content';

/** The sheet as a plain message. The plans are in the person's convention. */
export function planSheetText(person: Person, plans: readonly OpenPlan[], format: Format): string {
  const { title, colon, ifHalf, notCounted } = SHEET_WORDS[format.language];
  const line = ({ name, amount, carbs }: SheetRow): string => {
    const figures = carbs ? `${carbs.whole} (${ifHalf.toLowerCase()}${colon} ${carbs.half})` : notCounted;
    return `${name}${amount && `, ${amount}`}${colon} ${figures}`;
  };
  const meals = plans.map((plan) => {
    const meal = sheetMeal(plan, format);
    const dishes = meal.dishes.map((dish) => `• ${line(dish)}`);
    return [meal.title, ...dishes, line(meal.total), meal.note].filter(Boolean).join('\n');
  });
  return [`${title} · ${person.name}`, ...meals, sheetCaveat(person.fibreInCarbs, format)].join('\n\n');
}
