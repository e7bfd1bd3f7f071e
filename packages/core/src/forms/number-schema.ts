import { string, type StringSchema } from 'yup';
import { parseTypedNumber, type NumberField } from './typed-number';

/** Forms report a problem as a code with its limit; the app words it in the user's language. */
export type FieldProblem =
  | { code: 'required' | 'notANumber' | 'notAYear' | 'ambiguous' }
  | { code: 'tooLong' | 'tooSmall' | 'tooLarge'; limit: number };

/** As a yup message, which form libraries need to be text: `tooLarge:5000`. */
export function problemMessage(problem: FieldProblem): string {
  return 'limit' in problem ? `${problem.code}:${problem.limit}` : problem.code;
}

export interface NumberRule extends NumberField {
  min: number;
  max: number;
  optional?: boolean;
}

/** Null when the text is a number within the rule, or is blank and optional. */
export function numberProblem(text: string, rule: NumberRule): FieldProblem | null {
  const { value, problem } = parseTypedNumber(text, rule);
  if (problem === 'empty') return rule.optional ? null : { code: 'required' };
  if (problem) return { code: problem };
  if (value < rule.min) return { code: 'tooSmall', limit: rule.min };
  return value > rule.max ? { code: 'tooLarge', limit: rule.max } : null;
}

/** A form field that holds a number as it was typed. */
export function typedNumberSchema(rule: NumberRule): StringSchema<string> {
  return string()
    .defined()
    .test('number', (text, context) => {
      const problem = numberProblem(text, rule);
      return problem ? context.createError({ message: problemMessage(problem) }) : true;
    });
}
