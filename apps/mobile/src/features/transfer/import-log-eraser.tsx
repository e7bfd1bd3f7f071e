import { eraseSpentImports } from '@carb-diary/transfer/import/history';
import { useEffect, type ReactNode } from 'react';
import { usePersons } from '@/state/diary/persons';
import { useConnection } from '@/state/session/use-session';

/** An import's undo log may hold a person's meals, so it goes when they are deleted, on any device. */
export function ImportLogEraser(): ReactNode {
  const { replica } = useConnection();
  const personIds = usePersons()
    .map(({ id }) => id)
    .join();
  // A failure is tried again at the next start.
  useEffect(() => void eraseSpentImports(replica).catch(() => undefined), [replica, personIds]);
  return null;
}
