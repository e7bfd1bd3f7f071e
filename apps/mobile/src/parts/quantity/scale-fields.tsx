import type { OnTheScale } from '@carb-diary/core/counting/running-weight';
import { ruleProblem } from '@carb-diary/core/forms/food-form-schema';
import { SCALE_RULE, validNumber } from '@carb-diary/core/forms/quantity-form';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useProblemText } from '@/i18n/use-problem-text';
import { TextField } from '@/ui/text-field';
import { scaleStrings } from './scale-strings';
import type { Readings } from './use-scale';

interface Props {
  readings: Readings;
  plate: OnTheScale;
  /** A half-typed reading is not a mistake until then. */
  submitted: boolean;
  /** What is wrong with the difference. */
  amountError?: string;
  onChange: (readings: Readings) => void;
  onSubmit: () => void;
}

/** Stands in for the amount's field while foods go on one plate without zeroing the scale. */
export function ScaleFields({
  readings,
  plate,
  submitted,
  amountError,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const t = useStrings(scaleStrings);
  const format = useFormat();
  const problemText = useProblemText();
  const before = validNumber(readings.before, SCALE_RULE);
  const errorOf = (text: string): string | undefined => {
    const problem = submitted && ruleProblem(text, SCALE_RULE);
    return problem ? problemText(problem) : undefined;
  };
  const isLighter = before !== null && (validNumber(readings.now, SCALE_RULE) ?? Infinity) <= before;
  const differenceError = submitted && isLighter ? t.notHeavier(format.grams(before)) : amountError;
  const holds = plate.names.length > 0 && before === plate.grams;
  const field = {
    unit: 'g',
    inputMode: 'decimal',
    autoComplete: 'off',
    selectTextOnFocus: true,
    submitBehavior: 'submit',
    onSubmitEditing: onSubmit,
  } as const;
  return (
    <>
      <TextField
        {...field}
        large
        autoFocus
        label={t.now}
        value={readings.now}
        error={errorOf(readings.now) ?? (before === null ? undefined : differenceError)}
        onChangeText={(now) => onChange({ ...readings, now })}
      />
      <TextField
        {...field}
        label={t.before}
        value={readings.before}
        hint={holds ? t.holds(plate.names.join(' · ')) : t.emptyPlate}
        error={errorOf(readings.before)}
        onChangeText={(text) => onChange({ ...readings, before: text })}
      />
    </>
  );
}
