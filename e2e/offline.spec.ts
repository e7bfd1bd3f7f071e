import { webApp } from '@carb-diary/server/home/web-app';
import { serve } from '@hono/node-server';
import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { button, field, logMeal, openTab, shown, startWithPerson, typeLine } from './support/app';
import { openLea, returnToApp, seedAccount, waitUntilInstalled } from './support/devices';
import { expect, test } from './support/fixtures';
import { startOnDevice } from './support/session';

test.use({ serviceWorkers: 'allow' });

/** From the next load on, notes every day total that the page draws, however briefly. */
async function recordDayTotals(page: Page) {
  const totals = new Set<string>();
  await page.exposeFunction('noteTotal', (total: string) => totals.add(total));
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const total = document.querySelector('[data-testid="day-total"]');
      if (total) window.noteTotal(total.textContent.split(/\s/)[0]);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  return totals;
}

test.describe(() => {
  test.use({ ownServer: {} });

  test('acceptance 10: a meal saved offline is pending, survives a reload, and syncs on reconnecting', async ({
    page,
    context,
    server,
    member,
  }) => {
    const account = await seedAccount(server, member);
    await openLea(page, member);
    await waitUntilInstalled(page);
    await context.setOffline(true);
    await server.stop();

    await page.reload();
    await logMeal(page, '45 g carbs');
    const totals = await recordDayTotals(page);
    await expect(page).toHaveURL(/\/diary$/);
    await page.reload();
    await expect(shown(page, 'meal')).toContainText('Pending');
    await expect(shown(page, 'day-total')).toHaveText(/^45\.0/);
    await expect(shown(page, 'sync-status')).toContainText('No connection');
    await expect(page).toHaveURL(/\/diary$/);
    expect([...totals].filter((total) => total !== '–')).toEqual(['45.0']);

    await openTab(page, 'Foods');
    await page.getByRole('searchbox').fill('banana');
    await expect(shown(page, 'food').first()).toContainText('Banana');
    await openTab(page, 'Diary');

    await server.start();
    await context.setOffline(false);
    await expect(shown(page, 'meal')).not.toContainText('Pending');
    expect(await account.mealTotals()).toEqual([45]);
  });

  test('a meal is still there after the browser and the server restart', async ({
    playwright,
    launchOptions,
    server,
    member,
    newDevice,
  }, testInfo) => {
    const account = await seedAccount(server, member);
    const launch = () =>
      playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...launchOptions,
        baseURL: server.url,
      });
    const before = await launch();
    const page = await before.newPage();
    await openLea(page, member);
    await logMeal(page, '45 g carbs');
    await expect.poll(account.mealTotals).toEqual([45]);
    await waitUntilInstalled(page);
    const devTools = await before.newCDPSession(page);
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
    await before.close();
    await server.stop();

    const after = await launch();
    const reopened = await after.newPage();
    await reopened.goto('/diary');
    await expect(shown(reopened, 'day-total')).toHaveText(/^45\.0/);
    await expect(shown(reopened, 'sync-status')).toContainText('Server out of reach');
    await after.close();

    await server.start();
    await expect(shown(await newDevice(member), 'person')).toHaveText(/Léa\s*45\.0\sg today/);
  });
});

test('a new version waits for its turn, and the meal in progress comes through', async ({
  browser,
}, testInfo) => {
  const root = testInfo.outputPath('web');
  cpSync('dist/web', root, { recursive: true, filter: (file) => !file.endsWith('.br') });
  const edit = (name: string, pattern: RegExp, replacement: string) =>
    writeFileSync(join(root, name), readFileSync(join(root, name), 'utf8').replace(pattern, replacement));
  const release = (version: string) => {
    edit('index.html', /<body.*?>/, `<body data-version="${version}">`);
    edit('service-worker.js', /(?<="index\.html",revision:")\w+/, version);
  };
  const host = serve({ fetch: webApp(root).fetch, port: 0, hostname: '127.0.0.1' });
  await once(host, 'listening');
  const context = await browser.newContext({
    baseURL: `http://127.0.0.1:${(host.address() as AddressInfo).port}`,
  });
  const page = await context.newPage();
  try {
    await startOnDevice(page);
    await startWithPerson(page);
    await logMeal(page, '45 g carbs');
    await openTab(page, 'Meal');
    await typeLine(page, '12 g carbs');
    await openTab(page, 'Diary');
    await waitUntilInstalled(page);

    const devTools = await context.newCDPSession(page);
    await devTools.send('ServiceWorker.enable');
    for (const [version, update] of [
      ['second', () => button(page, 'Update now').click()],
      ['third', () => page.reload()],
    ] as const) {
      release(version);
      await returnToApp(page);
      await expect(button(page, 'Update now')).toBeVisible();
      await expect(page.locator('body')).not.toHaveAttribute('data-version', version);
      // The new version takes over once the old worker is idle, which Chromium can be minutes in noticing.
      // The app then opens on the old one, and takes the new one at the next go.
      let goes = 0;
      await expect(async () => {
        if (goes++ > 0) await devTools.send('ServiceWorker.stopAllWorkers');
        if ((await page.locator('body').getAttribute('data-version')) !== version) await update();
        await expect(page.locator('body')).toHaveAttribute('data-version', version, { timeout: 10_000 });
      }).toPass();
      await openTab(page, 'Diary');
      await expect(shown(page, 'day-total')).toHaveText(/^45\.0/);
    }
    await openTab(page, 'Meal');
    await expect(field(page, 'Type a meal')).toHaveValue('12 g carbs');
  } finally {
    await context.close();
    host.close();
  }
});

test('a page that is not served securely says so, and asks for nothing', async ({ browser }) => {
  // As the browser's proxy, it answers for any name.
  const host = serve({ fetch: webApp('dist/web').fetch, port: 0, hostname: '127.0.0.1' });
  await once(host, 'listening');
  const page = await browser.newPage({
    proxy: { server: `http://127.0.0.1:${(host.address() as AddressInfo).port}` },
  });
  try {
    await page.goto('http://diary.test/');
    await expect(page.getByText('This address is not secure')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  } finally {
    await page.close();
    host.close();
  }
});
