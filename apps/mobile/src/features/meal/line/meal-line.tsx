import { LIMITS } from '@carb-diary/core/records/limits';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { ItemRow } from '@/parts/meal/item-row';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { scanFood } from '@/state/navigation/to-food-form';
import { IconButton } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Group, ListRow } from '@/ui/list';
import { Tag } from '@/ui/tag';
import { TextField } from '@/ui/text-field';
import { radius } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';
import type { LineEntry } from './line-entries';
import { PartEditor } from './part-editor';
import { lineStrings } from './strings';
import type { MealLineState } from './use-meal-line';

const styles = StyleSheet.create({
  parts: { flexGrow: 0, flexShrink: 1, borderWidth: 1, borderRadius: radius.group },
  field: { flex: 1 },
  scan: { width: 52, height: 50 },
});

/** One field for a whole meal. What it reads shows just above it, where the keyboard cannot hide it. */
export function MealLine({ handle, line }: { handle: DraftHandle; line: MealLineState }): ReactNode {
  const { draft, change } = handle;
  const t = useStrings(lineStrings);
  const theme = useTheme();
  const { height } = useWindowDimensions();
  const list = useRef<ScrollView>(null);
  const [openAt, setOpenAt] = useState<number | null>(null);
  const opened = line.entries.find(({ part }) => part.start === openAt);

  const entryRow = ({ part, item, problem }: LineEntry): ReactNode => {
    const open = (): void => {
      Keyboard.dismiss();
      setOpenAt(part.start);
    };
    if (item)
      return <ItemRow key={part.start} item={item} fibreInCarbs={draft.fibreInCarbs} onPress={open} />;
    return (
      <ListRow
        key={part.start}
        testID="unsettled"
        leading={<IconTile glyph={CircleQuestionMark} tone="caution" />}
        title={t.quoted(part.text)}
        accessory={
          <IconButton label={t.remove(part.text)} glyph={X} onPress={() => line.settle(part, null)} />
        }
        onPress={open}
      >
        <Tag tone="caution" label={t.reasons[problem]} />
      </ListRow>
    );
  };
  return (
    <>
      {line.entries.length > 0 && (
        <ScrollView
          ref={list}
          keyboardShouldPersistTaps="always"
          style={[styles.parts, { maxHeight: height * 0.4, borderColor: theme.accent }]}
          onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
        >
          <Group testID="line-parts">{line.entries.map(entryRow)}</Group>
        </ScrollView>
      )}
      <Row>
        <TextField
          hideLabel
          label={t.label}
          placeholder={t.placeholder}
          value={draft.line}
          maxLength={LIMITS.mealLine}
          error={draft.line.length >= LIMITS.mealLine ? t.reasons.tooLong : undefined}
          autoCapitalize="none"
          autoComplete="off"
          enterKeyHint="done"
          style={styles.field}
          onChangeText={(text) => change({ line: text })}
          onSubmitEditing={line.commit}
        />
        <IconButton
          kind="secondary"
          label={t.scan}
          glyph={ScanBarcode}
          style={styles.scan}
          onPress={() => scanFood({ pick: 'meal' })}
        />
      </Row>
      {opened && <PartEditor entry={opened} line={line} handle={handle} onClose={() => setOpenAt(null)} />}
    </>
  );
}
