import { LINKS, NOT, OF, WEIGHED_WHEN } from './line-words';
import { readNumber } from './numbers';
import { readAmount } from './read-amount';
import type { SentenceWords } from './sentence-words';
import { ARTICLE, grammarEnd, occasionEnd, praiseEnd, remarkAt, verbAt } from './talk-phrases';
import type { Token } from './tokens';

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
      kept.push({
        ...token,
        text: state.meaning,
        word: state.meaning,
        end: tokens[state.next - 1]?.end ?? token.end,
      });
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
