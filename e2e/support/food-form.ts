import { expect, type Page } from '@playwright/test';
import { button, field, openTab, option, shown, tapFood } from './app';

export interface TypedFood {
  name?: string;
  carbs?: string;
  /** The labels of options to choose, such as "100 ml" or "Fibre included". */
  choose?: string[];
  /** Other fields, by their labels. */
  fields?: Record<string, string>;
  portions?: Record<string, string>;
}

export const carbsField = (page: Page) => page.getByRole('textbox', { name: /^Carbohydrate per/ });

export async function fillFood(
  page: Page,
  { name, carbs, choose = [], fields = {}, portions = {} }: TypedFood,
) {
  if (name !== undefined) await field(page, 'Name').fill(name);
  for (const label of choose) await option(page, label).click();
  if (carbs !== undefined) await carbsField(page).fill(carbs);
  for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
  for (const [index, [label, size]] of Object.entries(portions).entries()) {
    await button(page, 'Add a portion').click();
    await field(page, `Portion ${index + 1} name`).fill(label);
    await field(page, `Portion ${index + 1} size`).fill(size);
  }
}

/** From the food form to Food detail. */
export async function saveFood(page: Page, food: TypedFood = {}) {
  await fillFood(page, food);
  await button(page, 'Save').click();
  await expect(shown(page, 'food-carbs')).toBeVisible();
  // The address follows a moment later, and a reload would open the form again.
  await expect(page).not.toHaveURL(/\/(edit|new)\b/);
}

/** From any tab to the new food's detail. */
export async function createFood(page: Page, food: TypedFood) {
  await openTab(page, 'Foods');
  await button(page, 'New personal food').click();
  await saveFood(page, food);
}

/** From any tab to the search results. */
export async function searchFoods(page: Page, text: string) {
  await openTab(page, 'Foods');
  await page.getByRole('searchbox').fill(text);
}

/** From any tab to the food's detail. */
export async function openFood(page: Page, name: string) {
  await searchFoods(page, name);
  await tapFood(page, name);
  await expect(shown(page, 'food-carbs')).toBeVisible();
}
