import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLookup } from './lookup';
import { startLookupServices } from './test/lookup-services';
import { offNutrition } from './test/off-nutrition';

const CODE = '3017620422003';
const SPREAD = { product_name: 'Spread', nutrition: offNutrition({ carbohydrates: 57 }) };
const ITEM = { ean: CODE, title: 'Hazelnut spread 400g', brand: 'Sample' };

let services;
beforeEach(async () => {
  services = await startLookupServices();
});
afterEach(async () => {
  vi.useRealTimers();
  await services.close();
});

const lookupWith = (settings = {}) =>
  createLookup({ offUrl: services.url, upcitemdbUrl: services.url, timeoutMs: 60_000, ...settings });
const asked = () => services.requests.map(({ service, code }) => `${service} ${code}`);
const status =
  (code, headers = {}, body = '{}') =>
  (response) =>
    response.writeHead(code, headers).end(body);
const later = (ms) => vi.setSystemTime(Date.now() + ms);

test('Open Food Facts is asked first, by an app that names itself', async () => {
  services.off.set(CODE, SPREAD);
  const { product } = await lookupWith({ contact: 'me@example.test' })(CODE, 'en');
  expect(product).toMatchObject({
    source: 'openfoodfacts',
    food: { barcode: CODE, nutrition: { carbs: 57 } },
  });
  expect(asked()).toEqual([`off ${CODE}`]);
  expect(services.requests[0].url.searchParams.get('fields').split(',')).toContain('nutrition');
  expect(services.requests[0].headers['user-agent']).toMatch(/^CarbDiary\/[\d.]+ \(me@example\.test\)$/);
});

test('UPCitemdb gives a name and a brand, and no figure', async () => {
  services.upcitemdb.set(CODE, { ...ITEM, title: 'x'.repeat(300) });
  const { product } = await lookupWith()(CODE, 'en');
  expect(product).toMatchObject({
    source: 'upcitemdb',
    food: { name: 'x'.repeat(80), brand: 'Sample', nutrition: { carbs: null } },
    cautions: [],
  });
});

test('a name found while Open Food Facts is down says that the nutrients may exist', async () => {
  services.off.set(CODE, status(503));
  services.upcitemdb.set(CODE, ITEM);
  expect((await lookupWith()(CODE, 'en')).product.cautions).toEqual(['nutrientsUnavailable']);
});

test('a UPC-E is asked for expanded, then as printed', async () => {
  services.off.set('04252614', SPREAD);
  expect((await lookupWith()('04252614', 'en')).product.food.name).toBe('Spread');
  expect(asked()).toEqual(['off 0042100005264', 'off 04252614']);
});

test('a browser does not call UPCitemdb', async () => {
  expect(await lookupWith({ inBrowser: true })(CODE, 'en')).toEqual({ failure: 'notFound' });
  expect(asked()).toEqual([`off ${CODE}`]);
  expect(services.requests[0].headers['x-user-agent']).toMatch(/^CarbDiary/);
});

test.each([
  ['notFound', undefined, undefined],
  ['notFound', undefined, status(400, {}, '{"code":"INVALID_UPC"}')],
  ['rateLimited', status(429), undefined],
  ['rateLimited', undefined, status(429)],
  ['badReply', status(502, {}, '<html>Bad gateway</html>'), undefined],
  ['badReply', status(200, {}, '<html>Sign in to the Wi-Fi</html>'), undefined],
  ['badReply', undefined, status(200, {}, 'null')],
])('fails with %s (%#)', async (failure, off, upcitemdb) => {
  services.off.set(CODE, off);
  services.upcitemdb.set(CODE, upcitemdb);
  expect(await lookupWith()(CODE, 'en')).toEqual({ failure });
});

test('a service that never answers times out', async () => {
  services.off.set(CODE, () => {});
  expect(await lookupWith({ timeoutMs: 20 })(CODE, 'en')).toEqual({ failure: 'timeout' });
});

test('with no network, trying again does not spend the quota', async () => {
  const lookup = lookupWith();
  for (const service of [services.off, services.upcitemdb])
    service.set(CODE, (response) => response.destroy());
  for (let i = 0; i < 16; i++) expect(await lookup(CODE, 'en')).toEqual({ failure: 'unreachable' });
});

test('a connection that drops halfway through the reply is out of reach', async () => {
  services.off.set(CODE, (response) =>
    response.writeHead(200).write('{"product":', () => response.destroy()),
  );
  expect(await lookupWith()(CODE, 'en')).toEqual({ failure: 'unreachable' });
});

test('keeps to 15 and 6 requests a minute, and to 100 a day', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const lookup = lookupWith();
  const sent = (name) => services.requests.filter(({ service }) => service === name).length;
  for (let i = 0; i < 20; i++) await lookup(CODE, 'en');
  expect([sent('off'), sent('upcitemdb')]).toEqual([15, 6]);
  expect(await lookup(CODE, 'en')).toEqual({ failure: 'rateLimited' });
  for (let i = 0; i < 110; i++) {
    later(61_000);
    await lookup(CODE, 'en');
  }
  expect([sent('off'), sent('upcitemdb')]).toEqual([125, 100]);
});

test.each([
  ['Retry-After', () => status(429, { 'Retry-After': '600' })],
  [
    'X-RateLimit-Reset',
    () =>
      status(200, {
        'X-RateLimit-Remaining': '0',
        'X-RateLimit-Reset': `${Math.floor(Date.now() / 1000) + 600}`,
      }),
  ],
])('stays away for as long as %s says', async (_, answer) => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const lookup = lookupWith();
  services.upcitemdb.set(CODE, answer());
  await lookup(CODE, 'en');
  services.upcitemdb.set(CODE, ITEM);
  later(590_000);
  expect(await lookup(CODE, 'en')).toEqual({ failure: 'rateLimited' });
  later(11_000);
  expect((await lookup(CODE, 'en')).product.food.name).toBe(ITEM.title);
});
