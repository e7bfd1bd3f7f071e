import {
  addDays,
  isDay,
  isTooFarAhead,
  momentAt,
  momentOf,
  wallTime,
  type Moment,
} from '@carb-diary/core/records/days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useDayName } from '@/i18n/use-day-name';
import { useProblemText } from '@/i18n/use-problem-text';
import { useToday } from '@/platform/clock';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { DateTimeInput } from '@/ui/date-time-input';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { builderStrings } from './strings';

interface Props {
  moment: Moment;
  /** Null is "now". */
  onChange: (moment: Moment | null) => void;
}

const EARLIEST_DAY = '1970-01-01';

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: 6, maxWidth: '100%' },
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 150 },
});

function MomentSheet({ moment, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const t = useStrings(builderStrings);
  const common = useStrings(commonStrings);
  const required = useProblemText()('required');
  const dayName = useDayName();
  const today = useToday();
  const [opened] = useState(moment);
  const [day, setDay] = useState(moment.day);
  const [time, setTime] = useState(wallTime(moment));

  const dayError =
    !isDay(day) || day < EARLIEST_DAY ? required : isTooFarAhead(day, new Date()) ? t.tooFarAhead : undefined;
  const timeError = time === '' ? required : undefined;
  const choose = (next: Moment | null): void => {
    onChange(next);
    onClose();
  };
  const done = (): void => {
    // Only looking at the time must not stop it from following the clock.
    if (day === opened.day && time === wallTime(opened)) return onClose();
    // A meal logged in another zone is corrected by the clock of that place.
    const elsewhere = momentOf(new Date(moment.eatenAt)).offsetMinutes !== moment.offsetMinutes;
    choose(momentAt(day, time, elsewhere ? moment.offsetMinutes : undefined));
  };
  const nearDays = [-1, 0, 1]
    .map((count) => addDays(today, count))
    .map((value) => ({ value, label: dayName(value) }));
  const footer = (
    <Row>
      <Button kind="neutral" label={t.now} onPress={() => choose(null)} />
      <Button
        label={common.done}
        disabled={Boolean(dayError ?? timeError)}
        style={{ flex: 1 }}
        onPress={done}
      />
    </Row>
  );
  return (
    <Sheet title={t.when} footer={footer} onClose={onClose}>
      <Choice fill hideLabel label={t.when} options={nearDays} value={day} onChange={setDay} />
      <Row gap="md" wrap style={styles.fields}>
        <Field label={t.date} error={dayError} style={styles.field}>
          <DateTimeInput mode="date" label={t.date} value={day} onChange={setDay} />
        </Field>
        <Field label={t.time} error={timeError} style={styles.field}>
          <DateTimeInput mode="time" label={t.time} value={time} onChange={setTime} />
        </Field>
      </Row>
    </Sheet>
  );
}

/** The meal's date and time, which opens their editor. */
export function MomentButton(props: Props): ReactNode {
  const t = useStrings(builderStrings);
  const format = useFormat();
  const dayName = useDayName();
  const [open, setOpen] = useState(false);
  const text = `${dayName(props.moment.day)}, ${format.time(props.moment)}`;
  return (
    <>
      <Touchable aria-label={`${t.when}: ${text}`} style={styles.button} onPress={() => setOpen(true)}>
        <Icon glyph={Clock} size={17} tone="accent" />
        <Text variant="label" tone="accent">
          {text}
        </Text>
        <Icon glyph={ChevronDown} size={17} tone="accent" />
      </Touchable>
      {open && <MomentSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
