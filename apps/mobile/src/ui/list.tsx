import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, type Glyph } from './icon';
import { Column, Row } from './layout';
import { useRoom } from './room';
import { Text } from './text';
import { radius, space } from './theme';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

/** With large text, a row's figure goes under its words when they would get less width than this. */
const WORDS_WIDTH = 110;
/** On a narrow screen, a title that shares its row with a button breaks long words if it grows further. */
const TITLE_BESIDE_BUTTON = 1.6;

const styles = StyleSheet.create({
  group: { borderRadius: radius.group, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: 1, marginLeft: space.md },
  row: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    // For the keyboard's focus ring, which the group's corners would cut.
    borderRadius: radius.group,
  },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: 1 },
  stacked: { justifyContent: 'flex-end', rowGap: 0 },
  accessory: { paddingRight: space.xs },
});

export const Divider = memo(function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useTheme().line }]} />;
});

/** Rows on one surface, with a hairline between them. */
export function Group({ children, testID }: { children: ReactNode; testID?: string }): ReactNode {
  return (
    <View testID={testID} style={[styles.group, { backgroundColor: useTheme().surface }]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** Free content on a surface. */
export function Card({ children, testID }: { children: ReactNode; testID?: string }): ReactNode {
  return (
    <View testID={testID} style={[styles.group, styles.padded, { backgroundColor: useTheme().surface }]}>
      {children}
    </View>
  );
}

export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" tone="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  glyph?: Glyph;
  /** An SVG that the glyph's tile shows instead. */
  picture?: string;
  /** Instead of a glyph: an avatar, say. */
  leading?: ReactNode;
  /** A figure or a value, inside the tappable area. */
  trailing?: ReactNode;
  /** A button of its own, beside the tappable area: buttons cannot nest. */
  accessory?: ReactNode;
  /** Marks and badges, under the subtitle. */
  children?: ReactNode;
  /** It leads to another screen. */
  chevron?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, glyph, danger, onPress } = props;
  const { narrow, scale } = useRoom();
  const main = (
    <>
      <Column style={[styles.words, { flexBasis: narrow ? WORDS_WIDTH * scale : 0 }]}>
        <Text
          variant="strong"
          tone={danger ? 'danger' : 'text'}
          maxFontSizeMultiplier={narrow && props.accessory ? TITLE_BESIDE_BUTTON : undefined}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {props.children}
      </Column>
      {props.trailing}
    </>
  );
  const content = (
    <>
      {glyph
        ? !narrow && <IconTile glyph={glyph} picture={props.picture} tone={danger ? 'danger' : 'accent'} />
        : props.leading}
      {narrow ? (
        <Row grow wrap style={styles.stacked}>
          {main}
        </Row>
      ) : (
        main
      )}
      {props.chevron && !narrow && <Icon glyph={ChevronRight} size={20} tone="muted" />}
    </>
  );
  return (
    <Row testID={props.testID} style={[{ gap: 0 }, props.accessory ? styles.accessory : null]}>
      {onPress ? (
        <Touchable style={styles.row} disabled={props.disabled} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {props.accessory}
    </Row>
  );
}
