import type { Language } from '@carb-diary/core/text/language';
import type { ScanOptions } from './scan';
import type { WordIndex } from './word-index';

/** `foreign` holds the everyday names of the language that the user does not read. */
export type ShelfKind = 'own' | 'everyday' | 'foreign' | 'table';

/** One source of foods, as search sees it. The lists are by phrase, and a food may have several. */
export interface Shelf extends Pick<ScanOptions, 'translate'> {
  kind: ShelfKind;
  /** The language of its names. A family's own foods may be in either. */
  language?: Language;
  index: WordIndex;
  /** Null where the phrase's food is in a table that is not installed. */
  ids: readonly (string | null)[];
  texts: readonly string[];
  /** What counts against a phrase whatever the query, such as being a rare food. */
  costs: readonly number[];
  /** Added to every cost. */
  baseCost: number;
}
