import type { Food } from '@carb-diary/core/food';
import type { Quantity } from '@carb-diary/core/items';

export interface LineMatch {
  food: Food;
  /** The typed amount as it applies to this food, if it does. */
  quantity: Quantity | null;
}

/**
 * - `noAmount`: none was given, or a vague one ("some").
 * - `badAmount`: it is impossible, or can be read in two ways.
 * - `unknownMeasure`: the food cannot be measured that way.
 * - `unsureFood`: some foods match, and none surely.
 * - `noFood`: nothing matches.
 * - `tooLong`: the line is past the limit on characters or items.
 */
export type UnsettledReason =
  'noAmount' | 'badAmount' | 'unknownMeasure' | 'unsureFood' | 'noFood' | 'tooLong';

/** `others` has the best first. In an unsettled part whose food is sure, that food is the first. */
export type Reading =
  | { status: 'food'; food: Food; quantity: Quantity; others: LineMatch[] }
  | { status: 'direct'; grams: number; name: string }
  | { status: 'unsettled'; reason: UnsettledReason; others: LineMatch[] };

/** One item of a line. `text` is `line.slice(start, end)`. */
export type LinePart = { text: string; start: number; end: number } & Reading;

const SEPARATORS_AFTER = /^(?:[\s,;+&!?]|\.(?!\d)|(?:and|et|with|avec|plus|then|puis)(?=\s|$))*/i;
const SEPARATORS_BEFORE = /(?:[\s,;+&]|\s(?:and|et|with|avec|plus|then|puis))*$/i;

/** The line without those parts and their separators. */
export function lineWithout(line: string, parts: readonly LinePart[]): string {
  return [...parts]
    .sort((a, b) => b.start - a.start)
    .reduce((text, { start, end }) => {
      const after = text.slice(end).replace(SEPARATORS_AFTER, '');
      const before = text.slice(0, start);
      return after === '' ? before.replace(SEPARATORS_BEFORE, '') : before + after;
    }, line);
}
