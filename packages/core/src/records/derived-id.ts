import { utf8ToBytes } from '@noble/hashes/utils.js';
import { digestOf } from './digest';

/** The same id for the same parts, on every device. It starts with a letter, so spreadsheets keep it as text. */
export function derivedId(...parts: readonly (string | number)[]): string {
  return `i${digestOf(utf8ToBytes(JSON.stringify(parts))).slice(0, 32)}`;
}
