import { expect, it } from 'vitest';
import { findWordSpans, normalizeHeadword, normalizeQuotes, sliceSpan } from './words';

it.each([
  ["She can't work part-time.", ['She', "can't", 'work', 'part-time']],
  ["He wrote 'rain' twice.", ['He', 'wrote', 'rain', 'twice']],
  ['😀 It isn’t 3.5 km', ['It', 'isn’t', '3.5', 'km']],
])('finds the words of %s', (text, expectedWords) => {
  expect(findWordSpans(text).map((span) => sliceSpan(text, span))).toEqual(expectedWords);
});

it('replaces curly quotes without changing offsets', () => {
  expect(normalizeQuotes('“Don’t”')).toBe('"Don\'t"');
});

it('normalizes the case, spacing and width of a headword', () => {
  expect(normalizeHeadword('  Take   ＣＡＲＥ of ')).toBe('take care of');
});
