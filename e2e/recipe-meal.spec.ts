import {
  addPerson,
  button,
  chooseFromMealMenu,
  enterAmount,
  expectToSave,
  field,
  openItem,
  openMeal,
  openTab,
  option,
  saveMeal,
  setMoment,
  sheet,
  shown,
  startWithPerson,
  typeLine,
} from './support/app';
import { expect, test } from './support/fixtures';
import { fillFood, openFood, saveFood } from './support/food-form';
import { correctCarbs } from './support/own-foods';
import { startOnDevice } from './support/session';

test('a meal with a recipe in it follows its ingredients, and is counted rightly and saved', async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date('2026-06-12T08:00:00+02:00'));
  await startOnDevice(page);
  await addPerson(page, 'Tom');
  await startWithPerson(page);

  await test.step('an ingredient that search lacks is created on the way', async () => {
    await openTab(page, 'Foods');
    await button(page, 'New personal food').click();
    await field(page, 'Name').fill('Zorb cake');
    await button(page, 'Home-made? Make a recipe').click();
    await field(page, 'Cooked weight').fill('400');
    await field(page, 'Servings').fill('8');
    await button(page, 'Add an ingredient').click();
    await page.getByRole('searchbox').fill('Quuxel');
    await button(page, 'Create “Quuxel”').click();
    await fillFood(page, { carbs: '6' });
    await button(page, 'Save and add to recipe').click();
    await enterAmount(page, '200');
    await button(sheet(page), 'Add').click();
    await expect(shown(page, 'recipe-carbs')).toHaveText('12.0 g');
    await button(page, 'Save').click();
    await expect(shown(page, 'food-carbs')).toHaveText('3.0 g');
    await button(page, 'Back').click();
  });

  await test.step('once the ingredient is in ml, the recipe waits for its amount', async () => {
    await openFood(page, 'Quuxel');
    await button(page, 'Edit').click();
    await saveFood(page, { choose: ['100 ml'] });
    await button(page, 'Back').click();
    await openTab(page, 'Meal');
    await typeLine(page, '100 g zorb cake');
    await expect(button(page, 'Open the recipe')).toBeVisible();
    await expect(button(page, /^Save to diary/)).toBeDisabled();
    await expect(shown(page, 'item')).not.toContainText('3.0');
    await button(page, 'Open the recipe').click();
    await expect(shown(page, 'recipe-carbs')).toHaveText('– g');
    await openItem(page, 'Check its amount');
    await enterAmount(page, '200');
    await button(sheet(page), 'Add').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'meal-total')).toHaveText('3.0 g');
  });

  await test.step('a corrected ingredient still counts once it is deleted', async () => {
    await correctCarbs(page, 'Quuxel', '60');
    await openFood(page, 'Quuxel');
    await button(page, 'Delete').click();
    await openTab(page, 'Meal');
    await expect(shown(page, 'meal-total')).toHaveText('30.0 g');
  });

  await setMoment(page, '2026-06-11', '19:30');
  await typeLine(page, '3 servings zorb cake, 10 g carbs');
  await saveMeal(page);
  await expect(shown(page, 'meal-carbs')).toHaveText('55.0 g');

  await test.step('what is left is in servings, and a copy keeps the day', async () => {
    await openMeal(page, 'Dinner');
    await openItem(page, 'Zorb cake');
    await field(page, 'Or the amount left').fill('1');
    await option(sheet(page), 'g').click();
    await expect(field(page, 'Or the amount left')).toHaveValue('50');
    await button(sheet(page), 'Done').click();
    await saveMeal(page);
    await expect(shown(page, 'meal-carbs')).toHaveText('40.0 g');
    await openMeal(page, 'Dinner');
    await chooseFromMealMenu(page, 'Copy to Tom');
    await expectToSave(page, 'Tom', '55.0 g');
    await expect(button(page, /^Date and time/)).toHaveText('Yesterday, 19:30');
  });
});
