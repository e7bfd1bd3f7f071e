import { addDays } from '@carb-diary/core/records/days';
import { PERIOD_LENGTHS, summarizeDiary } from '@carb-diary/transfer/diary-summary';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { RequirePerson } from '@/parts/persons/require-person';
import { SyncNotices } from '@/parts/sync/sync-notices';
import { useToday } from '@/platform/clock';
import { useMeals } from '@/state/diary/meal-queries';
import { usePerson } from '@/state/diary/persons';
import { useDiaryComplete } from '@/state/sync/use-sync-state';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Header, Screen } from '@/ui/screen';
import { WhenLoaded } from '@/ui/when-loaded';
import { trendStrings } from './strings';
import { TrendSummary } from './trend-summary';

function Trends(): ReactNode {
  const t = useStrings(trendStrings);
  const person = usePerson();
  const today = useToday();
  const complete = useDiaryComplete();
  const [days, setDays] = useState(30);
  const period = { from: addDays(today, 1 - days), to: today };
  const query = useMeals(person.id, period.from, period.to);
  return (
    <Screen
      header={<Header title={t.title(person.name)} />}
      footer={
        <Button
          kind="secondary"
          glyph={FileText}
          label={t.report}
          onPress={() => router.navigate('/report')}
        />
      }
    >
      <Choice
        fill
        hideLabel
        label={t.period}
        options={PERIOD_LENGTHS.map((value) => ({ value, label: t.days(value) }))}
        value={days}
        onChange={setDays}
      />
      {complete ? (
        <WhenLoaded query={query}>
          {(meals) => (
            <TrendSummary summary={summarizeDiary(meals, period, person.targets, today)} period={period} />
          )}
        </WhenLoaded>
      ) : (
        <SyncNotices />
      )}
    </Screen>
  );
}

export function TrendsScreen(): ReactNode {
  return (
    <RequirePerson>
      <Trends />
    </RequirePerson>
  );
}
