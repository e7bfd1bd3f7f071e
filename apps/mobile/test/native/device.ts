// The phone's settings, as expo-localization gives them.
const IN_CANADA = {
  locale: { languageTag: 'en-CA', languageCode: 'en', regionCode: 'CA' },
  calendar: { timeZone: 'America/Vancouver', uses24hourClock: true },
};

export const settings = { ...IN_CANADA };
export const resetSettings = () => Object.assign(settings, IN_CANADA);

export const getLocales = () => [settings.locale];
export const useLocales = getLocales;
export const getCalendars = () => [settings.calendar];
