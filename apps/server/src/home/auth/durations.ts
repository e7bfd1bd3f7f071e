export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const SESSION_IDLE_LIFETIME = 90 * DAY;

/** The time that far ahead, or behind when negative, as the database keeps it: text that sorts by date. */
export function fromNow(milliseconds: number): string {
  return new Date(Date.now() + milliseconds).toISOString();
}
