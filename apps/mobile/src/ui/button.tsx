import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { useRoom } from './room';
import { Text } from './text';
import { radius, space, type Theme, type Tone } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useTheme } from './use-theme';

const KINDS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'accentWash', tone: 'accent' },
  neutral: { fill: 'sunken', tone: 'text' },
  danger: { fill: 'dangerWash', tone: 'danger' },
  plain: { fill: null, tone: 'accent' },
} as const satisfies Record<string, { fill: keyof Theme | null; tone: Tone }>;

/** True inside a tinted panel, where a tinted button would not stand out. */
export const OnWash = createContext(false);

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  compact?: boolean;
  /** Shows a spinner and takes no more taps. */
  busy?: boolean;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  full: { minHeight: 52, borderRadius: radius.group },
  compact: { paddingHorizontal: space.md },
  icon: { alignItems: 'center', borderRadius: radius.control },
});

export function Button({
  label,
  kind = 'primary',
  glyph,
  compact,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const theme = useTheme();
  const { fill, tone } = KINDS[kind];
  const { narrow } = useRoom();
  const onWash = use(OnWash);
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact ? styles.compact : styles.full,
        narrow && styles.compact,
        fill && { backgroundColor: theme[onWash && kind !== 'primary' ? 'ground' : fill] },
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[tone]} />
      ) : (
        glyph && !narrow && <Icon glyph={glyph} size={20} tone={tone} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} center>
        {label}
      </Text>
    </Touchable>
  );
}

/** An icon alone, whose label is for screen readers. With no `kind` it has no fill. */
export function IconButton({
  label,
  glyph,
  kind,
  style,
  ...props
}: Omit<Props, 'compact' | 'busy'> & { glyph: Glyph }): ReactNode {
  const theme = useTheme();
  const { fill, tone } = kind ? KINDS[kind] : ({ fill: null, tone: 'text' } as const);
  return (
    <Touchable
      aria-label={label}
      style={[styles.icon, fill && { backgroundColor: theme[fill] }, style]}
      {...props}
    >
      <Icon glyph={glyph} tone={tone} />
    </Touchable>
  );
}
