import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { commonStrings } from '@/i18n/common-strings';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { ciqualIn, useTableExchange, useTables } from '@/state/catalog/table-queries';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ProgressCard } from './progress-card';
import { catalogStrings } from './strings';
import { useCiqualInstall } from './use-ciqual-install';

const useOffer = create<{ dismissed: boolean }>()(
  persist(() => ({ dismissed: false as boolean }), {
    name: 'ciqual-offer',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function Offer({ dismissible }: { dismissible: boolean }): ReactNode {
  const t = useStrings(catalogStrings);
  const { retry } = useStrings(commonStrings);
  const tables = useTables().data;
  const serverMayHaveIt = useTableExchange().isLoading;
  const { share, failure, download } = useCiqualInstall();
  if (!tables || ciqualIn(tables) || serverMayHaveIt) return null;
  if (share !== null) return <ProgressCard label={t.installing} share={share} />;
  return (
    <Notice
      testID="ciqual-offer"
      kind={failure ? 'caution' : 'info'}
      glyph={Download}
      title={t.offerTitle}
      message={failure ?? t.offer}
    >
      <Button compact label={failure ? retry : t.install} onPress={download} />
      {failure && (
        <Button compact kind="plain" label={t.otherWays} onPress={() => router.push('/food-tables')} />
      )}
      {dismissible && (
        <Button compact kind="plain" label={t.later} onPress={() => useOffer.setState({ dismissed: true })} />
      )}
    </Notice>
  );
}

/** Shown only to French users without the table. Where a search found nothing, it cannot be dismissed. */
export function CiqualOffer({ afterEmptySearch = false }: { afterEmptySearch?: boolean }): ReactNode {
  const language = useLanguage();
  const { dismissed } = useOffer();
  if (language !== 'fr' || (dismissed && !afterEmptySearch)) return null;
  return <Offer dismissible={!afterEmptySearch} />;
}
