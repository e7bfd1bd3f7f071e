import {
  button,
  logMeal,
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
import { returnToApp } from './support/devices';
import { expect, test } from './support/fixtures';
import { startOnDevice } from './support/session';

async function startAt(page, instant, options) {
  await page.clock.setFixedTime(new Date(instant));
  await startOnDevice(page);
  await startWithPerson(page, 'Léa', options);
}

/** The user comes back to the app later. */
async function returnAt(page, instant) {
  await page.clock.setFixedTime(new Date(instant));
  await returnToApp(page);
}

async function logAt(page, day, time, line) {
  await openTab(page, 'Meal');
  await setMoment(page, day, time);
  await typeLine(page, line);
  await saveMeal(page);
}

const bars = (page) =>
  page
    .getByRole('group', { name: 'Carbohydrate over 7 days' })
    .getByRole('button')
    .evaluateAll((days) => days.map((day) => day.ariaLabel.replace(/\s/g, ' ')));

test('a meal is dated when it is saved, a draft from yesterday says so, and today moves on', async ({
  page,
}) => {
  await startAt(page, '2026-06-12T09:56:00+02:00');
  await expect(option(page, 'Breakfast')).toBeChecked();
  await returnAt(page, '2026-06-12T12:45:00+02:00');
  await expect(option(page, 'Lunch')).toBeChecked();
  await logMeal(page, '45 g carbs');
  await expect(shown(page, 'meal')).toContainText('Lunch12:45');

  await openTab(page, 'Meal');
  await typeLine(page, '20 g carbs');
  await openTab(page, 'Diary');
  await returnAt(page, '2026-06-13T00:01:00+02:00');
  await expect(shown(page, 'day-total')).toHaveText('0 g');
  await openTab(page, 'Meal');
  await expect(page.getByText('This meal was started earlier (Yesterday, 12:45)')).toBeVisible();
  await button(page, 'Use that time').click();
  await saveMeal(page);
  await expect(button(page, 'Yesterday, Choose a day')).toBeVisible();
  await expect(shown(page, 'day-total')).toHaveText('65.0 g');
});

test('a meal may be dated tomorrow, and not the day after', async ({ page }) => {
  await startAt(page, '2026-06-12T12:00:00+02:00');
  await button(page, /^Date and time/).click();
  await sheet(page).getByLabel('Date', { exact: true }).fill('2026-06-14');
  await expect(sheet(page).getByRole('alert')).toHaveText('A meal can be dated tomorrow at the latest');
  await expect(button(page, 'Done')).toBeDisabled();
  await option(page, 'Tomorrow').click();
  await button(page, 'Done').click();
  await logMeal(page, '30 g carbs');
  await expect(button(page, 'Tomorrow, Choose a day')).toBeVisible();
  await expect(shown(page, 'day-total')).toHaveText('30.0 g');
});

test.describe('when travelling', () => {
  // Only whoever set the browser's zone can change it.
  test.use({ timezoneId: '' });

  test('a meal logged after midnight in Paris stays on its day in Montreal', async ({ page }) => {
    const device = await page.context().newCDPSession(page);
    await device.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Paris' });
    await startAt(page, '2026-06-12T00:30:00+02:00');
    await logMeal(page, '45 g carbs');
    await device.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Toronto' });
    await page.clock.setFixedTime(new Date('2026-06-14T12:00:00-04:00'));
    await page.goto('/diary');
    await button(page, 'Friday 12 June: 45.0 g').click();
    await expect(shown(page, 'meal')).toContainText('00:30');
    await openMeal(page, '00:30');
    await expect(button(page, /^Date and time/)).toHaveText(/12 Jun, 00:30/);
    await saveMeal(page);
    await expect(button(page, 'Friday 12 June: 45.0 g')).toBeVisible();
  });
});

test('the night that clocks go back is one bar, and quick taps land on the right day', async ({ page }) => {
  await startAt(page, '2026-10-27T12:00:00+01:00');
  await logAt(page, '2026-10-25', '00:30', '10 g carbs');
  await logAt(page, '2026-10-25', '23:30', '20 g carbs');
  await expect
    .poll(() => bars(page))
    .toEqual([
      'Wednesday 21 October: Nothing logged',
      'Thursday 22 October: Nothing logged',
      'Friday 23 October: Nothing logged',
      'Saturday 24 October: Nothing logged',
      'Sunday 25 October: 30.0 g',
      'Monday 26 October: Nothing logged',
      'Tuesday 27 October: Nothing logged',
    ]);

  await returnAt(page, '2026-11-04T12:00:00+01:00');
  await page.goto('/diary');
  await button(page, 'Previous day').evaluate((previous) =>
    Array.from({ length: 10 }, () => previous.click()),
  );
  await expect(shown(page, 'meal-carbs')).toHaveText(['10.0 g', '20.0 g']);
});

test('the calendar, trends and search look back over the diary, offline', async ({ page, context }) => {
  await startAt(page, '2026-06-12T20:00:00+02:00', { targets: { Lunch: '60' } });
  await logAt(page, '2026-03-30', '00:30', 'pizza 80 g carbs');
  await logAt(page, '2026-06-08', '12:30', '50 g carbs');
  await logAt(page, '2026-06-12', '12:30', '80 g carbs');
  await openTab(page, 'Meal');
  await button(page, 'Hypo').click();
  await button(page, '10 g').click();

  await button(page, 'Trends').click();
  await expect(shown(page, 'daily-average')).toHaveText('50.0 g');
  await context.setOffline(true);
  await expect(page.getByText('2 of 30 days logged')).toBeVisible();
  await expect(shown(page, 'average-lunch')).toContainText('2 meals65.0 g+5 g over target');
  await expect(shown(page, 'hypos')).toContainText('1 treatment');
  await option(page, '90 days').click();
  await expect(shown(page, 'daily-average')).toHaveText('65.0 g');
  await button(page, 'Back').click();

  await button(page, /Choose a day$/).click();
  for (let month = 0; month < 3; month++) await button(page, 'Previous month').click();
  await expect(button(page, /29 March 2026$/)).toBeVisible();
  await button(page, /30 March 2026: 80.0\sg$/).click();
  await expect(shown(page, 'day-total')).toHaveText('80.0 g');

  await context.setOffline(false);
  await button(page, 'Search the diary').click();
  await page.getByRole('searchbox').fill('PIZZA');
  await expect(shown(page, 'meal')).toHaveText([/30 Mar.*80\.0\sg/]);
});
