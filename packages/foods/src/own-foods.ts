import { barcodeKey } from '@carb-diary/core/records/barcode';
import type { FoodRecord } from '@carb-diary/core/records/food';
import type { Shelf } from './search/shelf';
import { buildIndex, phraseOf, type Phrase } from './search/word-index';

/** Shared and personal foods, and what they correct or hide. */
export interface OwnFoods {
  /** Personal foods first. Records that only hide a food are left out. */
  byId: ReadonlyMap<string, FoodRecord>;
  /** The id of the last correction of a food, or its own. */
  current(id: string): string;
  /** The same, or null when the food is hidden. */
  shownAs(id: string): string | null;
  byBarcode(code: string): FoodRecord | null;
  shelf(): Shelf;
}

/** Puts a member's own food ahead of a shared one that matches as well. */
const SHARED_COST = 4;

/** Kept by record, so that changing one food does not read the names of the others again. */
const phrasesByRecord = new WeakMap<FoodRecord, Phrase[]>();

function phrasesOf(record: FoodRecord): Phrase[] {
  let phrases = phrasesByRecord.get(record);
  if (!phrases) {
    const name = phraseOf(record.name);
    const labels = phraseOf(`${record.brand ?? ''} ${record.barcode ?? ''}`).stems;
    phrases = [{ ...name, stems: [...new Set([...name.stems, ...labels])] }];
    if (name.headSize < name.stems.length) phrases.push({ ...name, headSize: name.stems.length });
    phrasesByRecord.set(record, phrases);
  }
  return phrases;
}

function buildShelf(records: Iterable<FoodRecord>): Shelf {
  const phrases: Phrase[] = [];
  const owners: FoodRecord[] = [];
  for (const record of records) {
    for (const phrase of phrasesOf(record)) {
      phrases.push(phrase);
      owners.push(record);
    }
  }
  return {
    kind: 'own',
    index: buildIndex(phrases),
    ids: owners.map(({ id }) => id),
    texts: owners.map(({ name, brand }) => `${name} ${brand ?? ''}`),
    costs: owners.map(({ scope }) => (scope === 'shared' ? SHARED_COST : 0)),
    baseCost: 0,
  };
}

/** A personal food before a shared one, and then the latest first. */
function byPrecedence(a: FoodRecord, b: FoodRecord): number {
  if (a.scope !== b.scope) return a.scope === 'personal' ? -1 : 1;
  return a.updatedAt === b.updatedAt ? 0 : a.updatedAt > b.updatedAt ? -1 : 1;
}

/** With `sameFood`, a correction of one table's row holds for the same food in every table and region. */
export function openOwnFoods(
  records: readonly FoodRecord[],
  sameFood: (id: string) => string = (id) => id,
): OwnFoods {
  const byId = new Map<string, FoodRecord>();
  const ofRow = new Map<string, FoodRecord>();
  const ofFood = new Map<string, FoodRecord>();
  for (const record of [...records].sort(byPrecedence)) {
    if (!record.hidden && !byId.has(record.id)) byId.set(record.id, record);
    if (!record.overrides) continue;
    if (!ofRow.has(record.overrides)) ofRow.set(record.overrides, record);
    if (!ofFood.has(sameFood(record.overrides))) ofFood.set(sameFood(record.overrides), record);
  }

  /** The row's own correction comes first, unless it is shared and the member has made theirs. */
  function overrider(id: string): FoodRecord | undefined {
    const [exact, best] = [ofRow.get(id), ofFood.get(sameFood(id))];
    return exact?.scope === best?.scope ? exact : best;
  }

  function current(id: string): string {
    let latest = id;
    // A member may correct a correction. The count ends a loop of records that correct each other.
    for (let steps = 0; steps < ofRow.size; steps++) {
      const next = overrider(latest);
      if (!next || next.hidden) break;
      latest = next.id;
    }
    return latest;
  }
  function shownAs(id: string): string | null {
    if (!overrider(id)) return id;
    const latest = current(id);
    return overrider(latest)?.hidden ? null : latest;
  }

  let shelf: Shelf | undefined;
  return {
    byId,
    current,
    shownAs,
    byBarcode(code) {
      const key = barcodeKey(code);
      for (const record of byId.values()) {
        const id = record.barcode && barcodeKey(record.barcode) === key ? shownAs(record.id) : null;
        if (id) return byId.get(id) ?? null;
      }
      return null;
    },
    shelf: () => (shelf ??= buildShelf(byId.values())),
  };
}
