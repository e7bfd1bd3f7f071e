const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

/** Packages published only as ES modules, which Jest must compile. */
const ES_MODULES = [
  '@exodus/bytes',
  '@formatjs',
  '@noble',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'saxen',
];

const SCRIPTS = '\\.[jt]sx?$';

function project({ watchPlugins: _, ...preset }) {
  const [dependencies, ...others] = preset.transformIgnorePatterns;
  const [babel, options] = preset.transform[SCRIPTS];
  // Metro understands `import()`; Jest needs it turned into `require`.
  const compile = [babel, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    ...preset,
    testMatch: ['<rootDir>/test/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', ...preset.moduleNameMapper },
    transform: { ...preset.transform, [SCRIPTS]: compile, '\\.mjs$': compile },
    transformIgnorePatterns: [dependencies.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...others],
    setupFiles: ['<rootDir>/test/native/node-fetch.ts', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  globalSetup: '<rootDir>/test/start-server.mjs',
  globalTeardown: '<rootDir>/test/stop-server.mjs',
  maxWorkers: 2,
  // The app's caches keep timers of days, which only the end of its process stops.
  forceExit: true,
  // Only a guard against a hang. The first test of a run also compiles the app.
  testTimeout: 600_000,
  // No phone runs in CI, so every line written for phones alone must run here.
  collectCoverageFrom: ['src/platform/**', '!**/*.{web,d,test}.{ts,tsx}'],
  coverageDirectory: '../../.cache/coverage',
  coverageReporters: ['text'],
  coverageThreshold: { './src/platform/**': { lines: 100 } },
};
