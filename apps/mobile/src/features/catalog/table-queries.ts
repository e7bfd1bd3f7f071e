import { openTables, type Tables } from '@carb-diary/foods/tables/tables';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLanguage } from '@/i18n/language';

export function useTables(): UseQueryResult<Tables> {
  const language = useLanguage();
  return useQuery({
    queryKey: ['tables', language],
    queryFn: async () => {
      const { bundledTables } = await import('@carb-diary/foods/bundled');
      return openTables(bundledTables, [], language);
    },
    // On the web they are a file of their own, which a weak connection can fail to bring.
    retry: true,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
