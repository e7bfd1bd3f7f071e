import { openBrowserAsync } from 'expo-web-browser';

export function ownOrigin(): string | null {
  return location.origin;
}

export function returnAddress(): string {
  return `${location.origin}/auth/callback`;
}

/** In this tab: browsers block a pop-up that opens after a request, and installed web apps lose it. */
export async function openHostedPage(url: string): Promise<string | null> {
  await openBrowserAsync(url, { windowName: '_self' });
  return null;
}
