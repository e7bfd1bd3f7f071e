import { unpaddedBarcode } from '@carb-diary/core/records/barcode';
import type { Food } from '@carb-diary/core/records/food';
import { LOOKUP_WORDS } from '@carb-diary/foods/lookup/lookup-words';
import { tableById } from '@carb-diary/foods/tables/registry';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { foodDetailStrings } from './strings';

/** Whose figures these are. Open Food Facts' licence also asks for a link. */
export function SourceCredit({ source, barcode }: Pick<Food, 'source' | 'barcode'>): ReactNode {
  const t = useStrings(foodDetailStrings);
  const language = useLanguage();
  const credits: Record<string, string> = { ...t.source, ...LOOKUP_WORDS[language].credit };
  const page = `https://world.openfoodfacts.org/${barcode ? `product/${unpaddedBarcode(barcode)}` : ''}`;
  return (
    <Column>
      <Text variant="caption" tone="muted">
        {tableById(source)?.words[language].source ?? credits[source]}
      </Text>
      {source === 'openfoodfacts' && (
        <Button
          compact
          role="link"
          kind="plain"
          glyph={ExternalLink}
          label={t.seeProduct}
          onPress={() => void Linking.openURL(page)}
          style={{ alignSelf: 'flex-start', marginLeft: -space.md }}
        />
      )}
    </Column>
  );
}
