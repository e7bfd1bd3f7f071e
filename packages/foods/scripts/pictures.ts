import { icons } from '@iconify-json/fluent-emoji-flat';
import { existsSync, readFileSync } from 'node:fs';
import { LOOKS, ML_PER_CUP, type Appearance, type LookName } from '../src/by-eye/looks';
import type { BundledPictures } from '../src/food-pictures';
import { isUncooked } from '../src/tables/food-knowledge';
import { rowIds, type EverydayEntry } from './everyday-entries';
import { readWordRules, ruleFor } from './word-rules';

const FOLDER = new URL('../pictures/', import.meta.url);
const read = (file: string): string => readFileSync(new URL(file, FOLDER), 'utf8');
const PICTURE_RULES = readWordRules(read('pictures.txt'));
const LOOK_RULES = readWordRules(read('looks.txt'));

function svgOf(name: string): string {
  if (existsSync(new URL(`own/${name}.svg`, FOLDER))) return read(`own/${name}.svg`).trim();
  const icon = icons.icons[name];
  if (!icon) throw new Error(`There is no picture "${name}".`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${icons.width} ${icons.height}">${icon.body}</svg>`;
}

export const pictureNameOf = (entry: EverydayEntry): string | undefined =>
  ruleFor(PICTURE_RULES, entry, true);

/** A food that is weighed before it is cooked or diluted must not be matched to what is on the table. */
const NOT_AS_SERVED =
  /\b(uncooked|weighed|powder|granules|concentrate|undiluted|condensed|dried|mix|frozen$)/i;
/** Only part of such a food is the one that would be drawn. */
const WITH_ANOTHER = / on toast| with (rice|liquid|bread|sausages|meat|vegetables)\b/;
/** These foods are served dry. */
const isCereal = (look: LookName): boolean => LOOKS[look].served === 'bowl' && !LOOKS[look].sauce;
/** A cup of the food as it is drawn, rather than mashed or packed down. */
const LOOSE_CUP = /^cup(?!, (mashed|packed))/;

export function appearanceOf(entry: EverydayEntry): Appearance | undefined {
  const [name, ...colours] = ruleFor(LOOK_RULES, entry)?.split(' ') ?? [];
  if (name === undefined) return undefined;
  if (!Object.hasOwn(LOOKS, name) || !colours[0] || !colours.every((one) => /^#[0-9A-F]{6}$/.test(one)))
    throw new Error(`"${entry.en}" has the look "${name} ${colours.join(' ')}", which cannot be drawn.`);
  const look = name as LookName;
  if (NOT_AS_SERVED.test(entry.en) || WITH_ANOTHER.test(entry.en)) return undefined;
  if (isUncooked({ state: entry.state }) && !isCereal(look)) return undefined;
  const { served, density: usual } = LOOKS[look];
  // A cup of a sliced food is one of cubes or crumbs, with air between them.
  const isLoose = served === 'heap' || served === 'bowl' || served === 'glass';
  const cup = isLoose && entry.portions.find(({ kind, en }) => kind === 'cup' && LOOSE_CUP.test(en));
  const poured = served === 'glass' ? usual : cup && cup.grams / ML_PER_CUP;
  return { look, colours, density: Number(((isLoose && entry.density) || poured || usual).toFixed(3)) };
}

/** Each value once, with the ids of the rows that have it. */
function grouped<Value>(
  entries: readonly EverydayEntry[],
  valueOf: (entry: EverydayEntry) => Value | undefined,
): [value: Value, ids: string][] {
  const groups = new Map<string, [Value, string]>();
  for (const entry of entries) {
    const value = valueOf(entry);
    if (value === undefined) continue;
    const key = JSON.stringify(value);
    groups.set(key, [value, [groups.get(key)?.[1] ?? [], rowIds(entry)].flat().join(' ')]);
  }
  return [...groups.values()];
}

export function buildPictures(entries: readonly EverydayEntry[]): BundledPictures {
  return {
    pictures: grouped(entries, pictureNameOf).map(([name, ids]) => [svgOf(name), ids]),
    appearances: grouped(entries, appearanceOf),
  };
}
