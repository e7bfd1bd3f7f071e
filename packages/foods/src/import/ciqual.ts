import { NUTRIENTS, type Category } from '@carb-diary/core/records/food';
import type { OnProgress } from '@carb-diary/core/tasks/slices';
import { packBuilder, type Pack } from '../tables/pack';
import { figureColumns, findColumn } from './columns';
import { rowFigures, type FigureColumns } from './figures';
import { FoodListError, RowError, type RowProblem } from './problems';
import { takeRows, type Table } from './table-rows';

const CODE = /^alim code$/;
const FRENCH_NAME = /^alim nom fr$/;
const ENGLISH_NAME = /^alim nom eng?$/;

/** By subgroup, or else by group. */
const CATEGORY_OF: Record<number, Category> = {
  1: 'dish',
  2: 'vegetable',
  202: 'starch',
  203: 'starch',
  204: 'fruit',
  205: 'other',
  3: 'starch',
  302: 'bread',
  303: 'other',
  305: 'bread',
  5: 'dairy',
  6: 'drink',
  7: 'sweet',
  705: 'bread',
  707: 'starch',
  8: 'sweet',
};
const BABY_FOODS = 11;

export function isCiqualHeader(cells: readonly string[]): boolean {
  return findColumn(cells, CODE) >= 0 && findColumn(cells, FRENCH_NAME, ENGLISH_NAME) >= 0;
}

export async function readCiqual(
  table: Table,
  onProgress?: OnProgress,
): Promise<{ pack: Pack; problems: RowProblem[] }> {
  const { headers } = table;
  // Where Ciqual gives two, the first is the one that European labels print for energy.
  const columns: FigureColumns = Object.fromEntries(
    NUTRIENTS.map((nutrient) => [nutrient, figureColumns(headers, nutrient)[0]]),
  );
  if (!columns.carbs) throw new FoodListError('noCarbsColumn');
  const codeAt = findColumn(headers, CODE);
  const groupAt = findColumn(headers, /^alim grp code$/);
  const subgroupAt = findColumn(headers, /^alim ssgrp code$/);
  const builder = packBuilder({
    source: 'ciqual',
    // No file states its edition, but only that of 2025 has this column.
    edition: findColumn(headers, /^(facteur de jones|jones factor)$/) >= 0 ? '2025' : '',
    language: findColumn(headers, FRENCH_NAME) >= 0 ? 'fr' : 'en',
    fibreInCarbs: false,
  });

  const firstRows = new Map<string, number>();
  const problems: RowProblem[] = [];
  await takeRows(
    table,
    findColumn(headers, FRENCH_NAME, ENGLISH_NAME),
    (name, { cells, number }) => {
      const value = cells[codeAt] ?? '';
      if (!/^\d{1,9}([.,]0)?$/.test(value))
        throw new RowError({ code: 'notANumber', column: 'alim_code', value });
      const code = String(parseInt(value, 10));
      const firstRow = firstRows.get(code);
      if (firstRow) throw new RowError({ code: 'repeated', firstRow });
      const figures = rowFigures(cells, columns, { per: 100, unit: 'g', fibreInCarbs: false });
      const group = parseInt(cells[groupAt] ?? '', 10);
      const category = CATEGORY_OF[parseInt(cells[subgroupAt] ?? '', 10)] ?? CATEGORY_OF[group] ?? 'other';
      builder.add({ code, name, category, figures, special: group === BABY_FOODS });
      firstRows.set(code, number);
    },
    problems,
    onProgress,
  );
  if (firstRows.size === 0) throw new FoodListError('noRows');
  return { pack: builder.finish(), problems: problems.map((problem) => ({ ...problem, sheet: '' })) };
}
