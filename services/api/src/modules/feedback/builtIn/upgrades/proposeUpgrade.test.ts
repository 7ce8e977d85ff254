import { expect, it } from 'vitest';
import { checkAnswer } from '../../../../../test/checkAnswer';
import { UPGRADE_PATTERNS } from './upgradePatterns';

it('has at least 150 distinct level-tagged patterns', () => {
  const sources = Object.values(UPGRADE_PATTERNS).flatMap((patterns) => patterns.map(({ source }) => source));

  expect(new Set(sources).size).toBeGreaterThanOrEqual(150);
});

it.each([
  ['A1', 'She likes music very much.', 'She really likes music.'],
  ['A1', 'I come from Peru.', "I'm from Peru."],
  ['A1', 'I want to learn Thai.', "I'd like to learn Thai."],
  ['A2', 'I live alone.', 'I live on my own.'],
  ['B1', 'We finally found the hotel.', 'We finally managed to find the hotel.'],
  ['A2', 'We went to school by bus.', 'We took the bus to school.'],
  ['A2', "I don't like my sofa.", "I don't really like my sofa."],
  ['A2', 'I can cook very well.', "I'm good at cooking."],
  ['B1', 'They postponed the wedding.', 'They put off the wedding.'],
  ['B1', 'I have always wanted to visit Rome.', "I've always dreamed of visiting Rome."],
  ['B2', 'My laptop was very expensive.', 'My laptop cost a fortune.'],
  ['C1', 'We decided not to move.', 'We decided against moving.'],
  ['C2', 'The plan is not perfect.', 'The plan is far from perfect.'],
] as const)('rewrites at %s "%s"', async (level, original, improved) => {
  expect((await checkAnswer(original, { level }))?.upgrade).toEqual({ original, improved });
});

it('starts from the corrected sentence', async () => {
  const feedback = await checkAnswer('She go to work by car.');

  expect(feedback?.upgrade).toEqual({
    original: 'She goes to work by car.',
    improved: 'She drives to work.',
  });
});

it('uses no pattern from more than one level above the learner', async () => {
  const feedback = await checkAnswer('We decided not to move.', { level: 'A2' });

  expect(feedback?.upgrade?.improved).toBe('We decided not to move.');
});

it('prefers a new expression to a contraction', async () => {
  expect((await checkAnswer('I am very tired.', { level: 'A1' }))?.upgrade?.improved).toBe('I am exhausted.');
});

it('keeps a target phrase that the learner used', async () => {
  const feedback = await checkAnswer('I take care of my niece.', { targetPhrases: ['take care of'] });

  expect(feedback?.upgrade?.improved).toBe('I take care of my niece.');
});

it('offers the longest verified sentence when no pattern applies', async () => {
  const feedback = await checkAnswer('We have a cat. My cat sleeps on the sofa.', { mode: 'speak' });

  expect(feedback?.upgrade?.improved).toBe('My cat sleeps on the sofa.');
});

it('offers nothing from a sentence that is not verified', async () => {
  expect((await checkAnswer('She go to work by car with a zorblat.'))?.upgrade).toBeNull();
});
