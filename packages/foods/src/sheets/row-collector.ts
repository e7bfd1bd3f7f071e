import { LIMITS } from '@carb-diary/core/records/limits';
import { SheetError, type SheetRow } from './sheet';

/** A spreadsheet may save every one of its million rows, blank or not. */
const MAX_BLANK_ROWS = 2_000_000;
/** More than the largest CSV export holds, and few enough to fit in memory. */
const MAX_CELLS = 20_000_000;

/** Keeps the rows that are not blank, and counts them over all the sheets of a file. */
export function rowCollector(): (rows: SheetRow[], row: SheetRow) => void {
  const seen = { filled: 0, blank: 0, cells: 0 };
  return (rows, row) => {
    const isBlank = row.cells.every((cell) => cell === '');
    seen[isBlank ? 'blank' : 'filled'] += 1;
    // The header is not counted.
    if (seen.filled > LIMITS.importRows + 1 || seen.blank > MAX_BLANK_ROWS)
      throw new SheetError({ code: 'tooManyRows', limit: LIMITS.importRows });
    if (isBlank) return;
    if ((seen.cells += row.cells.length) > MAX_CELLS)
      throw new SheetError({ code: 'tooManyCells', limit: MAX_CELLS });
    rows.push(row);
  };
}
