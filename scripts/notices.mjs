// The licences and credits that must travel with dist/, where other people's code and data are bundled.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './install.mjs';

async function tableCredits() {
  const { tsImport } = await import('tsx/esm/api');
  const { TABLES } = await tsImport('../packages/foods/src/tables/registry.ts', import.meta.url);
  return TABLES.map(
    ({ builtIn, edition, words }) =>
      `- ${builtIn ? '' : 'Where it is installed: '}${words.en.credit(edition)}`,
  ).join('\n');
}

const introduction =
  async () => `Carb Diary is under the MIT licence: see LICENSE. It includes the work of others.

Food data
${await tableCredits()}
- Products looked up by barcode: © Open Food Facts contributors, Open Database License; UPCitemdb.

Pictures of foods
${readFileSync(join(ROOT, 'packages/foods/pictures/NOTICE.txt'), 'utf8')}
Compiled to WebAssembly
- SQLite (public domain) by way of wa-sqlite (MIT), in expo-sqlite.
- ZXing-C++ (Apache-2.0), in zxing-wasm.

Packages
Below is every package that the app and the server depend on, so also some that only build them.
The source of each is on npm, under the name and version given.`;

function licenceText(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map(({ name }) => readFileSync(join(folder, name), 'utf8').trim())
    .join('\n\n');
}

export async function writeNotices(file) {
  const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
  // Many packages share one text, which is then given once.
  const namesByText = new Map();
  for (const [path, { dev, devOptional, link, version, license }] of Object.entries(packages)) {
    const folder = join(ROOT, path);
    if (!path.includes('node_modules/') || dev || devOptional || link || !existsSync(folder)) continue;
    const text = licenceText(folder) || 'Published without a licence file, under the licence named above.';
    const name = `${path.split('node_modules/').at(-1)} ${version}${license ? ` (${license})` : ''}`;
    namesByText.set(text, (namesByText.get(text) ?? new Set()).add(name));
  }
  const sections = [...namesByText].map(([text, names]) => `${[...names].join('\n')}\n\n${text}`);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, `${[await introduction(), ...sections].join(`\n\n${'-'.repeat(80)}\n\n`)}\n`);
}
