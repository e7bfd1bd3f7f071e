import type { Locator, Page } from '@playwright/test';
import { button, field, option, sheet, shown } from './support/app';
import { openLea, seedAccount } from './support/devices';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });

const MOST_STOPS = 60;

/** What is wrong with the control that has the focus, if anything. */
function focusFault() {
  const control = document.activeElement!;
  // Past the last control, the focus goes to the browser's own.
  if (control === document.body) return null;
  if (control.closest('[aria-hidden="true"]')) return `Hidden: ${control.outerHTML}`;
  // Browsers mark the parts of these themselves.
  if (control.matches('[type=date], [type=time]')) return null;
  const { outlineStyle, outlineWidth } = getComputedStyle(control);
  const ringed = outlineStyle !== 'none' && outlineWidth !== '0px';
  const boxed = control.matches('input') && getComputedStyle(control.parentElement!).boxShadow !== 'none';
  return ringed || boxed ? null : `Not marked: ${control.outerHTML}`;
}

/** Presses Tab until `target` has the focus, which must show on every control on the way. */
async function tabTo(page: Page, target: Locator) {
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    await page.keyboard.press('Tab');
    await expect.poll(() => page.evaluate(focusFault)).toBeNull();
    if (await target.evaluate((element) => element === document.activeElement)) return;
  }
  throw new Error(`Tab never reaches ${target}`);
}

test('a meal is logged by keyboard alone, and its total is announced', async ({ page, server, member }) => {
  await seedAccount(server, member);
  await openLea(page, member);
  const { keyboard } = page;
  const tab = (name: string) => page.getByRole('tab', { name });

  await test.step('a group of radios is one stop, and the arrows choose in it', async () => {
    const chosen = page.getByRole('radio', { checked: true });
    await tabTo(page, chosen);
    for (let step = 0; step < 4 && (await chosen.textContent()) !== 'Dinner'; step++) {
      await keyboard.press('ArrowLeft');
    }
    await keyboard.press('ArrowRight');
    await expect(option(page, 'Breakfast')).toBeChecked();
    await expect(option(page, 'Breakfast')).toBeFocused();
    await keyboard.press('Tab');
    await expect(button(page, /^Date and time/)).toBeFocused();
  });

  await test.step('a sheet keeps the focus, and Escape gives it back', async () => {
    await keyboard.press('Space');
    await tabTo(page, button(sheet(page), 'Done'));
    await keyboard.press('Tab');
    await expect(button(sheet(page), 'Close')).toBeFocused();
    await keyboard.press('Escape');
    await expect(sheet(page)).toBeHidden();
    await expect(button(page, /^Date and time/)).toBeFocused();
  });

  await test.step('a food is found and weighed', async () => {
    await tabTo(page, button(page, 'Add food'));
    await keyboard.press('Enter');
    await expect(page.getByRole('searchbox')).toBeFocused();
    await keyboard.type('banana');
    await expect(shown(page, 'food').first()).toContainText('Banana');
    await tabTo(page, shown(page, 'food').first().getByRole('button'));
    await keyboard.press('Enter');
    await expect(field(sheet(page), 'Amount')).toBeFocused();
    await tabTo(page, option(sheet(page), 'g'));
    await keyboard.press('ArrowRight');
    await expect(option(sheet(page), 'g')).toBeChecked();
    await keyboard.press('Space');
    await expect(option(sheet(page), /^medium/)).toBeChecked();
    await expect(field(sheet(page), 'Amount')).toBeFocused();
    await keyboard.type('2');
    await keyboard.press('Enter');
    const liveTotal = page.locator('[aria-live=polite]').filter({ has: shown(page, 'meal-total') });
    await expect(liveTotal).toHaveText(/^47\.8\sg\s*of carb/);
  });

  await test.step('an item’s sheet gives the focus back to its row', async () => {
    const row = shown(page, 'item').getByRole('button');
    await tabTo(page, row);
    await keyboard.press('Enter');
    await expect(field(sheet(page), 'Amount')).toBeFocused();
    await keyboard.press('Escape');
    await expect(row).toBeFocused();
  });

  await tabTo(page, button(page, /^Save to diary/));
  await keyboard.press('Enter');
  await expect(page.getByRole('status').filter({ hasText: 'Breakfast' })).toContainText('47.8');

  await test.step('the chart gives its figures as text', async () => {
    const days = page.getByRole('group', { name: 'Carbohydrate over 7 days' }).getByRole('button');
    await expect(days).toHaveCount(7);
    await expect(days.first()).toHaveAccessibleName(/: Nothing logged$/);
    await expect(days.last()).toHaveAccessibleName(/: 47\.8\sg$/);
  });

  await test.step('the arrows change tab, and covered tabs take no focus', async () => {
    await tabTo(page, tab('Diary'));
    await keyboard.press('ArrowRight');
    await expect(tab('Settings')).toHaveAttribute('aria-selected', 'true');
    await tabTo(page, button(page, 'Sign out'));
    await tabTo(page, tab('Settings'));
  });
});
