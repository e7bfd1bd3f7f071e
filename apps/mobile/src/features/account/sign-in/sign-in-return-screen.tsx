import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { loadSession } from '@/state/session/session';
import { acceptAnswer } from '@/state/session/sign-in-state';
import { WaitingScreen } from '../gate/waiting-screen';

/** Where the hosted page returns to. The gate then shows the diary, or what went wrong. */
export function SignInReturnScreen(): ReactNode {
  const { code, state, error } = useLocalSearchParams<{ code?: string; state?: string; error?: string }>();
  useEffect(() => {
    void loadSession()
      .then(() => acceptAnswer({ code, state, error }))
      .then(() => router.dismissTo('/'));
  }, [code, state, error]);
  return <WaitingScreen />;
}
