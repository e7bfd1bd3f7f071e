/** The browser may still be asking where to save. */
const LINK_LIFE_MS = 600_000;

/** Downloads leave nothing in the app's storage. */
export function clearOutgoingFiles(): void {}

export function saveFile(name: string, mimeType: string, chunks: readonly Uint8Array[]): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks as Uint8Array<ArrayBuffer>[], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  return Promise.resolve();
}
