import { round } from '@carb-diary/core/counting/decimal';
import { isArticle } from './amount';
import { changedCarbs, isFilling, isPartOf, says, type Read } from './dish-parts';
import { asProposal, carbsOf, nounsOf, type Guess, type ItemReader } from './guess';
import type { LikelyFood } from './likely/likely-foods';
import { queryOf } from './likely/query';
import { NOT, type Link } from './line-words';
import { amountOf } from './quantity';
import { guessLikely, namedFood, readItem } from './read-item';
import { textOf } from './read-name';
import { pastChoice } from './remembered';
import type { TypedItem } from './split-line';
import { asWords } from './tokens';
import { asSeveralFoods } from './two-foods';

/** The most items that may describe the one before them. */
const MOST_FOLLOWERS = 4;
/** How many times heavier a counted thing may become by what is said to be on it. */
const MOST_HEAVIER = 1.8;
const SUGAR = /^(added |de )?(sugar|sucre)/;

const alone = (item: TypedItem, reader: ItemReader): Read => ({
  item,
  guess: reader.recall('item', [item], () => readItem(item, reader)),
});

/** Several items as one, which spans them all. */
function joined(first: TypedItem, followers: readonly TypedItem[]): TypedItem {
  const all = [first, ...followers];
  // In "a hot dog on a bun weighing 100 g", the weight is of both.
  const weight = first.amount?.measured ? undefined : followers.find(({ amount }) => amount?.weighed)?.amount;
  return {
    ...first,
    end: Math.max(...all.map(({ end }) => end)),
    name: all.flatMap(({ name }) => name),
    aside: all.flatMap(({ aside }) => aside),
    amount: weight ?? first.amount,
  };
}

function mayDescribe({ link, amount, rate, name }: TypedItem): boolean {
  if (link === 'apart' || rate || amount?.carbs || name.some(({ type }) => type === 'denied')) return false;
  return !amount || (link !== 'and' && link !== 'comma' && (isArticle(amount) || amount.weighed === true));
}

/** Whether a food's name takes in what follows an item, as "Omelet with cheese" does. */
function explains(
  match: LikelyFood,
  own: LikelyFood | undefined,
  followers: readonly TypedItem[],
  reader: ItemReader,
): boolean {
  if (match.loose || match.addsFood || (own && !own.loose && match.score <= own.score)) return false;
  const { terms } = queryOf(
    ['', ...followers.map(({ name }) => textOf(name))],
    '',
    reader.catalog,
    reader.lineLanguage,
  );
  const lacked = new Set(match.unexplained.map(({ key }) => key));
  return followers.every(({ link }, at) => {
    const strong = terms.filter((term) => term.clause === at + 1 && term.strong);
    const held = strong.filter(({ key }) => !lacked.has(key));
    const last = at === followers.length - 1;
    if (link === 'madeWith' && !last) return true;
    // "Apple and juice" is no apple juice, and "yogurt, fruit" is two foods.
    if (link === 'comma' && at === 0 && strong.length > 0) return false;
    const listed = link === 'and' && at === 0;
    if (
      !match.compound &&
      (listed || (link !== 'madeWith' && held.some(({ key, head }) => head && match.head.includes(key))))
    )
      return false;
    return strong.length === 0 || held.some(({ head }) => head) || held.length * 2 >= strong.length;
  });
}

/** Reads "a ham and mushroom pie" as one food, when some name has every word and the last one as its noun. */
function withSharedNoun(whole: TypedItem, followers: readonly TypedItem[], reader: ItemReader): Guess | null {
  const and = followers.findIndex(({ link }) => link === 'and');
  const last = followers[and];
  if (!last || reader.lineLanguage !== 'en' || followers.slice(0, and).some(({ link }) => link !== 'comma'))
    return null;
  const nouns = nounsOf(last, reader);
  if (nouns.length < 2 && !followers[and + 1]?.amount) return null;
  const likely = reader
    .likely(whole)
    .filter(
      ({ loose, compound, addsFood, unexplained, head }) => (nouns.length < 2 || head.includes(nouns[nouns.length - 1] ?? '')) &&
        !loose && compound && !addsFood && !unexplained.some(({ strong }) => strong),
    );
  return likely.length > 0 ? guessLikely(whole, likely, reader) : null;
}

