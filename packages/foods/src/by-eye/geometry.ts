import { LOOKS, type Appearance, type Baton, type Look, type Slices, type Wedge } from './looks';

export const PLATE = { radius: 13, well: 10 };
/** Half a sphere. */
export const BOWL = { radius: 7.5 };
export const GLASS = { height: 12, foot: 3, rim: 3.8 };

const LONGEST_BATON = 23;
const MOST_SLICES = 4;
const FACE_POINTS = 48;

/** Where a rising function reaches a value, between 0 and `most`. */
function solve(rising: (at: number) => number, value: number, most: number): number {
  let [low, high] = [0, most];
  while (high - low > 1e-6) {
    const middle = (low + high) / 2;
    if (rising(middle) < value) low = middle;
    else high = middle;
  }
  return low;
}

export interface Mound {
  radius: number;
  height: number;
}

/** A paraboloid that keeps its slope until it fills the plate's well, and then only rises. */
export function moundOf(ml: number, slope: number): Mound {
  const radius = Math.min(PLATE.well, Math.cbrt((2 * ml) / (Math.PI * slope)));
  return { radius, height: (2 * ml) / (Math.PI * radius ** 2) };
}

export function heightAt({ radius, height }: Mound, fromCentre: number): number {
  return height * Math.max(0, 1 - (fromCentre / radius) ** 2);
}

/** How deep a vessel is filled, and the radius of the surface. */
export interface Level {
  depth: number;
  radius: number;
}

const bowlVolume = (depth: number): number => Math.PI * depth ** 2 * (BOWL.radius - depth / 3);

export function bowlLevel(ml: number): Level {
  const depth = solve(bowlVolume, ml, BOWL.radius);
  return { depth, radius: Math.sqrt(depth * (2 * BOWL.radius - depth)) };
}

const glassRadius = (depth: number): number => GLASS.foot + ((GLASS.rim - GLASS.foot) * depth) / GLASS.height;

function glassVolume(depth: number): number {
  const top = glassRadius(depth);
  return (Math.PI * depth * (GLASS.foot ** 2 + GLASS.foot * top + top ** 2)) / 3;
}

export function glassLevel(ml: number): Level {
  const depth = solve(glassVolume, ml, GLASS.height);
  return { depth, radius: glassRadius(depth) };
}

/** In radians. */
export function wedgeAngle(ml: number, { radius, thickness }: Wedge): number {
  return (2 * ml) / (thickness * radius ** 2);
}

export type Point = readonly [x: number, y: number];

export function faceOutline({ width, height, squareness }: Slices): Point[] {
  const squared = (value: number): number => Math.sign(value) * Math.abs(value) ** (2 / squareness);
  return Array.from({ length: FACE_POINTS }, (_, at) => {
    const angle = (2 * Math.PI * at) / FACE_POINTS;
    return [(width / 2) * squared(Math.cos(angle)), (height / 2) * squared(Math.sin(angle))];
  });
}

function faceArea(look: Slices): number {
  const points = faceOutline(look);
  return points.reduce((area, [x, y], at) => {
    const [nextX, nextY] = points[(at + 1) % points.length] ?? [x, y];
    return area + (x * nextY - nextX * y) / 2;
  }, 0);
}

/** As few equal slices as hold the volume. */
export function slicesOf(ml: number, look: Slices): { count: number; thickness: number } {
  const total = ml / faceArea(look);
  const count = Math.ceil(total / look.thickest);
  return { count, thickness: total / count };
}

const batonSection = ({ width, height }: Baton): number => (Math.PI * width * height) / 4;

export const batonLength = (ml: number, look: Baton): number => ml / batonSection(look);

/** The least that is worth drawing and the most that fits, in millilitres. */
function volumeRange(look: Look): [least: number, most: number] {
  switch (look.served) {
    case 'heap':
      return [35, Math.min(600 / look.density, (Math.PI * PLATE.well ** 3 * look.slope * 1.8) / 2)];
    case 'bowl':
      return [50, bowlVolume(BOWL.radius - 0.7)];
    case 'glass':
      return [30, glassVolume(GLASS.height - 0.4)];
    case 'wedge': {
      const whole = Math.PI * look.radius ** 2 * look.thickness;
      return [whole / 30, look.of === 'pizza' ? whole : whole / 2.5];
    }
    case 'slices':
      return [faceArea(look) * 0.5, faceArea(look) * look.thickest * MOST_SLICES];
    case 'baton':
      return [batonSection(look) * 2, batonSection(look) * LONGEST_BATON];
  }
}

/** Round weights about a tenth apart, which is as fine as an eye can tell. */
const WEIGHTS = [1, 10, 100].flatMap((decade) =>
  [10, 11, 12, 13, 14, 15, 16, 18, 20, 22, 25, 28, 30, 33, 36, 40, 45, 50, 55, 60, 65, 70, 80, 90].map(
    (step) => (step * decade) / 10,
  ),
);

/** The whole weights that can be drawn, smallest first. */
export function sizesOf({ look, density }: Appearance): number[] {
  const [least, most] = volumeRange(LOOKS[look]);
  return WEIGHTS.filter(
    (grams) => Number.isInteger(grams) && grams / density >= least && grams / density <= most,
  );
}

/** The place in `sizes` of the one nearest to an amount. */
export function nearestSize(sizes: readonly number[], amount: number): number {
  const gaps = sizes.map((size) => Math.abs(size - amount));
  return gaps.indexOf(Math.min(...gaps));
}
