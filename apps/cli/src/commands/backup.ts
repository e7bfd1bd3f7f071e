import type { Command } from 'commander';
import { cloudOption, dataOption } from '../data-option';

export function registerBackup(program: Command): void {
  program
    .command('backup')
    .description('write every account and diary to a file; the server may be running')
    .argument('<file>')
    .addOption(dataOption())
    .addOption(cloudOption())
    .action(async (file: string, { data, cloud }: { data: string; cloud?: boolean }) => {
      const { accounts, records } = cloud
        ? await (await import('@carb-diary/server/cloud/cloud-backup')).backUpCloud(process.env, file)
        : await (await import('@carb-diary/server/home/home-backup')).backUpHome(data, file);
      console.log(`Backed up to ${file}. Accounts: ${accounts}. Records: ${records}.`);
    });
}
