import { INSTALLABLE_TABLES } from '@carb-diary/foods/tables/registry';
import { Option, type Command } from 'commander';
import { withCatalogOptions, type CatalogOptions } from '../food-options';

export interface ImportOptions extends CatalogOptions {
  dryRun?: boolean;
  replaceEdited?: boolean;
  per?: '100g' | 'portion';
  dateOrder?: 'day-first' | 'month-first' | 'year-first';
  carbUnit?: 'grams' | 'exchanges';
}

export function registerImport(program: Command): void {
  const tables = INSTALLABLE_TABLES.map(({ name }) => name).join(', ');
  withCatalogOptions(
    program.command('import'),
    "whether a list's carbohydrate includes fibre, or how to count a diary's",
  )
    .description(`add ${tables} or a list of foods to a server's shared foods, or preview a diary`)
    .argument('<files...>', "a CSV file or an xlsx workbook, or a food table's several files")
    .option('--dry-run', 'show what the file holds, and change nothing')
    .option('--replace-edited', "take a list's figures even for foods edited by hand")
    .addOption(
      new Option('--per <amount>', "what a list's figures are for, where it does not say").choices([
        '100g',
        'portion',
      ]),
    )
    .addOption(
      new Option('--date-order <order>', "how a diary's dates are written").choices([
        'day-first',
        'month-first',
        'year-first',
      ]),
    )
    .addOption(
      new Option('--carb-unit <unit>', 'what a mySugr diary counts in, where its header is unclear').choices([
        'grams',
        'exchanges',
      ]),
    )
    .action(async (files: [string, ...string[]], options: ImportOptions) =>
      (await import('./import-file')).importFiles(files, options),
    );
}
