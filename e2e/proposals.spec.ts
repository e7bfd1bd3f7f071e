import { offNutrition } from '@carb-diary/foods/lookup/test/off-nutrition';
import {
  button,
  enterAmount,
  field,
  openItem,
  openTab,
  saveMeal,
  sheet,
  shown,
  startWithPerson,
  swipeAway,
  typeLine,
} from './support/app';
import { expect } from './support/fixtures';
import { fillFood } from './support/food-form';
import { test } from './support/scanning';

const CODE = '3017620422003';

test.beforeEach(({ memberPage }) => startWithPerson(memberPage));

const openPart = (page, text) => shown(page, 'unsettled').getByText(`“${text}”`).click();

test('proposals are changed or accepted before saving, and a dish splits into its parts', async ({
  page,
}) => {
  const total = shown(page, 'meal-total');
  await typeLine(page, '100 g banana, some rice, orange juice, some pasta');
  await expect(shown(page, 'proposal')).toContainText(['Rice', 'Orange juice', 'Pasta']);
  await expect(shown(page, 'meal-dock')).toContainText(/^~[\d.]+\sgapproximate/);
  await expect(button(page, /^Save to diary/)).toHaveCount(0);

  await swipeAway(shown(page, 'proposal').last());
  await expect(shown(page, 'proposal')).toHaveCount(2);
  await shown(page, 'proposal').getByText('Orange juice').click();
  await enterAmount(page, '100', 'g');
  await button(sheet(page), 'Add').click();
  await expect(shown(page, 'proposal')).toHaveCount(1);
  const proposed = await total.textContent();
  await button(page, 'Looks right').click();
  await expect(shown(page, 'toast')).toContainText('Accepted: Rice');
  await button(page, 'Undo').click();
  await expect(total).toHaveText(proposed);
  await button(page, 'Looks right').click();
  await expect(total).toHaveText(proposed.replace('~', ''));
  await expect(shown(page, 'item')).toContainText(['Orange juice100 g', 'Banana', 'Rice']);
  await expect(field(page, 'Type a meal')).toHaveValue('');
  await saveMeal(page);
  await expect(shown(page, 'meal-carbs')).toHaveText(proposed.replace('~', ''));

  await openTab(page, 'Meal');
  await typeLine(page, '100 g banana and lettuce');
  await expect(shown(page, 'item').last()).toHaveText(/lettuce.*~[\d.]+\sg$/i);
  await expect(button(page, /^Save to diary/)).toBeEnabled();

  await typeLine(page, '130 g croque-monsieur');
  await expect(shown(page, 'item')).toContainText('Estimate');
  for (const place of ['in the line', 'among the items']) {
    await test.step(`it splits ${place}`, async () => {
      await openItem(page, 'Croque');
      await enterAmount(page, '260');
      await button(page, 'Split into its parts').click();
      await expect(shown(page, 'item')).toContainText([/bread.*120\sg/i, /Ham.*70\sg/]);
      await expect(field(page, 'Type a meal')).toHaveValue('');
      await button(page, 'Undo').click();
      await expect(shown(page, 'item')).toHaveText([/^Croque-monsieur130\sg/]);
      await field(page, 'Type a meal').press('Enter');
    });
  }
});

test('an unknown part is searched, scanned, created or given, and each choice is remembered', async ({
  page,
  services,
}) => {
  services.off.set(CODE, { product_name: 'Oat bar', nutrition: offNutrition({ carbohydrates: 50 }) });
  const line = '100 g zorblat, quuxel, 40 g flimwok, 50 g of grumbix';
  // The amount that was typed stays with the part.
  const add = async (grams) => {
    await expect(field(sheet(page), 'Amount')).toHaveValue(grams);
    await button(sheet(page), 'Add').click();
  };
  await typeLine(page, line);

  await openPart(page, '100 g zorblat');
  await button(sheet(page), 'Search').click();
  await expect(page.getByRole('searchbox')).toHaveValue('zorblat');
  await page.getByRole('searchbox').fill('banana');
  await sheet(page).getByText('Banana', { exact: true }).click();
  await add('100');

  await openPart(page, 'quuxel');
  await button(sheet(page), 'I know the carbs').click();
  await field(page, 'Grams of carbohydrate').fill('12');
  await button(sheet(page), 'Add').click();

  await openPart(page, '40 g flimwok');
  await button(sheet(page), 'Scan').click();
  await button(page, 'Back').click();
  // Having scanned nothing, the user is back at that part.
  await button(sheet(page), 'Scan').click();
  await field(page, 'Or type its digits').fill(CODE);
  await button(page, 'Look up').click();
  await button(page, /^Save and add/).click();
  await add('40');

  await openPart(page, '50 g of grumbix');
  await button(sheet(page), 'Create a food').click();
  await expect(field(page, 'Name')).toHaveValue('grumbix');
  await fillFood(page, { name: 'Gran’s cake', carbs: '60' });
  await button(page, /^Save and add/).click();
  await add('50');

  const chosen = ['Banana', 'quuxel', 'Oat bar', 'Gran’s cake'];
  await expect(shown(page, 'item')).toContainText(chosen);
  await expect(shown(page, 'meal-total')).toHaveText('82.2 g');
  await saveMeal(page);

  await page.goto('/');
  await typeLine(page, '200 g zorblat, quuxel, 20 g flimwok, 50 g of grumbix');
  await expect(shown(page, 'item')).toContainText([/^Banana200\sg/, /^Oat bar20\sg/, 'Gran’s cake']);
  // A bare figure is offered again, never assumed.
  await expect(shown(page, 'proposal')).toHaveText([/^quuxel.*~12\.0\sg$/]);
  await expect(shown(page, 'meal-total')).toHaveText('~92.5 g');
});

test('a pasted list fills a recipe, which is saved only once its proposals are accepted', async ({
  page,
}) => {
  await page.goto('/recipe/new');
  await field(page, 'Name').fill('Honey buns');
  await field(page, 'Servings').fill('10');
  const list = field(page, 'Type or paste the ingredients');
  await list.fill('1000 g flour\n100 g honey\nsome sugar');
  await expect(shown(page, 'item')).toContainText([/^Flour.*1000\sg/, 'Honey']);
  await expect(shown(page, 'recipe-carbs')).toHaveText(/^~/);
  await button(page, 'Save').click();
  await expect(shown(page, 'toast')).toContainText('Accept, settle or remove');

  await button(page, 'Looks right').click();
  await list.fill('100 g banana');
  await expect(shown(page, 'item')).toHaveCount(4);
  await button(page, 'Save').click();
  await expect(shown(page, 'food-carbs')).toBeVisible();
  await expect(shown(page, 'item')).toContainText(['Flour', 'Honey', /sugar/i, 'Banana']);
});
