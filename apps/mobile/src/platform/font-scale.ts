import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** The device's text size, where 1 is the usual one. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone enlarges text by itself, as far as `maxFontSizeMultiplier`. */
export function enlarged(style: StyleProp<TextStyle>, _scale: number): StyleProp<TextStyle> {
  return style;
}
