import type { PressableProps } from 'react-native';

/** What a radio or a tab needs to work by keyboard. Phones move the focus and press by themselves. */
export function choiceKeys(_control: PressableProps): object {
  return {};
}
