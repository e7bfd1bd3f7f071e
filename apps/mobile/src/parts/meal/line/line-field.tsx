import { LIMITS } from '@carb-diary/core/records/limits';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { enlarged } from '@/platform/font-scale';
import { GrowingInput } from '@/platform/growing-input';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { useRoom } from '@/ui/room';
import { font, radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';
import { lineStrings } from './strings';
import type { Line } from './use-line';

interface Props {
  line: Line;
  label: string;
  /** Shown in the empty field in the place of its label, where it fits. */
  example?: string;
  /** Past this it scrolls. */
  maxHeight: number;
  /** Icon buttons at its two ends. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Without it, Return starts a new line. */
  onSubmit?: () => void;
  onFocusChange?: (focused: boolean) => void;
}

const styles = StyleSheet.create({
  box: { gap: 0, alignItems: 'flex-end', borderRadius: radius.group, borderWidth: 1 },
  padded: { paddingHorizontal: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: 0,
    fontFamily: font.regular,
    fontSize: 17,
    lineHeight: 22,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

/** One field for a whole meal or list of ingredients. It grows with what is typed. */
export function LineField(props: Props): ReactNode {
  const { line, label, leading, trailing, maxHeight, onSubmit, onFocusChange } = props;
  const t = useStrings(lineStrings);
  const theme = useTheme();
  const { scale, narrow } = useRoom();
  const [focused, setFocused] = useState(false);
  const focus = (next: boolean): void => {
    setFocused(next);
    onFocusChange?.(next);
  };
  const error = line.text.length >= LIMITS.mealLine ? t.reasons.tooLong : undefined;
  const borderColor = error ? theme.danger : focused ? theme.accent : theme.border;
  const look = {
    borderColor,
    backgroundColor: theme.surface,
    boxShadow: focused ? `inset 0 0 0 1px ${borderColor}` : undefined,
  };
  return (
    <Field hideLabel label={label} error={error}>
      <Row testID="line-field" aria-busy={line.behind} style={[styles.box, !leading && styles.padded, look]}>
        {leading}
        <GrowingInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          placeholder={narrow ? label : (props.example ?? label)}
          value={line.text}
          maxLength={LIMITS.mealLine}
          autoCapitalize="none"
          autoComplete="off"
          enterKeyHint={onSubmit && 'done'}
          maxFontSizeMultiplier={scale}
          placeholderTextColor={theme.muted}
          selectionColor={theme.accent}
          keyboardAppearance={theme.scheme}
          style={enlarged([styles.input, { color: theme.text, maxHeight }], scale)}
          onChangeText={line.type}
          onSubmitEditing={onSubmit}
          onFocus={() => focus(true)}
          onBlur={() => focus(false)}
        />
        {trailing}
      </Row>
    </Field>
  );
}
