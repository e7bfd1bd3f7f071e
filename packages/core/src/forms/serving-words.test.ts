import { expect, test } from 'vitest';
import { severalPiecesIn } from './serving-words';

test.each([
  ['3 biscuits (33 g)', '3 biscuits'],
  ['33 g (2 tranches)', '2 tranches'],
  ...['30 g', '30g', '2 x 25 g', '1 slice (25 g)', '2 oz', '2.5 cups', '12 fl oz', '2/3 cup'].map((text) => [
    text,
    '',
  ]),
])('a serving of %j holds the pieces %j', (text, pieces) => expect(severalPiecesIn(text)).toBe(pieces));
