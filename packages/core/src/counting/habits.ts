import type { FoodItem, Meal, MealType } from '../records/meal';
import { countedType } from './meal-type';

// Every function here takes a person's recent meals, newest first.

/** A meal counts half as much as one this many meals later: about two weeks. */
const HALF_LIFE_MEALS = 60;
/** A food eaten at other meals is offered too, but after those of this one. */
const OTHER_MEAL_WEIGHT = 0.1;

const weightAt = (age: number): number => 0.5 ** (age / HALF_LIFE_MEALS);
const withoutHypos = (meals: readonly Meal[]): Meal[] => meals.filter((meal) => !meal.hypo);

function foodItemsOf(meals: readonly Meal[]): FoodItem[] {
  return meals.flatMap((meal) => meal.items.filter((item) => item.kind === 'food'));
}

/** How many times each food id was logged. */
export function foodCounts(meals: readonly Meal[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { foodId } of foodItemsOf(withoutHypos(meals)))
    counts.set(foodId, (counts.get(foodId) ?? 0) + 1);
  return counts;
}

/** Each time that the food was logged, newest first. */
export function pastItems(meals: readonly Meal[], foodId: string): FoodItem[] {
  return foodItemsOf(withoutHypos(meals)).filter((item) => item.foodId === foodId);
}

/** The person's foods for a meal, most usual first, each as it was last logged at that meal. */
export function usualItems(meals: readonly Meal[], type: MealType): FoodItem[] {
  const habits = new Map<string, { item: FoodItem; atThisMeal: boolean; score: number }>();
  withoutHypos(meals).forEach((meal, age) => {
    const atThisMeal = countedType(meal) === type;
    const weight = (atThisMeal ? 1 : OTHER_MEAL_WEIGHT) * weightAt(age);
    for (const item of foodItemsOf([meal])) {
      const known = habits.get(item.foodId);
      const latest = known && (known.atThisMeal || !atThisMeal) ? known : { item, atThisMeal };
      habits.set(item.foodId, { ...latest, score: (known?.score ?? 0) + weight });
    }
  });
  return [...habits.values()].sort((a, b) => b.score - a.score).map(({ item }) => item);
}

export interface UsualMeal {
  /** The latest time that these foods were had together. */
  meal: Meal;
  times: number;
}

/** The sets of foods that the person has at a meal, most usual first. Amounts vary, so the latest stand. */
export function usualMeals(meals: readonly Meal[], type: MealType): UsualMeal[] {
  const habits = new Map<string, UsualMeal & { score: number }>();
  withoutHypos(meals).forEach((meal, age) => {
    if (countedType(meal) !== type) return;
    // A figure with no name is known by nothing else.
    const foods = meal.items.map((item) => (item.kind === 'food' ? item.foodId : item.name || item.served));
    const key = foods.sort().join();
    const known = habits.get(key) ?? { meal, times: 0, score: 0 };
    habits.set(key, { ...known, times: known.times + 1, score: known.score + weightAt(age) });
  });
  return [...habits.values()].sort((a, b) => b.score - a.score).map(({ meal, times }) => ({ meal, times }));
}

/** The latest of each distinct set of foods and amounts. */
export function distinctMeals(meals: readonly Meal[]): Meal[] {
  const latest = new Map<string, Meal>();
  for (const meal of meals) {
    const parts = meal.items.map(
      (item) => `${item.kind === 'food' ? item.foodId : item.name}:${item.served}`,
    );
    const key = parts.sort().join();
    if (!latest.has(key)) latest.set(key, meal);
  }
  return [...latest.values()];
}
