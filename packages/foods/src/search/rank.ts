import { otherSpacings, readQuery, withoutFillers, type Query } from './query';
import { FIT, scan } from './scan';
import type { Shelf, ShelfKind } from './shelf';

/**
 * - `exact`: the words are the food's name or a synonym, or its name up to the first comma.
 * - `words`: the food has every word, and others.
 * - `typo`: it has every word once a misspelling is forgiven.
 * - `partial`: a word is only begun, or the food lacks one.
 */
export type Confidence = 'exact' | 'words' | 'typo' | 'partial';

export interface FoodMatch {
  id: string;
  confidence: Confidence;
}

export interface RankOptions {
  /** The id that stands for a food in results, or null when it is hidden. */
  shownAs(id: string): string | null;
  /** By shown id. */
  habits: ReadonlyMap<string, number>;
}

/**
 * Results come level by level. A level depends on the shelf and on the worst `FIT` of the typed
 * words: an everyday food that is half typed comes before a table row that is typed in full.
 */
const LEVELS: Record<ShelfKind, readonly [whole: number, start: number, typo: number]> = {
  own: [0, 1, 5],
  everyday: [0, 1, 5],
  foreign: [3, 7, 8],
  table: [4, 6, 9],
};
const LEVEL_WITHOUT_FILLERS = 2;
/** Up to here a match is good, and nothing needs forgiving. */
const GOOD_LEVEL = 1;
const PARTIAL_LEVEL = 10;

// Within a level: habits, then own foods, then the rest, each by cost.
const COSTS = 1024;
const MAX_HABIT = 62;
const OWN_GROUP = MAX_HABIT;
const OTHER_GROUP = MAX_HABIT + 1;
const LEVEL_SPAN = COSTS * (OTHER_GROUP + 1);
/** Leaves room under a score for a result's position, so that plain numbers are sorted. */
const POSITIONS = 2 ** 24;

interface Pass {
  words: readonly string[];
  typos?: boolean;
  mayLack?: number;
  /** The best level that this pass can give, and the confidence of all it finds. */
  level?: number;
  confidence?: Confidence;
}

interface Found {
  ids: string[];
  confidences: Confidence[];
  keys: number[];
  bestLevel: number;
}

function collect(found: Found, shelf: Shelf, query: Query, pass: Pass, options: RankOptions): void {
  const { words, typos = false, mayLack = 0 } = pass;
  const { index, kind, ids, costs, baseCost, translate } = shelf;
  const { sizes, headSizes } = index;
  const { phrases, held, heldInHead, holdsFirst, worstFit } = scan(index, words, {
    typos,
    typosInStarts: kind === 'own' || kind === 'everyday',
    mayLack,
    translate,
  });

  for (const phrase of phrases) {
    const listedId = ids[phrase];
    const id = listedId && options.shownAs(listedId);
    if (!id) continue;
    const fit = worstFit[phrase] ?? 0;
    const heldWords = held[phrase] ?? 0;
    const headSize = headSizes[phrase] ?? 0;
    const otherWords = Math.max(0, (sizes[phrase] ?? 0) - heldWords);
    const otherHeadWords = Math.max(0, headSize - (heldInHead[phrase] ?? 0));
    const named = headSize > 0 && otherHeadWords === 0;

    let cost = baseCost + (costs[phrase] ?? 0) + Math.min(otherWords, kind === 'table' ? 20 : 3);
    if (!named) cost += (fit === FIT.start ? 12 : 40) + otherHeadWords * 3 + (holdsFirst[phrase] ? 0 : 8);
    if (mayLack > 0) cost += (words.length - heldWords) * 45 + fit * 20 + (kind === 'table' ? 60 : 0);

    const habit = options.habits.get(id) ?? 0;
    let level = Math.max(LEVELS[habit > 0 && kind === 'table' ? 'own' : kind][fit] ?? 0, pass.level ?? 0);
    // Accents that were typed tell pâté from pâtes.
    if (query.accented.length > 0 && !query.spelledIn(shelf.texts[phrase] ?? '')) level++;
    const group =
      habit > 0
        ? MAX_HABIT - Math.min(MAX_HABIT, Math.ceil(Math.log2(habit + 1) * 4))
        : kind === 'own'
          ? OWN_GROUP
          : OTHER_GROUP;
    const score = level * LEVEL_SPAN + group * COSTS + Math.min(cost, COSTS - 1);

    const whole = named ? 'exact' : 'words';
    found.keys.push(score * POSITIONS + found.ids.length);
    found.ids.push(id);
    found.confidences.push(
      pass.confidence ?? (fit === FIT.whole ? whole : fit === FIT.typo ? 'typo' : 'partial'),
    );
    if (level < found.bestLevel) found.bestLevel = level;
  }
}

/** Every food that matches, best first. Each pass forgives more, and runs only if it is needed. */
export function rank(shelves: readonly Shelf[], text: string, options: RankOptions): FoodMatch[] {
  const query = readQuery(text);
  const { words } = query;
  if (words.length === 0) return [];
  const found: Found = { ids: [], confidences: [], keys: [], bestLevel: Infinity };
  const named = shelves.filter(({ kind }) => kind !== 'table');
  const run = (pass: Pass, among = shelves): void => {
    for (const shelf of among) collect(found, shelf, query, pass, options);
  };

  run({ words });
  for (const respaced of otherSpacings(words, named)) run({ words: respaced }, named);
  if (found.bestLevel > GOOD_LEVEL) {
    const essential = withoutFillers(words);
    if (essential) run({ words: essential, level: LEVEL_WITHOUT_FILLERS, confidence: 'partial' }, named);
    run({ words, typos: true }, found.ids.length > 0 ? named : shelves);
  }
  if (found.ids.length === 0 && words.length > 1) {
    const mayLack = Math.floor(words.length / 2);
    run({ words, typos: true, mayLack, level: PARTIAL_LEVEL, confidence: 'partial' });
  }

  const keys = Float64Array.from(found.keys).sort();
  const seen = new Set<string>();
  const matches: FoodMatch[] = [];
  for (let at = 0; at < keys.length; at++) {
    const position = (keys[at] ?? 0) % POSITIONS;
    const id = found.ids[position] ?? '';
    if (seen.has(id)) continue;
    seen.add(id);
    matches.push({ id, confidence: found.confidences[position] ?? 'partial' });
  }
  return matches;
}
