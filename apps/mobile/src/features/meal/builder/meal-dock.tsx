import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { lineStrings } from '@/parts/meal/line/strings';
import { useAnnounceChange } from '@/platform/announce';
import { CarbFigure } from '@/ui/carb-figure';
import { Column, Row } from '@/ui/layout';
import { TextLimit } from '@/ui/room';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';
import type { MealCount } from './use-meal-count';
import { builderStrings } from './strings';
import type { DockSize } from './use-dock-size';

interface Props {
  count: MealCount;
  /** "6 exchanges", for a person who uses them. */
  exchanges: string | null;
  size: DockSize;
  /** Said under the total, where it cannot scroll out of sight before Save. */
  alreadyLogged?: string;
  /** Beside the total. */
  action: ReactNode;
  children: ReactNode;
}

/** The total is already larger than the largest text, and its action must fit beside it. */
const TOTAL_TEXT = 1.15;

const styles = StyleSheet.create({
  // It reaches into the footer's padding: its own contents then line up with the list's.
  dock: { marginHorizontal: -space.sm, marginTop: -space.xs, padding: space.md, borderRadius: radius.panel },
  tight: { marginBottom: -space.xs, padding: 6, borderRadius: radius.group + 6 },
  total: { justifyContent: 'flex-end', gap: space.xs },
  // The caption wraps under the figure, rather than pushing the action to another line.
  figure: { flexGrow: 1, paddingLeft: space.sm },
  caption: { width: 0, minWidth: '100%', marginTop: -space.xs },
});

/** Like a scale's display, under what is weighed: the total and what to do with it, always in sight. */
export function MealDock({ count, exchanges, size, alreadyLogged, action, children }: Props): ReactNode {
  const { total, doubt, items } = count;
  const t = useStrings(builderStrings);
  const doubts = useStrings(lineStrings);
  const { ofCarbs } = useStrings(commonStrings);
  const format = useFormat();
  const theme = useTheme();
  const counted =
    items.length === 0 ? t.empty : [alreadyLogged ?? ofCarbs, exchanges].filter(Boolean).join(' · ');
  const caption = doubt ? doubts[doubt] : total === undefined ? ofCarbs : counted;
  useAnnounceChange(
    total === undefined ? '' : `${t.total(format.carbs(total))}${doubt ? `, ${caption}` : ''}`,
  );
  const cautions = doubt !== null || (alreadyLogged !== undefined && items.length > 0);
  const tight = size === 'tight';
  return (
    <Column
      testID="meal-dock"
      gap={tight ? 'xs' : 'sm'}
      style={[styles.dock, tight && styles.tight, { backgroundColor: theme.accentWash }]}
    >
      <TextLimit max={TOTAL_TEXT}>
        <Row wrap style={styles.total}>
          <Column aria-live="polite" aria-atomic style={styles.figure}>
            <CarbFigure
              testID="meal-total"
              grams={total}
              size={size === 'ample' ? 'total' : 'large'}
              approximate={doubt !== null}
              tone={doubt ? 'caution' : 'accent'}
            />
            <Text variant="caption" tone={cautions ? 'caution' : 'muted'} style={styles.caption}>
              {caption}
            </Text>
          </Column>
          {action}
        </Row>
      </TextLimit>
      {children}
    </Column>
  );
}
