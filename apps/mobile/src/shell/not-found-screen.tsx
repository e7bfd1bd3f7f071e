import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { navigationStrings } from './strings';

export function NotFoundScreen(): ReactNode {
  const t = useStrings(navigationStrings);
  return (
    <Screen footer={<Button label={t.home} onPress={() => router.replace('/')} />}>
      <EmptyState alone glyph={Compass} title={t.notFound} />
    </Screen>
  );
}
