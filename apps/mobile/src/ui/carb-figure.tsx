import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Text } from './text';
import { font, type Tone } from './theme';

const SIZES = { small: 17, row: 24, medium: 32, large: 40, total: 52, readout: 64 } as const;

interface Props {
  /** A dash stands for undefined (loading) and for null (nothing logged): neither is 0. */
  grams: number | null | undefined;
  size?: keyof typeof SIZES;
  tone?: Tone;
  /** Puts a tilde before the figure. */
  approximate?: boolean;
  testID?: string;
}

const styles = StyleSheet.create({
  figure: { fontFamily: font.heavy, fontVariant: ['tabular-nums'], flexShrink: 0 },
});

/** Grams of carbohydrate: "90.0 g", with the unit set smaller. */
export const CarbFigure = memo(function CarbFigure({
  grams,
  size = 'row',
  tone = 'text',
  approximate,
  testID,
}: Props): ReactNode {
  const format = useFormat();
  const t = useStrings(commonStrings);
  const fontSize = SIZES[size];
  const figure = { fontSize, lineHeight: Math.round(fontSize * 1.15), letterSpacing: fontSize * -0.025 };
  const unit = { fontSize: Math.max(14, fontSize * 0.45), lineHeight: undefined, letterSpacing: 0 };
  // Any smaller, it would pass for a minus sign.
  const tilde = {
    ...unit,
    fontFamily: font.heavy,
    fontSize: Math.max(Math.min(fontSize, SIZES.row), fontSize * 0.7),
  };
  // The big sizes are already larger than the largest text, and must stay on one line.
  const maxScale = fontSize > SIZES.row ? 1.15 : 1.6;
  return (
    <Text
      testID={testID}
      tone={typeof grams === 'number' ? tone : 'muted'}
      style={[styles.figure, figure]}
      maxFontSizeMultiplier={maxScale}
      accessibilityHint={grams === undefined ? t.loading : undefined}
    >
      {approximate && typeof grams === 'number' && (
        <Text tone={tone} style={tilde} maxFontSizeMultiplier={maxScale}>
          ~
        </Text>
      )}
      {typeof grams === 'number' ? format.carbFigure(grams) : '–'}
      <Text
        variant="strong"
        tone={tone === 'text' ? 'muted' : tone}
        style={unit}
        maxFontSizeMultiplier={maxScale}
      >
        {'\u00a0g'}
      </Text>
    </Text>
  );
});
