import { GRAM } from '../words/units';
import { combined, UNCLEAR, withHalfMore, type Amount } from './amount';
import { AT, CARBS, OF, PER, SHARING, TIMES, VAGUE, WEIGHING } from './line-words';
import { NOUNS, PACKAGING, SIZES, UNITS } from './measure-words';
import { AND_A_HALF, ARTICLE, readNumber } from './numbers';
import { endOfRun, type Found, type Token } from './tokens';

/** Where "and a half" ends, unless it starts another food: "a pear and a half banana", "toast and a half of an apple". */
export function halfMoreEnd(tokens: readonly Token[], at: number, afterMeasure: boolean): number | null {
  const half = AND_A_HALF(tokens, at);
  if (!half) return null;
  const after = tokens[half.next];
  const ends = !after || after.type === 'stop' || /^(and|et|with|avec)$/.test(after.word);
  return ends || (afterMeasure && OF(tokens, half.next)) ? half.next : null;
}

/** The sizes and the words for a pack that come before a measure. */
function readQualifiers(tokens: readonly Token[], at: number): Found<Amount> {
  const meaning: Amount = { sizes: [] };
  let next = at;
  // "Petite cuillère" is a measure of its own.
  while (!NOUNS(tokens, next)) {
    const [size, pack] = [SIZES(tokens, next), PACKAGING(tokens, next)];
    if (pack)
      meaning.packaging = [
        ...(meaning.packaging ?? []),
        ...tokens.slice(next, pack.next).map(({ word }) => word),
      ];
    else if (size) meaning.sizes.push(size.meaning);
    else break;
    next = (pack ?? size)?.next ?? next;
  }
  return { meaning, next };
}

/** "large slices", "tranches fines". A size with no noun is left to the food's name: "whole milk". */
function readHousehold(tokens: readonly Token[], at: number): Found<Amount> | null {
  const before = readQualifiers(tokens, at);
  const noun = NOUNS(tokens, before.next);
  if (!noun)
    return before.meaning.packaging && OF(tokens, before.next)
      ? { meaning: { ...before.meaning, noun: 'serving' }, next: before.next }
      : null;
  // "A half-cup serving".
  const second = NOUNS(tokens, noun.next);
  const end = second?.meaning === 'serving' ? second.next : noun.next;
  const after = readQualifiers(tokens, end);
  const ends = tokens[after.next]?.type !== 'word' && tokens[after.next]?.type !== 'name';
  const { meaning, next } = ends || OF(tokens, after.next) ? after : { meaning: { sizes: [] }, next: end };
  return { meaning: combined({ ...before.meaning, noun: noun.meaning }, meaning), next };
}

/** "150 g", and "1 lb 2 oz". */
function readWeight(tokens: readonly Token[], at: number): Found<Amount> | null {
  const number = readNumber(tokens, at);
  const unit = number && UNITS(tokens, number.next);
  if (!unit) return null;
  const measured = { value: number.meaning, unit: unit.meaning };
  const ounces = unit.meaning.names.includes('lb') ? readWeight(tokens, unit.next) : null;
  const rest = ounces?.meaning.measured;
  if (ounces && rest?.unit.ounce)
    return {
      ...ounces,
      meaning: { sizes: [], measured: { ...rest, value: 16 * measured.value + rest.value } },
    };
  return { meaning: { measured, sizes: [], ...(number.range && { range: true }) }, next: unit.next };
}

/** What follows a carbohydrate figure that is a rate: "per 100 g", or "per slice". */
function readRate(tokens: readonly Token[], at: number): Found<Pick<Amount, 'per' | 'sharing'>> | null {
  const per = PER(tokens, at);
  const weight = per && readWeight(tokens, per.next);
  if (weight) return { meaning: { per: weight.meaning.measured }, next: weight.next };
  if (!per || !/^(per|par|\/)$/.test(tokens[at]?.word ?? '')) return null;
  const noun = NOUNS(tokens, per.next);
  // A serving or a pack may hold several of what was counted.
  const one = tokens[per.next]?.type === 'word' && !/serving|packet|box/.test(noun?.meaning ?? '');
  const meaning = one ? { sharing: 'each' as const } : { per: { value: NaN, unit: GRAM } };
  return { meaning, next: noun?.next ?? Math.min(per.next + 1, tokens.length) };
}

