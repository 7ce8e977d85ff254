import { buildEntry } from '@test/builders';
import { createCloze, maskFinalArticle } from './cloze';

it.each([
  ['She ate an ', 'She ate a/an '],
  ['"A ', '"A/an '],
  ['I drink tea ', 'I drink tea '],
  ['We can ', 'We can '],
])('masks the final article of %j as %j', (text, expectedText) => {
  expect(maskFinalArticle(text)).toBe(expectedText);
});

it.each(['Pick it up, please.', 'Pick up a pen and pick up a book.', 'pick up'])(
  'makes no cloze of %j',
  (text) => {
    expect(createCloze(text, buildEntry('pick up'))).toBeNull();
  },
);
