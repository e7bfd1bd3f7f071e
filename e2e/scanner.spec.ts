import { offNutrition } from '@carb-diary/foods/lookup/test/off-nutrition';
import type { Page } from '@playwright/test';
import { button, enterAmount, field, openTab, option, sheet, shown, startWithPerson } from './support/app';
import { barsOf } from './support/fake-camera';
import { expect } from './support/fixtures';
import { carbsField, createFood, saveFood } from './support/food-form';
import { test } from './support/scanning';

const CODE = '3017620422003';
const SPREAD = {
  product_name: 'Hazelnut spread',
  brands: 'Sample',
  quantity: '400 g',
  serving_size: '15 g',
  nutrition: offNutrition({ carbohydrates: 57, sugars: 56, 'energy-kj': 2252 }),
};

const scan = (page: Page) => button(page, 'Scan').click();
const back = (page: Page) => button(page, 'Back').click();

async function typeBarcode(page: Page, digits: string) {
  await field(page, 'Or type its digits').fill(digits);
  await button(page, 'Look up').click();
}

test.beforeEach(({ memberPage }) => startWithPerson(memberPage));

test.describe('without the camera', () => {
  test.use({ permissions: [] });

  test('acceptance 11: with the camera denied, Scan shows the explanation and the settings button', async ({
    page,
  }) => {
    await scan(page);
    await expect(page.getByText('The camera is not allowed')).toBeVisible();
    await button(page, 'Open settings').click();
    await expect(sheet(page)).toContainText('set Camera to Allow');
    await page.context().grantPermissions(['camera']);
    await button(page, 'Try again').click();
    await expect(button(page, 'Turn the torch on')).toBeVisible();
  });
});

test('acceptance 12: an unknown barcode opens the food form with the barcode filled in', async ({
  page,
  camera,
  services,
}) => {
  camera.show(barsOf(CODE));
  await openTab(page, 'Foods');
  await scan(page);
  await expect(field(page, 'Barcode')).toHaveValue(CODE);
  await expect(shown(page, 'lookup')).toContainText('No product was found');
  expect(services.requests.map(({ service }) => service)).toEqual(['off', 'upcitemdb']);
  expect(page.url()).not.toContain(CODE);
  // One scan opened one screen.
  await back(page);
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a misread check digit is passed over, and the next good barcode is taken', async ({ page, camera }) => {
  // The decoder checks an EAN by itself, but hands an ITF over as it reads it.
  const misread = barsOf('03017620422004', 'interleaved2of5');
  camera.show(...Array<number[]>(20).fill(misread), ...Array<number[]>(20).fill(barsOf(CODE)));
  await scan(page);
  await expect(field(page, 'Barcode')).toHaveValue(CODE);
});

test('another barcode replaces what a lookup filled, and on a saved food it asks', async ({
  page,
  services,
}) => {
  const cola = '5449000000996';
  services.off.set(CODE, SPREAD);
  services.off.set(cola, { product_name: 'Cola', nutrition: offNutrition({ carbohydrates: 10.6 }) });
  await openTab(page, 'Foods');
  await scan(page);
  await typeBarcode(page, CODE);
  await expect(carbsField(page)).toHaveValue('57');
  await field(page, 'Barcode').fill(cola);
  await expect(field(page, 'Name')).toHaveValue('Cola');
  await expect(carbsField(page)).toHaveValue('10.6');
  await expect(field(page, 'Brand')).toHaveValue('');
  await saveFood(page);

  await button(page, 'Edit').click();
  await field(page, 'Barcode').fill(CODE);
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Is this the same product?');
});

test('a product is saved in one tap, and its correction is what the next scan finds', async ({
  page,
  camera,
  services,
}) => {
  services.off.set(CODE, SPREAD);
  camera.show(barsOf(CODE));
  await scan(page);
  await expect(shown(page, 'lookup')).toContainText(
    /Open Food Facts.*Check the carbohydrate against the label/,
  );
  await expect(field(page, 'Energy')).toHaveValue('538');
  await expect(field(page, 'Fibre')).toHaveValue('');
  await button(page, 'Save and add to meal').click();
  await enterAmount(page, '2', /^serving/);
  await button(sheet(page), 'Add').click();
  await expect(shown(page, 'meal-total')).toHaveText('17.1 g');

  await openTab(page, 'Foods');
  await scan(page);
  await expect(page.getByRole('link', { name: 'See it on Open Food Facts' })).toBeVisible();
  await button(page, 'Edit').click();
  await saveFood(page, { carbs: '52', fields: { 'of which sugars': '' } });
  await page.goto('/');
  await scan(page);
  await expect(field(sheet(page), 'Amount')).toBeFocused();
  await page.keyboard.type('200');
  await expect(shown(page, 'amount-readout')).toContainText('104.0 g');
  expect(services.requests).toHaveLength(1);
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('offline, a food is found whatever the padding, and an unknown one says why', async ({
    page,
    context,
    camera,
  }) => {
    await createFood(page, { name: 'Crackers', carbs: '70', fields: { Barcode: '042563008123' } });
    await back(page);
    await createFood(page, { name: 'Gum', carbs: '90', fields: { Barcode: '042100005264' } });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.goto('/foods');

    for (const [bars, name] of [
      [barsOf('0042563008123'), 'Crackers'],
      [barsOf('04252614', 'upce'), 'Gum'],
      [barsOf('00042563008123', 'itf14'), 'Crackers'],
    ] as const) {
      camera.show(bars);
      await scan(page);
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await back(page);
    }
    camera.show(barsOf('96385074', 'ean8'));
    await scan(page);
    await expect(shown(page, 'lookup')).toContainText('needs a connection');
    await expect(field(page, 'Barcode')).toHaveValue('96385074');
  });
});

