import { unknownWords } from './query';
import type { Shelf } from './shelf';
import { nearWords } from './typos';
import { stem, wordsOf } from './words';

/** A shorter word is one slip away from too many real ones. */
const MIN_LETTERS = 6;

/**
 * The word with one inner letter dropped, added, or swapped with the next. A changed letter or a
 * changed end is left out, since that is how other foods' names differ: pastilla, pastille; macaron, macaroni.
 */
function slips(word: string, meantStem: string): string[] {
  const found: string[] = [];
  for (let at = 1; at < word.length; at++) {
    const [before, letter, after] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
    found.push(before + meantStem.charAt(at) + letter + after);
    if (after !== '') found.push(before + after);
    if (after.length > 1) found.push(before + after.charAt(0) + letter + after.slice(1));
  }
  return found;
}

/** Null unless one word is in no name and no table, and only one word of a name is near it. */
export function respelt(shelves: readonly Shelf[], text: string): string | null {
  const words = wordsOf(text);
  const [word, another] = unknownWords(words, shelves);
  if (!word || another || word.length < MIN_LETTERS) return null;
  const [meantStem, rival] = new Set(
    shelves
      .filter(({ kind }) => kind !== 'table')
      .flatMap(({ index }) => nearWords(index, word, false).map((at) => index.words[at] ?? '')),
  );
  if (!meantStem || rival) return null;
  const meant = slips(word, meantStem).find((one) => stem(one) === meantStem);
  return meant ? words.map((one) => (one === word ? meant : one)).join(' ') : null;
}
