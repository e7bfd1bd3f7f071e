import type { Command } from 'commander';
import { dataOption } from '../data-option';

export function registerBackup(program: Command): void {
  program
    .command('backup')
    .description('write every account and diary to a file; the server may be running')
    .argument('<file>')
    .addOption(dataOption())
    .action(async (file: string, { data }: { data: string }) => {
      const { backUpHome } = await import('@carb-diary/server/home/home-backup');
      const { accounts, records } = await backUpHome(data, file);
      console.log(`Backed up to ${file}. Accounts: ${accounts}. Records: ${records}.`);
    });
}
