import type { Page } from '@playwright/test';
import { button, field, logMeal, openTab, sheet, shown, startWithPerson, typeLine } from './support/app';
import { openLea, seedAccount, text } from './support/devices';
import { expect, test } from './support/fixtures';
import { startOnDevice } from './support/session';

/** Writes over each database from an offset, to its end unless told otherwise. */
async function overwriteDatabases(page: Page, offset: number, length?: number) {
  await page.goto('/api/health');
  // Retried, since the page that has just been left holds the files for a moment.
  await expect(() =>
    page.evaluate(
      async ({ position, length }) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const file of folder.values()) {
          const { size } = await file.getFile();
          if (size <= position) continue;
          const stream = await file.createWritable({ keepExistingData: true });
          await stream.write({
            type: 'write',
            position,
            data: new Uint8Array(length ?? size - position).fill(7),
          });
          await stream.close();
        }
      },
      // The first 4096 bytes say which database the file is.
      { position: 4096 + offset, length },
    ),
  ).toPass();
  await page.goto('/');
}

test('a second tab offers to take over, with the diary and the meal in progress', async ({
  page: first,
  context,
}) => {
  await startOnDevice(first);
  await startWithPerson(first);
  await typeLine(first, '45 g carbs');

  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'Open in another tab')).toBeVisible();
  await button(second, 'Use here').click();
  await expect(field(second, 'Type a meal')).toHaveValue('45 g carbs');
  await logMeal(second, '50 g carbs');

  await button(first, 'Use here').click();
  await openTab(first, 'Diary');
  await expect(shown(first, 'day-total')).toHaveText(/^50\.0/);
  await expect(text(second, 'Open in another tab')).toBeVisible();
});

test('a full disk, or a newer or damaged database, gives a message, and deletes nothing on the server', async ({
  page,
  context,
  server,
  member,
}) => {
  const account = await seedAccount(server, member);
  await openLea(page, member);
  await logMeal(page, '45 g carbs');
  await expect.poll(account.mealTotals).toEqual([45]);

  await test.step('the disk is full', async () => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
    await page.goto('/');
    await typeLine(page, '30 g carbs');
    await button(page, /^Save to diary/).click();
    await expect(page.getByTestId('toast')).toContainText('Not saved');
    await expect(shown(page, 'saved')).toHaveCount(0);
    await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  });

  await test.step('a newer app wrote the database', async () => {
    const USER_VERSION = 60;
    await overwriteDatabases(page, USER_VERSION, 4);
    await expect(text(page, 'Update required')).toBeVisible();
    await expect(button(page, 'Erase this diary instead')).toBeHidden();
  });

  await test.step('the database is damaged', async () => {
    await overwriteDatabases(page, 0);
    await expect(text(page, 'The diary could not be read')).toBeVisible();
    await button(page, 'Erase this diary instead').click();
    await button(sheet(page), 'Erase').click();
    await expect(shown(page, 'person')).toHaveText(/Léa\s*45\.0\sg today/);
  });
  expect(await account.mealTotals()).toEqual([45]);
});
