import type { Person } from '@carb-diary/core/records/person';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTheme } from '@/ui/use-theme';
import { builderStrings } from './strings';

interface Props {
  person: Person;
  /** Undefined while there is nothing that can be saved. */
  total: number | undefined;
  onPress: () => void;
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.group,
  },
  whose: { gap: 0, maxWidth: '100%' },
  total: { flexShrink: 0 },
});

/** Says whose meal it saves and how much, since the keyboard may hide the rest of the screen. */
export function SaveButton({ person, total, onPress }: Props): ReactNode {
  const t = useStrings(builderStrings);
  const format = useFormat();
  const { accent } = useTheme();
  return (
    <Touchable
      disabled={total === undefined}
      style={[styles.button, { backgroundColor: accent }]}
      onPress={onPress}
    >
      <Text variant="strong" tone="onAccent" center>
        {t.save}
      </Text>
      <Row style={styles.whose}>
        <Text variant="caption" tone="onAccent" numberOfLines={1}>
          {person.name}
        </Text>
        {total !== undefined && (
          <Text variant="caption" tone="onAccent" style={styles.total}>
            {`\u00a0· ${format.carbs(total)}`}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
