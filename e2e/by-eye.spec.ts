import { button, field, pickFood, saveMeal, sheet, shown, startWithPerson } from './support/app';
import { expect, signIn, test } from './support/fixtures';

test.use({ viewport: { width: 360, height: 640 } });

test('a portion is judged by eye, counted as an estimate, and shown with its picture', async ({
  page,
  member,
}) => {
  await signIn(page, member);
  await startWithPerson(page);
  await pickFood(page, 'Rice, white, cooked');
  await field(sheet(page), 'Amount').fill('148');
  await button(sheet(page), 'Judge by eye').click();

  const slider = sheet(page).getByRole('slider', { name: 'Size of the portion' });
  const readout = shown(page, 'amount-readout');
  await expect(slider).toHaveAttribute('aria-valuetext', /^~150\sg$/);
  await expect(readout).toContainText(/portion by eye · ~150\sg/);
  await expect(shown(page, 'amount-drawing')).toContainText(/Plate 26\scm wide/);
  for (const part of [slider, readout, shown(page, 'amount-drawing'), button(sheet(page), 'Add')])
    await expect(part).toBeInViewport({ ratio: 0.99 });

  const before = await shown(page, 'amount-drawing').innerHTML();
  await slider.press('ArrowRight');
  await expect(readout).toContainText(/~160\sg/);
  expect(await shown(page, 'amount-drawing').innerHTML()).not.toBe(before);

  await button(sheet(page), 'Type an amount').click();
  await expect(field(sheet(page), 'Amount')).toHaveValue('148');
  await button(sheet(page), 'Judge by eye').click();
  await button(sheet(page), 'Larger').click();
  await button(sheet(page), 'Add').click();
  await expect(shown(page, 'item')).toContainText(/~160\sg/);
  await expect(shown(page, 'item').locator('img')).toBeVisible();
  await saveMeal(page);

  // Dry rice is not what is on the plate.
  await page.getByRole('tab', { name: 'Meal' }).click();
  await pickFood(page, 'Rice, white, dry');
  await expect(button(sheet(page), 'Judge by eye')).toBeHidden();
});
