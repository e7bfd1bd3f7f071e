import type { Translate } from './same-meaning';
import { isLikelyTypo, isSlip, nearWords, typoCost } from './typos';
import { findWord, PLACE, PLACES, wordsStartingWith, type WordIndex } from './word-index';
import { stem } from './words';

/** How a typed word met a word of a phrase, from best to worst. */
export const FIT = { whole: 0, start: 1, typo: 2, doubtfulTypo: 3 } as const;

export interface ScanOptions {
  /** The typed words that may be misspelt. */
  suspects?: readonly string[];
  /** Those of the suspects that are real words, so that changing them is doubtful. */
  realWords?: readonly string[];
  /** Forgive only a dropped letter, or two swapped. */
  slipsOnly?: boolean;
  /** Also forgive a typo in a half-typed word, which in a whole table would match too much. */
  typosInStarts?: boolean;
  /** How many of the typed words a phrase may lack. */
  mayLack?: number;
  /** Other stems that mean the same as a typed one. */
  translate?: Translate;
}

/** The phrases that hold the typed words, with tallies that are looked up by phrase. */
export interface Scan {
  phrases: number[];
  /** How many typed words it holds, and how many of those are in its head. */
  held: Uint8Array;
  heldInHead: Uint8Array;
  holdsFirst: Uint8Array;
  worstFit: Uint8Array;
  /** What its words cost for not being the ones typed. */
  wordCosts: Uint16Array;
}

interface Candidate {
  word: number;
  fit: number;
  cost: number;
}

const OTHER_WORD_COST = 4;
const TYPO_COST = 8;

/** The index's words that a typed word can stand for, best first. */
function candidates(index: WordIndex, typed: string, options: ScanOptions): Candidate[] {
  const wordStem = stem(typed);
  const found: Candidate[] = [];
  for (const one of [wordStem, ...(options.translate?.(wordStem) ?? [])]) {
    const word = findWord(index, one);
    if (word >= 0) found.push({ word, fit: FIT.whole, cost: one === wordStem ? 0 : OTHER_WORD_COST });
  }
  const whole = found[0]?.word;
  for (const word of options.mayLack ? [] : wordsStartingWith(index, typed)) {
    if (word !== whole) found.push({ word, fit: FIT.start, cost: 0 });
  }
  if (!options.suspects?.includes(typed)) return found;
  for (const word of nearWords(index, typed, options.typosInStarts === true)) {
    const meant = index.words[word] ?? '';
    if (options.slipsOnly && !isSlip(wordStem, meant)) continue;
    const likely = isLikelyTypo(wordStem, meant) && !options.realWords?.includes(typed);
    found.push({
      word,
      fit: likely ? FIT.typo : FIT.doubtfulTypo,
      cost: TYPO_COST + typoCost(wordStem, meant),
    });
  }
  return found.sort((a, b) => a.fit - b.fit);
}

const NO_TALLY = new Uint8Array();
const NOTHING: Scan = {
  phrases: [],
  held: NO_TALLY,
  heldInHead: NO_TALLY,
  holdsFirst: NO_TALLY,
  worstFit: NO_TALLY,
  wordCosts: new Uint16Array(),
};

export function scan(index: WordIndex, typedWords: readonly string[], options: ScanOptions = {}): Scan {
  const { mayLack = 0 } = options;
  const count = index.sizes.length;
  if (count === 0) return NOTHING;
  const turns: Candidate[][] = [];
  for (const typed of typedWords) {
    const found = candidates(index, typed, options);
    if (found.length === 0 && mayLack === 0) return NOTHING;
    turns.push(found);
  }

  const held = new Uint8Array(count);
  const heldInHead = new Uint8Array(count);
  const holdsFirst = new Uint8Array(count);
  const worstFit = new Uint8Array(count);
  const wordCosts = new Uint16Array(count);
  const lastTurn = new Uint8Array(count);
  const phrases: number[] = [];
  const needed = typedWords.length - mayLack;
  const { first, tail } = PLACE;

  turns.forEach((found, position) => {
    const turn = position + 1;
    const heldSoFar = position - mayLack;
    for (const { word, fit, cost } of found) {
      const steps = index.postings[word] ?? [];
      let posting = 0;
      // The innermost loop of every keystroke, with no JIT under it: no iterator and no call.
      for (let at = 0, end = steps.length; at < end; at++) {
        posting += steps[at] ?? 0;
        const place = posting % PLACES;
        const phrase = (posting - place) / PLACES;
        const before = held[phrase] ?? 0;
        if (before < heldSoFar || lastTurn[phrase] === turn) continue;
        lastTurn[phrase] = turn;
        held[phrase] = before + 1;
        if (place !== tail) heldInHead[phrase] = (heldInHead[phrase] ?? 0) + 1;
        if (place === first) holdsFirst[phrase] = 1;
        if (fit > 0 && fit > (worstFit[phrase] ?? 0)) worstFit[phrase] = fit;
        if (cost > 0) wordCosts[phrase] = (wordCosts[phrase] ?? 0) + cost;
        if (before + 1 === needed) phrases.push(phrase);
      }
    }
  });
  return { phrases, held, heldInHead, holdsFirst, worstFit, wordCosts };
}
