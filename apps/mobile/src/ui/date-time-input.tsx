import { localDay, momentAt } from '@carb-diary/core/records/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/i18n/language';
import { Chip } from './chip';
import { useTheme } from './use-theme';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`. */
  value: string;
  onChange: (value: string) => void;
}

const ANY_DAY = '2001-01-15';

/** The system's own picker, which works with instants. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactNode {
  const format = useFormat();
  const theme = useTheme();
  // A day is carried as its local noon. A time is carried in UTC, which no zone's history can shift.
  const picker = {
    mode,
    value: new Date(mode === 'date' ? `${value}T12:00:00` : `${ANY_DAY}T${value}:00Z`),
    timeZoneName: mode === 'date' ? undefined : 'UTC',
    onValueChange: (_: unknown, picked: Date) =>
      onChange(mode === 'date' ? localDay(picked) : picked.toISOString().slice(11, 16)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        locale={format.locale}
        accentColor={theme.accent}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }
  const text = mode === 'date' ? format.day(value, 'medium') : format.time(momentAt(ANY_DAY, value, 0));
  const is24Hour = format.language === 'fr' ? true : undefined;
  return (
    <Chip
      label={text}
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour })}
    />
  );
}
