import { derivedId } from '@carb-diary/core/records/derived-id';
import { joining } from '@carb-diary/core/records/diary-region';
import { LIMITS } from '@carb-diary/core/records/limits';
import { NO_TARGETS, PERSON_COLORS, type Person } from '@carb-diary/core/records/person';
import { distinctName, namesakes } from '@carb-diary/core/records/person-names';
import { RECORD_FORMAT } from '@carb-diary/core/records/record';
import { isLive, type RecordStore } from '../record-store';
import type { Owner } from './diary-file';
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

/** Enough of a person's meals, spread over the file, to find them in the diary. */
const MEALS_ASKED = 200;

interface Defaults {
  /** For a new person whose file gives no convention. */
  fibreInCarbs: boolean;
  now: Date;
}

function personNamed(name: string, { fibreInCarbs, now }: Defaults): Person {
  return {
    kind: 'person',
    id: derivedId('person', name),
    format: RECORD_FORMAT,
    updatedAt: now.toISOString(),
    createdAt: now.toISOString(),
    name: name.slice(0, LIMITS.personName),
    color: PERSON_COLORS[0],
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

/** A person to add, under a name and, while there are enough, a colour that nobody else has. */
function setApart(person: Person, others: readonly Person[], { person: backedUp }: Owner): Person {
  // A backup's person is restored as they were, unless someone has their name.
  if (backedUp && namesakes(person.name, others).length === 0) return person;
  const isFree = (color: Person['color']): boolean => others.every((other) => other.color !== color);
  const color = [person.color, ...PERSON_COLORS].find(isFree) ?? person.color;
  return { ...person, name: distinctName(person.name, others), color };
}

/** The persons whose diaries already hold meals that the file has for this owner. */
async function holdersOf(
  { mealIds }: Owner,
  store: RecordStore,
  persons: readonly Person[],
): Promise<Person[]> {
  const step = Math.ceil(mealIds.length / MEALS_ASKED);
  const held = await store.lookup(
    'meal',
    mealIds.filter((_, at) => at % step === 0),
  );
  const ids = new Set([...held.values()].map((meal) => isLive(meal) && meal.personId));
  return persons.filter(({ id }) => ids.has(id));
}

/** Each owner is matched by id, their own or their meals', then by name. No two are matched to one by name. */
export async function destinationsOf(
  owners: readonly Owner[],
  store: RecordStore,
  defaults: Defaults,
): Promise<Destination[]> {
  if (owners.length > LIMITS.personsPerAccount) throw new ImportError('tooManyPersons');
  const persons = await store.persons();
  const identify = async (
    owner: Owner,
  ): Promise<{ described: Person | null; id: string; byId: Person[] }> => {
    const fibreInCarbs = owner.fibreInCarbs ?? defaults.fibreInCarbs;
    const described =
      owner.person ?? (owner.name === null ? null : personNamed(owner.name, { ...defaults, fibreInCarbs }));
    const id = described ? await usableId(store, described.id) : owner.key;
    const here = persons.filter((person) => person.id === id);
    // A CSV has no id for a person: the one made from their name says less than their meals do.
    const holders = owner.person && here.length > 0 ? [] : await holdersOf(owner, store, persons);
    return { described, id, byId: holders.length > 0 ? holders : here };
  };
  const found = await Promise.all(owners.map(async (owner) => ({ owner, ...(await identify(owner)) })));

  const claimed = new Set(found.flatMap(({ byId }) => byId));
  const everyone = [...persons];
  return found.map(({ owner, described, id, byId }): Destination => {
    const unclaimed = persons.filter((person) => !claimed.has(person));
    const byName = described ? namesakes(described.name, unclaimed) : owners.length === 1 ? persons : [];
    const candidates = byId.length > 0 ? byId : byName;
    const newPerson =
      described && !persons.some((person) => person.id === id)
        ? setApart({ ...joining(described, persons), id }, everyone, owner)
        : null;
    const suggested = candidates.length > 1 ? null : (candidates[0] ?? newPerson);
    if (suggested) claimed.add(suggested);
    if (newPerson && (suggested === newPerson || newPerson.name !== described?.name))
      everyone.push(newPerson);
    return { owner, newPerson, wasDeleted: newPerson !== null && id !== described?.id, suggested };
  });
}
