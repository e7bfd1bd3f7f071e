import { batonLength, faceOutline, slicesOf, wedgeAngle, type Point } from './geometry';
import type { Baton, Slices, Wedge } from './looks';
import {
  around,
  jitter,
  line,
  oval,
  polygon,
  RISE,
  scatter,
  seen,
  shade,
  times,
  TURN,
  type Shape,
} from './shapes';

const PASTRY = '#DDA55B';
const TOMATO = '#D4502F';

/** An upright wall along a path on the table, between two heights. */
function wall(path: readonly Point[], from: number, to: number): string {
  return path
    .slice(1)
    .map((end, at) => {
      const start = path[at] ?? end;
      const [left, right] = start[0] < end[0] ? [start, end] : [end, start];
      return polygon([seen(left, from), seen(right, from), seen(right, to), seen(left, to)]);
    })
    .join('');
}

const solid = (d: string, fill: string): Shape => ({ d, fill, stroke: fill, width: 0.05 });

function dots(points: readonly Point[], height: number, radius: number): string {
  return points.map((point, at) => oval(seen(point, height), radius * (0.6 + 0.6 * jitter(at, 5)))).join('');
}

/** The colours are the inside's, the top's, and that of what lies on top. */
export function wedge(ml: number, look: Wedge, colours: readonly string[]): Shape[] {
  const { of, radius, thickness } = look;
  const [inside = PASTRY, top = inside, topping] = colours;
  const angle = wedgeAngle(ml, look);
  // One cut side faces the eater, and the wedge opens away from it, centred on the plate.
  const near = 0.12;
  const rim = (reach: number, tip: Point): Point[] =>
    times(41, (at) => around(tip, reach, near - (angle * at) / 40));
  const corners: Point[] = [[0, 0], ...rim(radius, [0, 0])];
  const centred = (axis: 0 | 1): number => {
    const values = corners.map((point) => point[axis]);
    return -(Math.min(...values) + Math.max(...values)) / 2;
  };
  const tip: Point = [centred(0), centred(1)];
  const edge = rim(radius, tip);
  const face = (reach: number, height = thickness): string =>
    polygon([tip, ...rim(reach, tip)].map((point) => seen(point, height)));
  const cuts = [edge[0] ?? tip, tip, edge.at(-1) ?? tip];
  const crust = { pizza: 1.5, tart: 0.9, cake: 0 }[of];
  const spread = (count: number, margin: number, salt: number): Point[] =>
    scatter(count, radius - crust - margin, salt)
      .filter(([x, y]) => {
        const turned = (near - Math.atan2(y, x) + TURN) % TURN;
        return Math.min(turned, angle - turned) * Math.hypot(x, y) > margin * 0.8;
      })
      .map(([x, y]) => [tip[0] + x, tip[1] + y]);
  const base = of === 'cake' ? inside : PASTRY;
  const band = (from: number, to: number, colour: string): Shape =>
    solid(wall(cuts, thickness * from, thickness * to), shade(colour, -0.08));
  const size = of === 'cake' ? 0.45 : 1.15;
  return [
    { d: face(radius, 0), fill: '#000000', opacity: 0.14, down: 0.25 },
    solid(wall(edge, 0, thickness), shade(base, -0.2)),
    band(0, 1, base),
    ...(of === 'cake' ? [band(0.88, 1, top)] : [band(of === 'tart' ? 0.25 : 0.65, 1, inside)]),
    ...(of === 'cake' && topping ? [band(0.4, 0.52, topping)] : []),
    solid(face(radius), of === 'cake' ? top : PASTRY),
    ...(of === 'pizza' ? [solid(face(radius - crust + 0.35), TOMATO)] : []),
    { d: face(radius - crust), stroke: shade(PASTRY, -0.15), width: 0.15, opacity: of === 'tart' ? 1 : 0 },
    solid(face(radius - crust - (of === 'pizza' ? 0.2 : 0)), top),
    {
      d: dots(spread(170, 0.5, 1), thickness, 0.45),
      fill: shade(top, -0.25),
      opacity: of === 'cake' ? 0.1 : 0.3,
    },
    ...(of === 'pizza' ? [{ d: dots(spread(90, 0.5, 3), thickness, 0.4), fill: TOMATO, opacity: 0.6 }] : []),
    ...(topping
      ? [
          {
            d: dots(spread(of === 'tart' ? 85 : 48, size, 2), thickness, size),
            fill: topping,
            stroke: shade(topping, -0.2),
            width: 0.1,
          },
        ]
      : []),
  ].filter(({ d }) => d !== '');
}

