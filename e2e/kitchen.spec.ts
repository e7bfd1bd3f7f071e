import { momentOf } from '@carb-diary/core/records/days';
import { sampleMeal } from '@carb-diary/samples/records';
import { save } from '@carb-diary/server/test/diary-client';
import {
  button,
  choosePerson,
  field,
  openTab,
  option,
  pickFood,
  sheet,
  shown,
  typeLine,
} from './support/app';
import { cutOffServer, seedAccount } from './support/devices';
import { expect, signIn, test } from './support/fixtures';

test('a parent sees what the other has just logged, and is told before logging it again', async ({
  page,
  server,
  member,
}) => {
  const { device } = await seedAccount(server, member);
  await signIn(page, member);
  await expect(shown(page, 'person')).toHaveCount(1);
  const fromDad = { ...momentOf(new Date()), deviceId: 'dad', deviceName: 'Dad’s phone' };
  const breakfast = sampleMeal({ ...fromDad, id: 'breakfast', type: 'breakfast' });
  await save(device, breakfast);
  await expect(shown(page, 'last-meal')).toHaveText(
    new RegExp(`Breakfast\\s· ${breakfast.totalCarbs}.*(just now|min ago)\\s· Dad’s phone`),
  );

  await choosePerson(page, 'Léa');
  await save(device, sampleMeal({ ...fromDad, id: 'hypo', hypo: true }));
  await expect(shown(page, 'last-hypo')).toContainText('Dad’s phone');
  await expect(shown(page, 'last-meal')).toContainText('Breakfast');
  await option(page, 'Breakfast').click();
  await typeLine(page, '30 g carbs');
  await expect(shown(page, 'already-logged')).toContainText('Dad’s phone');
  await expect(shown(page, 'meal-dock')).toContainText('A breakfast is already logged');
  await option(page, 'Lunch').click();
  await expect(shown(page, 'meal-dock')).not.toContainText('already logged');

  await cutOffServer(page);
  await openTab(page, 'Diary');
  await openTab(page, 'Meal');
  await expect(shown(page, 'may-be-behind')).toContainText('Meals from other devices may be missing');
});

test('a child gets a child’s servings, and foods are weighed on one plate and in a dish', async ({
  page,
  server,
  member,
}) => {
  await seedAccount(server, member);
  await signIn(page, member);
  await button(page, 'Edit Léa').click();
  await field(page, 'Year of birth').fill(String(new Date().getFullYear() - 4));
  await button(page, 'Save').click();
  await choosePerson(page, 'Léa');
  await typeLine(page, 'a bowl of vegetable soup');
  await expect(shown(page, 'item')).toContainText(/bowl · ~130\sg/);
  await typeLine(page, '');

  await pickFood(page, 'Rice, white, cooked');
  await expect(option(sheet(page), /^serving · ~120\sg$/)).toBeVisible();
  await page.keyboard.type('412');
  await button(sheet(page), 'Keys for sums').click();
  await button(sheet(page), 'Minus').click();
  await page.keyboard.type('280');
  await expect(field(sheet(page), 'Amount')).toHaveValue('412−280');
  await button(sheet(page), 'Add').click();
  await expect(shown(page, 'item')).toContainText(/132\sg/);

  await pickFood(page, 'Green beans, cooked');
  await button(sheet(page), 'The scale now reads…').click();
  await expect(field(sheet(page), 'Before this food, it read')).toHaveValue('132');
  await page.keyboard.type('100');
  await button(sheet(page), 'Add').click();
  await expect(sheet(page)).toContainText(/It must read more than 132\sg/);
  await field(sheet(page), 'The scale now reads').fill('200');
  await button(sheet(page), 'Add').click();
  await expect(shown(page, 'item').last()).toContainText(/68\sg/);

  for (const isRemembered of [false, true]) {
    await page.goto('/recipe/new');
    await button(page, 'Weigh it in its dish').click();
    await field(sheet(page), 'Weight with the food in it').fill('2590');
    if (!isRemembered) {
      await field(sheet(page), 'Weight when empty').fill('1240');
      await field(sheet(page), 'Name of the dish').fill('Blue pot');
    }
    await button(sheet(page), /^Use 1350\sg$/).click();
    await expect(field(page, 'Cooked weight')).toHaveValue('1350');
  }
});
