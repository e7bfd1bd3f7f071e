import type { FoodFormTarget, FoodFormValues } from '@carb-diary/core/forms/food-form-values';
import { hasValidCheckDigit, parseBarcode } from '@carb-diary/core/records/barcode';
import { CATEGORIES } from '@carb-diary/core/records/food';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useCatalog } from '@/state/catalog/use-catalog';
import { IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { CATEGORY_GLYPHS } from '@/ui/food-glyphs';
import { FormField } from '@/ui/form-field';
import { Sheet } from '@/ui/sheet';
import { BarcodeReader } from '../scanner/barcode-reader';
import { scannerStrings } from '../scanner/strings';
import { foodFormStrings } from './strings';

interface Props {
  target: FoodFormTarget;
  lookingUp: boolean;
  onScan: (barcode: string) => void;
}

function BarcodeField({ target, lookingUp, onScan }: Props): ReactNode {
  const t = useStrings(foodFormStrings);
  const scanner = useStrings(scannerStrings);
  const { control } = useFormContext<FoodFormValues>();
  const [scanning, setScanning] = useState(false);
  const catalog = useCatalog();
  const barcode = parseBarcode(useWatch({ control, name: 'barcode' }));

  const hint = (): string | undefined => {
    if (lookingUp) return scanner.lookingUp;
    if (!barcode) return undefined;
    const holder = catalog?.byBarcode(barcode);
    if (holder && holder.id !== target.id && holder.id !== target.overrides)
      return t.barcodeTaken(holder.name);
    return hasValidCheckDigit(barcode) ? undefined : t.barcodeSuspect;
  };
  return (
    <>
      <FormField
        control={control}
        name="barcode"
        label={t.barcode}
        hint={hint()}
        inputMode="numeric"
        autoComplete="off"
        problems={t.problems}
        accessory={
          <IconButton
            kind="secondary"
            label={scanner.title}
            glyph={ScanBarcode}
            onPress={() => setScanning(true)}
          />
        }
      />
      {scanning && (
        <Sheet title={scanner.title} onClose={() => setScanning(false)}>
          <BarcodeReader
            onBarcode={(scanned) => {
              setScanning(false);
              onScan(scanned);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export function DetailFields(props: Props): ReactNode {
  const t = useStrings(foodFormStrings);
  const { words } = useFormat();
  const { control } = useFormContext<FoodFormValues>();
  const categories = CATEGORIES.map((value) => ({
    value,
    label: words.category[value],
    glyph: CATEGORY_GLYPHS[value],
  }));
  return (
    <>
      <FormField control={control} name="brand" label={t.brand} autoComplete="off" />
      <BarcodeField {...props} />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <Choice label={t.category} options={categories} value={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}
