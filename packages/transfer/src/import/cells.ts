import { LIMITS } from '@carb-diary/core/records/limits';
import { RowError, type RowFault } from '@carb-diary/foods/import/problems';
import { cellNumber, hasNoValue, type DecimalMark } from '@carb-diary/foods/sheets/cell-number';

interface Layout<Column extends string> {
  header: readonly string[];
  columns: Readonly<Partial<Record<Column, number>>>;
}

/** One row's cells, by the names that a source gives its columns. */
export class Cells<Column extends string = string> {
  constructor(
    private readonly cells: readonly string[],
    private readonly layout: Layout<Column>,
    private readonly decimalMark: DecimalMark | null,
  ) {}

  text(column: Column): string {
    return this.cells[this.layout.columns[column] ?? -1] ?? '';
  }

  /** Empty also where the cell only says that it has no value. */
  given(column: Column): string {
    const text = this.text(column);
    return hasNoValue(text) ? '' : text;
  }

  /** Null for a blank, which is never 0. */
  number(column: Column): number | null {
    const { value, problem } = cellNumber(this.text(column), { mark: this.decimalMark });
    if (problem) throw this.error(problem, column);
    return value;
  }

  /** Grams of carbohydrate, which a row must have. */
  carbs(column: Column, most: number = LIMITS.directCarbs): number {
    const carbs = this.number(column);
    if (carbs === null) throw new RowError({ code: 'noCarbs' });
    if (carbs > most) throw this.error('tooMuchCarbs', column);
    return carbs;
  }

  /** The error to throw for a cell that cannot be taken. It quotes the cell and its header. */
  error(code: RowFault['code'], column: Column): RowError {
    const { header, columns } = this.layout;
    return new RowError({ code, value: this.text(column), column: header[columns[column] ?? -1] });
  }
}
