import { Linking } from 'react-native';

/** Phones decode barcodes themselves. */
export async function prepareBarcodeDecoder(): Promise<void> {}

/** Null where an app cannot open the settings that allow the camera. */
export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();
