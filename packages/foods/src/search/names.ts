import { FIT, scan } from './scan';
import type { Shelf, ShelfKind } from './shelf';
import { stem, wordsOf } from './words';

/** A food with all that one shelf calls it: its name, then its synonyms. */
export interface NamedFood {
  id: string;
  shelf: ShelfKind;
  names: string[];
}

/** A food's phrases are neighbours. One with no head only mixes the words of the others. */
function namesAround({ ids, texts, index }: Shelf, phrase: number): string[] {
  let at = phrase;
  while (ids[at - 1] === ids[phrase]) at--;
  const names: string[] = [];
  for (; ids[at] === ids[phrase]; at++) if (index.headSizes[at]) names.push(texts[at] ?? '');
  return names;
}

/** The own and everyday foods whose names hold every word in full, in the order of their shelves. */
export function namedFoods(
  shelves: readonly Shelf[],
  text: string,
  shownAs: (id: string) => string | null,
): NamedFood[] {
  const words = [...new Map(wordsOf(text).map((word) => [stem(word), word])).values()];
  const found: NamedFood[] = [];
  for (const shelf of shelves) {
    if (shelf.kind === 'table') continue;
    const { phrases, worstFit } = scan(shelf.index, words);
    let last: string | null | undefined;
    for (const phrase of phrases.filter((one) => worstFit[one] === FIT.whole).sort((a, b) => a - b)) {
      const listedId = shelf.ids[phrase];
      const id = listedId && listedId !== last && shownAs(listedId);
      if (id) found.push({ id, shelf: shelf.kind, names: namesAround(shelf, phrase) });
      last = listedId;
    }
  }
  return found;
}
