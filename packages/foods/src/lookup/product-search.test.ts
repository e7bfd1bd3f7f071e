import { afterEach, beforeEach, expect, test } from 'vitest';
import { createProductSearch } from './product-search';
import { startLookupServices } from './test/lookup-services';

const CODE = '3017620422003';

let services;
let search;
beforeEach(async () => {
  services = await startLookupServices();
  search = createProductSearch({ offUrl: services.url, timeoutMs: 60_000 });
});
afterEach(() => services.close());

test("lists the products that can be looked up, named in the user's language", async () => {
  services.searches.set('pâte & co', [
    { code: CODE, product_name: 'Spread', product_name_fr: 'Pâte', brands: 'One, Two', quantity: '400 g' },
    { code: CODE },
    { code: '123', product_name: 'No barcode' },
    null,
  ]);
  expect(await search('pâte & co', 'fr')).toEqual({
    products: [{ barcode: CODE, name: 'Pâte', brand: 'One', quantity: '400 g' }],
  });
  expect(services.requests[0].headers['user-agent']).toMatch(/^CarbDiary/);
});

test('a text with no word asks nothing', async () => {
  expect(await search('a ?', 'en')).toEqual({ products: [] });
  expect(services.requests).toEqual([]);
});

test('keeps to 10 searches a minute', async () => {
  for (let i = 0; i < 10; i++) expect(await search('rice', 'en')).toEqual({ products: [] });
  expect(await search('rice', 'en')).toEqual({ failure: 'rateLimited' });
  expect(services.requests).toHaveLength(10);
});

test.each([
  ['rateLimited', (response) => response.writeHead(429).end()],
  ['badReply', (response) => response.writeHead(503).end('<html>Busy</html>')],
  ['badReply', (response) => response.writeHead(404).end('{}')],
  ['badReply', (response) => response.writeHead(200).end('{}')],
  ['unreachable', (response) => response.destroy()],
])('fails with %s (%#)', async (failure, answer) => {
  services.searches.set('rice', answer);
  expect(await search('rice', 'en')).toEqual({ failure });
});
