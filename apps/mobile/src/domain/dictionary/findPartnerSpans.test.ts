import { sliceSpan } from '@mynah/shared';
import { findPartnerSpans } from './findPartnerSpans';

it.each([
  ['build a habit', ['build']],
  ['a daily habit', ['daily']],
  ['out of habit', ['out', 'of']],
  ['change your habits', ['change']],
])('finds the partner words of "habit" in "%s"', (collocation, expectedWords) => {
  const spans = findPartnerSpans(collocation, { headword: 'habit', forms: ['habits'] });

  expect(spans.map((span) => sliceSpan(collocation, span))).toEqual(expectedWords);
});
