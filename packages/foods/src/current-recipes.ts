import { atCurrentValue } from '@carb-diary/core/counting/log-again';
import { isUnsettledIngredient, recipeNutrition } from '@carb-diary/core/counting/recipe';
import { isDeletedFood, type Food, type FoodRecord } from '@carb-diary/core/records/food';
import { openOwnFoods } from './own-foods';

/** For each recipe's id, the records that this device last counted that version of it from. */
export type LastSeen = Record<string, { updatedAt: string; foods: Record<string, FoodRecord> }>;

export interface CurrentRecipes {
  /** All the records, with each recipe worked out from its ingredients as they stand today. */
  records: FoodRecord[];
  /** To pass to the next call, since a deleted personal food leaves nothing behind to count from. */
  lastSeen: LastSeen;
  /** Recipes whose stored figures are outdated by a food that is gone. Other devices need them stored. */
  toStore: FoodRecord[];
}

/** Makes recipes follow their ingredients: corrected, resized, deleted, or restored to the original. */
export function currentRecipes(
  stored: FoodRecord[],
  tableFood: (id: string) => Food | null,
  before: LastSeen = {},
  sameFood?: (id: string) => string,
): CurrentRecipes {
  const lastSeen: LastSeen = {};
  const toStore: FoodRecord[] = [];
  if (!stored.some(({ recipe }) => recipe)) return { records: stored, lastSeen, toStore };
  const own = openOwnFoods(stored, sameFood);
  const deleted = new Map(stored.filter(isDeletedFood).map((food) => [food.id, food]));
  const worked = new Map<FoodRecord, FoodRecord>();

  const recordOf = (id: string): FoodRecord | undefined => own.byId.get(own.current(id));

  /** A recipe that holds itself, as yesterday's stew in today's, keeps the figure that it was given. */
  function holds({ id, recipe }: FoodRecord, wanted: string, visited = new Set<string>()): boolean {
    if (id === wanted) return true;
    if (!recipe || visited.has(id)) return false;
    visited.add(id);
    return recipe.ingredients.some(({ foodId }) => {
      const inner = recordOf(foodId);
      return inner !== undefined && holds(inner, wanted, visited);
    });
  }

  function workOut(record: FoodRecord): FoodRecord {
    if (!record.recipe) return record;
    const known = before[record.id]?.updatedAt === record.updatedAt ? before[record.id]?.foods : undefined;
    const seen: Record<string, FoodRecord> = {};
    const standing = (id: string): Food | null => {
      const food = recordOf(id);
      if (!food) return tableFood(id);
      return holds(food, record.id) ? null : current(food);
    };
    let outdated = false;
    const lines = record.recipe.ingredients.map((item) => {
      const live = recordOf(item.foodId);
      const gone = live ? undefined : (deleted.get(item.foodId) ?? known?.[item.foodId]);
      // A correction that is gone gives way to what it corrected. Any other food keeps its last figures.
      const food =
        standing(item.foodId) ?? (gone?.overrides ? standing(gone.overrides) : null) ?? gone ?? null;
      const last = gone ?? (live && food && current(live));
      if (last) seen[item.foodId] = last;
      const counted = atCurrentValue(item, food, false);
      const today = gone && food && food.id !== counted.foodId ? { ...counted, foodId: food.id } : counted;
      if (gone && today !== item) outdated = true;
      const unsettled = food !== gone && isUnsettledIngredient(item, food);
      return { item, today, food, unsettled };
    });
    if (Object.keys(seen).length > 0) lastSeen[record.id] = { updatedAt: record.updatedAt, foods: seen };

    const { unsettled: earlier, ...recipe } = record.recipe;
    const ingredients = lines.map(({ today }) => today);
    const foodOf = (id: string): Food | null => lines.find(({ today }) => today.foodId === id)?.food ?? null;
    const nutrition = lines.some(({ item, today }) => item !== today)
      ? recipeNutrition(ingredients, record.nutrition, foodOf)
      : record.nutrition;
    const next = { ...record, nutrition, recipe: { ...recipe, ingredients } };
    if (outdated && record.scope === 'personal') toStore.push(next);
    const unsettled = lines.filter((line) => line.unsettled).map(({ item }) => item.id);
    return unsettled.length > 0 ? { ...next, recipe: { ...next.recipe, unsettled } } : next;
  }

  function current(record: FoodRecord): FoodRecord {
    const result = worked.get(record) ?? workOut(record);
    worked.set(record, result);
    return result;
  }

  return { records: stored.map(current), lastSeen, toStore };
}
