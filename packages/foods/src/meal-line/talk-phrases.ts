import { AT, CARBS, LINKS, OF, PEEL, SHARING, VAGUE, WEIGHING } from './line-words';
import { NOUNS, PACKAGING, SIZES } from './measure-words';
import { readNumber } from './numbers';
import { readAmount } from './read-amount';
import type { SentenceWords } from './sentence-words';
import { anyOf, endOfRun, type Token } from './tokens';

export const ARTICLE = anyOf('a|an|another|un|une');
const BETWEEN_ADJECTIVES = anyOf('and|yet|but|et|,');
const AFTER_OCCASION = anyOf('of|de|d|:');
const SUBJECT = anyOf('i|we|he|she');
const HAS_OBJECT = anyOf('a|an|the|its|their|my|me|it|each|every|that');
const DEFINITE = anyOf('le|la|l');

/** Where a phrase such as "for a quick snack" ends. Null when there is none, or it may stand for a food. */
export function occasionEnd(
  tokens: readonly Token[],
  at: number,
  opens: boolean,
  words: SentenceWords,
): number | null {
  const { beforeOccasion, fillers, adjectives, occasions, verbs, remarks } = words;
  const lead = beforeOccasion(tokens, at);
  if ((!lead && !opens) || BETWEEN_ADJECTIVES(tokens, at)) return null;
  const article = ARTICLE(tokens, lead?.next ?? at);
  let from = (article ?? lead)?.next ?? at;
  const first = from;
  for (let next = from; !occasions(tokens, from); from = next) {
    const joins = from > first ? BETWEEN_ADJECTIVES(tokens, from) : null;
    next =
      (
        fillers(tokens, from) ??
        adjectives(tokens, from) ??
        SIZES(tokens, from) ??
        DEFINITE(tokens, from) ??
        joins
      )?.next ?? from;
    if (next === from) return null;
  }
  const end = endOfRun(tokens, from, occasions);
  const of = AFTER_OCCASION(tokens, end);
  if (lead) return of?.next ?? end;
  // "Une bouchée de pain" and "a bite of cake" are amounts.
  if (VAGUE(tokens, at)) return null;
  if (of) return of.next;
  const after = tokens[end];
  if (!after || after.type === 'stop' || LINKS(tokens, end)?.meaning === 'and') {
    // In "pasta and a dessert", the dessert is a food.
    const praised = tokens.slice(first, from).some((_, step) => fillers(tokens, first + step));
    return praised || (at === 0 && !article && after) ? end : null;
  }
  const goesOn = [verbs, fillers, remarks, LINKS, readNumber].some((find) => find(tokens, end));
  return goesOn || after.type === 'mark' ? end : null;
}

/** Where the words that only lead up to a measure end: "a warm" before "100 g of soup" or "cup of tea". */
export function praiseEnd(
  tokens: readonly Token[],
  at: number,
  { fillers, adjectives }: SentenceWords,
): number {
  const end = endOfRun(tokens, at, fillers, adjectives);
  const measure = endOfRun(tokens, end, SIZES, PACKAGING, fillers);
  const noun = NOUNS(tokens, measure);
  const weighed = tokens[measure]?.type === 'digits' && readAmount(tokens, measure, false);
  const follows = noun
    ? OF(tokens, noun.next)
    : weighed && /word|name/.test(tokens[weighed.next]?.type ?? '');
  return follows ? end : at;
}

/** A verb of the list, or any past tense after "I". */
export function verbAt(
  tokens: readonly Token[],
  at: number,
  { verbs, denials }: SentenceWords,
): { next: number } | null {
  const next = tokens[at + 1];
  const past =
    SUBJECT(tokens, at) && next?.type === 'word' && /..ed$/.test(next.word) && !denials(tokens, at + 1);
  return past ? (verbs(tokens, at + 1) ?? { next: at + 2 }) : verbs(tokens, at);
}

/** The words that open a remark. `last` is the token that was kept before them. */
export function remarkAt(
  tokens: readonly Token[],
  at: number,
  last: Token | undefined,
  words: SentenceWords,
): { next: number } | null {
  const token = tokens[at];
  if (AT(tokens, at) && readAmount(tokens, at + 1, false)?.meaning.per) return null;
  // "I treated myself to a latte".
  if (token?.word === 'to' && last?.word === ';' && (ARTICLE(tokens, at + 1) ?? words.verbs(tokens, at + 1)))
    return null;
  const listed = words.remarks(tokens, at);
  if (listed || token?.type !== 'word') return listed;
  if (token.word === 'that')
    return last && last.type !== 'stop' && !LINKS([last], 0) ? { next: at + 1 } : null;
  // A participle after a comma comments on the food: ", bringing back memories".
  const participle = last?.word === ',' && /...ing$/.test(token.word) && !words.fillers(tokens, at);
  return participle && HAS_OBJECT(tokens, at + 1) ? { next: at + 1 } : null;
}

/** The end of a phrase that belongs to an amount, whose small words must all stay. */
export function grammarEnd(tokens: readonly Token[], at: number): number | undefined {
  const amount = tokens[at]?.type === 'digits' ? readAmount(tokens, at, false) : readNumber(tokens, at);
  return [PEEL, SHARING, WEIGHING, VAGUE, NOUNS, PACKAGING, CARBS].reduce<{ next: number } | null>(
    (found, find) => found ?? find(tokens, at),
    amount && amount.next > at + 1 ? amount : null,
  )?.next;
}
