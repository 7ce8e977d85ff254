import path from 'node:path';
import { sliceSpan } from '@mynah/shared';
import { expect, it } from 'vitest';
import { CONTENT_DIRECTORY } from '../../dev/devContent';
import { loadCoreDictionary } from '../admin/dictionary/loadCoreDictionary';
import { createHeadwordIndex } from './headwordIndex';
import { tokenizeSentence } from './tokenizeSentence';

const { entries } = await loadCoreDictionary(path.join(CONTENT_DIRECTORY, 'dictionary'));
const headwordIndex = createHeadwordIndex(entries);

function listTokens(text: string, options = {}) {
  const { tokens } = tokenizeSentence(text, { headwordIndex, ...options });
  return tokens.map((token) => ({ word: sliceSpan(text, token), lemma: token.lemma, pos: token.pos }));
}

it.each([
  ["She can't work part-time.", ['She', "can't", 'work', 'part-time']],
  ['She can’t work part-time.', ['She', 'can’t', 'work', 'part-time']],
  ["He wrote 'rain' twice.", ['He', 'wrote', 'rain', 'twice']],
  ['😀 We left at 9:30.', ['We', 'left', 'at']],
  ['A nine-year-old won.', ['A', 'nine', 'year', 'old', 'won']],
])('finds the tappable words of %s', (text, expectedWords) => {
  expect(listTokens(text).map(({ word }) => word)).toEqual(expectedWords);
});

it.each([
  ['She went home.', 'went', 'go'],
  ['He bought bread.', 'bought', 'buy'],
  ['He buys bread.', 'buys', 'buy'],
  ["My sister's bike is red.", "sister's", 'sister'],
  ['She left early.', 'left', 'leave'],
  ['It is on the left.', 'left', 'left'],
  ['The sun was shining.', 'shining', 'shine'],
  ['Hundreds came.', 'Hundreds', 'hundred'],
  ['She slept without opening her eyes.', 'opening', 'open'],
  ['We close on Mondays.', 'Mondays', 'Monday'],
])('in "%s", gives "%s" the lemma "%s"', (text, word, lemma) => {
  expect(listTokens(text)).toContainEqual(expect.objectContaining({ word, lemma }));
});

it('never takes the start of a word for its lemma', () => {
  const lemmas = listTokens('A caring nurse read the news at the forest corner.').map(({ lemma }) => lemma);

  expect(lemmas).toEqual(['a', 'care', 'nurse', 'read', 'the', 'news', 'at', 'the', 'forest', 'corner']);
});

it('gives the part of speech that the word has in the sentence', () => {
  const tokens = listTokens('I will book a room and read a book.');

  expect(tokens.filter(({ word }) => word === 'book').map(({ pos }) => pos)).toEqual(['verb', 'noun']);
});

it('marks a name, a part of it and its possessive', () => {
  const tokens = listTokens("Victor Hugo wrote in Hugo's room.", { names: ['Victor Hugo'] });

  expect(tokens.filter(({ pos }) => pos === 'name').map(({ word }) => word)).toEqual([
    'Victor',
    'Hugo',
    "Hugo's",
  ]);
});

it('keeps an ordinary first word that is also part of a name', () => {
  const [firstToken] = listTokens('New shops opened in New York.', { names: ['New York'] });

  expect(firstToken).toMatchObject({ lemma: 'new' });
});

it("applies an editor's lemma", () => {
  const tokens = listTokens('I saw wood.', { lemmas: { saw: 'cut' } });

  expect(tokens[1]).toMatchObject({ word: 'saw', lemma: 'cut' });
});

it('lists a word that has no entry', () => {
  expect(tokenizeSentence('The zorblat left.', { headwordIndex }).unknownWords).toEqual(['zorblat']);
});
