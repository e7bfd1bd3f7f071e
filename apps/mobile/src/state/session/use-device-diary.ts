import type { Person } from '@carb-diary/core/records/person';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useReplica } from '@/state/diary/diary-provider';
import { eraseDiary, openDiary } from './diaries';

export interface DeviceDiary {
  persons: Person[];
  /** How many, by the person's id. */
  meals: Record<string, number>;
  foods: number;
  /** Those it may be matched with. */
  accountPersons: Person[];
}

/** What the device-only diary holds, seen from an account. An empty one is removed, and is null. */
export function useDeviceDiary(diaryKey: string): UseQueryResult<DeviceDiary | null> {
  const account = useReplica();
  return useQuery({
    queryKey: ['device-diary', diaryKey],
    gcTime: 0,
    queryFn: async () => {
      const diary = await openDiary(diaryKey);
      const persons = await diary.persons();
      const meals: DeviceDiary['meals'] = {};
      for (const { id } of persons) meals[id] = await diary.countMeals(id);
      const foods = (await diary.foods()).length;
      const stranded = (await diary.stranded.list()).length;
      if (persons.length + foods + stranded > 0)
        return { persons, meals, foods, accountPersons: await account.persons() };
      await eraseDiary(diaryKey);
      return null;
    },
  });
}
