import type { Person } from '@carb-diary/core/records/person';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { lineStrings } from '@/parts/meal/line/strings';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTheme } from '@/ui/use-theme';
import { builderStrings } from './strings';

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexGrow: 1,
    maxWidth: 148,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.group,
  },
  deaf: { pointerEvents: 'none' },
  name: { maxWidth: 96 },
});

/** Says whose meal it saves: logging for the wrong child is a dosing error. */
export function SaveButton(props: { person: Person; disabled: boolean; onPress: () => void }): ReactNode {
  const { person, disabled, onPress } = props;
  // It takes no tap between a keystroke and its reading, which is too short a time to look disabled.
  const dimmed = useDeferredValue(disabled);
  const t = useStrings(builderStrings);
  const { accent } = useTheme();
  const text = { tone: 'onAccent', numberOfLines: 1 } as const;
  return (
    <Touchable
      disabled={dimmed}
      style={[styles.button, disabled && styles.deaf, { backgroundColor: accent }]}
      onPress={() => disabled || onPress()}
    >
      <Text variant="strong" {...text}>
        {t.save}
      </Text>
      <Text variant="caption" {...text} style={styles.name}>
        {person.name}
      </Text>
    </Touchable>
  );
}

/** Stands in the place of Save for as long as there are proposals, in their colour. */
export function LooksRightButton({ onPress }: { onPress: () => void }): ReactNode {
  const t = useStrings(lineStrings);
  const { amber } = useTheme();
  return (
    <Touchable style={[styles.button, { backgroundColor: amber }]} onPress={onPress}>
      <Text variant="strong" tone="onAmber" numberOfLines={1}>
        {t.looksRight}
      </Text>
    </Touchable>
  );
}
