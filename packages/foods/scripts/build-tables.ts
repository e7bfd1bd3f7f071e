import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { packBuilder } from '../src/tables/pack';
import type { BundledTables } from '../src/tables/tables';
import { buildEverydayList, readEverydayEntries } from './everyday-list';
import { readUsda } from './usda';

const usda = readUsda();
const builder = packBuilder({ source: 'usda', edition: 'SR28', language: 'en', fibreInCarbs: true });
for (const row of usda) builder.add(row);

const tables: BundledTables = {
  packs: [builder.finish()],
  everyday: buildEverydayList(readEverydayEntries(), usda),
  glossary: { en: {}, fr: {} },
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
