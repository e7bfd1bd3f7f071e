import { BOWL, GLASS, PLATE, type Level, type Point } from './geometry';
import { arcTo, DEPTH, line, oval, polygon, RISE, seen, shade, xy, type Shape } from './shapes';

/** The crockery is blue, so that rice and milk stand out on it. */
export const TABLEWARE = {
  light: { china: '#CBDCE4', well: '#BCD0DA', edge: '#8FA9B6', steel: '#9AA1A8', glass: '#D5E4EB' },
  dark: { china: '#566B78', well: '#495C68', edge: '#2F3D46', steel: '#A9B0B7', glass: '#3C4A53' },
};
export type Tableware = (typeof TABLEWARE)['light'];

const CUTLERY_LENGTH = 19;
const MIDDLE: Point = [0, 0];

export function plate({ china, well, edge }: Tableware): Shape[] {
  const rim = oval(MIDDLE, PLATE.radius);
  return [
    { d: rim, fill: edge, down: 0.5 },
    { d: rim, fill: china },
    { d: oval(MIDDLE, PLATE.well + 0.3), fill: edge, opacity: 0.55 },
    { d: oval([0, 0.12], PLATE.well + 0.2), fill: well },
  ];
}

/** Half of a piece of cutlery, from its tip to the end of its handle, as pairs of half-width and length. */
const FORK = [0.08, 0, 0.1, 3.9, 0, 4.1];
const FORK_BODY = [1.15, 3.9, 1.05, 5, 0.35, 6.4, 0.25, 8.5, 0.7, 17.6, 0.55, 18.6, 0.15, 19];

function mirrored(half: readonly number[], x: number, y: number): string {
  const side = (sign: number): Point[] =>
    half.flatMap((width, at) =>
      at % 2 ? [] : [seen([x + sign * width, y + (half[at + 1] ?? 0) - CUTLERY_LENGTH / 2])],
    );
  return polygon([...side(1), ...side(-1).reverse()]);
}

const steelShape = (d: string, { steel }: Tableware): Shape => ({
  d,
  fill: steel,
  stroke: steel,
  width: 0.16,
});

export function fork(x: number, ware: Tableware): Shape[] {
  const tines = [-1.05, -0.35, 0.35, 1.05].map((offset) => mirrored(FORK, x + offset, 0));
  return [steelShape(tines.join('') + mirrored(FORK_BODY, x, 0), ware)];
}

export function spoon(x: number, y: number, ware: Tableware): Shape[] {
  const head = seen([x, y + 3.2 - CUTLERY_LENGTH / 2]);
  return [
    steelShape(mirrored(FORK_BODY, x, y), ware),
    steelShape(oval(head, 1.9, 3.2 * DEPTH), ware),
    { d: oval(head, 1.5, 2.6 * DEPTH), fill: shade(ware.steel, 0.35) },
  ];
}

/** The middle of the bowl's rim is the picture's origin. */
export const belowRim = ({ depth }: Level): number => (BOWL.radius - depth) * RISE;

/** The bowl's near wall is drawn over what it holds. */
export function bowl(contents: readonly Shape[], { china, well, edge }: Tableware): Shape[] {
  const { radius } = BOWL;
  const outer = radius + 0.25;
  const [left, right]: [Point, Point] = [
    [-outer, 0],
    [outer, 0],
  ];
  const wall = (down: number): string =>
    `M${xy(left)}${arcTo(right, outer, outer)}${arcTo(left, outer, down, true)}Z`;
  return [
    { d: oval(MIDDLE, radius), fill: well },
    ...contents,
    { d: oval([0, outer - 1.1], 4.2, 1.6), fill: shade(edge, -0.1) },
    { d: wall(radius * DEPTH), fill: edge },
    { d: oval(MIDDLE, radius + 0.1), stroke: china, width: 0.4 },
  ];
}

/** A glass is seen nearly from the side, where its level shows best. The origin is its inner foot. */
export function glass({ depth, radius }: Level, colour: string, ware: Tableware): Shape[] {
  const tilt = 0.2;
  const body = (foot: number, bottom: number, rim: number, top: number): string =>
    line([
      [-rim, -top],
      [-foot, bottom],
    ]) +
    `${arcTo([foot, bottom], foot, foot * tilt)}L${xy([rim, -top])}${arcTo([-rim, -top], rim, rim * tilt)}Z`;
  const rim = GLASS.rim + 0.15;
  const gleam = line([
    [0.8 - GLASS.rim, 1.8 - GLASS.height],
    [0.6 - GLASS.foot, -0.8],
  ]);
  return [
    { d: body(GLASS.foot + 0.12, 0.6, rim, GLASS.height), fill: ware.glass, stroke: ware.steel, width: 0.1 },
    { d: body(GLASS.foot, 0, radius, depth), fill: colour },
    {
      d: oval([0, -depth], radius, radius * tilt),
      fill: shade(colour, 0.3),
      stroke: shade(colour, -0.12),
      width: 0.05,
    },
    { d: gleam, stroke: '#FFFFFF', width: 0.35, opacity: 0.3 },
    { d: oval([0, -GLASS.height], rim, rim * tilt), stroke: ware.steel, width: 0.1 },
  ];
}
