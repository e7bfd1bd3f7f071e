import { LANGUAGES, type Language } from '@carb-diary/core/text/language';
import { REGION_OF_LANGUAGE, regionIncludesFibre, REGIONS, type Region } from '@carb-diary/core/text/region';
import { Option, type Command } from 'commander';
import { dataOption } from './data-option';

export interface CatalogOptions {
  lang: Language;
  region?: Region;
  fibre?: 'included' | 'excluded';
  data: string;
  json?: boolean;
}

export function withCatalogOptions(
  command: Command,
  fibreHelp = 'whether carbohydrate includes fibre (default: included in the US and Canada)',
): Command {
  return command
    .addOption(new Option('--lang <language>', 'the language of names').choices(LANGUAGES).default('en'))
    .addOption(
      new Option(
        '--region <region>',
        'whose foods, words and labels (default: US in English, FR in French)',
      ).choices(REGIONS),
    )
    .addOption(new Option('--fibre <convention>', fibreHelp).choices(['included', 'excluded']))
    .addOption(dataOption())
    .option('--json', 'print one line of JSON for each input')
    .hook('preAction', (called) => {
      const { region, fibre } = called.opts<CatalogOptions>();
      if (region && !fibre)
        called.setOptionValue('fibre', regionIncludesFibre(region) ? 'included' : 'excluded');
    });
}

/** By default, the convention of the region's labels. */
export function fibreInCarbsOf({ fibre, lang }: CatalogOptions): boolean {
  return fibre ? fibre === 'included' : regionIncludesFibre(REGION_OF_LANGUAGE[lang]);
}
