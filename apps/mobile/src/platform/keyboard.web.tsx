import { useEffect, useRef, useSyncExternalStore, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

// A browser makes room for its keyboard, and scrolls to the focused field, by itself.
export { View as AboveKeyboard, ScrollView as FormScrollView } from 'react-native';

/** A keyboard takes more of the window than this. An address bar takes less. */
const KEYBOARD_SHARE = 0.25;

let tallest = { width: window.innerWidth, height: window.innerHeight };
let shown = false;

// Only a resize changes the answer. If a blur did, buttons would move between the press and the release.
window.addEventListener('resize', () => {
  const { innerWidth: width, innerHeight: height } = window;
  const typing = document.activeElement?.matches('input, textarea') ?? false;
  if (width !== tallest.width || height > tallest.height || !(typing || shown)) tallest = { width, height };
  shown = height < tallest.height * (1 - KEYBOARD_SHARE);
});

function subscribe(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** A browser does not say so, but its window shrinks while a field has the focus. */
export function useKeyboardShown(): boolean {
  return useSyncExternalStore(subscribe, () => shown);
}

export function useVisibleHeight(): number {
  return useWindowDimensions().height;
}

export function KeepInSight({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const view = useRef<View>(null);
  // A resize must reveal it again.
  useWindowDimensions();
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      (view.current as unknown as HTMLElement | null)?.scrollIntoView({ block: 'nearest' }),
    );
    return () => cancelAnimationFrame(frame);
  });
  return <View ref={view} style={style} />;
}
