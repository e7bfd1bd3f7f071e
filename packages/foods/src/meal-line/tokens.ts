import { fold } from '@carb-diary/core/text/fold';

/**
 * - `stop` ends an item, and `mark` is punctuation that does not.
 * - `name` is known to belong to a food's name, whatever it looks like: the "and" of "mac and cheese".
 * - `symbol` is what cannot be read, and so must not be passed over.
 */
export type TokenType = 'word' | 'digits' | 'stop' | 'mark' | 'name' | 'symbol';

export interface Token {
  type: TokenType;
  /** As typed, and folded. */
  text: string;
  word: string;
  start: number;
  end: number;
}

const LETTER = 'a-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0300-\\u1fff\\u3040-\\ud7ff';
const TOKEN = new RegExp(
  `\\d+[eh]\\d+|([.,]?\\d+(?:(?:[.,]| ?/ ?)\\d+)*(?:\\s?%)?|[½⅓⅔¼¾⅛])|([${LETTER}]+(?:['’ʼ]s\\b)?)|[^\\s'’ʼ"«»“”\\u200b-\\u200f]|\\n`,
  'gi',
);
const STOPS = ',;.+!?\n/|•…';
const MARKS = '()[]:=-–—−*×~&';
const ABBREVIATION = /^(c|a|à|s|cuil|cuill|fl|oz|lbs?|tbsp|tbs|tsp|g|gr|ml|cl|approx|env|st)$/;
/** These never end a sentence. */
const OPENING_ABBREVIATION = /^(c|à|cuil|cuill|fl|approx|env|st)$/;

function isAbbreviationDot(before: Token | undefined, line: string, at: number): boolean {
  if (before?.end !== at || !ABBREVIATION.test(before.word)) return false;
  return OPENING_ABBREVIATION.test(before.word) || /^ ?[a-zà-ÿ]/.test(line.slice(at + 1, at + 3));
}

export function tokenize(line: string): Token[] {
  const tokens: Token[] = [];
  const add = (type: TokenType, text: string, start: number): void => {
    // "à" is never the English article.
    const word = /^à$/i.test(text.normalize('NFC')) ? 'à' : fold(text).replace(/[\s'’ʼ]/g, '');
    tokens.push({ type, text, word, start, end: start + text.length });
  };

  for (const { 0: text, 1: digits, 2: letters, index: start } of line.matchAll(TOKEN)) {
    const before = tokens[tokens.length - 1];
    const touches = before?.end === start;
    if (letters || digits?.endsWith('%')) add('word', text, start);
    else if (digits?.startsWith(',') && touches && before.type !== 'stop') {
      add('stop', ',', start);
      add('digits', text.slice(1), start + 1);
    } else if (digits) add('digits', text, start);
    else if (text === '.' && isAbbreviationDot(before, line, start)) continue;
    else if (text === '-' && touches && before.type === 'word') continue;
    else add(STOPS.includes(text) ? 'stop' : MARKS.includes(text) ? 'mark' : 'symbol', text, start);
  }
  return tokens;
}

/** Lets phrases be looked for inside a food's name. */
export function asWords(tokens: readonly Token[]): Token[] {
  return tokens.map((token) => ({ ...token, type: 'word' }));
}

export interface Found<Meaning> {
  meaning: Meaning;
  /** The place of the first token after it. */
  next: number;
}

/** Finds the longest of its phrases that starts at a token. */
export type Phrases<Meaning> = (tokens: readonly Token[], at: number) => Found<Meaning> | null;

/** Each entry is a meaning with its folded spellings, between bars. A "*" after a word allows -e, -s and -es. */
export function phrases<Meaning>(entries: readonly (readonly [Meaning, string])[]): Phrases<Meaning> {
  const byFirstWord = new Map<string, { words: string[]; meaning: Meaning }[]>();
  for (const [meaning, list] of entries) {
    for (const phrase of list.split(/\s*\|\s*/)) {
      const endings = /\w\*/.test(phrase) ? ['', 's', 'e', 'es'] : [''];
      const spellings = endings.map((ending) => phrase.replace(/\b\*/, ending));
      for (const spelling of spellings.flatMap((one) => [one, one.replace('à', 'a')])) {
        const [first = '', ...words] = spelling.split(' ');
        byFirstWord.set(first, [...(byFirstWord.get(first) ?? []), { words, meaning }]);
      }
    }
  }
  const wordOf = (token: Token | undefined): string => (token && token.type !== 'name' ? token.word : '');

  return (tokens, at) => {
    let found: Found<Meaning> | null = null;
    for (const { words, meaning } of byFirstWord.get(wordOf(tokens[at])) ?? []) {
      const next = at + 1 + words.length;
      if (found && found.next >= next) continue;
      if (words.every((word, step) => wordOf(tokens[at + 1 + step]) === word)) found = { meaning, next };
    }
    return found;
  };
}

export function anyOf(list: string): Phrases<true> {
  return phrases([[true, list]]);
}
