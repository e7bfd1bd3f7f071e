import { nearestSize, sizesOf } from '@carb-diary/foods/by-eye/geometry';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { AmountDrawing } from './amount-drawing';
import type { ByEyeProps } from './by-eye-fields';
import { byEyeStrings } from './strings';

/** The amount drawn to scale, and a slider that sets it. */
export function SizePicker({ food, appearance, form }: ByEyeProps): ReactNode {
  const t = useStrings(byEyeStrings);
  const format = useFormat();
  const sizes = sizesOf(appearance);
  const [place, setPlace] = useState(() => {
    const start = form.item?.served ?? food.portions[0]?.size;
    return start === undefined ? Math.floor(sizes.length / 2) : nearestSize(sizes, start);
  });
  const size = sizes[place] ?? 0;

  // The figure above must be that of the drawing, from the first frame.
  const count = useEffectEvent(() =>
    form.setQuantity({ measure: { kind: 'portion', label: t.measure, size, estimate: true }, count: 1 }),
  );
  useLayoutEffect(() => count(), [size]);

  const stepper = (direction: 1 | -1): ReactNode => (
    <IconButton
      repeatable
      kind="neutral"
      label={direction === 1 ? t.larger : t.smaller}
      glyph={direction === 1 ? Plus : Minus}
      onPress={() => setPlace((from) => Math.min(sizes.length - 1, Math.max(0, from + direction)))}
    />
  );
  return (
    <Column style={{ gap: space.sm }}>
      <AmountDrawing appearance={appearance} amount={size} />
      <Row>
        {stepper(-1)}
        <Slider
          label={t.slider}
          stops={sizes.map((one) => `~${format.amount(one, food.nutrition.unit)}`)}
          value={place}
          onChange={setPlace}
        />
        {stepper(1)}
      </Row>
      <Text variant="caption" tone="muted" style={{ textAlign: 'center' }}>
        {t.help}
      </Text>
    </Column>
  );
}
