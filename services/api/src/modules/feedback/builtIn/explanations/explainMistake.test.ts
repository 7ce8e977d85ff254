import { NATIVE_LANGUAGES } from '@mynah/shared';
import { describe, expect, it } from 'vitest';
import { checkAnswer } from '../../../../../test/checkAnswer';
import { EXAMPLES, type MistakeKind } from './examples';
import { explainMistake } from './explainMistake';
import { STRUCTURE_EXAMPLES } from './structureExamples';

const KINDS = Object.keys(EXAMPLES) as MistakeKind[];
const WORDS = { wrong: '<wrong>', right: '<right>', cue: '<cue>' };

describe.each(NATIVE_LANGUAGES)('in language %s', (language) => {
  const texts = KINDS.map((kind) => explainMistake([{ kind, ...WORDS }], language));

  it("names the learner's words and the fix in every explanation", () => {
    expect(
      texts.filter(
        ({ explanation }) => !explanation.includes(WORDS.wrong) || !explanation.includes(WORDS.right),
      ),
    ).toEqual([]);
  });

  it('has a tip for every kind', () => {
    expect(texts.filter(({ tip }) => tip.trim() === '')).toEqual([]);
  });

  it('fills every placeholder', () => {
    expect(texts.filter(({ explanation, tip }) => /[{}]/.test(explanation + tip))).toEqual([]);
  });
});

it.each(['explanation', 'tip'] as const)('has a different %s in each language', (field) => {
  const untranslatedKinds = KINDS.filter((kind) => {
    const texts = NATIVE_LANGUAGES.map((language) => explainMistake([{ kind, ...WORDS }], language)[field]);
    return new Set(texts).size < NATIVE_LANGUAGES.length;
  });

  expect(untranslatedKinds).toEqual([]);
});

it.each([
  ['the subject', 'My little brother like trains.', '“my little brother”'],
  ['a whole contraction', "I don't want nothing.", "“don't want anything”"],
  ['the noun after a determiner', 'He said me the answer.', '“told me the answer”'],
])('quotes %s', async (_description, input, expectedQuote) => {
  expect((await checkAnswer(input))?.errors[0]?.explanation).toContain(expectedQuote);
});

it('explains each of two fixes to the same words', async () => {
  const feedback = await checkAnswer('My cat is died last year.');

  expect(feedback?.errors[0]?.explanation).toMatch(/is a finished time.*needs no form of “be”/);
});

it.each(Object.entries(EXAMPLES))('has a verified example for %s', async (_kind, example) => {
  expect((await checkAnswer(example))?.isCorrect).toBe(true);
});

it.each(Object.values(STRUCTURE_EXAMPLES).flatMap((examples) => Object.values(examples)))(
  'verifies the example "%s"',
  async (example) => {
    expect((await checkAnswer(example))?.isCorrect).toBe(true);
  },
);

it.each([
  ["I'm used to wake up early.", 'used to getting'],
  ['She is interested on art.', 'interested in'],
  ['He doesn’t likes fish.', "doesn't eat"],
  ['I was born on June.', 'in May'],
  ['We lost the train.', 'missed the bus'],
])('gives "%s" an example with "%s"', async (input, expectedStructure) => {
  expect((await checkAnswer(input))?.errors[0]?.example).toContain(expectedStructure);
});
