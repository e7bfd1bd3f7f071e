// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- every workspace that imports this needs the types
/// <reference path="./saxen.d.ts" />
import { LIMITS } from '@carb-diary/core/records/limits';
import { eachInSlices, type OnProgress } from '@carb-diary/core/tasks/slices';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { Parser } from 'saxen';
import { SheetError } from './sheet';

/** Names come without their namespace prefix. Attribute values are still escaped. */
export interface XmlReader {
  open?(name: string, attributes: () => Record<string, string>, decode: (text: string) => string): void;
  close?(name: string): void;
  text?(text: string): void;
}

/** A worksheet packs about tenfold, so one slice is some 20 kB of XML. */
const SLICE_BYTES = 2048;

const tooLarge = (): SheetError =>
  new SheetError({ code: 'tooLargeUnpacked', limit: LIMITS.importUnpackedBytes });

function localName(name: string): string {
  return name.includes(':') ? name.slice(name.indexOf(':') + 1) : name;
}

function parserFor({ open, close, text }: XmlReader): Parser {
  return new Parser()
    .on('openTag', (name, attributes, decode) => open?.(localName(name), attributes, decode))
    .on('closeTag', (name) => close?.(localName(name)))
    .on('text', (value, decode) => text?.(decode(value)))
    .on('cdata', (value) => text?.(value))
    .on('error', (error) => {
      throw error;
    });
}

async function orDamaged(read: () => void | Promise<void>): Promise<void> {
  try {
    await read();
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError({ code: 'damaged' });
  }
}

/** Streams the parts of a zip file that have a reader. */
export type ReadParts = (readers: ReadonlyMap<string, XmlReader>, onProgress?: OnProgress) => Promise<void>;

/** Nothing is held unpacked, and the limit holds even when the zip's own sizes are false. */
export async function openZippedXml(bytes: Uint8Array): Promise<ReadParts> {
  await orDamaged(() => {
    let declared = 0;
    unzipSync(bytes, {
      filter({ originalSize }) {
        if ((declared += originalSize) > LIMITS.importUnpackedBytes) throw tooLarge();
        return false;
      },
    });
  });

  let unpacked = 0;
  const starts = Array.from({ length: Math.ceil(bytes.length / SLICE_BYTES) }, (_, at) => at * SLICE_BYTES);
  return (readers, onProgress) =>
    orDamaged(async () => {
      const unzip = new Unzip((file) => {
        const reader = readers.get(file.name);
        if (!reader) return;
        const parser = parserFor(reader);
        const decoder = new TextDecoder();
        file.ondata = (error, chunk, final) => {
          if (error) throw error;
          if ((unpacked += chunk.length) > LIMITS.importUnpackedBytes) throw tooLarge();
          parser.write(decoder.decode(chunk, { stream: !final }));
          if (final) parser.end();
        };
        file.start();
      });
      unzip.register(UnzipInflate);
      const push = (start: number): void =>
        unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
      await eachInSlices(starts, push, onProgress);
    });
}
