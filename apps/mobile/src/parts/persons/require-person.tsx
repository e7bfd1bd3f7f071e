import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSelectedPerson } from '@/state/diary/persons';

/** Shows its children once a person is selected, and leads to the picker until then. */
export function RequirePerson({ children }: { children: ReactNode }): ReactNode {
  return useSelectedPerson() ? children : <Redirect href="/persons" />;
}
