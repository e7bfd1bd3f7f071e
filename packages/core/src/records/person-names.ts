import { fold } from '../text/fold';
import { LIMITS } from './limits';

interface Named {
  name: string;
}

function nameKey(name: string): string {
  return fold(name).replace(/\s+/g, ' ').trim();
}

/** Whether two names look alike: case, accents and spacing do not tell persons apart. */
export function sameName(a: string, b: string): boolean {
  return nameKey(a) === nameKey(b);
}

export function namesakes<Other extends Named>(name: string, persons: readonly Other[]): Other[] {
  return persons.filter((other) => sameName(other.name, name));
}

/** Who someone from another diary or a file is: by id, or else by a name that only one person has. */
export function matchPerson<Other extends Named & { id: string }>(
  { id, name }: Named & { id?: string | null },
  persons: readonly Other[],
): Other | null {
  const [namesake = null, second] = namesakes(name, persons);
  return persons.find((other) => other.id === id) ?? (second ? null : namesake);
}

/** The name itself when nobody has it, and else "Léa 2", "Léa 3" and so on. */
export function distinctName(name: string, persons: readonly Named[]): string {
  let candidate = name;
  for (let number = 2; namesakes(candidate, persons).length > 0; number += 1) {
    const suffix = ` ${number}`;
    candidate = name.trim().slice(0, LIMITS.personName - suffix.length) + suffix;
  }
  return candidate;
}
