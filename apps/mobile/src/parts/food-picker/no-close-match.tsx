import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { createFood, type Picking } from '@/state/navigation/to-food-form';
import { searchProducts } from '@/state/navigation/to-product-search';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { searchStrings } from './strings';

interface Props {
  name: string;
  pick: Picking;
}

/** The ways to a food that no table has, with its name filled in. */
export function OtherWays({ name, pick }: Props): ReactNode {
  const t = useStrings(searchStrings);
  return (
    <Row wrap>
      <Button
        compact
        kind="secondary"
        glyph={Plus}
        label={t.create(name)}
        style={{ flexShrink: 1 }}
        onPress={() => createFood({ name, pick })}
      />
      <Button
        compact
        kind="secondary"
        glyph={Globe}
        label={t.online}
        style={{ flexShrink: 1 }}
        onPress={() => searchProducts({ text: name, pick })}
      />
    </Row>
  );
}

/** Stands above the results that lack a word, or that needed a doubtful change of spelling. */
export function LooseHeading(props: Props): ReactNode {
  const t = useStrings(searchStrings);
  return (
    <Column gap="sm" style={{ padding: space.md }}>
      <Text variant="strong" tone="caution" role="heading" aria-level={2}>
        {t.notQuite}
      </Text>
      <OtherWays {...props} />
    </Column>
  );
}
