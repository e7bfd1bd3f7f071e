import { checkFileSize } from '@carb-diary/foods/sheets/read-sheets';
import { getDocumentAsync } from 'expo-document-picker';
import { pickedBytes, releasePicked } from './picked-bytes';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Rejects with a `SheetError`, before reading them, when the files are too large. */
async function pick(multiple: boolean): Promise<PickedFile[]> {
  // Any type is offered: phones give a CSV file many different ones, and its content decides anyway.
  const assets =
    (await getDocumentAsync({ copyToCacheDirectory: true, base64: false, multiple })).assets ?? [];
  try {
    checkFileSize(assets.reduce((sum, { size = 0 }) => sum + size, 0));
    return await Promise.all(
      assets.map(async (asset) => ({ name: asset.name, bytes: await pickedBytes(asset) })),
    );
  } finally {
    for (const asset of assets) releasePicked(asset);
  }
}

/** Null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  return (await pick(false))[0] ?? null;
}

/** Empty when the user cancels. */
export function pickFiles(): Promise<PickedFile[]> {
  return pick(true);
}
