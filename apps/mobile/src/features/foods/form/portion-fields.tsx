import { isWeightless, type FoodFormValues } from '@carb-diary/core/forms/food-form-values';
import { LIMITS } from '@carb-diary/core/records/limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { Button, IconButton } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { foodFormStrings } from './strings';

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 3 },
  size: { flex: 2 },
  remove: { height: 50 },
});

export function PortionFields(): ReactNode {
  const t = useStrings(foodFormStrings);
  const { control } = useFormContext<FoodFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'portions' });
  const { errors } = useFormState({ control, name: 'portions' });
  const [perServing, servingSize, unit] = useWatch({ control, name: ['perServing', 'servingSize', 'unit'] });
  if (isWeightless({ perServing, servingSize })) return null;

  const tooMany = Boolean(errors.portions?.root?.message ?? errors.portions?.message);
  const add = (): void =>
    append({ portionId: null, label: '', size: '' }, { focusName: `portions.${fields.length}.label` });
  return (
    <Section title={t.portions} hint={t.portionsHelp}>
      {fields.map(({ id }, index) => (
        <Row key={id} style={styles.row}>
          <FormField
            hideLabel
            control={control}
            name={`portions.${index}.label`}
            label={t.portionLabel(index + 1)}
            placeholder={t.portionExample}
            autoCapitalize="none"
            style={styles.label}
          />
          <FormField
            hideLabel
            control={control}
            name={`portions.${index}.size`}
            label={t.portionSize(index + 1)}
            unit={unit}
            inputMode="decimal"
            style={styles.size}
          />
          <IconButton
            label={t.removePortion(index + 1)}
            glyph={X}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </Row>
      ))}
      {(tooMany || fields.length >= LIMITS.portionsPerFood) && (
        <Notice kind={tooMany ? 'error' : 'info'} message={t.problems.tooManyPortions} />
      )}
      {fields.length < LIMITS.portionsPerFood && (
        <Button compact kind="secondary" glyph={Plus} label={t.addPortion} onPress={add} />
      )}
    </Section>
  );
}
