import type { Food } from '@carb-diary/core/records/food';
import type { MealItem } from '@carb-diary/core/records/meal';
import { router } from 'expo-router';
import { create } from 'zustand';
import { createHandoff } from './handoff';

interface RecipeSeed {
  name?: string;
  items?: readonly MealItem[];
  /** The grams that the items make. */
  weight?: number;
}

export const recipeSeed = createHandoff<RecipeSeed>();

/** Opens the recipe editor with a meal's items, as they were served. The meal is left as it is. */
export function startRecipeFrom(items: readonly MealItem[], dish?: Omit<RecipeSeed, 'items'>): void {
  recipeSeed.give({ ...dish, items });
  router.navigate('/recipe/new');
}

/** The food whose amount the ingredient picker is asking for. */
export const usePickedIngredient = create<{ food: Food | null }>(() => ({ food: null }));

/** From the screen just over the recipe editor, which has kept its unsaved recipe meanwhile. */
export function addToRecipe(food: Food): void {
  // After a reload there is no editor underneath.
  if (!router.canGoBack()) return router.replace(`/food/${food.id}`);
  usePickedIngredient.setState({ food });
  router.back();
}
