import uFuzzy from '@leeoniya/ufuzzy';
import type { WordIndex } from './word-index';
import { stem } from './words';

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
/** A shorter word with its vowels changed is too often another food. */
const MIN_BY_EAR = 7;

/** An index's words by their length and their first letter, and by their length and their last. */
const groupsByIndex = new WeakMap<WordIndex, Map<string, number[]>>();

function groupsOf(index: WordIndex): Map<string, number[]> {
  let groups = groupsByIndex.get(index);
  if (!groups) {
    const made = new Map<string, number[]>();
    const add = (key: string, at: number): unknown => made.get(key)?.push(at) ?? made.set(key, [at]);
    index.words.forEach((word, at) => {
      add(`${word[0]}${word.length}`, at);
      add(`${word.length}${word[word.length - 1]}`, at);
    });
    groupsByIndex.set(index, (groups = made));
  }
  return groups;
}

function among(index: WordIndex, from: number, to: number, keysOf: (length: number) => string[]): number[] {
  const groups = groupsOf(index);
  let found: number[] = [];
  for (let length = from; length <= to; length++) {
    for (const key of keysOf(length)) found = found.concat(groups.get(key) ?? []);
  }
  return found;
}

function oneErrorAway(index: WordIndex, typed: string): number[] {
  const { length } = typed;
  // One error cannot change both ends of a word.
  const likely = among(index, length - 1, length + 1, (size) => [
    `${typed[0]}${size}`,
    `${size}${typed[length - 1]}`,
  ]);
  if (likely.length === 0) return [];
  // uFuzzy forgives a missing letter only between two others.
  const lacksAnEnd = likely.filter((at) => index.words[at]?.includes(typed));
  return lacksAnEnd.concat(wholeWord.filter(index.words, typed, likely) ?? []);
}

/** The same consonants in the same syllables, with any vowels and a silent h: "cauliflour", "shepard". */
function byEar(typed: string): RegExp {
  const sounds = typed.replace(/[aeiouy][aeiouyw]*|(.)\1*/g, (_, consonant?: string) =>
    consonant ? `${consonant}+h?` : '[aeiouy][aeiouyw]*',
  );
  return new RegExp(`^${sounds}$`);
}

/** The index's words that a word may be a misspelling of, whole or, with `starts`, half typed. */
export function nearWords(index: WordIndex, word: string, starts: boolean): number[] {
  const typed = stem(word);
  const { length } = typed;
  // A number is never a typo of another: 2% milk is not 1% milk.
  if (length < 3 || length > MAX_WORD || !/^[a-z]+$/.test(typed)) return [];
  let near = oneErrorAway(index, typed);
  // What looked like an ending may be the error itself: "fingees".
  if (word.length > length + 1) near = near.concat(oneErrorAway(index, word.slice(0, -1)));
  if (near.length > 0 || length < MIN_START || !starts) return near;

  // Doubling the wrong letter ("mozarrela") is one mistake, though it takes several edits.
  const { words } = index;
  const sameStart = among(index, length - 2, MAX_WORD, (size) => [`${typed[0]}${size}`]);
  const anyDoubling = new RegExp(`^${typed.replace(/(.)\1*/g, '$1+')}$`);
  for (const spelling of length < MIN_BY_EAR ? [anyDoubling] : [anyDoubling, byEar(typed)]) {
    const alike = sameStart.filter((at) => spelling.test(words[at] ?? ''));
    if (alike.length > 0) return alike;
  }
  return startOfWord.filter(words, typed, sameStart) ?? [];
}

const sorted = (word: string): string => [...word].sort().join('');

/** In a shorter word, a changed or added letter makes another food too easily: "beet", "beer". */
const MIN_CHANGED = 5;

/** A letter was dropped or two were swapped, and the first is right. People do that most. */
export function isSlip(typedStem: string, meant: string): boolean {
  return (
    meant[0] === typedStem[0] && (meant.length > typedStem.length || sorted(meant) === sorted(typedStem))
  );
}

export function isLikelyTypo(typedStem: string, meant: string): boolean {
  return (
    isSlip(typedStem, meant) ||
    (meant[0] === typedStem[0] && Math.max(typedStem.length, meant.length) >= MIN_CHANGED)
  );
}

/** People seldom miss the first letter. */
export function typoCost(typedStem: string, meant: string): number {
  return (isSlip(typedStem, meant) ? 0 : 8) + (meant[0] === typedStem[0] ? 0 : 20);
}
