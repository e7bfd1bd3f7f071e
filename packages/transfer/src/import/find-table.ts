import { fold } from './fold';
import { ImportError } from './problems';
import { CRONOMETER } from './sources/cronometer';
import { MYFITNESSPAL } from './sources/myfitnesspal';
import { MYSUGR } from './sources/mysugr';
import { OWN_CSV } from './sources/own-csv';
import type { TableSource } from './table-source';

export interface Row {
  number: number;
  cells: string[];
}

export interface Table {
  source: TableSource;
  header: string[];
  columns: Partial<Record<string, number>>;
  rows: Row[];
}

const SOURCES: readonly TableSource[] = [MYSUGR, CRONOMETER, OWN_CSV, MYFITNESSPAL];

/** A title may stand above the header. */
const ROWS_SEARCHED = 30;

function placesOf(names: readonly string[] | RegExp, header: readonly string[]): number[] {
  const places = (matches: (cell: string) => boolean): number[] =>
    header.flatMap((cell, index) => (matches(cell) ? [index] : []));
  if (names instanceof RegExp) return places((cell) => names.test(cell));
  return (
    names
      .map(fold)
      .map((name) => places((cell) => cell === name))
      .find((found) => found.length > 0) ?? []
  );
}

function columnsOf({ headers }: TableSource, header: readonly string[]): Table['columns'] {
  const folded = header.map(fold);
  const columns: Table['columns'] = {};
  for (const [column, names] of Object.entries(headers)) {
    const [place, again] = placesOf(names, folded);
    if (again !== undefined) throw new ImportError('repeatedColumn', header[again]);
    const isRequired = column === 'date' || column === 'carbs';
    if (place === undefined && isRequired)
      throw new ImportError('missingColumn', names instanceof RegExp ? column : names[0]);
    columns[column] = place;
  }
  return columns;
}

/** The diary in a sheet, known by its header row. Null when there is none. */
export function findTable(rows: readonly Row[]): Table | null {
  for (const [index, { cells: header }] of rows.slice(0, ROWS_SEARCHED).entries()) {
    const folded = header.map(fold);
    const source = SOURCES.find(({ signature, headers }) =>
      signature.every((column) => placesOf(headers[column] ?? [], folded).length > 0),
    );
    if (!source) continue;
    // Files that were pasted together repeat their header.
    const isHeader = ({ cells }: Row): boolean => header.every((name, place) => name === cells[place]);
    const body = rows.slice(index + 1).filter((row) => !isHeader(row));
    return { source, header, columns: columnsOf(source, header), rows: body };
  }
  return null;
}
