import type { Language } from '@carb-diary/core/language';

export function setPageLanguage(language: Language): void {
  document.documentElement.lang = language;
}
