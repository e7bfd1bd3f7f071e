import { useWindowDimensions } from 'react-native';
import { useKeyboardShown, useVisibleHeight } from '@/platform/keyboard';

/** In points at normal text size. The smallest phone is 568 high, and a common one 375 by 812. */
const TIGHT_BELOW = 540;
const AMPLE_FROM = { width: 375, height: 720 };

export interface Room {
  /** `tight` with the keyboard up, with large text or on a phone's side. */
  size: 'tight' | 'normal' | 'ample';
  /** What the keyboard leaves. */
  height: number;
}

/** How much the builder may keep on screen beside its list. */
export function useRoom(): Room {
  const { width, fontScale } = useWindowDimensions();
  const height = useVisibleHeight();
  if (useKeyboardShown() || height / fontScale < TIGHT_BELOW) return { size: 'tight', height };
  const ample = width / fontScale >= AMPLE_FROM.width && height / fontScale >= AMPLE_FROM.height;
  return { size: ample ? 'ample' : 'normal', height };
}
