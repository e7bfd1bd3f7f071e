import { LIMITS } from '@carb-diary/core/records/limits';
import type { Shelf } from './shelf';
import { findWord } from './word-index';
import { stem, wordsOf } from './words';

/** The longest table name has 31. */
const MAX_WORDS = 32;

/** Words that people add to a food's name and that seldom make it another food. */
const FILLERS = new Set(
  `some my fresh plain organic homemade ripe regular normal classic natural original small medium large big
   slice piece bowl glass cup mug plate portion serving can bottle pot handful square scoop frozen
   bio nature maison fermier fermiere local locale artisanal frais fraiche mur classique petit grand gros grosse moyen moyenne
   tranche morceau bol verre tasse assiette part canette bouteille poignee carre boule surgele`
    .split(/\s+/)
    .map(stem),
);

/** Vessels that leave a food what it is. A tin or a packet does not: its peaches and noodles are others. */
const VESSEL =
  /^\s*(?:(?:an?|une?) )?(?:(?:glass|cup|mug|pint|bowl|plate) of |(?:verre|tasse|pinte|bol|assiette) d(?:e |['’]))(?=\S)/i;

/** "Milk" for "a glass of milk". Null when the text names no vessel. */
export function withoutVessel(text: string): string | null {
  return VESSEL.test(text) ? text.replace(VESSEL, '') : null;
}

export interface Query {
  words: string[];
  /** The words that were typed with accents, without their plural. */
  accented: string[];
  spelledIn(text: string): boolean;
}

export function readQuery(typed: string): Query {
  const text = typed.slice(0, LIMITS.tableFoodName).normalize('NFC').toLowerCase();
  const accented = (text.match(/[a-zà-ÿ]{2,}/g) ?? [])
    .filter((word) => /[à-ÿ]/.test(word))
    .map((word) => word.replace(/[sx]$/, '').replace(/ée$/, 'é'));
  const byStem = new Map(wordsOf(text).map((word) => [stem(word), word]));
  return {
    words: [...byStem.values()].slice(0, MAX_WORDS),
    accented,
    spelledIn: (name) => accented.every((word) => name.toLowerCase().includes(word)),
  };
}

/** Null when there is no filler, or nothing else. */
export function withoutFillers(words: readonly string[]): string[] | null {
  const kept = words.filter((word) => !FILLERS.has(stem(word)));
  return kept.length > 0 && kept.length < words.length ? kept : null;
}

function isKnown(word: string, shelves: readonly Shelf[]): boolean {
  const wordStem = stem(word);
  return shelves.some(({ index }) => findWord(index, wordStem) >= 0);
}

export function unknownWords(words: readonly string[], shelves: readonly Shelf[]): string[] {
  return words.filter((word) => !isKnown(word, shelves));
}

/** The query with two words joined or one split, where that gives known words: "corn flakes", "hotdog". */
export function otherSpacings(words: readonly string[], shelves: readonly Shelf[]): string[][] {
  const known = (word: string): boolean => isKnown(word, shelves);
  const spacings: string[][] = [];
  words.forEach((word, at) => {
    const before = words.slice(0, at);
    const next = words[at + 1];
    if (next && known(word + next)) spacings.push([...before, word + next, ...words.slice(at + 2)]);
    if (known(word)) return;
    for (let cut = 3; cut <= word.length - 3; cut++) {
      const halves = [word.slice(0, cut), word.slice(cut)];
      if (halves.every(known)) spacings.push([...before, ...halves, ...words.slice(at + 1)]);
    }
  });
  return spacings;
}
