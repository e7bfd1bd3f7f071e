import type { Person } from './person';

/**
 * A person who was merged into another is not deleted, since deleting erases meals that other devices
 * may still be sending. Their record stays, out of sight, and says where those meals belong.
 */
export interface MergedPerson extends Person {
  mergedInto: string;
}

export function isMerged(person: Person): person is MergedPerson {
  return 'mergedInto' in person && typeof person.mergedInto === 'string';
}

/** From the id of each person who was merged away, to the id of the person who has their meals. */
export function mergeTargets(persons: readonly Person[]): Map<string, string> {
  const byId = new Map(persons.map((person) => [person.id, person]));
  const targets = new Map<string, string>();
  for (const start of persons) {
    const path: string[] = [];
    // A merge into someone who has been deleted leads nowhere, and so ends at the person before.
    let next: Person | undefined = start;
    while (next && !path.includes(next.id)) {
      path.push(next.id);
      next = isMerged(next) ? byId.get(next.mergedInto) : undefined;
    }
    // Two devices may each merge a pair the other way round. Every device then keeps the lowest id.
    const target = next ? path.slice(path.indexOf(next.id)).sort()[0] : path.at(-1);
    if (target !== undefined && target !== start.id) targets.set(start.id, target);
  }
  return targets;
}

export function withoutMerged(persons: readonly Person[]): Person[] {
  const targets = mergeTargets(persons);
  return persons.filter(({ id }) => !targets.has(id));
}
