import type { Food } from '@carb-diary/core/records/food';
import type { LookupResult } from '@carb-diary/foods/lookup/product';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { createHandoff } from './handoff';
import { addToMeal } from './to-builder';
import { addToPlan } from './to-plan-editor';
import { addToRecipe } from './to-recipe-editor';

/** What is already known of a food that is about to be created. */
export interface FoodSeed {
  name?: string;
  barcode?: string;
  lookup?: LookupResult;
}

export const foodSeed = createHandoff<FoodSeed>();

/** What the user is adding a food to, if anything, so that the flow goes on to its amount. */
export type Picking = 'meal' | 'recipe' | 'plan' | null;

export const ADD_TO: Record<NonNullable<Picking>, (food: Food) => void> = {
  meal: addToMeal,
  recipe: addToRecipe,
  plan: addToPlan,
};

export function usePicking(): Picking {
  const { pick } = useLocalSearchParams<{ pick?: string }>();
  return pick === 'meal' || pick === 'recipe' || pick === 'plan' ? pick : null;
}

export function newFoodHref(pick: Picking): Href {
  return pick ? `/food/new?pick=${pick}` : '/food/new';
}

export function createFood({ name, pick }: { name?: string; pick: Picking }): void {
  foodSeed.give({ name });
  router.navigate(newFoodHref(pick));
}

export function scanFood({ pick }: { pick: Picking }): void {
  router.navigate(pick ? `/scan?pick=${pick}` : '/scan');
}
