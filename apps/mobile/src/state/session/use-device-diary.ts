import type { Person } from '@carb-diary/core/records/person';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useReplica } from '@/state/diary/diary-provider';
import { removeDeviceDiary } from './device-diary';
import { openDiary } from './diaries';
import { DEVICE_SESSION } from './session';

export interface DeviceDiary {
  persons: { person: Person; meals: number }[];
  foods: number;
  /** Those it may be matched with. */
  accountPersons: Person[];
}

/** What the device-only diary holds, seen from an account. An empty one is removed, and is null. */
export function useDeviceDiary(): UseQueryResult<DeviceDiary | null> {
  const account = useReplica();
  return useQuery({
    queryKey: ['device-diary'],
    gcTime: 0,
    queryFn: async () => {
      const diary = await openDiary(DEVICE_SESSION.diaryKey);
      const persons = await Promise.all(
        (await diary.persons()).map(async (person) => ({ person, meals: await diary.countMeals(person.id) })),
      );
      const foods = (await diary.foods()).length;
      if (persons.length + foods > 0) return { persons, foods, accountPersons: await account.persons() };
      await removeDeviceDiary();
      return null;
    },
  });
}
