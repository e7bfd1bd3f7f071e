import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { scanFood, createFood, type Picking } from '@/state/navigation/to-food-form';
import { searchProducts } from '@/state/navigation/to-product-search';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { searchStrings } from './strings';
import { typedSearch, useResultsOnly } from './typed-search';

/** The ways to a food that search does not have. */
export function SearchFooter({ pick }: { pick: Picking }): ReactNode {
  const t = useStrings(searchStrings);
  if (useResultsOnly()) return null;
  return (
    <Row style={{ alignItems: 'stretch' }}>
      <Button
        compact
        kind="secondary"
        glyph={ScanBarcode}
        label={t.scan}
        style={{ flexGrow: 1 }}
        onPress={() => scanFood({ pick })}
      />
      <Button
        compact
        kind="secondary"
        glyph={Plus}
        label={t.newFood}
        style={{ flexGrow: 1, flexShrink: 1 }}
        onPress={() => createFood({ pick })}
      />
      <IconButton
        label={t.searchOnline}
        glyph={Globe}
        onPress={() => searchProducts({ text: typedSearch(), pick })}
      />
    </Row>
  );
}
