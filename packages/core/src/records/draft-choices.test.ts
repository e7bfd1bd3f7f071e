import { expect, test } from 'vitest';
import { directItem } from '../counting/items';
import { momentAt } from './days';
import { hasStaleChoices, newDraft, replacedBy } from './drafts';

const start = new Date('2026-06-12T10:00:00Z');
const after = (minutes) => new Date(start.getTime() + minutes * 60_000);
const blank = newDraft({ id: 'lea', fibreInCarbs: false }, { id: 'phone', name: '' }, () => 'id', start);
const moment = momentAt('2026-06-11', '12:30');
const again = { items: [directItem('item', 40)], type: null, moment: null, hypo: false };

test('a chosen date outlasts a pause, but not a meal that was never begun', () => {
  expect(hasStaleChoices({ ...blank, moment }, after(35))).toBe(false);
  expect(hasStaleChoices({ ...blank, moment }, after(300))).toBe(true);
  expect(hasStaleChoices({ ...blank, moment, line: 'toast' }, after(300))).toBe(false);
  expect(hasStaleChoices(blank, after(300))).toBe(false);
});

test('a meal logged again takes the chosen date and type, unless they are of an abandoned meal', () => {
  const chosen = { ...blank, moment, type: 'lunch' };
  expect(replacedBy(chosen, again, after(1))).toMatchObject({ moment, type: 'lunch', items: again.items });
  expect(replacedBy({ ...chosen, line: 'toast' }, again, after(1))).toMatchObject({ moment, line: '' });
  expect(replacedBy({ ...chosen, line: 'toast' }, again, after(3000))).toMatchObject({
    moment: null,
    type: null,
  });
});

test('a copy brings its own date and type', () => {
  const copy = { ...again, moment: momentAt('2026-06-10', '19:00'), type: 'dinner' };
  expect(replacedBy({ ...blank, moment, type: 'lunch' }, copy, start)).toMatchObject(copy);
});
