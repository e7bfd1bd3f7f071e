import {
  addFood,
  button,
  enterAmount,
  field,
  openItem,
  openTab,
  option,
  pickFood,
  saveMeal,
  sheet,
  shown,
  startWithPerson,
  swipeAway,
  typeLine,
  tapFood,
} from './support/app';
import { expect, test } from './support/fixtures';
import { addOwnFood } from './support/own-foods';
import { startOnDevice } from './support/session';

test('acceptance 2: 150 g at 60 g per 100 g shows 90.0 g for the item and the total', async ({
  memberPage: page,
}) => {
  await startWithPerson(page);
  await expect(page.getByText('No food yet')).toBeVisible();
  await addOwnFood(page, { name: 'Home granola', carbs: '60' });
  await openTab(page, 'Meal');
  await addFood(page, 'Home granola', '150');
  await expect(shown(page, 'item')).toHaveText(/150\sg90\.0\sg$/);
  await expect(shown(page, 'meal-total')).toHaveText('90.0 g');
});

test('acceptance 3: 2 slices of 30 g at 50 g per 100 g show 60 g and 30.0 g', async ({
  memberPage: page,
}) => {
  await startWithPerson(page);
  await addOwnFood(page, { name: 'Home loaf', carbs: '50', portions: { slice: '30' } });
  await openTab(page, 'Meal');
  await pickFood(page, 'Home loaf');
  await option(page, /^slice/).click();
  await button(page, 'More').click();
  await button(page, 'More').click();
  await button(page, 'Add').click();
  await expect(shown(page, 'item')).toContainText('2 × slice · 60 g30.0 g');

  // The same amount by weight, and back, is the same figure on every screen.
  await openItem(page, 'Home loaf');
  await option(page, 'g').click();
  await expect(field(page, 'Amount')).toHaveValue('60');
  await option(page, /^slice/).click();
  await expect(field(page, 'Amount')).toHaveValue('2');
  await expect(shown(page, 'amount-readout')).toContainText('30.0 g');
  await button(page, 'Done').click();
  await saveMeal(page);
  await expect(shown(page, 'meal-carbs')).toHaveText('30.0 g');
});

test('acceptance 4: 75 g against a lunch target of 60 g shows "+15 g over target"', async ({
  memberPage: page,
}) => {
  await startWithPerson(page, 'Léa', { targets: { Lunch: '60' } });
  await option(page, 'Lunch').click();
  await expect(page.getByText('60 g under target')).toBeVisible();
  await typeLine(page, '75 g carbs');
  await expect(page.getByText('+15 g over target')).toBeVisible();
  await option(page, 'Dinner').click();
  await expect(page.getByText(/target/i)).toHaveCount(0);
});

test('the quantity editor opens blank, reads numbers as people type them, and never guesses', async ({
  page,
}) => {
  await startOnDevice(page);
  await startWithPerson(page);
  await addOwnFood(page, { name: 'Home granola', carbs: '60', portions: { bowl: '50' } });
  await openTab(page, 'Meal');
  await pickFood(page, 'Home granola');
  const readout = shown(page, 'amount-readout');
  await expect(field(page, 'Amount')).toBeFocused();
  await expect(field(page, 'Amount')).toHaveValue('');

  for (const [typed, carbs] of [
    [',5', '0.3'],
    ['12,5', '7.5'],
    [' 12 ', '7.2'],
  ]) {
    await enterAmount(page, typed);
    await expect(readout).toContainText(`${carbs} g`);
  }
  for (const [typed, message] of [
    ['1,250', 'Thousands or decimals?'],
    ['12abc', 'Type a number'],
    ['1e3', 'Type a number'],
    ['0', 'At least 0.1'],
    ['5001', 'At most 5000'],
  ]) {
    await enterAmount(page, typed);
    await button(page, 'Add').click();
    await expect(sheet(page).getByRole('alert')).toContainText(message);
    await expect(readout).toContainText('– g');
  }
  await enterAmount(page, '1/2', /^bowl/);
  await expect(readout).toContainText('15.0 g');
  await enterAmount(page, '3', 'oz');
  await expect(readout).toHaveText('51.0 gof carbs in 3 oz · 85 g');

  // Added with the keyboard still up.
  await enterAmount(page, '40', 'g');
  await button(page, 'Add').tap();
  await expect(shown(page, 'meal-total')).toHaveText('24.0 g');
});

test('real foods: several in one visit, a baguette slice, and a banana in its peel', async ({ page }) => {
  await startOnDevice(page);
  await startWithPerson(page, 'Léa', { choose: ['Fibre included'] });
  await pickFood(page, 'Banana');
  await enterAmount(page, '180', 'g, weighed whole');
  await button(page, 'Add and pick another').click();
  await expect(button(page, /^Done/)).toHaveText('Done · 26.3 g');
  await page.getByRole('searchbox').fill('baguette');
  await tapFood(page, 'Baguette');
  await option(page, /^slice/).click();
  await button(page, 'Add').click();
  await expect(shown(page, 'item')).toContainText(['180 g weighed whole · 115.2 g', '1 slice · ~25 g']);
});

test('a swipe removes an item, as its editor does, and undo brings it back', async ({ page }) => {
  await startOnDevice(page);
  await startWithPerson(page);
  await typeLine(page, '20 g honey, 15 g carbs');
  await expect(shown(page, 'item')).toHaveCount(2);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Type a meal')).toHaveValue('');

  // The list is drawn again in mid-swipe, as it is when a write or a sync ends.
  await swipeAway(shown(page, 'item').first(), () => typeLine(page, ' '));
  await expect(shown(page, 'meal-total')).toHaveText('15.0 g');
  await button(page, 'Undo').click();
  await expect(shown(page, 'item')).toContainText(['Honey', 'Carbohydrate']);

  await openItem(page, 'Honey');
  await button(page, 'Remove from the meal').click();
  await expect(shown(page, 'meal-total')).toHaveText('15.0 g');
});

test('search filters, sorts, and offers to create what it lacks', async ({ page }) => {
  await startOnDevice(page);
  await startWithPerson(page, 'Léa', { choose: ['Fibre included'] });
  await openTab(page, 'Foods');
  await button(page, 'Fruit').click();
  await page.getByRole('searchbox').fill('apple');
  await expect(shown(page, 'food').first()).toHaveText('AppleMediumFruit13.8 gper 100 g');

  await button(page, /^Sort/).click();
  await option(page, 'Least carbohydrate').click();
  const figures = () =>
    shown(page, 'food').evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => Number(/([\d.]+)\sgper/.exec(row.textContent)[1])),
    );
  await expect(async () => {
    const sorted = await figures();
    expect(sorted[0]).toBeLessThan(13.8);
    expect(sorted).toEqual([...sorted].sort((a, b) => a - b));
  }).toPass();

  await page.getByRole('searchbox').fill('zorblat');
  await expect(button(page, 'Scan')).toBeVisible();
  await button(page, 'Create “zorblat”').click();
  await expect(field(page, 'Name')).toHaveValue('zorblat');
});
