import { momentOf } from '@carb-diary/core/records/days';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useToday } from '@/platform/clock';
import { syncStrings } from './strings';

/** "at 12:45", with the date when it is not today's. */
export function useInstantText(): (instant: string) => string {
  const t = useStrings(syncStrings);
  const format = useFormat();
  const today = useToday();
  return (instant) => {
    const moment = momentOf(new Date(instant));
    const time = format.time(moment);
    return moment.day === today ? t.atTime(time) : t.onDayAtTime(format.day(moment.day, 'dayMonth'), time);
  };
}
