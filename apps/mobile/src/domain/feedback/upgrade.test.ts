import { sliceSpan } from '@mynah/shared';
import { findNewWordSpans, isRewrite } from './upgrade';

const UPGRADE = { original: 'I used to wake up late.', improved: 'I used to sleep in.' };

it('counts changed words as a rewrite', () => {
  expect(isRewrite(UPGRADE)).toBe(true);
});

it('does not count case, quote style or punctuation as a rewrite', () => {
  expect(isRewrite({ original: 'i don’t run', improved: "I don't run." })).toBe(false);
});

it('finds the words that the rewrite adds', () => {
  const newWords = findNewWordSpans(UPGRADE).map((span) => sliceSpan(UPGRADE.improved, span));

  expect(newWords).toEqual(['sleep', 'in']);
});
