import { momentOf, type Moment } from '@carb-diary/core/records/days';
import type { MisdatedMeal } from '@carb-diary/replica/clock-check';
import { useQuery } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/platform/clock';
import { useReportFailure } from '@/state/diary/use-write';
import { useConnection } from '@/state/session/use-session';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { clockStrings } from './strings';

const MEALS_SHOWN = 3;

function useMomentText(): (moment: Moment) => string {
  const format = useFormat();
  return (moment) => `${format.day(moment.day, 'medium')}, ${format.time(moment)}`;
}

function WrongClockNotice({ error }: { error: number }): ReactNode {
  const t = useStrings(clockStrings);
  const textOf = useMomentText();
  const now = useNow();
  const [here, there] = [momentOf(now), momentOf(new Date(now.getTime() - error))];
  return (
    <Notice
      kind="caution"
      glyph={ClockAlert}
      title={t.wrong}
      message={t.wrongHelp(textOf(here), textOf(there))}
    />
  );
}

function MisdatedNotice({ meals }: { meals: MisdatedMeal[] }): ReactNode {
  const t = useStrings(clockStrings);
  const format = useFormat();
  const textOf = useMomentText();
  const { clock } = useConnection().replica;
  const report = useReportFailure();
  const lines = meals
    .slice(0, MEALS_SHOWN)
    .map(({ meal, corrected }) => t.change(format.carbs(meal.totalCarbs), textOf(meal), textOf(corrected)));
  if (meals.length > MEALS_SHOWN) lines.push('…');
  return (
    <Notice kind="caution" glyph={CalendarClock} title={t.misdated(meals.length)} message={lines.join('\n')}>
      <Button compact label={t.redate} onPress={() => void report(clock.redate())} />
      <Button compact kind="neutral" label={t.keepDates} onPress={() => void report(clock.keepDates())} />
    </Notice>
  );
}

/** Says that this device's clock is far from the server's, and offers to re-date the meals that it dated. */
export function ClockNotices(): ReactNode {
  const { replica, loop } = useConnection();
  const { data } = useQuery({
    queryKey: ['sync', 'clock'],
    enabled: loop !== null,
    queryFn: replica.clock.status,
  });
  if (!data) return null;
  return (
    <>
      {data.error !== 0 && <WrongClockNotice error={data.error} />}
      {data.misdated.length > 0 && <MisdatedNotice meals={data.misdated} />}
    </>
  );
}
