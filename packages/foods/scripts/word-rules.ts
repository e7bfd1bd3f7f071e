import { CATEGORIES } from '@carb-diary/core/records/food';
import { fold } from '@carb-diary/core/text/fold';
import type { EverydayEntry } from './everyday-entries';

export type NamedEntry = Pick<EverydayEntry, 'en' | 'category'>;

/** For each category, what each phrase stands for. */
export type WordRules = Map<string, Map<string, string>>;

const NONE = '-';
/** Marks a phrase that must be the whole name. */
const WHOLE = '=';
/** What follows one of these describes a food, and no longer names it. */
const DESCRIPTION = /,| \(| with | in | on /;

function wordsOf(text: string): string[] {
  const words = fold(text).match(/[a-z0-9]+/g) ?? [];
  return words.map((word) =>
    word.replace(/(?<=..)(ies|ie|y)$/, 'i').replace(/(?<=...)(es|e|s)$|(?<=..)s$/, ''),
  );
}

/** Reads `[categories]` headings and `value: phrase, phrase` lines. Of two equal phrases, the first holds. */
export function readWordRules(text: string): WordRules {
  const rules: WordRules = new Map(CATEGORIES.map((category) => [category, new Map()]));
  let categories: string[] = [];
  for (const line of text.split('\n').filter((one) => one !== '' && !one.startsWith('#'))) {
    if (line.startsWith('[')) {
      categories = line.slice(1, -1).split(' ');
      continue;
    }
    const [value = '', phrases] = line.split(': ');
    for (const category of categories) {
      const known = rules.get(category);
      if (!known || !phrases) throw new Error(`"${line}" is no rule, or "${category}" no category.`);
      for (const phrase of phrases.split(', ')) {
        const key = (phrase.startsWith(WHOLE) ? WHOLE : '') + wordsOf(phrase).join(' ');
        if (!known.has(key)) known.set(key, value);
      }
    }
  }
  return rules;
}

/** The phrases that end a run of words, longest first. */
const endings = (words: readonly string[]): string[] => words.map((_, at) => words.slice(at).join(' '));

/**
 * The value of the longest phrase that ends the food's name, reading "Rice, brown" as "brown rice".
 * With `anywhere`, a phrase earlier in the name will do when none ends it.
 */
export function ruleFor(
  rules: WordRules,
  { en, category }: NamedEntry,
  anywhere = false,
): string | undefined {
  const head = wordsOf(en.split(DESCRIPTION)[0] ?? '');
  const [beforeComma = '', qualifier = ''] = en.split(',');
  const phrases = [
    WHOLE + wordsOf(en).join(' '),
    wordsOf(beforeComma).length > head.length ? wordsOf(beforeComma).join(' ') : '',
    ...endings([...wordsOf(qualifier), ...head]),
    ...(anywhere ? head.flatMap((_, dropped) => endings(head.slice(0, head.length - dropped))) : []),
  ];
  const value = phrases.map((phrase) => rules.get(category)?.get(phrase)).find(Boolean);
  return value === NONE ? undefined : value;
}
