import { applyCorrections } from '@mynah/shared';
import { expect, it } from 'vitest';
import { convertDeletion, locateQuote } from './locateQuote';

it('locates the requested occurrence', () => {
  expect(locateQuote('I go and he go.', 'go', 2)).toEqual({ start: 12, end: 14 });
});

it('does not count a match inside a word', () => {
  expect(locateQuote('A year ago I go there.', 'go', 1)).toEqual({ start: 13, end: 15 });
});

it('matches a straight apostrophe to a curly one, in UTF-16 offsets', () => {
  expect(locateQuote('😀😀 She don’t like coffee.', "don't", 1)).toEqual({ start: 9, end: 14 });
});

it.each([0, 2, 1.5, -1])('throws for occurrence %d of a quote that occurs once', (occurrence) => {
  expect(() => locateQuote('He go.', 'go', occurrence)).toThrow(/absent/);
});

it('throws for a blank quote', () => {
  expect(() => locateQuote('He go.', ' ', 1)).toThrow(/absent/);
});

it.each([
  ['I am agree.', 'am', 'I', 'I agree.'],
  ['We discussed about.', 'about', 'discussed', 'We discussed.'],
  ['I think, that it works.', ',', 'think', 'I think that it works.'],
  ['Yes. The life is good.', 'The', 'Life', 'Yes. Life is good.'],
])(
  'converts the deletion in "%s" to a replacement of a neighbouring word',
  (input, quote, suggestion, expectedText) => {
    const correction = convertDeletion(input, locateQuote(input, quote, 1));

    expect(correction.suggestion).toBe(suggestion);
    expect(applyCorrections(input, [correction])).toBe(expectedText);
  },
);
