import AxeBuilder from '@axe-core/playwright';
import { ACCOUNT_PATHS } from '@carb-diary/core/api/account-api';
import { freshEmail, PASSWORD } from '@carb-diary/server/test/home-client';
import type { Page } from '@playwright/test';
import { button } from './support/app';
import { enterPassword, expect, test } from './support/fixtures';

const userRow = (page: Page, email: string) => page.getByTestId('user').filter({ hasText: email });

async function expectAccessible(page: Page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('acceptance 9: an added e-mail appears as invited, and a member cannot open Users', async ({
  adminPage: page,
  admin,
  browser,
}) => {
  const email = freshEmail('sam');
  await page.goto('/admin/users');
  await button(page, 'Add user').click();
  await page.getByLabel('E-mail').fill(admin.email);
  await button(page, 'Create invitation').click();
  await expect(page.getByText('Fill this in')).toBeVisible();
  await page.getByLabel('Display name').fill('Sam <b>x</b>');
  await button(page, 'Create invitation').click();
  await expect(page.getByText('This address already has an account')).toBeVisible();
  await page.getByLabel('E-mail').fill(email);
  await button(page, 'Create invitation').click();
  const link = await page.getByTestId('invitation-link').innerText();
  await button(page, 'Close').click();
  await expect(userRow(page, email)).toContainText(/Sam <b>x<\/b>.*Member.*Invited/);

  // One password, typed once, leads from the link to the app.
  const sam = await browser.newPage();
  await sam.goto(link);
  await enterPassword(sam, PASSWORD);
  await expect(sam.getByText('Add a first person').first()).toBeVisible();
  await sam.goto(new URL('/admin/users', link).href);
  await expect(sam.getByText('Not permitted')).toBeVisible();
  await expect(sam.getByTestId('user')).toHaveCount(0);
  await expect(button(sam, 'Add user')).toHaveCount(0);
  await sam.close();
});

test('Users deactivates and reactivates others, and says when it needs a connection', async ({
  adminPage: page,
  admin,
  member,
  server,
}) => {
  await page.goto('/admin/users');
  await userRow(page, member.email).click();
  await button(page, 'Deactivate').click();
  await expect(userRow(page, member.email)).toContainText('Deactivated');
  await expect(server.client.signIn(member)).rejects.toThrow('account-disabled');
  await expect(userRow(page, admin.email).getByRole('button')).toHaveCount(0);

  await page.context().setOffline(true);
  await expect(page.getByText('Managing users needs a connection.')).toBeVisible();
  await expect(button(page, 'Add user')).toBeDisabled();
  await page.context().setOffline(false);

  await userRow(page, member.email).click();
  await button(page, 'Reactivate').click();
  await expect(userRow(page, member.email)).toContainText('Active');
});

test('a member changes their password, then deletes their account', async ({
  memberPage: page,
  member,
  server,
}) => {
  const password = 'un été à la mer';
  await page.goto('/account/password');
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill(password);
  await button(page, 'Change password').click();
  await expect(page.getByText('This is not your password')).toBeVisible();
  await page.getByLabel('Current password').fill(member.password);
  await button(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await page.goto('/account/delete');
  await page.getByLabel('Your password').fill(password);
  await button(page, 'Delete account and all data').click();
  await expect(button(page, 'Continue')).toBeVisible();
  const { body } = await (await server.admin()).api({ method: 'GET', path: ACCOUNT_PATHS.users });
  expect(JSON.stringify(body.users)).not.toContain(member.email);
});

test.describe('on a new server', () => {
  test.use({ ownServer: {}, locale: 'fr-FR', colorScheme: 'dark' });

  test('the set-up link leads to the app, in French, and its administrator cannot leave', async ({
    page,
    server,
  }) => {
    await page.goto(server.setUpLink);
    await page.getByLabel('Votre nom').fill('Alex');
    await page.getByLabel('E-mail').fill('alex@example.test');
    await enterPassword(page, 'court');
    await expect(page.getByText('Utilisez au moins 10 caractères.')).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('Afficher le mot de passe').check();
    await expect(page.getByLabel('Mot de passe', { exact: true })).toHaveAttribute('type', 'text');
    await enterPassword(page, PASSWORD);
    await expect(page).toHaveURL(/\/persons$/);

    await page.goto('/account/delete');
    await page.getByLabel('Votre mot de passe').fill(PASSWORD);
    await button(page, 'Tout supprimer').click();
    await expect(page.getByText('Le serveur doit garder un administrateur.')).toBeVisible();
  });
});

test('the hosted page says when a password is wrong, and what to do when it is forgotten', async ({
  page,
  member,
  server,
}) => {
  await page.goto(await server.client.signInPage(member.email));
  await enterPassword(page, 'not my password');
  await expect(page.getByRole('alert')).toHaveText('That e-mail and password do not match.');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await expect(page.getByText('carb-diary reset-password')).toBeVisible();
});
