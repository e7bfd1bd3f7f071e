import type { OnProgress } from '@carb-diary/core/tasks/slices';
import { checkFileSize } from '@carb-diary/foods/sheets/read-sheets';
import { fetch } from 'expo/fetch';

/** Anses's French workbook of the 2025 edition, and the page that lists all its files. */
const WORKBOOK_URL = 'https://entrepot.recherche.data.gouv.fr/api/access/datafile/666260';
export const CIQUAL_PAGE_URL = 'https://zenodo.org/records/17550133';

/** For the progress bar, when the host does not state the size. */
const USUAL_BYTES = 1_550_000;
const SILENCE_MS = 30_000;

export async function downloadCiqual(onProgress: OnProgress): Promise<Uint8Array> {
  const download = new AbortController();
  const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => download.abort(), SILENCE_MS);
  let watchdog = watch();
  try {
    const response = await fetch(WORKBOOK_URL, { signal: download.signal, credentials: 'omit' });
    if (!response.ok || !response.body) throw new Error(`The download was refused: ${response.status}`);
    const expected = Number(response.headers.get('content-length')) || USUAL_BYTES;
    const reader = response.body.getReader();
    const chunks: Uint8Array[] = [];
    let size = 0;
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      clearTimeout(watchdog);
      watchdog = watch();
      chunks.push(next.value);
      checkFileSize((size += next.value.length));
      onProgress(Math.min(1, size / expected));
    }
    const bytes = new Uint8Array(size);
    let filled = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, filled);
      filled += chunk.length;
    }
    return bytes;
  } finally {
    clearTimeout(watchdog);
    download.abort();
  }
}
