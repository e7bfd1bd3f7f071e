import { nearWords } from './typos';
import { findWord, PLACE, PLACES, wordsStartingWith, type WordIndex } from './word-index';
import { stem } from './words';

/** How a typed word met a word of a phrase, from best to worst. */
export const FIT = { whole: 0, start: 1, typo: 2 } as const;

export interface ScanOptions {
  typos: boolean;
  /** Also forgive a typo in a half-typed word. It reads the whole vocabulary, so tables go without. */
  typosInStarts: boolean;
  /** How many of the typed words a phrase may lack. */
  mayLack: number;
  /** Other stems that mean the same as a typed one. */
  translate?: (wordStem: string) => readonly string[];
}

/** The phrases that hold the typed words, with tallies that are looked up by phrase. */
export interface Scan {
  phrases: number[];
  /** How many typed words it holds, and how many of those are in its head. */
  held: Uint8Array;
  heldInHead: Uint8Array;
  holdsFirst: Uint8Array;
  worstFit: Uint8Array;
}

/** The index's words that a typed word can stand for, in lists by `FIT`. */
function candidates(index: WordIndex, typed: string, options: ScanOptions): number[][] {
  const wordStem = stem(typed);
  const stems = [wordStem, ...(options.translate?.(wordStem) ?? [])];
  const whole = stems.map((one) => findWord(index, one)).filter((at) => at >= 0);
  return [
    whole,
    options.mayLack > 0 ? [] : wordsStartingWith(index, typed),
    options.typos ? nearWords(index, wordStem, options.typosInStarts) : [],
  ];
}

export function scan(index: WordIndex, typedWords: readonly string[], options: ScanOptions): Scan {
  const count = index.sizes.length;
  const held = new Uint8Array(count);
  const heldInHead = new Uint8Array(count);
  const holdsFirst = new Uint8Array(count);
  const worstFit = new Uint8Array(count);
  const lastTurn = new Uint8Array(count);
  const phrases: number[] = [];
  const needed = typedWords.length - options.mayLack;

  typedWords.forEach((typed, position) => {
    const turn = position + 1;
    const heldSoFar = position - options.mayLack;
    candidates(index, typed, options).forEach((words, fit) => {
      for (const word of words) {
        const steps = index.postings[word] ?? [];
        let posting = 0;
        // The innermost loop of every keystroke: an iterator here doubles its time on Hermes.
        for (let at = 0; at < steps.length; at++) {
          posting += steps[at] ?? 0;
          const place = posting % PLACES;
          const phrase = (posting - place) / PLACES;
          const before = held[phrase] ?? 0;
          if (before < heldSoFar || lastTurn[phrase] === turn) continue;
          lastTurn[phrase] = turn;
          held[phrase] = before + 1;
          if (place !== PLACE.tail) heldInHead[phrase] = (heldInHead[phrase] ?? 0) + 1;
          if (place === PLACE.first) holdsFirst[phrase] = 1;
          if (fit > (worstFit[phrase] ?? 0)) worstFit[phrase] = fit;
          if (before + 1 === needed) phrases.push(phrase);
        }
      }
    });
  });
  return { phrases, held, heldInHead, holdsFirst, worstFit };
}
