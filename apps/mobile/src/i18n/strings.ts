import type { Language } from '@carb-diary/core/text/language';
import { useLanguage } from './language';

export type Strings<Texts> = Record<Language, Texts>;

/** A feature's texts. The compiler keeps French to the same keys and arguments as English. */
export function defineStrings<Texts>(strings: { en: Texts; fr: NoInfer<Texts> }): Strings<Texts> {
  return strings;
}

export function useStrings<Texts>(strings: Strings<Texts>): Texts {
  return strings[useLanguage()];
}
