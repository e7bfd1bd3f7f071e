import {
  addFood,
  addPerson,
  button,
  chooseFromMealMenu,
  choosePerson,
  enterAmount,
  expectToSave,
  field,
  logMeal,
  openItem,
  openMeal,
  openTab,
  option,
  pickFood,
  saveMeal,
  sheet,
  shown,
  startWithPerson,
  switchPerson,
  typeLine,
} from './support/app';
import { waitUntilInstalled } from './support/devices';
import { expect, test } from './support/fixtures';
import { addOwnFood, correctCarbs } from './support/own-foods';

// Each feature is used with the network cut, and what it saved is then read on a second device.
test.use({ serviceWorkers: 'allow' });

async function goOffline(page) {
  await waitUntilInstalled(page);
  await page.context().setOffline(true);
}

const offlineTest = test.extend({
  /** Reconnects, and opens Léa's diary on another phone. */
  syncedDiary: ({ memberPage, member, newDevice }, use) =>
    use(async () => {
      await memberPage.context().setOffline(false);
      const other = await newDevice(member, { serviceWorkers: 'block' });
      await choosePerson(other, 'Léa');
      await openTab(other, 'Diary');
      return other;
    }),
});

offlineTest(
  'the meal line counts as you type, and nothing unsettled can be saved',
  async ({ memberPage: page, syncedDiary }) => {
    await goOffline(page);
    await startWithPerson(page, 'Léa', { choose: ['Fibre included', '10 g'] });
    await typeLine(page, '100 g banana, 40 g zorblat and 1500 g pasta');
    await expect(shown(page, 'unsettled')).toContainText(['Not found', 'Unusual amount']);
    await expect(shown(page, 'meal-dock')).toContainText('~22.8 gincomplete');
    await expect(button(page, /^Save to diary/)).toBeDisabled();

    await button(page, 'Remove “40 g zorblat”').click();
    await shown(page, 'unsettled').getByText('“1500 g pasta”').click();
    await button(page, 'Add').click();
    await expect(sheet(page).getByRole('alert')).toContainText('Is 1500 g right?');
    await enterAmount(page, '150');
    await button(page, 'Add').click();
    await expect(field(page, 'Type a meal')).toHaveValue('100 g banana');

    await shown(page, 'meal-items').getByText('Banana').click();
    await button(sheet(page), 'Search').click();
    await page.getByRole('searchbox').fill('banana chips');
    await sheet(page).getByText('Banana chips', { exact: true }).click();
    await enterAmount(page, '100');
    await button(page, 'Add').click();
    await expect(shown(page, 'item')).toContainText(['Pasta', 'Banana chips']);
    await expect(shown(page, 'meal-total')).toHaveText('104.7 g');
    await expect(page.getByText('10.5 exchanges')).toBeVisible();
    await saveMeal(page);
    await expect(shown(await syncedDiary(), 'meal')).toContainText('104.7 g10.5 exchanges');
  },
);

offlineTest(
  'habits repeat foods and meals in a tap, with current values, and question a slip',
  async ({ memberPage: page, syncedDiary }) => {
    await goOffline(page);
    await startWithPerson(page);
    await addOwnFood(page, { name: 'Home granola', carbs: '6' });
    await logMeal(page, '100 g home granola, 20 g honey', 'Lunch');
    await correctCarbs(page, 'Home granola', '60');
    await openTab(page, 'Diary');
    await button(page, 'Log again').click();
    await expect(page.getByText('Home granola has changed: 60.0 g instead of 6.0 g.')).toBeVisible();
    await expect(shown(page, 'meal-total')).toHaveText('76.4 g');
    await chooseFromMealMenu(page, 'Clear this meal');

    await option(page, 'Lunch').click();
    await shown(page, 'usual-meals').getByRole('button').click();
    await expect(shown(page, 'meal-total')).toHaveText('76.4 g');
    await chooseFromMealMenu(page, 'Clear this meal');

    await button(page, 'Pin Honey').click();
    await expect(shown(page, 'usual-foods')).toHaveText(/^Honey.*Home granola/);
    await shown(page, 'usual-foods').getByText('Honey').click();
    await pickFood(page, 'Home granola');
    await expect(field(page, 'Amount')).toHaveValue('100');
    await enterAmount(page, '10');
    await button(page, 'Add').click();
    await expect(sheet(page).getByRole('alert')).toContainText('Last time it was 100 g');
    await button(page, /^Yes, 10/).click();
    await saveMeal(page);

    const other = await syncedDiary();
    await expect(shown(other, 'meal-carbs')).toHaveText(['22.4 g', '22.4 g']);
    await openTab(other, 'Meal');
    await expect(button(other, 'Unpin Honey')).toBeVisible();
  },
);

