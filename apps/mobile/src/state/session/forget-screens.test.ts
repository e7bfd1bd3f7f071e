import { sampleFood, sampleMeal } from '@carb-diary/samples/records';
import { expect, test, vi } from 'vitest';
import { showDiaryDay, useDiaryDay } from '@/state/diary/diary-day';
import { useBuilderState } from '@/state/drafts/builder-state';
import { hideToast } from '@/ui/toast';
import { forgetScreensOnClosing } from './forget-screens';
import { DEVICE_SESSION, saveSession, SIGNED_OUT } from './session';

vi.mock('@/ui/toast', () => ({ hideToast: vi.fn() }));
vi.mock('@/platform/secure-storage', () => ({ writeSecret: async () => {} }));
vi.mock('./device-memory', () => ({ DEVICE_DIARY_KEY: 'device' }));

test('closing a diary drops its toast, its chosen food and its day, and nothing else does', async () => {
  const stop = forgetScreensOnClosing();
  await saveSession(DEVICE_SESSION);
  useBuilderState.setState({ incomingFood: sampleFood() });
  showDiaryDay('2020-01-01', sampleMeal());
  await saveSession({ ...DEVICE_SESSION });
  expect(hideToast).not.toHaveBeenCalled();

  await saveSession(SIGNED_OUT);
  expect(useBuilderState.getState().incomingFood).toBeNull();
  expect(useDiaryDay.getState()).toEqual({ day: null, saved: null });
  // Such as "Your account has been deleted", which is shown while the diary is cleared.
  await saveSession({ ...SIGNED_OUT });
  expect(hideToast).toHaveBeenCalledOnce();
  stop();
});
