import { PERSON_COLORS } from '@carb-diary/core/records/person';
import { expect, test } from 'vitest';
import { themeOf } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

const GROUNDS = ['ground', 'surface', 'sunken', 'accentWash', 'cautionWash', 'dangerWash'];
const PAIRS = [
  ...['text', 'muted', 'accent', 'danger', 'caution'].flatMap((tone) =>
    GROUNDS.map((ground) => [tone, ground]),
  ),
  ['onAccent', 'accent'],
  ['onAmber', 'amber'],
  ['ground', 'text'],
  ['ground', 'danger'],
];

test.each(['light', 'dark'])('every text colour has a contrast of 4.5 in %s', (scheme) => {
  const faint = PERSON_COLORS.flatMap((color) => {
    const theme = themeOf(scheme, color);
    return PAIRS.filter(([tone, ground]) => contrast(theme[tone], theme[ground]) < 4.5).map((pair) => [
      color,
      ...pair,
    ]);
  });
  expect(faint).toEqual([]);
});
