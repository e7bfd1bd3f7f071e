import type { OnProgress } from '@carb-diary/core/tasks/slices';
import type { Sheet } from '../sheets/sheet';
import { readTable, type TableImport } from '../tables/read-table';
import { figureColumns } from './columns';
import { readFoodList, type FoodList } from './food-list';
import { listLayout, nameColumn, type ListLayout, type ListOptions } from './list-layout';
import { FoodListError } from './problems';
import { findTable, type Table } from './table-rows';

export interface ListImport extends FoodList, Pick<ListLayout, 'basis' | 'fibreInCarbs' | 'fibreIsAssumed'> {
  kind: 'list';
}

const hasName = (cells: string[]): boolean => nameColumn(cells) >= 0;
const hasCarbs = (cells: string[]): boolean => figureColumns(cells, 'carbs').length > 0;

/** What a file holds. Nothing is stored. Rejects with a `FoodListError` when it is no list of foods. */
export async function readFoods(
  sheets: readonly Sheet[],
  options: ListOptions = {},
  onProgress?: OnProgress,
): Promise<TableImport | ListImport> {
  const tablesWith = (isHeader: (cells: string[]) => boolean): Table[] =>
    sheets.flatMap((sheet) => findTable(sheet, isHeader) ?? []);

  const table = await readTable(sheets, onProgress);
  if (table) return table;

  const found = tablesWith((cells) => hasName(cells) && hasCarbs(cells));
  if (found.length === 0) {
    if (tablesWith(hasName).length > 0) throw new FoodListError('noCarbsColumn');
    throw new FoodListError(tablesWith(hasCarbs).length > 0 ? 'noNameColumn' : 'noHeader');
  }
  const tables = found
    .filter(({ rows }) => rows.length > 0)
    .map((table) => ({ table, layout: listLayout(table, options) }));
  if (!tables[0]) throw new FoodListError('noRows');
  const { basis, fibreInCarbs, fibreIsAssumed } = tables[0].layout;
  return { kind: 'list', basis, fibreInCarbs, fibreIsAssumed, ...(await readFoodList(tables, onProgress)) };
}
