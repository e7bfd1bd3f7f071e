import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll } from 'vitest';
import { bundleFunction } from '../../../../../scripts/build.mjs';

/** Longer than the 100 characters of a plain tar entry, as Expo's asset paths are. */
export const ASSET = `assets/${'folder/'.repeat(16)}font.0123456789abcdef0123456789abcdef.ttf`;
export const ASSET_BYTES = Buffer.from([0, 255, 128, 10]);

/** What `deploy` uploads: the real bundle of the Function, beside a web app of two files. */
export async function buildFunction() {
  const folder = mkdtempSync(join(tmpdir(), 'carb-diary-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  await bundleFunction(join(folder, 'function'));
  mkdirSync(dirname(join(folder, 'web', ASSET)), { recursive: true });
  writeFileSync(join(folder, 'web', ASSET), ASSET_BYTES);
  writeFileSync(join(folder, 'web/index.html'), '<title>Carb Diary</title>');
  return folder;
}
