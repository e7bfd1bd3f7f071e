import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { readFoods } from '../src/import/read-foods';
import { readSheets } from '../src/sheets/read-sheets';
import { packBuilder, type Pack } from '../src/tables/pack';
import type { BundledTables } from '../src/tables/tables';
import { buildEverydayList, readEverydayEntries } from './everyday-list';
import { buildGlossary } from './glossary';
import { readUsda } from './usda';

async function embeddedCiqual(file: string | undefined): Promise<Pack[]> {
  if (!file) return [];
  const found = await readFoods(await readSheets(readFileSync(file)));
  if (found.kind !== 'ciqual')
    throw new Error(`CARB_DIARY_CIQUAL names ${file}, which is not the Ciqual table.`);
  return [found.pack];
}

const usda = readUsda();
const entries = readEverydayEntries();
const builder = packBuilder({ source: 'usda', edition: 'SR28', language: 'en', fibreInCarbs: true });
for (const row of usda) builder.add(row);

const tables: BundledTables = {
  packs: [builder.finish(), ...(await embeddedCiqual(process.env.CARB_DIARY_CIQUAL))],
  everyday: buildEverydayList(entries, usda),
  glossary: buildGlossary(entries),
};

const folder = new URL('../generated/', import.meta.url);
const unfinished = new URL(`tables.${process.pid}.tmp`, folder);
mkdirSync(folder, { recursive: true });
// Engines and bundlers read one string of JSON several times faster than the same data as code.
writeFileSync(
  unfinished,
  `export const bundledTables = JSON.parse(${JSON.stringify(JSON.stringify(tables))});\n`,
);
renameSync(unfinished, new URL('tables.js', folder));
