import type { TextInput, TextInputProps } from 'react-native';

/** Gives a field the keyboard, with its text selected for typing over. */
export function focusAndSelect(input: TextInput, length: number): void {
  input.focus();
  input.setSelection(0, length);
}

export function focusAtEnd(input: TextInput, length: number): void {
  input.focus();
  input.setSelection(length, length);
}

export const SELECT_ON_FOCUS: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: true,
};
