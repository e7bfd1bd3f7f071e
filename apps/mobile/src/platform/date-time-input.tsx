import { localDay, momentOf, wallTime } from '@carb-diary/core/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/i18n/language';
import { Chip } from '@/ui/chip';
import { useTheme } from '@/ui/use-theme';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`. */
  value: string;
  onChange: (value: string) => void;
}

/** The system's own picker. It works in the device's zone, so the value is carried as a local date. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactNode {
  const format = useFormat();
  const theme = useTheme();
  // Noon on any day, and any time on this one, exist in every zone.
  const date = new Date(mode === 'date' ? `${value}T12:00:00` : `2001-01-15T${value}:00`);
  const picker = {
    mode,
    value: date,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(mode === 'date' ? localDay(picked) : wallTime(momentOf(picked))),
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
  const text = mode === 'date' ? format.day(value, 'medium') : format.time(momentOf(date));
  const is24Hour = format.language === 'fr' ? true : undefined;
  return (
    <Chip
      label={text}
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour })}
    />
  );
}
