import { FOOD_SOURCE_PATTERN } from '@carb-diary/core/records/food';
import { build } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { packFood } from './pack';
import { readTable } from './read-table';
import { INSTALLABLE_TABLES, TABLES } from './registry';
import { receivedPack, sentPackSchema } from './sent-pack';

const NOT_SOURCE = /^(node_modules|dist|generated|test|android|ios|\..*)$|\.test\./;

function sourceFiles(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : join(folder, entry.name),
    )
    .filter((file) => /\.(tsx?|m?js)$/.test(file));
}

describe('the registry', () => {
  it('lists each definition once, under its file’s name, which is a valid source', () => {
    const files = readdirSync(new URL('definitions', import.meta.url));
    expect(TABLES.map(({ id }) => `${id}.ts`).sort()).toEqual(files.sort());
    for (const { id } of TABLES) expect(id).toMatch(FOOD_SOURCE_PATTERN);
  });

  it.each(INSTALLABLE_TABLES)('leaves at most eight source files naming $name', ({ id }) => {
    const naming = ['apps', 'packages', 'scripts', 'bench', 'sim']
      .flatMap(sourceFiles)
      .filter((file) => (file + readFileSync(file, 'utf8')).toLowerCase().includes(id));
    expect(naming).toContain(join('packages/foods/src/tables/definitions', `${id}.ts`));
    expect(naming.length, naming.join('\n')).toBeLessThanOrEqual(8);
  });

  it('brings no spreadsheet code or library into the app’s start-up', async () => {
    const entryPoints = ['packages/foods/src/tables/registry.ts'];
    const { metafile } = await build({ entryPoints, bundle: true, write: false, metafile: true });
    const others = Object.keys(metafile.inputs).filter(
      (file) => !/^packages\/core\/|\/big\.js\/|\/tables\/(definitions\/|registry)/.test(file),
    );
    expect(others).toEqual([]);
  });
});

describe('a table of several files', () => {
  const table = {
    id: 'trial',
    sheetNames: [],
    fibreInCarbs: true,
    code: /^\d\d-\d{3}$/,
    reader: {
      sheets: { foods: [/^trial code$/, /^carbohydrate/], portions: [/^trial code$/, /^weight$/] },
      open({ foods, portions }, { figureReader }) {
        const figuresOf = figureReader(foods.headers);
        const portionsOf = (code) =>
          portions.rows
            .filter(({ cells }) => cells[0] === code)
            .map(({ cells: [, label, grams] }) => ({ en: label, fr: label, grams: Number(grams) }));
        const read = (cells, code) => ({
          category: 'bread',
          figures: figuresOf(cells),
          portions: portionsOf(code),
        });
        return { edition: '1', language: 'en', codeAt: 0, nameAt: 1, read };
      },
    },
  };
  const sheet = (...rows) => ({ name: '', rows: rows.map((cells, at) => ({ number: at + 1, cells })) });
  const foods = sheet(
    ['Trial code', 'Name', 'Carbohydrate (g)'],
    ['11-001', 'Bap', '48'],
    ['11-001', 'Other bap', '50'],
  );
  const portions = sheet(['Trial code', 'Portion', 'Weight'], ['11-001', 'roll', '60']);

  it('is read from its sheets in any order, and refused when one is missing', async () => {
    const { pack, problems } = await readTable([portions, foods], undefined, [table]);
    expect(packFood(pack, 0, 'en')).toMatchObject({
      id: 'trial-11-001',
      source: 'trial',
      nutrition: { carbs: 48, fibreInCarbs: true },
      portions: [{ label: 'roll', size: 60 }],
    });
    expect(problems).toMatchObject([{ row: 3, fault: { code: 'repeated' } }]);
    await expect(readTable([foods], undefined, [table])).rejects.toMatchObject({ problem: 'missingSheet' });
  });

  it('reaches a server with its portions, but not with bad ones or another table’s ids', async () => {
    const { pack } = await readTable([foods, portions], undefined, [table]);
    const schema = sentPackSchema(table);
    expect(receivedPack(table, schema.validateSync(pack, { stripUnknown: true }))).toEqual(pack);
    const changes = [
      { portions: [[0, -60]] },
      { portions: [] },
      { densities: { x: 'y' } },
      { ids: ['usda-11-001'] },
    ];
    for (const change of changes) expect(schema.isValidSync({ ...pack, ...change })).toBe(false);
  });
});
