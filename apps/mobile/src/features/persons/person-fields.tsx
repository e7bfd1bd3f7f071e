import { typedYear, type PersonForm } from '@carb-diary/core/forms/person-form';
import { ageGroupOn } from '@carb-diary/core/records/age-group';
import { MEAL_TYPES } from '@carb-diary/core/records/meal';
import { EXCHANGE_SIZES } from '@carb-diary/core/records/person';
import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useToday } from '@/platform/clock';
import { Choice } from '@/ui/choice';
import { MEAL_TYPE_GLYPHS } from '@/ui/food-glyphs';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/list';
import { useRoom } from '@/ui/room';
import { ColorChoice } from './color-choice';
import { personStrings } from './strings';

const TARGET_WIDTH = 120;

const styles = StyleSheet.create({
  targets: { alignItems: 'flex-start' },
  target: { flexGrow: 1, minWidth: '40%' },
});

function BirthYearField({ control }: { control: Control<PersonForm> }): ReactNode {
  const t = useStrings(personStrings);
  const today = useToday();
  const birthYear = typedYear(useWatch({ control, name: 'birthYear' }));
  return (
    <FormField
      control={control}
      name="birthYear"
      label={t.birthYear}
      hint={birthYear ? t.portions[ageGroupOn(today, { birthYear }) ?? 'adult'] : t.birthYearHelp}
      inputMode="numeric"
      autoComplete="off"
    />
  );
}

export function PersonFields({
  control,
  isNew,
}: {
  control: Control<PersonForm>;
  isNew: boolean;
}): ReactNode {
  const t = useStrings(personStrings);
  const format = useFormat();
  // With large text, one column.
  const flexBasis = TARGET_WIDTH * useRoom().scale;
  const conventions = [false, true].map((value) => ({ value, label: format.words.convention(value) }));
  const exchanges = [null, ...EXCHANGE_SIZES].map((value) => ({
    value,
    label: value === null ? t.noExchanges : format.grams(value),
  }));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t.name}
        autoFocus={isNew}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorChoice value={field.value} onChange={field.onChange} />}
      />
      <BirthYearField control={control} />
      <Section title={t.targets} hint={t.targetsHelp}>
        <Row gap="md" wrap style={styles.targets}>
          {MEAL_TYPES.map((type) => (
            <FormField
              key={type}
              control={control}
              name={`targets.${type}`}
              label={format.words.mealType[type]}
              glyph={MEAL_TYPE_GLYPHS[type]}
              unit="g"
              inputMode="decimal"
              style={[styles.target, { flexBasis }]}
            />
          ))}
        </Row>
      </Section>
      <Controller
        control={control}
        name="fibreInCarbs"
        render={({ field }) => (
          <Choice
            label={t.fibre}
            hint={t.fibreHelp}
            options={conventions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="exchangeGrams"
        render={({ field }) => (
          <Choice
            fill
            label={t.exchanges}
            hint={t.exchangesHelp}
            options={exchanges}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
