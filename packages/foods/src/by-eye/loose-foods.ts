import { bowlLevel, heightAt, moundOf, type Mound, type Point } from './geometry';
import type { Bowlful, Heap, Piece } from './looks';
import { piecesIn, piecesOver, strew } from './pieces';
import { around, DEPTH, jitter, oval, polygon, RISE, seen, shade, times, TURN, type Shape } from './shapes';
import { belowRim } from './tableware';

/** The mound's outline against the plate: its foot in front, and its crest behind. */
function silhouette(mound: Mound, lumps: number): string {
  const steps = 56;
  return polygon(
    times(steps, (at): Point => {
      const angle = (TURN * at) / steps;
      const wobble = 1 + lumps * (Math.sin(angle * 7) + Math.sin(angle * 4 + 1) + jitter(at, 3) - 0.5);
      const [x, y] = around([0, 0], mound.radius, angle);
      const crest = Math.max(y, (-DEPTH * mound.radius ** 2) / (2 * mound.height * RISE));
      const [across, down] = y > 0 ? seen([x, y]) : seen([x, crest], heightAt(mound, Math.hypot(x, crest)));
      return [across * wobble, down * wobble];
    }),
  );
}

const GARNISH: Piece = { form: 'chunk', length: 0.75, width: 0.75 };

/** Pieces as wide as they are long come in every colour. Among others, the later colours are bits mixed in. */
function covering(most: number, piece: Piece, mound: Mound, colours: readonly string[]): Shape[] {
  const count = Math.min(most, piecesOver(mound, piece, piece.form === 'swirl' ? 0.32 : 2.3));
  if ((piece.length === piece.width && piece.width > GARNISH.width) || colours.length === 1)
    return strew(count, piece, mound, colours);
  return [
    ...strew(count, piece, mound, colours.slice(0, 1)),
    ...strew(piecesOver(mound, GARNISH, 0.1), GARNISH, mound, colours.slice(1), 1),
  ];
}

/** Light on the crest, without which a heap of small pieces looks flat. */
function crestLight({ radius, height }: Mound): Shape[] {
  return [0.75, 0.6, 0.45, 0.3].map((share) => ({
    d: oval(seen([-0.08 * radius, 0], height * (1 - share ** 2)), radius * share, radius * share * 0.55),
    fill: '#FFFFFF',
    opacity: 0.05,
  }));
}

export function heap(ml: number, grams: number, { slope, piece }: Heap, colours: readonly string[]): Shape[] {
  const [colour = '#FFFFFF'] = colours;
  const mound = moundOf(ml, slope);
  const isSmooth = piece.form === 'swirl';
  const count = piecesIn(grams, piece);
  const inset = isSmooth ? 0 : Math.min(mound.radius * 0.6, piece.length * 0.3);
  const body = silhouette({ ...mound, radius: mound.radius - inset }, isSmooth ? 0.018 : 0.008);
  // Too few pieces to hide the plate have no heap under them.
  const isMassed = isSmooth || count >= piecesOver(mound, piece, 1.3);
  const mass = [
    { d: body, fill: shade(colour, -0.2), down: isSmooth ? 0.25 : 0 },
    { d: body, fill: shade(colour, isSmooth ? -0.03 : -0.22) },
  ];
  const pieces = isSmooth ? { ...mound, radius: mound.radius * 0.9 } : mound;
  return [
    { d: oval([0.15, 0.3], mound.radius - inset / 2), fill: '#000000', opacity: isMassed ? 0.15 : 0.07 },
    ...(isMassed ? mass : []),
    ...covering(count, piece, pieces, colours),
    ...(isMassed ? crestLight(mound) : []),
  ];
}

export function bowlful(ml: number, { piece, sauce }: Bowlful, colours: readonly string[]): Shape[] {
  const [colour = '#FFFFFF', ...floating] = colours;
  const level = bowlLevel(ml);
  const surface = oval([0, 0], level.radius);
  const inside = { radius: level.radius - piece.length * 0.2, height: 0 };
  const shapes: Shape[] = sauce
    ? [
        { d: surface, fill: shade(colour, -0.1) },
        { d: oval([0, 0.1], level.radius - 0.3), fill: colour },
        ...(floating.length > 0
          ? strew(piecesOver(inside, piece, piece.length > 1 ? 0.75 : 0.16), piece, inside, floating)
          : []),
      ]
    : [{ d: surface, fill: shade(colour, -0.28) }, ...covering(Infinity, piece, inside, colours)];
  return shapes.map((shape) => ({ ...shape, down: (shape.down ?? 0) + belowRim(level) }));
}
