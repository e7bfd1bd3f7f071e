import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

// A backup is gzipped JSON Lines. Gzip's checksum reveals a damaged or shortened file.

/** Each write to gzip is a trip to another thread, so lines go in groups of about this many characters. */
const CHUNK = 256_000;

/** The file appears only once it is whole and on the disk, so a failure leaves an older one intact. */
export async function writeLines(file: string, values: AsyncIterable<unknown>): Promise<void> {
  const unfinished = `${file}.${process.pid}.part`;
  async function* lines(): AsyncGenerator<string> {
    let text = '';
    for await (const value of values) {
      text += `${JSON.stringify(value)}\n`;
      if (text.length < CHUNK) continue;
      yield text;
      text = '';
    }
    yield text;
  }
  try {
    await pipeline(lines, createGzip(), createWriteStream(unfinished, { mode: 0o600, flush: true }));
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}

export async function* readLines(file: string): AsyncGenerator<unknown> {
  const source = createReadStream(file);
  const input = source.pipe(createGunzip());
  source.on('error', (error) => input.destroy(error));
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } finally {
    source.destroy();
    input.destroy();
  }
}
