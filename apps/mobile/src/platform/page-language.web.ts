import type { Language } from '@carb-diary/core/text/language';

export function setPageLanguage(language: Language): void {
  document.documentElement.lang = language;
}
