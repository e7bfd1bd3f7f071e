import { describedServing, severalPiecesIn } from '@carb-diary/core/forms/serving-words';
import type { Category, Portion } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { Language } from '@carb-diary/core/text/language';
import { figureOf, textOf, textsOf, type Fields } from './loose-json';
import { offLabel } from './off-label';
import type { Product } from './product';
import { statedAmount, type StatedAmount } from './stated-amount';

export const NAME_FIELDS = ['product_name', 'product_name_en', 'product_name_fr', 'brands'];

export const OFF_FIELDS = [
  'code',
  ...NAME_FIELDS,
  'categories_tags',
  'countries_tags',
  'quantity',
  'product_quantity',
  'serving_size',
  'serving_quantity',
  'nutrition',
];

/** The first that a product has wins. A product carries every ancestor of its own category. */
const CATEGORY_TAGS: [Category, string[]][] = [
  ['dish', ['meals', 'sandwiches']],
  ['sweet', ['sweet-snacks', 'sweet-spreads', 'frozen-desserts', 'sweeteners']],
  ['dairy', ['dairies']],
  ['drink', ['beverages']],
  ['bread', ['breads']],
  ['starch', ['cereals-and-potatoes', 'legumes']],
  ['fruit', ['fruits-based-foods']],
  ['vegetable', ['vegetables-based-foods']],
];

const PACK_WORDS: Record<Language, { packet: string; piece: string }> = {
  en: { packet: 'whole pack', piece: 'one of the pack' },
  fr: { packet: 'emballage', piece: 'unité du lot' },
};

function portionsOf(
  serving: StatedAmount,
  pieces: string,
  pack: StatedAmount,
  unit: string,
  language: Language,
): Portion[] {
  if (unit === 'serving') return pieces === '' ? [] : [describedServing(1, pieces, language)];
  // "2 x 25 g" does not say whether the serving is one of them or both.
  const servingSize = serving.unit === unit && !serving.oneOfSeveral ? serving.size : null;
  const portions = servingSize === null ? [] : [describedServing(servingSize, pieces, language)];
  if (pack.unit === unit && pack.size !== null && pack.size !== servingSize) {
    const kind = pack.oneOfSeveral ? 'piece' : 'packet';
    portions.push({ id: 'pack', label: PACK_WORDS[language][kind], size: pack.size, kind });
  }
  return portions;
}

/** The name in the user's language where there is one, and the first brand. */
export function offName(product: Fields, language: Language): { name: string; brand: string | null } {
  const names = [`product_name_${language}`, 'product_name', 'product_name_en', 'product_name_fr'];
  return {
    name: names.map((key) => textOf(product[key], LIMITS.typedFoodName)).find(Boolean) ?? '',
    brand: textOf(textOf(product.brands).split(',')[0], LIMITS.brand) || null,
  };
}

/** Reads a `product` of Open Food Facts' API v3.5. */
export function offProduct(product: Fields, barcode: string, language: Language): Product {
  const tags = textsOf(product.categories_tags);
  const serving = statedAmount(textOf(product.serving_size), figureOf(product.serving_quantity));
  const pack = statedAmount(textOf(product.quantity), figureOf(product.product_quantity));
  const { label, cautions } = offLabel(product, barcode, serving, pack);
  const stateUncertain = serving.namesState || pack.namesState;
  const [category] = CATEGORY_TAGS.find(([, own]) => own.some((tag) => tags.includes(`en:${tag}`))) ?? [];
  return {
    source: 'openfoodfacts',
    food: {
      ...offName(product, language),
      barcode,
      category: category ?? (label.unit === 'ml' && tags.length === 0 ? 'drink' : 'other'),
      nutrition: label,
      portions: stateUncertain
        ? []
        : portionsOf(serving, severalPiecesIn(textOf(product.serving_size)), pack, label.unit, language),
    },
    cautions: stateUncertain ? [...cautions, 'stateUncertain'] : cautions,
  };
}
