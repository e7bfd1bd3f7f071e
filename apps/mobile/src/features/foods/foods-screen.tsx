import type { Food } from '@carb-diary/core/records/food';
import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { FoodPicker } from '@/parts/food-picker/food-picker';
import { SearchFooter } from '@/parts/food-picker/search-footer';
import { TabScreen } from '@/parts/persons/tab-screen';
import { usePerson } from '@/state/diary/persons';
import { useHabits } from '@/state/diary/use-habits';
import { createFood } from '@/state/navigation/to-food-form';

const openDetail = (food: Food): void => router.push(`/food/${food.id}`);

export function FoodsScreen(): ReactNode {
  const person = usePerson();
  const habits = useHabits(person.id);
  const create = useCallback((name: string) => createFood({ name, pick: null }), []);
  return (
    <TabScreen scroll={false} footer={<SearchFooter pick={null} />}>
      <FoodPicker
        browse
        fibreInCarbs={person.fibreInCarbs}
        habits={habits}
        onPick={openDetail}
        onCreate={create}
      />
    </TabScreen>
  );
}
