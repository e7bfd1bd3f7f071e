import { readFileSync } from 'node:fs';
import { phraseOf } from '../src/search/word-index';
import type { BundledTables } from '../src/tables/tables';
import type { EverydayEntry } from './everyday-entries';

/** Lines of `French, French = English, English`, one word each. */
const FILE = new URL('../everyday/glossary.txt', import.meta.url);

/** Pairs the written words, and the everyday names that are one word in both languages. */
export function buildGlossary(entries: readonly EverydayEntry[]): BundledTables['glossary'] {
  const glossary: BundledTables['glossary'] = { en: {}, fr: {} };
  const link = (table: Record<string, string[]>, from: string[], to: string[]): void => {
    for (const word of from)
      table[word] = [...new Set([...(table[word] ?? []), ...to])].filter((one) => one !== word);
  };
  const pair = (french: string[], english: string[]): void => {
    link(glossary.en, french, english);
    link(glossary.fr, english, french);
  };

  for (const line of readFileSync(FILE, 'utf8').trim().split('\n')) {
    const [french = '', english = ''] = line.split('=');
    pair(phraseOf(french).stems, phraseOf(english).stems);
  }
  for (const entry of entries) {
    const [french, english] = [phraseOf(entry.fr), phraseOf(entry.en)];
    if (french.headSize === 1 && english.headSize === 1)
      pair(french.stems.slice(0, 1), english.stems.slice(0, 1));
  }
  return glossary;
}
