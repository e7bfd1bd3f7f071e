// `npm test`: installs what it needs, then runs every check. It goes on after a failure, so that one
// run shows them all. `npm test -- unit browser` runs only those.
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from './build.mjs';
import { findChromium } from './find-chromium.mjs';
import { ensureInstalled, ROOT, run } from './install.mjs';

const REPORTS = join(ROOT, '.cache/reports');
const report = (name) => join(REPORTS, `${name}.json`);

function tool(command, env = {}, folder = '.') {
  const options = {
    cwd: join(ROOT, folder),
    stdio: ['ignore', 1, 2],
    shell: process.platform === 'win32',
    env: { ...process.env, ...env },
  };
  return run('npm', ['exec', '--no', '--', ...command], options);
}

const jestCounts = (json) => ({
  passed: json.numPassedTests,
  failed: json.numFailedTests,
  skipped: json.numPendingTests,
});

/** A check with no `counts` is one test. */
const CHECKS = {
  format: { run: () => tool(['prettier', '--check', '--log-level=warn', '.']) },
  lint: { run: () => tool(['eslint', '.', '--max-warnings=0']) },
  types: {
    async run() {
      await tool(['tsc', '-p', '.']);
      await tool(['tsc', '-p', 'apps/mobile']);
    },
  },
  unit: {
    run: () =>
      tool(['vitest', 'run', '--reporter=default', '--reporter=json', `--outputFile.json=${report('unit')}`]),
    counts: jestCounts,
  },
  'phone-bundles': {
    run: () =>
      tool(
        [
          ...['expo', 'export', '--platform=android', '--platform=ios'],
          `--output-dir=${join(ROOT, '.cache/phone-bundles')}`,
          // Hermes's compiler for Linux is built for x64 only.
          ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
        ],
        { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        'apps/mobile',
      ),
  },
  'phone-flows': {
    run: () =>
      tool(['jest', '--coverage', '--json', `--outputFile=${report('phone-flows')}`], {}, 'apps/mobile'),
    counts: jestCounts,
  },
  browser: {
    async run() {
      if (!findChromium()) await tool(['playwright', 'install', 'chromium']);
      await tool(['playwright', 'test', '--reporter=list,json'], {
        PLAYWRIGHT_JSON_OUTPUT_FILE: report('browser'),
      });
    },
    counts: ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky,
      skipped: stats.skipped,
    }),
  },
};

function countsOf(name, succeeded) {
  const { counts } = CHECKS[name];
  if (!counts) return { passed: Number(succeeded), failed: Number(!succeeded), skipped: 0 };
  try {
    const found = counts(JSON.parse(readFileSync(report(name), 'utf8')));
    // A runner can fail outside any test, such as on a file that does not load.
    return { ...found, failed: Math.max(found.failed, Number(!succeeded)) };
  } catch {
    return { passed: 0, failed: 1, skipped: 0 };
  }
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const unknown = names.find((name) => !(name in CHECKS));
if (unknown) throw new Error(`There is no check "${unknown}". Try: ${Object.keys(CHECKS).join(', ')}.`);

await ensureInstalled();
await build(['cli']);
rmSync(REPORTS, { recursive: true, force: true });
mkdirSync(REPORTS, { recursive: true });

const results = [];
for (const name of names) {
  console.log(`\n── ${name} ──`);
  const started = Date.now();
  const succeeded = await CHECKS[name].run().then(
    () => true,
    (error) => (console.error(error.message), false),
  );
  results.push({ name, seconds: Math.round((Date.now() - started) / 1000), ...countsOf(name, succeeded) });
}

console.table(results);
const sum = (key) => results.reduce((total, result) => total + result[key], 0);
console.log(`${sum('passed')} passed, ${sum('failed')} failed, ${sum('skipped')} skipped`);
process.exitCode = sum('failed') === 0 ? 0 : 1;
