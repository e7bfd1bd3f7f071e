import { sampleFood, sampleNutrition, samplePerson } from '@carb-diary/samples/records';
import { save } from '@carb-diary/server/test/diary-client';
import type { Locator, Page } from '@playwright/test';
import { button, field, option, sheet, shown } from './support/app';
import { expect, signIn, test } from './support/fixtures';
import { brokenWords, overflowing, setTextSize, settle } from './support/tour-looks';

// The smallest phone, in the longer language, with large text or a long name, and the keyboard up.

const PHONE = { width: 320, height: 568 };
const ABOVE_KEYBOARD = { width: 320, height: Math.round(PHONE.height * 0.55) };
const NAME = 'Camille';
const FOOD = 'Zébulon bio croustillant au chocolat noir, aux noisettes et au quinoa très soufflé';

test.use({ viewport: PHONE, locale: 'fr-FR' });

/** A browser's window shrinks by the height of its keyboard. */
async function resize(page: Page, size: typeof PHONE) {
  await page.setViewportSize(size);
  await settle(page);
}

/** Each is whole on the screen, with no scrolling, and no text around them is broken. */
async function expectInSight(page: Page, ...parts: Locator[]) {
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.99 });
  expect(await brokenWords(page)).toEqual([]);
  expect(await overflowing(page)).toEqual([]);
}

const isCut = (text: Locator) =>
  text.evaluate((box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 1);

for (const percent of [100, 150, 200]) {
  test(`a food is found, weighed, questioned and saved in sight, at ${percent}%`, async ({
    page,
    server,
    member,
  }) => {
    const food = sampleFood({
      name: FOOD,
      nutrition: sampleNutrition({ carbs: 64 }),
      portions: [{ id: 'bowl', label: 'bol', size: 45 }],
    });
    await save(await server.client.signIn(member), samplePerson({ name: NAME }), food);
    await signIn(page, member);
    await shown(page, 'person').getByRole('button').first().click();
    await setTextSize(page, percent);
    // The text really is larger, or the rest would prove nothing.
    const tabLabel = page.getByRole('tab').getByText('Repas');
    await expect(tabLabel).toHaveCSS('font-size', percent === 100 ? '13px' : '16.9px');
    await expectInSight(page, shown(page, 'person-name'));
    expect(await isCut(shown(page, 'person-name'))).toBe(false);

    await button(page, 'Ajouter un aliment').click();
    await page.getByRole('searchbox').fill('zébulon');
    await resize(page, ABOVE_KEYBOARD);
    const result = shown(page, 'food').filter({ hasText: FOOD });
    const heading = page.getByRole('heading', { name: NAME }).last();
    await expect(result.getByText(FOOD)).toBeInViewport({ ratio: 0.7 });
    await expectInSight(page, page.getByRole('searchbox'), heading, result.getByText('64,0'));
    expect(await isCut(heading)).toBe(false);

    await result.click();
    const amount = field(sheet(page), 'Quantité');
    const figure = shown(page, 'amount-readout');
    const always = [amount, figure, sheet(page).getByText(NAME)];
    await amount.fill('3000');
    await expect(figure).toContainText(/1\s?920,0/);
    await expectInSight(
      page,
      ...always,
      button(sheet(page), 'Ajouter'),
      button(sheet(page), 'Ajouter et continuer'),
    );
    await amount.press('Enter');
    const answers = [button(sheet(page), /^Oui, /), button(sheet(page), 'Modifier')];
    await expectInSight(page, ...always, sheet(page).getByRole('alert'), ...answers);
    await amount.fill('200');
    await amount.press('Enter');
    await resize(page, PHONE);

    await shown(page, 'item').click();
    await expectInSight(page, ...always);
    await option(sheet(page), 'Moitié').click();
    const left = field(sheet(page), 'Ou la quantité restante');
    await left.fill('0');
    await resize(page, ABOVE_KEYBOARD);
    await expectInSight(page, left, figure, button(sheet(page), 'Terminé'));
    await left.press('Enter');
    await resize(page, PHONE);

    await button(page, /^Enregistrer/).click();
    await expect(shown(page, 'saved-total')).toHaveText(/^128,0\sg$/);
    await expectInSight(page, shown(page, 'saved'), shown(page, 'saved-total'), shown(page, 'person-name'));
  });
}
