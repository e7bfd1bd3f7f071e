import { useEffect, useState } from 'react';

interface Handoff<Value> {
  /** Call it just before navigating. */
  give: (value: Value) => void;
  /** What was given to this screen. Null after a reload. */
  useGiven: () => Value | null;
}

/** Carries a value to the next screen in memory, since URLs are logged and must hold no health data. */
export function createHandoff<Value>(): Handoff<Value> {
  let waiting: Value | null = null;
  return {
    give(value) {
      waiting = value;
    },
    useGiven: function useGiven() {
      const [given] = useState(() => waiting);
      useEffect(() => {
        waiting = null;
      }, []);
      return given;
    },
  };
}
