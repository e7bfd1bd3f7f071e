import { LIMITS } from '@carb-diary/core/records/limits';
import { eachInSlices, type OnProgress } from '@carb-diary/core/tasks/slices';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { SheetError } from './sheet';

/** A worksheet packs about tenfold, so one slice is some 20 kB of XML. */
const SLICE_BYTES = 2048;
/** Beyond a small size, no spreadsheet packs this well. What does is refused before it fills the memory. */
const BEST_PACKING = 100;
const SMALL_BYTES = 10_000_000;

export type OnChunk = (chunk: Uint8Array, isLast: boolean) => void;

export interface Zip {
  names: string[];
  /** Streams each file that `readerOf` gives a reader for. */
  read(readerOf: (name: string) => OnChunk | undefined, onProgress?: OnProgress): Promise<void>;
}

async function orDamaged(read: () => void | Promise<void>): Promise<void> {
  try {
    await read();
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError({ code: 'damaged' });
  }
}

/** Nothing is held unpacked, and the limits hold even when the zip's own sizes are false. */
export async function openZip(bytes: Uint8Array): Promise<Zip> {
  const checkSize = (unpacked: number): void => {
    const limit = LIMITS.importUnpackedBytes;
    if (unpacked > limit) throw new SheetError({ code: 'tooLargeUnpacked', limit });
    if (unpacked > Math.max(SMALL_BYTES, bytes.length * BEST_PACKING))
      throw new SheetError({ code: 'overPacked' });
  };
  const names: string[] = [];
  await orDamaged(() => {
    let declared = 0;
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        names.push(name);
        declared += originalSize;
        return false;
      },
    });
    checkSize(declared);
  });

  let unpacked = 0;
  const starts = Array.from({ length: Math.ceil(bytes.length / SLICE_BYTES) }, (_, at) => at * SLICE_BYTES);
  const read: Zip['read'] = (readerOf, onProgress) =>
    orDamaged(async () => {
      const unzip = new Unzip((file) => {
        const onChunk = readerOf(file.name);
        if (!onChunk) return;
        file.ondata = (error, chunk, isLast) => {
          if (error) throw error;
          checkSize((unpacked += chunk.length));
          onChunk(chunk, isLast);
        };
        file.start();
      });
      unzip.register(UnzipInflate);
      const push = (start: number): void =>
        unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
      await eachInSlices(starts, push, onProgress);
    });
  return { names, read };
}
