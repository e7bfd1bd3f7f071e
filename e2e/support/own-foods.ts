import type { Page } from '@playwright/test';
import { button } from './app';
import { createFood, openFood, saveFood, type TypedFood } from './food-form';

// For tests that only need a food to exist. Each goes from any tab to the Foods tab.

export async function addOwnFood(page: Page, food: TypedFood) {
  await createFood(page, food);
  await button(page, 'Back').click();
}

export async function correctCarbs(page: Page, name: string, carbs: string) {
  await openFood(page, name);
  await button(page, /^Edit/).click();
  await saveFood(page, { carbs });
  await button(page, 'Back').click();
}
