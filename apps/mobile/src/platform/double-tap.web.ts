import type { GestureResponderEvent } from 'react-native';
import { repeatsLastTap } from './repeated-taps';

// Safari's click does not say whether a finger made it.
let byFinger = false;
addEventListener('pointerdown', ({ pointerType }) => (byFinger = pointerType === 'touch'), true);

export function isRepeatedTap(event?: GestureResponderEvent): boolean {
  const click: unknown = event?.nativeEvent;
  if (!(click instanceof MouseEvent) || click.detail === 0) return false;
  // The browser counts a mouse's clicks, by the user's own double-click speed.
  return byFinger
    ? repeatsLastTap({ x: click.pageX, y: click.pageY, at: click.timeStamp })
    : click.detail > 1;
}
