import { offNutrition } from '@carb-diary/foods/lookup/test/off-nutrition';
import { button, openTab, shown, startWithPerson } from './support/app';
import { expect } from './support/fixtures';
import { carbsField } from './support/food-form';
import { test } from './support/scanning';

const CODE = '3017620422003';

test('a product is searched for online, on a tap, and opens the form that a scan opens', async ({
  memberPage: page,
  context,
  services,
}) => {
  await startWithPerson(page);
  services.searches.set('spread', (response) => response.destroy());
  services.off.set(CODE, { product_name: 'Spread', nutrition: offNutrition({ carbohydrates: 57 }) });
  await openTab(page, 'Foods');
  await page.getByRole('searchbox').fill('spread');
  expect(services.requests).toEqual([]);
  await button(page, 'Search products online').click();
  await expect(page.getByText('out of reach')).toBeVisible();
  await context.setOffline(true);
  await button(page, /^Search$/).click();
  await expect(page.getByText('needs a connection')).toBeVisible();
  await context.setOffline(false);

  services.searches.set('spread', (response) => response.writeHead(429, { 'Retry-After': '0' }).end());
  await button(page, /^Search$/).click();
  await expect(page.getByText('Try again in a minute')).toBeVisible();

  await page.getByRole('searchbox').fill('zorblat');
  await button(page, /^Search$/).click();
  await expect(page.getByText('No product found')).toBeVisible();
  await expect(button(page, 'Type the label instead')).toBeVisible();

  await page.getByRole('searchbox').fill('spread');
  services.searches.set('spread', [
    { code: CODE, product_name: 'Spread', brands: 'Sample', quantity: '400 g' },
  ]);
  await button(page, /^Search$/).click();
  await shown(page, 'products').getByText('Sample · 400 g').click();
  await expect(carbsField(page)).toHaveValue('57');
  await expect(shown(page, 'lookup')).toContainText('Open Food Facts');
});
