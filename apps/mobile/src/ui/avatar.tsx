import type { Person } from '@carb-diary/core/records/person';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { font, radius, themeOf } from './theme';
import { useTheme } from './use-theme';

/** A person's colour dot, with their initial so that colour is not the only sign. */
export function Avatar({
  person,
  size = 40,
}: {
  person: Pick<Person, 'name' | 'color'>;
  size?: number;
}): ReactNode {
  const backgroundColor = themeOf(useTheme().scheme, person.color).accent;
  const [initial = ''] = person.name;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        tone="onAccent"
        maxFontSizeMultiplier={1}
        style={{ fontFamily: font.heavy, fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
