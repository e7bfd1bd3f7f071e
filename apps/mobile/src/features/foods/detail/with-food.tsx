import type { Food, FoodRecord } from '@carb-diary/core/records/food';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useCatalog, useCurrentFoods } from '@/state/catalog/use-catalog';
import { useFoodRecords } from '@/state/diary/food-queries';
import { EmptyState } from '@/ui/empty-state';
import { Header, Screen } from '@/ui/screen';
import { LoadFailed, Loading } from '@/ui/when-loaded';
import { foodDetailStrings } from './strings';

type Props = { children: (food: Food) => ReactNode };

export function isRecord(food: Food): food is FoodRecord {
  return food.scope !== 'table';
}

function NoFood(): ReactNode {
  const t = useStrings(foodDetailStrings);
  const records = useFoodRecords();
  const settled = useCatalog() !== undefined && !records.isFetching;
  let state = <Loading />;
  if (records.isError) state = <LoadFailed retry={records.refetch} />;
  else if (settled) state = <EmptyState glyph={SearchX} title={t.gone} message={t.goneHelp} />;
  return <Screen header={<Header title="" />}>{state}</Screen>;
}

/** The route's food as it stands today, which may be a correction of it. */
export function WithFood({ children }: Props): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const food = useCatalog()?.get(id);
  return food ? children(food) : <NoFood />;
}

/** The route's very record, as it was when opened: a change made elsewhere meanwhile is then a conflict. */
export function WithStoredFood({ children }: Props): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useFoodRecords();
  const current = useCurrentFoods();
  const [opened, setOpened] = useState<Food | null>(null);
  if (opened) return children(opened);
  const food = records.isFetching
    ? null
    : (current?.records.find((record) => record.id === id) ?? current?.catalog.get(id));
  if (food) setOpened(food);
  return <NoFood />;
}
