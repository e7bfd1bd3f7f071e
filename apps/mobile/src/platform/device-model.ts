import { modelName, osName } from 'expo-device';

/** What the device is called until its owner names it. */
export function deviceModel(): string {
  return modelName ?? osName ?? '';
}
