import {
  disputedSettings,
  filledSettings,
  settingValue,
  type Counting,
  type CountingSetting,
  type SettingChoices,
} from '@carb-diary/core/records/person-settings';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Choice } from '@/ui/choice';
import { Text } from '@/ui/text';
import { settingChoiceStrings } from './strings';

interface Props {
  kept: Counting;
  other: Counting;
  choices: SettingChoices;
  onChange: (choices: SettingChoices) => void;
}

/** For two records of one person: a question for each setting that differs. None is answered in advance. */
export function SettingChoiceFields({ kept, other, choices, onChange }: Props): ReactNode {
  const t = useStrings(settingChoiceStrings);
  const format = useFormat();
  const nameOf = (setting: CountingSetting): string =>
    setting === 'fibreInCarbs' || setting === 'exchangeGrams' || setting === 'birthYear'
      ? t[setting]
      : t.target(format.words.mealType[setting]);
  const valueOf = (person: Counting, setting: CountingSetting): string => {
    const value = settingValue(person, setting);
    if (setting === 'birthYear') return String(value);
    return typeof value === 'boolean' ? format.words.convention(value) : format.grams(value ?? 0);
  };
  const disputed = disputedSettings(kept, other);
  const filled = filledSettings(kept, other).map((each) => t.setting(nameOf(each), valueOf(other, each)));
  return (
    <>
      {disputed.length > 0 && <Text variant="strong">{t.differ}</Text>}
      {disputed.map((setting) => (
        <Choice<'kept' | 'other'>
          key={setting}
          label={nameOf(setting)}
          options={[
            { value: 'kept', label: valueOf(kept, setting) },
            { value: 'other', label: valueOf(other, setting) },
          ]}
          value={choices[setting]}
          onChange={(choice) => onChange({ ...choices, [setting]: choice })}
        />
      ))}
      {filled.length > 0 && (
        <Text variant="small" tone="muted">
          {[t.filled, ...filled].join('\n')}
        </Text>
      )}
    </>
  );
}
