import type { Language } from '@carb-diary/core/text/language';
import { stem, wordsOf } from './words';

/** A typed word, then the words that a name may say it with. "Cru" is not "sec": think of apricots. */
const ALSO_SAID: Record<Language, string> = {
  en: `dried dry, dry dried, uncooked raw dry, raw uncooked, boiled cooked, steamed cooked, tinned canned, canned tinned,
    yoghurt yogurt, donut doughnut, soya soy, minced ground, mince ground, skim skimmed, skimmed skim, grilled broiled,
    roast roasted, roasted roast, toasted toast, mash mashed, veggie vegetable vegetarian, veg vegetable, choc chocolate,
    chili chilli, chilli chili, doughnut donut, st saint`,
  fr: `sec sèche, sèche sec, bouilli cuit, vapeur cuit, boîte conserve appertisé, conserve boîte appertisé, congelé surgelé,
    yogourt yaourt, light allégé, allégé light, choco chocolat, entier entière, blanc blanche, frais fraîche,
    st saint, ste sainte`,
};

export type Translate = (wordStem: string) => readonly string[];

export function sameMeaning(language: Language): Translate {
  const lines = ALSO_SAID[language].split(',').map((line) => wordsOf(line).map(stem));
  const others = new Map(lines.map(([typed = '', ...said]) => [typed, said]));
  return (wordStem) => others.get(wordStem) ?? [];
}
