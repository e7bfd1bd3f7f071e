import type { Catalog } from '@carb-diary/foods/catalog';
import type { LookupResult } from '@carb-diary/foods/lookup/product';
import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { ADD_TO, foodSeed, newFoodHref, type Picking } from '@/state/navigation/to-food-form';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useTheme } from '@/ui/use-theme';
import { Loading } from '@/ui/when-loaded';
import { scannerStrings } from './strings';
import { useLookup } from './use-lookup';

/** Leads on from a barcode, once: to its food, or to the form with what the lookup finds. */
export function FollowBarcode({
  barcode,
  catalog,
  pick,
}: {
  barcode: string;
  catalog: Catalog;
  pick: Picking;
}): ReactNode {
  const t = useStrings(scannerStrings);
  const { accent } = useTheme();
  const lookUp = useLookup();
  const [food] = useState(() => catalog.byBarcode(barcode));

  const openForm = (lookup?: LookupResult): void => {
    foodSeed.give({ barcode, lookup });
    router.replace(newFoodHref(pick));
  };
  const follow = useEffectEvent((stillHere: () => boolean) => {
    if (!food) void lookUp(barcode).then((result) => stillHere() && openForm(result));
    else if (pick) ADD_TO[pick](food);
    else router.replace(`/food/${food.id}`);
  });
  const [skipped, setSkipped] = useState(false);
  useEffect(() => {
    if (skipped) return;
    let here = true;
    follow(() => here);
    return () => {
      here = false;
    };
  }, [skipped]);

  if (food) return <Loading />;
  const skip = (): void => {
    setSkipped(true);
    openForm();
  };
  return (
    <EmptyState glyph={ScanBarcode} title={t.lookingUp} message={barcode}>
      <ActivityIndicator aria-hidden color={accent} />
      <Button kind="neutral" label={t.skipLookup} disabled={skipped} onPress={skip} />
    </EmptyState>
  );
}
