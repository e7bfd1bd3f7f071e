import { findTable } from '@carb-diary/foods/import/table-rows';
import type { Sheet, SheetRow } from '@carb-diary/foods/sheets/sheet';
import { matchKey } from './match-key';
import { ImportError } from './problems';
import { CRONOMETER } from './sources/cronometer';
import { MYFITNESSPAL } from './sources/myfitnesspal';
import { MYSUGR } from './sources/mysugr';
import { OWN_CSV } from './sources/own-csv';
import type { TableSource } from './table-source';

export interface Table {
  source: TableSource;
  header: string[];
  /** Only in a CSV file can a stray separator shift the cells after it. */
  isCsv: boolean;
  columns: Partial<Record<string, number>>;
  rows: SheetRow[];
}

const SOURCES: readonly TableSource[] = [MYSUGR, CRONOMETER, OWN_CSV, MYFITNESSPAL];

function placesOf(names: readonly string[] | RegExp, header: readonly string[]): number[] {
  const places = (matches: (cell: string) => boolean): number[] =>
    header.flatMap((cell, index) => (matches(cell) ? [index] : []));
  if (names instanceof RegExp) return places((cell) => names.test(cell));
  return (
    names
      .map(matchKey)
      .map((name) => places((cell) => cell === name))
      .find((found) => found.length > 0) ?? []
  );
}

function columnsOf({ headers }: TableSource, header: readonly string[]): Table['columns'] {
  const folded = header.map(matchKey);
  const columns: Table['columns'] = {};
  for (const [column, names] of Object.entries(headers)) {
    const [place, again] = placesOf(names, folded);
    if (again !== undefined) throw new ImportError('repeatedColumn', header[again]);
    if (place === undefined && column === 'carbs')
      throw new ImportError('missingColumn', String([names].flat()[0]));
    columns[column] = place;
  }
  return columns;
}

function sourceOf(header: readonly string[]): TableSource | undefined {
  const keys = header.map(matchKey);
  return SOURCES.find(({ signature, headers }) =>
    signature.every((column) => placesOf(headers[column] ?? [], keys).length > 0),
  );
}

/** Exports pasted together repeat their header. Under other columns, another nutrient would pass for carbohydrate. */
function isHeaderAgain({ number, cells }: SheetRow, header: readonly string[], datePlace: number): boolean {
  const isSame = (name: string, place: number): boolean => matchKey(name) === matchKey(cells[place] ?? '');
  if (/^$|\d/.test(cells[datePlace] ?? '') || !sourceOf(cells)) return false;
  if (header.every(isSame)) return true;
  throw new ImportError('secondHeader', '', number);
}

/** The diary in a sheet, known by its header row. Null when there is none. */
export function findDiaryTable(sheet: Sheet): Table | null {
  const table = findTable(sheet, (cells) => sourceOf(cells) !== undefined);
  const source = table && sourceOf(table.headers);
  if (!source) return null;
  const header = table.headers;
  const columns = columnsOf(source, header);
  const rows = table.rows.filter((row) => !isHeaderAgain(row, header, columns.date ?? 0));
  return { source, header, isCsv: sheet.name === '', columns, rows };
}
