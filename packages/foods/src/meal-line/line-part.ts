import type { Quantity } from '@carb-diary/core/counting/items';
import type { Food } from '@carb-diary/core/records/food';
import { CONJUNCTIONS, PLACES } from './line-words';
import { withoutChatter } from './split-line';
import { tokenize, type Token } from './tokens';

export interface LineMatch {
  food: Food;
  /** The typed amount as it applies to this food, if it does. */
  quantity: Quantity | null;
}

/** Our best reading of a part that is not sure. It counts only once the user has accepted it. */
export interface Proposal extends LineMatch {
  quantity: Quantity;
}

/** Carbohydrate with no food, under the words that were typed for it. */
export interface Figure {
  grams: number;
  name: string;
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

/**
 * `others` has the best first. In an unsettled part, the food that is proposed or sure is the first.
 * It proposes a food (`proposal`), a `figure` such as that of a burger without its bun, or neither.
 * A `minor` food is a guess that is counted unasked, since no likely reading holds much more or less.
 */
export type Reading =
  | { status: 'food'; food: Food; quantity: Quantity; minor?: boolean; others: LineMatch[] }
  | ({ status: 'direct' } & Figure)
  | {
      status: 'unsettled';
      reason: UnsettledReason;
      proposal?: Proposal;
      figure?: Figure;
      others: LineMatch[];
    };

/** One item of a line. `text` is `line.slice(start, end)`, and `words` is what a choice is remembered by. */
export type LinePart = { text: string; start: number; end: number; words: string } & Reading;

/** The line without those parts and their separators. */
export function lineWithout(line: string, parts: readonly LinePart[]): string {
  const without = (text: string, { start, end }: LinePart): string => {
    const [before, after] = [text.slice(0, start), text.slice(end)];
    const [last, next] = [meaningful(before).pop(), meaningful(after)[0]];
    if (!last) return next ? after.slice(next.start) : '';
    if (!next) return before.slice(0, last.end);
    // A semicolon keeps the neighbours from being read as one name: "mac and 1 egg and cheese".
    return `${before.slice(0, last.end)}; ${after.slice(next.start)}`;
  };
  return [...parts].sort((a, b) => b.start - a.start).reduce(without, line);
}

function meaningful(text: string): Token[] {
  const tokens = withoutChatter(tokenize(text));
  return tokens.filter(({ type }, at) => type !== 'stop' && !CONJUNCTIONS(tokens, at) && !PLACES(tokens, at));
}
