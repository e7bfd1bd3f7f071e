import { startCloud } from '@carb-diary/server/cloud/test/test-cloud';
import { test as base, type Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { waitUntilSignedIn } from './support/fixtures';
import { continueAs } from './support/session';

const COMMAND = fileURLToPath(new URL('../dist/cli/main.js', import.meta.url));

type Cloud = Awaited<ReturnType<typeof startCloud>>;

/** Runs the built command with the cloud's settings as its whole environment. */
export function command({ environment }: Cloud, ...words: string[]) {
  return promisify(execFile)(process.execPath, [COMMAND, ...words], { env: environment });
}

/** From the sign-in screen through WorkOS's page, which must already know the address. */
export async function passWorkos(page: Page, email: string) {
  await continueAs(page, email);
  await page.locator(`input[name=email][value="${email}"]`).press('Enter');
}

export async function signIn(page: Page, email: string) {
  await page.goto('/');
  const { origin } = new URL(page.url());
  await passWorkos(page, email);
  await page.waitForURL((url) => url.origin === origin, { waitUntil: 'commit' });
  await waitUntilSignedIn(page);
}

/** What `carb-diary deploy` uploads, served by Appwrite's double, beside WorkOS's emulator. */
export const test = base.extend<object, { cloud: Cloud }>({
  cloud: [
    async ({}, use) => {
      const cloud = await startCloud();
      try {
        await command(cloud, 'deploy');
        await use(cloud);
      } finally {
        await cloud.close();
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ cloud }, use) => use(cloud.origin),
});
