import { sliceSpan } from '@mynah/shared';
import { findEntrySpans } from './findEntrySpans';

function findEntryTexts(text: string, headword: string, forms: string[] = []) {
  return findEntrySpans(text, { headword, forms }).map((span) => sliceSpan(text, span));
}

it('finds the headword and its forms in any case', () => {
  expect(findEntryTexts('Go where they went.', 'go', ['goes', 'went'])).toEqual(['Go', 'went']);
});

it.each(['new', 'car', 'corn', 'for'])('does not find "%s" inside a longer word', (headword) => {
  expect(findEntryTexts('A caring nurse read the news at the forest corner.', headword)).toEqual([]);
});

it('finds an inflected phrase as one span', () => {
  expect(findEntryTexts('She took care of it.', 'take care of', ['took care of'])).toEqual(['took care of']);
});

it('finds a phrase with another possessive', () => {
  expect(findEntryTexts('She takes her time.', 'take my time', ['takes my time'])).toEqual([
    'takes her time',
  ]);
});

it('does not take one possessive for the entry of another', () => {
  expect(findEntryTexts('Is this my bag or your bag?', 'my')).toEqual(['my']);
});

it('finds a contraction with a curly apostrophe', () => {
  expect(findEntryTexts('I can’t stay.', "can't")).toEqual(['can’t']);
});

it('never returns overlapping spans', () => {
  expect(findEntryTexts('more and more and more', 'more and more')).toEqual(['more and more']);
});
