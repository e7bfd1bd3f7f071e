import { heightAt, type Mound, type Point } from './geometry';
import type { Piece } from './looks';
import {
  around,
  blob,
  jitter,
  line,
  oval,
  scatter,
  seen,
  shade,
  times,
  TURN,
  xy,
  type Shape,
} from './shapes';

/** Pieces are drawn a layer to a path, which keeps a thousand grains of rice to twenty paths. */
const LAYERS = 6;
const MOST_IN_LAYER = 420;

const isSolid = ({ form }: Piece): boolean => ['flake', 'chunk', 'disc', 'floret'].includes(form);

/** The outline of one piece that lies on the mound at `centre`. */
function outline({ form, length, width }: Piece, centre: Point, mound: Mound, seed: number): string {
  const angle = TURN * jitter(seed, 1);
  const size = length * (0.82 + 0.36 * jitter(seed, 2));
  const lying = (point: Point): Point => {
    const out = Math.hypot(...point);
    const kept = Math.min(1, (mound.radius + 0.2) / out);
    return seen([point[0] * kept, point[1] * kept], heightAt(mound, out));
  };
  const [x, y] = lying(centre);
  switch (form) {
    case 'grain':
    case 'stick':
    case 'tube': {
      const half = form === 'grain' ? Math.max(0.01, (size - width) / 2) : size / 2;
      return line([lying(around(centre, half, angle)), lying(around(centre, -half, angle))]);
    }
    case 'strand':
    case 'swirl': {
      const way = form === 'swirl' ? Math.atan2(centre[1], centre[0]) + 1.2 + jitter(seed, 1) : angle;
      const along = (share: number, bend: number): string =>
        xy(lying(around(around(centre, size * share, way), size * bend, way - TURN / 4)));
      const curl = form === 'swirl' ? 0.12 : 0.4 * jitter(seed, 3) + 0.1;
      return `M${along(-0.4, -curl / 2)}C${along(-0.35, curl)} ${along(0.3, curl)} ${along(0.42, -curl / 2)}`;
    }
    case 'ring':
    case 'disc': {
      const radius = form === 'ring' ? (length - width) / 2 : size / 2;
      return oval([x, y], radius, radius * (0.55 + 0.4 * jitter(seed, 3)));
    }
    case 'floret':
      return times(6, (at) => {
        const bud = around([x, y], at && size * 0.27, angle + (TURN * at) / 5);
        return oval(bud, size * 0.22, size * 0.2);
      }).join('');
    case 'flake':
    case 'chunk': {
      const [corners, rough] = form === 'flake' ? [9, 0.5] : [5, 0.35];
      return blob(
        times(corners, (at) => {
          const reach = (size / (form === 'chunk' ? 1.8 : 1.6)) * (1 - rough * jitter(seed, at + 4));
          const [across, down] = around([0, 0], reach, angle + (TURN * at) / corners);
          return [x + across, y + down * 0.78];
        }),
      );
    }
  }
}

/** One layer of pieces: their shaded sides, their tops, then the light on them. */
function painted(piece: Piece, d: string, colour: string): Shape[] {
  const { form, width } = piece;
  const side = shade(colour, form === 'floret' ? -0.4 : -0.24);
  if (form === 'swirl')
    return [
      { d, stroke: side, width: width * 0.7, down: width * 0.5, opacity: 0.3 },
      { d, stroke: shade(colour, 0.3), width, opacity: 0.75 },
    ];
  if (isSolid(piece)) {
    const rounding = width * (form === 'chunk' ? 0.2 : 0.06);
    const thickness = width * (form === 'chunk' ? 0.17 : form === 'flake' ? 0.04 : 0.13);
    const rim = form === 'floret' ? shade(colour, -0.25) : form === 'chunk' ? colour : shade(colour, 0.2);
    return [
      { d, fill: side, stroke: side, width: rounding + 0.1, down: thickness },
      { d, fill: colour, stroke: rim, width: rounding },
    ];
  }
  const squareEnds = form === 'stick' || form === 'tube';
  const stroke = { d, squareEnds };
  return [
    { ...stroke, stroke: side, width: width * 1.04 + 0.06, down: width * 0.16 },
    { ...stroke, stroke: colour, width: width * 0.9 },
    { ...stroke, stroke: shade(colour, 0.35), width: width * 0.3, down: -width * 0.18, opacity: 0.8 },
  ];
}

/** The dark mouths of tubes, at the end that faces the eater. */
function mouths(outlines: readonly string[], { width }: Piece, colour: string): Shape[] {
  const d = outlines
    .map((path) => {
      const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = path.slice(1).split(/[ L]/).map(Number);
      return oval(y1 > y2 ? [x1, y1] : [x2, y2], width * 0.34, width * 0.34);
    })
    .join('');
  return [{ d, fill: shade(colour, -0.36), stroke: shade(colour, 0.15), width: width * 0.22 }];
}

function footprint({ form, length, width }: Piece): number {
  return form === 'ring' ? length * length * 0.6 : length * width * (form === 'stick' ? 1 : 0.75);
}

/** How many pieces a weight is. A small helping of potatoes is three pieces, not a covered mound. */
export function piecesIn(grams: number, piece: Piece): number {
  const { form, width } = piece;
  // A moist food weighs about a gram a millilitre. Of a chip's width, a third is air.
  const depth = form === 'flake' ? 0.06 : width * (form === 'disc' ? 0.25 : form === 'floret' ? 0.4 : 0.7);
  return Math.max(1, Math.round(grams / (footprint(piece) * depth)));
}

/** How many pieces cover a mound `cover` times over. */
export function piecesOver({ radius }: Mound, piece: Piece, cover: number): number {
  return Math.min(LAYERS * MOST_IN_LAYER, Math.ceil((cover * Math.PI * radius ** 2) / footprint(piece)));
}

/** Pieces strewn over a mound. Each layer takes the next colour, and the lower ones lie in shadow. */
export function strew(
  count: number,
  piece: Piece,
  mound: Mound,
  colours: readonly string[],
  salt = 0,
): Shape[] {
  const reach = Math.max(
    mound.radius * 0.45,
    mound.radius - Math.min(piece.length * 0.36, piece.width * 1.6),
  );
  const places = scatter(count, reach, salt).map((centre, at) => ({ centre, seed: at + salt * 1000 }));
  const isLumpy = piece.width > 1.5 && !['flake', 'disc'].includes(piece.form);
  // Large pieces hide those behind them, so their layers go from the back to the front.
  if (isLumpy) places.sort((a, b) => a.centre[1] - b.centre[1]);
  const layers = Math.min(count, isLumpy ? LAYERS * 4 : LAYERS);
  const layerOf = (at: number): number => Math.floor(layers * (isLumpy ? at / count : jitter(at, 9)));
  return times(layers, (layer) => {
    const outlines = places
      .filter((_, at) => layerOf(at) === layer)
      .map(({ centre, seed }) => outline(piece, centre, mound, seed));
    if (outlines.length === 0) return [];
    const light = isLumpy ? jitter(layer, 7) : (layer + 1) / layers;
    const colour = shade(colours[layer % colours.length] ?? '#FFFFFF', 0.15 * light - 0.11);
    const shapes = painted(piece, outlines.join(''), colour);
    return piece.form === 'tube' ? [...shapes, ...mouths(outlines, piece, colour)] : shapes;
  }).flat();
}
