import { GRAM, type Unit } from '../words/units';
import { CARBS, OF, PER, SHARING, TIMES, VAGUE } from './line-words';
import { NOUNS, SIZES, UNITS, type Size } from './measure-words';
import { AND_A_HALF, readNumber } from './numbers';
import type { Found, Token } from './tokens';

/** An amount as it was typed, before any food is known. A number is NaN when it is not clear. */
export interface Amount {
  /** Of `noun`, or of the food itself. */
  count?: number;
  noun?: string;
  sizes: Size[];
  /** A weight or a volume. */
  measured?: { value: number; unit: Unit };
  /** What `measured` is the amount of, when there is a count too. */
  sharing?: 'each' | 'all';
  /** `measured` is carbohydrate. */
  carbs?: boolean;
  /** The count came with "x", so the number cannot be a weight that lacks its unit. */
  times?: boolean;
  vague?: boolean;
}

export const UNCLEAR: Amount = { count: NaN, sizes: [] };

/** A count and a weight of the same food as one amount. Two of a kind contradict each other. */
export function combined(first: Amount, second: Amount): Amount {
  const clash = (['count', 'noun', 'measured'] as const).some((key) => key in first && key in second);
  if (clash || first.carbs) return UNCLEAR;
  const times = first.times || second.times;
  const both = {
    ...(times && { sharing: 'each' as const }),
    ...first,
    ...second,
    sizes: [...first.sizes, ...second.sizes],
  };
  // "An apple 30 g carbs" may be one item or two.
  return both.carbs && !both.sharing ? UNCLEAR : both;
}

export function withHalfMore(amount: Amount): Amount {
  const { count, measured } = amount;
  if (count === undefined && measured)
    return { ...amount, measured: { ...measured, value: measured.value + 0.5 } };
  return count === undefined || measured ? UNCLEAR : { ...amount, count: count + 0.5 };
}

/** Where "and a half" ends, unless it starts another food: "a pear and a half banana". */
export function halfMoreEnd(tokens: readonly Token[], at: number): number | null {
  const half = AND_A_HALF(tokens, at);
  if (!half) return null;
  const after = tokens[half.next];
  return !after || after.type === 'stop' || /^(of|de|d|and|et|with|avec)$/.test(after.word)
    ? half.next
    : null;
}

function readSizes(tokens: readonly Token[], at: number): Found<Size[]> {
  const found: Found<Size[]> = { meaning: [], next: at };
  for (let size = SIZES(tokens, at); size; size = SIZES(tokens, size.next)) {
    // "Petite cuillère" is a measure of its own.
    if (NOUNS(tokens, found.next)) break;
    found.meaning.push(size.meaning);
    found.next = size.next;
  }
  return found;
}

/** "large slices", "tranches fines". A size with no noun is left to the food's name: "whole milk". */
function readHousehold(tokens: readonly Token[], at: number): Found<Amount> | null {
  const before = readSizes(tokens, at);
  const noun = NOUNS(tokens, before.next);
  if (!noun) return null;
  const after = readSizes(tokens, noun.next);
  const ends = tokens[after.next]?.type !== 'word' && tokens[after.next]?.type !== 'name';
  const { meaning: sizes, next } = ends || OF(tokens, after.next) ? after : { meaning: [], next: noun.next };
  return { meaning: { noun: noun.meaning, sizes: [...before.meaning, ...sizes] }, next };
}

function readMeasured(tokens: readonly Token[], at: number): Found<Amount> | null {
  const number = readNumber(tokens, at);
  if (!number) return null;
  const unit = UNITS(tokens, number.next);
  const carbs = CARBS(tokens, unit?.next ?? number.next);
  const last = carbs ?? unit;
  if (!last) return null;
  const per = carbs && PER(tokens, last.next);
  const rate = per && (readMeasured(tokens, last.next + 1) ?? per);
  const measured = { value: rate ? NaN : number.meaning, unit: unit?.meaning ?? GRAM };
  const sharing = SHARING(tokens, last.next);
  const meaning = {
    measured,
    sizes: [],
    ...(carbs && { carbs: true }),
    ...(sharing && { sharing: sharing.meaning }),
  };
  return { meaning, next: (rate ?? sharing ?? last).next };
}

/** "carbs: 30 g". */
function readCarbsFirst(tokens: readonly Token[], at: number): Found<Amount> | null {
  const carbs = CARBS(tokens, at);
  const number = carbs && readNumber(tokens, carbs.next + (tokens[carbs.next]?.type === 'mark' ? 1 : 0));
  if (!number) return null;
  const unit = UNITS(tokens, number.next);
  const measured = { value: number.meaning, unit: unit?.meaning ?? GRAM };
  return { meaning: { measured, carbs: true, sizes: [] }, next: (unit ?? number).next };
}

function readCounted(tokens: readonly Token[], at: number): Found<Amount> | null {
  const timesFirst = TIMES(tokens, at);
  const number = readNumber(tokens, timesFirst?.next ?? at);
  if (!number) return null;
  const times = timesFirst ? null : TIMES(tokens, number.next);
  const household = readHousehold(tokens, (times ?? number).next);
  const meaning = {
    sizes: [],
    ...household?.meaning,
    count: number.meaning,
    times: Boolean(timesFirst ?? times),
  };
  const counted = { meaning, next: (household ?? times ?? number).next };

  // The weight of each: "2 x 125 g", "2 pots de 125 g", "a 330 ml can".
  const link = household ? (OF(tokens, counted.next) ?? TIMES(tokens, counted.next)) : counted;
  const each = link && readMeasured(tokens, link.next);
  if (!each) return counted;
  // "one fifty grams" and "2 150 g" may each be one number.
  const runsOn =
    !household && !meaning.times && tokens[counted.next - 1]?.type === tokens[counted.next]?.type;
  const noun = household ? null : readHousehold(tokens, each.next);
  const both = combined({ ...meaning, ...noun?.meaning, sharing: 'each' }, each.meaning);
  return { meaning: runsOn ? UNCLEAR : both, next: (noun ?? each).next };
}

/** "glass of milk" is one glass. "slices of bread" has no amount. */
function readUncounted(tokens: readonly Token[], at: number): Found<Amount> | null {
  const household = readHousehold(tokens, at);
  // In "bar 17 g carbs", "bar" names the figure and is no measure.
  if (!household || readMeasured(tokens, household.next)?.meaning.carbs) return null;
  const plural = tokens
    .slice(at, household.next)
    .some(({ word }) => /[^so][sx]$/.test(word) && word !== 'box');
  return { ...household, meaning: { ...household.meaning, ...(plural ? { vague: true } : { count: 1 }) } };
}

/** The amount that starts at a token. `opensItem` allows one with no number. */
export function readAmount(tokens: readonly Token[], at: number, opensItem: boolean): Found<Amount> | null {
  const vague = VAGUE(tokens, at);
  const counted = readCounted(tokens, at);
  // "a little glass of" is an amount, and "a little" is not.
  if (vague && vague.next >= (counted?.next ?? 0))
    return { meaning: { vague: true, sizes: [] }, next: vague.next };

  let found = readMeasured(tokens, at);
  const container = found && !found.meaning.carbs && readHousehold(tokens, found.next);
  if (found && container)
    found = { meaning: combined(found.meaning, container.meaning), next: container.next };
  found ??= readCarbsFirst(tokens, at) ?? counted ?? (opensItem ? readUncounted(tokens, at) : null);
  const halfEnd = found && halfMoreEnd(tokens, found.next);
  return found && halfEnd ? { meaning: withHalfMore(found.meaning), next: halfEnd } : found;
}
