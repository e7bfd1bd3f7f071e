import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useStrings } from '@/i18n/strings';
import { FormField } from '@/ui/form-field';
import { accountProblems } from './strings';

/** It offers no autofill: the address is someone else's, or is typed to confirm. */
export function EmailField<Form extends FieldValues>(
  props: ComponentProps<typeof FormField<Form>>,
): ReactNode {
  const problems = useStrings(accountProblems);
  return (
    <FormField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      problems={problems}
      {...props}
    />
  );
}
