import { bundledTables } from '@carb-diary/foods/bundled';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createCatalog } from '../catalog';
import { SMALL_COFID, SMALL_FNDDS } from '../test/small-tables';
import { workbook } from '../test/workbook';
import { readTableFiles } from './read-table';
import { readAllTables } from './table-files';
import { openTables } from './tables';

const csv = (rows) => new TextEncoder().encode(`${Papa.unparse(rows)}\r\n`);
const [british, american] = await Promise.all(
  [SMALL_COFID, SMALL_FNDDS].map((sheets) => readTableFiles([workbook(sheets)])),
);
const catalog = createCatalog(openTables(bundledTables, [british.pack, american.pack], 'en'));

describe('CoFID', () => {
  it.each([
    ['sucrose', '99-001', { carbs: 100, sugars: 100 }],
    ['starch with simple and double sugars', '99-002', { carbs: 55, sugars: 15, fibre: 2.5 }],
    ['a starchy food whose parts are unknown', '99-003', { carbs: 70, sugars: null, fibre: 3 }],
    ['another food whose parts are unknown', '99-004', { carbs: 60, fibre: null }],
  ])('gives a label’s figures for %s', (_, code, nutrition) => {
    expect(catalog.get(`cofid-${code}`).nutrition).toMatchObject({ ...nutrition, fibreInCarbs: false });
  });

  it('turns a drink’s figures for 100 ml into those for 100 g', () => {
    expect(catalog.get('cofid-99-005')).toMatchObject({ density: 1.1, nutrition: { carbs: 20 } });
  });

  it('puts a food that is weighed with its waste last', () => {
    expect(catalog.search({ text: 'trial nuts' }).slice(0, 2)).toEqual(['cofid-99-007', 'cofid-99-006']);
  });

  it('keeps both foods of the repeated code, and reports only the one with no carbohydrate', () => {
    expect(catalog.get('cofid-13-669').nutrition).toMatchObject({ carbs: 4, salt: 1 });
    expect(catalog.get('cofid-13-669b').nutrition).toMatchObject({ carbs: 0, salt: 0.1 });
    expect(british.problems).toMatchObject([{ name: 'Trial herb', fault: { code: 'noCarbs' } }]);
  });

  it('is read with its columns in another order', async () => {
    const reversed = SMALL_COFID.proximates.map((cells) => [...cells].reverse());
    const { pack } = await readTableFiles([reversed, SMALL_COFID.inorganics, SMALL_COFID.factors].map(csv));
    expect(pack).toEqual(british.pack);
  });

  it('needs only its sheet of proximates', async () => {
    expect((await readTableFiles([csv(SMALL_COFID.proximates)])).pack.ids).toEqual(british.pack.ids);
    await expect(readTableFiles([csv(SMALL_COFID.factors)])).rejects.toThrow('1.3 Proximates');
  });
});

describe('FNDDS', () => {
  const portionsOf = (code) => catalog.get(`fndds-${code}`).portions.map(({ kind, size }) => [kind, size]);

  it('puts USDA’s default amount first, and leaves out what is no portion of the food', () => {
    expect(portionsOf('99000001')).toEqual([['piece', 90]]);
    expect(portionsOf('99000002')).toEqual([
      ['serving', 120],
      ['cup', 160],
    ]);
    expect(portionsOf('99000003')).toEqual([
      ['can', 372],
      ['large', 700],
    ]);
  });

  it('takes a density from a fluid ounce without ice', () => {
    expect(catalog.get('fndds-99000003').density).toBe(1.05);
  });

  it('gives a plain word the unspecified row, whose carbohydrate includes fibre', () => {
    const [first] = catalog.search({ text: 'zorblat' });
    expect(catalog.get(first)).toMatchObject({
      name: 'Zorblat, NFS',
      nutrition: { carbs: 28, fibreInCarbs: true },
    });
  });
});

describe('several files', () => {
  const named = (sheets) => Object.entries(sheets).map(([name, rows]) => ({ name, bytes: csv(rows) }));

  it('give the same tables as workbooks do, in any order, and those left over are named', async () => {
    const files = named({ ...SMALL_COFID, notes: [['Name', 'Note']], ...SMALL_FNDDS });
    for (const order of [files, [...files].reverse()]) {
      const { tables, unused } = await readAllTables(order);
      expect(tables.map(({ pack }) => pack)).toEqual([british.pack, american.pack]);
      expect(unused).toEqual(['notes']);
    }
  });

  it('are refused together when one is unreadable or missing', async () => {
    const guide = { name: 'guide.pdf', bytes: new TextEncoder().encode('%PDF-1.7') };
    await expect(readAllTables([...named(SMALL_COFID), guide])).rejects.toThrow('guide.pdf');
    const lacking = named({ ...SMALL_COFID, nutrients: SMALL_FNDDS.nutrients });
    await expect(readAllTables(lacking)).rejects.toThrow('Portions and Weights');
    const emptied = named({ ...SMALL_FNDDS, portions: SMALL_FNDDS.portions.slice(0, 2) });
    await expect(readAllTables(emptied)).rejects.toThrow('Portions and Weights');
  });
});
