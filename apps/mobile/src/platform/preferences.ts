import type { Language } from '@carb-diary/core/text/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  /** By diary, so that the app reopens on the last person. */
  lastPersonIds: Record<string, string | undefined>;
}

/** True once the stored preferences have been read, or have proved unreadable. */
export const usePreferencesRead = create(() => false);

/** This device's own choices. They hold no health data and do not sync. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, lastPersonIds: {} }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => usePreferencesRead.setState(true),
  }),
);

export function chooseLanguage(language: Language | null): void {
  usePreferences.setState({ language });
}

export function rememberPerson(diaryKey: string, personId: string | undefined): void {
  usePreferences.setState(({ lastPersonIds }) => ({
    lastPersonIds: { ...lastPersonIds, [diaryKey]: personId },
  }));
}
