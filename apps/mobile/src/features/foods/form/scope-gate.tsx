import type { FoodRecord } from '@carb-diary/core/records/food';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireAdmin } from '@/parts/account/require-admin';

/** Reads whom the form saves for. `scope=shared` is closed to members. */
export function ScopeGate({ children }: { children: (scope: FoodRecord['scope']) => ReactNode }): ReactNode {
  const shared = useLocalSearchParams<{ scope?: string }>().scope === 'shared';
  return shared ? <RequireAdmin>{children('shared')}</RequireAdmin> : children('personal');
}
