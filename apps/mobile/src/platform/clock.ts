import { localDay, type Day } from '@carb-diary/core/records/days';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Calls back as each minute starts, and on return to the app, since timers sleep with it. */
function onClockChange(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    listener();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const foreground = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** The current minute, for showing. Whatever is saved reads the clock afresh. */
export function useNow(): Date {
  const minute = useSyncExternalStore(onClockChange, () => Math.floor(Date.now() / MINUTE_MS));
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}

/** Moves on at midnight. */
export function useToday(): Day {
  return useSyncExternalStore(onClockChange, () => localDay(new Date()));
}
