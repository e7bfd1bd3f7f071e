import { object, string, type InferType } from 'yup';
import { add } from '../counting/decimal';
import { LIMITS } from '../records/limits';
import { problemMessage, typedNumberSchema, type NumberRule } from './number-schema';
import { SCALE_RULE, validNumber } from './quantity-form';

const NAME_LENGTH = 40;
const EMPTY_RULE: NumberRule = { ...SCALE_RULE, min: 1 };

/** A pan or dish that food is weighed in. */
export interface WeighingDish {
  name: string;
  /** Its weight when empty. */
  grams: number;
}

/** What the dish holds, in grams. Null while either weight is not a number. */
export function weightInDish({ empty, full }: { empty: string; full: string }): number | null {
  const [dish, both] = [validNumber(empty, EMPTY_RULE), validNumber(full, SCALE_RULE)];
  return dish === null || both === null ? null : add(both, -dish);
}

export const dishFormSchema = object({
  name: string()
    .trim()
    .defined()
    .max(NAME_LENGTH, problemMessage({ code: 'tooLong', limit: NAME_LENGTH })),
  empty: typedNumberSchema(EMPTY_RULE),
  full: typedNumberSchema(SCALE_RULE).test(
    'heavier',
    'notHeavier',
    (full, { parent }) =>
      (weightInDish({ empty: (parent as { empty: string }).empty, full }) ?? Infinity) >= LIMITS.minAmount,
  ),
});

export type DishForm = InferType<typeof dishFormSchema>;

/** The dish to remember, or null when it has no name. */
export function dishOf({ name, empty }: DishForm): WeighingDish | null {
  const grams = validNumber(empty, EMPTY_RULE);
  return name === '' || grams === null ? null : { name, grams };
}
