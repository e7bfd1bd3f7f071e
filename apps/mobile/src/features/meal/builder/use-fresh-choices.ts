import { hasStaleChoices, NO_CHOICES } from '@carb-diary/core/records/drafts';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useStrings } from '@/i18n/strings';
import { isInForeground, onForegroundChange } from '@/platform/foreground';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { showToast } from '@/ui/toast';
import { builderStrings } from './strings';

/** Drops old choices of an empty meal, and says so. Only as the user comes back: what is on screen stays. */
export function useFreshChoices({ draft, change }: DraftHandle): void {
  const t = useStrings(builderStrings);
  const onReturn = useEffectEvent(() => {
    if (!isInForeground() || !hasStaleChoices(draft, new Date())) return;
    const { type, moment, hypo } = draft;
    change(NO_CHOICES);
    showToast({ message: t.backToNow, undo: () => change({ type, moment, hypo }) });
  });
  // A layout effect, so that it comes before a meal that is handed to the builder takes those choices.
  useLayoutEffect(() => {
    onReturn();
    return onForegroundChange(() => onReturn());
  }, []);
}
