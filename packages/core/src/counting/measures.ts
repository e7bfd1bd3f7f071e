import type { Food, Portion } from '../records/food';
import type { Measure } from '../records/meal';
import { scale } from './decimal';

export const GRAMS_PER_OUNCE = 28.349523125;
export const ML_PER_US_FLUID_OUNCE = 29.5735295625;

/** The food's own unit: grams, ml or servings. */
export const UNIT_MEASURE: Measure = { kind: 'unit', size: 1 };

export function portionMeasure({ label, size, estimate }: Portion): Measure {
  return { kind: 'portion', label, size, ...(estimate ? { estimate } : {}) };
}

/** The scales and jugs that a food can be measured with, its own unit first. */
export function unitMeasures({
  nutrition,
  density,
  refusePercent,
}: Pick<Food, 'density' | 'refusePercent'> & { nutrition: Pick<Food['nutrition'], 'unit'> }): Measure[] {
  if (nutrition.unit === 'serving') return [UNIT_MEASURE];
  if (nutrition.unit === 'ml') return [UNIT_MEASURE, { kind: 'floz', size: ML_PER_US_FLUID_OUNCE }];
  const measures: Measure[] = [UNIT_MEASURE];
  if (density) measures.push({ kind: 'ml', size: density });
  if (refusePercent) measures.push({ kind: 'whole', size: scale(100 - refusePercent, 1, 100, 4) });
  measures.push({ kind: 'oz', size: GRAMS_PER_OUNCE });
  return measures;
}

export function sameMeasure(a: Measure, b: Measure): boolean {
  return a.kind === b.kind && a.label === b.label && a.size === b.size;
}

/** In the food's unit. Six decimals make a third of 30 g exactly 10 g. */
export function measuredAmount(measure: Measure, count: number): number {
  return scale(measure.size, count, 1, 6);
}
