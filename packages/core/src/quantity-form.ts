import { object, type ObjectSchema } from 'yup';
import { add, round, scale } from './decimal';
import type { FoodUnit } from './food';
import { LIMITS } from './limits';
import type { MealItem, Measure } from './meal';
import { measuredAmount } from './measures';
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
    belowThousand: isCounted(measure, unit),
  };
}

export const DIRECT_RULE: NumberRule = { min: 0, max: LIMITS.directCarbs };

/** The typed number, or null while it breaks the rule. */
export function validNumber(text: string, rule: NumberRule): number | null {
  return numberProblem(text, rule) ? null : (parseTypedNumber(text, rule).value ?? null);
}

/** The same amount in another measure: 60 g is 2 slices of 30 g. */
export function convertedCount(count: number, from: Measure, to: Measure): number {
  return scale(measuredAmount(from, count), 1, to.size, 2);
}

/** One tap of a stepper: halves up to 2, then whole numbers. */
export function stepCount(count: number, direction: 1 | -1): number {
  const step = count + direction * 0.001 < 2 ? 0.5 : 1;
  const next = (direction === 1 ? Math.floor(count / step) + 1 : Math.ceil(count / step) - 1) * step;
  return next > 0 ? next : count;
}

export const EATEN_SHARES = [1, 0.75, 0.5, 0.25, 0] as const;

/** How much was eaten: a share of the serving or, when that is null, all but the amount `left`. */
export interface Leftover {
  share: number | null;
  left: string;
}

export const ALL_EATEN: Leftover = { share: 1, left: '' };

/** The share of the item that was eaten, when it is one of those offered. */
export function shareEaten({ served, eaten }: MealItem): number | null {
  return EATEN_SHARES.find((share) => round(eaten, 6) === scale(served, share, 1, 6)) ?? null;
}

const leftRule = (served: number): NumberRule => ({ min: 0, max: round(served, 2), optional: true });

/** Null while what is left is not a number, or is more than was served. */
export function amountEaten(served: number, { share, left }: Leftover): number | null {
  if (share === 1 || (share === null && left.trim() === '')) return served;
  if (share !== null) return scale(served, share, 1, 6);
  const amountLeft = validNumber(left, leftRule(served));
  return amountLeft === null ? null : add(served, -amountLeft);
}

export interface QuantityForm {
  count: string;
  left: string;
}

/** `served` is null while the count is not valid, so nothing limits what is left yet. */
export function quantitySchema(rule: NumberRule, served: number | null): ObjectSchema<QuantityForm> {
  return object({
    count: typedNumberSchema(rule),
    left: typedNumberSchema(leftRule(served ?? LIMITS.maxAmount)),
  });
}
