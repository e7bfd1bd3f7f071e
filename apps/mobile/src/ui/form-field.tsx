import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useProblemText } from '@/i18n/use-problem-text';
import { TextField, type TextFieldProps } from './text-field';

interface Props<Form extends FieldValues> extends TextFieldProps {
  control: Control<Form>;
  name: FieldPath<Form>;
  /** Texts for the form's own problem codes. */
  problems?: Record<string, string>;
}

/** A text field of a react-hook-form, which shows its schema's problem and takes focus on one. */
export function FormField<Form extends FieldValues>({
  control,
  name,
  problems,
  ...props
}: Props<Form>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const problemText = useProblemText(problems);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message && problemText(error.message)}
      {...props}
    />
  );
}
