import { EATEN_SHARES, type Leftover } from '@carb-diary/core/forms/quantity-form';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Choice } from '@/ui/choice';
import type { TextFieldProps } from '@/ui/text-field';
import { quantityStrings } from './strings';
import { SumField } from './sum-field';

export function ShareChoice({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (share: number) => void;
}): ReactNode {
  const t = useStrings(quantityStrings);
  const labels = [t.all, '¾', '⅔', t.half, '⅓', '¼', t.none];
  const options = EATEN_SHARES.map((share, at) => ({ value: share, label: labels[at] ?? '' }));
  return (
    <Choice<number>
      columns={4}
      label={t.eaten}
      options={options}
      value={value ?? undefined}
      onChange={onChange}
    />
  );
}

interface Props extends Pick<TextFieldProps, 'unit' | 'error' | 'hint' | 'onSubmitEditing'> {
  leftover: Leftover;
  onChange: (leftover: Leftover) => void;
}

export function LeftoverFields({ leftover, onChange, ...field }: Props): ReactNode {
  const t = useStrings(quantityStrings);
  return (
    <>
      <ShareChoice value={leftover.share} onChange={(share) => onChange({ share, left: '' })} />
      <SumField
        fractions
        label={t.left}
        value={leftover.left}
        onChangeText={(left) => onChange({ share: left === '' ? 1 : null, left })}
        {...field}
      />
    </>
  );
}
