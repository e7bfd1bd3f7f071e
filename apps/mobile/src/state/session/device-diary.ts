import { useDeviceMemory } from './device-memory';
import { eraseDiary } from './diaries';
import { DEVICE_SESSION, saveSession } from './session';

const DAY_MS = 86_400_000;
const FIRST_REMINDER_DAYS = 3;
const NEXT_REMINDER_DAYS = 14;

export function openDeviceDiary(): Promise<void> {
  useDeviceMemory.setState(({ remindAt }) => ({
    hasDeviceDiary: true,
    moveDeclinedFor: null,
    remindAt: remindAt ?? Date.now() + FIRST_REMINDER_DAYS * DAY_MS,
  }));
  return saveSession(DEVICE_SESSION);
}

export function postponeReminder(): void {
  useDeviceMemory.setState({ remindAt: Date.now() + NEXT_REMINDER_DAYS * DAY_MS });
}

/** Once it is empty, or all of it is in an account's diary. */
export async function removeDeviceDiary(): Promise<void> {
  await eraseDiary(DEVICE_SESSION.diaryKey);
  useDeviceMemory.setState({ hasDeviceDiary: false, moveDeclinedFor: null, remindAt: null });
}
