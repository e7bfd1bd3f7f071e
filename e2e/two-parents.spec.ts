import { momentOf } from '@carb-diary/core/records/days';
import { NO_TARGETS } from '@carb-diary/core/records/person';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { save } from '@carb-diary/server/test/diary-client';
import { button, field, logMeal, openTab, option, sheet, shown } from './support/app';
import { cutOffServer, openLea, returnToApp, seedAccount, text } from './support/devices';
import { expect, signIn, test } from './support/fixtures';

const YEAR_MS = 365 * 86_400_000;

test('the picker keeps syncing, asks about a name in use, merges, and deletes only with proof', async ({
  page,
  server,
  member,
}) => {
  const { device } = await seedAccount(server, member, samplePerson({ id: 'tom', name: 'Tom' }));
  await signIn(page, member);
  await expect(shown(page, 'person')).toHaveCount(2);

  const twin = samplePerson({
    id: 'twin',
    name: 'Lea',
    targets: { ...NO_TARGETS, lunch: 33 },
    fibreInCarbs: true,
  });
  const meal = sampleMeal({ personId: 'twin', ...momentOf(new Date()) });
  await save(device, twin, meal);
  await expect(text(page, 'Two persons are called Lea')).toBeVisible();
  await button(page, 'Merge').click();
  await expect(button(sheet(page), 'Merge')).toBeDisabled();
  await option(sheet(page), 'Fibre excluded').click();
  await button(sheet(page), 'Merge').click();
  await expect(shown(page, 'person')).toHaveText([new RegExp(`Léa\\s*${meal.totalCarbs}`), /Tom/]);

  await button(page, 'Add a person').click();
  await field(page, 'Name').fill('léa');
  await field(page, 'Lunch').fill('44');
  await option(page, 'Fibre excluded').click();
  await button(page, 'Save').click();
  await expect(text(page, 'There is already a person called Léa')).toBeVisible();
  await option(sheet(page), /^33\sg$/).click();
  await button(sheet(page), 'It is the same person').click();
  await expect(shown(page, 'person')).toHaveCount(2);

  const mend = await cutOffServer(page);
  await button(page, 'Edit Tom').click();
  await button(page, 'Delete this person').click();
  await expect(field(sheet(page), 'Type “Tom” to confirm')).toBeVisible();
  await expect(button(sheet(page), 'Delete')).toBeDisabled();
  await button(sheet(page), 'Cancel').click();
  await mend();
  await button(page, 'Delete this person').click();
  await button(sheet(page), 'Delete').click();
  await expect(shown(page, 'person')).toHaveCount(1);
});

test('a clock set a year ahead is pointed out, and its meal is found and re-dated', async ({
  page,
  server,
  member,
}) => {
  await seedAccount(server, member);
  await openLea(page, member);
  const warning = text(page, 'Check this device’s date and time');
  await page.clock.setSystemTime(Date.now() + YEAR_MS);
  await returnToApp(page);
  await expect(warning).toBeVisible();
  await logMeal(page, '45 g carbs');
  await expect(text(page, '1 meal was saved while the clock was wrong')).toBeVisible();

  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await openTab(page, 'Diary');
  await expect(warning).toBeHidden();
  await button(page, /^A meal is dated in the future/).click();
  await expect(shown(page, 'meal')).toContainText('45');
  await button(page, 'Re-date').click();
  await expect(shown(page, 'meal')).toHaveCount(0);
  await button(page, /, Choose a day$/).click();
  await button(sheet(page), 'Oldest meal').click();
  await expect(shown(page, 'meal')).toContainText('45');
  await expect(button(page, /^A meal is dated in the future/)).toBeHidden();
});

test('an emptied device says that its copy was lost, and since when', async ({ page, server, member }) => {
  await seedAccount(server, member);
  await openLea(page, member);
  const notice = text(page, 'This device’s copy of the diary was lost');
  await page.goto('/api/health');
  // Retried, since the page that has just been left holds the files for a moment.
  await expect(() =>
    page.evaluate(async () => {
      await (await navigator.storage.getDirectory()).removeEntry('expo-sqlite', { recursive: true });
    }),
  ).toPass();
  await page.goto('/');
  await expect(notice).toBeVisible();
  await expect(text(page, /It last synced (on .* )?at \d/)).toBeVisible();
  await button(page, 'Got it').click();
  await page.reload();
  await expect(button(page, 'Léa, switch person')).toBeVisible();
  await expect(notice).toBeHidden();
});
