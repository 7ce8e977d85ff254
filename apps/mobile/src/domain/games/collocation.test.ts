import type { DictEntry } from '@mynah/shared';
import { buildEntry } from '@test/builders';
import { ENTRIES } from '@test/fixtures';
import { buildRoundInput } from '@test/gameBuilders';
import { joinCloze } from './cloze';
import { buildCollocationRound } from './collocation';

const ROUND_COUNT = 100;

/** Returns every wrong pair that `entry` gets in many rounds. */
function listWrongPairs(entry: DictEntry) {
  const input = buildRoundInput([entry, ...ENTRIES]);
  return Array.from({ length: ROUND_COUNT }, () => buildCollocationRound(input)!.questions[0]!.options)
    .flat()
    .filter(({ kind }) => kind !== 'correct')
    .map(({ cloze }) => joinCloze({ ...cloze, answer: entry.headword }));
}

it('offers a listed confusion as a wrong option', () => {
  expect(listWrongPairs(buildEntry('decision', { collocations: ['make a decision'] }))).toContain(
    'do a decision',
  );
});

it('confuses a preposition after the word', () => {
  const depend = buildEntry('depend', { pos: 'verb', collocations: ['depend on luck'] });

  expect(listWrongPairs(depend)).toContain('depend of luck');
});

it('does not extend a confusion to an unlisted word', () => {
  expect(listWrongPairs(buildEntry('deal', { collocations: ['make a deal'] }))).not.toContain('do a deal');
});

it('does not offer the partner of another saved word', () => {
  expect(listWrongPairs(buildEntry('room', { collocations: ['a spare room'] }))).not.toContain('book a room');
});

it('offers a fixed pair only if the definition is on another topic', () => {
  const carrot = buildEntry('carrot', { def: 'An orange vegetable.', collocations: ['a raw carrot'] });
  const law = buildEntry('law', { def: 'An official rule.', collocations: ['pass a law'] });

  expect(listWrongPairs(carrot)).not.toContain('grated carrot');
  expect(listWrongPairs(law)).toContain('grated law');
});

it('makes no round when fewer than three words have collocations', () => {
  const entries = [...ENTRIES.slice(0, 2), buildEntry('gist'), buildEntry('walrus')];

  expect(buildCollocationRound(buildRoundInput(entries))).toBeNull();
});
