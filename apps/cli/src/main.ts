import { Command } from 'commander';
import { version } from '../package.json';
import { registerBackup } from './commands/backup';
import { registerCount } from './commands/count';
import { registerDeploy } from './commands/deploy';
import { registerExtractDiary } from './commands/extract-diary';
import { registerImport } from './commands/import';
import { registerLookup } from './commands/lookup';
import { registerResetPassword } from './commands/reset-password';
import { registerRestore } from './commands/restore';
import { registerSearch } from './commands/search';
import { registerServe } from './commands/serve';

const program = new Command('carb-diary')
  .description('A carbohydrate counter and food diary for families.')
  .version(version)
  .showHelpAfterError('Add --help to see the usage.');

// Each command imports its heavy code inside its action, so that the others start quickly.
const COMMANDS: ((program: Command) => void)[] = [
  registerServe,
  registerBackup,
  registerRestore,
  registerExtractDiary,
  registerResetPassword,
  registerDeploy,
  registerSearch,
  registerCount,
  registerLookup,
  registerImport,
];
for (const register of COMMANDS) register(program);

// A reader such as `head` may close the pipe before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