/** A pile of slices, each a little askew. The colours are the crumb's, the crust's and the seeds'. */
export function slices(ml: number, look: Slices, colours: readonly string[]): Shape[] {
  const [crumb = PASTRY, crust = PASTRY, seeds] = colours;
  const { count, thickness } = slicesOf(ml, look);
  return times(count, (at): Shape[] => {
    const shift = at - (count - 1) / 2;
    const placed = ([x, y]: Point): Point => [x + shift * 1.9, y + 1 - shift * 0.5];
    const edge = faceOutline(look).map(placed);
    const top = thickness * (at + 1);
    const face = polygon(edge.map((point) => seen(point, top)));
    const spots = (many: number, salt: number): Point[] =>
      scatter(many, 0.43, salt).map(([x, y]) => placed([x * look.width, y * look.height]));
    return [
      { d: face, fill: '#000000', opacity: 0.14, down: thickness * RISE + 0.2 },
      solid(wall([...edge, ...edge.slice(0, 1)], top - thickness, top), shade(crust, -0.12)),
      { d: face, fill: crumb, stroke: crust, width: 0.3 },
      { d: dots(spots(70, at), top, 0.17), fill: shade(crumb, -0.13) },
      ...(seeds ? [{ d: dots(spots(26, at + 5), top, 0.22), fill: seeds }] : []),
    ];
  }).flat();
}

/** A length of baguette across the plate, with its cut end in sight. */
export function baton(ml: number, look: Baton, colours: readonly string[]): Shape[] {
  const [crumb = PASTRY, crust = PASTRY] = colours;
  const length = batonLength(ml, look);
  const heading = 0.45;
  /** A point on the crust: `along` from the middle, `turn` round the loaf. */
  const skin = (along: number, turn: number, out = 1): Point =>
    seen(
      around(around([0, 1], along, heading), (out * look.width * Math.cos(turn)) / 2, heading + TURN / 4),
      (look.height * (1 + out * Math.sin(turn))) / 2,
    );
  const end = (along: number): string => polygon(times(32, (at) => skin(along, (TURN * at) / 32)));
  const strips = times(12, (at) => {
    const [from, to] = [-0.9 + at * 0.28, -0.9 + (at + 1) * 0.28];
    const half = length / 2;
    const d = polygon([skin(-half, from), skin(half, from), skin(half, to), skin(-half, to)]);
    return solid(d, shade(crust, -0.22 + 0.3 * Math.sin((at / 11) * 2.2)));
  });
  const slashes = times(Math.floor(length / 5), (slash) =>
    line(times(6, (at) => skin(length / 2 - 0.8 - slash * 5 - at * 0.7, 0.85 + at * 0.2))),
  );
  const holes = scatter(16, 0.75).map(([x, y], at) =>
    oval(skin(length / 2, Math.atan2(y, x), Math.hypot(x, y)), 0.07 + 0.1 * jitter(at, 1), 0.17),
  );
  return [
    solid(end(-length / 2), shade(crust, -0.1)),
    ...strips,
    ...slashes.map((d) => ({ d, stroke: shade(crumb, -0.06), width: 0.7 })),
    { d: end(length / 2), fill: crumb, stroke: crust, width: 0.22 },
    { d: holes.join(''), fill: shade(crumb, -0.16) },
  ];
}
