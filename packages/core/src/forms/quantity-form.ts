import { object, ValidationError } from 'yup';
import { add, round, scale } from '../counting/decimal';
import type { Quantity } from '../counting/items';
import { measuredAmount } from '../counting/measures';
import type { FoodUnit } from '../records/food';
import { LIMITS } from '../records/limits';
import type { MealItem, Measure } from '../records/meal';
import { numberProblem, typedNumberSchema, type NumberRule } from './number-schema';
import { parseTypedNumber } from './typed-number';

/** Portions and servings are counted; the rest is read off a scale or a jug. */
export function isCounted(measure: Measure, unit: FoodUnit): boolean {
  return measure.kind === 'portion' || unit === 'serving';
}

/** The limits on an amount, as a count of the measure. */
export function countRule(measure: Measure, unit: FoodUnit): NumberRule {
  return {
    min: Math.ceil(scale(LIMITS.minAmount, 100, measure.size, 6)) / 100,
    max: Math.floor(scale(LIMITS.maxAmount, 100, measure.size, 6)) / 100,
    fractions: true,
    sums: true,
    belowThousand: isCounted(measure, unit),
  };
}

export const DIRECT_RULE: NumberRule = { min: 0, max: LIMITS.directCarbs, sums: true };
/** What a kitchen scale reads, with the plate or the pan. */
export const SCALE_RULE: NumberRule = { min: 0, max: LIMITS.scaleReading, sums: true };

/** The typed number, or null while it breaks the rule. */
export function validNumber(text: string, rule: NumberRule): number | null {
  return numberProblem(text, rule) ? null : (parseTypedNumber(text, rule).value ?? null);
}

/** More than this many portions, or fewer grams, is not what someone has just typed on purpose. */
const LARGEST_COUNT = 12;

/**
 * The count after another measure is chosen. A number that was just typed stays when it suits the
 * new measure, since people type "2" and then tap "slice". Otherwise the amount stays: 60 g is 2 slices.
 */
export function countInMeasure(
  { measure, count }: Quantity,
  to: Measure,
  unit: FoodUnit,
  justTyped: boolean,
): number {
  const sameSort = isCounted(measure, unit) === isCounted(to, unit);
  const suits = sameSort || isCounted(to, unit) === count <= LARGEST_COUNT;
  return justTyped && suits ? count : scale(measuredAmount(measure, count), 1, to.size, 6);
}

/** One tap of a stepper: halves up to 2, then whole numbers. */
export function stepCount(count: number, direction: 1 | -1): number {
  const step = count + direction * 0.001 < 2 ? 0.5 : 1;
  const next = (direction === 1 ? Math.floor(count / step) + 1 : Math.ceil(count / step) - 1) * step;
  return next > 0 ? next : count;
}

export const EATEN_SHARES = [1, 3 / 4, 2 / 3, 1 / 2, 1 / 3, 1 / 4, 0] as const;

/** How much was eaten: a share of the serving or, when that is null, all but `left` of the item's measure. */
export interface Leftover {
  share: number | null;
  left: string;
}

/** The share of the item that was eaten, when it is one of those offered. */
export function shareEaten({ served, eaten }: MealItem): number | null {
  return EATEN_SHARES.find((share) => round(eaten, 6) === scale(served, share, 1, 6)) ?? null;
}

/** How much of the food's unit one of what is left is. Peel is not eaten, so the rest is weighed without it. */
export function leftoverSize({ kind, size }: Measure): number {
  return kind === 'whole' ? 1 : size;
}

const leftRule = (served: number, size: number): NumberRule => ({
  min: 0,
  max: scale(served, 1, size, 2),
  optional: true,
  fractions: true,
  sums: true,
});

/** Null while what is left is not a number, or is more than was served. `size` is the `leftoverSize`. */
export function amountEaten(served: number, { share, left }: Leftover, size = 1): number | null {
  if (share === 1 || (share === null && left.trim() === '')) return served;
  if (share !== null) return scale(served, share, 1, 6);
  const countLeft = validNumber(left, leftRule(served, size));
  return countLeft === null ? null : Math.max(0, add(served, -scale(countLeft, size, 1, 6)));
}

export interface QuantityForm {
  count: string;
  left: string;
}

/** Each field's problem. `served` is null while the count is not valid. */
export function quantityProblems(
  form: QuantityForm,
  rule: NumberRule,
  served: number | null,
  leftSize = 1,
): Partial<QuantityForm> {
  const schema = object({
    count: typedNumberSchema(rule),
    left: typedNumberSchema(leftRule(served ?? LIMITS.maxAmount, leftSize)),
  });
  try {
    schema.validateSync(form, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}
