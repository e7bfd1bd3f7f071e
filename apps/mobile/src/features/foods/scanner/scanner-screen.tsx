import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useCatalog } from '@/state/catalog/use-catalog';
import { usePicking } from '@/state/navigation/to-food-form';
import { Header, Screen } from '@/ui/screen';
import { Loading } from '@/ui/when-loaded';
import { BarcodeReader } from './barcode-reader';
import { FollowBarcode } from './follow-barcode';
import { scannerStrings } from './strings';
import { TypedBarcode } from './typed-barcode';

export function ScannerScreen(): ReactNode {
  const t = useStrings(scannerStrings);
  const pick = usePicking();
  const catalog = useCatalog();
  const [barcode, setBarcode] = useState<string | null>(null);
  const header = <Header title={t.title} />;
  if (barcode !== null) {
    return (
      <Screen header={header}>
        {catalog ? <FollowBarcode barcode={barcode} catalog={catalog} pick={pick} /> : <Loading />}
      </Screen>
    );
  }
  const isKnown = (code: string): boolean => Boolean(catalog?.byBarcode(code));
  return (
    <Screen header={header} footer={<TypedBarcode isKnown={isKnown} onBarcode={setBarcode} />}>
      <BarcodeReader onBarcode={setBarcode} />
    </Screen>
  );
}
