import type { CarbBasis, Food } from '../records/food';
import type { DirectItem, FoodItem, MealItem, Measure } from '../records/meal';
import { carbsIn } from './carbs';
import { round, scale, sumTenths } from './decimal';
import { measuredAmount } from './measures';

export interface Quantity {
  measure: Measure;
  count: number;
}

/** What an item keeps of its food, so that no later change to the food alters the diary. */
export type FoodSnapshot = Pick<FoodItem, 'foodId' | 'name' | 'category' | 'basis'>;

export function snapshotOf({ id, name, category, nutrition }: Food): FoodSnapshot {
  const { per, unit, carbs, sugars, fibre, fibreInCarbs } = nutrition;
  return { foodId: id, name, category, basis: { per, unit, carbs, sugars, fibre, fibreInCarbs } };
}

export function sameBasis(a: CarbBasis, b: CarbBasis): boolean {
  return (
    a.per === b.per &&
    a.unit === b.unit &&
    a.carbs === b.carbs &&
    a.sugars === b.sugars &&
    a.fibre === b.fibre &&
    a.fibreInCarbs === b.fibreInCarbs
  );
}

/** An item served and eaten whole. Given an item as the snapshot, it is that item with a new amount, and no longer a guess. */
export function foodItem(
  id: string,
  { leeway: _, ...snapshot }: FoodSnapshot & Pick<FoodItem, 'leeway'>,
  { measure, count }: Quantity,
  fibreInCarbs: boolean,
): FoodItem {
  const served = measuredAmount(measure, count);
  const carbs = carbsIn(snapshot.basis, served, fibreInCarbs);
  return { ...snapshot, kind: 'food', id, measure, count, served, eaten: served, carbs };
}

export function directItem(id: string, grams: number, name = ''): DirectItem {
  return { kind: 'direct', id, name, served: grams, eaten: grams, carbs: round(grams, 1) };
}

function carbsOfAmount(item: MealItem, amount: number, fibreInCarbs: boolean): number {
  return item.kind === 'direct' ? round(amount, 1) : carbsIn(item.basis, amount, fibreInCarbs);
}

/** `eaten` is in the same unit as `served`, and is kept between nothing and all of it. */
export function withEaten<Item extends MealItem>(item: Item, eaten: number, fibreInCarbs: boolean): Item {
  const amount = Math.min(item.served, Math.max(0, eaten));
  return { ...item, eaten: amount, carbs: carbsOfAmount(item, amount, fibreInCarbs) };
}

/** "Ate half" is a share of 0.5. */
export function withShareEaten<Item extends MealItem>(
  item: Item,
  share: number,
  fibreInCarbs: boolean,
): Item {
  return withEaten(item, share === 1 ? item.served : scale(item.served, share, 1, 6), fibreInCarbs);
}

/** The same amounts counted by another convention. */
export function recounted<Item extends MealItem>(item: Item, fibreInCarbs: boolean): Item {
  return withEaten(item, item.eaten, fibreInCarbs);
}

export function hasLeftovers(items: readonly MealItem[]): boolean {
  return items.some((item) => item.eaten < item.served);
}

export interface ServedAndEaten {
  served: number;
  eaten: number;
  left: number;
}

/** Grams of carbohydrate. Insulin is often given for what was served, so what was left matters. */
export function servedAndEaten(items: readonly MealItem[], fibreInCarbs: boolean): ServedAndEaten {
  const served = sumTenths(items.map((item) => carbsOfAmount(item, item.served, fibreInCarbs)));
  const eaten = sumTenths(items.map((item) => item.carbs));
  return { served, eaten, left: sumTenths([served, -eaten]) };
}
