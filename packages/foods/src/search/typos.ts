import uFuzzy from '@leeoniya/ufuzzy';
import type { WordIndex } from './word-index';

const ONE_ERROR: uFuzzy.Options = {
  intraMode: 1,
  intraRules: () => ({ intraSlice: [0, Infinity], intraIns: 1, intraSub: 1, intraTrn: 1, intraDel: 1 }),
  interLft: 2,
};
const wholeWord = new uFuzzy({ ...ONE_ERROR, interRgt: 2 });
const startOfWord = new uFuzzy(ONE_ERROR);

/** Shorter beginnings are one error away from too many words. */
const MIN_START = 5;
const MAX_WORD = 24;

const byLength = new WeakMap<WordIndex, number[][]>();

function wordsOfLength(index: WordIndex, from: number, to: number): number[] {
  let groups = byLength.get(index);
  if (!groups) {
    const made: number[][] = Array.from({ length: MAX_WORD + 2 }, () => []);
    index.words.forEach((word, at) => made[word.length]?.push(at));
    byLength.set(index, (groups = made));
  }
  return ([] as number[]).concat(...groups.slice(from, to + 1));
}

/** The index's words that a stem may be a misspelling of, whole or, with `starts`, half typed. */
export function nearWords(index: WordIndex, typed: string, starts: boolean): number[] {
  const { length } = typed;
  // A number is never a typo of another: 2% milk is not 1% milk.
  if (length < 3 || length > MAX_WORD || !/^[a-z]+$/.test(typed)) return [];
  const { words } = index;
  const near = wholeWord.filter(words, typed, wordsOfLength(index, length - 1, length + 1)) ?? [];
  if (near.length > 0 || length < MIN_START || !starts) return near;

  // Doubling the wrong letter ("mozarrela") is one mistake, though it takes several edits.
  const anyDoubling = new RegExp(`^${typed.replace(/(.)\1*/g, '$1+')}$`);
  const doubled = wordsOfLength(index, length - 2, length + 3).filter((at) =>
    anyDoubling.test(words[at] ?? ''),
  );
  if (doubled.length > 0) return doubled;
  return startOfWord.filter(words, typed, wordsOfLength(index, length + 1, MAX_WORD)) ?? [];
}
