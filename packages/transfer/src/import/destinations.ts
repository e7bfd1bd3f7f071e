import { LIMITS } from '@carb-diary/core/records/limits';
import { NO_TARGETS, PERSON_COLORS, type Person } from '@carb-diary/core/records/person';
import { RECORD_FORMAT } from '@carb-diary/core/records/record';
import type { RecordStore } from '../record-store';
import { derivedId } from './derived-id';
import type { Owner } from './diary-file';
import { matchKey } from './match-key';
import { ImportError } from './problems';

/** Where an owner's meals may go. */
export interface Destination {
  owner: Owner;
  /** The person that the import would add for them. Null when they have no name, or are here already. */
  newPerson: Person | null;
  /** They were deleted from this account, which is final: `newPerson` is a copy under another id. */
  wasDeleted: boolean;
  /** Null when the user must choose, since a meal in the wrong diary is a dosing error. */
  suggested: Person | null;
}

interface Defaults {
  fibreInCarbs: boolean;
  now: Date;
}

function personNamed(name: string, index: number, { fibreInCarbs, now }: Defaults): Person {
  return {
    kind: 'person',
    id: derivedId('person', name),
    format: RECORD_FORMAT,
    updatedAt: now.toISOString(),
    createdAt: now.toISOString(),
    name: name.slice(0, LIMITS.personName),
    color: PERSON_COLORS[index % PERSON_COLORS.length] ?? 'teal',
    targets: NO_TARGETS,
    fibreInCarbs,
    exchangeGrams: null,
    pinnedFoodIds: [],
  };
}

/** A deleted person's id is never used again. Its successor is derived, so a second restore finds the first. */
async function usableId(store: RecordStore, id: string): Promise<string> {
  const held = await store.lookup('person', [id]);
  return held.get(id) === 'removed' ? usableId(store, derivedId('after', id)) : id;
}

export async function destinationsOf(
  owners: readonly Owner[],
  store: RecordStore,
  defaults: Defaults,
): Promise<Destination[]> {
  if (owners.length > LIMITS.personsPerAccount) throw new ImportError('tooManyPersons');
  const persons = await store.persons();
  const only = (candidates: Person[]): Person | null =>
    candidates.length === 1 ? (candidates[0] ?? null) : null;
  const destinationOf = async (owner: Owner, index: number): Promise<Destination> => {
    const { key, name } = owner;
    if (name === null) {
      const suggested =
        persons.find((person) => person.id === key) ?? (owners.length === 1 ? only(persons) : null);
      return { owner, newPerson: null, wasDeleted: false, suggested };
    }
    const described = owner.person ?? personNamed(name, persons.length + index, defaults);
    const id = await usableId(store, described.id);
    const here = persons.find((person) => person.id === id);
    if (here) return { owner, newPerson: null, wasDeleted: false, suggested: here };
    const newPerson = { ...described, id };
    // A backup is restored as it was. A CSV knows a person only by name.
    const namesakes = owner.person
      ? []
      : persons.filter((person) => matchKey(person.name) === matchKey(name));
    const suggested = namesakes.length === 0 ? newPerson : only(namesakes);
    return { owner, newPerson, wasDeleted: id !== described.id, suggested };
  };
  return Promise.all(owners.map(destinationOf));
}
