import { PERSON_COLORS, type PersonColor } from '@carb-diary/core/records/person';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { radius, themeOf } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTheme } from '@/ui/use-theme';
import { personStrings } from './strings';

export function ColorChoice({
  value,
  onChange,
}: {
  value: PersonColor;
  onChange: (color: PersonColor) => void;
}): ReactNode {
  const t = useStrings(personStrings);
  const { scheme } = useTheme();
  return (
    <Field label={t.color}>
      <Row
        role="radiogroup"
        aria-label={t.color}
        gap="xs"
        wrap
        style={{ justifyContent: 'space-between', maxWidth: 360 }}
      >
        {PERSON_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t.colors[color]}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={{
              alignItems: 'center',
              borderRadius: radius.round,
              backgroundColor: themeOf(scheme, color).accent,
            }}
          >
            {color === value && <Icon glyph={Check} tone="onAccent" />}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}
