import { directItem } from '@carb-diary/core/counting/items';
import { Format } from '@carb-diary/core/text/format';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { reportHtml } from './report-html';

const request = {
  person: samplePerson(),
  period: { from: '2026-06-08', to: '2026-06-14' },
  today: '2026-06-14',
};
const textOf = (html: string) => html.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');

test('users’ text stays text', async () => {
  const text = '<b>x</b>"';
  const meals = [sampleMeal({ note: text, items: [directItem('item', 1, text)] })];
  const html = await reportHtml(
    { ...request, person: samplePerson({ name: text }), meals },
    new Format('en'),
  );
  expect(html).not.toContain('<b>');
  expect(html).toContain('&lt;b&gt;x&lt;/b&gt;&quot;');
});

test('the French report has French figures, the convention, and one line for a run of empty days', async () => {
  const meals = [sampleMeal({ items: [directItem('item', 12.5)] })];
  const text = textOf(await reportHtml({ ...request, meals }, new Format('fr')));
  expect(text).toContain('Moyenne par jour 12,5 g');
  expect(text).toContain('comptés hors fibres');
  expect(text).toContain('Du lundi 8 juin 2026 au jeudi 11 juin 2026 · Rien de noté');
  expect(text).toContain('12:00 Déjeuner 12,5 g');
});

test('when conventions are mixed, each meal states its own', async () => {
  const meals = [sampleMeal(), sampleMeal({ type: 'dinner', fibreInCarbs: true })];
  const text = textOf(await reportHtml({ ...request, meals }, new Format('en')));
  expect(text).toMatch(/Lunch Fibre excluded 45.0 g.*Dinner Fibre included 45.0 g/);
});

test('it says so when it leaves the unfinished day out of the average', async () => {
  const meals = [sampleMeal(), sampleMeal({ day: request.today, items: [directItem('item', 5)] })];
  const text = textOf(await reportHtml({ ...request, meals }, new Format('en')));
  expect(text).toMatch(/Daily average 45.0 g.*14 Jun 2026 was not over/);
});
