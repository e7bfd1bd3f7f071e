import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { TestContext } from 'vitest';

/** Other people's published files, which the project may not hold. */
const FOLDER =
  process.env.CARB_DIARY_REFERENCE_DATA ??
  fileURLToPath(new URL('../../../../../shared/data', import.meta.url));

/** Null when it is not there. */
export function findReference(name: string): string | null {
  return existsSync(join(FOLDER, name)) ? join(FOLDER, name) : null;
}

/** The path of a published file or folder. Without it, the test is skipped. */
export function referenceFile({ skip }: TestContext, name: string): string {
  return findReference(name) ?? skip(`the reference data has no ${name}`);
}
