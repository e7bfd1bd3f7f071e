import { NUTRIENTS, type FoodRecord } from '@carb-diary/core/records/food';
import type { NewId, Unstamped } from '@carb-diary/core/records/record';
import { listedFoodKey, type ListedFood } from './food-list';

export interface ImportPlan {
  added: Unstamped<FoodRecord>[];
  /** Foods of an earlier import, with the list's new figures. */
  changed: Unstamped<FoodRecord>[];
  unchanged: number;
}

function contentOf({ name, barcode, category, nutrition, portions }: ListedFood): string {
  const { per, unit, fibreInCarbs } = nutrition;
  const figures = NUTRIENTS.map((nutrient) => nutrition[nutrient]);
  const sizes = portions.map(({ label, size }) => [label, size]);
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
    (food) => food.source === 'import' && food.scope === scope && !food.overrides,
  );
  const earlier = new Map(imported.map((food) => [listedFoodKey(food), food]));
  const plan: ImportPlan = { added: [], changed: [], unchanged: 0 };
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
      });
    } else if (contentOf(record) === contentOf(food)) plan.unchanged++;
    else {
      const { published, ...kept } = record;
      plan.changed.push({ ...kept, ...food });
    }
  }
  return plan;
}
