import { SERVING_PORTION_ID } from '@carb-diary/core/forms/food-label';
import { NUTRIENTS, type FoodRecord } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { NewId, Unstamped } from '@carb-diary/core/records/record';
import { listedFoodKey, type ListedFood } from './food-list';

export interface ImportPlan {
  added: Unstamped<FoodRecord>[];
  /** Foods of an earlier import, with the list's new figures. */
  changed: Unstamped<FoodRecord>[];
  /** The same, for foods that may have been edited by hand. They stay as they are unless the user says otherwise. */
  edited: Unstamped<FoodRecord>[];
  unchanged: number;
}

/** What a list gives of a food. Its only portion is the serving: any other was added by hand. */
function contentOf({ name, barcode, category, nutrition, portions }: ListedFood): string {
  const { per, unit, fibreInCarbs } = nutrition;
  const figures = NUTRIENTS.map((nutrient) => nutrition[nutrient]);
  const sizes = portions
    .filter(({ id }) => id === SERVING_PORTION_ID)
    .map(({ label, size }) => [label, size]);
  return JSON.stringify([name, barcode, category, per, unit, fibreInCarbs, figures, sizes]);
}

/** Importing a list again updates its foods and adds none twice. A food made by hand is never touched. */
export function planImport(
  foods: readonly ListedFood[],
  existing: readonly FoodRecord[],
  scope: FoodRecord['scope'],
  newId: NewId,
): ImportPlan {
  const imported = existing.filter(
    (food) => food.source === 'import' && food.scope === scope && !food.overrides && !food.hidden,
  );
  const earlier = new Map(imported.map((food) => [listedFoodKey(food), food]));
  const plan: ImportPlan = { added: [], changed: [], edited: [], unchanged: 0 };
  for (const food of foods) {
    const record = earlier.get(listedFoodKey(food));
    if (!record) {
      plan.added.push({
        ...food,
        kind: 'food',
        id: newId(),
        scope,
        source: 'import',
        overrides: null,
        hidden: false,
        recipe: null,
        listedAs: contentOf(food),
      });
    } else if (contentOf(record) === contentOf(food)) plan.unchanged++;
    else {
      const { published, ...kept } = record;
      const sameUnit = record.nutrition.unit === food.nutrition.unit;
      const added = record.portions.filter(({ id }) => id !== SERVING_PORTION_ID);
      const isAsListed = record.listedAs === contentOf(record) && (sameUnit || added.length === 0);
      const portions = [...food.portions, ...(sameUnit ? added : [])].slice(0, LIMITS.portionsPerFood);
      plan[isAsListed ? 'changed' : 'edited'].push({ ...kept, ...food, portions, listedAs: contentOf(food) });
    }
  }
  return plan;
}
