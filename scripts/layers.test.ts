import { ESLint } from 'eslint';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';

const APP = 'apps/mobile/src';
const RULES = ['import/no-restricted-paths', 'no-restricted-imports'];

// These two rules need no types, and loading the types is what makes lint slow.
const eslint = new ESLint({
  overrideConfig: typescript.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => RULES.includes(ruleId),
});

const moduleIn = (folder) =>
  `${folder}/${readdirSync(`${APP}/${folder}`, { recursive: true })
    .find((file) => /^[^.]+\.tsx?$/.test(file))
    .replace(/\.tsx?$/, '')}`;

async function brokenRules(folder, imported) {
  const [{ messages }] = await eslint.lintText(`import '${imported}';\n`, { filePath: `${folder}/new.ts` });
  return messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['platform', 'i18n'],
  ['i18n', 'ui'],
  ['ui', 'state'],
  ['state', 'parts'],
  ['parts', 'features/meal'],
  ['features/meal', 'shell'],
  ['shell', 'app'],
])('%s is below %s', async (lower, higher) => {
  expect(await brokenRules(`${APP}/${lower}`, `@/${moduleIn(higher)}`)).toEqual([RULES[0]]);
  expect(await brokenRules(`${APP}/${higher}`, `@/${moduleIn(lower)}`)).toEqual([]);
});

test('a feature imports its own files and no other feature, by any path', async () => {
  const meal = `${APP}/features/meal`;
  expect(await brokenRules(meal, `@/${moduleIn('features/meal')}`)).toEqual([]);
  expect(await brokenRules(meal, `@/${moduleIn('features/diary')}`)).toEqual([RULES[0]]);
  expect(await brokenRules(meal, `../../${moduleIn('features/diary')}`)).toEqual([RULES[0]]);
});

test('a package imports only those below it', async () => {
  expect(await brokenRules('packages/core/src', '@carb-diary/foods/catalog')).toEqual([RULES[1]]);
  expect(await brokenRules('packages/foods/src', '@carb-diary/core/text/fold')).toEqual([]);
});
