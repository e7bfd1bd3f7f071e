import { DEVICE_DIARY_KEY, deviceDiaryKey, useDeviceMemory } from './device-memory';
import { DEVICE_SESSION, saveSession } from './session';

const DAY_MS = 86_400_000;
const FIRST_REMINDER_DAYS = 3;
const NEXT_REMINDER_DAYS = 14;

export function openDeviceDiary(): Promise<void> {
  const diaryKey = deviceDiaryKey(useDeviceMemory.getState()) ?? DEVICE_DIARY_KEY;
  useDeviceMemory.setState(({ hasDeviceDiary, remindAt }) => ({
    hasDeviceDiary: hasDeviceDiary || diaryKey === DEVICE_DIARY_KEY,
    moveDeclinedFor: null,
    remindAt: remindAt ?? Date.now() + FIRST_REMINDER_DAYS * DAY_MS,
  }));
  return saveSession({ ...DEVICE_SESSION, diaryKey });
}

export function postponeReminder(): void {
  useDeviceMemory.setState({ remindAt: Date.now() + NEXT_REMINDER_DAYS * DAY_MS });
}
