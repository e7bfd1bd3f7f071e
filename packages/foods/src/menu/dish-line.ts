import type { Catalog } from '../catalog';

/** Not the stroke of a fraction. */
const STROKE = /\s*(?:(?<!\d)\/|\+)\s*/;

/** At home these are a plateful. On a menu, with dishes to follow, they are a starter. */
const STARCHY_SALAD = /^salade de (?:p[âa]tes|riz)$/i;
const FEWEST_COURSES = 3;

/**
 * A stroke may join two foods ("radis / beurre") or two words of one
 * name ("potage tomate/vermicelle"), and only the catalog can tell which.
 */
function dishLine(dish: string, catalog: Pick<Catalog, 'named'>): string {
  const pieces = dish.replace(/^(?:et|and|avec|with) /i, '').split(STROKE);
  const asOne = pieces.join(' ');
  return pieces.length > 1 && catalog.named(asOne).length > 0 ? asOne : pieces.join('\n');
}

/** A meal's dishes, each with those that are offered instead, in words for the meal line. */
export function dishLines(dishes: readonly string[][], catalog: Pick<Catalog, 'named'>): string[][] {
  const sized = (dish: string, place: number): string =>
    place === 0 && dishes.length >= FEWEST_COURSES && STARCHY_SALAD.test(dish)
      ? `1 petite assiette de ${dish}`
      : dish;
  return dishes.map((choices, place) => [
    ...new Set(choices.map((dish) => dishLine(sized(dish, place), catalog))),
  ]);
}
