import { entryKey, hasSeen, type EntryName } from '@carb-diary/core/sync/entry';
import { ownMealName } from '@carb-diary/core/sync/separate-meals';
import type { Slots } from './slots';

/**
 * A version may become a meal of its own, under a new id, while an editor has it open under the old one.
 * This is the id to save under, so that the edit replaces that meal and does not double it.
 */
export async function editedMealId(slots: Slots, id: string, madeOn: string): Promise<string> {
  const name: EntryName = { kind: 'meal', id, shared: false };
  await slots.load([entryKey(name)]);
  const { entry, stamps } = slots.get(name);
  const [stamp, namesake] = stamps.filter(({ updatedAt }) => updatedAt === madeOn);
  const isStillHere = entry.versions.some(({ updatedAt }) => updatedAt === madeOn);
  if (isStillHere || namesake || stamp?.counter === undefined) return id;
  const version = { writer: stamp.writer, counter: stamp.counter };
  const moved = ownMealName(id, version);
  await slots.load([entryKey(moved)]);
  return hasSeen(slots.get(moved).entry, version) ? editedMealId(slots, moved.id, madeOn) : id;
}
