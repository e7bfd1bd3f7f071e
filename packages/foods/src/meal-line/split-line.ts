import { combined, halfMoreEnd, readAmount, UNCLEAR, withHalfMore, type Amount } from './amount';
import { CHATTER, CONJUNCTIONS, DEPENDS, DESCRIPTIONS, OF, PEEL, PLACES, type Peel } from './line-words';
import { asWords, type Token } from './tokens';

/** What was typed for one item. */
export interface TypedItem {
  start: number;
  end: number;
  name: Token[];
  amount?: Amount;
  amountLast?: boolean;
  peel?: Peel;
}

type Content =
  | { is: 'amount'; amount: Amount; bracketed: boolean }
  | { is: 'name'; tokens: Token[] }
  | { is: 'peel'; peel: Peel }
  | { is: 'half' };
type Piece = Content & { start: number; end: number };

/** The pieces between two separators. */
interface Clause {
  pieces: Piece[];
  afterComma: boolean;
}

export function withoutChatter(tokens: readonly Token[]): Token[] {
  let next = 0;
  return tokens.filter((_, at) => {
    if (at >= next) next = CHATTER(tokens, at)?.next ?? next;
    return at >= next;
  });
}

function readClauses(tokens: readonly Token[]): Clause[] {
  let clause: Clause = { pieces: [], afterComma: false };
  const clauses = [clause];
  let at = 0;
  const add = (content: Content, next: number): void => {
    const closing = tokens[next]?.word === ')' ? next : next - 1;
    clause.pieces.push({ ...content, start: tokens[at]?.start ?? 0, end: tokens[closing]?.end ?? 0 });
    at = next;
  };

  for (let token = tokens[at]; token; token = tokens[at]) {
    const last = clause.pieces[clause.pieces.length - 1];
    const peel = PEEL(tokens, at);
    const halfEnd = last ? halfMoreEnd(tokens, at) : null;
    const place = PLACES(tokens, at);
    const separator = CONJUNCTIONS(tokens, at) ?? (place && readAmount(tokens, place.next, false) && place);
    const amount = readAmount(tokens, at, !last);
    if (peel) add({ is: 'peel', peel: peel.meaning }, peel.next);
    else if (halfEnd) add({ is: 'half' }, halfEnd);
    else if (separator || token.type === 'stop') {
      clauses.push((clause = { pieces: [], afterComma: token.word === ',' }));
      at = separator ? separator.next : at + 1;
    } else if (amount) {
      const before = tokens[at - 1];
      // "2 yaourts de 125 g".
      const each = last?.is === 'name' && amount.meaning.measured && OF(tokens, at - 1);
      const bracketed = before?.type === 'mark';
      add(
        { is: 'amount', amount: { ...(each && { sharing: 'each' }), ...amount.meaning }, bracketed },
        amount.next,
      );
    } else if (token.type === 'mark') at++;
    else if (last?.is === 'amount' && OF(tokens, at) && tokens[at + 1]?.type === 'digits') at++;
    else if (last?.is === 'name') {
      last.tokens.push(token);
      last.end = token.end;
      at++;
    } else add({ is: 'name', tokens: [token] }, at + 1);
  }
  return clauses.filter(({ pieces }) => pieces.length > 0);
}

function onlyDescribes(piece: Piece): boolean {
  if (piece.is !== 'name') return piece.is !== 'amount';
  const tokens = asWords(piece.tokens);
  let at: number | undefined = 0;
  while (at !== undefined && at < tokens.length) at = DESCRIPTIONS(tokens, at)?.next;
  return at !== undefined;
}

const namesFood = (piece: Piece | undefined): boolean => piece?.is === 'name' && !onlyDescribes(piece);

/** A comma does not end an item in "pasta, 80 g, dry" or "150 g, rice". */
function joined(clauses: readonly Clause[]): Piece[][] {
  const groups: Piece[][] = [];
  for (const { pieces, afterComma } of clauses) {
    const before = groups[groups.length - 1];
    const carbs = (list: Piece[]): boolean =>
      list.some((piece) => piece.is === 'amount' && piece.amount.carbs);
    const completes = (list: Piece[]): boolean =>
      !pieces.some(namesFood) || (!list.some(namesFood) && pieces.every(({ is }) => is !== 'amount'));
    if (before && afterComma && !carbs(before) && !carbs(pieces) && completes(before)) before.push(...pieces);
    else groups.push(pieces);
  }
  return groups;
}

/** In a dictated "rice 150 g milk 200 ml", the foods and amounts alternate and end on an amount. */
function amountsFollowFoods(rest: readonly Piece[]): boolean {
  const turns = rest.filter((piece) => piece.is === 'amount' || namesFood(piece));
  return turns.some(({ is }, at) => is === 'amount' && turns[at + 1]?.is !== 'name');
}

/** Whose an amount is: the item's so far, the next food's, or it cannot be told ("ketchup 150 g rice"). */
function ownerOf(item: TypedItem, rest: readonly Piece[]): 'this' | 'next' | 'either' {
  const [piece, next] = rest;
  if (piece?.is !== 'amount') return 'this';
  if (item.amount?.carbs || (item.amountLast && piece.amount.carbs)) return 'next';
  if (item.name.length === 0 || next?.is !== 'name' || !namesFood(next)) return 'this';
  if (DEPENDS(item.name, item.name.length - 1) && piece.amount.sharing !== 'each') return 'either';
  if (item.amount) return piece.bracketed && !item.amountLast ? 'this' : 'next';
  if (OF(next.tokens, 0) || piece.amount.vague) return 'next';
  if (amountsFollowFoods(rest)) return 'this';
  return piece.amount.measured ? 'either' : 'next';
}

function itemsOf(pieces: readonly Piece[]): TypedItem[] {
  const items: TypedItem[] = [];
  pieces.forEach((piece, at) => {
    let item = items[items.length - 1];
    const owner = item ? ownerOf(item, pieces.slice(at)) : 'next';
    const anotherFood = namesFood(piece) && item?.amount && item.name.length > 0;
    if (!item || owner === 'next' || anotherFood)
      items.push((item = { start: piece.start, end: piece.end, name: [] }));
    item.end = piece.end;
    if (piece.is === 'name') item.name.push(...piece.tokens);
    else if (piece.is === 'peel') item.peel = piece.peel;
    else if (piece.is === 'half') item.amount = item.amount ? withHalfMore(item.amount) : UNCLEAR;
    else {
      // "2 slices of pizza (45 g carbs)" is one figure. Without the brackets it may be two items.
      const stated = piece.amount.carbs && piece.bracketed && !piece.amount.sharing;
      // "1 kg 5" and "2 packs of 3".
      const runsOn =
        pieces[at - 1]?.is === 'amount' && item.amount && !piece.amount.measured && !piece.amount.times;
      const amount = item.amount && !stated ? combined(item.amount, piece.amount) : piece.amount;
      item.amount = owner === 'either' || runsOn ? UNCLEAR : amount;
      item.amountLast ??= item.name.length > 0;
    }
  });
  return items;
}

export function splitLine(tokens: readonly Token[]): TypedItem[] {
  return joined(readClauses(withoutChatter(tokens))).flatMap(itemsOf);
}
