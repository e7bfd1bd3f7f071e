import { samplePerson } from '@carb-diary/samples/records';
import { recordsOf, save } from '@carb-diary/server/test/diary-client';
import { rmSync } from 'node:fs';
import { button, choosePerson, logMeal, openTab, option, shown } from './support/app';
import { openLea, returnToApp, seedAccount, text } from './support/devices';
import { expect, test } from './support/fixtures';
import { signInFromScreen } from './support/session';
import { exported } from './support/transfer';

test.use({ ownServer: {} });

test('a diary that its server has lost is kept, exported, and moved into a new account', async ({
  page,
  server,
  member,
}) => {
  const old = await seedAccount(server, member);
  await openLea(page, member);
  await logMeal(page, '45 g carbs');
  await expect.poll(old.mealTotals).toEqual([45]);

  await server.stop();
  rmSync(server.dataFolder, { recursive: true });
  await server.start();
  await returnToApp(page);
  await expect(text(page, 'The server no longer knows this diary')).toBeVisible();
  await button(page, 'Keep it on this device').click();
  await logMeal(page, '30 g carbs');
  await expect(shown(page, 'meal')).toHaveCount(2);

  await page.goto('/export');
  const { records } = JSON.parse(String(await exported(page, 'Export the backup')));
  expect(records).toContainEqual(expect.objectContaining({ totalCarbs: 45 }));

  const admin = await server.client.setUp(server.setUpLink);
  await save(admin, samplePerson({ id: 'anew', fibreInCarbs: true }));
  await page.goto('/settings');
  await button(page, 'Sign in').click();
  await signInFromScreen(page, admin);
  await expect(button(page, 'Move into the account')).toBeDisabled();
  await option(page, 'Fibre excluded').click();
  await button(page, 'Move into the account').click();
  await choosePerson(page, 'Léa');
  await openTab(page, 'Diary');
  await expect(shown(page, 'meal')).toHaveCount(2);
  await expect
    .poll(async () => Object.values(await recordsOf(admin)).filter((record) => record?.kind !== 'draft'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ id: 'anew', fibreInCarbs: false }),
        expect.objectContaining({ personId: 'anew', totalCarbs: 45 }),
        expect.objectContaining({ personId: 'anew', totalCarbs: 30 }),
      ]),
    );
});
