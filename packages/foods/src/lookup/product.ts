import type { FoodDetails } from '@carb-diary/core/forms/food-label';
import type { Language } from '@carb-diary/core/text/language';

export type ProductSource = 'openfoodfacts' | 'upcitemdb';

/** What the user must settle against the pack. */
export type Caution =
  /** It is not certain whether the carbohydrate includes fibre. */
  | 'fibreUncertain'
  /** The pack gives dry and cooked, or net and drained weights, and the figures may be for either. */
  | 'stateUncertain'
  /** The figures may be per 100 g or per 100 ml. */
  | 'unitUncertain'
  /** The only figures are for the product once prepared, so they were left out. */
  | 'preparedOnly'
  /** Figures that cannot be true were left out. */
  | 'implausible'
  /** Open Food Facts did not answer, so asking again may bring the nutrients. */
  | 'nutrientsUnavailable';

export interface Product {
  source: ProductSource;
  food: FoodDetails;
  cautions: Caution[];
}

/** `offline` is a device with no network, and `unreachable` a connection that failed or dropped. */
export type ServiceFailure = 'rateLimited' | 'timeout' | 'offline' | 'unreachable' | 'badReply';
export type LookupFailure = 'notFound' | ServiceFailure;

export type LookupResult =
  { product: Product; failure?: never } | { product?: never; failure: LookupFailure };

export type Lookup = (barcode: string, language: Language) => Promise<LookupResult>;

/** A search result: enough to recognise a pack, and to look it up. */
export interface ListedProduct {
  barcode: string;
  name: string;
  brand: string | null;
  quantity: string | null;
}

export type SearchResult =
  { products: ListedProduct[]; failure?: never } | { products?: never; failure: ServiceFailure };

export type ProductSearch = (text: string, language: Language) => Promise<SearchResult>;
