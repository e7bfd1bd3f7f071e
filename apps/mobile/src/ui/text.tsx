import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { enlarged } from '@/platform/font-scale';
import { LARGEST_TEXT, useRoom } from './room';
import { font, type Tone } from './theme';
import { useTheme } from './use-theme';

const textStyles = StyleSheet.create({
  title: { fontFamily: font.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: font.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: font.regular, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: font.strong, fontSize: 17, lineHeight: 23 },
  small: { fontFamily: font.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: font.strong, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
});

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  center?: boolean;
}

const base = StyleSheet.create({ text: { flexShrink: 1 }, center: { textAlign: 'center' } });

export function Text({
  variant = 'body',
  tone = 'text',
  center,
  style,
  // Titles grow less than the text under them, as the systems' own do.
  maxFontSizeMultiplier = variant === 'title' || variant === 'heading' ? 1.5 : LARGEST_TEXT,
  ...props
}: Props): ReactNode {
  const color = useTheme()[tone];
  const scale = Math.min(useRoom().scale, maxFontSizeMultiplier ?? LARGEST_TEXT);
  return (
    <NativeText
      maxFontSizeMultiplier={scale}
      aria-level={props.role === 'heading' ? 1 : undefined}
      style={enlarged([base.text, textStyles[variant], { color }, center && base.center, style], scale)}
      {...props}
    />
  );
}
