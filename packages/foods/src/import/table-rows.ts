import { LIMITS } from '@carb-diary/core/records/limits';
import { eachInSlices, type OnProgress } from '@carb-diary/core/tasks/slices';
import type { Sheet, SheetRow } from '../sheets/sheet';
import { RowError, type RowProblem } from './problems';

/** A sheet from its header down. */
export interface Table {
  sheet: string;
  /** The text of the rows above the header. */
  title: string;
  headers: string[];
  rows: SheetRow[];
}

const MAX_TITLE_ROWS = 30;
/** A row of these under the header belongs to it: "mg", "(g/100 g)", "per serving". */
const UNIT_CELL = /^[[(]?((m?g|ml|kcal|kj|%)\b|%|(per|par|pour) |\/)[^,]{0,15}$/i;

export function findTable({ name, rows }: Sheet, isHeader: (cells: string[]) => boolean): Table | null {
  const at = rows.slice(0, MAX_TITLE_ROWS).findIndex(({ cells }) => isHeader(cells));
  const headers = rows[at]?.cells;
  if (!headers) return null;
  const title = rows
    .slice(0, at)
    .flatMap(({ cells }) => cells)
    .join(' ');
  const units = rows[at + 1]?.cells;
  if (!units?.every((cell) => cell === '' || UNIT_CELL.test(cell))) {
    return { sheet: name, title, headers, rows: rows.slice(at + 1) };
  }
  const withUnits = headers.map((header, column) => `${header} ${units[column] ?? ''}`.trim());
  return { sheet: name, title, headers: withUnits, rows: rows.slice(at + 2) };
}

export function cleanText(cell = ''): string {
  return cell
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Hands each named row to `take`, and reports those that it refuses with a `RowError`. */
export async function takeRows(
  { sheet, headers, rows }: Table,
  nameColumn: number,
  take: (name: string, row: SheetRow) => void,
  problems: RowProblem[],
  onProgress?: OnProgress,
): Promise<void> {
  const visit = (row: SheetRow): void => {
    const { cells, number } = row;
    // A long list repeats its header on each printed page.
    if (cells[nameColumn] === headers[nameColumn] && headers.every((header, at) => header === cells[at]))
      return;
    const name = cleanText(cells[nameColumn]);
    try {
      // Only in a CSV file can a stray separator shift the cells that follow it.
      if (sheet === '' && cells.slice(headers.length).some(Boolean))
        throw new RowError({ code: 'extraCells' });
      if (name === '') throw new RowError({ code: 'noName' });
      if (name.length > LIMITS.tableFoodName) throw new RowError({ code: 'nameTooLong' });
      take(name, row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({ row: number, sheet, name: name.slice(0, LIMITS.tableFoodName), fault: error.fault });
    }
  };
  await eachInSlices(rows, visit, onProgress);
}
