import type { LookupResult } from '@carb-diary/foods/lookup/product';
import { router, type Href } from 'expo-router';
import { createHandoff } from './handoff';

/** What is already known of a food that is about to be created. */
export interface FoodSeed {
  name?: string;
  barcode?: string;
  lookup?: LookupResult;
}

export const foodSeed = createHandoff<FoodSeed>();

/** `pick` is true while the user is adding to a meal, so that the flow goes on to the amount. */
export function newFoodHref(pick: boolean): Href {
  return pick ? '/food/new?pick=1' : '/food/new';
}

export function createFood({ name, pick }: { name?: string; pick: boolean }): void {
  foodSeed.give({ name });
  // `navigate`, unlike `push`, opens one screen on a double tap.
  router.navigate(newFoodHref(pick));
}

export function scanFood({ pick }: { pick: boolean }): void {
  router.navigate(pick ? '/scan?pick=1' : '/scan');
}
