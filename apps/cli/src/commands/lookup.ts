import { hasValidCheckDigit, parseBarcode } from '@carb-diary/core/records/barcode';
import { LANGUAGES, type Language } from '@carb-diary/core/text/language';
import { Option, type Command } from 'commander';

export function registerLookup(program: Command): void {
  program
    .command('lookup')
    .description('look a barcode up in Open Food Facts, then UPCitemdb')
    .argument('<code>', 'the 8 to 14 digits under the bars')
    .addOption(new Option('--lang <language>', 'the language of the name').choices(LANGUAGES).default('en'))
    .option('--json', 'print one line of JSON')
    .action(async (code: string, { lang, json }: { lang: Language; json?: boolean }) => {
      const barcode = parseBarcode(code);
      if (!barcode) throw new Error('A barcode has 8 to 14 digits.');
      if (!hasValidCheckDigit(barcode)) throw new Error('The check digit is wrong: one digit is mistyped.');
      const { printLookup } = await import('./print-lookup');
      await printLookup(barcode, lang, json === true);
    });
}
