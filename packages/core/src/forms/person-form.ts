import { boolean, mixed, object, string, type InferType } from 'yup';
import { round } from '../counting/decimal';
import { LIMITS } from '../records/limits';
import { MEAL_TYPES, type MealType } from '../records/meal';
import type { ExchangeSize, Person, PersonColor } from '../records/person';
import type { Format } from '../text/format';
import { problemMessage, typedNumberSchema } from './number-schema';
import { parseTypedNumber } from './typed-number';

const target = typedNumberSchema({ min: 0, max: LIMITS.target, optional: true });

const birthYear = string()
  .defined()
  .test(
    'year',
    problemMessage({ code: 'notAYear' }),
    (text) => text.trim() === '' || typedYear(text) !== undefined,
  );

/** Undefined unless the text is a year in which someone alive may have been born. */
export function typedYear(text: string): number | undefined {
  const year = /^\s*\d{4}\s*$/.test(text) ? Number(text) : 0;
  return year >= LIMITS.firstBirthYear && year <= new Date().getFullYear() ? year : undefined;
}

export const personFormSchema = object({
  name: string()
    .trim()
    .required(problemMessage({ code: 'required' }))
    .max(LIMITS.personName, problemMessage({ code: 'tooLong', limit: LIMITS.personName })),
  color: mixed<PersonColor>().required(),
  birthYear,
  targets: object({ breakfast: target, lunch: target, snack: target, dinner: target }),
  fibreInCarbs: boolean().required(),
  exchangeGrams: mixed<ExchangeSize>().defined().nullable(),
});

export type PersonForm = InferType<typeof personFormSchema>;
export type PersonSettings = Pick<Person, keyof PersonForm>;

function byMealType<Value>(valueOf: (type: MealType) => Value): Record<MealType, Value> {
  return Object.fromEntries(MEAL_TYPES.map((type) => [type, valueOf(type)])) as Record<MealType, Value>;
}

export function toPersonForm(person: PersonSettings, format: Format): PersonForm {
  const { name, color, fibreInCarbs, exchangeGrams } = person;
  const targets = byMealType((type) => {
    const grams = person.targets[type];
    return grams === null ? '' : format.number(grams);
  });
  return { name, color, birthYear: String(person.birthYear ?? ''), targets, fibreInCarbs, exchangeGrams };
}

export function fromPersonForm(form: PersonForm): PersonSettings {
  const targets = byMealType((type) => {
    const { value } = parseTypedNumber(form.targets[type]);
    return value === undefined ? null : round(value, 1);
  });
  return { ...form, birthYear: typedYear(form.birthYear), targets };
}
