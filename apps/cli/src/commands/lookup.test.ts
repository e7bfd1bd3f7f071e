import { offNutrition } from '@carb-diary/foods/lookup/test/off-nutrition';
import { startLookupServices } from '@carb-diary/foods/lookup/test/lookup-services';
import { Command } from 'commander';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { registerLookup } from './lookup';

const CODE = '3017620422003';

let services;
let printed;
beforeEach(async () => {
  services = await startLookupServices();
  vi.stubEnv('CARB_DIARY_OFF_URL', services.url);
  vi.stubEnv('CARB_DIARY_UPCITEMDB_URL', services.url);
  printed = [];
  vi.spyOn(console, 'log').mockImplementation((line) => printed.push(line));
});
afterEach(async () => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  await services.close();
});

async function lookup(...words) {
  const program = new Command();
  registerLookup(program);
  await program.parseAsync(['lookup', ...words], { from: 'user' });
  return printed.join('\n');
}

test('prints a product flat, per 100 g, with blanks for what is unknown', async () => {
  services.off.set(CODE, {
    product_name: 'Bar',
    serving_size: '30 g',
    nutrition: offNutrition({ carbohydrates: 24 }, { per: 'serving' }),
  });
  expect(JSON.parse(await lookup(CODE, '--json'))).toMatchObject({
    found: true,
    source: 'openfoodfacts',
    food: {
      name: 'Bar',
      barcode: CODE,
      unit: 'g',
      carbs: 80,
      fat: null,
      portions: [{ label: 'serving', grams: 30 }],
    },
  });
});

test('credits the source in its text', async () => {
  services.off.set(CODE, { product_name_fr: 'Barre', nutrition: offNutrition({ carbohydrates: 57.5 }) });
  expect(await lookup(CODE, '--lang', 'fr')).toMatch(/^Barre\n.*Glucides +57,5 g.*Open Food Facts/s);
});

test('an unknown product is an answer', async () => {
  expect(JSON.parse(await lookup(CODE, '--json'))).toEqual({
    found: false,
    source: null,
    food: null,
    reason: 'notFound',
  });
});

test('a service that cannot say is an error', async () => {
  services.off.set(CODE, (response) => response.writeHead(429).end());
  await expect(lookup(CODE)).rejects.toThrow('too many requests');
});

test.each([
  ['../../x', '8 to 14 digits'],
  ['3017620422004', 'check digit'],
])('refuses %s without asking anyone', async (code, message) => {
  await expect(lookup(code)).rejects.toThrow(message);
  expect(services.requests).toEqual([]);
});
