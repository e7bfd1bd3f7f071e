import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { BuiltInTable, InstallableTable } from '../src/tables/definition';
import { packBuilder, type Pack, type TableRow } from '../src/tables/pack';
import { readTableFiles } from '../src/tables/read-table';
import { TABLES } from '../src/tables/registry';
import type { BundledTables } from '../src/tables/tables';
import { dishRows } from './dishes';
import { readEverydayEntries } from './everyday-entries';
import { buildEverydayList } from './everyday-list';
import { buildGlossary } from './glossary';
import { readUsda } from './usda';

const usda = readUsda();
const entries = readEverydayEntries();
const BUILT_IN_ROWS: Record<string, readonly TableRow[]> = { usda, dish: dishRows(entries, usda) };

function builtInPack({ id, edition, language, fibreInCarbs }: BuiltInTable): Pack {
  const rows = BUILT_IN_ROWS[id];
  if (!rows) throw new Error(`The built-in table ${id} has no rows.`);
  const builder = packBuilder({ source: id, edition, language, fibreInCarbs });
  for (const row of rows) builder.add(row);
  return builder.finish();
}

async function embeddedPack(table: InstallableTable): Promise<Pack | null> {
  const setting = `CARB_DIARY_${table.id.toUpperCase()}`;
  const file = process.env[setting];
  if (!file) return null;
  const found = await readTableFiles([readFileSync(file)]);
  if (found?.table !== table)
    throw new Error(`${setting} names ${file}, which is not the ${table.name} table.`);
  return found.pack;
}

const packs = await Promise.all(
  TABLES.map(async (table) => (table.builtIn ? builtInPack(table) : embeddedPack(table))),
);
const tables: BundledTables = {
  packs: packs.filter((pack) => pack !== null),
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
