import { ArraySchema, LazySchema, ObjectSchema, type ISchema, type Schema } from 'yup';

type Check = (value: unknown) => boolean;

/** How yup keeps a rule. */
interface Rule {
  OPTIONS: { skipAbsent?: boolean; test: (this: object, value: unknown, context: object) => unknown };
}

interface Internals {
  internalTests: Record<string, Rule | undefined>;
  tests: Rule[];
  conditions: unknown[];
}

function ownRules(schema: Schema): Check[] {
  const { internalTests, tests, conditions } = schema as unknown as Internals;
  if (conditions.length > 0) throw new Error('A quick check cannot follow `when`');
  const context = { schema, resolve: (limit: unknown) => limit, createError: () => false };
  return [...Object.values(internalTests), ...tests]
    .filter((rule) => rule !== undefined)
    .map(
      ({ OPTIONS: { skipAbsent, test } }) =>
        (value) =>
          (skipAbsent === true && isAbsent(value)) || test.call(context, value, context) === true,
    );
}

function isAbsent(value: unknown): boolean {
  return value === null || value === undefined;
}

function innerRules(schema: Schema): Check[] {
  if (schema instanceof ObjectSchema) {
    return Object.entries(schema.fields).map(([name, field]) => {
      const check = quickCheck(field as Schema);
      return (value) => isAbsent(value) || check((value as Record<string, unknown>)[name]);
    });
  }
  if (!(schema instanceof ArraySchema) || !schema.innerType) return [];
  const check = quickCheck(schema.innerType);
  // Spread, since `every` would skip a hole.
  return [(value) => isAbsent(value) || [...(value as unknown[])].every(check)];
}

function compile(schema: ISchema<unknown>): Check {
  if (schema instanceof LazySchema) return (value) => quickCheck(schema.resolve({ value }))(value);
  const checks = [...ownRules(schema as Schema), ...innerRules(schema as Schema)];
  return (value) => checks.every((check) => check(value));
}

const compiled = new WeakMap<object, Check>();

/**
 * Whether a value strictly meets a schema that has no `ref` or `when`. It runs the schema's own rules
 * without yup's bookkeeping of paths and errors, which is most of the cost of storing a meal.
 */
export function quickCheck(schema: ISchema<unknown>): Check {
  const check = compiled.get(schema) ?? compile(schema);
  compiled.set(schema, check);
  return check;
}
