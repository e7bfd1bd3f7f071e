import { LIMITS } from '@carb-diary/core/records/limits';
import { SheetError, type SheetRow } from './sheet';

/** Keeps the rows that are not blank, and counts them over all the sheets of a file. */
export function rowCollector(): (rows: SheetRow[], row: SheetRow) => void {
  let count = 0;
  return (rows, row) => {
    if (row.cells.every((cell) => cell === '')) return;
    // The header is not counted.
    if (++count > LIMITS.importRows + 1)
      throw new SheetError({ code: 'tooManyRows', limit: LIMITS.importRows });
    rows.push(row);
  };
}
