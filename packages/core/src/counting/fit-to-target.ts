import type { CarbBasis } from '../records/food';
import { LIMITS } from '../records/limits';
import { carbsIn, convertedCarbs } from './carbs';
import { scale } from './decimal';

/**
 * The amount of a food, in its unit, that brings `grams` of carbohydrate, with as few decimals as
 * will do, since it has to be weighed. Null when no allowed amount does.
 */
export function amountForCarbs(basis: CarbBasis, grams: number, fibreInCarbs: boolean): number | null {
  const carbs = convertedCarbs(basis, fibreInCarbs);
  if (carbs === 0 || grams <= 0) return null;
  const amounts = [0, 1, 2].map((decimals) => scale(grams, basis.per, carbs, decimals));
  const amount =
    amounts.find((candidate) => carbsIn(basis, candidate, fibreInCarbs) === grams) ?? amounts[2] ?? 0;
  return amount >= LIMITS.minAmount && amount <= LIMITS.maxAmount ? amount : null;
}
