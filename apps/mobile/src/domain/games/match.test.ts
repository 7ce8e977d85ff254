import { buildEntry } from '@test/builders';
import { ENTRIES } from '@test/fixtures';
import { buildRoundInput, createSeededRandom } from '@test/gameBuilders';
import { arrangeMeanings, buildMatchRound } from './match';

const SYNONYMS = ['exhausted', 'weary'].map((headword) => buildEntry(headword, { def: 'Very tired.' }));

it('keeps synonyms off one board', () => {
  const round = buildMatchRound(buildRoundInput([...SYNONYMS, ...ENTRIES.slice(0, 4)]));

  expect(round?.words.map(({ entry }) => entry.headword)).toEqual(['exhausted', 'habit', 'ticket', 'quiet']);
});

it('makes no round from synonyms alone', () => {
  expect(buildMatchRound(buildRoundInput(SYNONYMS))).toBeNull();
});

it.each([1, 2, 3, 4, 5])('starts with no meaning beside its word (seed %i)', (seed) => {
  const { words, meaningOrder } = buildMatchRound(
    buildRoundInput(ENTRIES, { random: createSeededRandom(seed) }),
  )!;

  expect(new Set(meaningOrder)).toEqual(new Set(words));
  expect(words.filter((word, index) => word === meaningOrder[index])).toEqual([]);
});

it('moves each matched meaning to the row of its word', () => {
  const round = buildMatchRound(buildRoundInput(ENTRIES))!;

  expect(arrangeMeanings(round, round.words)).toEqual(round.words);
});
