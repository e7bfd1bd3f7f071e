import { batonLength, BOWL, GLASS, glassLevel, PLATE, slicesOf } from './geometry';
import { LOOKS, type Appearance } from './looks';
import { bowlful, heap } from './loose-foods';
import type { Shape } from './shapes';
import { baton, slices, wedge } from './sliced-foods';
import { bowl, fork, glass, plate, spoon, TABLEWARE } from './tableware';

/** What the caption must state for the drawing to be read to scale, in centimetres. */
export type Scale =
  | { of: 'plate' | 'bowl'; width: number }
  | { of: 'glass'; width: number; height: number }
  | { of: 'wedge'; width: number; thickness: number }
  | { of: 'slices'; width: number; count: number; thickness: number }
  | { of: 'baton'; width: number; length: number };

export interface Drawing {
  /** The same at every size of one food, so that only the food changes. */
  viewBox: string;
  shapes: Shape[];
  scale: Scale;
}

export function drawAmount(
  { look: name, colours, density }: Appearance,
  grams: number,
  scheme: keyof typeof TABLEWARE,
): Drawing {
  const look = LOOKS[name];
  const ware = TABLEWARE[scheme];
  const ml = grams / density;
  const width = 2 * PLATE.radius;
  const plated = (food: Shape[], scale: Scale): Drawing => ({
    viewBox: '-17.5 -10.8 31.5 20.2',
    shapes: [...fork(-15.3, ware), ...plate(ware), ...food],
    scale,
  });
  switch (look.served) {
    case 'heap':
      return plated(heap(ml, grams, look, colours), { of: 'plate', width });
    case 'wedge':
      return plated(wedge(ml, look, colours), { of: 'wedge', width, thickness: look.thickness });
    case 'slices':
      return plated(slices(ml, look, colours), { of: 'slices', width, ...slicesOf(ml, look) });
    case 'baton':
      return plated(baton(ml, look, colours), { of: 'baton', width, length: batonLength(ml, look) });
    case 'bowl':
      return {
        viewBox: '-10.2 -6 24.3 15.6',
        shapes: [...spoon(10.8, 2.4, ware), ...bowl(bowlful(ml, look, colours), ware)],
        scale: { of: 'bowl', width: 2 * BOWL.radius },
      };
    case 'glass':
      return {
        viewBox: '-11.7 -13.4 23.4 15',
        shapes: glass(glassLevel(ml), colours[0] ?? ware.china, ware),
        scale: { of: 'glass', width: 2 * GLASS.rim, height: GLASS.height },
      };
  }
}
