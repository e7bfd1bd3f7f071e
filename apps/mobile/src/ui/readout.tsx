import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CarbFigure } from './carb-figure';
import { Column, Row } from './layout';
import { useRoom } from './room';
import { Text } from './text';
import { radius, space } from './theme';
import { useTheme } from './use-theme';

interface Props {
  /** Undefined while loading; null when there is nothing to count, which is not a zero. */
  grams: number | null | undefined;
  /** Smaller, when another figure on the screen matters more. */
  size?: 'row' | 'readout';
  /** Some of what it counts is still a proposal. */
  approximate?: boolean;
  /** Beside the figure: what it is a total of. */
  captions: (string | null | false)[];
  /** Above the figure. */
  header?: ReactNode;
  children?: ReactNode;
  testID: string;
}

/** The captions go under the figure when fewer of their letters than this fit beside it. */
const CAPTION_LETTERS = 15;
const LETTER_WIDTH = 7;

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, paddingHorizontal: 20, paddingBottom: space.lg, paddingTop: space.xs },
  figure: { rowGap: 0 },
  beside: { flexGrow: 1, textAlign: 'right' },
  below: { flexGrow: 1, paddingBottom: space.sm },
});

/** The one big number of a screen, on a wash of the person's colour. */
export function Readout({
  grams,
  size = 'readout',
  approximate,
  captions,
  header,
  children,
  testID,
}: Props): ReactNode {
  const { accentWash } = useTheme();
  const { scale } = useRoom();
  const [below, setBelow] = useState(false);
  const lines = captions.filter((caption) => typeof caption === 'string');
  const letters = Math.min(CAPTION_LETTERS, Math.max(...lines.map(({ length }) => length)));
  return (
    <Column style={[styles.panel, { backgroundColor: accentWash }, !header && { paddingTop: space.md }]}>
      {header}
      <Row wrap aria-live="polite" aria-atomic style={styles.figure}>
        <CarbFigure
          testID={testID}
          grams={grams}
          size={size}
          approximate={approximate}
          tone={approximate ? 'caution' : 'accent'}
        />
        <Text
          variant="small"
          tone="muted"
          style={[below ? styles.below : styles.beside, { flexBasis: letters * LETTER_WIDTH * scale }]}
          onLayout={({ nativeEvent }) => setBelow(nativeEvent.layout.x === 0)}
        >
          {lines.join('\n')}
        </Text>
      </Row>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}
