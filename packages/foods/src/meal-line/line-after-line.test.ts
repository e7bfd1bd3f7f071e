import { foodItem } from '@carb-diary/core/counting/items';
import { expect, test } from 'vitest';
import { lineWithout } from './line-part';
import { mealCounter, shownCount } from './test/whole-meals';

// A meal is often entered in several goes: Return turns the counted parts into items, and the line starts again.

const counter = mealCounter();
const count = (line, beside = []) => counter({ region: 'GB', lang: 'en', line }, { beside });
const itemsOf = ({ counted }) => counted.map(({ item }) => item);

test('guesses that are entered one line after another hide 3 g at most between them', () => {
  const lines = 'lettuce tomato cucumber mustard mushrooms spinach mayonnaise radishes'.split(' ');
  const items = [];
  for (const line of [...lines, ...lines]) items.push(...itemsOf(count(line, items)));
  const hidden = (some) => some.reduce((sum, { leeway }) => sum + leeway, 0);
  expect(hidden(lines.flatMap((line) => itemsOf(count(line)))) * 2).toBeGreaterThan(3);
  expect(hidden(items)).toBeGreaterThan(1);
  expect(hidden(items)).toBeLessThanOrEqual(3.001);
});

test('a guess stays one as an item, until it is given an amount', () => {
  const [banana, lettuce] = itemsOf(count('100 g banana and lettuce'));
  expect(banana).not.toHaveProperty('leeway');
  expect(lettuce.leeway).toBeGreaterThan(0);
  expect(foodItem(lettuce.id, lettuce, { ...lettuce, count: 2 }, false)).not.toHaveProperty('leeway');
});

test.each(['2 weetabix with milk and a banana', '30 g cheerios with milk', '2 slices of toast with jam'])(
  'what is proposed in "%s" does not move when the rest become items',
  (line) => {
    const whole = count(line);
    const counted = whole.counted.map(({ part }) => part);
    const rest = count(lineWithout(line, counted), itemsOf(whole));
    expect(rest.proposed).toHaveLength(1);
    expect(shownCount(whole)).toContain(shownCount(rest));
  },
);
