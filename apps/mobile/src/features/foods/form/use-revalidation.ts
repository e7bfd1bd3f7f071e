import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** For rules that span fields: after a refused save, raising the carbohydrate clears the error on sugars. */
export function useRevalidation<Form extends FieldValues>({
  subscribe,
  trigger,
  formState,
}: UseFormReturn<Form>): void {
  const { isSubmitted } = formState;
  useEffect(() => {
    if (!isSubmitted) return;
    let checked = '';
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // Validating notifies too, and must not set itself off again.
        if (JSON.stringify(values) === checked) return;
        checked = JSON.stringify(values);
        void trigger();
      },
    });
  }, [isSubmitted, subscribe, trigger]);
}
