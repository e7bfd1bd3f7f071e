import type { FoodWords } from '../tables/food-knowledge';
import { LINKS } from './line-words';
import { oncePer } from './memoized';
import { anyOf, type Token } from './tokens';

const listsOf = oncePer(({ unsaidNouns }: FoodWords) =>
  unsaidNouns.map(({ after, said, noun }) => ({
    after: anyOf(after.join('|')),
    said: anyOf(said.join('|')),
    noun,
  })),
);

/** Puts back the noun of "turkey on whole wheat" and "cereal with skimmed", which would else only describe the food before. */
export function withUnsaidNouns(tokens: readonly Token[], words: FoodWords): Token[] {
  const nouns = new Map<number, string>();
  tokens.forEach((_, at) => {
    for (const { after, said, noun } of listsOf(words)) {
      const link = after(tokens, at);
      const end = link && said(tokens, link.next)?.next;
      if (end && (!tokens[end] || tokens[end].type === 'stop' || LINKS(tokens, end)))
        nouns.set(end - 1, noun);
    }
  });
  return tokens.flatMap((token, at): Token[] => {
    const noun = nouns.get(at);
    return noun
      ? [token, { type: 'word', text: noun, word: noun, start: token.end, end: token.end }]
      : [token];
  });
}
