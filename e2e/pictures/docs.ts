// `npm run pictures` writes the pictures that the README and the family guide show.
import type { Page } from '@playwright/test';
import { tour } from '../support/tour';
import { settle } from '../support/tour-looks';

const STOPS = ['meal', 'search', 'amount', 'meal-line', 'diary', 'trends', 'scan'];

async function shoot(page: Page, name: string) {
  await settle(page);
  await page.screenshot({ path: `docs/pictures/${name}.png` });
}

tour(
  'English',
  'en',
  async (name, page) => {
    if (STOPS.includes(name)) await shoot(page, name);
  },
  ['building a meal', 'reading the diary', 'keeping foods'],
);

tour(
  'French',
  'fr',
  async (name, page) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    if (name === 'meal') await shoot(page, 'meal-fr-dark');
  },
  ['building a meal'],
);
