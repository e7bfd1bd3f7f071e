import { useEffect, useRef, useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { offsetToShow, ROOM_BELOW_FIELD } from './scroll-offset';

// A browser makes room for its keyboard by itself.
export { View as AboveKeyboard } from 'react-native';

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

/** A browser scrolls to a field when it takes the focus, but not when a footer then grows over it. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const revealFocusedField = (): void => {
    const box: HTMLElement | undefined = scroll.current?.getScrollableNode();
    const field = box?.querySelector('input:focus')?.getBoundingClientRect();
    if (!box || !field) return;
    const top = field.top - box.getBoundingClientRect().top + box.scrollTop;
    const height = field.height + ROOM_BELOW_FIELD;
    box.scrollTop = offsetToShow({ top, height }, box.scrollTop, box.clientHeight);
  };
  const onFocus = (): void => void requestAnimationFrame(revealFocusedField);
  return <ScrollView {...props} ref={scroll} onLayout={revealFocusedField} onFocus={onFocus} />;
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
