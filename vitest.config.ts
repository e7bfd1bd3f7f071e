import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('apps/mobile/src/', import.meta.url)) } },
  test: {
    // The app's `.test.tsx` files render screens, and run under jest-expo instead.
    include: ['{packages,apps,sim,scripts}/**/*.test.ts'],
    setupFiles: ['scripts/seed-property-tests.mjs'],
    // Only a guard against a hang: no test depends on the machine's speed.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
