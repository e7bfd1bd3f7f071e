import { apiErrorCode } from '@carb-diary/core/api/api-errors';
import type { ApiTransport } from '@carb-diary/core/api/api-transport';
import { barcodeKey, hasValidCheckDigit } from '@carb-diary/core/records/barcode';
import { createLookup } from '@carb-diary/foods/lookup/lookup';
import type { Lookup, LookupResult } from '@carb-diary/foods/lookup/product';
import { useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useLanguage } from '@/i18n/language';
import { isOnline } from '@/platform/network';
import { useApi, useSession } from '@/state/session/use-session';

/** Makers change their recipes, so an older answer is used only when no new one can be had. */
const FRESH_FOR_MS = 7 * 86_400_000;
const KEPT_FOR_MS = 21 * 86_400_000;

const inBrowser = Platform.OS === 'web';
const askServices = createLookup({ inBrowser, contact: process.env.EXPO_PUBLIC_CONTACT });

function askApi(api: ApiTransport): Lookup {
  return async (barcode, language) => {
    const reply = await api({ method: 'POST', path: '/api/lookup', body: { barcode, language } }).catch(
      () => null,
    );
    if (!reply) return { failure: 'unreachable' };
    if (reply.status === 200 && typeof reply.body === 'object' && reply.body)
      return reply.body as LookupResult;
    return { failure: apiErrorCode(reply.body) === 'rate-limited' ? 'rateLimited' : 'badReply' };
  };
}

/** Thrown so that the cache keeps only a whole answer. */
class Unfinished extends Error {
  constructor(readonly result: LookupResult) {
    super('The lookup is worth repeating');
  }
}

/** Looks a barcode up, through the cache. It never rejects: a failure comes with its reason. */
export function useLookup(): (barcode: string) => Promise<LookupResult> {
  const client = useQueryClient();
  const language = useLanguage();
  const api = useApi();
  const { account } = useSession();
  const ask = inBrowser && account ? askApi(api) : askServices;

  return async (barcode) => {
    if (!hasValidCheckDigit(barcode)) return { failure: 'notFound' };
    const queryKey = ['lookup', barcodeKey(barcode), language];
    const queryFn = async (): Promise<LookupResult> => {
      const result: LookupResult = isOnline() ? await ask(barcode, language) : { failure: 'unreachable' };
      if (!result.product || result.product.cautions.includes('nutrientsUnavailable'))
        throw new Unfinished(result);
      return result;
    };
    try {
      return await client.fetchQuery({
        queryKey,
        queryFn,
        staleTime: FRESH_FOR_MS,
        gcTime: KEPT_FOR_MS,
        meta: { persist: true },
      });
    } catch (error) {
      const failed: LookupResult = error instanceof Unfinished ? error.result : { failure: 'badReply' };
      return client.getQueryData<LookupResult>(queryKey) ?? failed;
    }
  };
}
