import { addDays, type Day } from '@carb-diary/core/records/days';
import { getCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useToday } from '@/platform/clock';
import { useReplica } from '@/state/diary/diary-provider';
import { useDayTotals } from '@/state/diary/meal-queries';
import { useDiaryComplete } from '@/state/sync/use-sync-state';
import { Button, IconButton } from '@/ui/button';
import type { Glyph } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTheme } from '@/ui/use-theme';
import { monthStart, monthWeeks } from './month-grid';
import { calendarStrings } from './strings';
import { FIRST_DAY, useDaysAhead } from './use-days-ahead';

interface Props {
  personId: string;
  selected: Day;
  onSelect: (day: Day) => void;
  onClose: () => void;
}

const styles = StyleSheet.create({
  month: { marginHorizontal: -10 },
  week: { gap: 0 },
  cell: { flex: 1, minWidth: 0, minHeight: 44, alignItems: 'center', borderRadius: radius.control },
  weekday: { flex: 1 },
  jump: { flexGrow: 1 },
  dot: { width: 5, height: 5, borderRadius: radius.round },
});

/** Jumps to any day. A dot marks those that have a meal. */
export function CalendarSheet({ personId, selected, onSelect, onClose }: Props): ReactNode {
  const t = useStrings(calendarStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const theme = useTheme();
  const today = useToday();
  const [month, setMonth] = useState(monthStart(selected));
  const totals = useDayTotals(personId, month, addDays(monthStart(month, 1), -1)).data;
  const complete = useDiaryComplete();
  const lastDay = useDaysAhead(personId).at(-1) ?? addDays(today, 1);
  const replica = useReplica();
  // expo-localization counts Sunday as 1.
  const weeks = monthWeeks(month, (getCalendars()[0]?.firstWeekday ?? 2) - 1);

  const move = (label: string, glyph: Glyph, months: number): ReactNode => {
    const target = monthStart(month, months);
    const reached = target > lastDay ? monthStart(lastDay) : target;
    return (
      <IconButton
        label={label}
        glyph={glyph}
        repeatable
        disabled={reached === month}
        onPress={() => setMonth(reached)}
      />
    );
  };
  const cell = (day: Day): ReactNode => {
    if (monthStart(day) !== month) return <View key={day} style={styles.cell} />;
    const carbs = totals?.find((total) => total.day === day)?.carbs;
    const tone = day === selected ? 'onAccent' : day === today ? 'accent' : 'text';
    const backgroundColor = day === selected ? theme.accent : day === today ? theme.accentWash : undefined;
    return (
      <Touchable
        key={day}
        aria-label={
          format.day(day, 'full') + (carbs === undefined || !complete ? '' : `: ${format.carbs(carbs)}`)
        }
        disabled={day > lastDay}
        style={[styles.cell, { backgroundColor }]}
        onPress={() => onSelect(day)}
      >
        <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.4}>
          {Number(day.slice(8))}
        </Text>
        <View
          style={[
            styles.dot,
            carbs !== undefined && { backgroundColor: day === selected ? theme.onAccent : theme.accent },
          ]}
        />
      </Touchable>
    );
  };
  // A clock that has reset can file a meal decades back, which is too far to go by years.
  const toOldest = async (): Promise<void> => {
    const [oldest] = await replica.dayTotals(personId, FIRST_DAY, today).catch(() => []);
    onSelect(oldest?.day ?? today);
  };
  const footer = (
    <Row wrap>
      <Button kind="neutral" label={t.oldestMeal} style={styles.jump} onPress={() => void toOldest()} />
      <Button kind="secondary" label={common.today} style={styles.jump} onPress={() => onSelect(today)} />
    </Row>
  );
  return (
    <Sheet title={t.chooseDay} footer={footer} onClose={onClose}>
      <Column style={styles.month}>
        <Row style={styles.week}>
          {move(t.previousYear, ChevronsLeft, -12)}
          {move(t.previousMonth, ChevronLeft, -1)}
          <Text variant="strong" center aria-live="polite" style={styles.weekday}>
            {format.day(month, 'month')}
          </Text>
          {move(t.nextMonth, ChevronRight, 1)}
          {move(t.nextYear, ChevronsRight, 12)}
        </Row>
        <Row aria-hidden style={styles.week}>
          {weeks[0]?.map((day) => (
            <Text
              key={day}
              variant="caption"
              tone="muted"
              center
              maxFontSizeMultiplier={1.2}
              style={styles.weekday}
            >
              {format.day(day, 'weekday')}
            </Text>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]} style={styles.week}>
            {week.map(cell)}
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}
