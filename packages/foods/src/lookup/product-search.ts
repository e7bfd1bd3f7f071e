import { hasValidCheckDigit } from '@carb-diary/core/records/barcode';
import type { Language } from '@carb-diary/core/text/language';
import type { LookupSettings } from './lookup';
import { fieldsOf, textOf, type Fields } from './loose-json';
import { NAME_FIELDS, offName } from './off-product';
import type { ListedProduct, ProductSearch } from './product';
import { OFF_ORIGIN, OFF_SEARCH_QUOTAS, serviceClient, serviceHeaders } from './service';

export const SEARCH_LENGTH = 100;
const PAGE_SIZE = 30;
/** The service searches far more slowly than it reads one product. */
const TIMEOUT_MS = 9000;

function listed(product: Fields, language: Language): ListedProduct {
  return {
    barcode: textOf(product.code),
    ...offName(product, language),
    quantity: textOf(product.quantity, 40) || null,
  };
}

/**
 * Asks Open Food Facts by name, the most scanned first. Its search gives nutrients only in the lossy older
 * schema, so none is asked for: the chosen product is then looked up by its barcode, like a scan.
 * Make one and keep it, since it counts its requests.
 */
export function createProductSearch(settings: LookupSettings = {}): ProductSearch {
  const { offUrl, timeoutMs = TIMEOUT_MS } = settings;
  const off = serviceClient(offUrl || OFF_ORIGIN, OFF_SEARCH_QUOTAS, serviceHeaders(settings), timeoutMs);
  return async (text, language) => {
    // The service drops one-letter words, and answers a search with no word left with all of its products.
    if (!/[\p{L}\p{N}]{2}/u.test(text)) return { products: [] };
    const query = new URLSearchParams({
      search_terms: textOf(text, SEARCH_LENGTH),
      action: 'process',
      json: '1',
      lc: language,
      sort_by: 'unique_scans_n',
      page_size: String(PAGE_SIZE),
      fields: ['code', 'quantity', ...NAME_FIELDS].join(','),
    });
    const { body, failure } = await off(`/cgi/search.pl?${query.toString()}`);
    if (failure) return { failure: failure === 'notFound' ? 'badReply' : failure };
    if (!Array.isArray(body.products)) return { failure: 'badReply' };
    const products = body.products
      .slice(0, PAGE_SIZE)
      .map((product) => listed(fieldsOf(product), language))
      .filter(({ name, barcode }) => name !== '' && hasValidCheckDigit(barcode));
    return { products };
  };
}
