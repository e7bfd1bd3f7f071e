import { Format } from '@carb-diary/core/text/format';
import { samplePerson, samplePlan } from '@carb-diary/samples/records';
import { expect, it } from 'vitest';
import { planSheetHtml } from './sheet-html';
import { planSheetText } from './sheet-text';

it('gives each dish and the total, whole and halved, and never passes a part for the total', () => {
  const plans = [samplePlan(), samplePlan({ line: 'Surprise', note: 'No bread' })];
  const [, whole, part] = planSheetText(samplePerson(), plans, new Format('en'))
    .replaceAll('\u00a0', ' ')
    .split('\n\n');
  expect(whole.split('\n').slice(1)).toEqual([
    '• Pasta: 40.0 g (if half: 20.0 g)',
    '• Apple: 15.0 g (if half: 7.5 g)',
    'Total: 55.0 g (if half: 27.5 g)',
  ]);
  expect(part).toContain(
    '• Surprise: not counted\nTotal of the dishes counted: 55.0 g (if half: 27.5 g)\nNo bread',
  );
});

it('prints users’ text as text, with three boxes to tick for each dish', () => {
  const plan = samplePlan({ line: '<img>', note: '<script>' });
  const html = planSheetHtml(samplePerson({ name: '<u>' }), [plan], new Format('fr'));
  expect(html).not.toMatch(/<(img|script|u)>/);
  expect(html.match(/<i><\/i>/g)).toHaveLength(9);
  expect(html).toContain('27,5');
});
