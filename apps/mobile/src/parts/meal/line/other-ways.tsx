import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { lineStrings } from './strings';

const WAYS = [
  ['search', Search],
  ['scan', ScanBarcode],
  ['create', Plus],
  ['knownCarbs', Hash],
] as const;

export type Way = (typeof WAYS)[number][0];

const styles = StyleSheet.create({ way: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });

/** The ways to count a part that the line could not, less the one that is being tried. */
export function OtherWays({ except, onChoose }: { except?: Way; onChoose: (way: Way) => void }): ReactNode {
  const t = useStrings(lineStrings);
  return (
    <Row wrap>
      {WAYS.filter(([way]) => way !== except).map(([way, glyph]) => (
        <Button
          key={way}
          compact
          kind="secondary"
          glyph={glyph}
          label={t[way]}
          style={styles.way}
          onPress={() => onChoose(way)}
        />
      ))}
    </Row>
  );
}
