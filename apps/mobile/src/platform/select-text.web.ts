import type { FocusEvent, TextInput } from 'react-native';

export function focusAndSelect(input: TextInput, _length: number): void {
  input.focus();
  (input as unknown as HTMLInputElement).select();
}

export function focusAtEnd(input: TextInput, length: number): void {
  input.focus();
  (input as unknown as HTMLInputElement).setSelectionRange(length, length);
}

/** `selectTextOnFocus` selects on a timer, which can fire after the first key and turn 125 into 25. */
export const SELECT_ON_FOCUS = {
  onFocus: ({ target }: FocusEvent): void => (target as unknown as HTMLInputElement).select(),
};
