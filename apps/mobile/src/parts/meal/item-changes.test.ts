import { directItem } from '@carb-diary/core/counting/items';
import { expect, test } from 'vitest';
import { swapped } from './item-changes';

const [soup, burger, bun, patty, pear] = ['soup', 'burger', 'bun', 'patty', 'pear'].map((id) =>
  directItem(id, 10),
);

test('parts take the place of their dish, and an undo takes back those that are left', () => {
  expect(swapped([soup, burger, pear], [burger], [bun, patty])).toEqual([soup, bun, patty, pear]);
  expect(swapped([soup, patty, pear], [bun, patty], [burger])).toEqual([soup, burger, pear]);
});

test('a removed item returns to its place, and only once', () => {
  const restored = swapped([soup, pear], [], [burger], 1);
  expect(restored).toEqual([soup, burger, pear]);
  expect(swapped(restored, [], [burger], 1)).toEqual(restored);
});
