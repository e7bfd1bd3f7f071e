import {
  addFood,
  button,
  chooseFromMealMenu,
  enterAmount,
  field,
  logMeal,
  openItem,
  openMeal,
  openTab,
  option,
  saveMeal,
  sheet,
  shown,
  startWithPerson,
  typeLine,
} from './support/app';
import { storedText } from './support/devices';
import { expect, test } from './support/fixtures';
import { openFood } from './support/food-form';
import { addOwnFood, correctCarbs } from './support/own-foods';
import { startOnDevice } from './support/session';

test('acceptance 5: a saved meal is under today, and the day total equals it', async ({
  memberPage: page,
}) => {
  await startWithPerson(page);
  await addFood(page, 'Banana', '120');
  await addFood(page, 'Honey', '20');
  await button(page, 'Add a note').click();
  await field(page, 'Note').fill('Before <b>swimming</b>');
  await expect(shown(page, 'meal-total')).toHaveText('40.7 g');
  await saveMeal(page);
  await expect(button(page, 'Today, Choose a day')).toBeVisible();
  await expect(shown(page, 'meal')).toContainText('Before <b>swimming</b>');
  await expect(shown(page, 'meal-carbs')).toHaveText('40.7 g');
  await expect(shown(page, 'day-total')).toHaveText('40.7 g');
  await openTab(page, 'Meal');
  await expect(page.getByText('No food yet')).toBeVisible();
});

test('acceptance 6: editing a food leaves a saved meal as it was', async ({ memberPage: page }) => {
  await startWithPerson(page);
  await addOwnFood(page, { name: 'Home granola', carbs: '60' });
  await logMeal(page, '150 g home granola');
  await correctCarbs(page, 'Home granola', '40');
  await openTab(page, 'Diary');
  await expect(shown(page, 'meal-carbs')).toHaveText('90.0 g');

  await openMeal(page, 'Home granola');
  await saveMeal(page);
  await expect(shown(page, 'meal-carbs')).toHaveText('90.0 g');

  await openMeal(page, 'Home granola');
  await openItem(page, 'Home granola');
  await enterAmount(page, '100');
  await expect(shown(page, 'amount-readout')).toContainText('60.0 g');
  await button(page, 'Use the new value').click();
  await button(page, 'Done').click();
  await saveMeal(page);
  await expect(shown(page, 'meal-carbs')).toHaveText('40.0 g');
});

test('a meal still opens and edits after its food is deleted', async ({ page }) => {
  await startOnDevice(page);
  await startWithPerson(page);
  await addOwnFood(page, { name: 'Home loaf', carbs: '50', portions: { slice: '30' } });
  await logMeal(page, '2 slices of home loaf');
  await openFood(page, 'Home loaf');
  await button(page, /^Delete/).click();
  await openTab(page, 'Diary');
  await openMeal(page, 'Home loaf');
  await openItem(page, 'Home loaf');
  await enterAmount(page, '3');
  await button(page, 'Done').click();
  await saveMeal(page);
  await expect(shown(page, 'meal')).toContainText('3 × slice · 90 g45.0 g');
});

test('switching the fibre convention recounts the draft, and no saved meal', async ({ page }) => {
  await startOnDevice(page);
  await startWithPerson(page);
  await logMeal(page, '100 g banana');
  await openTab(page, 'Meal');
  await addFood(page, 'Banana', '100');
  await openTab(page, 'Settings');
  await button(page, /^Edit Léa/).click();
  await option(page, 'Fibre included').click();
  await button(page, 'Save').click();
  await openTab(page, 'Meal');
  await expect(shown(page, 'meal-total')).toHaveText('22.8 g');
  await openTab(page, 'Diary');
  await expect(shown(page, 'day-total')).toHaveText('20.2 g');
  await openMeal(page, 'Fibre excluded');
  await expect(shown(page, 'meal-total')).toHaveText('20.2 g');
});

test('an edit leaves the new meal alone, is offered again after a restart, and asks before it is lost', async ({
  page,
}) => {
  await startOnDevice(page);
  await startWithPerson(page);
  await logMeal(page, '45 g carbs', 'Lunch');
  await openTab(page, 'Meal');
  await typeLine(page, '20 g honey');
  await openTab(page, 'Diary');
  await openMeal(page, 'Lunch');
  await addFood(page, 'Banana', '100');
  await expect(shown(page, 'meal-total')).toHaveText('65.2 g');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  // The draft is written just behind the screen.
  await expect.poll(() => storedText(page)).toContain('usda-09040');
  await page.goto('/');
  await expect(field(page, 'Type a meal')).toHaveValue('20 g honey');
  await button(page, 'Resume').click();
  await expect(shown(page, 'meal-total')).toHaveText('65.2 g');
  await button(page, 'Back').click();
  await button(sheet(page), 'Discard').click();
  await expect(button(page, 'Resume')).toHaveCount(0);
  await openTab(page, 'Diary');
  await expect(shown(page, 'day-total')).toHaveText('45.0 g');
});

test('a deleted meal leaves the total, and undo brings it back', async ({ page }) => {
  await startOnDevice(page);
  await startWithPerson(page);
  await logMeal(page, '45 g carbs', 'Lunch');
  await openMeal(page, 'Lunch');
  await chooseFromMealMenu(page, 'Delete this meal');
  await expect(page.getByText('Nothing logged', { exact: true })).toBeVisible();
  await expect(shown(page, 'day-total')).toHaveText('0 g');
  await button(page, 'Undo').click();
  await expect(shown(page, 'day-total')).toHaveText('45.0 g');
});
