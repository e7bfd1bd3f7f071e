import { LOOKUP_WORDS } from '@carb-diary/foods/lookup/lookup-words';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useCatalog } from '@/state/catalog/use-catalog';
import { foodSeed, newFoodHref, usePicking } from '@/state/navigation/to-food-form';
import { productSearchSeed } from '@/state/navigation/to-product-search';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Group, ListRow } from '@/ui/list';
import { Header, Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { Loading } from '@/ui/when-loaded';
import { FollowBarcode } from '../scanner/follow-barcode';
import { onlineStrings } from './strings';
import { useProductSearch } from './use-product-search';

/** Finds a pack by its name. The chosen one goes on exactly as if its barcode had been scanned. */
export function ProductSearchScreen(): ReactNode {
  const t = useStrings(onlineStrings);
  const words = LOOKUP_WORDS[useLanguage()];
  const pick = usePicking();
  const catalog = useCatalog();
  const seed = productSearchSeed.useGiven()?.trim() ?? '';
  const [text, setText] = useState(seed);
  const [asked, setAsked] = useState(seed);
  const [barcode, setBarcode] = useState<string | null>(null);
  const { data, isFetching, refetch } = useProductSearch(asked);

  const header = <Header title={t.title} />;
  if (barcode !== null) {
    return (
      <Screen header={header}>
        {catalog ? <FollowBarcode {...{ barcode, catalog, pick }} /> : <Loading />}
      </Screen>
    );
  }

  const search = (): void => {
    if (text.trim() !== asked) setAsked(text.trim());
    else if (data?.failure && !isFetching) void refetch();
  };
  const typeLabel = (): void => {
    foodSeed.give({ name: asked });
    router.replace(newFoodHref(pick));
  };
  const results = (): ReactNode => {
    if (asked === '') return <EmptyState glyph={Globe} title={t.field} message={t.help} />;
    if (!data || isFetching) return <Loading />;
    const instead = <Button kind="neutral" label={t.typeLabel} onPress={typeLabel} />;
    if (data.failure) {
      const advice = data.failure === 'rateLimited' ? ` ${t.limited}` : '';
      return (
        <EmptyState glyph={CloudOff} title={t.failed} message={words.failure[data.failure] + advice}>
          {instead}
        </EmptyState>
      );
    }
    if (data.products.length === 0) {
      return (
        <EmptyState glyph={SearchX} title={t.nothing} message={t.nothingHelp}>
          {instead}
        </EmptyState>
      );
    }
    return (
      <>
        <Group testID="products">
          {data.products.map((product, index) => (
            <ListRow
              key={index}
              chevron
              title={product.name}
              subtitle={[product.brand, product.quantity].filter(Boolean).join(' · ') || undefined}
              onPress={() => setBarcode(product.barcode)}
            />
          ))}
        </Group>
        <Text variant="caption" tone="muted">
          {words.credit.openfoodfacts}
        </Text>
      </>
    );
  };
  return (
    <Screen
      header={header}
      footer={<Button label={t.search} busy={isFetching} disabled={text.trim() === ''} onPress={search} />}
    >
      <SearchField
        autoFocus={seed === ''}
        label={t.field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={search}
      />
      {results()}
    </Screen>
  );
}
