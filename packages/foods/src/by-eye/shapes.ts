import type { Point } from './geometry';

/** One SVG path. `down` moves it down the picture, so that one outline also serves as its own shadow. */
export interface Shape {
  d: string;
  fill?: string;
  stroke?: string;
  width?: number;
  opacity?: number;
  down?: number;
  squareEnds?: boolean;
}

/** The table is seen from where an eater sits, with no perspective, so that widths can be compared anywhere. */
const VIEW_ANGLE = (39 * Math.PI) / 180;
/** What a centimetre towards the eater, and one upwards, measure in the picture. */
export const DEPTH = Math.sin(VIEW_ANGLE);
export const RISE = Math.cos(VIEW_ANGLE);
export const TURN = 2 * Math.PI;

export const seen = ([x, y]: Point, height = 0): Point => [x, y * DEPTH - height * RISE];

export const around = ([x, y]: Point, radius: number, angle: number): Point => [
  x + radius * Math.cos(angle),
  y + radius * Math.sin(angle),
];

export const times = <Value>(count: number, make: (at: number) => Value): Value[] =>
  Array.from({ length: count }, (_, at) => make(at));

const short = (value: number): number => Math.round(value * 100) / 100;
export const xy = ([x, y]: Point): string => `${short(x)} ${short(y)}`;
export const line = (points: readonly Point[]): string => `M${points.map(xy).join('L')}`;
export const polygon = (points: readonly Point[]): string => `${line(points)}Z`;

/** A polygon with its corners rounded off. */
export function blob(corners: readonly Point[]): string {
  const midway = (at: number): string => {
    const [from = [0, 0], to = from] = [corners[at % corners.length], corners[(at + 1) % corners.length]];
    return xy([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]);
  };
  return `M${midway(corners.length - 1)}${corners.map((corner, at) => `Q${xy(corner)} ${midway(at)}`).join('')}Z`;
}

export function arcTo(end: Point, across: number, down: number, clockwise = false): string {
  return `A${xy([across, down])} 0 0 ${Number(clockwise)} ${xy(end)}`;
}

export function oval([x, y]: Point, across: number, down = across * DEPTH): string {
  const left: Point = [x - across, y];
  return `M${xy(left)}${arcTo([x + across, y], across, down)}${arcTo(left, across, down)}Z`;
}

/** Lighter towards 1. Darker towards -1, and warmer too, since grey shadows make food look stale. */
export function shade(colour: string, amount: number): string {
  const channels = [1, 1.12, 1.4].map((warmth, at) => {
    const value = parseInt(colour.slice(1 + 2 * at, 3 + 2 * at), 16);
    const shaded = amount > 0 ? value + (255 - value) * amount : value * (1 + amount) ** warmth;
    return Math.round(shaded).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** A number from 0 to 1 that looks random, and is the same at each size, so that pieces stay put. */
export function jitter(at: number, salt: number): number {
  const wave = Math.sin(at * 127.1 + salt * 311.7) * 43758.5453;
  return wave - Math.floor(wave);
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Points spread evenly over a circle, from its middle outwards, as a sunflower's seeds are. */
export function scatter(count: number, radius: number, salt = 0): Point[] {
  const gap = radius / Math.sqrt(count);
  return times(count, (at) => {
    const seed = around([0, 0], gap * Math.sqrt(at + 0.3), at * GOLDEN_ANGLE + salt * 2.1);
    const [x, y] = around(seed, gap * 0.8 * jitter(at, salt), TURN * jitter(at, salt + 0.5));
    const kept = Math.min(1, radius / Math.hypot(x, y));
    return [x * kept, y * kept];
  });
}
