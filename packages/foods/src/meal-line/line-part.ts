import type { Quantity } from '@carb-diary/core/counting/items';
import type { Food } from '@carb-diary/core/records/food';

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
 * A `minor` food is a guess that is counted unasked, since no likely reading is more than `leeway` grams away.
 */
export type Reading =
  | { status: 'food'; food: Food; quantity: Quantity; minor?: boolean; leeway?: number; others: LineMatch[] }
  | ({ status: 'direct' } & Figure)
  | {
      status: 'unsettled';
      reason: UnsettledReason;
      proposal?: Proposal;
      figure?: Figure;
      others: LineMatch[];
    };

/** Where an item stands in its line. `text` is `line.slice(start, end)`. */
export interface Span {
  text: string;
  start: number;
  end: number;
  /** Where the part before it ends and the part after it starts. What lies between parts names no food. */
  before: number | null;
  after: number | null;
}

/** One item of a line. `words` is what the user's choice for it is remembered by. */
export type LinePart = Span & Reading & { words: string };

/** The line without those parts, and without the separators and chatter around them. */
export function lineWithout(line: string, parts: readonly Span[]): string {
  const kept: string[] = [];
  const removed = new Set(parts.map(({ end }) => end));
  let from: number | null = 0;
  for (const { before, after } of [...parts].sort((a, b) => a.start - b.start)) {
    if (from !== null && before !== null && !removed.has(before)) kept.push(line.slice(from, before));
    from = after;
  }
  if (from !== null) kept.push(line.slice(from));
  // A semicolon keeps the neighbours from being read as one name: "mac and 1 egg and cheese".
  return kept.join('; ');
}
