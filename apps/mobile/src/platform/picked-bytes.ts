import './text-decoder';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function pickedBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** The picker hands over a copy, which may hold a diary and must not outlive the import. */
export function releasePicked({ uri }: DocumentPickerAsset): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
