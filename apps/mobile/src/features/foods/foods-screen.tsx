import type { Food } from '@carb-diary/core/records/food';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FoodPicker } from '@/parts/food-picker/food-picker';
import { SearchFooter } from '@/parts/food-picker/search-footer';
import { TabScreen } from '@/parts/persons/tab-screen';
import { usePerson } from '@/state/diary/persons';
import { useHabits } from '@/state/diary/use-habits';

const openDetail = (food: Food): void => router.push(`/food/${food.id}`);

export function FoodsScreen(): ReactNode {
  const person = usePerson();
  const habits = useHabits(person.id);
  return (
    <TabScreen scroll={false} footer={<SearchFooter pick={null} />}>
      <FoodPicker browse fibreInCarbs={person.fibreInCarbs} habits={habits} onPick={openDetail} pick={null} />
    </TabScreen>
  );
}
