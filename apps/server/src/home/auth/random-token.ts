import { randomBytes } from 'node:crypto';

export const TOKEN_LENGTH = 43;

/** 256 random bits, in characters that are safe in a link. */
export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}
