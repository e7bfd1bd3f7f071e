import type { SearchResult } from '@carb-diary/foods/lookup/product';
import { createProductSearch } from '@carb-diary/foods/lookup/product-search';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLanguage } from '@/i18n/language';
import { LOOKUP_SETTINGS, useAskService } from '../scanner/ask-service';

const searchDirectly = createProductSearch(LOOKUP_SETTINGS);

/** Asks once for each text. Only the user repeats a search, since the service allows ten a minute. */
export function useProductSearch(text: string): UseQueryResult<SearchResult> {
  const language = useLanguage();
  const ask = useAskService();
  return useQuery({
    queryKey: ['product-search', text, language],
    queryFn: (): Promise<SearchResult> =>
      ask({ path: '/api/lookup/search', body: { text, language } }, () => searchDirectly(text, language)),
    enabled: text !== '',
    staleTime: ({ state }) => (state.data?.failure ? 0 : Infinity),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}
