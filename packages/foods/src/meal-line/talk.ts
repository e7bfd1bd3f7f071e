import { readAmount } from './read-amount';
import { AT, CARBS, LINKS, NOT, OF, PEEL, SHARING, VAGUE, WEIGHED_WHEN, WEIGHING } from './line-words';
import { NOUNS, PACKAGING, SIZES } from './measure-words';
import { readNumber } from './numbers';
import type { SentenceWords } from './sentence-words';
import { anyOf, endOfRun, type Token } from './tokens';

const ARTICLE = anyOf('a|an|another|un|une');
const BETWEEN_ADJECTIVES = anyOf('and|yet|but|et|,');
const AFTER_OCCASION = anyOf('of|de|d|:');
const SUBJECT = anyOf('i|we|he|she');
const HAS_OBJECT = anyOf('a|an|the|its|their|my|me|it|each|every|that');
const DEFINITE = anyOf('le|la|l');

/** Where a phrase such as "for a quick snack" ends. Null when there is none, or it may stand for a food. */
function occasionEnd(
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
function praiseEnd(tokens: readonly Token[], at: number, { fillers, adjectives }: SentenceWords): number {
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
function verbAt(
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
function remarkAt(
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
function grammarEnd(tokens: readonly Token[], at: number): number | undefined {
  const amount = tokens[at]?.type === 'digits' ? readAmount(tokens, at, false) : readNumber(tokens, at);
  return [PEEL, SHARING, WEIGHING, VAGUE, NOUNS, PACKAGING, CARBS].reduce<{ next: number } | null>(
    (found, find) => found ?? find(tokens, at),
    amount && amount.next > at + 1 ? amount : null,
  )?.next;
}

/**
 * The tokens without what is only said around the foods. A verb or an occasion becomes a stop. The words of
 * a remark that may matter are kept as asides, and those about what was not eaten as denied.
 */
export function withoutTalk(tokens: readonly Token[], words: SentenceWords): Token[] {
  const kept: Token[] = [];
  let mode: 'plain' | 'aside' | 'denied' = 'plain';
  let opens = true;
  let at = 0;
  const keep = (next: number, type?: Token['type']): void => {
    for (const token of tokens.slice(at, next)) kept.push(type ? { ...token, type } : token);
    opens = false;
    at = next;
  };
  const stop = (token: Token, next: number): void => {
    kept.push(token.type === 'stop' ? token : { ...token, type: 'stop', word: ';' });
    opens = true;
    at = next;
  };

  for (let token = tokens[at]; token; token = tokens[at]) {
    const last = kept[kept.length - 1];
    if (token.type === 'stop' && !LINKS(tokens, at)) {
      mode = 'plain';
      stop(token, at + 1);
      continue;
    }
    if (mode === 'denied') {
      keep(at + 1, 'denied');
      continue;
    }
    const state = WEIGHED_WHEN(tokens, at);
    if (state) {
      kept.push({ ...token, text: state.meaning, word: state.meaning, end: tokens[state.next - 1]?.end ?? token.end });
      at = state.next;
      continue;
    }
    // The small word of "caffeine-containing" or "sweet-and-sour" parts nothing.
    if (
      token.hyphened &&
      mode === 'plain' &&
      last?.type === 'word' &&
      (LINKS(tokens, at) ?? words.remarks(tokens, at))
    ) {
      keep(at + 1, 'name');
      continue;
    }
    const occasion = occasionEnd(tokens, at, opens || mode === 'aside', words);
    const [verb, link, filler] = [verbAt(tokens, at, words), LINKS(tokens, at), words.fillers(tokens, at)];
    const remark = remarkAt(tokens, at, last, words);
    const longest = Math.max(...[verb, link, filler, remark].map((found) => found?.next ?? 0));
    const grammar = grammarEnd(tokens, at);
    const article = ARTICLE(tokens, at);

    if (words.denials(tokens, at) && tokens[at + 1]?.word !== 'over') {
      mode = 'denied';
      stop(token, at);
    } else if (
      grammar &&
      grammar >= longest &&
      grammar > (occasion ?? 0) &&
      (mode === 'plain' || readNumber(tokens, at))
    ) {
      mode = 'plain';
      keep(grammar);
    } else if (
      occasion ||
      (verb?.next === longest && !(remark && last?.word === ',' && !ARTICLE(tokens, verb.next)))
    ) {
      mode = 'plain';
      stop(token, Math.max(occasion ?? 0, verb?.next ?? 0));
    } else if (link?.next === longest) {
      if (mode === 'aside' && link.meaning === 'on' && !readAmount(tokens, link.next, false)) at = link.next;
      else {
        mode = 'plain';
        keep(link.next);
        opens = true;
      }
    } else if (remark?.next === longest) {
      mode = 'aside';
      at = remark.next;
    } else if (filler) at = filler.next;
    else if (token.word === 'to' && opens) at++;
    else if (mode === 'aside') {
      const amount = readAmount(tokens, at, false)?.meaning;
      const harmless = words.inRemark(tokens, at) ?? words.adjectives(tokens, at) ?? article;
      if (amount && (!article || amount.noun || amount.measured || last?.type === 'aside')) mode = 'plain';
      else if (harmless || token.type === 'mark') at = harmless?.next ?? at + 1;
      else keep(at + 1, 'aside');
    } else if (article && last && (NOT([last], 0) || OF([last], 0))) at++;
    else if (article || readNumber(tokens, at)) {
      const next = praiseEnd(tokens, at + 1, words);
      if (token.word === 'another') kept.push({ ...token, word: 'a' });
      else keep(at + 1);
      opens = false;
      at = next;
    } else keep(at + 1);
  }
  return kept;
}
