import { add, scale } from '../counting/decimal';

export type NumberProblem = 'empty' | 'notANumber' | 'ambiguous';
export type TypedNumber = { value: number; problem?: never } | { value?: never; problem: NumberProblem };

export interface NumberField {
  /** Accept "1/2", "1 1/2" and "½". */
  fractions?: boolean;
  /** Accept "412-280" and "100+50" and, with `fractions`, "450/4". */
  sums?: boolean;
  /** The field never holds thousands, so "1,250" can only be one and a quarter. */
  belowThousand?: boolean;
}

const DECIMAL = /^(\d{1,9}([.,]\d{0,9})?|[.,]\d{1,9})$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SPACED_THOUSANDS = /^[1-9]\s\d{3}([.,]\d{1,9})?$/;
const FRACTION = /^(?:(\d{1,4})\s+)?(\d{1,2})\s*\/\s*([1-9]\d?)$/;
const DIVISION = /^([\d.,]+)\s*\/\s*([1-9]\d?)$/;
const SIGN = /[-+−–]/;
const MINUS = /^[-−–]/;
const BEFORE_SIGN = /(?=[-+−–])/;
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

/** Its terms are plain numbers: "1-1/2" is also a way to write one and a half. */
function parseSum(text: string, { belowThousand }: NumberField): TypedNumber {
  let total = 0;
  for (const term of text.split(BEFORE_SIGN)) {
    const { value, problem } = parseTypedNumber(term.replace(SIGN, ''), { belowThousand });
    if (problem) return { problem: problem === 'ambiguous' ? problem : 'notANumber' };
    total = add(total, MINUS.test(term) ? -value : value);
  }
  return { value: total };
}

function parseDivision(text: string, { belowThousand }: NumberField): number | null {
  const [, whole = '', parts = ''] = DIVISION.exec(text) ?? [];
  const { value } = parseTypedNumber(whole, { belowThousand });
  // "13/4" may be "1 3/4" without its space, and a count of portions is never shared out so.
  const mayBeMixed = /^\d[1-7]$/.test(whole) && Number(whole[1]) < Number(parts) && Number(parts) <= 8;
  return value === undefined || mayBeMixed || belowThousand ? null : scale(value, 1, Number(parts), 6);
}

/** Reads a number as people type it in French or English, with a comma or a point. Never guesses. */
export function parseTypedNumber(typed: string, field: NumberField = {}): TypedNumber {
  const text = typed.trim();
  if (text === '') return { problem: 'empty' };
  if (!field.belowThousand && THOUSANDS_OR_DECIMALS.test(text)) return { problem: 'ambiguous' };
  if (DECIMAL.test(text) || (!field.belowThousand && SPACED_THOUSANDS.test(text))) {
    return { value: Number(text.replace(/\s/, '').replace(',', '.')) };
  }
  if (field.sums && text.search(SIGN) > 0) return parseSum(text, field);
  const fraction = field.fractions
    ? (parseFraction(text) ?? (field.sums ? parseDivision(text, field) : null))
    : null;
  return fraction === null ? { problem: 'notANumber' } : { value: fraction };
}