/** The item with as many of those after it as one food's name takes in. Null when that is none. */
function withDescriptions(
  item: TypedItem,
  rest: readonly TypedItem[],
  reader: ItemReader,
): (Read & { taken: number }) | null {
  const end = rest.findIndex((one) => !mayDescribe(one));
  for (let taken = Math.min(end < 0 ? rest.length : end, MOST_FOLLOWERS); taken > 0; taken--) {
    const followers = rest.slice(0, taken);
    const whole = joined(item, followers);
    const guess = reader.recall('whole', [item, ...followers], (): Guess | null => {
      // "Peaches in juice" is a name, whose "in" was taken for a separator.
      const named =
        taken === 1 && rest[0]?.link === 'on' && !rest[0].amount && namedFood(whole, reader).choice?.foods[0];
      if ((named && / (in|on|dans|sur) /.test(named.name)) || pastChoice(whole, reader.history))
        return readItem(whole, reader);
      const shared = withSharedNoun(whole, followers, reader);
      if (shared) return shared;
      const likely = reader
        .likely(item, followers)
        .filter((match) => explains(match, reader.likely(item)[0], followers, reader));
      const best = reader.likely(item, followers)[0]?.score ?? 0;
      if (!likely[0] || likely[0].score < best - 1) return null;
      // The sizes of what follows are not the item's.
      const merged = guessLikely({ ...whole, name: item.name }, likely, reader);
      // "3 pancakes with syrup" are not three stacks.
      const single =
        (item.amount?.count ?? 0) > 1 && !item.amount?.measured ? alone(item, reader).guess.match : undefined;
      return single &&
        merged.match &&
        amountOf(merged.match.quantity) > MOST_HEAVIER * amountOf(single.quantity)
        ? null
        : merged;
    });
    if (guess) return { item: whole, guess, taken };
  }
  return null;
}

const hasAmount = (item: TypedItem | undefined): boolean => item?.amount !== undefined && !item.amount.vague;

/** Whether a smoothie or a salad is followed by all that is in it, each with its amount. */
function listsParts(
  { name, amount }: TypedItem,
  [first, second]: readonly TypedItem[],
  reader: ItemReader,
): boolean {
  const all = hasAmount(first) && hasAmount(second) && second?.link !== 'apart';
  const tied = first?.link === 'with' || first?.link === 'madeWith';
  return all && tied && !amount?.measured && says(textOf(name), reader.catalog.words.mixtures);
}

/** A dish with those of the next items that are its own parts, which set them and are not counted twice. */
function withParts(
  dish: Read,
  rest: readonly TypedItem[],
  filling: Link | undefined,
  reader: ItemReader,
): { reads: Read[]; taken: number } {
  const parts: Read[] = [];
  const listed = listsParts(dish.item, rest, reader);
  for (const item of reader.uncooked ? [] : rest) {
    const continues = (filling !== undefined || parts.length > 0) && (item.link === 'and' || item.link === 'comma');
    if (
      item.link === 'apart' ||
      (!continues && /and|comma/.test(item.link)) ||
      item.amount?.carbs ||
      item.rate
    )
      break;
    const part = alone(item, reader);
    const tie = continues ? (parts[0]?.item.link ?? filling) : undefined;
    const isIn = listed
      ? hasAmount(item) && part.guess.match
      : (!hasAmount(item) && isFilling(dish, part, tie ?? item.link, reader)) ||
        ((parts.length > 0 || !continues) && isPartOf(dish, part, reader));
    if (!isIn) break;
    parts.push(part);
  }
  const [first, ...others] = parts;
  if (!first) return { reads: [dish], taken: 0 };
  // A smoothie of a banana and some milk is no more than those.
  if (listed)
    return {
      reads: [
        { item: { ...first.item, start: dish.item.start }, guess: asProposal(first.guess) },
        ...others.map(({ item, guess }) => ({ item, guess: asProposal(guess) })),
      ],
      taken: parts.length,
    };
  const item = joined(
    dish.item,
    parts.map((part) => part.item),
  );
  if (pastChoice(item, reader.history)) return { reads: [alone(item, reader)], taken: parts.length };
  const weighed =
    item.amount === dish.item.amount ? dish : alone({ ...dish.item, amount: item.amount }, reader);
  const grams = item.amount?.measured ? null : changedCarbs(weighed.guess, parts, [], reader);
  return { reads: [{ item, guess: asFigure(weighed.guess, grams, item, reader) }], taken: parts.length };
}

