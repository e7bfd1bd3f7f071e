import { button, shown, startWithPerson } from './support/app';
import { expect, test } from './support/fixtures';
import { fillFood, openFood, saveFood, searchFoods } from './support/food-form';

test.use({ ownServer: {} });

test('Shared foods and its form are closed to members', async ({ memberPage: page }) => {
  for (const path of ['/admin/foods', '/food/new?scope=shared', '/food/usda-09040/edit?scope=shared']) {
    await page.goto(path);
    await expect(page.getByText('Not permitted')).toBeVisible();
  }
});

test('an administrator shares, corrects, hides and restores foods for everyone', async ({
  adminPage: page,
  context,
  member,
  newDevice,
}) => {
  await startWithPerson(page);
  await page.goto('/food/usda-09040');
  await button(page, 'Correct for everyone').click();
  await saveFood(page, { name: 'Local banana', carbs: '20' });
  await expect(page.getByText('Corrected for everyone')).toBeVisible();
  await page.goto('/food/usda-09003');
  const apple = await page.getByRole('heading', { level: 2 }).first().innerText();
  await button(page, 'Hide for everyone').click();
  await expect(shown(page, 'toast')).toContainText('hidden');
  await page.goto('/admin/foods');
  await button(page, 'New shared food').click();
  await fillFood(page, { name: 'School bread', carbs: '50' });
  await button(page, 'Save').click();
  await expect(shown(page, 'shared-food')).toHaveText([/Hidden/, /Local banana.*Correction/, /School bread/]);

  const phone = await newDevice(member);
  await startWithPerson(phone, 'Tom');
  await expect(async () => {
    await phone.goto('/foods');
    await searchFoods(phone, 'School bread');
    await expect(shown(phone, 'food').first()).toContainText('Shared', { timeout: 5000 });
  }).toPass();
  await searchFoods(phone, apple);
  await expect(shown(phone, 'food').first()).toContainText(/apple/i);
  await expect(shown(phone, 'food').getByText(apple, { exact: true })).toHaveCount(0);
  await openFood(phone, 'Local banana');
  await expect(shown(phone, 'food-carbs')).toHaveText('17.4 g');

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toHaveText('This needs a connection.');
  await expect(button(page, `Restore ${apple}`)).toBeDisabled();
  await context.setOffline(false);
  await button(page, `Restore ${apple}`).click();
  await expect(shown(page, 'shared-food')).toHaveCount(2);
  await button(page, 'Delete School bread').click();
  await expect(shown(page, 'shared-food')).toHaveText([/Local banana/]);
  await button(page, 'Undo').click();
  await expect(shown(page, 'shared-food')).toHaveCount(2);
  await button(page, 'Back').click();
  await openFood(page, apple);
});
