import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => decoderUrl };

/** Left alone, expo-camera fetches its decoder from a CDN, and never scans offline. */
export async function prepareBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}

export const openCameraSettings: (() => Promise<void>) | null = null;
