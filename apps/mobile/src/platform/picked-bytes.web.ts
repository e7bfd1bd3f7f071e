import type { DocumentPickerAsset } from 'expo-document-picker';

export async function pickedBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function releasePicked({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}
