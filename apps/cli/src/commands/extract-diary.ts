import type { Command } from 'commander';

export function registerExtractDiary(program: Command): void {
  program
    .command('extract-diary')
    .description("write one account's diary from a server's backup, as a file that the app imports")
    .argument('<backup>', 'a file written by the backup command, at home or in the cloud')
    .argument('<email>', "the account's address")
    .argument('<file>', 'the new file, such as diary.json')
    .option('--person <name>', 'only this person and their meals')
    .action(async (backupFile: string, email: string, file: string, { person }: { person?: string }) => {
      const { extractDiary } = await import('@carb-diary/server/backup/extract-diary');
      const { files, backedUpAt, persons, meals } = await extractDiary({
        backupFile,
        email,
        file,
        personName: person,
      });
      console.log(
        `Wrote ${files.join(' and ')}, as backed up at ${backedUpAt}. Persons: ${persons}. Meals: ${meals}.`,
      );
      console.log('Import it in the app, signed in to that account: Settings → Import a diary.');
    });
}
