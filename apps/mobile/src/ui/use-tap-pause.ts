import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * For a tap that puts another control under the finger: `pause` it, and disable that control while
 * `paused`, so that the second half of a double tap does nothing.
 */
export function useTapPause(): { paused: boolean; pause: () => void } {
  const [paused, setPaused] = useState(false);
  useEffect(() => {
    if (!paused) return;
    const timer = setTimeout(() => setPaused(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [paused]);
  return { paused, pause: () => setPaused(true) };
}
