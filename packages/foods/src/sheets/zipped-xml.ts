// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- every workspace that imports this needs the types
/// <reference path="./saxen.d.ts" />
import type { OnProgress } from '@carb-diary/core/tasks/slices';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Parser } from 'saxen';
import { SheetError } from './sheet';
import type { OnChunk, Zip } from './zip';

/** Names come without their namespace prefix. Attribute values are still escaped. */
export interface XmlReader {
  open?(name: string, attributes: () => Record<string, string>, decode: (text: string) => string): void;
  close?(name: string): void;
  text?(text: string): void;
}

/** Far beyond any workbook's nesting, and the text of its longest cell. */
const MAX_DEPTH = 100;
const MAX_BYTES_BETWEEN_TAGS = 1_000_000;

function localName(name: string): string {
  return name.includes(':') ? name.slice(name.indexOf(':') + 1) : name;
}

function xmlStream({ open, close, text }: XmlReader): OnChunk {
  let depth = 0;
  let sinceTag = 0;
  const parser = new Parser()
    .on('openTag', (name, attributes, decode) => {
      sinceTag = 0;
      if (++depth > MAX_DEPTH) throw new SheetError({ code: 'damaged' });
      open?.(localName(name), attributes, decode);
    })
    .on('closeTag', (name) => {
      depth -= 1;
      close?.(localName(name));
    })
    .on('text', (value, decode) => text?.(decode(value)))
    .on('cdata', (value) => text?.(value))
    .on('error', (error) => {
      throw error;
    });
  const decoder = new TextDecoder();
  return (chunk, isLast) => {
    sinceTag += chunk.length;
    parser.write(decoder.decode(chunk, { stream: !isLast }));
    if (sinceTag > MAX_BYTES_BETWEEN_TAGS) throw new SheetError({ code: 'damaged' });
    if (isLast) parser.end();
  };
}

/** Streams the XML files of a zip that have a reader. */
export function readXmlParts(
  zip: Zip,
  readers: ReadonlyMap<string, XmlReader>,
  onProgress?: OnProgress,
): Promise<void> {
  return zip.read((name) => {
    const reader = readers.get(name);
    return reader && xmlStream(reader);
  }, onProgress);
}
