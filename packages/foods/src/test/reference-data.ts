import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { TestContext } from 'vitest';

/** The path of a published file that is kept beside the project. Without it, the test is skipped. */
export function referenceFile({ skip }: TestContext, name: string) {
  const path = fileURLToPath(new URL(`../../../../../shared/data/${name}`, import.meta.url));
  if (!existsSync(path)) skip(`the reference file ${name} is not here`);
  return path;
}
