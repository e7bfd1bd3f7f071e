import { ACCOUNT_PATHS, userActionPath } from '@carb-diary/core/api/account-api';
import { sampleMeal } from '@carb-diary/samples/records';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  button,
  choosePerson,
  logMeal,
  openTab,
  sheet,
  shown,
  startWithPerson,
  addPerson,
  option,
  typeLine,
} from './support/app';
import {
  askToSignOut,
  cutOffServer,
  openLea,
  returnToApp,
  seedAccount,
  storedText,
  text,
} from './support/devices';
import { expect, test } from './support/fixtures';
import { signInFromScreen, startOnDevice } from './support/session';

const SENT_MEAL = sampleMeal({ note: 'already on the server' });

async function exportUnsent(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export what is not sent').click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('signing out with three unsent meals offers to sync, export or discard, then erases the diary', async ({
  page,
  server,
  member,
}) => {
  const account = await seedAccount(server, member);
  await openLea(page, member);
  let reconnect = await cutOffServer(page);
  for (const grams of [10, 20, 30]) await logMeal(page, `${grams} g carbs`);

  await askToSignOut(page);
  await expect(sheet(page)).toContainText('3 meals not sent yet');
  await expect(button(sheet(page), 'Sync now')).toBeVisible();
  await expect(button(sheet(page), 'Sign out')).toBeHidden();
  const exported = await exportUnsent(page);
  expect(exported.match(/(?<="totalCarbs":)\d+/g)?.sort()).toEqual(['10', '20', '30']);
  expect(exported).toContain('Léa');

  const reconnectAndStay = async () => {
    await reconnect();
    await expect(sheet(page)).toContainText('Everything is in your account.');
    await button(sheet(page), 'Cancel').click();
  };
  await test.step('once they are synced, there is nothing to lose', reconnectAndStay);

  await test.step('a meal in progress counts as unsent, and is exported', async () => {
    reconnect = await cutOffServer(page);
    await openTab(page, 'Meal');
    await typeLine(page, '35 g carbs');
    await askToSignOut(page);
    await expect(sheet(page)).toContainText('A meal in progress is not sent yet');
    expect(await exportUnsent(page)).toMatch(/Léa.*35 g carbs/s);
    await reconnectAndStay();
  });

  await test.step('a discarded meal is not sent, and nothing stays on the device', async () => {
    reconnect = await cutOffServer(page);
    await logMeal(page, '40 g carbs');
    await askToSignOut(page);
    expect(await storedText(page)).toContain('Léa');
    await button(page, 'Discard and sign out').click();
    await expect(button(page, 'Continue')).toBeVisible();
    await expect(page).toHaveURL(`${server.url}/`);
    expect(await storedText(page)).not.toMatch(/Léa|totalCarbs|example\.test|queries:/);
    expect(await account.mealTotals()).toEqual([10, 20, 30]);
  });
});

