import type { CarbBasis, Food, FoodRecord, Nutrient, Nutrition } from '../records/food';
import type { FoodItem, MealItem } from '../records/meal';
import { carbsIn } from './carbs';
import { add, round, scale, sumTenths } from './decimal';
import { foodItem, sameBasis, withEaten } from './items';
import { UNIT_MEASURE } from './measures';

/** A meal's items as they were served. A direct figure becomes one serving of that much carbohydrate. */
export function ingredientsOf(
  items: readonly MealItem[],
  fibreInCarbs: boolean,
  unnamed: string,
): FoodItem[] {
  return items.map((item) => {
    if (item.kind === 'food') return withEaten(item, item.served, fibreInCarbs);
    const basis: CarbBasis = {
      per: 1,
      unit: 'serving',
      carbs: item.served,
      sugars: null,
      fibre: null,
      fibreInCarbs,
    };
    const snapshot = { foodId: item.id, name: item.name || unnamed, category: 'other' as const, basis };
    return foodItem(item.id, snapshot, { measure: UNIT_MEASURE, count: 1 }, fibreInCarbs);
  });
}

/** The ingredients whose amounts must be given again before the food can be logged. */
export function unsettledIngredients(food: (Food & Partial<Pick<FoodRecord, 'recipe'>>) | null): FoodItem[] {
  return food?.recipe?.ingredients.filter(({ id }) => food.recipe?.unsettled?.includes(id)) ?? [];
}

/** Whether a food is a recipe that cannot be counted for now. Its figures are outdated, and are not shown. */
export function isUnsettled(food: Food | null | undefined): boolean {
  return unsettledIngredients(food ?? null).length > 0;
}

/** Whether an ingredient cannot be counted from its food as it stands today. */
export function isUnsettledIngredient({ basis }: FoodItem, today: Food | null | undefined): boolean {
  return Boolean(today && (today.nutrition.unit !== basis.unit || isUnsettled(today)));
}

/** The carbohydrate in the whole dish: what the same items would count in a meal. */
export function recipeCarbs(ingredients: readonly FoodItem[], fibreInCarbs: boolean): number {
  return sumTenths(ingredients.map(({ basis, served }) => carbsIn(basis, served, fibreInCarbs)));
}

/**
 * The figures of the whole dish, which makes `per` of `unit`. `foodOf` supplies the nutrients that
 * items do not snapshot. A nutrient that one ingredient lacks is unknown, except fibre.
 */
export function recipeNutrition(
  ingredients: readonly FoodItem[],
  { per, unit }: Pick<CarbBasis, 'per' | 'unit'>,
  foodOf: (id: string) => Food | null,
): Nutrition {
  const labels = ingredients.map(({ foodId, basis, served }) => {
    const nutrition = foodOf(foodId)?.nutrition;
    const figures: Partial<Nutrition> = nutrition && sameBasis(nutrition, basis) ? nutrition : basis;
    return { figures, served, per: basis.per };
  });
  const total = (nutrient: Nutrient): number | null => {
    let sum = 0;
    for (const label of labels) {
      const figure = label.figures[nutrient] ?? null;
      if (figure === null) return null;
      sum = add(sum, scale(figure, label.served, label.per, 6));
    }
    return round(sum, 3);
  };

  // Each ingredient is converted by itself. Storing the total without fibre, and as fibre the gap to
  // the total with it, makes the dish count as its ingredients do by either convention.
  const carbs = recipeCarbs(ingredients, false);
  const noFibreKnown = ingredients.every(({ basis }) => basis.fibre === null);
  return {
    per,
    unit,
    carbs,
    fibre: noFibreKnown ? null : add(recipeCarbs(ingredients, true), -carbs),
    fibreInCarbs: noFibreKnown && ingredients.every(({ basis }) => basis.fibreInCarbs),
    kcal: total('kcal'),
    sugars: total('sugars'),
    polyols: total('polyols'),
    protein: total('protein'),
    fat: total('fat'),
    salt: total('salt'),
  };
}
