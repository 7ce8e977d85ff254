import { screen } from '@testing-library/react-native';
import { mockFeedback, renderStep, submitSentence } from '../answerHelpers';
import { buildFeedback } from '../feedbackBuilders';

async function submitCorrectSentence() {
  mockFeedback(await renderStep('Writing'), buildFeedback({ isCorrect: true }));
  await submitSentence('I have lived here for two years.');
  await screen.findByText('No errors found');
}

it('check 5: a correct sentence has no flagged error', async () => {
  await submitCorrectSentence();

  expect(screen.queryByRole('button', { name: /mistake/i })).toBeNull();
});

it('check 5: a correct sentence gets no score', async () => {
  await submitCorrectSentence();

  expect(screen.queryByText(/\d|score|points/i)).toBeNull();
});
