export interface ExportedFile {
  /** The file's bytes in order. They are never joined, which would double the memory. */
  chunks: Uint8Array[];
  extension: 'csv' | 'json' | 'json.gz';
  mimeType: string;
  meals: number;
  /** False for a CSV that is past what an import accepts. A backup is split instead. */
  importable: boolean;
}

export function byteLength(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((length, chunk) => length + chunk.length, 0);
}
