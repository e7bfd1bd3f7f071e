import { NUTRIENTS, type Nutrient } from '@carb-diary/core/records/food';
import { stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import { figureColumns, findColumn } from '../import/columns';
import { rowFigures, type FigureColumns } from '../import/figures';
import { FoodListError, RowError, type RowProblem } from '../import/problems';
import { findTable, takeRows, type Table } from '../import/table-rows';
import { cellNumber } from '../sheets/cell-number';
import { readSheets } from '../sheets/read-sheets';
import type { Sheet } from '../sheets/sheet';
import type { InstallableTable } from './definition';
import { packBuilder, type Figure, type Pack } from './pack';
import { INSTALLABLE_TABLES } from './registry';
import { surveyPortions } from './survey-portions';

export interface ReadingTools {
  /** Patterns meet headers in lower case, with no accents or punctuation. */
  findColumn: typeof findColumn;
  /** Reads and checks a row's figures per 100 g, each from the first column that is headed like it. */
  figureReader(headers: readonly string[]): (cells: readonly string[]) => Record<Nutrient, Figure>;
  /** Null for a cell that holds no number. */
  numberIn(cell: string | undefined): number | null;
  surveyPortions: typeof surveyPortions;
}

export interface TableImport {
  kind: 'table';
  table: InstallableTable;
  pack: Pack;
  problems: RowProblem[];
}

function toolsFor({ fibreInCarbs }: InstallableTable): ReadingTools {
  return {
    findColumn,
    surveyPortions,
    numberIn: (cell = '') => cellNumber(cell).value ?? null,
    figureReader(headers) {
      const columns: FigureColumns = Object.fromEntries(
        NUTRIENTS.map((nutrient) => [nutrient, figureColumns(headers, nutrient)[0]]),
      );
      if (!columns.carbs) throw new FoodListError('noCarbsColumn');
      return (cells) => rowFigures(cells, columns, { per: 100, unit: 'g', fibreInCarbs });
    },
  };
}

/** Only some of a table's sheets were given. */
export class MissingSheetError extends FoodListError {
  constructor({ name, sheetNames }: InstallableTable) {
    super('missingSheet');
    this.message += ` ${name} needs “${sheetNames.join('” and “')}”.`;
  }
}

function partsIn({ reader }: InstallableTable, sheets: readonly Sheet[]): Record<string, Table> {
  const wanted: Record<string, readonly RegExp[]> = { ...reader.sheets, ...reader.optionalSheets };
  const found: Record<string, Table> = {};
  for (const [part, headers] of Object.entries(wanted)) {
    const isHeader = (cells: string[]): boolean => headers.every((header) => findColumn(cells, header) >= 0);
    const [sheet] = sheets.flatMap((one) => findTable(one, isHeader) ?? []);
    if (sheet) found[part] = sheet;
  }
  return found;
}

export function isTableSheet(sheet: Sheet): boolean {
  return INSTALLABLE_TABLES.some((table) => Object.keys(partsIn(table, [sheet])).length > 0);
}

/** Null when none of the sheets is this table's. Some without the rest are refused. */
function findSheets(table: InstallableTable, sheets: readonly Sheet[]): Record<string, Table> | null {
  const found = partsIn(table, sheets);
  if (Object.keys(found).length === 0) return null;
  const isLacking = (part: string): boolean => (part === 'foods' ? !found[part] : !found[part]?.rows.length);
  if (Object.keys(table.reader.sheets).some(isLacking)) throw new MissingSheetError(table);
  return found;
}

/** Spreadsheet programs write a number as "1000.0" or "01000". */
function plainCode(cell: string): string {
  return /^\d+([.,]0)?$/.test(cell) ? String(parseInt(cell, 10)) : cell;
}

/** The table that the sheets of one or more files hold, or null when they hold none. Nothing is stored. */
export async function readTable(
  sheets: readonly Sheet[],
  onProgress?: OnProgress,
  tables: readonly InstallableTable[] = INSTALLABLE_TABLES,
): Promise<TableImport | null> {
  for (const table of tables) {
    const found = findSheets(table, sheets);
    if (!found?.foods) continue;
    const { edition, language, codeAt, nameAt, isFood, ownCode, read } = table.reader.open(
      found,
      toolsFor(table),
    );
    const builder = packBuilder({ source: table.id, edition, language, fibreInCarbs: table.fibreInCarbs });
    const column = found.foods.headers[codeAt] ?? '';
    const firstRows = new Map<string, number>();
    const problems: RowProblem[] = [];
    await takeRows(
      { ...found.foods, rows: found.foods.rows.filter(({ cells }) => isFood?.(cells) ?? true) },
      nameAt,
      (name, { cells, number }) => {
        const value = cells[codeAt] ?? '';
        const code = ownCode?.(cells) ?? plainCode(value);
        if (!table.code.test(code)) throw new RowError({ code: 'notANumber', column, value });
        const firstRow = firstRows.get(code);
        if (firstRow) throw new RowError({ code: 'repeated', firstRow });
        builder.add({ code, name, ...read(cells, code) });
        firstRows.set(code, number);
      },
      problems,
      onProgress,
    );
    if (firstRows.size === 0) throw new FoodListError('noRows');
    const unsheeted = problems.map((problem) => ({ ...problem, sheet: '' }));
    return { kind: 'table', table, pack: builder.finish(), problems: unsheeted };
  }
  return null;
}

const UNPACKING_SHARE = 0.8;

export async function readTableFiles(
  files: readonly Uint8Array[],
  onProgress?: OnProgress,
  tables?: readonly InstallableTable[],
): Promise<TableImport | null> {
  const sheets: Sheet[] = [];
  const share = UNPACKING_SHARE / files.length;
  for (const [at, bytes] of files.entries())
    sheets.push(...(await readSheets(bytes, stage(onProgress, at * share, (at + 1) * share))));
  return readTable(sheets, stage(onProgress, UNPACKING_SHARE, 1), tables);
}
