import { isUnsettled } from '@carb-diary/core/counting/recipe';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { KeepInSight } from '@/platform/keyboard';
import { IconButton } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list';
import { SwipeToDelete } from '@/ui/swipe-to-delete';
import { Text } from '@/ui/text';
import { RemovableItem } from '../removable-item';
import { useRowTiles } from '../use-row-tiles';
import type { LineEntry } from './line-entries';
import { lineStrings } from './strings';
import type { Line } from './use-line';

interface Props {
  entry: LineEntry;
  line: Line;
  /** It is being typed, so the list scrolls to it. */
  inSight?: boolean;
}

const styles = StyleSheet.create({ whole: { position: 'absolute', inset: 0, pointerEvents: 'none' } });

/** A part of the line among the items: counted, proposed, or still to settle. */
export function TypedRow({ entry, line, inSight }: Props): ReactNode {
  const { part, item, problem } = entry;
  const t = useStrings(lineStrings);
  const hasTile = useRowTiles();
  const food = part.status === 'food' ? part.food : part.status === 'unsettled' ? part.proposal?.food : null;
  const open = (): void => {
    Keyboard.dismiss();
    line.open(part);
  };
  const remove = (): void => line.remove(part);
  return (
    <View>
      {item ? (
        <RemovableItem
          onRemove={remove}
          item={item}
          fibreInCarbs={line.counting.fibreInCarbs}
          unsettled={isUnsettled(food)}
          proposal={problem && (problem === 'noAmount' ? t.proposed : t.proposedFor(part.text))}
          onPress={open}
        />
      ) : (
        <SwipeToDelete onDelete={remove}>
          <ListRow
            testID="unsettled"
            leading={hasTile && <IconTile glyph={CircleQuestionMark} tone="caution" />}
            title={t.quoted(part.text)}
            accessory={<IconButton label={t.remove(part.text)} glyph={X} onPress={remove} />}
            onPress={open}
          >
            <Text variant="small" tone="caution">
              {problem && t.reasons[problem]}
            </Text>
          </ListRow>
        </SwipeToDelete>
      )}
      {inSight && <KeepInSight style={styles.whole} />}
    </View>
  );
}
