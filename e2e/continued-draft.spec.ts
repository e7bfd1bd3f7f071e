import { button, choosePerson, option, saveMeal, shown, typeLine } from './support/app';
import { cutOffServer, openLea, returnToApp, seedAccount } from './support/devices';
import { expect, test } from './support/fixtures';

test('a lunch continued on one phone and replaced by a dinner on the other makes two meals', async ({
  page: anna,
  server,
  member,
  newDevice,
}) => {
  const { mealTotals } = await seedAccount(server, member);
  const [ben] = await Promise.all([newDevice(member), openLea(anna, member)]);
  await choosePerson(ben, 'Léa');
  await option(anna, 'Lunch').click();
  await typeLine(anna, '45 g carbs');
  await expect(async () => {
    await Promise.all([returnToApp(anna), returnToApp(ben)]);
    await expect(button(ben, 'Continue here')).toBeVisible({ timeout: 500 });
  }).toPass();
  const reconnect = await cutOffServer(anna);
  await button(ben, 'Continue here').click();
  await saveMeal(ben);
  await expect.poll(mealTotals).toEqual([45]);

  await option(anna, 'Dinner').click();
  await typeLine(anna, '80 g carbs');
  await saveMeal(anna);
  await reconnect();
  await expect(shown(anna, 'meal')).toHaveCount(2);
  // The dose is for this figure, though the lunch now has the id that the dinner was saved under.
  await expect(shown(anna, 'saved')).toContainText('80');
  await expect.poll(mealTotals).toEqual([45, 80]);
  await expect(button(anna, 'Review')).toBeHidden();
});
