import { atCurrentValue } from '@carb-diary/core/counting/log-again';
import { recipeNutrition } from '@carb-diary/core/counting/recipe';
import type { FoodRecord } from '@carb-diary/core/records/food';
import { openOwnFoods } from './own-foods';

/** Recipes within recipes, such as a roux in a sauce in a gratin. */
const DEEPEST = 4;

/**
 * The records, with each recipe worked out from its ingredients as they stand today, so that correcting
 * a food corrects the dishes made of it. Only a record can change a food: table rows are fixed.
 */
export function withCurrentRecipes(records: FoodRecord[]): FoodRecord[] {
  if (!records.some(({ recipe }) => recipe)) return records;
  const own = openOwnFoods(records);

  function current(record: FoodRecord, within: readonly string[]): FoodRecord {
    if (!record.recipe) return record;
    const path = [...within, record.id];
    const foodOf = (id: string): FoodRecord | null => {
      const food = own.byId.get(own.current(id));
      // A recipe that holds itself, as yesterday's stew in today's, keeps the figure that it was given.
      return food && !path.includes(food.id) && path.length <= DEEPEST ? current(food, path) : null;
    };
    const stored = record.recipe.ingredients;
    const ingredients = stored.map((item) => atCurrentValue(item, foodOf(item.foodId), false));
    if (ingredients.every((item, at) => item === stored[at])) return record;
    const nutrition = recipeNutrition(ingredients, record.nutrition, foodOf);
    return { ...record, nutrition, recipe: { ...record.recipe, ingredients } };
  }

  return records.map((record) => current(record, []));
}
