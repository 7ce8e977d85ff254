import type { DictEntry } from '@mynah/shared';
import { buildEntry } from '@test/builders';
import { buildRoundInput } from '@test/gameBuilders';
import { buildQuizRound } from './quiz';

const BUY = buildEntry('buy', { pos: 'verb', def: 'To pay for.', example: 'We bought bread.' }, [
  'buys',
  'bought',
]);
const INVITE = buildEntry('invite', { pos: 'verb', def: 'To ask to come.' }, ['invites', 'invited']);
const GIVE_UP = buildEntry('give up', { pos: 'phrase', def: 'To stop.' }, [
  'giving up',
  'gave up',
  'given up',
]);
const TURN_OFF = buildEntry('turn off', { pos: 'phrase', def: 'To cut the power.' }, [
  'turning off',
  'turned off',
]);
const NOUNS = ['sky', 'idea', 'river'].map((headword) => buildEntry(headword, { def: `Some ${headword}.` }));

function listOptions(entries: DictEntry[], starterEntries: DictEntry[] = []) {
  const round = buildQuizRound(buildRoundInput(entries, { starterEntries }));
  return round?.questions[0]?.options.map(({ text }) => text).sort();
}

it('inflects the distractors like the answer', () => {
  expect(listOptions([BUY, INVITE, TURN_OFF])).toEqual(['bought', 'invited', 'turned off']);
});

it('shows headwords when a distractor has no single matching form', () => {
  expect(listOptions([BUY, INVITE, GIVE_UP])).toEqual(['buy', 'give up', 'invite']);
});

it('prefers a starter word of the same class to a saved word of another', () => {
  expect(listOptions([BUY, ...NOUNS], [INVITE])).toContain('invite');
});

it('offers no synonym', () => {
  const purchase = buildEntry('purchase', { pos: 'verb', def: 'To buy.' }, ['purchased']);

  expect(listOptions([BUY, purchase, INVITE])).toEqual(['bought', 'invited']);
});

it('offers no word whose collocation partner is in the sentence', () => {
  const bake = buildEntry('bake', { pos: 'verb', def: 'To cook.', collocations: ['bake bread'] }, ['baked']);

  expect(listOptions([BUY, bake, INVITE])).toEqual(['bought', 'invited']);
});

it('removes the capital of an answer that starts its sentence', () => {
  const rain = buildEntry('rain', { example: 'Rain fell all day.' });

  expect(listOptions([rain, ...NOUNS])).toEqual(['idea', 'rain', 'river', 'sky']);
});

it('asks about a word that has no sentence', () => {
  expect(listOptions(NOUNS)).toEqual(['idea', 'river', 'sky']);
});
