import { isRepeatedTap } from '@/platform/double-tap';

const tap = (pageX, timestamp) => isRepeatedTap({ nativeEvent: { pageX, pageY: 300, timestamp } });

test('quick taps in one place count once, until the finger pauses or moves', () => {
  expect([tap(100, 0), tap(104, 200), tap(98, 600)]).toEqual([false, true, true]);
  expect([tap(100, 1200), tap(200, 1300)]).toEqual([false, false]);
});

test('presses by a screen reader all count', () => {
  expect([isRepeatedTap(), isRepeatedTap()]).toEqual([false, false]);
});
