import { screen } from '@testing-library/react-native';
import { mockFeedback, recordSpeech, renderStep, submitTypedAnswer } from '../answerHelpers';
import { buildFeedback } from '../feedbackBuilders';
import { pressControl } from '../renderApp';

it('check 8: sentence frames are offered after two speaking answers of 3 words', async () => {
  const services = await renderStep('Speaking');
  mockFeedback(services, buildFeedback({ isCorrect: true }));
  services.mockApi.onPost('/transcribe').reply(200, { text: 'I wake early.' });
  await submitTypedAnswer('I like tea.');
  await pressControl('Try again');
  await recordSpeech();
  await pressControl('Get feedback');

  await pressControl('Use sentence frames');

  expect(screen.getByText('I take my time when I ______.')).toBeOnTheScreen();
});

it('check 8: no frames are offered after a full answer', async () => {
  mockFeedback(await renderStep('Speaking'), buildFeedback({ isCorrect: true }));

  await submitTypedAnswer('I drink tea every morning.');

  await screen.findByText('No errors found');
  expect(screen.queryByText('Use sentence frames')).toBeNull();
});
