import { checkFileSize } from '@carb-diary/foods/sheets/read-sheets';
import { getDocumentAsync } from 'expo-document-picker';
import { pickedBytes, releasePicked } from './picked-bytes';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Null when the user cancels. Rejects with a `SheetError`, before reading it, when the file is too large. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type is offered: phones give a CSV file many different ones, and its content decides anyway.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  try {
    checkFileSize(asset.size ?? 0);
    return { name: asset.name, bytes: await pickedBytes(asset) };
  } finally {
    releasePicked(asset);
  }
}
