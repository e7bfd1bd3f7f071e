import type { Language } from '@carb-diary/core/text/language';
import type { Table } from '../import/table-rows';
import type { TableRow } from './pack';
import type { ReadingTools } from './read-table';

/** Where a table's sheet keeps each food, and how to read one. */
export interface RowReader {
  edition: string;
  language: Language;
  codeAt: number;
  nameAt: number;
  /** False for a row that is passed over without a word. */
  isFood?(cells: readonly string[]): boolean;
  /** A code of our own, for a row whose published code is also another's. */
  ownCode?(cells: readonly string[]): string | undefined;
  /** Throws a `RowError` to leave the row out. */
  read(cells: readonly string[], code: string): Omit<TableRow, 'code' | 'name'>;
}

/**
 * What is particular to one table's files. The app loads every definition at start-up, so a reader is
 * handed its tools and imports no spreadsheet code.
 */
export interface TableReader<Part extends string = string, Extra extends string = never> {
  /**
   * The sheets that it needs, from one file or several, each known by headers that it must all have.
   * `foods` has a row for each food.
   */
  sheets: Record<'foods' | Part, readonly RegExp[]>;
  /** Sheets that only add detail, such as salt. */
  optionalSheets?: Record<Extra, readonly RegExp[]>;
  open(sheets: Record<'foods' | Part, Table> & Partial<Record<Extra, Table>>, tools: ReadingTools): RowReader;
}
