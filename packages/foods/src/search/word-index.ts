import { stem, wordsOf } from './words';

/** Which phrases hold each word. Plain data, so that a table ships with its index already built. */
export interface WordIndex {
  /** Stems, sorted. */
  words: string[];
  /** For each word, its `phrase × PLACES + place` values, each as the step from the one before. */
  postings: number[][];
  /** For each phrase, how many words it has, and how many of them are in its head. */
  sizes: number[];
  headSizes: number[];
}

/** Where a word stands in its phrase. The head is what comes before the first comma or bracket. */
export const PLACE = { first: 0, head: 1, tail: 2 } as const;
export const PLACES = 4;

export interface Phrase {
  stems: string[];
  headSize: number;
}

export function phraseOf(text: string): Phrase {
  const stems = [...new Set(wordsOf(text).map(stem))];
  const cut = text.search(/,(?!\d)|\(/);
  const headSize = cut > 0 ? new Set(wordsOf(text.slice(0, cut)).map(stem)).size : stems.length;
  return { stems, headSize };
}

export function buildIndex(phrases: readonly Phrase[]): WordIndex {
  const lists = new Map<string, { steps: number[]; last: number }>();
  phrases.forEach(({ stems, headSize }, phrase) => {
    stems.forEach((word, position) => {
      const place = position >= headSize ? PLACE.tail : position === 0 ? PLACE.first : PLACE.head;
      const posting = phrase * PLACES + place;
      const list = lists.get(word);
      if (list) {
        list.steps.push(posting - list.last);
        list.last = posting;
      } else lists.set(word, { steps: [posting], last: posting });
    });
  });
  const words = [...lists.keys()].sort();
  return {
    words,
    postings: words.map((word) => lists.get(word)?.steps ?? []),
    sizes: phrases.map(({ stems }) => stems.length),
    headSizes: phrases.map(({ headSize }) => headSize),
  };
}

function firstNotBefore(words: readonly string[], text: string): number {
  let low = 0;
  let high = words.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((words[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The position of a stem among the index's words, or -1. */
export function findWord({ words }: WordIndex, wordStem: string): number {
  const at = firstNotBefore(words, wordStem);
  return words[at] === wordStem ? at : -1;
}

export function wordsStartingWith({ words }: WordIndex, start: string): number[] {
  const found: number[] = [];
  for (let at = firstNotBefore(words, start); words[at]?.startsWith(start); at++) found.push(at);
  return found;
}
