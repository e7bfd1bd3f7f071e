// `node export-web.mjs DIR [PROJECT]` exports the web app, or another Expo project, with its service worker
// and compressed copies.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { generateSW } from 'workbox-build';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm|webmanifest)$/;
/** The best saves a tenth more and takes ten times as long, so it is kept for what start-up waits on. */
const BROTLI_QUALITY = { usual: 9, best: 11 };

function exportApp(output, project = new URL('..', import.meta.url)) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', output], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

async function writeServiceWorker(output) {
  const { warnings } = await generateSW({
    globDirectory: output,
    swDest: join(output, 'service-worker.js'),
    globPatterns: ['**/*'],
    // Replaces the default, which would leave out the fonts and SQLite: their paths hold "node_modules".
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    // These names change with their content, so the copy that the page has just fetched will do.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}(@\dx)?\.\w+$/,
    navigateFallback: '/index.html',
    // The API and the hosted pages are the server's. Only the return from signing in is a screen.
    navigateFallbackDenylist: [/^\/api\//, /^\/auth\/(?!callback\b)/],
    // The first version takes over at once; a later one waits until the app asks for it.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A warning means a file left out, which would be missed only offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(file, quality) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), { params }));
}

const output = resolve(process.argv[2]);
exportApp(output, process.argv[3]);
await writeServiceWorker(output);
const names = await readdir(output, { recursive: true });
const page = await readFile(join(output, 'index.html'), 'utf8');
const qualityOf = (name) => BROTLI_QUALITY[page.includes(basename(name)) ? 'best' : 'usual'];
await Promise.all(
  names
    .filter((name) => COMPRESSIBLE.test(name))
    .map((name) => compress(join(output, name), qualityOf(name))),
);
