import { FOOD_STATES, typedLabel, type FoodFormValues } from '@carb-diary/core/forms/food-form-values';
import type { Nutrient } from '@carb-diary/core/records/food';
import type { ReactNode } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Choice } from '@/ui/choice';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/list';
import { foodFormStrings } from './strings';

const UNITS = ['g', 'ml'] as const;
const OTHER_NUTRIENTS: Nutrient[] = ['sugars', 'polyols', 'fibre', 'protein', 'fat', 'salt', 'kcal'];

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexBasis: '40%' },
});

/** Asked only when the pack gives more than one weight. */
export function StateField(): ReactNode {
  const t = useStrings(foodFormStrings);
  const { control } = useFormContext<FoodFormValues>();
  const options = FOOD_STATES.map((value) => ({ value, label: t.states[value] }));
  return (
    <Controller
      control={control}
      name="state"
      render={({ field, fieldState }) =>
        field.value === null ? (
          <></>
        ) : (
          <Choice
            label={t.state}
            hint={t.stateHelp}
            error={fieldState.error && t.problems.stateUnanswered}
            options={options}
            value={field.value}
            onChange={field.onChange}
          />
        )
      }
    />
  );
}

/** What the figures are for: 100 g, 100 ml, or a serving with or without a size. */
export function BasisFields(): ReactNode {
  const t = useStrings(foodFormStrings);
  const format = useFormat();
  const { control, setValue } = useFormContext<FoodFormValues>();
  const [perServing, unit] = useWatch({ control, name: ['perServing', 'unit'] });
  const choose = (basis: 'g' | 'ml' | 'serving'): void => {
    setValue('perServing', basis === 'serving', { shouldDirty: true });
    if (basis !== 'serving') setValue('unit', basis, { shouldDirty: true });
  };
  return (
    <>
      <Choice
        label={t.basis}
        options={[
          ...UNITS.map((value) => ({ value, label: format.amount(100, value) })),
          { value: 'serving' as const, label: t.serving },
        ]}
        value={perServing ? 'serving' : unit}
        onChange={choose}
      />
      {perServing && (
        <FormField
          control={control}
          name="servingSize"
          label={t.servingSize}
          hint={t.servingSizeHelp}
          inputMode="decimal"
          accessory={
            <Choice
              hideLabel
              label={t.servingUnit}
              options={UNITS.map((value) => ({ value, label: value }))}
              value={unit}
              onChange={(value) => setValue('unit', value, { shouldDirty: true })}
            />
          }
        />
      )}
      {perServing && (
        <FormField
          control={control}
          name="servingWords"
          label={t.servingWords}
          hint={t.servingWordsHelp}
          autoCapitalize="none"
        />
      )}
    </>
  );
}

export function CarbFields(): ReactNode {
  const t = useStrings(foodFormStrings);
  const format = useFormat();
  const { control } = useFormContext<FoodFormValues>();
  const { per, unit } = useWatch({ control, compute: (values: FoodFormValues) => typedLabel(values) });
  const amount = unit === 'serving' || Number.isNaN(per) ? t.oneServing : format.amount(per, unit);
  const conventions = [false, true].map((value) => ({ value, label: format.words.convention(value) }));
  return (
    <>
      <FormField
        large
        control={control}
        name="carbs"
        label={t.carbsPer(amount)}
        unit="g"
        inputMode="decimal"
        selectTextOnFocus
        problems={t.problems}
      />
      <Controller
        control={control}
        name="fibreInCarbs"
        render={({ field }) => (
          <Choice
            label={t.convention}
            hint={t.conventionHelp}
            options={conventions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}

export function OtherNutrientFields(): ReactNode {
  const t = useStrings(foodFormStrings);
  const { words } = useFormat();
  const { control } = useFormContext<FoodFormValues>();
  return (
    <Section title={t.otherNutrients} hint={t.otherNutrientsHelp}>
      <Row gap="md" wrap style={styles.grid}>
        {OTHER_NUTRIENTS.map((nutrient) => (
          <FormField
            key={nutrient}
            control={control}
            name={nutrient}
            label={words.nutrient[nutrient]}
            unit={nutrient === 'kcal' ? 'kcal' : 'g'}
            inputMode="decimal"
            problems={t.problems}
            style={styles.cell}
          />
        ))}
      </Row>
    </Section>
  );
}
