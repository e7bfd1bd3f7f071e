import {
  addPerson,
  button,
  choosePerson,
  expectToSave,
  field,
  logMeal,
  openTab,
  option,
  sheet,
  shown,
  startWithPerson,
  switchPerson,
  typeLine,
} from './support/app';
import { expect, test } from './support/fixtures';
import { startOnDevice } from './support/session';

test('acceptance 8: a deleted person and their meals are gone after a reload', async ({
  memberPage: page,
  member,
  newDevice,
}) => {
  await addPerson(page, 'Tom');
  await startWithPerson(page, 'Léa');
  await logMeal(page, '45 g carbs');
  const other = await newDevice(member);
  await expect(shown(other, 'person').filter({ hasText: 'Léa' })).toContainText('45.0 g today');

  await openTab(page, 'Settings');
  await button(page, /^Edit Léa/).click();
  await button(page, 'Delete this person').click();
  await expect(sheet(page)).toContainText('Delete this person and all their meals?');
  await expect(sheet(page)).toContainText('Léa and 1 meal will be erased');
  await expect(button(sheet(page), 'Delete')).toBeDisabled();
  await field(page, 'Type “Léa” to confirm').fill('lea');
  await button(sheet(page), 'Delete').click();
  await expect(shown(page, 'person')).toHaveText([/Tom0\sg today/]);

  for (const device of [page, other]) {
    await device.goto('/persons');
    await expect(shown(device, 'person')).toHaveText([/Tom0\sg today/]);
  }
  await choosePerson(page, 'Tom');
  await openTab(page, 'Diary');
  await expect(page.getByText('Nothing logged', { exact: true })).toBeVisible();
});

test('the person form shows each error on its field, asks before losing text, and the last person can go', async ({
  page,
}) => {
  await startOnDevice(page);
  await button(page, 'Add a person').click();
  await field(page, 'Lunch').fill('6o');
  await field(page, 'Dinner').fill('501');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in',
    'Type a number, such as 12.5',
    'At most 500',
  ]);
  await field(page, 'Name').fill('x'.repeat(41));
  await expect(page.getByText('At most 40 characters')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Lunch')).toHaveValue('6o');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await addPerson(page, '<b>x</b>');
  await button(page, 'Edit <b>x</b>').click();
  await button(page, 'Delete this person').click();
  await button(sheet(page), 'Delete').click();
  await expect(page.getByText('Add a first person')).toBeVisible();
});

test('each person has their own draft, and the app reopens on the last one', async ({ page }) => {
  await startOnDevice(page);
  await addPerson(page, 'Tom');
  await startWithPerson(page, 'Léa');
  await typeLine(page, '20 g carbs');
  await switchPerson(page, 'Tom');
  await expect(shown(page, 'meal-total')).toHaveText('0 g');
  await logMeal(page, '35 g carbs');
  await page.goto('/');
  await expect(button(page, 'Tom, switch person')).toBeVisible();
  await switchPerson(page, 'Léa');
  await expectToSave(page, 'Léa', '20.0 g');
});

test.describe('on a French phone', () => {
  test.use({ locale: 'fr-FR' });

  test('the app is in French, with French numbers, until English is chosen', async ({ page }) => {
    await page.clock.setFixedTime(new Date('2026-06-12T19:05:00+02:00'));
    await startOnDevice(page);
    await button(page, 'Ajouter une personne').click();
    await field(page, 'Prénom').fill('Léa');
    await field(page, 'Dîner').fill('10,5');
    await button(page, 'Enregistrer').click();
    await shown(page, 'person').getByRole('button').first().click();
    await field(page, 'Écrire un repas').fill('12,5 g de glucides');
    await expect(shown(page, 'meal-total')).toHaveText('12,5 g');
    await expect(page.getByText('+2 g au-dessus de l’objectif')).toBeVisible();
    await expect(page.getByText('Aujourd’hui, 19:05')).toBeVisible();

    await openTab(page, 'Réglages');
    await option(page, 'English').click();
    await openTab(page, 'Meal');
    await expect(shown(page, 'meal-total')).toHaveText('12.5 g');
    await page.goto('/');
    await expect(button(page, 'Add food')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  });
});
