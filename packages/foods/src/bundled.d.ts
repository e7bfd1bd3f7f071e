import type { BundledTables } from './tables/tables';

/** Written to generated/ by scripts/build-tables.ts. Large: the app loads it with `import()`. */
export const bundledTables: BundledTables;
