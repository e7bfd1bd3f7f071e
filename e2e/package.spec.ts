import { expect, test } from '@playwright/test';
import { execSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { button } from './support/app';
import { BuiltServer } from './support/server';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

const filesIn = (folder: string) => readdirSync(folder, { recursive: true }).sort();

test('the packed tarball serves the whole product with only better-sqlite3 beside it', async ({ page }) => {
  // Outside the clone, where no other package can be found.
  const folder = mkdtempSync(join(tmpdir(), 'carb-diary-'));
  const installed = join(folder, 'package');
  let server: BuiltServer | undefined;
  try {
    const pack = `npm pack --ignore-scripts --loglevel=error --pack-destination "${folder}"`;
    const tarball = execSync(pack, { cwd: ROOT, encoding: 'utf8' }).trim().split('\n').at(-1);
    execSync(`tar -xzf ${tarball}`, { cwd: folder });

    const { bin, dependencies } = JSON.parse(readFileSync(join(installed, 'package.json'), 'utf8'));
    expect(Object.keys(dependencies)).toEqual(['better-sqlite3']);
    const contents = readdirSync(installed).filter((name) => name !== 'README.md');
    expect(contents.sort()).toEqual(['LICENSE', 'dist', 'package.json']);
    for (const part of ['dist/cli', 'dist/function', 'dist/web']) {
      expect(filesIn(join(installed, part))).toEqual(filesIn(join(ROOT, part)));
    }
    const notices = readFileSync(join(installed, 'dist/THIRD-PARTY-NOTICES.txt'), 'utf8');
    for (const name of ['Department of Agriculture', 'nodemailer', 'react-native-web', 'Open Font License']) {
      expect(notices.includes(name), name).toBe(true);
    }

    const sqlite = 'node_modules/better-sqlite3';
    mkdirSync(join(folder, 'node_modules'));
    symlinkSync(join(ROOT, sqlite), join(folder, sqlite), 'junction');
    server = new BuiltServer({}, join(installed, bin['carb-diary']));
    await server.start();
    expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
    expect((await server.admin()).account.role).toBe('admin');
    expect((await server.command('search', 'banana')).stdout).toMatch(/banana/i);
    await page.goto(server.url);
    await expect(button(page, 'Continue')).toBeVisible();
  } finally {
    await server?.dispose();
    rmSync(folder, { recursive: true, force: true });
  }
});
