// A browser makes room for its keyboard, and scrolls to the focused field, by itself.
export { View as AboveKeyboard, ScrollView as FormScrollView } from 'react-native';

export function useKeyboardShown(): boolean {
  return false;
}
