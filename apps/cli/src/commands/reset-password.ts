import type { Command } from 'commander';
import { dataOption } from '../data-option';

export function registerResetPassword(program: Command): void {
  program
    .command('reset-password')
    .description("print a one-time link for choosing an account's password")
    .argument('<email>')
    .addOption(dataOption())
    .action(async (email: string, { data }: { data: string }) => {
      const { withExistingDatabase } = await import('@carb-diary/server/home/database');
      const { resetLink } = await import('@carb-diary/server/home/password/reset-link');
      console.log(await withExistingDatabase(data, (database) => resetLink(database, email)));
    });
}
