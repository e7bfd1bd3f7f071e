import { useSyncExternalStore } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

// react-native-web sets text in pixels, which ignore the browser's font size. This follows that
// setting as a phone follows its own.

const USUAL_FONT_SIZE = 16;

const readScale = (): number =>
  Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE);

let fontScale = readScale();

/** No event tells of a new font size, but an element that is measured in it changes its width. */
function subscribe(listener: () => void): () => void {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'position: fixed; width: 1rem';
  const observer = new ResizeObserver(() => {
    fontScale = readScale();
    listener();
  });
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => fontScale);
}

export function enlarged(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
