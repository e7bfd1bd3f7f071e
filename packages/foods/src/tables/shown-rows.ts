import type { Region } from '@carb-diary/core/text/region';
import type { EverydayFood } from './everyday';

export interface ShownRows {
  /** By place in the everyday list. Null for a food that is not installed, or not this region's version. */
  everydayIds: (string | null)[];
  everydayById: Map<string, EverydayFood>;
  /** The row that is shown in the place of another. */
  twins: Map<string, string>;
}

/** Chooses each everyday food's row: the region's own version of it, in the region's own table. */
export function shownRows(
  foods: readonly EverydayFood[],
  region: Region,
  isInstalled: (id: string) => boolean,
  isRegional: (id: string) => boolean,
): ShownRows {
  const everydayById = new Map<string, EverydayFood>();
  const twins = new Map<string, string>();
  const heldRows = foods.map((food) => food.rows.filter(isInstalled));
  const everydayIds = foods.map((food, place) => {
    const held = heldRows[place] ?? [];
    const [first] = held;
    if (!first) return null;
    const shown = held.filter(isRegional).pop() ?? first;
    everydayById.set(first, food).set(shown, food);
    if (shown !== first) twins.set(first, shown);
    return shown;
  });

  foods.forEach(({ replaces, traits }, place) => {
    const version = everydayIds[place];
    if (replaces === undefined || !version) return;
    if (traits?.regions?.includes(region)) {
      for (const id of heldRows[replaces] ?? []) twins.set(id, version);
      everydayIds[replaces] = null;
    } else everydayIds[place] = null;
  });
  return { everydayIds, everydayById, twins };
}
