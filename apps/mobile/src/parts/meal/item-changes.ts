import type { MealItem } from '@carb-diary/core/records/meal';

/** The list with `added` in the place of `removed`. With none of those left in it, they go at `fallback`. */
export function swapped<Item extends MealItem>(
  items: readonly Item[],
  removed: readonly Item[],
  added: readonly Item[],
  fallback = items.length,
): Item[] {
  // An added item that is already there, as after a second undo, must not count twice.
  const leaving = new Set([...removed, ...added].map(({ id }) => id));
  const found = items.findIndex(({ id }) => leaving.has(id));
  const at = found === -1 ? fallback : found;
  const kept = items.filter(({ id }) => !leaving.has(id));
  return [...kept.slice(0, at), ...added, ...kept.slice(at)];
}
