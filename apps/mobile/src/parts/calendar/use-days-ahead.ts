import { addDays, type Day } from '@carb-diary/core/records/days';
import { useToday } from '@/platform/clock';
import { useDayTotals } from '@/state/diary/meal-queries';

export const FIRST_DAY: Day = '0000-01-01';
const LAST_DAY: Day = '9999-12-31';

/** The days after tomorrow that have a meal, in order. Only a wrong clock or an import puts one there. */
export function useDaysAhead(personId: string): Day[] {
  const { data = [] } = useDayTotals(personId, addDays(useToday(), 2), LAST_DAY);
  return data.map(({ day }) => day);
}