offlineTest(
  'a meal is fitted to its target, copied to another person, and corrected for leftovers',
  async ({ memberPage: page, syncedDiary }) => {
    await goOffline(page);
    await addPerson(page, 'Tom', { targets: { Lunch: '70' }, choose: ['Fibre included'] });
    await startWithPerson(page, 'Léa', { targets: { Lunch: '60' } });
    await option(page, 'Lunch').click();
    await addFood(page, 'Banana', '100');
    await addFood(page, 'Pasta, cooked', '100');
    await openItem(page, 'Pasta');
    await button(page, /^Fit to target/).click();
    await button(page, 'Done').click();
    await expect(page.getByText('On target')).toBeVisible();

    await chooseFromMealMenu(page, 'Copy to Tom');
    await expectToSave(page, 'Tom', '65.1 g');
    await expect(page.getByText('4.9 g under target')).toBeVisible();
    await chooseFromMealMenu(page, 'Half');
    await expect(page.getByText('Served 65.1 g · eaten 32.5 g · not eaten 32.6 g')).toBeVisible();

    await switchPerson(page, 'Léa');
    await saveMeal(page);
    await openMeal(page, 'Lunch');
    await openItem(page, 'Banana');
    await field(page, 'Or the amount left').fill('101');
    await expect(sheet(page).getByRole('alert')).toHaveText('At most 100');
    await field(page, 'Or the amount left').fill('40');
    await button(page, 'Done').click();
    await saveMeal(page);

    const other = await syncedDiary();
    await expect(shown(other, 'meal')).toContainText('Served 60.0 g · eaten 51.9 g · not eaten 8.1 g');
    // Tom's unsaved meal is only offered there, and taking it empties the first phone's builder.
    await switchPerson(other, 'Tom');
    await openTab(other, 'Meal');
    await expect(shown(other, 'meal-total')).toHaveText('0 g');
    await button(other, 'Continue here').click();
    await expect(shown(other, 'meal-total')).toHaveText('32.5 g');
    await saveMeal(other);
    await switchPerson(page, 'Tom');
    await expect(shown(page, 'day-total')).toHaveText('32.5 g');
    await openTab(page, 'Meal');
    await expect(shown(page, 'meal-total')).toHaveText('0 g');
  },
);

offlineTest(
  'a hypo treatment takes two taps, stands apart, and leaves the meal being built',
  async ({ memberPage: page, syncedDiary }) => {
    await goOffline(page);
    await startWithPerson(page);
    await button(page, 'Hypo').click();
    await button(page, 'Count it from foods').click();
    await typeLine(page, '10 g honey');
    await saveMeal(page);

    await openTab(page, 'Meal');
    await expect(shown(page, 'usual-foods')).toHaveCount(0);
    await typeLine(page, '45 g carbs');
    await button(page, 'Hypo').click();
    await sheet(page).getByText('Honey').click();
    await expect(shown(page, 'day-total')).toHaveText('16.4 g');
    await openTab(page, 'Meal');
    await saveMeal(page);

    const other = await syncedDiary();
    await expect(shown(other, 'meal-carbs')).toHaveText(['45.0 g', '8.2 g', '8.2 g']);
    await expect(other.getByRole('heading', { name: 'Hypo treatments' })).toBeVisible();
    await expect(other.getByText('16.4 g of it for hypos')).toBeVisible();
  },
);
