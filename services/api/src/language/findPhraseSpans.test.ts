import { containsSpan, sliceSpan } from '@mynah/shared';
import { expect, it } from 'vitest';
import { findPhraseSpans } from './findPhraseSpans';

it.each([
  ['pick up', 'I picked my son up.', ['picked', 'up']],
  ['pick up', 'Picking up the kids is my job.', ['Picking up']],
  ['pick up', 'I pick him up every day.', ['pick', 'up']],
  ['take my time', 'She takes her time.', ['takes her time']],
  ['take for granted', 'We took it for granted.', ['took', 'for granted']],
  ['make a mistake', 'He made a big mistake.', ['made a', 'mistake']],
  ['depend on', 'It depends entirely on you.', ['depends', 'on']],
  ['boarding pass', 'Show your boarding passes.', ['boarding passes']],
  ['there is', 'There’s a cat.', ['There’s']],
  ["I'm afraid so", 'I am afraid so.', ['I am afraid so']],
  ['give up', '😀 Never give up.', ['give up']],
])('finds "%s" in "%s"', (phrase, text, expectedRuns) => {
  const occurrences = findPhraseSpans(text, phrase);

  expect(occurrences.map((spans) => spans.map((span) => sliceSpan(text, span)))).toEqual([expectedRuns]);
});

it.each([
  ['put on', 'I put the book on the table.'],
  ['pick up', 'I picked a card and went up.'],
  ['give up', 'It is hard to give. Up to you.'],
  ['go out', 'They go outside.'],
  ['used to', 'I use it to cook.'],
  ['a lot of', 'A lot depends on the time of day.'],
  ['', 'Nothing here.'],
])('does not find "%s" in "%s"', (phrase, text) => {
  expect(findPhraseSpans(text, phrase)).toEqual([]);
});

it('returns each occurrence separately', () => {
  expect(findPhraseSpans('I get up, and then he gets up.', 'get up')).toHaveLength(2);
});

it('covers "care" with the span of "take care of"', () => {
  const [phraseSpan] = findPhraseSpans('She took care of us.', 'take care of').flat();

  expect(containsSpan(phraseSpan!, { start: 9, end: 13 })).toBe(true);
});
