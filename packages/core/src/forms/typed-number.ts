export type NumberProblem = 'empty' | 'notANumber' | 'ambiguous';
export type TypedNumber = { value: number; problem?: never } | { value?: never; problem: NumberProblem };

export interface NumberField {
  /** Accept "1/2", "1 1/2" and "½". */
  fractions?: boolean;
  /** The field never holds thousands, so "1,250" can only be one and a quarter. */
  belowThousand?: boolean;
}

const DECIMAL = /^(\d{1,9}([.,]\d{0,9})?|[.,]\d{1,9})$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SPACED_THOUSANDS = /^[1-9]\s\d{3}([.,]\d{1,9})?$/;
const FRACTION = /^(?:(\d{1,4})\s+)?(\d{1,2})\s*\/\s*([1-9]\d?)$/;
const FRACTION_SIGNS: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅛': '1/8',
};

function parseFraction(text: string): number | null {
  const spelled = text.replace(/[½⅓⅔¼¾⅛]/, (sign) => ` ${FRACTION_SIGNS[sign] ?? ''}`).trim();
  const match = FRACTION.exec(spelled);
  if (!match) return null;
  const part = Number(match[2]) / Number(match[3]);
  // "11/2" is far more often "1 1/2" without its space than five and a half.
  if (part > 1 && match[2]?.length !== 1) return null;
  return Number(match[1] ?? 0) + part;
}

/** Reads a number as people type it in French or English, with a comma or a point. Never guesses. */
export function parseTypedNumber(typed: string, field: NumberField = {}): TypedNumber {
  const text = typed.trim();
  if (text === '') return { problem: 'empty' };
  if (!field.belowThousand && THOUSANDS_OR_DECIMALS.test(text)) return { problem: 'ambiguous' };
  if (DECIMAL.test(text) || (!field.belowThousand && SPACED_THOUSANDS.test(text))) {
    return { value: Number(text.replace(/\s/, '').replace(',', '.')) };
  }
  const fraction = field.fractions ? parseFraction(text) : null;
  return fraction === null ? { problem: 'notANumber' } : { value: fraction };
}