function readMeasured(tokens: readonly Token[], at: number): Found<Amount> | null {
  const number = readNumber(tokens, at);
  if (!number) return null;
  const weight = readWeight(tokens, at);
  const carbs = CARBS(tokens, (weight ?? number).next);
  const last = carbs ?? weight;
  if (!last) return null;
  // On a label, "62 g per 100 g" is of carbohydrate.
  const perWeight = readRate(tokens, last.next);
  const rate = carbs || perWeight?.meaning.per?.value === 100 ? perWeight : null;
  const sharing = SHARING(tokens, last.next);
  const meaning = {
    ...(weight?.meaning ?? {
      measured: { value: number.meaning, unit: GRAM },
      sizes: [],
      range: number.range,
    }),
    ...((carbs ?? rate) && { carbs: true }),
    ...(sharing && { sharing: sharing.meaning }),
    ...rate?.meaning,
  };
  return { meaning, next: (rate ?? sharing ?? last).next };
}

/** "carbs: 30 g". */
function readCarbsFirst(tokens: readonly Token[], at: number): Found<Amount> | null {
  const carbs = CARBS(tokens, at);
  const number = carbs && readNumber(tokens, carbs.next + (tokens[carbs.next]?.type === 'mark' ? 1 : 0));
  if (!number) return null;
  const unit = UNITS(tokens, number.next);
  const rate = readRate(tokens, (unit ?? number).next);
  const measured = { value: number.meaning, unit: unit?.meaning ?? GRAM };
  const meaning = { measured, carbs: true, sizes: [], range: number.range, ...rate?.meaning };
  return { meaning, next: (rate ?? unit ?? number).next };
}

function readCounted(tokens: readonly Token[], at: number): Found<Amount> | null {
  const timesFirst = TIMES(tokens, at);
  const number = readNumber(tokens, timesFirst?.next ?? at);
  if (!number) return null;
  const times = timesFirst ? null : TIMES(tokens, number.next);
  const household = readHousehold(tokens, (times ?? number).next);
  const meaning: Amount = {
    sizes: [],
    ...household?.meaning,
    count: number.meaning,
    times: Boolean(timesFirst ?? times),
    ...(number.range && { range: true }),
  };
  const counted = { meaning, next: (household ?? times ?? number).next };

  // The weight of each: "2 x 125 g", "2 pots de 125 g", "a small 330 ml can", "2 (12 oz) cans".
  const bracket = tokens[counted.next]?.word === '(' ? 1 : 0;
  const sizesEnd = endOfRun(tokens, counted.next + bracket, SIZES);
  const link = household
    ? (OF(tokens, counted.next) ?? TIMES(tokens, counted.next) ?? counted)
    : { next: sizesEnd };
  const each = readMeasured(tokens, link.next);
  // "A side of 20 g ketchup" ends its measure with "of".
  if (!each || (link === counted && !OF(tokens, counted.next - 1))) return counted;
  const noun = household
    ? null
    : readHousehold(tokens, each.next + (tokens[each.next]?.word === ')' ? 1 : 0));
  if (bracket && !noun) return counted;
  // "one fifty grams" and "2 150 g" may each be one number, unlike "2 12 oz cans".
  const sameType = tokens[counted.next - 1]?.type === tokens[counted.next]?.type && sizesEnd === counted.next;
  const runsOn = !household && !noun && !meaning.times && sameType && !ARTICLE(tokens, at);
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
  return {
    ...household,
    meaning: { ...household.meaning, count: plural ? 2 : 1, ...(plural && { vague: true }) },
  };
}

/** The amount that starts at a token. `opensItem` allows one with no number. */
export function readAmount(tokens: readonly Token[], at: number, opensItem: boolean): Found<Amount> | null {
  const lead = WEIGHING(tokens, at) ?? AT(tokens, at);
  const led = lead && readMeasured(tokens, lead.next);
  if (led && (led.meaning.carbs || !AT(tokens, at)))
    return { ...led, meaning: { ...led.meaning, weighed: true } };

  const vague = VAGUE(tokens, at);
  const counted = readCounted(tokens, at);
  // "a little glass of" is an amount, and "a little" is not.
  if (vague && vague.next >= (counted?.next ?? 0)) {
    const next = OF(tokens, vague.next)?.next ?? vague.next;
    return (
      readWeight(tokens, next) ?? { meaning: { ...vague.meaning, vague: true, sizes: [] }, next: vague.next }
    );
  }

  let found = readMeasured(tokens, at);
  const container = found && !found.meaning.carbs && readHousehold(tokens, found.next);
  if (found && container)
    found = { meaning: combined(found.meaning, container.meaning), next: container.next };
  found ??= readCarbsFirst(tokens, at) ?? counted ?? (opensItem ? readUncounted(tokens, at) : null);
  const halfEnd = found && halfMoreEnd(tokens, found.next, true);
  return found && halfEnd ? { meaning: withHalfMore(found.meaning), next: halfEnd } : found;
}
