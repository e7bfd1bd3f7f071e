import { quotedFigure } from '@carb-diary/core/forms/food-label';
import { NUTRIENTS } from '@carb-diary/core/records/food';
import { Format } from '@carb-diary/core/text/format';
import type { Language } from '@carb-diary/core/text/language';
import { flatFood } from '@carb-diary/foods/flat-food';
import { createLookup, lookupSettingsFrom } from '@carb-diary/foods/lookup/lookup';
import { LOOKUP_WORDS } from '@carb-diary/foods/lookup/lookup-words';
import type { Product } from '@carb-diary/foods/lookup/product';

function describe({ source, food, cautions }: Product, language: Language): string {
  const format = new Format(language);
  const words = LOOKUP_WORDS[language];
  const { nutrition } = food;
  const per = format.amount(nutrition.unit === 'serving' ? 1 : 100, nutrition.unit);
  return [
    [food.name, food.brand].filter(Boolean).join(' · '),
    `${per} · ${format.words.convention(nutrition.fibreInCarbs)}`,
    ...NUTRIENTS.map((nutrient) => {
      const figure = quotedFigure(nutrition, nutrient);
      const unit = nutrient === 'kcal' ? 'kcal' : 'g';
      const text = figure === null ? format.words.unknown : `${format.number(figure, 2)} ${unit}`;
      return `  ${format.words.nutrient[nutrient].padEnd(18)}${text}`;
    }),
    ...food.portions.map(({ label, size }) => `${label} = ${format.amount(size, nutrition.unit)}`),
    ...cautions.map((caution) => words.caution[caution]),
    words.credit[source],
  ].join('\n');
}

/** An unknown product is an answer. A service that could not say is an error. */
export async function printLookup(barcode: string, language: Language, json: boolean): Promise<void> {
  const { product, failure } = await createLookup(lookupSettingsFrom(process.env))(barcode, language);
  if (product) {
    const { source, food, cautions } = product;
    const line = { found: true, source, food: flatFood(food), cautions };
    console.log(json ? JSON.stringify(line) : describe(product, language));
    return;
  }
  if (json) console.log(JSON.stringify({ found: false, source: null, food: null, reason: failure }));
  const message = LOOKUP_WORDS[language].failure[failure];
  if (failure !== 'notFound') throw new Error(message);
  if (!json) console.log(message);
}
