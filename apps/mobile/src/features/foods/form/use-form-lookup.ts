import type { FoodFormValues } from '@carb-diary/core/forms/food-form-values';
import { parseBarcode } from '@carb-diary/core/records/barcode';
import { hasFigures, prefilled } from '@carb-diary/foods/lookup/prefill';
import type { LookupResult } from '@carb-diary/foods/lookup/product';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useLanguage } from '@/i18n/language';
import { useLookup } from '../scanner/use-lookup';

interface Outcome {
  result: LookupResult | undefined;
  /** The form had figures already, so the product's were not taken. */
  figuresKept: boolean;
}

export interface FormLookup extends Outcome {
  busy: boolean;
  /** Puts a scanned barcode in the form, and fills the form's blanks from its product. */
  fillFrom: (barcode: string) => void;
  repeat: () => void;
}

/** `first` is the lookup that the form opened with. */
export function useFormLookup(
  form: UseFormReturn<FoodFormValues>,
  first: LookupResult | undefined,
): FormLookup {
  const language = useLanguage();
  const lookUp = useLookup();
  const [outcome, setOutcome] = useState<Outcome>({ result: first, figuresKept: false });
  const [busy, setBusy] = useState(false);

  const fill = async (barcode: string): Promise<void> => {
    form.setValue('barcode', barcode, { shouldDirty: true });
    setBusy(true);
    const result = await lookUp(barcode);
    setBusy(false);
    const typed = form.getValues();
    if (typed.barcode !== barcode) return;
    setOutcome({ result, figuresKept: hasFigures(typed) });
    if (result.product) form.reset(prefilled(typed, result.product, language), { keepDefaultValues: true });
  };
  return {
    ...outcome,
    busy,
    fillFrom: (barcode) => void fill(barcode),
    repeat() {
      const barcode = parseBarcode(form.getValues('barcode'));
      if (barcode) void fill(barcode);
    },
  };
}
