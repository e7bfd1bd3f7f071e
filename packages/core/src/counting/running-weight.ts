import type { FoodItem, MealItem } from '../records/meal';
import { add } from './decimal';

/** What is on the scale, as far as the meal can tell. */
export interface OnTheScale {
  /** What it should read. */
  grams: number;
  /** The foods that make that weight. */
  names: string[];
}

/** A piece, a pot or a drink is not put on the plate to be weighed. */
function isWeighed(item: MealItem): item is FoodItem {
  if (item.kind !== 'food' || item.basis.unit !== 'g' || item.measure.kind !== 'unit') return false;
  return item.weighedOnto !== undefined || item.category !== 'drink';
}

/** A reading that does not follow from the foods before it is another plate's. */
function under({ weighedOnto }: FoodItem, scale: OnTheScale): OnTheScale {
  return weighedOnto === undefined || weighedOnto === scale.grams ? scale : { grams: weighedOnto, names: [] };
}

/** The scale before the item of this id went on it, or after all the items when it is not among them. */
export function onTheScale(items: readonly MealItem[], beforeId?: string): OnTheScale {
  let scale: OnTheScale = { grams: 0, names: [] };
  for (const item of items) {
    if (item.id === beforeId) return item.kind === 'food' ? under(item, scale) : scale;
    if (!isWeighed(item)) continue;
    const { grams, names } = under(item, scale);
    scale = { grams: add(grams, item.served), names: [...names, item.name] };
  }
  return scale;
}
