import { describe, expect, it, vi } from 'vitest';
import { annotateErrors, checkAnswer, removeAnnotations } from '../../../../test/checkAnswer';

describe('spans', () => {
  it('counts UTF-16 code units of the exact input', async () => {
    const feedback = await checkAnswer('😀😀 She don’t like coffee.');

    expect(feedback?.errors).toMatchObject([{ start: 9, end: 14, suggestion: 'doesn’t' }]);
  });

  it.each([
    ['the neighbor of a missing word', 'My sister is [nurse>a nurse].'],
    ['each of two mistakes', 'He [have>has] [two brother>two brothers].'],
    ['words with two mistakes once', 'I have two [freind>friends].'],
    ['a mistake in a later sentence', 'I like tea.\n\n  My wife [prefer>prefers] coffee.'],
  ])('underlines %s', async (_description, annotatedText) => {
    expect(await annotateErrors(removeAnnotations(annotatedText))).toBe(annotatedText);
  });
});

it.each([
  'My sister’s bike isn’t here.',
  'I waited an hour for a uniform.',
  'They have clean towels.',
  'My favourite colour is grey.',
  'My favorite color is gray.',
  'I learnt to swim at the weekend.',
  'Thuy and Joao live in Busan.',
])('finds "%s" correct', async (input) => {
  expect(await checkAnswer(input)).toMatchObject({ errors: [], isCorrect: true });
});

it.each([
  'He looked me in the eye.',
  'We took full advantage of the sale.',
  'Please take into account the price.',
  'Mars is a cold planet.',
  'She put on her boots and left.',
  'The bride wore white.',
  'Only then did she tell me.',
  'Plenty of us work at night.',
  'They moved in last week.',
])('invents no error in "%s"', async (input) => {
  expect(await annotateErrors(input)).toBe(input);
});

it.each([
  'Me gusta mucho el café.',
  'Toi thich an pho.',
  'Eu gosto de pizza.',
  '我喜欢 tea。',
  'asdf qwer zxcv',
])('gives no feedback on "%s", which is not English', async (input) => {
  expect(await checkAnswer(input)).toBeNull();
});

it('gives no feedback on text that is too ambiguous to parse', async () => {
  expect(await checkAnswer('work like love play watch back light '.repeat(4))).toBeNull();
});

describe('speaking', () => {
  it.each(['i study english on monday', 'um i live in hanoi it is a big city', "i'm gonna call my mom"])(
    'finds "%s" correct',
    async (input) => {
      expect(await checkAnswer(input, { mode: 'speak' })).toMatchObject({ errors: [], isCorrect: true });
    },
  );

  it.each(['i think, that it is good', 'i dont know', 'my friend carlos plays the guitar'])(
    'flags no case or punctuation in "%s"',
    async (input) => {
      expect(await annotateErrors(input, { mode: 'speak' })).toBe(input);
    },
  );

  it('finds a mistake at the end of a long transcript with no punctuation', async () => {
    const input = `${'i get up early and i walk to work and '.repeat(20)}my wife drive to work`;

    expect(await annotateErrors(input, { mode: 'speak' })).toBe(input.replace('drive', '[drive>drives]'));
  });

  it('lets the event loop run between sentences', async () => {
    const callback = vi.fn();
    setImmediate(callback);

    await checkAnswer('I like tea. I like coffee.', { mode: 'speak' });

    expect(callback).toHaveBeenCalled();
  });
});

describe('target phrases', () => {
  it.each([
    ['I picked my son up.', 'pick up'],
    ['She takes her time.', 'take my time'],
    ['Oh, just a moment.', 'just a moment'],
  ])('finds that "%s" uses "%s" well', async (input, phrase) => {
    expect((await checkAnswer(input, { targetPhrases: [phrase] }))?.phrasesUsed).toEqual([phrase]);
  });

  it.each([
    ['She take her time.', 'take my time'],
    ['I look forward to meet you.', 'look forward to'],
    ['I used to walking to school.', 'used to'],
  ])('does not praise the use in "%s" of "%s"', async (input, phrase) => {
    expect((await checkAnswer(input, { targetPhrases: [phrase] }))?.phrasesUsed).toEqual([]);
  });
});
