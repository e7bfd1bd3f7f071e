// `npm run -s cli -- ARGS`: builds what is stale, then runs the command in this process.
import { build } from './build.mjs';

const ALSO_NEEDS = new Map([
  ['serve', ['web']],
  ['deploy', ['function', 'web']],
]);

const asksForHelp = process.argv.some((word) => ['--help', '-h'].includes(word));
try {
  await build(['cli', ...((!asksForHelp && ALSO_NEEDS.get(process.argv[2])) || [])]);
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exit(1);
}

// npm runs scripts at the project's root, while the user's paths are relative to where they typed.
if (['cli', 'start'].includes(process.env.npm_lifecycle_event)) process.chdir(process.env.INIT_CWD ?? '.');
await import('../dist/cli/main.js');
