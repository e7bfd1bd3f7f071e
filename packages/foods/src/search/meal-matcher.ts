import type { MealTerms } from '@carb-diary/core/records/meal';
import { Format } from '@carb-diary/core/text/format';
import { LANGUAGES, type Language } from '@carb-diary/core/text/language';
import type { EverydayByRow } from '../logged-foods';
import { readQuery } from './query';
import { stem, wordsOf } from './words';

function remembered<Value>(find: (key: string) => Value): (key: string) => Value {
  const known = new Map<string, Value>();
  return (key) => known.get(key) ?? (known.set(key, find(key)).get(key) as Value);
}

/**
 * Whether a saved meal has every word typed, in its foods, its note or its title. As in food search, a word
 * may be half typed or in another number or gender, and is never found in the middle of another.
 */
export function mealMatcher(
  text: string,
  language: Language,
  byRow: EverydayByRow,
): (meal: MealTerms) => boolean {
  const { words } = readQuery(text);
  const formats = LANGUAGES.map((each) => new Format(each));
  const tests = words.map((typed) => {
    const typedStem = stem(typed);
    const isTyped = (word: string): boolean => word.startsWith(typed) || stem(word) === typedStem;
    // Every form of a word begins with this, which rules most meals out without splitting their text.
    const root = /^\d/.test(typed) ? typed.charAt(0) : typedStem.slice(0, Math.max(3, typedStem.length - 1));
    const inFood = remembered((id) =>
      (byRow.get(id) ?? []).some((food) => wordsOf(food[language]).some(isTyped)),
    );
    return {
      isTyped,
      inItems: (meal: MealTerms) =>
        (meal.words.includes(root) && wordsOf(meal.words).some(isTyped)) || meal.foodIds.some(inFood),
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
