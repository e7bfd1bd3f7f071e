import type { DiarySummary } from '@carb-diary/transfer/diary-summary';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { CarbFigure } from '@/ui/carb-figure';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Group, ListRow } from '@/ui/list';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';
import { reportStrings } from './strings';

const styles = StyleSheet.create({
  readout: { padding: space.lg, paddingHorizontal: space.xl, borderRadius: radius.panel },
});

/** What the report will say, before paper is spent on it. */
export function ReportPreview({ name, summary }: { name: string; summary: DiarySummary }): ReactNode {
  const t = useStrings(reportStrings);
  const { accentWash } = useTheme();
  const { dailyAverage, loggedDays, days } = summary;
  if (dailyAverage === null)
    return <EmptyState glyph={CalendarX} title={t.emptyTitle} message={t.emptyHelp} />;
  return (
    <>
      <Column style={[styles.readout, { backgroundColor: accentWash }]}>
        <Text variant="label" tone="accent">
          {name} · {t.dailyAverage}
        </Text>
        <CarbFigure grams={dailyAverage} size="large" testID="report-average" />
        <Text variant="small" tone="muted">
          {t.logged(loggedDays, days.length)}
        </Text>
      </Column>
      <Group>
        <ListRow glyph={ChartColumn} title={t.summary} subtitle={t.summaryHelp} />
        <ListRow glyph={List} title={t.details} subtitle={t.detailsHelp} />
      </Group>
    </>
  );
}
