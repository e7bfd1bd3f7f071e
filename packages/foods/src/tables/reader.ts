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
  /** Throws a `RowError` to leave the row out. */
  read(cells: readonly string[], code: string): Omit<TableRow, 'code' | 'name'>;
}

/**
 * What is particular to one table's files. The app loads every definition at start-up, so a reader is
 * handed its tools and imports no spreadsheet code.
 */
export interface TableReader<Part extends string = string> {
  /**
   * The sheets that it needs, from one file or several, each known by headers that it must all have.
   * `foods` has a row for each food.
   */
  sheets: Record<'foods' | Part, readonly RegExp[]>;
  open(sheets: Record<'foods' | Part, Table>, tools: ReadingTools): RowReader;
}
