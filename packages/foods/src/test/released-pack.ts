import { readFileSync } from 'node:fs';

/** The small Ciqual as the first release packed it, and the version that its servers gave it. */
export const RELEASED = JSON.parse(readFileSync(new URL('released-pack.json', import.meta.url), 'utf8'));
