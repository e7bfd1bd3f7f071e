import type { Food } from '@carb-diary/core/records/food';
import type { FoodQuery } from '@carb-diary/foods/catalog';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { TableOffer } from '@/parts/tables/table-offer';
import { useTables } from '@/state/catalog/table-queries';
import { useCatalog } from '@/state/catalog/use-catalog';
import { useFoodRecords } from '@/state/diary/food-queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Divider } from '@/ui/list';
import { radius } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';
import { LoadFailed, Loading } from '@/ui/when-loaded';
import { FoodRow } from './food-row';
import { searchStrings } from './strings';

interface Props {
  query: FoodQuery & { fibreInCarbs: boolean };
  onPick: (food: Food) => void;
  onCreate?: (name: string) => void;
}

const styles = StyleSheet.create({ list: { flex: 1, borderRadius: radius.group, overflow: 'hidden' } });

/** Memoised, so that a keystroke redraws the box at once and the list when there is time. */
export const FoodResults = memo(function FoodResults({ query, onPick, onCreate }: Props): ReactNode {
  const t = useStrings(searchStrings);
  const { surface } = useTheme();
  const catalog = useCatalog();
  const failed = [useTables(), useFoodRecords()].find(({ isError }) => isError);
  const ids = useMemo(() => catalog?.search(query), [catalog, query]);
  const list = useRef<FlashListRef<string>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  const { fibreInCarbs } = query;
  // Stable, so that a row whose food stays in its place is not drawn again.
  const renderFood = useCallback(
    ({ item: id }: { item: string }) => {
      const food = catalog?.get(id);
      return food ? <FoodRow food={food} fibreInCarbs={fibreInCarbs} onPress={() => onPick(food)} /> : null;
    },
    [catalog, fibreInCarbs, onPick],
  );

  if (failed) return <LoadFailed retry={failed.refetch} />;
  if (!catalog || !ids) return <Loading />;
  if (ids.length === 0) {
    const name = query.text.trim();
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState glyph={SearchX} title={t.nothingTitle} message={t.nothingHelp}>
          {onCreate && name !== '' && <Button label={t.create(name)} onPress={() => onCreate(name)} />}
        </EmptyState>
        <TableOffer afterEmptySearch />
      </ScrollView>
    );
  }
  return (
    <View style={[styles.list, { backgroundColor: surface }]}>
      <FlashList
        ref={list}
        data={ids}
        // Rows beyond the edges are drawn at each keystroke too.
        drawDistance={120}
        renderItem={renderFood}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        // New results start from the top, rather than following a food that they share with the last.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
});
