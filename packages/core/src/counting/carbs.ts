import type { CarbBasis } from '../records/food';
import type { Meal, MealItem } from '../records/meal';
import { add, scale, sumTenths } from './decimal';

/** The basis's carbohydrate by a convention. With unknown fibre it stays as it is. */
export function convertedCarbs(basis: CarbBasis, fibreInCarbs: boolean): number {
  const { carbs, sugars, fibre } = basis;
  if (basis.fibreInCarbs === fibreInCarbs || fibre === null) return carbs;
  if (fibreInCarbs) return add(carbs, fibre);
  // Labels round each figure apart, so the difference can fall below the sugars.
  return Math.min(carbs, Math.max(add(carbs, -fibre), sugars ?? 0));
}

/** True when the figure needed converting and could not be: screens mark it. */
export function isUnconverted(basis: CarbBasis, fibreInCarbs: boolean): boolean {
  return basis.fibreInCarbs !== fibreInCarbs && basis.fibre === null;
}

/** Grams of carbohydrate in an amount of the basis's unit, rounded half up to 0.1. */
export function carbsIn(basis: CarbBasis, amount: number, fibreInCarbs: boolean): number {
  return scale(convertedCarbs(basis, fibreInCarbs), amount, basis.per, 1);
}

/** The amount that lists quote a food for: 100 g, 100 ml or one serving. */
export function referenceAmount(basis: CarbBasis): number {
  return basis.unit === 'serving' ? 1 : 100;
}

/** A figure of the basis brought to its reference amount, to show or sort by. Never count with it. */
export function perReference(basis: CarbBasis, figure: number): number {
  const amount = referenceAmount(basis);
  return basis.per === amount ? figure : scale(figure, amount, basis.per, 4);
}

export type CarbLevel = 'low' | 'medium' | 'high';

/** Null for a serving with no weight, which has no figure per 100 g. */
export function carbLevel(basis: CarbBasis, fibreInCarbs: boolean): CarbLevel | null {
  if (basis.unit === 'serving') return null;
  const per100 = perReference(basis, convertedCarbs(basis, fibreInCarbs));
  if (per100 < 5) return 'low';
  return per100 <= 20 ? 'medium' : 'high';
}

/** The sum of the rounded items, so that what is on screen adds up. */
export function totalCarbs(items: readonly MealItem[]): number {
  return sumTenths(items.map((item) => item.carbs));
}

/** Positive over the target, negative under it. */
export function targetDifference(total: number, target: number): number {
  return add(total, -target);
}

export function inExchanges(carbs: number, exchangeGrams: number): number {
  return scale(carbs, 1, exchangeGrams, 1);
}

export function carbsOfMeals(meals: readonly Meal[]): number {
  return sumTenths(meals.map((meal) => meal.totalCarbs));
}
