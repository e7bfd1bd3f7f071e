import type { GestureResponderEvent } from 'react-native';
import { repeatsLastTap } from './repeated-taps';

/** True for each tap of a double tap but the first. Ask once for each press. */
export function isRepeatedTap(event?: GestureResponderEvent): boolean {
  const { pageX = 0, pageY = 0, timestamp = 0 } = event?.nativeEvent ?? {};
  return repeatsLastTap({ x: pageX, y: pageY, at: timestamp });
}
