import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/** The server that the app came from. A phone's app came from a store, so its user chooses one. */
export function ownOrigin(): string | null {
  return null;
}

/** Where the hosted sign-in page sends the user back to. */
export function returnAddress(): string {
  return createURL('auth/callback');
}

/**
 * Resolves to the address that the page returned to, or to null when it was closed. In a browser
 * the page takes the app's place, and its answer reaches the route at `returnAddress`.
 */
export async function openHostedPage(url: string): Promise<string | null> {
  // An ephemeral session leaves no cookie behind for the next person who signs in on this phone.
  const result = await openAuthSessionAsync(url, returnAddress(), { preferEphemeralSession: true });
  return result.type === 'success' ? result.url : null;
}
