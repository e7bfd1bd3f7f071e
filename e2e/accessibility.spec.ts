import AxeBuilder from '@axe-core/playwright';
import { expect } from './support/fixtures';
import { test } from './support/scanning';
import { tour } from './support/tour';
import { overflowing, settle } from './support/tour-looks';

// The hardest case: the longer language on the smallest phone.
test.use({ viewport: { width: 320, height: 568 } });

tour('axe finds nothing in either theme, and nothing overflows', 'fr', async (name, page) => {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    // The app has no frames, so axe need not open a page of its own to gather their results.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await axe.analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await overflowing(page), `${name} overflows`).toEqual([]);
});
