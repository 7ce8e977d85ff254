import { screen } from '@testing-library/react-native';
import { mockFeedback, renderStep, submitSentence } from '../answerHelpers';
import { openTestRuntime } from '../openTestRuntime';

const SENTENCE = "She don't like coffee.";

it('check 6: an unsure verifier shows no feedback', async () => {
  mockFeedback(await renderStep('Writing'), null);

  await submitSentence(SENTENCE);

  expect(screen.getByText('No feedback this time — try rephrasing')).toBeOnTheScreen();
  expect(screen.queryByText(/coffee|No errors found|Save mistake/)).toBeNull();
});

it('check 6: an unsure verifier leaves an attempt with verified=false', async () => {
  const services = await renderStep('Writing');
  mockFeedback(services, null);

  await submitSentence(SENTENCE);

  screen.unmount();
  const { attemptStore } = await openTestRuntime({ services });
  expect(await attemptStore.listAllAttempts()).toMatchObject([
    { input: SENTENCE, verified: false, feedback: null },
  ]);
});
