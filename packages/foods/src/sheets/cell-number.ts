export type DecimalMark = '.' | ',';

/** `value` is null for a cell that gives no figure, which is never 0. */
export type CellNumber =
  { value: number | null; problem?: never } | { value?: never; problem: 'notANumber' | 'ambiguous' };

export interface NumberColumn {
  /** The file's decimal mark, where its cells agree on one. */
  mark?: DecimalMark | null;
  /** The column's own unit, which a cell may repeat. Grams by default. */
  unit?: RegExp;
  /** The column cannot hold thousands, so without a `mark` "1,250" is one and a quarter. */
  belowThousand?: boolean;
}

/** How people, spreadsheets and databases write "no value". */
const NO_VALUE = /^([-–—?]*|#?n[./]?[acd]\.?|null|none|nan|unknown|inconnue?)$/i;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^[1-9]\d{0,2}(?:([.,\s'’])\d{3})(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GRAMS = /\s?gr?$/i;
const LONGEST_NUMBER = 40;

export function hasNoValue(cell: string): boolean {
  return NO_VALUE.test(cell);
}

/** Finds the decimal mark that a file's figures prove it to use. "1,250" proves nothing. */
export class DecimalMarkFinder {
  private readonly marks = new Set<DecimalMark>();

  add(cell: string): void {
    const mark = /^\d*([.,])\d+$/.exec(cell)?.[1];
    if (mark && !THOUSANDS_OR_DECIMALS.test(cell)) this.marks.add(mark as DecimalMark);
  }

  /** Null when the figures show neither mark, or both. */
  settle(): DecimalMark | null {
    const [mark = null, other] = this.marks;
    return other ? null : mark;
  }
}

/** A figure of 0 or more as spreadsheets write it, in a list of foods or in a diary. Never guesses. */
export function cellNumber(cell: string, column: NumberColumn = {}): CellNumber {
  if (hasNoValue(cell)) return { value: null };
  if (cell.length > LONGEST_NUMBER) return { problem: 'notANumber' };
  const text = cell.replace(/^['+]\s?/, '').replace(column.unit ?? GRAMS, '');
  const doubtful = THOUSANDS_OR_DECIMALS.exec(text)?.[1];
  const mark = column.mark ?? (column.belowThousand ? doubtful : undefined);
  if (doubtful && !mark) return { problem: 'ambiguous' };
  const groupMark = doubtful && doubtful === mark ? undefined : GROUPED.exec(text)?.[1];
  const plain = groupMark ? text.split(groupMark).join('') : text;
  const value = PLAIN.test(plain) ? Number(plain.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? { value } : { problem: 'notANumber' };
}
