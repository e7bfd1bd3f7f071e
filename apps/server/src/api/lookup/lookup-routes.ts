import { hasValidCheckDigit } from '@carb-diary/core/records/barcode';
import { LANGUAGES } from '@carb-diary/core/text/language';
import { SEARCH_LENGTH } from '@carb-diary/foods/lookup/product-search';
import { Hono } from 'hono';
import { object, string } from 'yup';
import type { ApiEnv } from '../api-env';
import type { ApiServices } from '../api-services';
import { readBody } from '../read-body';

const request = object({
  barcode: string().strict().required().test(hasValidCheckDigit),
  language: string().required().oneOf(LANGUAGES),
});

const searchRequest = request
  .pick(['language'])
  .shape({ text: string().strict().required().max(SEARCH_LENGTH) });

/** Looks products up for the web app, which UPCitemdb refuses. What was scanned or typed stays out of the URL. */
export function lookupRoutes({ lookup, searchProducts }: ApiServices): Hono<ApiEnv> {
  return new Hono<ApiEnv>()
    .post('/api/lookup', async (c) => {
      const { barcode, language } = await readBody(c, request);
      return c.json(await lookup(barcode, language));
    })
    .post('/api/lookup/search', async (c) => {
      const { text, language } = await readBody(c, searchRequest);
      return c.json(await searchProducts(text, language));
    });
}
