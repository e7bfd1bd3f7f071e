import { scale } from '@carb-diary/core/counting/decimal';
import { unitNamed } from '../words/units';
import { fieldsOf, figureOf, textOf, type Fields } from './loose-json';

/** One of `nutrition.input_sets`: a column of a label, as it was entered. */
export type InputSet = Fields;

/** The service's own order of trust. Its `estimate` is worked out from the ingredients, and is no label. */
const SOURCES = ['manufacturer', 'packaging', 'usda'];

/** "< 0.5" counts as half of it, as in the food tables. "> 1" says too little to be a figure. */
function entered(set: InputSet, key: string): { figure: number; unit: string } | null {
  const nutrient = fieldsOf(fieldsOf(set.nutrients)[key]);
  const figure = figureOf(nutrient.value);
  const modifier = textOf(nutrient.modifier);
  if (figure === null || /[>≥]/.test(modifier)) return null;
  return { figure: /[<≤]/.test(modifier) ? figure / 2 : figure, unit: textOf(nutrient.unit).toLowerCase() };
}

/** Null for a figure in any unit but a weight, such as a share of the daily value. */
export function gramsIn(set: InputSet, key: string): number | null {
  const nutrient = entered(set, key);
  const unit = nutrient && unitNamed(nutrient.unit);
  return nutrient && unit?.base === 'g' ? scale(nutrient.figure, unit.size, 1, 4) : null;
}

export function figureIn(set: InputSet, key: string, unit: 'kcal' | 'kj' | '% vol'): number | null {
  const nutrient = entered(set, key);
  return nutrient?.unit === unit ? nutrient.figure : null;
}

export function hasCarbs(set: InputSet): boolean {
  return ['carbohydrates', 'carbohydrates-total'].some((key) => gramsIn(set, key) !== null);
}

/**
 * The best column for one state of the product, or an empty one. Columns are never mixed, which is why the
 * service's `aggregated_set` is not read: it prefers the prepared product, and fills gaps with estimates.
 */
export function bestSet(product: Fields, preparation: 'as_sold' | 'prepared'): InputSet {
  const sets = fieldsOf(product.nutrition).input_sets;
  const trust = (set: InputSet): number => SOURCES.indexOf(textOf(set.source));
  const [best = {}] = (Array.isArray(sets) ? sets.map(fieldsOf) : [])
    .filter((set) => set.preparation === preparation && trust(set) >= 0)
    .sort(
      (a, b) =>
        Number(hasCarbs(b)) - Number(hasCarbs(a)) ||
        trust(a) - trust(b) ||
        Number(a.per === 'serving') - Number(b.per === 'serving'),
    );
  return best;
}
