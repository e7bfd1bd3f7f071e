import { LANGUAGES, type Language } from '@carb-diary/core/text/language';
import { Option, type Command } from 'commander';
import { dataOption } from './data-option';

export interface CatalogOptions {
  lang: Language;
  fibre?: 'included' | 'excluded';
  data: string;
  json?: boolean;
}

export function withCatalogOptions(
  command: Command,
  fibreHelp = 'whether carbohydrate includes fibre (default: included in English, excluded in French)',
): Command {
  return command
    .addOption(new Option('--lang <language>', 'the language of names').choices(LANGUAGES).default('en'))
    .addOption(new Option('--fibre <convention>', fibreHelp).choices(['included', 'excluded']))
    .addOption(dataOption())
    .option('--json', 'print one line of JSON for each input');
}

/** By default, the convention of the language's own table. */
export function fibreInCarbsOf({ fibre, lang }: CatalogOptions): boolean {
  return fibre ? fibre === 'included' : lang === 'en';
}
