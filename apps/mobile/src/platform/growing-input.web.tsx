import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

/** A browser's text area does not grow by itself. */
export function GrowingInput(props: TextInputProps): ReactNode {
  const input = useRef<TextInput>(null);
  const { width } = useWindowDimensions();
  const { value } = props;
  const fontSize = StyleSheet.flatten(props.style)?.fontSize;
  useLayoutEffect(() => {
    const area = input.current as unknown as HTMLTextAreaElement;
    area.style.height = '';
    // On a covered screen it measures nothing.
    if (area.scrollHeight > 0) area.style.height = `${area.scrollHeight}px`;
  }, [value, width, fontSize]);
  // These two are react-native-web's own.
  const web = { rows: 1, blurOnSubmit: props.onSubmitEditing !== undefined };
  return <TextInput ref={input} multiline {...web} {...props} />;
}
