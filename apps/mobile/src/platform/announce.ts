import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks a text when it changes. Android and browsers do so for `aria-live`; iOS has no live regions. */
export function useAnnounceChange(text: string): void {
  const spoken = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== spoken.current) AccessibilityInfo.announceForAccessibility(text);
    spoken.current = text;
  }, [text]);
}
