import type { Region } from '@carb-diary/core/text/region';
import { dish } from './definitions/dish';
import type { EverydayFood } from './everyday';
import { tableOfRow } from './registry';

export interface ShownRows {
  /** By place in the everyday list. Null for a food that is not installed, or not this region's version. */
  everydayIds: (string | null)[];
  everydayById: Map<string, EverydayFood>;
  /** The row that results show in the place of another. */
  twins: Map<string, string>;
  /** The same, and for each row of another region's version of a food, the row of this region's. */
  sameFoods: Map<string, string>;
}

const serves = (id: string, region: Region): boolean => tableOfRow(id)?.regions.includes(region) ?? false;

/** The row of the region's own table, or else the built-in one. */
function chosenRow(held: readonly string[], { traits }: EverydayFood, region: Region): string | undefined {
  const [first, ...others] = held;
  if (!first || others.length === 0) return first;
  const regional = held.filter((id) => serves(id, region)).pop();
  const eatenIn = traits?.regions ?? [];
  if (regional || tableOfRow(first) !== dish || eatenIn.includes(region)) return regional ?? first;
  // Any published row beats our estimate, unless ours is the recipe of the user's own region.
  return others.find((id) => eatenIn.some((home) => serves(id, home))) ?? others[0];
}

/** Chooses each everyday food's one row: the region's own version of it, in the region's own table. */
export function shownRows(
  foods: readonly EverydayFood[],
  region: Region,
  isInstalled: (id: string) => boolean,
): ShownRows {
  const chosen = foods.map((food) => chosenRow(food.rows.filter(isInstalled), food, region));
  const versionHere = new Map<number, number>();
  foods.forEach(({ replaces, traits }, place) => {
    if (replaces !== undefined && chosen[place] && traits?.regions?.includes(region))
      versionHere.set(replaces, place);
  });

  const shown: ShownRows = {
    everydayIds: [],
    everydayById: new Map(),
    twins: new Map(),
    sameFoods: new Map(),
  };
  foods.forEach((food, place) => {
    const plain = food.replaces ?? place;
    const placeHere = versionHere.get(plain) ?? plain;
    const rowHere = chosen[placeHere];
    shown.everydayIds.push(place === placeHere ? (rowHere ?? null) : null);
    // Another region's recipe has other carbohydrate, so its published row stays a result, under its own name.
    const isForeign = place !== placeHere && place !== plain;
    for (const id of food.rows) {
      if (!isForeign || tableOfRow(id) === dish) shown.everydayById.set(id, food);
      if (!rowHere || id === rowHere) continue;
      shown.sameFoods.set(id, rowHere);
      if (!isForeign) shown.twins.set(id, rowHere);
    }
  });
  return shown;
}
