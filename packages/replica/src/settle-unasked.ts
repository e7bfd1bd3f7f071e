import { entryKey, hasSeen, type EntryName, type Version } from '@carb-diary/core/sync/entry';
import { distinctVersions, mergeEntries, sameContent } from '@carb-diary/core/sync/merge';
import { withAllChanges } from '@carb-diary/core/sync/person-fields';
import { repeatedVersions } from '@carb-diary/core/sync/same-meal';
import { asOwnMeal, ownSeparateMeal, withoutVersion } from '@carb-diary/core/sync/separate-meals';
import { written, type Pen } from '@carb-diary/core/sync/write';
import type { Transaction } from './database';
import { Slots, UNSENT_RECORDS } from './slots';

/** Takes a version out of a meal's conflict and, unless it is a deletion, keeps it as a meal of its own. */
export async function moveOut(slots: Slots, name: EntryName, version: Version, pen: Pen): Promise<void> {
  const { entry } = slots.get(name);
  slots.queue(withoutVersion(entry, version), pen.counter);
  if (!version.record) return;
  const meal = asOwnMeal(entry, version);
  await slots.load([entryKey(meal)]);
  const held = slots.get(meal).entry;
  if (!hasSeen(held, version)) slots.queue(mergeEntries(held, meal), pen.counter);
}

/**
 * Settles those of the loaded records' conflicts that need no question: changes to different fields of
 * a person, one meal that two devices logged, and two meals that were saved under one id.
 */
export async function settleUnasked(
  slots: Slots,
  names: readonly EntryName[],
  takePen: () => Promise<Pen>,
): Promise<void> {
  for (const name of names) {
    const { entry } = slots.get(name);
    if (entry.kind === 'food' || entry.versions.length < 2 || distinctVersions(entry).length < 2) continue;
    const pen = await takePen();
    const person = withAllChanges(entry.versions);
    // Stamped just after the versions that it joins, so that a user's rival edit is the one in use.
    if (person) slots.queue(written(entry, person, entry.versions, { ...pen, now: 0 }).entry, pen.counter);
    const repeats = repeatedVersions(entry);
    if (repeats.length > 0) slots.queue(repeats.reduce(withoutVersion, entry), pen.counter);
    const meal = ownSeparateMeal(slots.get(name).entry, pen.writer);
    if (meal) await moveOut(slots, name, meal, pen);
  }
}

/**
 * A member's choice between two versions of a shared food is refused. It holds nothing of their own,
 * so it is dropped, and they see the same figure as everyone else.
 */
export async function dropRefusedChoices(tx: Transaction): Promise<void> {
  const slots = new Slots(tx);
  for (const { entry, unsent } of await slots.select(
    `${UNSENT_RECORDS} WHERE refusal IS NOT NULL AND shared`,
  )) {
    if (unsent?.refusal?.reason !== 'notPermitted') continue;
    const { base } = unsent;
    const isChoice = entry.versions.every((own) => base.versions.some((each) => sameContent(each, own)));
    if (isChoice) slots.set({ entry: base, unsent: null });
  }
  await slots.save();
}
