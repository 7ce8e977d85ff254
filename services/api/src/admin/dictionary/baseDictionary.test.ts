import { normalizeHeadword } from '@mynah/shared';
import { expect, it } from 'vitest';
import { WORDNET } from './baseDictionary';

// The only test file that loads all of WordNet.
const entries = [...WORDNET.loadEntries()];
const findEntry = (key: string) => entries.find((entry) => entry.key === key);

it('has every headword of WordNet 3.1', () => {
  expect(entries).toHaveLength(147_478);
});

it('keys every entry by its normalized headword', () => {
  expect(entries.filter(({ key, headword }) => key !== normalizeHeadword(headword))).toEqual([]);
});

it('leaves no markup or example in a headword or definition', () => {
  const hasMarkup = ({ headword, senses }: (typeof entries)[number]) =>
    /[_(]/.test(headword) || senses.some(({ def }) => /`|; "|^\.$/.test(def));

  expect(entries.filter(hasMarkup)).toEqual([]);
});

it.each([
  ['dog', 'noun', 'domesticated'],
  ['run', 'verb', 'Move fast'],
  ['good', 'adjective', 'positive qualities'],
])('starts "%s" with its everyday sense', (key, pos, expectedText) => {
  expect(findEntry(key)?.senses[0]).toMatchObject({ pos, def: expect.stringContaining(expectedText) });
});

it('keeps the capitals of a name', () => {
  expect(findEntry('new york')?.headword).toBe('New York');
});

it('recognizes a slur by its definition', () => {
  expect(findEntry('half-breed')?.priority).toBeNull();
});
