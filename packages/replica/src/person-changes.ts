import { mergeTargets, type MergedPerson } from '@carb-diary/core/records/merged-persons';
import type { Person } from '@carb-diary/core/records/person';
import { combinedPerson, type SettingChoices } from '@carb-diary/core/records/person-settings';
import type { Unstamped } from '@carb-diary/core/records/record';
import type { HomeRegion } from '@carb-diary/core/text/region';
import type { Replica, Write } from './replica';
import type { SyncLoop } from './sync-loop';

/** `other` becomes `kept`, with their meals. The replica moves those in the same transaction. */
export function mergeWrites(kept: Person, other: Unstamped<Person>, choices: SettingChoices): Write[] {
  const merged: Unstamped<MergedPerson> = { ...other, mergedInto: kept.id };
  return [...combineWrites(kept, combinedPerson(kept, other, choices)), { put: merged }];
}

/** Nothing when the person stays as they were, so that another device's edit meets no conflict. */
export function combineWrites(kept: Person, combined: Person): Write[] {
  return JSON.stringify(kept) === JSON.stringify(combined) ? [] : [{ put: combined }];
}

/** Deletes a person together with those who were merged into them. */
export async function deletePerson(replica: Replica, personId: string): Promise<void> {
  const targets = mergeTargets(await replica.everyPerson());
  const ids = [personId, ...[...targets.keys()].filter((id) => targets.get(id) === personId)];
  await replica.write(ids.map((id) => ({ remove: { kind: 'person', id } })));
}

/** A device-only diary has no loop. */
type Loop = Pick<SyncLoop, 'syncNow'> | null;

async function hasJustSynced(loop: Loop): Promise<boolean> {
  const state = await loop?.syncNow();
  return !state || (state.status === 'idle' && state.complete);
}

/** Syncs, and is true only if that shows the person to have no meals. */
export async function isShownEmpty(replica: Replica, loop: Loop, personId: string): Promise<boolean> {
  return (await hasJustSynced(loop)) && (await replica.countMeals(personId)) === 0;
}

/** They yield, so that they never undo a target that the other parent has just changed. */
export function regionWrites(persons: readonly Person[], region: HomeRegion): Write[] {
  return persons
    .filter((person) => person.region !== region)
    .map((person) => ({ put: { ...person, region }, yielding: true }));
}

/**
 * Gives a region to a diary that has none. It syncs first: an older app's edit of a person cannot be
 * combined with this one, so writing before that edit has arrived would raise a question.
 */
export async function presetRegion(replica: Replica, loop: Loop, region: HomeRegion): Promise<void> {
  if (!(await hasJustSynced(loop))) return;
  const persons = await replica.persons();
  if (persons.every((person) => !person.region)) await replica.write(regionWrites(persons, region));
}
