import { buildFeedbackError, EXAMPLE, EXPLANATION, TIP } from '@test/feedbackBuilders';
import { createMistakeDraft } from './createMistakeDraft';

it('keeps the explanation, the tip and the example', () => {
  const input = 'She don’t like coffee.';
  const error = buildFeedbackError(input, 'don’t', 'doesn’t');

  expect(createMistakeDraft(input, [error], error)).toEqual({
    wrong: input,
    correct: 'She doesn’t like coffee.',
    explanation: EXPLANATION,
    tip: TIP,
    example: EXAMPLE,
  });
});

it('holds only the sentence of the mistake', () => {
  const input = 'I get up early. He have a dog. We walk.';
  const error = buildFeedbackError(input, 'have', 'has', 'He have a dog.');

  expect(createMistakeDraft(input, [error], error).wrong).toBe('He have a dog.');
});

it('corrects the other mistakes of the sentence', () => {
  const input = 'He have two brother.';
  const verbError = buildFeedbackError(input, 'have', 'has');
  const nounError = buildFeedbackError(input, 'brother', 'brothers');

  const draft = createMistakeDraft(input, [verbError, nounError], nounError);

  expect(draft).toMatchObject({ wrong: 'He has two brother.', correct: 'He has two brothers.' });
});

it('holds only the verified words of a partly checked sentence', () => {
  const input = 'Yesterday I go to school, what with bus I late anyhow.';
  const error = buildFeedbackError(input, 'go', 'went', 'Yesterday I go');

  const draft = createMistakeDraft(input, [error], error);

  expect(draft).toMatchObject({ wrong: 'Yesterday I go', correct: 'Yesterday I went' });
});

it('collapses line breaks and repeated spaces', () => {
  const input = ' He  have\na dog. ';
  const error = buildFeedbackError(input, 'have', 'has');

  expect(createMistakeDraft(input, [error], error).wrong).toBe('He have a dog.');
});
