import { fold } from '@carb-diary/core/text/fold';
import type { Amount } from './amount';
import type { FoodChoice } from './choose-food';

/** Words that people use for a dry food and for what is made of it, which holds a fifth as much. */
const DRY_AND_MADE_UP: [said: RegExp, dry: string, madeUp: string, meantWhenSmall?: 'dry'][] = [
  [/^(cocoa|cacao)$/, 'cocoa powder', 'hot chocolate', 'dry'],
  [/^(hot (chocolate|cocoa)|chocolat chaud)$/, 'drinking chocolate', 'hot chocolate'],
  [/^(porridge|oatmeal|gruau)$/, 'oats', 'porridge'],
];
const MOST_DRY_GRAMS = 100;
/** "20 cl de grenadine" is the diluted drink, which holds an eighth of what the syrup does. */
const SYRUP = /^(sirop( de (menthe|fraise|grenadine))?|grenadine)$/;
const MOST_SYRUP_ML = 50;

function isSmall({ measured, noun, count = 1 }: Amount): boolean {
  if (!measured) return noun === 'tsp' || noun === 'tbsp' || noun === 'packet';
  return measured.unit.base === 'g' && measured.value * measured.unit.size * count <= MOST_DRY_GRAMS;
}

function isDash(amount: Amount): boolean {
  const { measured, count = 1 } = amount;
  return measured ? measured.value * measured.unit.size * count <= MOST_SYRUP_ML : isSmall(amount);
}

/** "40 g porridge" may be the oats, "10 g cocoa" is the powder, and a mug of it is the drink. */
export function dryOrMadeUp(
  text: string,
  amount: Amount | undefined,
  choose: (text: string) => FoodChoice | null,
): FoodChoice | null {
  const plain = fold(text).trim();
  const either = (...names: string[]): FoodChoice => ({
    foods: names.flatMap((name) => choose(name)?.foods.slice(0, 1) ?? []),
    sure: false,
  });
  if (amount && SYRUP.test(plain) && !isDash(amount)) return either('diluted cordial', text);
  const found = DRY_AND_MADE_UP.find(([said]) => said.test(plain));
  if (!found || !amount) return choose(text);
  const [, dry, madeUp, meantWhenSmall] = found;
  const small = isSmall(amount);
  if (!small && !meantWhenSmall) return choose(text);
  if (small && meantWhenSmall) return choose(dry);
  const drunk = amount.measured?.unit.base === 'ml' || /^(mug|glass|bowl)$/.test(amount.noun ?? '');
  return drunk ? choose(madeUp) : either(dry, madeUp);
}
