import { fold } from '@carb-diary/core/text/fold';

/** Words that link others, and that people leave out or get wrong. "The" is not one: it is tea. */
const LINKS = new Set(
  'a an and au aux avec d de des du en et in l la le les n of on s un une with'.split(' '),
);

/** One form for the singular, plural and feminine of a folded word, in French and English alike. */
export function stem(word: string): string {
  let end = word.length;
  if (end <= 3) return word;
  if (word === 'leaves' || word === 'loaves' || word === 'halves') return `${word.slice(0, -3)}f`;
  if (word[end - 1] === 'x' || (word[end - 1] === 's' && word[end - 2] !== 's')) end--;
  if (end > 3 && word[end - 1] === 'y') return `${word.slice(0, end - 1)}i`;
  if (end > 3 && word[end - 1] === 'e') end--;
  if (end > 4 && word[end - 1] === 'e') end--;
  return word.slice(0, end);
}

// Letters of any alphabet, so that a food named in Arabic or Greek is found too.
const WORD = /\d+(?:[.,]\d+)?%?|[a-z\u00f8-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;

/** The folded words that tell one food from another. A text of only linking words keeps them. */
export function wordsOf(text: string): string[] {
  const plain = fold(text)
    .replace(/['’ʼ`]s\b/g, 's')
    .replace(/(\d)\s+%/g, '$1%')
    .replace(/(\d),(\d)/g, '$1.$2');
  const all = plain.match(WORD) ?? [];
  const telling = all.filter((word) => !LINKS.has(word));
  return telling.length > 0 ? telling : all;
}
