import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outgoingFolder = (): Directory => new Directory(Paths.cache, 'outgoing');

/** A shared file must outlive the share sheet, since Android's receivers read it later. Call this at sign-out. */
export function clearOutgoingFiles(): void {
  const folder = outgoingFolder();
  if (folder.exists) folder.delete();
}

/** The place for the next file to share, which takes the place of the last. */
export function outgoingFile(name: string): File {
  clearOutgoingFiles();
  const folder = outgoingFolder();
  folder.create();
  return new File(folder, name);
}

/** Hands a file to the share sheet, which offers to save or send it. It does not say which the user chose. */
export async function saveFile(name: string, mimeType: string, chunks: readonly Uint8Array[]): Promise<void> {
  const file = outgoingFile(name);
  file.create();
  const handle = file.open();
  try {
    for (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType });
}
