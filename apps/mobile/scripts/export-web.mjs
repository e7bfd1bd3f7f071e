import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const output = resolve(process.argv[2]);
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', output], {
  cwd: new URL('..', import.meta.url),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', process.stderr, process.stderr],
});
