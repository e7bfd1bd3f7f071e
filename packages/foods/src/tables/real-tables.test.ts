import { bundledTables } from '@carb-diary/foods/bundled';
import { describe, expect, it } from 'vitest';
import { createCatalog } from '../catalog';
import { realTable } from '../test/real-tables';
import { isPublishedEdition } from './download';
import { INSTALLABLE_TABLES, tableOfRow } from './registry';
import { receivedPack, sentPackSchema } from './sent-pack';
import { openTables } from './tables';

const found = await Promise.all(INSTALLABLE_TABLES.map(({ id }) => realTable(id)));

describe.skipIf(found.includes(null))('the published tables, from the reference data', () => {
  const packs = found.map((one) => one?.pack);
  const open = (region) => createCatalog(openTables(bundledTables, packs, 'en', region));

  it('hold every row that the everyday list names, and none of those is weighed with its waste', () => {
    const names = new Map(packs.flatMap((pack) => pack.ids.map((id, row) => [id, pack.names[row]])));
    const twins = bundledTables.everyday.foods
      .flatMap(({ rows }) => rows)
      .filter((id) => !tableOfRow(id).builtIn);
    expect(twins.filter((id) => !names.has(id))).toEqual([]);
    expect(twins.filter((id) => /\bweighed (with|whole|as)\b/.test(names.get(id)))).toEqual([]);
  });

  it('lose only the rows that have no carbohydrate, and reach a server unchanged', () => {
    expect(packs.map(({ ids }) => ids.length)).toEqual([3414, 2853, 5431]);
    for (const { table, pack, problems } of found) {
      expect(problems.filter(({ fault }) => fault.code !== 'noCarbs')).toEqual([]);
      const sent = sentPackSchema(table).validateSync(JSON.parse(JSON.stringify(pack)), {
        stripUnknown: true,
      });
      expect(JSON.parse(JSON.stringify(receivedPack(table, sent)))).toEqual(JSON.parse(JSON.stringify(pack)));
    }
  }, 60_000);

  it('are the editions that a download expects', () => {
    expect(found.map((one) => isPublishedEdition(one, []))).toEqual([true, true, true]);
  });

  it('give white sugar a label’s 100 g, and a plain word the unspecified row', () => {
    expect(open('GB').get('cofid-17-063').nutrition).toMatchObject({ carbs: 100, sugars: 100 });
    const tablesAlone = { ...bundledTables, everyday: { ...bundledTables.everyday, foods: [] } };
    const catalog = createCatalog(openTables(tablesAlone, packs, 'en', 'US'));
    for (const text of ['Milk', 'Yogurt', 'Cheese', 'Soup'])
      expect(catalog.get(catalog.search({ text })[0]).name).toMatch(new RegExp(`^${text}, (NFS|NS as to)`));
  });
});
