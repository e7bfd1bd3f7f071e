import { stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import { checkFileSize } from '@carb-diary/foods/sheets/read-sheets';
import { downloadSize, type InstallableTable, type TableFile } from '@carb-diary/foods/tables/definition';
import { fetch } from 'expo/fetch';

const SILENCE_MS = 30_000;

async function downloadFile(file: TableFile, onProgress: OnProgress): Promise<Uint8Array> {
  const download = new AbortController();
  const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => download.abort(), SILENCE_MS);
  let watchdog = watch();
  try {
    const response = await fetch(file.url, { signal: download.signal, credentials: 'omit' });
    if (!response.ok || !response.body) throw new Error(`The download was refused: ${response.status}`);
    const expected = Number(response.headers.get('content-length')) || file.bytes;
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

export async function downloadTable(table: InstallableTable, onProgress: OnProgress): Promise<Uint8Array[]> {
  const files: Uint8Array[] = [];
  let done = 0;
  for (const file of table.files) {
    const share = file.bytes / downloadSize(table);
    files.push(await downloadFile(file, stage(onProgress, done, done + share)));
    done += share;
  }
  return files;
}
