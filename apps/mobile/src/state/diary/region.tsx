import { diaryRegion } from '@carb-diary/core/records/diary-region';
import type { Person } from '@carb-diary/core/records/person';
import { regionIncludesFibre, type HomeRegion } from '@carb-diary/core/text/region';
import type { Write } from '@carb-diary/replica/replica';
import { useEffect, type ReactNode } from 'react';
import { deviceRegion } from '@/i18n/language';
import { useDiaryComplete } from '@/state/sync/use-sync-state';
import { usePersons, useSelectedPerson } from './persons';
import { useWrite } from './use-write';

/** Where the family lives. Until the diary says, it is where the device is. */
export function useHomeRegion(): HomeRegion {
  return diaryRegion(usePersons()) ?? deviceRegion();
}

/** The convention of the region's labels: the preset for new persons and foods. */
export function useRegionFibre(): boolean {
  return regionIncludesFibre(useHomeRegion());
}

/** The convention that foods are shown in. */
export function useFibreConvention(): boolean {
  const regional = useRegionFibre();
  return useSelectedPerson()?.fibreInCarbs ?? regional;
}

/** They yield, so that they never undo a target that the other parent has just changed. */
export function regionWrites(persons: readonly Person[], region: HomeRegion): Write[] {
  return persons
    .filter((person) => person.region !== region)
    .map((person) => ({ put: { ...person, region }, yielding: true }));
}

/** Gives a diary that has no region this device's, so that all its phones read a word alike. */
export function RegionPreset(): ReactNode {
  const persons = usePersons();
  const complete = useDiaryComplete();
  const write = useWrite();
  useEffect(() => {
    if (complete && persons.length > 0 && persons.every(({ region }) => !region))
      void write(regionWrites(persons, deviceRegion()));
  }, [complete, persons, write]);
  return null;
}
