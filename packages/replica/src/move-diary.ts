import { joining } from '@carb-diary/core/records/diary-region';
import { mergeTargets } from '@carb-diary/core/records/merged-persons';
import type { Person } from '@carb-diary/core/records/person';
import { distinctName, matchPerson } from '@carb-diary/core/records/person-names';
import { combinedPerson, type SettingChoices } from '@carb-diary/core/records/person-settings';
import type { DiaryRecord, NewId, RecordKind } from '@carb-diary/core/records/record';
import type { DeviceReplica } from './open-replica';
import { combineWrites } from './person-changes';
import type { Replica, Write } from './replica';

/** From a device-only person's id to the account's person that they are. The others are added. */
export type PersonMapping = ReadonlyMap<string, string>;

/** By the id of the device-only person, who is the `other` of each choice. */
export type MoveChoices = Readonly<Record<string, SettingChoices>>;

export interface PersonMatch {
  person: Person;
  /** The account's person, with what earlier matches have brought them. Null for someone new. */
  kept: Person | null;
}

const PAGE = 500;

/** Matches by id, or else by name whatever the case and accents, for the user to confirm. */
export function suggestPersonMapping(device: readonly Person[], account: readonly Person[]): PersonMapping {
  const mapping = new Map<string, string>();
  for (const person of device) {
    const match = matchPerson(person, account);
    if (match) mapping.set(person.id, match.id);
  }
  return mapping;
}

/** Each of the device's persons beside the one they join, and the account's persons as they will be. */
export function planMove(
  device: readonly Person[],
  account: readonly Person[],
  mapping: PersonMapping,
  choices: MoveChoices,
): { matches: PersonMatch[]; combined: Map<string, Person> } {
  const combined = new Map(account.map((person) => [person.id, person]));
  const matches = device.map((person) => {
    const kept = combined.get(mapping.get(person.id) ?? '') ?? null;
    if (kept) combined.set(kept.id, combinedPerson(kept, person, choices[person.id] ?? {}));
    return { person, kept };
  });
  return { matches, combined };
}

/** Resolves to the id that each of the device's persons has in the account. */
async function movePersons(
  from: Replica,
  to: Replica,
  { mapping, choices, newId }: MoveOptions,
): Promise<PersonMapping> {
  const [device, account] = [await from.persons(), await to.persons()];
  const { matches, combined } = planMove(device, account, mapping, choices);
  const writes = account.flatMap((kept) => combineWrites(kept, combined.get(kept.id) ?? kept));
  const usedIds = await to.lookup(
    'person',
    device.map(({ id }) => id),
  );
  const ids = new Map<string, string>();
  for (const { person, kept } of matches) {
    // The account may have deleted someone of this id, which is final.
    const id = kept?.id ?? (usedIds.has(person.id) ? newId() : person.id);
    ids.set(person.id, id);
    if (kept) continue;
    const added = {
      ...joining(person, account),
      id,
      name: distinctName(person.name, [...combined.values()]),
    };
    combined.set(id, added);
    writes.push({ restore: added });
  }
  await to.write(writes);
  for (const [id, target] of mergeTargets(await from.everyPerson())) ids.set(id, ids.get(target) ?? target);
  return ids;
}

async function* pages(replica: Replica, kind: RecordKind): AsyncGenerator<DiaryRecord[]> {
  for (let afterId: string | null = null; ;) {
    const page: DiaryRecord[] = await replica.page(kind, afterId, PAGE);
    const last = page.at(-1);
    if (!last) return;
    yield page;
    afterId = last.id;
  }
}

function moved(record: DiaryRecord, ids: PersonMapping): DiaryRecord {
  if (record.kind === 'person') return record;
  if (record.kind === 'food') return { ...record, scope: 'personal' };
  return { ...record, personId: ids.get(record.personId) ?? record.personId };
}

/**
 * Another phone may have moved its copy of the same diary first. A later version is then written as an
 * edit of itself, which the account never held, so it replaces nothing and both versions are offered.
 */
function writesFor(record: DiaryRecord, held: DiaryRecord | 'removed' | undefined): Write[] {
  if (typeof held !== 'object') return [{ restore: record }];
  const isShared = held.kind === 'food' && held.scope === 'shared';
  return !isShared && record.updatedAt > held.updatedAt ? [{ put: record, yielding: true }] : [];
}

async function copy(
  to: Replica,
  kind: RecordKind,
  records: DiaryRecord[],
  ids: PersonMapping,
): Promise<void> {
  const held = await to.lookup(
    kind,
    records.map(({ id }) => id),
  );
  await to.write(records.flatMap((record) => writesFor(moved(record, ids), held.get(record.id))));
}

/** A diary that once had an account may hold versions and meals that still await the user's decision. */
async function moveUnsettled(from: DeviceReplica, to: DeviceReplica, ids: PersonMapping): Promise<void> {
  for (const { kind, choices } of await from.conflicts.list()) {
    const oldestFirst = kind === 'person' ? [] : choices.flatMap(({ record }) => record ?? []).reverse();
    for (const record of oldestFirst) await copy(to, kind, [record], ids);
  }
  await to.stranded.add(await from.stranded.list());
}

export interface MoveOptions {
  mapping: PersonMapping;
  choices: MoveChoices;
  newId: NewId;
}

/**
 * Copies a device-only diary into an account's replica. Ids are kept, so running it again after an
 * interruption doubles no meal. The source is untouched: delete it once this has resolved.
 */
export async function moveDiary(from: DeviceReplica, to: DeviceReplica, options: MoveOptions): Promise<void> {
  const ids = await movePersons(from, to, options);
  await moveUnsettled(from, to, ids);
  for (const kind of ['food', 'meal', 'draft', 'plan'] as const) {
    for await (const page of pages(from, kind)) await copy(to, kind, page, ids);
  }
}
