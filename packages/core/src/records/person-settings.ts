import { LIMITS } from './limits';
import { MEAL_TYPES } from './meal';
import type { Person } from './person';

/** What decides a person's figures. A meal type stands for its target. */
export const COUNTING_SETTINGS = ['fibreInCarbs', ...MEAL_TYPES, 'exchangeGrams', 'birthYear'] as const;
export type CountingSetting = (typeof COUNTING_SETTINGS)[number];

export type Counting = Pick<
  Person,
  'targets' | 'fibreInCarbs' | 'exchangeGrams' | 'birthYear' | 'pinnedFoodIds'
>;

/** For two records of one person: whose value to use, where both have one. */
export type SettingChoices = Partial<Record<CountingSetting, 'kept' | 'other'>>;

export function settingValue(person: Counting, setting: CountingSetting): number | boolean | null {
  if (setting === 'birthYear') return person.birthYear ?? null;
  return setting === 'fibreInCarbs' || setting === 'exchangeGrams'
    ? person[setting]
    : person.targets[setting];
}

export function unequalSettings(a: Counting, b: Counting): CountingSetting[] {
  return COUNTING_SETTINGS.filter((setting) => settingValue(a, setting) !== settingValue(b, setting));
}

/** The settings that `kept` leaves blank and `other` fills. */
export function filledSettings(kept: Counting, other: Counting): CountingSetting[] {
  return unequalSettings(kept, other).filter((setting) => settingValue(kept, setting) === null);
}

/** The settings for which each has a value of its own, so that the user must choose. */
export function disputedSettings(kept: Counting, other: Counting): CountingSetting[] {
  return unequalSettings(kept, other).filter(
    (setting) => settingValue(kept, setting) !== null && settingValue(other, setting) !== null,
  );
}

export function isAllChosen(kept: Counting, other: Counting, choices: SettingChoices): boolean {
  return disputedSettings(kept, other).every((setting) => choices[setting] !== undefined);
}

/** `kept` with these settings taken from `other`, and the pinned foods of both. */
export function withSettingsOf<Kept extends Counting>(
  kept: Kept,
  other: Counting,
  settings: readonly CountingSetting[],
): Kept {
  const source = (setting: CountingSetting): Counting => (settings.includes(setting) ? other : kept);
  const targets = { ...kept.targets };
  for (const type of MEAL_TYPES) targets[type] = source(type).targets[type];
  const { birthYear } = source('birthYear');
  return {
    ...kept,
    ...(birthYear === kept.birthYear ? {} : { birthYear }),
    targets,
    fibreInCarbs: source('fibreInCarbs').fibreInCarbs,
    exchangeGrams: source('exchangeGrams').exchangeGrams,
    pinnedFoodIds: [...new Set([...kept.pinnedFoodIds, ...other.pinnedFoodIds])].slice(0, LIMITS.pinnedFoods),
  };
}

/** Two records of one person as one: blanks are filled, and a value of `kept` changes only by choice. */
export function combinedPerson<Kept extends Counting>(
  kept: Kept,
  other: Counting,
  choices: SettingChoices,
): Kept {
  const chosen = disputedSettings(kept, other).filter((setting) => choices[setting] === 'other');
  return withSettingsOf(kept, other, [...filledSettings(kept, other), ...chosen]);
}
