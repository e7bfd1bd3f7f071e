import { createHash, randomBytes } from 'node:crypto';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** How tokens are stored, and also PKCE's S256 transform. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
