import { MEAL_TYPES, type MealType } from '@carb-diary/core/meal';
import { matchKey } from '../match-key';

// Model-written: English, French, German, Danish, Spanish, Italian and Dutch. A name that is not
// here is kept in the note, and the time gives the type.
const NAMES: Record<MealType, string> = {
  breakfast: 'breakfast,petit-déjeuner,Frühstück,morgenmad,desayuno,colazione,ontbijt',
  lunch: 'lunch,déjeuner,Mittagessen,frokost,almuerzo,pranzo',
  snack:
    'snack,snacks,collation,collations,goûter,en-cas,Zwischenmahlzeit,mellemmåltid,merienda,spuntino,tussendoortje',
  dinner: 'dinner,supper,dîner,souper,Abendessen,aftensmad,cena,avondeten',
};

const TYPES = new Map(
  MEAL_TYPES.flatMap((type) => NAMES[type].split(',').map((name) => [matchKey(name), type] as const)),
);

export function mealTypeNamed(name: string): MealType | null {
  return TYPES.get(matchKey(name)) ?? null;
}

/** A meal under the user's own name for it ("Pre-workout") keeps that name in its note. */
export function namedMeal(name: string): { group: string; type: MealType | null; notes: string[] } {
  const type = mealTypeNamed(name);
  const isOwnName = type === null && matchKey(name) !== 'uncategorized';
  return { group: type ?? matchKey(name), type, notes: isOwnName ? [name] : [] };
}
