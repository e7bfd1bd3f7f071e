import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** The same id for the same parts, on every device. It starts with a letter, so spreadsheets keep it as text. */
export function derivedId(...parts: readonly (string | number)[]): string {
  return `i${bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts))).subarray(0, 16))}`;
}
