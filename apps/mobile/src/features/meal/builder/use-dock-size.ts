import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/platform/font-scale';
import { useKeyboardShown } from '@/platform/keyboard';

/** The least window for each size, in points at normal text size. The smallest phone is 320 by 568. */
const NORMAL_FROM_HEIGHT = 600;
const AMPLE_FROM = { width: 375, height: 720 };

/** `tight` leaves the target to the list, and `ample` has a larger total. */
export type DockSize = 'tight' | 'normal' | 'ample';

/** How much room the dock may take from the list. */
export function useDockSize(): DockSize {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  if (useKeyboardShown() || height / fontScale < NORMAL_FROM_HEIGHT) return 'tight';
  return width / fontScale >= AMPLE_FROM.width && height / fontScale >= AMPLE_FROM.height
    ? 'ample'
    : 'normal';
}
