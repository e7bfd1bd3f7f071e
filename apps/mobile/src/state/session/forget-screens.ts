import { useDiaryDay } from '@/state/diary/diary-day';
import { useBuilderState } from '@/state/drafts/builder-state';
import { hideToast } from '@/ui/toast';
import { isOpen, useStoredSession } from './session';

/** What screens hold outside React would be shown to whoever comes next. Returns the way to stop. */
export function forgetScreensOnClosing(): () => void {
  return useStoredSession.subscribe(({ session }, before) => {
    if (!isOpen(before.session) || isOpen(session)) return;
    hideToast();
    useBuilderState.setState(useBuilderState.getInitialState());
    useDiaryDay.setState(useDiaryDay.getInitialState());
  });
}
