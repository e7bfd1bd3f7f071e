import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile, type Glyph } from './icon';
import { Column } from './layout';
import { useCramped, useRoom } from './room';
import { Text } from './text';
import { space } from './theme';

interface Props {
  glyph: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  /** It is the whole screen, so its title is the screen's. */
  alone?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  narrow: { paddingHorizontal: 0 },
  cramped: { gap: space.sm, paddingVertical: space.xs },
  words: { maxWidth: 320 },
});

export function EmptyState({ glyph, title, message, alone, children }: Props): ReactNode {
  const { narrow } = useRoom();
  const cramped = useCramped();
  return (
    <Column gap="lg" style={[styles.state, narrow && styles.narrow, cramped && styles.cramped]}>
      {!cramped && <IconTile glyph={glyph} size={72} />}
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" role="heading" aria-level={alone ? 1 : 2} center>
          {title}
        </Text>
        {message ? (
          <Text variant="small" tone="muted" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}
