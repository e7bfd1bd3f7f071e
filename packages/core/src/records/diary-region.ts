import { HOME_REGIONS, type HomeRegion } from '../text/region';
import type { Person } from './person';

// A diary's region is kept on each of its persons, so it syncs, is backed up and passes through older apps.

type Resident = Pick<Person, 'region'>;

/** `persons` come oldest first, so that every device gives the same answer. Null until one is set. */
export function diaryRegion(persons: readonly Resident[]): HomeRegion | null {
  return persons.flatMap((person) => HOME_REGIONS.filter((known) => known === person.region))[0] ?? null;
}

/** Someone who is imported or moved into a diary takes its region, and does not change it. */
export function joining<Joiner extends Resident>(person: Joiner, persons: readonly Resident[]): Joiner {
  const region = diaryRegion(persons);
  return region ? { ...person, region } : person;
}
