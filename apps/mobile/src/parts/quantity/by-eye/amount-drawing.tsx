import { drawAmount, type Scale } from '@carb-diary/foods/by-eye/drawing';
import type { Appearance } from '@carb-diary/foods/by-eye/looks';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/use-theme';
import { byEyeStrings } from './strings';

/** Of the window's height, so that the slider stays in sight under the drawing on a small phone. */
const HEIGHT_SHARE = 0.27;
const TALLEST = 260;

function useCaption(scale: Scale): string {
  const t = useStrings(byEyeStrings);
  const format = useFormat();
  const cm = (length: number): string => `${format.number(length, length < 10 ? 1 : 0)}\u00a0cm`;
  const plate = t.plate(cm(scale.width));
  switch (scale.of) {
    case 'plate':
      return plate;
    case 'bowl':
      return t.bowl(cm(scale.width));
    case 'glass':
      return t.glass(cm(scale.width), cm(scale.height));
    case 'wedge':
      return `${plate} · ${t.thick(cm(scale.thickness))}`;
    case 'slices':
      return `${plate} · ${t.slices(scale.count, cm(scale.thickness))}`;
    case 'baton':
      return `${plate} · ${t.long(cm(scale.length))}`;
  }
}

interface Props {
  appearance: Appearance;
  amount: number;
}

export const AmountDrawing = memo(function AmountDrawing({ appearance, amount }: Props): ReactNode {
  const { viewBox, shapes, scale } = drawAmount(appearance, amount, useTheme().scheme);
  const height = Math.min(TALLEST, useWindowDimensions().height * HEIGHT_SHARE);
  const caption = useCaption(scale);
  return (
    <View testID="amount-drawing">
      <View aria-hidden>
        <Svg width="100%" height={height} viewBox={viewBox}>
          {shapes.map(({ d, fill = 'none', stroke, width, opacity, down, squareEnds }, at) => (
            <Path
              key={at}
              d={d}
              fill={fill}
              stroke={stroke}
              strokeWidth={width}
              strokeLinecap={squareEnds ? 'butt' : 'round'}
              strokeLinejoin="round"
              fillOpacity={opacity}
              strokeOpacity={opacity}
              transform={down ? `translate(0 ${down.toFixed(2)})` : undefined}
            />
          ))}
        </Svg>
      </View>
      <Text variant="small" maxFontSizeMultiplier={1.3} style={{ textAlign: 'center' }}>
        {caption}
      </Text>
    </View>
  );
});
