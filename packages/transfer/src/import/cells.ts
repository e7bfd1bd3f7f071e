import { LIMITS } from '@carb-diary/core/records/limits';
import { RowRefusal } from './problems';

export type DecimalMark = '.' | ',';

/** How spreadsheets and databases write "no value". */
const NO_VALUE = /^(|[-–—?]+|#?n\/?a|null|none|nan)$/i;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^[1-9]\d{0,2}(?:([.,\s'’])\d{3})(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const LONGEST_NUMBER = 40;

/** The decimal mark that a cell proves its file to use. "1,250" proves nothing. */
export function provenDecimalMark(cell: string): DecimalMark | null {
  if (THOUSANDS_OR_DECIMALS.test(cell)) return null;
  return (/^\d*([.,])\d+$/.exec(cell)?.[1] as DecimalMark | undefined) ?? null;
}

/** Null for a blank, which is never 0. `mark` is the file's decimal mark, where its cells agree on one. */
function readNumber(cell: string, mark: DecimalMark | null): number | null {
  if (NO_VALUE.test(cell)) return null;
  if (cell.length > LONGEST_NUMBER) throw new RowRefusal('badNumber', cell);
  const text = cell.replace(/^\+|\s?g$/gi, '');
  const doubtful = THOUSANDS_OR_DECIMALS.exec(text)?.[1];
  if (doubtful && mark === null) throw new RowRefusal('ambiguousNumber', cell);
  const groupMark = doubtful && doubtful === mark ? undefined : GROUPED.exec(text)?.[1];
  const plain = groupMark ? text.split(groupMark).join('') : text;
  const value = PLAIN.test(plain) ? Number(plain.replace(',', '.')) : NaN;
  if (!Number.isFinite(value)) throw new RowRefusal('badNumber', cell);
  return value;
}

/** One row's cells, by the names that a source gives its columns. */
export class Cells<Column extends string = string> {
  constructor(
    private readonly cells: readonly string[],
    private readonly columns: Readonly<Partial<Record<Column, number>>>,
    private readonly decimalMark: DecimalMark | null,
  ) {}

  text(column: Column): string {
    return this.cells[this.columns[column] ?? -1] ?? '';
  }

  /** Empty also where the cell only says that it has no value. */
  given(column: Column): string {
    const text = this.text(column);
    return NO_VALUE.test(text) ? '' : text;
  }

  number(column: Column): number | null {
    return readNumber(this.text(column), this.decimalMark);
  }

  /** Grams of carbohydrate, which a row must have. `food` names the row in the report. */
  carbs(column: Column, food: string, most: number = LIMITS.directCarbs): number {
    const carbs = this.number(column);
    if (carbs === null) throw new RowRefusal('blankCarbs', food);
    if (carbs > most) throw new RowRefusal('tooMuchCarbs', this.text(column));
    return carbs;
  }
}
