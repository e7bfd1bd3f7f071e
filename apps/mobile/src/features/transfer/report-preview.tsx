import type { DiarySummary } from '@carb-diary/transfer/diary-summary';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { CarbFigure } from '@/ui/carb-figure';
import { EmptyState } from '@/ui/empty-state';
import { Group, ListRow } from '@/ui/list';
import { Readout } from './readout';
import { reportStrings } from './strings';

/** What the report will say, before paper is spent on it. */
export function ReportPreview({ name, summary }: { name: string; summary: DiarySummary }): ReactNode {
  const t = useStrings(reportStrings);
  const { dailyAverage, loggedDays, days } = summary;
  if (dailyAverage === null)
    return <EmptyState glyph={CalendarX} title={t.emptyTitle} message={t.emptyHelp} />;
  return (
    <>
      <Readout label={`${name} · ${t.dailyAverage}`} details={[t.logged(loggedDays, days.length)]}>
        <CarbFigure grams={dailyAverage} size="large" testID="report-average" />
      </Readout>
      <Group>
        <ListRow glyph={ChartColumn} title={t.summary} subtitle={t.summaryHelp} />
        <ListRow glyph={List} title={t.details} subtitle={t.detailsHelp} />
      </Group>
    </>
  );
}
