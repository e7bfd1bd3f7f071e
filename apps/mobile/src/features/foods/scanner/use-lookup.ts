import { barcodeKey, hasValidCheckDigit } from '@carb-diary/core/records/barcode';
import { createLookup } from '@carb-diary/foods/lookup/lookup';
import type { LookupResult } from '@carb-diary/foods/lookup/product';
import { useQueryClient } from '@tanstack/react-query';
import { useLanguage } from '@/i18n/language';
import { LOOKUP_SETTINGS, useAskService } from './ask-service';

/** Makers change their recipes, so an older answer is used only when no new one can be had. */
const FRESH_FOR_MS = 7 * 86_400_000;
const KEPT_FOR_MS = 21 * 86_400_000;

const lookUpDirectly = createLookup(LOOKUP_SETTINGS);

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
  const ask = useAskService();

  return async (barcode) => {
    if (!hasValidCheckDigit(barcode)) return { failure: 'notFound' };
    const queryKey = ['lookup', barcodeKey(barcode), language];
    const queryFn = async (): Promise<LookupResult> => {
      const result: LookupResult = await ask({ path: '/api/lookup', body: { barcode, language } }, () =>
        lookUpDirectly(barcode, language),
      );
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
