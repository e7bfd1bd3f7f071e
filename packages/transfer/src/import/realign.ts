import { isLive, type Held } from '../record-store';
import type { FileRecord } from './diary-file';
import { isSameSitting, placeId } from './table-meals';

/** How many more meals of one day and name an earlier export is taken to have had. */
const SPARE_PLACES = 2;

function isAtItsTime({ record }: FileRecord, held: Held): boolean {
  return isLive(held) && held.kind === 'meal' && record.kind === 'meal' && isSameSitting(held, record);
}

/** The ids that the meals of a group may have had in an earlier export. */
export function placesOf(group: string, meals: readonly FileRecord[]): string[] {
  const places = Array.from({ length: meals.length + SPARE_PLACES }, (_, place) => placeId(group, place));
  return [...new Set([...meals.map(({ record }) => record.id), ...places])];
}

/**
 * A morning snack logged after an earlier export moves the afternoon's down a place, where it would
 * be added again. So each meal takes the place of the one that the diary has at its time.
 * `places` has what the diary holds at each.
 */
export function realigned(meals: FileRecord[], places: ReadonlyMap<string, Held>): FileRecord[] {
  if (![...places.values()].some(isLive)) return meals;
  const free = new Map(places);
  const ids = new Map<FileRecord, string>();
  const rules: ((meal: FileRecord, id: string, held: Held) => boolean)[] = [
    (meal, _id, held) => isAtItsTime(meal, held),
    (meal, id) => id === meal.record.id,
    (_meal, _id, held) => !isLive(held),
    () => true,
  ];
  for (const fits of rules) {
    for (const meal of meals.filter((each) => !ids.has(each))) {
      const [id] = [...free].find((place) => fits(meal, ...place)) ?? [];
      if (id === undefined) continue;
      free.delete(id);
      ids.set(meal, id);
    }
  }
  return meals.map((meal) => ({ ...meal, record: { ...meal.record, id: ids.get(meal) ?? meal.record.id } }));
}