test('typed digits are checked, and a product with no carbohydrate cannot be saved as it is', async ({
  page,
  services,
}) => {
  services.upcitemdb.set(CODE, { ean: CODE, title: 'Hazelnut spread 400g', brand: 'Sample' });
  await scan(page);
  await typeBarcode(page, '3017620422004');
  await expect(page.getByRole('alert')).toHaveText('One digit is wrong: compare with the pack');
  await typeBarcode(page, '3 017620 422003');
  await expect(field(page, 'Name')).toHaveValue('Hazelnut spread 400g');
  await expect(field(page, 'Brand')).toHaveValue('Sample');
  await button(page, 'Save and add to meal').click();
  await expect(carbsField(page)).toHaveValue('');
  await expect(carbsField(page)).toBeFocused();
  await expect(page.getByText('Fill this in')).toBeVisible();
});

test('a failed lookup says why and can be repeated, and a found product is cached', async ({
  page,
  context,
  services,
}) => {
  services.off.set(CODE, (response) => response.writeHead(502).end('<html>Bad gateway</html>'));
  await scan(page);
  await typeBarcode(page, CODE);
  await expect(shown(page, 'lookup')).toContainText('not working at the moment');
  services.off.set(CODE, SPREAD);
  await button(page, 'Look up again').click();
  await expect(carbsField(page)).toHaveValue('57');
  await back(page);
  await button(sheet(page), 'Discard').click();

  await page.waitForFunction(() => Object.values(localStorage).some((text) => text.includes('Hazelnut')));
  await context.route('**/api/lookup', (route) => route.abort());
  await page.goto('/');
  await scan(page);
  await typeBarcode(page, CODE);
  await expect(carbsField(page)).toHaveValue('57');
});

test('a pack with a cooked weight gives no portion, and asks which state its figures describe', async ({
  page,
  services,
}) => {
  services.off.set(CODE, {
    product_name: 'Rice',
    serving_size: '60g uncooked - 180g cooked',
    countries_tags: ['en:canada'],
    nutrition: offNutrition({ carbohydrates: 28 }),
  });
  await openTab(page, 'Foods');
  await scan(page);
  await typeBarcode(page, CODE);
  await expect(shown(page, 'lookup')).toContainText('North American label');
  await expect(option(page, 'Fibre included')).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose one: it changes the count')).toBeVisible();
  await saveFood(page, { choose: ['Cooked'] });
  await expect(page.getByRole('heading', { name: 'Rice (weighed cooked)' })).toBeVisible();
  await expect(shown(page, 'portions')).toHaveCount(0);
});

test("the form's own scanner fills its blanks and keeps what was typed", async ({
  page,
  camera,
  services,
}) => {
  services.off.set(CODE, SPREAD);
  camera.show(barsOf(CODE));
  await openTab(page, 'Foods');
  await button(page, 'New personal food').click();
  await field(page, 'Name').fill('Our spread');
  await button(page, 'Scan a barcode').click();
  await expect(field(page, 'Brand')).toHaveValue('Sample');
  await saveFood(page);
  await expect(page.getByRole('heading', { name: 'Our spread' })).toBeVisible();
  await expect(shown(page, 'portions')).toContainText(/serving15\sg8\.6\sg.*whole pack400\sg228\.0\sg/);
});

test('an ingredient is scanned without losing the unsaved recipe', async ({ page, camera, services }) => {
  services.off.set(CODE, SPREAD);
  camera.show(barsOf(CODE));
  await openTab(page, 'Foods');
  await button(page, 'New personal food').click();
  await button(page, 'Home-made? Make a recipe').click();
  await field(page, 'Name').fill('Sunday cake');
  await button(page, 'Add an ingredient').click();
  await scan(page);
  await button(page, 'Save and add to recipe').click();
  await enterAmount(page, '200', 'g');
  await button(sheet(page), 'Add').click();
  await expect(shown(page, 'recipe-carbs')).toHaveText('114.0 g');
  await expect(field(page, 'Name')).toHaveValue('Sunday cake');
});
