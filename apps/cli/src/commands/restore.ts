import type { Command } from 'commander';
import { dataOption } from '../data-option';

export function registerRestore(program: Command): void {
  program
    .command('restore')
    .description("replace the server's accounts and diaries with those of a backup")
    .argument('<file>')
    .addOption(dataOption())
    .action(async (file: string, { data }: { data: string }) => {
      const { restoreHome } = await import('@carb-diary/server/home/home-backup');
      const { accounts, records, replacedCopy } = await restoreHome(data, file);
      console.log(`Restored from ${file}. Accounts: ${accounts}. Records: ${records}.`);
      if (replacedCopy) console.log(`What was there before is kept in ${replacedCopy}`);
    });
}
