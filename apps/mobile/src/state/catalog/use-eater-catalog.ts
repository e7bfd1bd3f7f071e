import { ageGroupOn, type AgeGroup } from '@carb-diary/core/records/age-group';
import type { Day } from '@carb-diary/core/records/days';
import type { Person } from '@carb-diary/core/records/person';
import type { Catalog } from '@carb-diary/foods/catalog';
import { catalogFor } from '@carb-diary/foods/child-portions';
import { useToday } from '@/platform/clock';
import { useCatalog } from './use-catalog';

/** Null for an adult, and for what nobody in particular eats, such as a recipe. */
export function useAgeGroup(person: Person | null | undefined, day?: Day): AgeGroup | null {
  const today = useToday();
  return person ? ageGroupOn(day ?? today, person) : null;
}

/** The catalog with the servings, plates and bowls of an age. Undefined while loading. */
export function useCatalogFor(group: AgeGroup | null = null): Catalog | undefined {
  const catalog = useCatalog();
  return catalog && catalogFor(group, catalog);
}

/** The catalog with this person's servings, plates and bowls. Undefined while loading. */
export function useEaterCatalog(person: Person | null | undefined, day?: Day): Catalog | undefined {
  return useCatalogFor(useAgeGroup(person, day));
}
