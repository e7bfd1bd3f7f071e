import { mergeTargets, withoutMerged } from '@carb-diary/core/records/merged-persons';
import type { Person } from '@carb-diary/core/records/person';
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useCallback, type ReactNode } from 'react';
import { rememberPerson, usePreferences } from '@/platform/preferences';
import { hideToast } from '@/ui/toast';
import { AccentProvider } from '@/ui/use-theme';
import { WhenLoaded } from '@/ui/when-loaded';
import { useDiary } from './diary-provider';

const PersonsContext = createContext<Person[]>([]);
const SelectedPersonContext = createContext<Person | null>(null);

/** Loads the account's persons before any screen, and gives the app the selected one's colour. */
export function PersonsProvider({ children }: { children: ReactNode }): ReactNode {
  const { replica, diaryKey } = useDiary();
  const query = useQuery({
    queryKey: ['person'],
    queryFn: async () => {
      const everyone = await replica.everyPerson();
      return { persons: withoutMerged(everyone), mergedInto: Object.fromEntries(mergeTargets(everyone)) };
    },
  });
  const lastId = usePreferences(({ lastPersonIds }) => lastPersonIds[diaryKey]) ?? '';
  // Someone who is merged away while selected gives way to the person that they now are.
  const selectedId = query.data?.mergedInto[lastId] ?? lastId;
  const selected = query.data?.persons.find(({ id }) => id === selectedId) ?? null;
  return (
    <WhenLoaded query={query}>
      {({ persons }) => (
        <PersonsContext value={persons}>
          <SelectedPersonContext value={selected}>
            <AccentProvider color={selected?.color}>{children}</AccentProvider>
          </SelectedPersonContext>
        </PersonsContext>
      )}
    </WhenLoaded>
  );
}

export function usePersons(): Person[] {
  return use(PersonsContext);
}

/** Null before anyone is chosen, and once the chosen person is deleted. */
export function useSelectedPerson(): Person | null {
  return use(SelectedPersonContext);
}

/** For what is inside the tabs, or inside `RequirePerson`. */
export function usePerson(): Person {
  const person = useSelectedPerson();
  if (!person) throw new Error('No person is selected');
  return person;
}

export function useSelectPerson(): (personId: string) => void {
  const { diaryKey } = useDiary();
  return useCallback(
    (personId) => {
      // An undo that is still on offer belongs to the person before.
      hideToast();
      rememberPerson(diaryKey, personId);
    },
    [diaryKey],
  );
}
