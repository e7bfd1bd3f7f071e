import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CarbFigure } from './carb-figure';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, space } from './theme';
import { useTheme } from './use-theme';

interface Props {
  /** Undefined while loading; null when there is nothing to count, which is not a zero. */
  grams: number | null | undefined;
  /** Smaller, when another figure on the screen matters more. */
  size?: 'row' | 'readout';
  /** Beside the figure: what it is a total of. */
  captions: (string | null | false)[];
  /** Above the figure. */
  header?: ReactNode;
  children?: ReactNode;
  testID: string;
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, paddingHorizontal: 20, paddingBottom: space.lg, paddingTop: space.xs },
  figure: { justifyContent: 'space-between', rowGap: 0 },
  captions: { textAlign: 'right', marginLeft: 'auto' },
});

/** The one big number of a screen, on a wash of the person's colour. */
export function Readout({ grams, size = 'readout', captions, header, children, testID }: Props): ReactNode {
  const { accentWash } = useTheme();
  return (
    <Column style={[styles.panel, { backgroundColor: accentWash }, !header && { paddingTop: space.md }]}>
      {header}
      <Row wrap aria-live="polite" style={styles.figure}>
        <CarbFigure testID={testID} grams={grams} size={size} tone="accent" />
        <Text variant="small" tone="muted" style={styles.captions}>
          {captions.filter(Boolean).join('\n')}
        </Text>
      </Row>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}
