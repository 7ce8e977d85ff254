import { expect, it } from 'vitest';
import { isKnownWord } from './isKnownWord';

it.each([
  'color',
  'colour',
  'traveled',
  'travelled',
  'organising',
  'mice',
  'Monday',
  'isn’t',
  "sister's",
  "parents'",
  'part-time',
  'café',
  'naïve',
  'wifi',
])('accepts "%s"', (word) => {
  expect(isKnownWord(word)).toBe(true);
});

it.each(['', 'recieve', 'buyed', 'informations', 'dont', 'part-tyme'])('rejects "%s"', (word) => {
  expect(isKnownWord(word)).toBe(false);
});
