import { foldInPlace } from './day-heading';
import { KIND_OF_SAME, LABELS, SHORT_FORMS } from './menu-words';

/** Stars, degrees, daggers, ticks and pictures, which point to a legend. */
const MARKS = /[*°º†‡#®™¹²³\u2190-\u2bff\ufe0f]|[\ud83c-\ud83e][\udc00-\udfff]/g;
const BULLET = /^[\s•·▪>–—-]+/;
/** Brackets hold allergens, labels or ingredients. Those with a weight or a count are kept. */
const ASIDE = /[([](?![^)\]]*\d\s*(?:g|ml|cl|carbs?)\b|x\s*\d)[^)\]]*[)\]]/gi;

/** Replaces what a pattern finds in the folded text, and keeps the accents of the rest. */
function replaced(text: string, pattern: RegExp, by: string): string {
  return [...foldInPlace(text).matchAll(pattern)].reduceRight(
    (result, { index, 0: found }) => result.slice(0, index) + by + result.slice(index + found.length),
    text,
  );
}

function tidy(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/^[\s,;:./=–-]+|[\s,;:./–-]+$/g, '');
}

export function withoutMarks(line: string): string {
  return line.replace(MARKS, ' ').replace(BULLET, '').replace(/’/g, "'").replace(/\s+/g, ' ').trim();
}

function plainName(printed: string): string {
  const bare = tidy(replaced(tidy(printed), LABELS, ' '));
  return SHORT_FORMS.reduce((text, [short, full]) => replaced(text, short, full), bare);
}

/** A dish as the meal line can read it, then any that are offered instead. Empty when only labels were printed. */
export function dishChoices(printed: string): string[] {
  const choices = printed
    .replace(ASIDE, ' ')
    .split(/\s(?:ou|or)\s/i)
    .map(plainName)
    .filter((name) => /[a-z]/.test(foldInPlace(name)));
  const [head] = choices[0]?.split(' ') ?? [];
  return choices.map((name, at) =>
    at > 0 && KIND_OF_SAME.test(foldInPlace(name)) ? `${head} ${name}` : name,
  );
}
