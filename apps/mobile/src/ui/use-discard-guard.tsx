import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { ConfirmSheet } from './confirm-sheet';

interface DiscardGuard {
  /** Render it: it is the question, when there is one. */
  question: ReactNode;
  /** Navigates away without asking, once the form is saved. */
  leave: (navigate: () => void) => void;
}

/** Asks before a form with unsaved changes is left, by a button, a swipe or Android's back. */
export function useDiscardGuard(dirty: boolean, onDiscard?: () => void): DiscardGuard {
  const t = useStrings(commonStrings);
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  usePreventRemove(dirty && !exit, ({ data }) => setHeld(data.action));
  // In an effect, so that the guard is lifted before the navigation happens.
  useEffect(() => exit?.navigate(), [exit]);

  const leave = (navigate: () => void): void => {
    setHeld(null);
    setExit({ navigate: () => void navigate() });
  };
  const question = held && (
    <ConfirmSheet
      title={t.discardTitle}
      confirmLabel={t.discard}
      cancelLabel={t.keepEditing}
      onConfirm={() => {
        onDiscard?.();
        leave(() => navigation.dispatch(held));
      }}
      onCancel={() => setHeld(null)}
    />
  );
  return { question, leave };
}
