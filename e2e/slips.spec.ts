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
  pickFood,
  setMoment,
  sheet,
  shown,
  startWithPerson,
  typeLine,
} from './support/app';
import { returnToApp } from './support/devices';
import { expect, test } from './support/fixtures';
import { addOwnFood, correctCarbs } from './support/own-foods';
import { startOnDevice } from './support/session';

// What a hurried parent does, none of which may give a wrong number.

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime(new Date('2026-06-12T12:30:00+02:00'));
  await startOnDevice(page);
  await startWithPerson(page, 'Léa', { targets: { Lunch: '60' } });
});

/** Two taps in one place, 150 ms apart by their own stamps however busy the machine is. */
async function doubleTap(target) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const touch = await target.page().context().newCDPSession(target.page());
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.15]) {
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }
}

test('a corrected food is recounted in the unsaved meal, and a recipe takes the place of its pot', async ({
  page,
}) => {
  await addOwnFood(page, { name: 'Home granola', carbs: '6' });
  await openTab(page, 'Meal');
  await addFood(page, 'Home granola', '100');
  await correctCarbs(page, 'Home granola', '60');
  await openTab(page, 'Meal');
  await expect(shown(page, 'meal-total')).toHaveText('60.0 g');
  await expect(page.getByText('Home granola has changed: 60.0 g instead of 6.0 g.')).toBeVisible();

  await chooseFromMealMenu(page, 'Save as a recipe');
  await field(page, 'Name').fill('Bars');
  await page.getByRole('textbox', { name: /weight/i }).fill('400');
  await button(page, 'Save').click();
  await button(page, 'Add to meal').click();
  await enterAmount(page, '100');
  await button(page, 'Put in place of its ingredients').click();
  await expect(shown(page, 'item')).toHaveText([/^Bars100\sg15\.0\sg$/]);
});

test('a double tap adds one usual food, removes one part, and confirms no odd amount', async ({ page }) => {
  await logMeal(page, '100 g banana, 20 g honey');
  await openTab(page, 'Meal');
  await doubleTap(button(shown(page, 'usual-foods'), /^Honey/));
  await expect(shown(page, 'item')).toHaveText([/^Honey/]);

  await typeLine(page, 'zorblat, quuxel');
  await doubleTap(button(page, 'Remove “quuxel”'));
  await expect(shown(page, 'unsettled')).toHaveText([/zorblat/]);
  await button(page, 'Undo').click();
  await expect(field(page, 'Type a meal')).toHaveValue('zorblat, quuxel');
  await typeLine(page, '');

  await pickFood(page, 'Banana');
  await enterAmount(page, '1000');
  await doubleTap(button(page, 'Add and pick another'));
  await expect(sheet(page).getByRole('alert')).toContainText('Is 1000 g right?');
});

test('what is typed counts everywhere, and logging again onto it asks first', async ({ page }) => {
  await logMeal(page, '100 g banana');
  await openTab(page, 'Meal');
  await typeLine(page, '10 g carbs, 50 g banana');
  await expect(shown(page, 'meal-total')).toHaveText('20.1 g');
  await expect(shown(page, 'usual-foods').or(shown(page, 'usual-meals'))).toHaveCount(0);
  await pickFood(page, 'Honey');
  await button(page, /^Fit to target/).click();
  await button(page, 'Add').click();
  await expect(shown(page, 'meal-total')).toHaveText('39.8 g');
  await expect(page.getByText('includes 20.2 g already saved')).toBeVisible();

  await openTab(page, 'Diary');
  await button(page, 'Log again').click();
  await expect(sheet(page)).toContainText('Léa already has an unsaved meal');
  await button(page, 'Replace it').click();
  await expect(shown(page, 'meal-total')).toHaveText('20.2 g');
});

test('choices made for a meal that was never begun do not pass to a later one', async ({ page }) => {
  await button(page, 'Hypo').click();
  await button(page, 'Count it from foods').click();
  await typeLine(page, '150 g carbs');
  await expect(shown(page, 'unsettled')).toContainText('Unusual amount');
  await typeLine(page, '');
  await setMoment(page, '2026-06-12', '08:00');
  await page.clock.setFixedTime(new Date('2026-06-15T19:00:00+02:00'));
  await returnToApp(page);
  await expect(option(page, 'Dinner')).toBeChecked();
  await logMeal(page, '70 g carbs');
  await expect(shown(page, 'meal')).toContainText('Dinner19:00');
});

test('a discarded edit stays discarded, and a reload keeps the picker on the edited meal', async ({
  page,
}) => {
  await logMeal(page, '40 g carbs, 100 g banana');
  await openMeal(page, 'Lunch');
  await openItem(page, 'Banana');
  await button(page, 'Remove from the meal').click();
  await button(page, 'Back').click();
  await button(sheet(page), 'Discard').click();
  await expect(shown(page, 'meal-carbs')).toHaveText('60.2 g');
  await expect(button(page, 'Undo')).toHaveCount(0);

  await openMeal(page, 'Lunch');
  await button(page, 'Add food').click();
  await expect(page).toHaveURL(/pick-food/);
  await page.reload();
  await button(page, 'Carbohydrate only').click();
  await field(page, 'Grams of carbohydrate').fill('10');
  await button(page, 'Add').click();
  await expect(shown(page, 'meal-total')).toHaveText('70.2 g');
  await expect(page.getByText('The diary has 60.2 g.')).toBeVisible();
});
