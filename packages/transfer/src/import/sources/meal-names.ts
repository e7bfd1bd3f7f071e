import { MEAL_TYPES, type MealType } from '@carb-diary/core/records/meal';
import { WORDS } from '@carb-diary/core/text/words';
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

const UNSORTED = Object.values(WORDS).map(({ unsorted }) => matchKey(unsorted));

export type MealTypes = ReadonlyMap<string, MealType>;

const TYPES: MealTypes = new Map(
  MEAL_TYPES.flatMap((type) => NAMES[type].split(',').map((name) => [matchKey(name), type] as const)),
);

/** What a file's meal names mean. Where one has "souper", as in Quebec, "déjeuner" and "dîner" come earlier. */
export function mealTypesOf(names: Iterable<string>): MealTypes {
  const keys = new Set([...names].flatMap((name) => name.split(/[,;]/).map(matchKey)));
  if (!keys.has('souper') || (keys.has('petitdejeuner') && keys.has('dejeuner'))) return TYPES;
  return new Map(TYPES).set('dejeuner', 'breakfast').set('diner', 'lunch');
}

/** A meal under the user's own name for it ("Pre-workout") keeps that name in its note. */
export function namedMeal(
  name: string,
  types: MealTypes,
): { group: string; type: MealType | null; notes: string[]; unsorted?: boolean } {
  const key = matchKey(name);
  if (UNSORTED.includes(key)) return { group: key, type: null, notes: [], unsorted: true };
  const type = types.get(key);
  // By the usual meaning, so that a meal keeps its id whatever else an export holds.
  if (type) return { group: key === 'souper' ? key : (TYPES.get(key) ?? type), type, notes: [] };
  const isSnack = name.split(/\s/).some((word) => types.get(matchKey(word)) === 'snack');
  return { group: key, type: isSnack ? 'snack' : null, notes: key === 'uncategorized' ? [] : [name] };
}
