import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonsProvider } from '@/data/persons';
import { SessionGate } from '@/features/session/session-gate';

/** Every screen that needs an open diary. */
export function DiaryLayout(): ReactNode {
  return (
    <SessionGate>
      <PersonsProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </PersonsProvider>
    </SessionGate>
  );
}
