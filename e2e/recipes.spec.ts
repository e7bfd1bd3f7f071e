import {
  button,
  chooseFromMealMenu,
  enterAmount,
  field,
  openItem,
  openTab,
  saveMeal,
  sheet,
  shown,
  startWithPerson,
  tapFood,
} from './support/app';
import { expect, test } from './support/fixtures';
import { createFood, openFood } from './support/food-form';

test.use({ serviceWorkers: 'allow' });

test('a recipe made offline counts by its cooked weight, syncs, and never changes the diary', async ({
  memberPage: page,
  context,
  member,
  newDevice,
}) => {
  await startWithPerson(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await createFood(page, { name: 'Dry penne', carbs: '70' });
  await button(page, 'Back').click();
  await button(page, 'New personal food').click();
  await field(page, 'Name').fill('Sunday pasta');
  await button(page, 'Home-made? Make a recipe').click();
  await button(page, 'Add an ingredient').click();
  await page.getByRole('searchbox').fill('Dry penne');
  await tapFood(page, 'Dry penne');
  await enterAmount(page, '200');
  await button(sheet(page), 'Add').click();
  await expect(shown(page, 'recipe-carbs')).toHaveText('140.0 g');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Give the weight or the servings');
  await field(page, 'Cooked weight').fill('500');
  await button(page, 'Save').click();

  await button(page, 'Add to meal').click();
  await enterAmount(page, '150');
  await button(sheet(page), 'Add').click();
  await expect(shown(page, 'meal-total')).toHaveText('42.0 g');
  await saveMeal(page);

  await openFood(page, 'Sunday pasta');
  await button(page, 'Edit').click();
  await openItem(page, 'Dry penne');
  await enterAmount(page, '100');
  await button(sheet(page), 'Done').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'food-carbs')).toHaveText('14.0 g');
  await button(page, 'Back').click();
  await openTab(page, 'Diary');
  await expect(shown(page, 'meal')).toContainText('42.0');

  await context.setOffline(false);
  const phone = await newDevice(member, { serviceWorkers: 'block' });
  await expect(async () => {
    await phone.reload();
    await expect(shown(phone, 'person')).toContainText('42.0', { timeout: 5000 });
  }).toPass();
  await shown(phone, 'person').getByRole('button').first().click();
  await openFood(phone, 'Sunday pasta');
  await expect(shown(phone, 'food-carbs')).toHaveText('14.0 g');
});

test('a meal becomes a recipe, of which half and double count', async ({ memberPage: page }) => {
  await startWithPerson(page);
  await createFood(page, { name: 'Topping', carbs: '80' });
  await button(page, 'Add to meal').click();
  await enterAmount(page, '100');
  await button(sheet(page), 'Add').click();
  await chooseFromMealMenu(page, 'Save as a recipe');
  await field(page, 'Name').fill('Crumble');
  await field(page, 'Servings').fill('1');
  await button(page, 'Save').click();
  await button(page, 'Add to meal').click();
  await enterAmount(page, '1/2');
  await expect(shown(page, 'amount-readout')).toContainText('40.0 g');
  await enterAmount(page, '2');
  await expect(shown(page, 'amount-readout')).toContainText('160.0 g');
});
