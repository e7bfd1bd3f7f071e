import { addDays, daysBetween, type Day } from '@carb-diary/core/records/days';
import { PERIOD_LENGTHS, type Period } from '@carb-diary/transfer/diary-summary';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { CalendarSheet } from '@/parts/calendar/calendar-sheet';
import { useToday } from '@/platform/clock';
import { Chip } from '@/ui/chip';
import { Choice } from '@/ui/choice';
import { Column, Row } from '@/ui/layout';
import { showToast } from '@/ui/toast';
import { reportStrings } from './strings';

/** A year is already some two hundred pages. */
const LONGEST = 366;

export function lastDays(count: number, today: Day): Period {
  return { from: addDays(today, 1 - count), to: today };
}

interface Props {
  personId: string;
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodChoice({ personId, period, onChange }: Props): ReactNode {
  const t = useStrings(reportStrings);
  const format = useFormat();
  const today = useToday();
  const [editing, setEditing] = useState<keyof Period | null>(null);

  // The other end moves when it must, so that any two dates can be reached in either order.
  const choose = (end: keyof Period, day: Day): void => {
    const wanted = { ...period, [end]: day };
    const length = daysBetween(wanted.from, wanted.to) + 1;
    const reach = Math.min(Math.max(length, 1), LONGEST) - 1;
    if (length > LONGEST) showToast({ message: t.longest });
    onChange(
      end === 'from' ? { from: day, to: addDays(day, reach) } : { from: addDays(day, -reach), to: day },
    );
    setEditing(null);
  };
  return (
    <Column gap="sm">
      <Choice
        fill
        label={t.period}
        options={PERIOD_LENGTHS.map((value) => ({ value, label: t.days(value) }))}
        value={period.to === today ? daysBetween(period.from, today) + 1 : undefined}
        onChange={(count) => onChange(lastDays(count, today))}
      />
      <Row wrap>
        {(['from', 'to'] as const).map((end) => (
          <Chip
            key={end}
            style={{ flexGrow: 1 }}
            glyph={CalendarDays}
            label={`${t[end]} ${format.day(period[end], 'medium')}`}
            onPress={() => setEditing(end)}
          />
        ))}
      </Row>
      {editing && (
        <CalendarSheet
          personId={personId}
          selected={period[editing]}
          onSelect={(day) => choose(editing, day)}
          onClose={() => setEditing(null)}
        />
      )}
    </Column>
  );
}
