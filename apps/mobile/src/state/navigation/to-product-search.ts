import { router } from 'expo-router';
import { createHandoff } from './handoff';
import type { Picking } from './to-food-form';

export const productSearchSeed = createHandoff<string>();

/** Opens the online search, which asks for `text` at once. Call it only on a tap. */
export function searchProducts({ text, pick }: { text: string; pick: Picking }): void {
  productSearchSeed.give(text);
  router.navigate(pick ? `/search-products?pick=${pick}` : '/search-products');
}
