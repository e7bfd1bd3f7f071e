import { daysBetween, type Day } from '@carb-diary/core/records/days';
import type { DayStyle } from '@carb-diary/core/text/format';
import { useToday } from '@/platform/clock';
import { commonStrings } from './common-strings';
import { useFormat } from './language';
import { useStrings } from './strings';

/** "Today", "Yesterday", "Tomorrow", or else the date, with its year when that is not this one. */
export function useDayName(style: DayStyle = 'short'): (day: Day) => string {
  const today = useToday();
  const format = useFormat();
  const t = useStrings(commonStrings);
  return (day) =>
    [t.yesterday, t.today, t.tomorrow][daysBetween(today, day) + 1] ??
    format.day(day, day.slice(0, 4) === today.slice(0, 4) ? style : 'medium');
}
