import { hasValidCheckDigit } from '@carb-diary/core/records/barcode';
import { LANGUAGES } from '@carb-diary/core/text/language';
import type { Lookup } from '@carb-diary/foods/lookup/product';
import { Hono } from 'hono';
import { object, string } from 'yup';
import type { ApiEnv } from '../api-env';
import { readBody } from '../read-body';

const request = object({
  barcode: string().strict().required().test(hasValidCheckDigit),
  language: string().required().oneOf(LANGUAGES),
});

/** Looks a product up for the web app, which UPCitemdb refuses. What was scanned stays out of the URL. */
export function lookupRoutes(lookup: Lookup): Hono<ApiEnv> {
  return new Hono<ApiEnv>().post('/api/lookup', async (c) => {
    const { barcode, language } = await readBody(c, request);
    return c.json(await lookup(barcode, language));
  });
}