test('an expired session locks the diary from other accounts, and loses nothing', async ({
  page,
  server,
  member,
}) => {
  const account = await seedAccount(server, member);
  await openLea(page, member);
  const reconnect = await cutOffServer(page);
  await logMeal(page, '45 g carbs');

  await test.step('a proxy that asks for a password of its own locks nothing', async () => {
    let refused = 0;
    await page.route('**/api/sync', (route) => route.fulfill({ status: 401, body: `Log in ${++refused}` }));
    await expect.poll(() => returnToApp(page).then(() => refused)).toBeGreaterThan(1);
    await expect(shown(page, 'meal')).toContainText('Pending');
    await page.unroute('**/api/sync');
  });

  // Changing the password ends the account's other sessions.
  const password = 'another passphrase';
  const body = { currentPassword: member.password, newPassword: password };
  await account.device.api({ method: 'POST', path: ACCOUNT_PATHS.password, body });
  await reconnect();
  await expect(text(page, 'Your session has expired')).toBeVisible();
  await expect(page.getByText('Léa')).toHaveCount(0);

  const other = await server.createUser();
  await signInFromScreen(page, other);
  await expect(text(page, 'Add a first person')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  const signedOut = page.waitForResponse(`**${ACCOUNT_PATHS.signOut}`);
  await button(sheet(page), 'Sign out').click();
  const token = (await signedOut).request().headers().authorization.replace('Bearer ', '');
  expect((await server.client.api({ method: 'GET', path: ACCOUNT_PATHS.account }, token)).status).toBe(401);

  await signInFromScreen(page, { email: member.email, password });
  await expect.poll(account.mealTotals).toEqual([45]);
});

test('a disabled account keeps only what is unsent, and sends it once reactivated', async ({
  page,
  server,
  member,
}) => {
  await seedAccount(server, member, SENT_MEAL);
  const admin = await server.admin();
  await openLea(page, member);
  const reconnect = await cutOffServer(page);
  await logMeal(page, '12 g carbs');
  expect(await storedText(page)).toContain(SENT_MEAL.note);

  await admin.api({ method: 'POST', path: userActionPath(member.id, 'deactivate'), body: {} });
  await reconnect();
  await expect(text(page, 'Account disabled')).toBeVisible();
  expect(await storedText(page)).not.toContain(SENT_MEAL.note);

  await admin.api({ method: 'POST', path: userActionPath(member.id, 'reactivate'), body: {} });
  await signInFromScreen(page, member);
  await expect(shown(page, 'person')).toHaveText(/Léa\s*12\.0\sg today/);
  await expect.poll((await seedAccount(server, member)).mealTotals).toEqual([12, 45]);
});

test('an account deleted on another device leaves this one too', async ({ page, server, member }) => {
  await seedAccount(server, member, SENT_MEAL);
  await openLea(page, member);
  expect(await storedText(page)).toContain(SENT_MEAL.note);

  const other = await server.client.signIn(member);
  const reconnect = await cutOffServer(page);
  const body = { confirmation: member.password };
  await other.api({ method: 'POST', path: ACCOUNT_PATHS.deleteAccount, body });
  await reconnect();
  await expect(text(page, 'Account deleted')).toBeVisible();
  expect(await storedText(page)).not.toContain(SENT_MEAL.note);
});

test('a device-only diary says that it is the only copy, and moves into an account', async ({
  page,
  server,
  member,
}) => {
  const account = await seedAccount(server, member);
  const reminder = text(page, 'This is the only copy of your diary');
  const requests: string[] = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));
  await startOnDevice(page);
  await addPerson(page, 'Tom');
  await startWithPerson(page, 'lea');
  await logMeal(page, '45 g carbs');
  await expect(shown(page, 'meal')).not.toContainText('Pending');
  await expect(reminder).toBeHidden();
  expect(requests.filter((path) => path.startsWith('/api/'))).toEqual([]);

  await page.clock.setSystemTime(Date.now() + 4 * 86_400_000);
  await returnToApp(page);
  await button(page, 'Remind me later').click();
  await expect(reminder).toBeHidden();
  await page.clock.setSystemTime(Date.now());

  await openTab(page, 'Settings');
  await button(page, 'Sign in').click();
  await signInFromScreen(page, member);
  await expect(
    option(page.getByRole('radiogroup', { name: 'Who is lea in the account?' }), 'Léa'),
  ).toBeChecked();
  await expect(
    option(page.getByRole('radiogroup', { name: 'Who is Tom in the account?' }), 'A new person'),
  ).toBeChecked();

  await button(page, 'Not now').click();
  await choosePerson(page, 'Léa');
  await openTab(page, 'Settings');
  await button(page, /^Move this device’s diary/).click();
  await button(page, 'Move into the account').click();
  await expect.poll(account.mealTotals).toEqual([45]);
  await button(page, /, switch person$/).click();
  await expect(shown(page, 'person')).toHaveText([/Léa\s*45\.0\sg today/, /Tom\s*0\sg today/]);
});
