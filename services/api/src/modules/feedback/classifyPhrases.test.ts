import { expect, it } from 'vitest';
import { buildError, buildTask } from '../../../test/feedbackBuilders';
import { classifyPhrases } from './classifyPhrases';

function classifyConfirmedPhrase(input: string, phrase: string, overrides = {}) {
  const evidence = { proposedPhrases: [phrase], confirmedPhrases: [phrase], errors: [], isPartial: false };
  return classifyPhrases(buildTask(input, { targetPhrases: [phrase] }), { ...evidence, ...overrides });
}

it.each([
  ['I picked my son up.', 'pick up'],
  ['She takes her time.', 'take my time'],
])('counts "%s" as a use of "%s" that the generator overlooked', (input, phrase) => {
  const result = classifyConfirmedPhrase(input, phrase, { proposedPhrases: [] });

  expect(result).toEqual({ phrasesUsed: [phrase], phrasesMissed: [] });
});

it('counts a variant that both passes recognize and the matcher does not', () => {
  const result = classifyConfirmedPhrase('I picked, um, him up.', 'pick up');

  expect(result.phrasesUsed).toEqual(['pick up']);
});

it('does not count an absent phrase that only the verifier claims', () => {
  const result = classifyConfirmedPhrase('I walk home.', 'pick up', { proposedPhrases: [] });

  expect(result).toEqual({ phrasesUsed: [], phrasesMissed: ['pick up'] });
});

it('lists a disputed phrase as missed', () => {
  const result = classifyConfirmedPhrase('I pick up at seven.', 'pick up', { confirmedPhrases: [] });

  expect(result).toEqual({ phrasesUsed: [], phrasesMissed: ['pick up'] });
});

it.each([
  ['She pick up the keys.', 'pick up', 'pick', 'picks'],
  ['I pick my two son up.', 'pick up', 'son', 'sons'],
  ['I look forward to see you.', 'look forward to', 'see', 'seeing'],
])(
  'lists the phrase in "%s" as missed, although the verifier confirmed it',
  (input, phrase, quote, suggestion) => {
    const result = classifyConfirmedPhrase(input, phrase, { errors: [buildError(input, quote, suggestion)] });

    expect(result).toEqual({ phrasesUsed: [], phrasesMissed: [phrase] });
  },
);

it('counts a phrase beside an unrelated mistake', () => {
  const input = 'I take my time in Sundays.';

  const result = classifyConfirmedPhrase(input, 'take my time', { errors: [buildError(input, 'in', 'on')] });

  expect(result.phrasesUsed).toEqual(['take my time']);
});

it('with a partial verdict, leaves a present but unconfirmed phrase out of both lists', () => {
  const result = classifyConfirmedPhrase('I pick up Ana.', 'pick up', {
    confirmedPhrases: [],
    isPartial: true,
  });

  expect(result).toEqual({ phrasesUsed: [], phrasesMissed: [] });
});

it('with a partial verdict, lists a phrase that a confirmed mistake touches as missed', () => {
  const input = 'She pick up Ana.';
  const evidence = { confirmedPhrases: [], errors: [buildError(input, 'pick', 'picks')], isPartial: true };

  expect(classifyConfirmedPhrase(input, 'pick up', evidence).phrasesMissed).toEqual(['pick up']);
});

it('with a partial verdict, lists an absent phrase as missed', () => {
  const evidence = { proposedPhrases: [], confirmedPhrases: [], isPartial: true };

  expect(classifyConfirmedPhrase('I walk home.', 'pick up', evidence).phrasesMissed).toEqual(['pick up']);
});
