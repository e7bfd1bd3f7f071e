import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { onForegroundChange } from './foreground';

const deviceZone = (): string | null | undefined => getCalendars()[0]?.timeZone;

/**
 * Hermes reads the time zone once, so after a flight it would date meals by the clock of the place that
 * was left. Only a restart makes it read it again. Returns the way to stop watching.
 */
export function followTimeZone(beforeRestart: () => Promise<void>): () => void {
  const zone = deviceZone();
  return onForegroundChange(() => {
    if (deviceZone() !== zone) void beforeRestart().finally(reloadAppAsync);
  });
}
