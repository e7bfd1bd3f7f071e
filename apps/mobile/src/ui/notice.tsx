import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OnWash } from './button';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { useRoom } from './room';
import { Text } from './text';
import { radius, space } from './theme';
import { useTheme } from './use-theme';

const KINDS = {
  info: { fill: 'accentWash', tone: 'accent', glyph: Info },
  caution: { fill: 'cautionWash', tone: 'caution', glyph: TriangleAlert },
  error: { fill: 'dangerWash', tone: 'danger', glyph: CircleAlert },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  title?: string;
  message: string;
  /** Over a keyboard, where every line counts. */
  dense?: boolean;
  /** Compact buttons. */
  children?: ReactNode;
  testID?: string;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.group },
  dense: { gap: space.xs, padding: space.sm, paddingTop: space.xs },
  // Under the words, past the icon.
  actions: { paddingLeft: 20 + space.sm },
  words: { alignItems: 'flex-start' },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
});

/** Something to know or to settle, in the flow of a screen. */
export function Notice({ kind = 'info', glyph, title, message, dense, children, testID }: Props): ReactNode {
  const theme = useTheme();
  const look = KINDS[kind];
  const { narrow } = useRoom();
  return (
    <Column
      gap="sm"
      testID={testID}
      style={[styles.notice, dense && styles.dense, { backgroundColor: theme[look.fill] }]}
    >
      <Row style={narrow ? styles.stacked : styles.words} role={kind === 'info' ? 'status' : 'alert'}>
        {!dense && <Icon glyph={glyph ?? look.glyph} size={20} tone={look.tone} />}
        <Column grow={!narrow} gap={dense ? undefined : 'xs'}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant={dense ? 'caption' : 'small'}>{message}</Text>
        </Column>
      </Row>
      {children ? (
        <Row wrap style={!narrow && !dense && styles.actions}>
          <OnWash value>{children}</OnWash>
        </Row>
      ) : null}
    </Column>
  );
}
