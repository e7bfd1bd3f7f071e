import { CATEGORIES, type Category } from '@carb-diary/core/records/food';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { CATEGORY_GLYPHS } from '@/ui/food-glyphs';
import { IconTile } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/list';
import { useRoom } from '@/ui/room';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTheme } from '@/ui/use-theme';
import { searchStrings } from './strings';

const TILE_WIDTH = 136;

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingLeft: 10,
    paddingRight: space.xs,
    borderRadius: radius.group,
  },
});

/** Null opens every food. */
export function CategoryGrid({
  onOpen,
  children,
}: {
  onOpen: (category: Category | null) => void;
  children?: ReactNode;
}): ReactNode {
  const t = useStrings(searchStrings);
  const { words } = useFormat();
  const { surface } = useTheme();
  // With large text, one column.
  const flexBasis = TILE_WIDTH * useRoom().scale;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: space.lg }}>
      {children}
      <Section title={t.browse}>
        <Row wrap style={styles.grid}>
          {[...CATEGORIES, null].map((category) => (
            <Touchable
              key={category ?? 'all'}
              style={[styles.tile, { backgroundColor: surface, flexBasis }]}
              onPress={() => onOpen(category)}
            >
              <IconTile glyph={category ? CATEGORY_GLYPHS[category] : List} size={36} />
              <Text variant="label">{category ? words.category[category] : t.allFoods}</Text>
            </Touchable>
          ))}
        </Row>
      </Section>
    </ScrollView>
  );
}
