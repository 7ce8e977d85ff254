import { expect, it } from 'vitest';
import { findSentenceSpans } from './sentences';
import { sliceSpan } from './words';

it.each([
  'Dr. Lee lives 3.5 km away.',
  'I wake at 6 a.m. every day.',
  'At 7 a.m. I get up.',
  'In the U.S. I worked as a nurse.',
  'When I finish at 5 p.m. I go home.',
  'I cook, and at 7 p.m. I eat.',
  '"Why?" she asked.',
  'I read J. K. Rowling on example.com.',
  'I love it! 😀',
  'Well... maybe not.',
])('finds one sentence in %s', (text) => {
  expect(findSentenceSpans(text)).toEqual([{ start: 0, end: text.length }]);
});

it.each([
  [' I ran. she walked!\n', ['I ran.', 'she walked!']],
  ['I left at 6 p.m. Then I slept.', ['I left at 6 p.m.', 'Then I slept.']],
  ['On Sundays I wake at 9 a.m. I eat late.', ['On Sundays I wake at 9 a.m.', 'I eat late.']],
  ['I went home.Then I slept', ['I went home.', 'Then I slept']],
])('splits %j into sentences', (text, expectedSentences) => {
  expect(findSentenceSpans(text).map((span) => sliceSpan(text, span))).toEqual(expectedSentences);
});

it('finds no sentence in blank text', () => {
  expect(findSentenceSpans('  ')).toEqual([]);
});
