import { diaryRegion } from '@carb-diary/core/records/diary-region';
import { regionIncludesFibre, type HomeRegion } from '@carb-diary/core/text/region';
import { presetRegion } from '@carb-diary/replica/person-changes';
import { useEffect, type ReactNode } from 'react';
import { deviceRegion } from '@/i18n/language';
import { useConnection } from '@/state/session/use-session';
import { useSyncState } from '@/state/sync/use-sync-state';
import { usePersons, useSelectedPerson } from './persons';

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

/** Gives a diary that has no region this device's, so that all its phones read a word alike. */
export function RegionPreset(): ReactNode {
  const persons = usePersons();
  const { replica, loop } = useConnection();
  const isDue =
    useSyncState('status') === 'idle' && persons.length > 0 && persons.every(({ region }) => !region);
  useEffect(() => {
    // Nobody asked for it, so a failure is not theirs to hear of. The next start tries again.
    if (isDue) presetRegion(replica, loop, deviceRegion()).catch(() => undefined);
  }, [isDue, replica, loop]);
  return null;
}
