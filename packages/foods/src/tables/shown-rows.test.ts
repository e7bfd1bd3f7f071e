import { bundledTables } from '@carb-diary/foods/bundled';
import { sampleFood } from '@carb-diary/samples/records';
import { describe, expect, it } from 'vitest';
import { createCatalog } from '../catalog';
import { packBuilder } from './pack';
import { tableOfRow } from './registry';
import { shownRows } from './shown-rows';
import { openTables } from './tables';

describe('the row that is shown', () => {
  const pie = { rows: ['dish-pie', 'ciqual-1', 'cofid-11-001', 'fndds-10000001'] };
  const shownIn = (region, tables, ...foods) =>
    shownRows(foods, region, (id) => tableOfRow(id).builtIn || tables.includes(tableOfRow(id).id));
  const all = ['ciqual', 'cofid', 'fndds'];

  it.each([
    ['FR', all, 'ciqual-1'],
    ['GB', all, 'cofid-11-001'],
    ['US', all, 'fndds-10000001'],
    ['CA', all, 'fndds-10000001'],
    ['GB', ['fndds'], 'fndds-10000001'],
    ['GB', [], 'dish-pie'],
  ])('in %s with %j is %s, and stands for all the others', (region, tables, row) => {
    const { everydayIds, twins } = shownIn(region, tables, pie);
    expect(everydayIds).toEqual([row]);
    expect([...twins]).toEqual(pie.rows.filter((id) => id !== row).map((id) => [id, row]));
  });

  it('stays our recipe of the user’s region, or USDA’s row, beside another region’s table', () => {
    const british = { ...pie, traits: { regions: ['GB'] } };
    const apple = { rows: ['usda-09003', 'ciqual-2'] };
    expect(shownIn('GB', ['ciqual', 'fndds'], british, apple).everydayIds).toEqual([
      'dish-pie',
      'usda-09003',
    ]);
    expect(shownIn('FR', ['cofid', 'fndds'], british).everydayIds).toEqual(['cofid-11-001']);
  });

  it('is the region’s version, and another region’s row is never counted as ours', () => {
    const plain = { rows: ['usda-07064'] };
    const british = { rows: ['dish-banger', 'cofid-19-001'], replaces: 0, traits: { regions: ['GB'] } };
    expect(shownIn('GB', all, plain, british).everydayIds).toEqual([null, 'cofid-19-001']);
    const american = shownIn('US', all, plain, british);
    expect(american.everydayIds).toEqual(['usda-07064', null]);
    expect(american.twins.size).toBe(0);
    expect(american.sameFoods.get('cofid-19-001')).toBe('usda-07064');
  });
});

describe('with all three tables', () => {
  const ROWS = ['usda-09040', 'ciqual-13005', 'cofid-14-318', 'fndds-63107010'];
  const everyday = {
    ...bundledTables.everyday,
    foods: bundledTables.everyday.foods.map((food) =>
      food.rows[0] === ROWS[0] ? { ...food, rows: ROWS } : food,
    ),
  };
  const packs = ROWS.slice(1).map((id, at) => {
    const { id: source, fibreInCarbs } = tableOfRow(id);
    const builder = packBuilder({ source, edition: '', language: 'en', fibreInCarbs });
    const row = { category: 'fruit', figures: { carbs: 11 + at, sugars: null, fibre: 1 } };
    const portions = [
      { en: 'one', fr: 'une', kind: 'medium', grams: 126 },
      { en: 'bunch', fr: 'régime', grams: 700 },
    ];
    builder.add({ ...row, code: id.slice(source.length + 1), name: 'Banana, trial', portions });
    builder.add({ ...row, code: '0', name: 'Zorblat' });
    return builder.finish();
  });
  const open = (region, records = [], installed = packs) =>
    createCatalog(openTables({ ...bundledTables, everyday }, installed, 'en', region), records);
  const bananas = (catalog) =>
    catalog.search({ text: 'banana' }).filter((id) => [...ROWS, 'mine'].includes(id));
  const REGIONS = [
    ['FR', ROWS[1]],
    ['GB', ROWS[2]],
    ['US', ROWS[3]],
  ];

  it.each(REGIONS)('one food is one result in %s, whose table ranks first', (region, row) => {
    const catalog = open(region);
    expect(bananas(catalog)).toEqual([row]);
    expect(catalog.search({ text: 'zorblat' })[0]).toBe(`${tableOfRow(row).id}-0`);
  });

  it('a row keeps our name and portions, and adds its own that say more', () => {
    const ours = open('US', [], []).get(ROWS[0]);
    expect(open('US').get(ROWS[3])).toMatchObject({
      name: ours.name,
      nutrition: { carbs: 13 },
      portions: [...ours.portions, { label: 'bunch', size: 700 }],
    });
  });

  it.each(ROWS)('a correction of %s holds in every region, with the tables or without', (overrides) => {
    const correction = sampleFood({ id: 'mine', name: 'Banana', overrides });
    for (const [region, row] of REGIONS) {
      expect(bananas(open(region, [correction]))).toEqual(['mine']);
      expect(bananas(open(region, [correction], []))).toEqual(['mine']);
      expect(open(region, [correction]).get(row).id).toBe('mine');
      expect(bananas(open(region, [{ ...correction, hidden: true }]))).toEqual([]);
    }
  });
});
