import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that keeps its identity and calls the latest closure, so that `memo` holds. */
export function useStableCallback<Values extends unknown[]>(
  handler: (...values: Values) => void,
): (...values: Values) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current(...values), []);
}
