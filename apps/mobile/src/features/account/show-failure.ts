import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { failureCode, type FailureCode } from '@/state/session/server-call';

const ABOUT_A_FIELD: FailureCode[] = ['wrong-password', 'wrong-confirmation', 'email-taken'];

/** Puts a refusal of what was typed on that field, and any other failure on the form's `root`. */
export function showFailure<Form extends FieldValues>(
  setError: UseFormSetError<Form>,
  field: FieldPath<Form>,
  error: unknown,
): void {
  const message = failureCode(error);
  if (ABOUT_A_FIELD.includes(message)) setError(field, { message }, { shouldFocus: true });
  else setError('root', { message });
}
