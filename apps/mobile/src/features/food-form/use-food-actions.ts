import type { LookupResult } from '@carb-diary/foods/lookup/product';
import { router, type Href } from 'expo-router';
import { createHandoff } from '@/data/handoff';

/** What is already known of a food that is about to be created. */
export interface FoodSeed {
  name?: string;
  barcode?: string;
  lookup?: LookupResult;
}

export const foodSeed = createHandoff<FoodSeed>();

/** `pick` is true while the user is adding to a meal, so that the flow goes on to the amount. */
interface FoodActions {
  createFood: (options: { name?: string; pick: boolean }) => void;
  scan: (options: { pick: boolean }) => void;
}

export function newFoodHref(pick: boolean): Href {
  return pick ? '/food/new?pick=1' : '/food/new';
}

// `navigate`, unlike `push`, opens one screen on a double tap.
const ACTIONS: FoodActions = {
  createFood({ name, pick }) {
    foodSeed.give({ name });
    router.navigate(newFoodHref(pick));
  },
  scan: ({ pick }) => router.navigate(pick ? '/scan?pick=1' : '/scan'),
};

export function useFoodActions(): FoodActions {
  return ACTIONS;
}
