import type { BundledPictures } from './food-pictures';

/** Written to generated/ by scripts/build-tables.ts. The app loads it with `import()`. */
export const bundledPictures: BundledPictures;
