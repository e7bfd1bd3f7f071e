import { blankLabel } from '@carb-diary/core/forms/food-label';
import { barcodeKey, unpaddedBarcode } from '@carb-diary/core/records/barcode';
import { LIMITS } from '@carb-diary/core/records/limits';
import { fieldsOf, textOf } from './loose-json';
import { OFF_FIELDS, offProduct } from './off-product';
import type { Lookup, LookupResult } from './product';
import { OFF_ORIGIN, OFF_QUOTAS, serviceClient, serviceHeaders, UPCITEMDB_QUOTAS } from './service';

export interface LookupSettings {
  offUrl?: string;
  upcitemdbUrl?: string;
  /** The e-mail address that Open Food Facts asks each app to give. */
  contact?: string;
  /** Browsers may not set `User-Agent`, and UPCitemdb refuses them. */
  inBrowser?: boolean;
  /** For each request: the user is waiting with the pack in hand. */
  timeoutMs?: number;
}

export function lookupSettingsFrom(env: Record<string, string | undefined>): LookupSettings {
  return {
    offUrl: env.CARB_DIARY_OFF_URL,
    upcitemdbUrl: env.CARB_DIARY_UPCITEMDB_URL,
    contact: env.CARB_DIARY_CONTACT,
  };
}

/** Asks Open Food Facts, then UPCitemdb. Make one and keep it, since it counts its requests. */
export function createLookup(settings: LookupSettings = {}): Lookup {
  const { inBrowser, timeoutMs = 4500 } = settings;
  const headers = serviceHeaders(settings);
  const upcitemdbOrigin = settings.upcitemdbUrl || 'https://api.upcitemdb.com';
  const off = serviceClient(settings.offUrl || OFF_ORIGIN, OFF_QUOTAS, headers, timeoutMs);
  const upcitemdb = serviceClient(upcitemdbOrigin, UPCITEMDB_QUOTAS, headers, timeoutMs);

  const askOff: Lookup = async (barcode, language) => {
    // A UPC-E is filed under its expansion or under its own eight digits, whichever was scanned first.
    for (const code of new Set([barcodeKey(barcode), unpaddedBarcode(barcode)])) {
      const { body, failure } = await off(`/api/v3.5/product/${code}?fields=${OFF_FIELDS.join(',')}`);
      if (body?.product) return { product: offProduct(fieldsOf(body.product), barcode, language) };
      if (failure && failure !== 'notFound') return { failure };
    }
    return { failure: 'notFound' };
  };

  const askUpcitemdb = async (barcode: string): Promise<LookupResult> => {
    const { body, failure } = await upcitemdb(`/prod/trial/lookup?upc=${barcodeKey(barcode)}`);
    if (failure) return { failure };
    if (!Array.isArray(body.items)) return { failure: 'badReply' };
    const item = fieldsOf(body.items[0]);
    const name = textOf(item.title, LIMITS.typedFoodName);
    if (name === '') return { failure: 'notFound' };
    const brand = textOf(item.brand, LIMITS.brand) || null;
    const food = {
      name,
      brand,
      barcode,
      category: 'other' as const,
      nutrition: blankLabel(false),
      portions: [],
    };
    return { product: { source: 'upcitemdb', food, cautions: [] } };
  };

  return async (barcode, language) => {
    const first = await askOff(barcode, language);
    const food = first.product?.food;
    if (inBrowser || (food && (food.name !== '' || food.nutrition.carbs !== null))) return first;
    const second = await askUpcitemdb(barcode);
    const offAnswered = first.failure === undefined || first.failure === 'notFound';
    if (!second.product) return first.failure === 'notFound' ? second : first;
    return offAnswered ? second : { product: { ...second.product, cautions: ['nutrientsUnavailable'] } };
  };
}
