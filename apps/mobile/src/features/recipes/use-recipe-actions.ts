import type { MealItem } from '@carb-diary/core/meal';
import { router } from 'expo-router';
import { createHandoff } from '@/data/handoff';

export const recipeSeed = createHandoff<{ name?: string; items?: readonly MealItem[] }>();

interface RecipeActions {
  /** Opens the recipe editor with a meal's items, as they were served. The meal is left as it is. */
  fromItems: (items: readonly MealItem[]) => void;
}

const ACTIONS: RecipeActions = {
  fromItems(items) {
    recipeSeed.give({ items });
    router.navigate('/recipe/new');
  },
};

export function useRecipeActions(): RecipeActions {
  return ACTIONS;
}
