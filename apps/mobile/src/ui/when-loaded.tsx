import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { space } from './theme';
import { useTheme } from './use-theme';

export function Loading(): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <ActivityIndicator
      aria-label={t.loading}
      color={useTheme().accent}
      style={{ flexGrow: 1, padding: space.xl }}
    />
  );
}

export function LoadFailed({ retry }: { retry: () => unknown }): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <EmptyState glyph={CircleAlert} title={t.readFailed} message={t.readFailedHelp}>
      <Button label={t.retry} onPress={() => void retry()} />
    </EmptyState>
  );
}

/** Draws a query's loading and failed states. After a failed refresh, old figures are not shown. */
export function WhenLoaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.isError) return <LoadFailed retry={query.refetch} />;
  return query.isPending ? <Loading /> : children(query.data);
}
