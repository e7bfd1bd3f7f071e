import { describe, expect, it } from 'vitest';
import { drawAmount } from './drawing';
import {
  batonLength,
  BOWL,
  bowlLevel,
  GLASS,
  glassLevel,
  heightAt,
  moundOf,
  nearestSize,
  PLATE,
  sizesOf,
  slicesOf,
  wedgeAngle,
} from './geometry';
import { LOOKS } from './looks';
import { piecesIn } from './pieces';
import { DEPTH, RISE } from './shapes';

/** Adds up thin layers, so that no formula is checked against itself. */
function summed(layerAt, length) {
  let total = 0;
  for (let at = 0.5; at < 2000; at++) total += (layerAt((at * length) / 2000) * length) / 2000;
  return total;
}

const usual = (look) => ({ look, colours: ['#F0E0B0', '#B07030', '#C03020'], density: LOOKS[look].density });
const points = (d) =>
  d
    .slice(1, -1)
    .split('L')
    .map((point) => point.split(' ').map(Number));
const area = (corners) =>
  Math.abs(
    corners.reduce((sum, [x, y], at) => sum + x * corners.at(at - 1)[1] - y * corners.at(at - 1)[0], 0),
  ) / 2;

describe.each([40, 237, 400])('%i ml', (ml) => {
  it.each([0.1, 0.3, 0.6])('is the volume of a heap of slope %f, which stays in the plate', (slope) => {
    const mound = moundOf(ml, slope);
    expect(summed((out) => 2 * Math.PI * out * heightAt(mound, out), mound.radius)).toBeCloseTo(ml, 1);
    expect(mound.radius).toBeLessThanOrEqual(PLATE.well);
  });

  it('fills the bowl and the glass to their level', () => {
    const inBowl = (up) => Math.PI * (BOWL.radius ** 2 - (BOWL.radius - up) ** 2);
    const inGlass = (up) => Math.PI * (GLASS.foot + ((GLASS.rim - GLASS.foot) * up) / GLASS.height) ** 2;
    for (const [section, { depth, radius }] of [
      [inBowl, bowlLevel(ml)],
      [inGlass, glassLevel(ml)],
    ]) {
      expect(summed(section, depth)).toBeCloseTo(ml, 1);
      expect(Math.PI * radius ** 2).toBeCloseTo(section(depth), 3);
    }
  });
});

describe('what is drawn', () => {
  it('is a heap as wide and as high as the weight makes it', () => {
    const { radius, height } = moundOf(158 / LOOKS.rice.density, LOOKS.rice.slope);
    const { shapes } = drawAmount(usual('rice'), 158, 'light');
    const outline = points(shapes.findLast(({ d, fill }) => fill && d.includes('L')).d);
    expect(Math.max(...outline.map(([x]) => x)) / radius).toBeCloseTo(1, 1);
    // Seen from above, the crest stands a little behind the summit.
    const crest = height * RISE + (radius * DEPTH) ** 2 / (4 * height * RISE);
    expect(-Math.min(...outline.map(([, y]) => y)) / crest).toBeCloseTo(1, 1);
  });

  it.each([
    ['cake', 110],
    ['tinLoaf', 30],
  ])('is a slice of %s whose face and thickness hold %i g', (look, grams) => {
    const { shapes, scale } = drawAmount(usual(look), grams, 'light');
    const face = shapes.find(({ fill }) => fill === (look === 'cake' ? '#B07030' : '#F0E0B0'));
    expect(((area(points(face.d)) / DEPTH) * scale.thickness * LOOKS[look].density) / grams).toBeCloseTo(
      1,
      1,
    );
  });

  it.each(Object.keys(LOOKS))('is sound for %s, from its least size to its most', (look) => {
    const sizes = sizesOf(usual(look));
    expect(sizes.length).toBeGreaterThanOrEqual(15);
    for (const grams of [sizes[0], sizes.at(-1)]) {
      const { shapes } = drawAmount(usual(look), grams, 'dark');
      expect(shapes.length).toBeLessThan(120);
      expect(shapes.filter(({ d }) => !d.startsWith('M'))).toEqual([]);
      expect(JSON.stringify(shapes)).not.toMatch(/NaN|null|Infinity/);
    }
  });
});

it('gives familiar foods their familiar sizes', () => {
  const ml = (look, grams) => grams / LOOKS[look].density;
  expect(batonLength(ml('baguette', 250), LOOKS.baguette)).toBeCloseTo(56, -1);
  expect(slicesOf(ml('tinLoaf', 29), LOOKS.tinLoaf)).toEqual({
    count: 1,
    thickness: expect.closeTo(1.15, 1),
  });
  expect((2 * Math.PI) / wedgeAngle(ml('pie', 125), LOOKS.pie)).toBeCloseTo(8, 0);
  expect(piecesIn(50, LOOKS.chips.piece)).toBeCloseTo(15, -1);
});

it('starts at the size nearest to an amount, however far off that is', () => {
  expect([1, 148, 9000].map((amount) => nearestSize([50, 140, 150, 160], amount))).toEqual([0, 2, 3]);
});
