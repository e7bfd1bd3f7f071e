import type { Command } from 'commander';
import { cloudOption, dataOption } from '../data-option';

export function registerRestore(program: Command): void {
  program
    .command('restore')
    .description("replace the server's accounts and diaries with those of a backup")
    .argument('<file>')
    .addOption(dataOption())
    .addOption(cloudOption())
    .action(async (file: string, { data, cloud }: { data: string; cloud?: boolean }) => {
      const { accounts, records, replacedCopy } = cloud
        ? await (await import('@carb-diary/server/cloud/cloud-backup')).restoreCloud(process.env, file)
        : await (await import('@carb-diary/server/home/home-backup')).restoreHome(data, file);
      console.log(`Restored from ${file}. Accounts: ${accounts}. Records: ${records}.`);
      if (replacedCopy) console.log(`What was there before is kept in ${replacedCopy}`);
    });
}
