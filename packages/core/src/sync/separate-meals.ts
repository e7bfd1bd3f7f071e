import { derivedId } from '../records/derived-id';
import type { Meal } from '../records/meal';
import { emptyEntry, versionId, type Entry, type EntryName, type Version, type VersionName } from './entry';
import { areAlike } from './like-meals';
import { distinctVersions, sameContent } from './merge';

// A draft that is continued on a second device is saved under one id by both, so that one plate is not
// counted twice. By then the first device may have turned it into quite another meal.

/** An edit keeps the device that logged its meal, so two devices here mean that each logged its own. */
function areSeparate(a: Meal, b: Meal): boolean {
  if (a.deviceId === b.deviceId || a.importId !== undefined || b.importId !== undefined) return false;
  if (a.items.some(({ id }) => b.items.some((other) => other.id === id))) return false;
  return a.type !== b.type || !areAlike(a, b);
}

/** This writer's version, when it is plainly another meal than the others that have its id. */
export function ownSeparateMeal(entry: Entry, writer: string): Version | null {
  const versions = distinctVersions(entry);
  const own = versions.find((version) => version.writer === writer);
  const meal = own?.record;
  if (!own || meal?.kind !== 'meal') return null;
  const others = versions.flatMap(({ record }) => (record?.kind === 'meal' && record !== meal ? record : []));
  return others.length > 0 && others.every((other) => areSeparate(meal, other)) ? own : null;
}

export function ownMealName(id: string, version: VersionName): EntryName {
  return { kind: 'meal', id: derivedId(id, versionId(version)), shared: false };
}

/** The version as a meal of its own. Every device makes the same entry, so two that do so make one meal. */
export function asOwnMeal(entry: Entry, version: Version): Entry {
  const { id } = ownMealName(entry.id, version);
  return {
    ...emptyEntry({ ...entry, id }),
    seen: { [version.writer]: version.counter },
    versions: [{ ...version, record: version.record && { ...version.record, id } }],
  };
}

/** It stays seen, so no late copy brings it back. */
export function withoutVersion(entry: Entry, version: Version): Entry {
  return { ...entry, versions: entry.versions.filter((each) => !sameContent(each, version)) };
}