function asFigure(
  guess: Guess,
  grams: number | null,
  { start, end }: TypedItem,
  { line }: ItemReader,
): Guess {
  if (grams === null) return asProposal(guess);
  return {
    reason: 'unsureFood',
    figure: { grams, name: line.slice(start, end).slice(0, 80) },
    others: guess.others,
  };
}

/** An item that says what it is without: "pasta no sauce", "a burger without the bun". Null for any other. */
function withoutPart(item: TypedItem, reader: ItemReader): Read | null {
  const words = asWords(item.name);
  const at = words.findIndex((_, place) => place > 0 && NOT(words, place));
  const left = item.name.slice(NOT(words, at)?.next ?? words.length);
  if (left.length === 0 || SUGAR.test(textOf(left).toLowerCase())) return null;
  const base = alone({ ...item, name: item.name.slice(0, at) }, reader);
  const part = alone({ ...item, name: left, amount: undefined, link: 'on' }, reader);
  const food = base.guess.match?.food;
  if (!food) return null;
  const grams = item.amount?.measured ? null : changedCarbs(base.guess, [], [part], reader);
  if (grams !== null) return { item, guess: asFigure(base.guess, grams, item, reader) };
  // With no recipe to take the bun out of, a usual bun is taken off the burger.
  const staple = /bread|starch/.test(part.guess.match?.food.category ?? '');
  if (food.category === 'dish' && staple && base.guess.match && part.guess.match) {
    const [all, less] = [base.guess.match, part.guess.match].map((one) =>
      carbsOf(one.food, one.quantity, reader.fibreInCarbs),
    );
    const rest = Math.max(0, (all ?? 0) - (less ?? 0) * (item.amount?.count ?? 1));
    return { item, guess: asFigure(base.guess, item.amount?.measured ? null : round(rest, 1), item, reader) };
  }
  const plain =
    !reader.catalog.traits(food.id).recipe &&
    food.category !== 'dish' &&
    food.category !== 'sweet' &&
    part.guess.match;
  return { item, guess: plain ? base.guess : asProposal(base.guess) };
}

/** An item by itself, as one food or as two. */
function readOwnWords(item: TypedItem, reader: ItemReader): Read[] {
  const read = alone(item, reader);
  if (read.guess.reason !== 'unsureFood' && read.guess.reason !== 'noFood') return [read];
  const [best] = reader.likely(item);
  const understood =
    best &&
    !best.loose &&
    !best.unexplained.some(({ strong, key, clause }) => clause === 0 && (strong || key.startsWith('-')));
  if (understood || pastChoice(item, reader.history)) return [read];
  const without = withoutPart(item, reader);
  const isLeftOut = (one: TypedItem): boolean =>
    !best ||
    best.loose ||
    nounsOf(one, reader).every((noun) => best.unexplained.some(({ key }) => key === noun));
  return without
    ? [without]
    : (asSeveralFoods(item, reader, isLeftOut)?.map((one) => alone(one, reader)) ?? [read]);
}

/** The foods of a run of items. One food may take several items, and one item may name two foods. */
export function readItems(items: readonly TypedItem[], reader: ItemReader): Read[] {
  const [item, ...rest] = items;
  if (!item) return [];
  const described =
    reader.uncooked || item.name.length === 0 || listsParts(item, rest, reader)
      ? null
      : withDescriptions(item, rest, reader);
  const own = described ? [described] : readOwnWords(item, reader);
  const left = rest.slice(described?.taken ?? 0);
  // A list of fillings may go on past those that the food's name has.
  const filling = rest.slice(0, described?.taken ?? 0).find(({ link }) => link === 'madeWith' || link === 'with')?.link;
  const { reads, taken } = withParts(own[own.length - 1] as Read, left, filling, reader);
  return [...own.slice(0, -1), ...reads, ...readItems(left.slice(taken), reader)];
}
