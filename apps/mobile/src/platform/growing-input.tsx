import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** A field as tall as its text, up to its `maxHeight`. Given `onSubmitEditing`, Return submits it. */
export function GrowingInput(props: TextInputProps): ReactNode {
  return (
    <TextInput multiline submitBehavior={props.onSubmitEditing ? 'blurAndSubmit' : 'newline'} {...props} />
  );
}
