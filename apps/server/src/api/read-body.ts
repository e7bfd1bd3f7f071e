import type { Context } from 'hono';
import { ValidationError, type Schema } from 'yup';
import { Refusal } from './refusal';

export async function readJson(c: Context): Promise<unknown> {
  try {
    return await c.req.json();
  } catch {
    throw new Refusal('invalid-request');
  }
}

/** The request's JSON body as the schema casts it, without the fields that it does not name. */
export async function readBody<T>(c: Context, schema: Schema<T>): Promise<T> {
  const body = await readJson(c);
  try {
    return schema.validateSync(body, { stripUnknown: true });
  } catch (error) {
    // yup also throws plain errors, on values that it cannot turn into text.
    const field = ValidationError.isError(error) ? error.path : undefined;
    throw new Refusal('invalid-request', field ? { field } : {});
  }
}
