export const ML_PER_CUP = 236.588;

/** One piece of a loose food. Like every length in this folder, its own are in centimetres. */
export interface Piece {
  form: 'grain' | 'stick' | 'tube' | 'strand' | 'flake' | 'chunk' | 'disc' | 'ring' | 'floret' | 'swirl';
  length: number;
  width: number;
}

/** `slope` is the heap's height over its radius: mash stands up, and peas roll out. */
export interface Heap {
  served: 'heap';
  slope: number;
  piece: Piece;
}

/** With `sauce`, the first colour is the liquid's and the others are those of what floats in it. */
export interface Bowlful {
  served: 'bowl';
  piece: Piece;
  sauce?: boolean;
}

export interface Wedge {
  served: 'wedge';
  of: 'pizza' | 'tart' | 'cake';
  radius: number;
  thickness: number;
}

/** A slice's face is a superellipse: a `squareness` of 2 is an oval, and 5 is nearly a rectangle. */
export interface Slices {
  served: 'slices';
  width: number;
  height: number;
  squareness: number;
  thickest: number;
}

export interface Baton {
  served: 'baton';
  width: number;
  height: number;
}

/** `density` is the grams in a millilitre as served, air included, for a food with no cup weight of its own. */
export type Look = (Heap | Bowlful | Wedge | Slices | Baton | { served: 'glass' }) & { density: number };

const piece = (form: Piece['form'], length: number, width = length): Piece => ({ form, length, width });
const heap = (cup: number, slope: number, of: Piece): Look => ({
  served: 'heap',
  density: cup / ML_PER_CUP,
  slope,
  piece: of,
});
const bowl = (cup: number, of: Piece, sauce = false): Look => ({
  served: 'bowl',
  density: cup / ML_PER_CUP,
  piece: of,
  sauce,
});
const wedge = (of: Wedge['of'], density: number, radius: number, thickness: number): Look => ({
  served: 'wedge',
  of,
  density,
  radius,
  thickness,
});
const slices = (
  density: number,
  width: number,
  height: number,
  squareness: number,
  thickest = 1.8,
): Look => ({
  served: 'slices',
  density,
  width,
  height,
  squareness,
  thickest,
});

/**
 * Heaps and bowls start with the grams in USDA's cup of a typical food of their kind.
 * Slices have no cup, so their density is set to give a usual slice its usual size.
 */
export const LOOKS = {
  rice: heap(158, 0.5, piece('grain', 0.75, 0.25)),
  risotto: heap(218, 0.36, piece('grain', 0.65, 0.3)),
  couscous: heap(157, 0.5, piece('grain', 0.28)),
  pasta: heap(124, 0.42, piece('tube', 3.2, 0.95)),
  saucedPasta: heap(250, 0.42, piece('tube', 3, 0.95)),
  noodles: heap(160, 0.45, piece('strand', 7, 0.28)),
  saucedNoodles: heap(250, 0.45, piece('strand', 7, 0.3)),
  gnocchi: heap(188, 0.36, piece('grain', 2.5, 1.7)),
  mash: heap(210, 0.62, piece('swirl', 3.2, 0.5)),
  chips: heap(60, 0.38, piece('stick', 6.5, 0.85)),
  thickChips: heap(60, 0.55, piece('stick', 6, 1.35)),
  potatoes: heap(156, 0.42, piece('chunk', 3.2)),
  beans: heap(177, 0.3, piece('grain', 1.35, 0.72)),
  bakedBeans: heap(254, 0.24, piece('grain', 1.15, 0.7)),
  lentils: heap(198, 0.36, piece('grain', 0.55, 0.48)),
  peas: heap(160, 0.3, piece('grain', 0.8)),
  pods: heap(125, 0.34, piece('grain', 5, 0.7)),
  rounds: heap(156, 0.34, piece('disc', 2.3)),
  dice: heap(170, 0.38, piece('chunk', 1.4)),
  florets: heap(156, 0.42, piece('floret', 3)),
  sprouts: heap(156, 0.4, piece('grain', 2.7, 2.5)),
  shreds: heap(120, 0.45, piece('strand', 3.5, 0.26)),
  greens: heap(180, 0.45, piece('flake', 2)),
  leaves: heap(40, 0.5, piece('flake', 4.4)),
  flakes: bowl(35, piece('flake', 1.9)),
  hoops: bowl(28, piece('ring', 1.2, 0.38)),
  puffs: bowl(33, piece('grain', 1.1)),
  crispedRice: bowl(29, piece('grain', 0.9, 0.42)),
  pillows: bowl(42, piece('stick', 1.7, 1.4)),
  muesli: bowl(90, piece('flake', 0.9)),
  porridge: bowl(240, piece('grain', 0.7, 0.4), true),
  soup: bowl(245, piece('flake', 0.6), true),
  stew: bowl(245, piece('chunk', 1.9), true),
  drink: { served: 'glass', density: 1.03 },
  pizza: wedge('pizza', 0.65, 12.5, 1.3),
  thinPizza: wedge('pizza', 0.65, 12.5, 0.9),
  tart: wedge('tart', 0.85, 12, 2),
  pie: wedge('tart', 0.8, 11.5, 3),
  cake: wedge('cake', 0.45, 11, 4.5),
  richCake: wedge('cake', 0.65, 11, 4),
  cheesecake: wedge('cake', 0.95, 11, 3.5),
  loafCake: slices(0.52, 8, 6.5, 5, 2.5),
  tinLoaf: slices(0.24, 10.5, 10.5, 5),
  brownLoaf: slices(0.27, 10.5, 10.5, 5),
  roundLoaf: slices(0.3, 15, 8, 2.4),
  baguette: { served: 'baton', density: 0.21, width: 6, height: 4.5 },
} satisfies Record<string, Look>;

export type LookName = keyof typeof LOOKS;

/** What one food looks like. The first colour is its own; the others are its crust, filling or garnish. */
export interface Appearance {
  look: LookName;
  colours: string[];
  density: number;
}
