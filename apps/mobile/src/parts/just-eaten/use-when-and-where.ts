import { minutesSince } from '@carb-diary/core/counting/just-eaten';
import type { Meal } from '@carb-diary/core/records/meal';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/platform/clock';
import { useDiary } from '@/state/diary/diary-provider';
import { justEatenStrings } from './strings';

const DAY_MINUTES = 24 * 60;

/** "12 min ago · Dad's phone", for meals in the order in which they were eaten. It moves with the clock. */
export function useWhenAndWhere(): (meals: readonly Meal[]) => string {
  const t = useStrings(justEatenStrings);
  const { device } = useDiary();
  const now = useNow();
  const span = (minutes: number): string => {
    if (minutes >= DAY_MINUTES) return t.days(Math.floor(minutes / DAY_MINUTES));
    const parts = [
      minutes >= 60 && `${Math.floor(minutes / 60)}\u00a0h`,
      minutes % 60 > 0 && `${minutes % 60}\u00a0min`,
    ];
    return parts.filter(Boolean).join('\u00a0');
  };
  return (meals) => {
    const last = meals.at(-1);
    const minutes = last ? minutesSince(last, now) : 0;
    const when = minutes === 0 ? t.justNow : minutes > 0 ? t.ago(span(minutes)) : t.ahead(span(-minutes));
    const devices = meals.map(({ deviceId, deviceName }) =>
      deviceId === device.id ? t.thisDevice : deviceName,
    );
    const where = [...new Set(devices)].filter(Boolean).join(', ');
    return [meals.length > 1 ? t.several(meals.length, when) : when, where].filter(Boolean).join('\u00a0· ');
  };
}
