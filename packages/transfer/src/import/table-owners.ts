import { blankOwner, type Owner } from './diary-file';
import type { MealFacts } from './table-source';

/** Gathers who is in a table from its rows. */
export class OwnerFinder {
  private readonly found = new Map<string, { owner: Owner; latest: string }>();

  add(key: string, { id, fibreInCarbs, eatenAt = '' }: Partial<MealFacts> = {}): void {
    const known = this.found.get(key) ?? { owner: { ...blankOwner(key), name: key || null }, latest: '' };
    this.found.set(key, known);
    if (id && id !== known.owner.mealIds.at(-1)) known.owner.mealIds.push(id);
    if (fibreInCarbs === undefined || eatenAt < known.latest) return;
    known.owner.fibreInCarbs = fibreInCarbs;
    known.latest = eatenAt;
  }

  owners(): Owner[] {
    return [...this.found.values()].map(({ owner }) => owner);
  }
}
