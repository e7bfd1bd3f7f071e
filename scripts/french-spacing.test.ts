import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

/** A line must not break before ? ! : ; or inside « », nor between a figure and its unit. */
const BAD_SPACE = / [?!:;»]|« |«[^\u00a0]|[^\u00a0]»|\p{L}[?!;]|\d (g|ml|kcal|Mo)\b/u;

const sources = ['apps', 'packages']
  .flatMap((group) => readdirSync(group).map((name) => join(group, name, 'src')))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
  .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|[\\/]test[\\/]/.test(file));

/** The texts under a property or a constant named `fr`. */
function frenchTexts(node, french = false) {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) return french ? [node.text] : [];
  const texts = [];
  ts.forEachChild(
    node,
    (child) => void texts.push(...frenchTexts(child, french || node.name?.text === 'fr')),
  );
  return texts;
}

test('French texts have no-break spaces where French typography asks for them', () => {
  const texts = sources.flatMap((file) =>
    frenchTexts(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest)),
  );
  expect(texts).toContain('Qui mange\u00a0?');
  expect(texts.filter((text) => BAD_SPACE.test(text))).toEqual([]);
});
