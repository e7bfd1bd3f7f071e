import type { FoodFormValues } from '@carb-diary/core/forms/food-form-values';
import { barcodeKey, hasValidCheckDigit, parseBarcode } from '@carb-diary/core/records/barcode';
import { hasFigures, prefilled } from '@carb-diary/foods/lookup/prefill';
import type { LookupResult } from '@carb-diary/foods/lookup/product';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { showToast } from '@/ui/toast';
import { useLookup } from '../scanner/use-lookup';
import { foodFormStrings } from './strings';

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
  /** Takes out what a lookup filled, if the form now has another barcode. True when it did. */
  dropOtherProduct: () => boolean;
}

/** The product that the form was filled from, and the form as it was until then. */
interface Filling {
  barcode: string;
  before: FoodFormValues;
}

/** Whether the text is a barcode, and that of another product. */
export function isOtherBarcode(text: string, barcode: string): boolean {
  const typed = parseBarcode(text);
  return typed !== null && barcodeKey(typed) !== barcodeKey(barcode);
}

/** `first` is the lookup that the form opened with, and `unfilled` the form without it. */
export function useFormLookup(
  form: UseFormReturn<FoodFormValues>,
  first: LookupResult | undefined,
  unfilled: FoodFormValues,
): FormLookup {
  const t = useStrings(foodFormStrings);
  const language = useLanguage();
  const lookUp = useLookup();
  const [outcome, setOutcome] = useState<Outcome>({ result: first, figuresKept: false });
  const [busy, setBusy] = useState(false);
  const filling = useRef<Filling | null>(
    first?.product ? { barcode: unfilled.barcode, before: unfilled } : null,
  );
  const show = (values: FoodFormValues): void => form.reset(values, { keepDefaultValues: true });

  // Corrections made since the lookup go too: they were to the first product's label.
  const dropOtherProduct = (): boolean => {
    const dropped = filling.current;
    const values = structuredClone(form.getValues());
    if (!dropped || !isOtherBarcode(values.barcode, dropped.barcode)) return false;
    filling.current = null;
    setOutcome({ result: undefined, figuresKept: false });
    show({ ...dropped.before, barcode: values.barcode });
    const undo = (): void => {
      filling.current = dropped;
      setOutcome(outcome);
      show({ ...values, barcode: dropped.barcode });
    };
    showToast({ message: t.otherProduct(values.name), undo });
    return true;
  };
  const fill = async (barcode: string): Promise<void> => {
    form.setValue('barcode', barcode, { shouldDirty: true });
    dropOtherProduct();
    setBusy(true);
    const result = await lookUp(barcode);
    setBusy(false);
    const typed = structuredClone(form.getValues());
    if (typed.barcode !== barcode) return;
    setOutcome({ result, figuresKept: hasFigures(typed) });
    if (!result.product) return;
    filling.current ??= { barcode, before: typed };
    show(prefilled(typed, result.product, language));
  };

  // A typed barcode is whole once its check digit is right. Any other is caught at saving.
  const onTyped = useEffectEvent((text: string) => {
    const barcode = parseBarcode(text);
    if (barcode && hasValidCheckDigit(barcode) && dropOtherProduct()) void fill(barcode);
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type, values }) => {
          if (name === 'barcode' && type === 'change') onTyped(values.barcode);
        },
      }),
    [form],
  );

  return {
    ...outcome,
    busy,
    dropOtherProduct,
    fillFrom: (barcode) => void fill(barcode),
    repeat() {
      const barcode = parseBarcode(form.getValues('barcode'));
      if (barcode) void fill(barcode);
    },
  };
}
