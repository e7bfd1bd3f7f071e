import type { Food } from '@carb-diary/core/food';
import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { usePerson } from '@/data/persons';
import { useHabits } from '@/data/use-habits';
import { useFoodActions } from '@/features/food-form/use-food-actions';
import { TabScreen } from '@/features/navigation/tab-screen';
import { FoodPicker } from './food-picker';
import { SearchFooter } from './search-footer';

const openDetail = (food: Food): void => router.push(`/food/${food.id}`);

export function FoodsScreen(): ReactNode {
  const person = usePerson();
  const habits = useHabits(person.id);
  const { createFood } = useFoodActions();
  const create = useCallback((name: string) => createFood({ name, pick: false }), [createFood]);
  return (
    <TabScreen scroll={false} footer={<SearchFooter pick={false} />}>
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
