import { sliceSpan } from '@mynah/shared';
import { describe, expect, it } from 'vitest';
import { buildError, buildTask } from '../../../../test/feedbackBuilders';
import type { DraftFeedback } from '../types';
import { createSentenceAnalyzer } from './analyzeSentence';
import { verifyDraft } from './verifyDraft';

const PARTLY_READABLE_INPUT = 'She like tea. Blue under seven quickly the.';

function verifyInput(input: string, draft: Partial<DraftFeedback> = {}) {
  return verifyDraft(
    buildTask(input),
    { errors: [], phrasesUsed: [], upgrade: null, ...draft },
    createSentenceAnalyzer('write'),
  );
}

function verifyCorrection(input: string, quote: string, suggestion: string) {
  return verifyInput(input, { errors: [buildError(input, quote, suggestion)] });
}

describe('a grammar fix in a long sentence', () => {
  it('is confirmed when its clause is verified', async () => {
    const input = 'My sister like tea, and the old brown fence quietly argues with seven purple mountains.';

    expect((await verifyCorrection(input, 'like', 'likes')).confirmedErrors).toHaveLength(1);
  });

  it('is dropped when it adds "the" and the sentence is not verified', async () => {
    const input = 'We want to see world, and the old brown fence quietly argues with seven purple zorblats.';

    expect((await verifyCorrection(input, 'world', 'the world')).confirmedErrors).toEqual([]);
  });

  it('is dropped when its clause is not verified', async () => {
    const input = 'My sister like the old brown fence of seven purple arguments under a liquid pension.';

    expect((await verifyCorrection(input, 'like', 'likes')).confirmedErrors).toEqual([]);
  });
});

describe('verdict', () => {
  it('is correct when every sentence is verified', async () => {
    expect((await verifyInput('She likes tea. I prefer coffee.')).verdict).toBe('correct');
  });

  it('is incorrect when the confirmed fixes make a verified answer', async () => {
    expect((await verifyCorrection('She like tea.', 'like', 'likes')).verdict).toBe('incorrect');
  });

  it('is partial when a fix is confirmed and another sentence is not verified', async () => {
    expect((await verifyCorrection(PARTLY_READABLE_INPUT, 'like', 'likes')).verdict).toBe('partial');
  });

  it.each([
    ['a mistake that the draft missed', 'She like tea.'],
    ['a short fragment', 'The of.'],
    ['an unknown word', 'I bought a zorblat.'],
    ['a comma splice in writing', 'I have a cat, her name is Mochi.'],
    ['a tense that does not fit', 'I just finish my lunch.'],
    ['a habit in the continuous', 'I am walking to work every day.'],
    ['a story that leaves the past', 'Yesterday we went out. We eat noodles.'],
    ['a pronoun of the other gender', 'My aunt is kind, and he cooks well.'],
    ['an article before things in general', 'I love the horror films.'],
    ['a feeling ascribed to a thing', 'The song is very touched.'],
    ['a preposition that the noun does not take', 'We slept in the floor.'],
    ['a verb that the noun does not take', 'I said a song.'],
    ['a likely false friend', 'I pretend to buy a house next year.'],
  ])('is unsure for %s', async (_description, input) => {
    expect((await verifyInput(input)).verdict).toBe('unsure');
  });
});

describe('errors', () => {
  it('disputes a correction of correct words', async () => {
    expect((await verifyCorrection('She likes tea.', 'likes', 'loves')).confirmedErrors).toEqual([]);
  });

  it('disputes a suggestion that is still wrong', async () => {
    expect((await verifyCorrection('She like tea.', 'like', 'love')).confirmedErrors).toEqual([]);
  });

  it('gives the whole sentence as the context when the corrected sentence is verified', async () => {
    const { confirmedErrors } = await verifyCorrection(PARTLY_READABLE_INPUT, 'like', 'likes');

    expect(sliceSpan(PARTLY_READABLE_INPUT, confirmedErrors[0]!.context)).toBe('She like tea.');
  });

  it('leaves unverified words out of the context', async () => {
    const input = 'She like tea, but I bought a zorblat.';

    const { confirmedErrors } = await verifyCorrection(input, 'like', 'likes');

    expect(sliceSpan(input, confirmedErrors[0]!.context)).toBe('She like tea');
  });
});

it.each([
  ['I really like tea.', true],
  ['I really likes tea.', false],
])('rules on the upgrade "%s"', async (improved, expected) => {
  const verification = await verifyInput('I like tea.', { upgrade: { original: 'I like tea.', improved } });

  expect(verification.isUpgradeConfirmed).toBe(expected);
});
