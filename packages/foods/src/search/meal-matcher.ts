import type { MealTerms } from '@carb-diary/core/records/meal';
import { Format } from '@carb-diary/core/text/format';
import { LANGUAGES, type Language } from '@carb-diary/core/text/language';
import type { EverydayByRow } from '../logged-foods';
import { otherSpacings, readQuery, withoutFillers } from './query';
import { respelt } from './respell';
import type { Shelf } from './shelf';
import { stem, wordsOf } from './words';

function remembered<Value>(find: (key: string) => Value): (key: string) => Value {
  const known = new Map<string, Value>();
  return (key) => known.get(key) ?? (known.set(key, find(key)).get(key) as Value);
}

export interface DiaryWords {
  language: Language;
  byRow: EverydayByRow;
  /** The catalog's, which know other words for a word, and how words are spelt. */
  shelves: readonly Shelf[];
}

type Matcher = (meal: MealTerms) => boolean;

/** Every form of a word begins with this, which rules most meals out without splitting their text. */
function rootOf(wordStem: string): string {
  return /^\d/.test(wordStem) ? wordStem.charAt(0) : wordStem.slice(0, Math.max(3, wordStem.length - 1));
}

/**
 * Whether a saved meal has every word, in its foods, its note or its title. As in food search, a word may be
 * half typed, a synonym, or in another number or gender, and is never found in the middle of another.
 */
function matcherOf(words: readonly string[], { language, byRow, shelves }: DiaryWords): Matcher {
  const formats = LANGUAGES.map((each) => new Format(each));
  const tests = words.map((typed) => {
    const stems = [stem(typed), ...shelves.flatMap(({ translate }) => translate?.(stem(typed)) ?? [])];
    const roots = [...new Set(stems.map(rootOf))];
    const isTyped = (word: string): boolean => word.startsWith(typed) || stems.includes(stem(word));
    const inText = (text: string): boolean => wordsOf(text).some(isTyped);
    const inFood = remembered((id) =>
      (byRow.get(id) ?? []).some(({ names }) => names[language].some(inText)),
    );
    return {
      isTyped,
      inItems: (meal: MealTerms) =>
        (roots.some((root) => meal.words.includes(root)) && inText(meal.words)) || meal.foodIds.some(inFood),
    };
  });
  // A title counts only with its first word, so that "déjeuner" does not find "Petit-déjeuner".
  const titleWords = remembered((title) => {
    const all = wordsOf(title);
    return tests.some(({ isTyped }) => isTyped(all[0] ?? '')) ? all : [];
  });
  return (meal) =>
    tests.length > 0 &&
    tests.every(
      ({ isTyped, inItems }) =>
        inItems(meal) || formats.some((format) => titleWords(format.mealTitle(meal)).some(isTyped)),
    );
}

/** The meals that have the words as typed, or else spaced otherwise, respelt, or without their fillers. */
export async function findMeals<Found>(
  text: string,
  diaryWords: DiaryWords,
  search: (matches: Matcher) => Promise<Found[]>,
): Promise<Found[]> {
  const { words } = readQuery(text);
  const mended = respelt(diaryWords.shelves, text);
  const spacings = otherSpacings(words, diaryWords.shelves);
  for (const reading of [words, ...spacings, mended && wordsOf(mended), withoutFillers(words)]) {
    const found = reading ? await search(matcherOf(reading, diaryWords)) : [];
    if (found.length > 0) return found;
  }
  return [];
}
