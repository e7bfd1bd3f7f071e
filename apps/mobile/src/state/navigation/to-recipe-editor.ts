import type { MealItem } from '@carb-diary/core/records/meal';
import { router } from 'expo-router';
import { createHandoff } from './handoff';

export const recipeSeed = createHandoff<{ name?: string; items?: readonly MealItem[] }>();

/** Opens the recipe editor with a meal's items, as they were served. The meal is left as it is. */
export function startRecipeFrom(items: readonly MealItem[]): void {
  recipeSeed.give({ items });
  router.navigate('/recipe/new');
}
