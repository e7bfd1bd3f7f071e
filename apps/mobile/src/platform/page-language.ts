import type { Language } from '@carb-diary/core/text/language';

/** Tells a browser's screen reader which language to speak. Phones have no page to mark. */
export function setPageLanguage(_language: Language): void {}
