// npm's `prepare` hook, the only one that it runs both for `npm pack` and for an install from a git URL.
import { relative } from 'node:path';
import { build } from './build.mjs';
import { ROOT } from './install.mjs';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;

// npm also runs it after installing a clone's own packages, which must stay quick.
if (['pack', 'publish'].includes(command) || relative(ROOT, project) !== '') await build();
