const DOUBLE_TAP_MS = 500;
const FINGER_WIDTH = 32;

interface Tap {
  x: number;
  y: number;
  /** The event's own time in milliseconds, which a busy device does not delay. */
  at: number;
}

let last: Tap | null = null;

/** Records a tap, and says whether it fell where the last one did, too soon to have been aimed. */
export function repeatsLastTap(tap: Tap): boolean {
  // A press by keyboard or screen reader has no place.
  if (tap.x === 0 && tap.y === 0) return false;
  const before = last;
  last = tap;
  return (
    before !== null &&
    tap.at - before.at < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - before.x, tap.y - before.y) < FINGER_WIDTH
  );
}
