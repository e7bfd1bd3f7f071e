import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { button, choosePerson, logMeal, openTab, option, shown, startWithPerson } from './support/app';
import { expect, test } from './support/fixtures';
import { startOnDevice } from './support/session';
import { chooseFile, exported, printed } from './support/transfer';

const CRONOMETER_PATH = fileURLToPath(
  new URL('../packages/transfer/src/test/files/cronometer.csv', import.meta.url),
);
const CRONOMETER = readFileSync(CRONOMETER_PATH);

async function openFromSettings(page: Page, name: RegExp) {
  await openTab(page, 'Settings');
  await button(page, name).click();
}

test('a diary from another app is previewed, imported once, undone and imported again', async ({ page }) => {
  await startOnDevice(page);
  await startWithPerson(page, 'Léa', { choose: ['Fibre included'] });
  await page.goto('/import');
  await chooseFile(page, 'servings.csv', CRONOMETER);
  await expect(shown(page, 'row-report')).toContainText('Row 7 · House breadNo carbohydrate figure');
  await expect(shown(page, 'latest-meals')).toContainText('60.5');
  await button(page, 'Import 5 meals').click();
  await button(page, 'Done').click();

  await chooseFile(page, 'servings (1).csv', CRONOMETER);
  await expect(shown(page, 'import-count')).toHaveText('Nothing new');
  await button(page, 'Done').click();

  await button(page, 'Undo the import').click();
  await expect(page.getByText('This takes 5 meals out of the diary')).toBeVisible();
  await button(page, 'Take them out').click();
  await expect(shown(page, 'past-import')).toContainText('Undone');
  await page.reload();
  await button(page, 'Import again').click();
  await expect(button(page, 'Undo the import')).toBeEnabled();
  await chooseFile(page, 'servings.csv', CRONOMETER);
  await expect(page.getByText('Already in the diary: 5')).toBeVisible();
});

test('an ambiguous date or unit is a question, and a wrong file is refused', async ({ page }) => {
  await startOnDevice(page);
  await startWithPerson(page);
  await page.goto('/import');
  await chooseFile(page, 'backup.json', '{"app":"carb-diary","version":1,"records":[]}');
  await expect(page.getByRole('alert')).toContainText('This file holds nothing to import.');

  await chooseFile(
    page,
    'meals.csv',
    Buffer.from('Date;Meal;Carbohydrates (g)\n03/04/2026;Dîner;12,5\n', 'latin1'),
  );
  await expect(button(page, 'Import')).toBeDisabled();
  await option(page, '3 Apr 2026').click();
  await expect(shown(page, 'latest-meals')).toContainText(/Dinner3 Apr 2026.*12\.5/);

  await button(page, 'Back').click();
  await chooseFile(page, 'mysugr.csv', 'Datum;Mahlzeitkohlenhydrate (Gramm, Faktor 12)\n07.08.2017;4,5\n');
  await expect(button(page, 'Import')).toBeDisabled();
  await option(page, /^Exchanges of 12/).click();
  await expect(shown(page, 'latest-meals')).toContainText('54.0');
});

test('a backup with a meal that was never sent restores on a server', async ({ page, member, newDevice }) => {
  await startOnDevice(page);
  await startWithPerson(page);
  await logMeal(page, '45 g carbs');
  await openFromSettings(page, /^Export/);
  const backup = await exported(page, 'Export the backup');
  await option(page, /^Spreadsheet/).click();
  await option(page, /^Français/).click();
  expect((await exported(page, 'Export the CSV')).toString()).toMatch(
    /^\ufeffPersonne;.*\r\nLéa;.*;45;45;;45;non;/,
  );

  const other = await newDevice(member);
  await other.goto('/import');
  await chooseFile(other, 'backup.json', backup);
  await button(other, 'Import 1 meal').click();
  await button(other, 'Done').click();
  await other.goto('/persons');
  await expect(shown(other, 'person')).toContainText('45.0');
  await choosePerson(other, 'Léa');
});

test('the report is printed for the period chosen, and a meal is copied as text', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startOnDevice(page);
  await startWithPerson(page);
  await logMeal(page, '45 g carbs', 'Lunch');
  await shown(page, 'meal').getByRole('button').first().click();
  await button(page, 'More for this meal').click();
  await page
    .getByRole('dialog')
    .getByText(/^Share/)
    .click();
  await expect(shown(page, 'toast')).toContainText('Meal copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Léa · Lunch\n.*\n\nTotal: 45\.0\sg/,
  );

  await page.goto('/report');
  await option(page, '7 days').click();
  await expect(page.getByText('Today so far')).toBeVisible();
  expect(await printed(page, 'Print or save as PDF')).toMatch(
    /Léa.*Daily average45\.0\sg.*out of 7.*Day by day.*Lunch/s,
  );
});

test('a food logged in English is found and printed in French', async ({ page }) => {
  await startOnDevice(page);
  await startWithPerson(page);
  await logMeal(page, '200 g cooked pasta', 'Dinner');
  await page.goto('/preferences');
  await option(page, 'Français').click();
  await expect(page.getByText('Langue', { exact: true })).toBeVisible();
  await page.goto('/diary-search');
  await page.getByRole('searchbox').fill('une assiette de pâtes');
  await expect(shown(page, 'meal')).toContainText('Pâtes');
  await page.goto('/report');
  expect(await printed(page, /^Imprimer/)).toMatch(/Dîner.*Pâtes/s);
});

test('the command previews a diary, and never imports one', async ({ server }) => {
  const { stdout } = await server.command(
    'import',
    CRONOMETER_PATH,
    '--dry-run',
    '--json',
    '--fibre',
    'excluded',
  );
  const { foods, meals, problems } = JSON.parse(stdout);
  expect([foods, meals.length]).toEqual([[], 5]);
  expect(meals[0]).toEqual({ day: '2026-03-04', type: 'breakfast', totalCarbs: 41.3 });
  expect(problems).toEqual([{ row: 7, message: expect.stringContaining('House bread') }]);
  await expect(server.command('import', CRONOMETER_PATH)).rejects.toThrow('--dry-run');
});

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('import and export work offline, at their first use', async ({ page, context }) => {
    await startOnDevice(page);
    await startWithPerson(page);
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
    await context.setOffline(true);
    await page.goto('/import');
    await chooseFile(page, 'servings.csv', CRONOMETER);
    await button(page, 'Import 5 meals').click();
    await button(page, 'Done').click();
    await page.goto('/export');
    expect(JSON.parse((await exported(page, 'Export the backup')).toString()).records).toHaveLength(6);
  });
});
