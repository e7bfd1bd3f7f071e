import type { Page } from '@playwright/test';
import { button, enterAmount, field, openTab, option, sheet, shown, startWithPerson } from './support/app';
import { expect, test } from './support/fixtures';
import { carbsField, createFood, fillFood, openFood, saveFood } from './support/food-form';

const back = (page: Page) => button(page, 'Back').click();

async function addToMeal(page: Page, amount: string, measure?: RegExp) {
  await button(page, 'Add to meal').click();
  await enterAmount(page, amount, measure);
  await button(sheet(page), 'Add').click();
}

test.beforeEach(({ memberPage }) => startWithPerson(memberPage));

test('acceptance 7: sugars 30 with carbs 20 blocks saving, with an error on sugars', async ({ page }) => {
  await openTab(page, 'Foods');
  await button(page, 'New personal food').click();
  await fillFood(page, { name: 'Jam', carbs: '20', fields: { 'of which sugars': '30' } });
  await button(page, 'Save').click();
  const sugars = field(page, 'of which sugars');
  await expect(sugars).toHaveAttribute('aria-invalid', 'true');
  await expect(sugars).toBeFocused();
  await expect(page.getByRole('alert')).toHaveText('Cannot be more than the carbohydrate');

  await carbsField(page).fill('60');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await back(page);
  await button(sheet(page), 'Keep editing').click();
  await saveFood(page);
  await expect(shown(page, 'nutrient-sugars')).toContainText('30 g');
});

test('a food keeps its figures and blanks through a rename, and its deletion can be undone', async ({
  page,
}) => {
  await createFood(page, {
    name: 'Bar',
    carbs: '14,5',
    fields: { Salt: '0.046', Energy: '539' },
    portions: { bar: '30' },
  });
  await button(page, 'Edit').click();
  await saveFood(page, { name: '<b>x</b>' });
  await page.reload();
  await expect(page.getByRole('heading', { name: '<b>x</b>' })).toBeVisible();
  await expect(shown(page, 'nutrient-salt')).toContainText('0.046 g');
  await expect(shown(page, 'nutrient-kcal')).toContainText('539 kcal');
  await expect(shown(page, 'nutrient-fat')).toContainText('Unknown');
  await expect(shown(page, 'portions')).toContainText('4.4 g');

  await button(page, 'Delete').click();
  await expect(page.getByRole('tab', { name: 'Foods' })).toBeVisible();
  await button(page, 'Undo').click();
  await openFood(page, '<b>x</b>');
});

test("labels of either convention are shown in the person's, and one that cannot be is marked", async ({
  page,
}) => {
  await createFood(page, { name: 'Seeds', carbs: '7', fields: { Fibre: '17' } });
  await expect(shown(page, 'food-carbs')).toHaveText('7.0 g');
  await button(page, 'Edit').click();
  await saveFood(page, { carbs: '20', choose: ['Fibre included'], fields: { Fibre: '8' } });
  await expect(shown(page, 'food-carbs')).toHaveText('12.0 g');
  await expect(page.getByText('Given as 20.0 g, fibre included')).toBeVisible();
  await button(page, 'Edit').click();
  await saveFood(page, { fields: { Fibre: '' } });
  await expect(shown(page, 'food-carbs')).toHaveText('20.0 g');
  await expect(page.getByRole('alert')).toContainText('could not be converted');
});

test('labels per serving, with or without a weight, and per 100 ml count as they read', async ({ page }) => {
  await createFood(page, {
    name: 'Cereal',
    choose: ['Serving'],
    carbs: '24',
    fields: { 'Size of that serving': '30' },
  });
  await expect(shown(page, 'food-carbs')).toHaveText('80.0 g');
  await addToMeal(page, '1', /^serving/);
  await expect(shown(page, 'meal-total')).toHaveText('24.0 g');

  await createFood(page, { name: 'Fizz', choose: ['100 ml'], carbs: '10.6' });
  await addToMeal(page, '330');
  await expect(shown(page, 'item').last()).toContainText(/330\sml35\.0/);

  await createFood(page, { name: 'Canteen pie', choose: ['Serving'], carbs: '45' });
  await addToMeal(page, '1/2');
  await expect(shown(page, 'item').last()).toContainText('22.5');
});

test('a table food is corrected by a personal copy, and restored', async ({ page }) => {
  await page.goto('/food/usda-09040');
  await expect(page.getByText(/^Source: USDA/)).toBeVisible();
  await expect(shown(page, 'nutrient-carbs')).toContainText('22.84 g');
  await expect(page.getByText('For everyone')).toHaveCount(0);
  await button(page, 'Correct this food').click();
  await expect(option(page, 'Fibre included')).toBeChecked();
  await saveFood(page, { carbs: '20' });
  await expect(page.getByText('Your correction')).toBeVisible();
  await expect(shown(page, 'food-carbs')).toHaveText('17.4 g');
  await button(page, 'Restore the original').click();
  await expect(shown(page, 'toast')).toContainText('restored');
  await page.goto('/food/usda-09040');
  await expect(shown(page, 'food-carbs')).toHaveText('20.2 g');
});
