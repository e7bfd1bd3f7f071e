import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { prepareBarcodeDecoder } from '@/platform/camera';
import { WhenLoaded } from '@/ui/when-loaded';

/** The camera, whose code and decoder load only once it is shown. */
export function BarcodeReader({ onBarcode }: { onBarcode: (barcode: string) => void }): ReactNode {
  const camera = useQuery({
    queryKey: ['camera'],
    queryFn: async () => {
      const [module] = await Promise.all([import('./barcode-camera'), prepareBarcodeDecoder()]);
      return module;
    },
    structuralSharing: false,
  });
  return (
    <WhenLoaded query={camera}>{({ BarcodeCamera }) => <BarcodeCamera onBarcode={onBarcode} />}</WhenLoaded>
  );
}
