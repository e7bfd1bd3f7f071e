import { mergeTargets, type MergedPerson } from '@carb-diary/core/records/merged-persons';
import type { Person } from '@carb-diary/core/records/person';
import { combinedPerson, type SettingChoices } from '@carb-diary/core/records/person-settings';
import type { Unstamped } from '@carb-diary/core/records/record';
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

/** Syncs, and is true only if that shows the person to have no meals. A device-only diary has no loop. */
export async function isShownEmpty(
  replica: Replica,
  loop: Pick<SyncLoop, 'syncNow'> | null,
  personId: string,
): Promise<boolean> {
  const state = await loop?.syncNow();
  if (state && (state.status !== 'idle' || !state.complete)) return false;
  return (await replica.countMeals(personId)) === 0;
}
