import type { FieldProblem } from '@carb-diary/core/forms/number-schema';
import { useFormat } from './language';
import { defineStrings, useStrings } from './strings';

const strings = defineStrings<Record<FieldProblem['code'], (limit: string) => string>>({
  en: {
    required: () => 'Fill this in',
    notANumber: () => 'Type a number, such as 12.5',
    notAYear: () => 'Type the year in four digits, such as 2019',
    ambiguous: () => 'Thousands or decimals? Type it like 1250 or 1.25',
    tooLong: (limit) => `At most ${limit} characters`,
    tooSmall: (limit) => `At least ${limit}`,
    tooLarge: (limit) => `At most ${limit}`,
  },
  fr: {
    required: () => 'À remplir',
    notANumber: () => 'Saisissez un nombre, par exemple 12,5',
    notAYear: () => 'Saisissez l’année en quatre chiffres, par exemple 2019',
    ambiguous: () => 'Milliers ou décimales\u00a0? Écrivez par exemple 1250 ou 1,25',
    tooLong: (limit) => `${limit} caractères au plus`,
    tooSmall: (limit) => `Au moins ${limit}`,
    tooLarge: (limit) => `Au plus ${limit}`,
  },
});

/** Words a schema's message, such as `tooLarge:5000`. `own` has a form's own codes. */
export function useProblemText(own: Record<string, string> = {}): (message: string) => string {
  const texts: Record<string, (limit: string) => string> = useStrings(strings);
  const format = useFormat();
  return (message) => {
    const [code = '', limit = '0'] = message.split(':');
    return own[code] ?? texts[code]?.(format.number(Number(limit), 2)) ?? message;
  };
}
