import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from './support/fixtures';
import { test } from './support/scanning';
import { tour } from './support/tour';
import { brokenWords, overflowing, settle, withLargeText } from './support/tour-looks';

async function violations(page: Page) {
  // Loading axe takes longer than running it, so each document gets it once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // The app has no frames, so axe need not open a page of its own to gather their results.
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
  const results = await axe.analyze();
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// The hardest case: the longer language on the smallest phone.
test.use({ viewport: { width: 320, height: 568 } });

tour(
  'axe finds nothing in either theme, and nothing overflows or breaks a word at 200%',
  'fr',
  async (name, page) => {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      expect.soft(await violations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
    expect.soft(await overflowing(page), `${name} overflows`).toEqual([]);
    await withLargeText(page, async () => {
      const faults = [...(await overflowing(page)), ...(await brokenWords(page))];
      expect.soft(faults, `${name}, with large text`).toEqual([]);
    });
  },
);
