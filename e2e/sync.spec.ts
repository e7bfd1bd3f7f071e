import { directItem } from '@carb-diary/core/counting/items';
import { localDay } from '@carb-diary/core/records/days';
import { SYNC_LIMITS } from '@carb-diary/core/sync/messages';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { entryOf, save, sync } from '@carb-diary/server/test/diary-client';
import type { Page } from '@playwright/test';
import {
  button,
  choosePerson,
  field,
  logMeal,
  openMeal,
  openTab,
  saveMeal,
  sheet,
  shown,
  typeLine,
} from './support/app';
import { cutOffServer, openLea, returnToApp, seedAccount, text } from './support/devices';
import { expect, test } from './support/fixtures';
import { createFood } from './support/food-form';

const SYNC = '**/api/sync';

async function addToMeal(page: Page, grams: number) {
  await openMeal(page, '40.0');
  await typeLine(page, `${grams} g carbs`);
  await saveMeal(page);
}

test('two phones share a diary, and when both edit a meal the later wins and both offer the other', async ({
  page: anna,
  server,
  member,
  newDevice,
}) => {
  await seedAccount(server, member);
  const [ben] = await Promise.all([newDevice(member), openLea(anna, member)]);
  await choosePerson(ben, 'Léa');
  await openTab(ben, 'Diary');

  await openTab(anna, 'Settings');
  await button(anna, /^Device name/).click();
  await field(anna, 'Device name').fill('Anna’s phone');
  await button(sheet(anna), 'Save').click();
  await logMeal(anna, '40 g carbs');
  await expect(shown(ben, 'meal')).toContainText('Anna’s phone');
  await expect(shown(ben, 'sync-status')).toHaveText(/^Synced at \d\d:\d\d$/);

  const reconnects = [await cutOffServer(anna), await cutOffServer(ben)];
  await addToMeal(anna, 15);
  await addToMeal(ben, 10);
  for (const reconnect of reconnects) await reconnect();
  for (const page of [ben, anna, ben]) {
    await returnToApp(page);
    await expect(shown(page, 'meal')).not.toContainText('Pending');
  }
  for (const page of [anna, ben]) {
    await expect(shown(page, 'meal')).toContainText('Changed on another device');
    await expect(shown(page, 'meal-carbs')).toHaveText(/^50\.0/);
    await button(page, 'Review').click();
    await expect(shown(page, 'version')).toHaveText([/In use.*50\.0/, /55\.0/]);
  }

  await button(shown(anna, 'version').filter({ hasText: 'On this device' }), 'Keep this version').click();
  for (const page of [anna, ben]) {
    await expect(text(page, 'Nothing is waiting to be sent')).toBeVisible();
    await button(page, 'Back').click();
    await expect(shown(page, 'meal-carbs')).toHaveText(/^55\.0/);
  }
});

test('a meal is stored once when Save is tapped twice, two replies are lost and the app is killed', async ({
  page,
  server,
  member,
}) => {
  const account = await seedAccount(server, member);
  await openLea(page, member);
  let lost = 0;
  await page.route(SYNC, async (route) => {
    if (!route.request().postData()?.includes('"kind":"meal"') || lost >= 2) return route.continue();
    await route.fetch();
    lost += 1;
    await route.abort();
  });

  await typeLine(page, '45 g carbs');
  await button(page, /^Save to diary/).dblclick();
  await expect.poll(() => lost).toBe(2);
  await page.goto('/diary');
  await expect(shown(page, 'sync-status')).toHaveText(/^Synced/);
  await expect(shown(page, 'meal')).not.toContainText('Pending');
  await expect(shown(page, 'meal')).toHaveCount(1);
  expect(await account.mealTotals()).toEqual([45]);
});

test('a first sync shows progress, never a partial total, and resumes after a restart', async ({
  page,
  server,
  member,
}) => {
  const { device } = await seedAccount(server, member);
  const day = localDay(new Date());
  const meal = (id: string, mealDay?: string) =>
    sampleMeal({ id, items: [directItem('item', 10)], ...(mealDay && { day: mealDay }) });
  await save(device, meal('oldest', day));
  for (let start = 0; start < SYNC_LIMITS.pullRecords; start += 100) {
    await save(device, ...Array.from({ length: 100 }, (_, index) => meal(`old-${start + index}`)));
  }
  await save(device, meal('newest', day));

  let requests = 0;
  await page.route(SYNC, (route) => (requests++ === 0 ? route.continue() : route.abort()));
  await openLea(page, member);
  await page.goto('/diary');
  await expect(page.getByRole('progressbar', { name: 'Fetching your diary' })).toBeVisible();
  await expect(shown(page, 'meal')).toHaveCount(1);
  await expect(shown(page, 'day-total')).toHaveText(/^–/);

  await page.unroute(SYNC);
  await returnToApp(page);
  await expect(shown(page, 'day-total')).toHaveText(/^20\.0/);
  await expect(text(page, 'Fetching your diary')).toBeHidden();
});

test('a meal that the server will not take stays on the device until it is settled', async ({
  page,
  server,
  member,
}) => {
  const account = await seedAccount(server, member, samplePerson({ id: 'tom', name: 'Tom' }));
  await openLea(page, member);

  await test.step('the app is too old', async () => {
    await page.route(SYNC, (route) => route.fulfill({ status: 426, json: { error: 'update-required' } }));
    await logMeal(page, '45 g carbs');
    await expect(text(page, 'Update required')).toBeVisible();
    await expect(shown(page, 'meal')).toContainText('Pending');
    await createFood(page, { name: 'Jam', carbs: '60' });
    await expect(text(page, 'Pending')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Diary');
    await page.unroute(SYNC);
  });

  await test.step('the meal is refused', async () => {
    await page.route(SYNC, (route) => {
      const body = route.request().postData() ?? '';
      return route.continue({ postData: body.replace('"totalCarbs":45', '"totalCarbs":-1') });
    });
    await returnToApp(page);
    await expect(shown(page, 'meal')).toContainText('Refused by the server');
    await button(page, 'Review').click();
    await expect(text(page, /^The server could not read this/)).toBeVisible();
    await page.unroute(SYNC);
    await button(page, 'Try again').click();
    await expect.poll(account.mealTotals).toEqual([45]);
    await button(page, 'Back').click();
  });

  await test.step('its person was deleted on another device', async () => {
    const reconnect = await cutOffServer(page);
    await logMeal(page, '30 g carbs');
    const deletion = { writer: 'phone', counter: 2, updatedAt: new Date().toISOString(), record: null };
    await sync(account.device, {
      changes: [{ ...entryOf(samplePerson()), seen: { phone: 2 }, versions: [deletion] }],
    });
    await reconnect();
    await expect(text(page, '1 unsent meal belongs to a deleted person.')).toBeVisible();
    await button(page, 'Review').click();
    await button(page, 'Move to Tom').click();
    await expect.poll(account.mealTotals).toEqual([30]);
  });
});
