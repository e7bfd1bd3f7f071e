import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { enlarged } from '@/platform/font-scale';
import { SELECT_ON_FOCUS } from '@/platform/select-text';
import { Field, type FieldProps } from './field';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { LARGEST_TEXT, useRoom } from './room';
import { Text } from './text';
import { font, radius, space } from './theme';
import { useTheme } from './use-theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  glyph?: Glyph;
  /** Shown after the text: "g". */
  unit?: string;
  /** A button at the end of the box. */
  accessory?: ReactNode;
  /** Buttons before and after the box. The hint or error runs under all three. */
  beside?: [ReactNode, ReactNode];
  /** For the one number that a screen is about. */
  large?: boolean;
}

const styles = StyleSheet.create({
  box: { minHeight: 50, borderRadius: radius.control, borderWidth: 1, paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    fontFamily: font.regular,
    fontSize: 17,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontFamily: font.heavy, fontSize: 28, minHeight: 52, paddingVertical: space.xs },
  line: { alignItems: 'stretch' },
  between: { flex: 1 },
  unit: { flexShrink: 0, maxWidth: '50%' },
});

/** For a number, pass `inputMode="decimal"` and read the text with core's `parseTypedNumber`. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  glyph,
  unit,
  accessory,
  beside,
  large,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const theme = useTheme();
  const { done } = useStrings(commonStrings);
  const [focused, setFocused] = useState(false);
  const scale = Math.min(useRoom().scale, large ? 1.4 : LARGEST_TEXT);
  const selecting = selectTextOnFocus ? SELECT_ON_FOCUS : {};
  const borderColor = error ? theme.danger : focused ? theme.accent : theme.border;
  const box = {
    borderColor,
    backgroundColor: theme.surface,
    paddingRight: accessory ? 2 : space.md,
    boxShadow: focused ? `inset 0 0 0 1px ${borderColor}` : undefined,
  };
  const control = (
    <Row style={[styles.box, beside && styles.between, box]}>
      {glyph && <Icon glyph={glyph} size={20} tone="muted" />}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={scale}
        placeholderTextColor={theme.muted}
        selectionColor={theme.accent}
        keyboardAppearance={theme.scheme}
        // iOS's number pads have no return key: this puts one above them.
        inputAccessoryViewButtonLabel={done}
        style={enlarged([styles.input, large && styles.large, { color: theme.text }], scale)}
        selectTextOnFocus={selecting.selectTextOnFocus}
        onFocus={(event) => {
          selecting.onFocus?.(event);
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {unit ? (
        <Text tone="muted" maxFontSizeMultiplier={1.4} style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {accessory}
    </Row>
  );
  return (
    <Field {...{ label, hideLabel, hint, error, style }}>
      {beside ? (
        <Row style={styles.line}>
          {beside[0]}
          {control}
          {beside[1]}
        </Row>
      ) : (
        control
      )}
    </Field>
  );
}
