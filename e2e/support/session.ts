import { expect, type Page } from '@playwright/test';
import { enterPassword, waitUntilSignedIn } from './fixtures';

/** Opens the app with no account, in either language, and waits for the person picker. */
export async function startOnDevice(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: /^(Use on this device only|Utiliser sans compte)$/ }).click();
  await expect(page).toHaveURL(/\/persons$/);
}

/** Fills in the sign-in screen, which must be showing, and taps Continue. */
export async function continueAs(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: /^Continuer?$/ }).click();
}

/** Signs in as a user does: from the sign-in screen, through the hosted page. */
export async function signInFromScreen(page: Page, { email, password }: { email: string; password: string }) {
  await continueAs(page, email);
  await enterPassword(page, password);
  await waitUntilSignedIn(page);
}
