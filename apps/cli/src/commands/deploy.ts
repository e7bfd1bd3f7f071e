import type { Command } from 'commander';
import { fileURLToPath } from 'node:url';

export function registerDeploy(program: Command): void {
  program
    .command('deploy')
    .description('create or update the cloud deployment that the environment names (see docs/cloud.md)')
    .action(async () => {
      const { deploy } = await import('@carb-diary/server/cloud/deploy/deploy');
      // This code runs from dist/cli/, beside dist/function/ and dist/web/.
      await deploy(process.env, fileURLToPath(new URL('..', import.meta.url)), console.log);
    });
}
