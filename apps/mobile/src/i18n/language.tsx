import { Format } from '@carb-diary/core/text/format';
import { LANGUAGES, type Language } from '@carb-diary/core/text/language';
import { homeRegionOf, type HomeRegion } from '@carb-diary/core/text/region';
import { getCalendars, getLocales, useLocales, type Locale } from 'expo-localization';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { setPageLanguage } from '@/platform/page-language';
import { usePreferences } from '@/platform/preferences';

const FormatContext = createContext(new Format('en'));

function deviceLanguage(locales: readonly Locale[]): Language {
  const known = locales.flatMap(({ languageCode }) => LANGUAGES.filter((code) => code === languageCode));
  return known[0] ?? 'en';
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const locales = useLocales();
  const language = usePreferences((preferences) => preferences.language) ?? deviceLanguage(locales);
  // The device's own variety of the language, such as fr-CA, decides how dates and numbers look.
  const locale = locales.find(({ languageCode }) => languageCode === language)?.languageTag;
  const format = useMemo(
    () => new Format(language, locale, getCalendars()[0]?.uses24hourClock),
    [language, locale],
  );
  useEffect(() => setPageLanguage(language), [language]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat(): Format {
  return use(FormatContext);
}

export function useLanguage(): Language {
  return useFormat().language;
}

export function deviceRegion(): HomeRegion {
  return homeRegionOf(getLocales()[0]?.regionCode ?? null);
}
