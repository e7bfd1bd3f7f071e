import type { AgeGroup } from '@carb-diary/core/records/age-group';
import type { Category, Food, Portion } from '@carb-diary/core/records/food';
import type { Catalog } from './catalog';
import { isEverydayPortion } from './tables/everyday';

type ByAge = Record<AgeGroup, number>;

interface ChildHelping {
  /** A child's helping as a share of an adult's. */
  share: ByAge;
  /** A food whose adult helping weighs `from` grams or more is served at the school's weight instead. */
  full?: { from: number; grams: ByAge };
}

export type HelpingKind = Category | 'soup';

const byAge = (nursery: number, primary: number): ByAge => ({ nursery, primary });

/** After France's order of 30 September 2011 on school meals, and GEM-RCN's recommendations. */
export const CHILD_HELPINGS: Record<HelpingKind, ChildHelping> = {
  starch: { share: byAge(0.55, 0.75), full: { from: 150, grams: byAge(120, 170) } },
  dish: { share: byAge(0.5, 0.65), full: { from: 200, grams: byAge(180, 250) } },
  vegetable: { share: byAge(0.5, 0.7), full: { from: 100, grams: byAge(100, 100) } },
  dairy: { share: byAge(0.65, 0.8), full: { from: 100, grams: byAge(100, 100) } },
  soup: { share: byAge(0.5, 0.65) },
  bread: { share: byAge(0.4, 0.55) },
  fruit: { share: byAge(0.8, 0.8) },
  sweet: { share: byAge(0.7, 0.7) },
  drink: { share: byAge(0.5, 0.8) },
  other: { share: byAge(0.5, 0.65) },
};

/**
 * A helping is as large as whoever serves it makes it. "Serving of 6" and "school serving" say their
 * size, and a ladle is of the kind `serving`, so the label decides.
 */
const HELPING =
  /^((?:small|medium|large|petite?|grande?) )?(?:serving|plate|bowl|portion|assiette|bol)(?: moyenne)?(?: \(.*|,.*| déco\S+)?$/;
/** USDA's survey gives this amount to an adult who did not say how much they had. */
const SURVEY_DEFAULT = /^(usual amount|quantité habituelle)$/;
const VOLUME_IN_LABEL = / \(.*/;
const STEPS_OF_FIVE_FROM = 50;

/** A user's own portion stays as they weighed it, and a serving in USDA's raw rows is a packet's or a chain's. */
function isHelping(portion: Portion, { scope }: Food): boolean {
  const { label, kind, estimate } = portion;
  const isOurs = scope === 'table' ? isEverydayPortion(portion) || SURVEY_DEFAULT.test(label) : estimate;
  return isOurs === true && kind !== 'piece' && (HELPING.test(label) || SURVEY_DEFAULT.test(label));
}

/** For a table's food that is about to be corrected, so that the helpings that the user leaves alone still follow age. */
export function withHelpingsEstimated(food: Food): Food {
  const portions = food.portions.map((portion) =>
    isHelping(portion, food) ? { ...portion, estimate: true } : portion,
  );
  return { ...food, portions };
}

function kindOf({ category, density, portions }: Food): HelpingKind {
  if (density === undefined) return category;
  if (category === 'dairy' && portions.some(({ kind }) => kind === 'glass')) return 'drink';
  return category === 'dish' && portions[0]?.kind === 'bowl' ? 'soup' : category;
}

function shareOf(food: Food, adultGrams: number, group: AgeGroup): number {
  const { share, full } = CHILD_HELPINGS[kindOf(food)];
  return full && adultGrams >= full.from ? Math.min(1, full.grams[group] / adultGrams) : share[group];
}

function rounded(grams: number, share: number): number {
  if (share === 1) return grams;
  const step = grams * share < STEPS_OF_FIVE_FROM ? 1 : 5;
  return Math.min(grams, Math.max(1, Math.round((grams * share) / step) * step));
}

/** What an adult's helping of a food, in grams, is for this age. */
export function helpingFor(group: AgeGroup | null, food: Food, adultGrams: number): number {
  return group ? rounded(adultGrams, shareOf(food, adultGrams, group)) : adultGrams;
}

interface SizedFood extends Food {
  /** Kept so that a food is never sized twice. */
  adultPortions?: Portion[];
}

/**
 * The food with its servings, plates and bowls sized for an age. They all move
 * by one share, so that a small one stays smaller. Never save the result as a food.
 */
export function foodFor(group: AgeGroup | null, food: SizedFood): Food {
  const adultPortions = food.adultPortions ?? food.portions;
  const helpings = adultPortions.filter((portion) => isHelping(portion, food));
  const usual = helpings.find(({ label }) => !HELPING.exec(label)?.[1]) ?? helpings[0];
  if (!usual || food.nutrition.unit === 'serving' || (!group && !food.adultPortions)) return food;
  const share = group ? shareOf(food, usual.size, group) : 1;
  const portions = adultPortions.map((portion) =>
    share < 1 && helpings.includes(portion)
      ? {
          ...portion,
          label: portion.label.replace(VOLUME_IN_LABEL, ''),
          size: rounded(portion.size, share),
          estimate: true,
        }
      : portion,
  );
  const sized: SizedFood = { ...food, portions, adultPortions };
  return sized;
}

const catalogs = new WeakMap<Catalog, Partial<Record<AgeGroup, Catalog>>>();

/** The catalog as it is for someone of this age. It keeps its identity, by which readers cache. */
export function catalogFor(group: AgeGroup | null, catalog: Catalog): Catalog {
  if (!group) return catalog;
  const made = catalogs.get(catalog) ?? {};
  catalogs.set(catalog, made);
  const sized = (food: Food | null): Food | null => food && foodFor(group, food);
  return (made[group] ??= {
    ...catalog,
    ageGroup: group,
    get: (id) => sized(catalog.get(id)),
    byBarcode: (code) => sized(catalog.byBarcode(code)),
  });
}
