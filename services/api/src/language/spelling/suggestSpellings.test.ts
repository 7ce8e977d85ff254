import { expect, it } from 'vitest';
import { suggestSpellings } from './suggestSpellings';

it.each([
  ['a transposition', 'recieve', 'receive'],
  ['an undoubled letter', 'tomorow', 'tomorrow'],
  ['a wrong vowel', 'definately', 'definitely'],
  ['an adjacent key', 'kitchem', 'kitchen'],
  ['spelling by sound', 'nolej', 'knowledge'],
  ['a missing apostrophe', 'dont', "don't"],
  ['a regularized past', 'teached', 'taught'],
  ['a regularized plural', 'childs', 'children'],
  ['an inflected form in capitals', 'Vegtables', 'vegetables'],
])('corrects %s', (_kind, misspelling, expectedWord) => {
  expect(suggestSpellings(misspelling, 1)).toEqual([expectedWord]);
});

it.each([
  ['fuk', 'fuck'],
  ['shitt', 'shit'],
  ['bitchs', 'bitches'],
])('suggests no obscenity for "%s"', (misspelling, obscenity) => {
  expect(suggestSpellings(misspelling, 100)).not.toContain(obscenity);
});

it.each(['', '12345', '你好', 'asdfghjkl', 'a'.repeat(80)])('suggests nothing for %j', (text) => {
  expect(suggestSpellings(text)).toEqual([]);
});
