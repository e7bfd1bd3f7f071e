import { createInterface } from 'node:readline';

/** The command's own words as one line or, when it has none, the lines of standard input. */
export function inputLines(words: readonly string[]): Iterable<string> | AsyncIterable<string> {
  return words.length > 0
    ? [words.join(' ')]
    : createInterface({ input: process.stdin, crlfDelay: Infinity });
}
