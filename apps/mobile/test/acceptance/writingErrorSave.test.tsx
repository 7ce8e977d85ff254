import { screen } from '@testing-library/react-native';
import { mockFeedback, renderStep, submitSentence } from '../answerHelpers';
import { buildFeedback, buildFeedbackError, EXAMPLE, EXPLANATION, TIP } from '../feedbackBuilders';
import { pressControl, renderApp } from '../renderApp';

describe.each(["don't", 'don’t'])('with "%s"', (wrongText) => {
  const sentence = `She ${wrongText} like coffee.`;

  async function submitWrongSentence() {
    const services = await renderStep('Writing');
    mockFeedback(services, buildFeedback({ errors: [buildFeedbackError(sentence, wrongText, "doesn't")] }));
    await submitSentence(sentence);
    return services;
  }

  it('check 4: the error is underlined, with an explanation, a tip and an example', async () => {
    await submitWrongSentence();

    expect(screen.getByRole('button', { name: `Mistake 1 of 1: ${wrongText}` })).toBeOnTheScreen();
    for (const text of [EXPLANATION, TIP, EXAMPLE]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('check 4: the saved mistake appears as a card in Review', async () => {
    const services = await submitWrongSentence();
    await pressControl('Save mistake');
    screen.unmount();

    await renderApp({ services, route: ['Review'] });

    expect(await screen.findByText(sentence)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your corrected sentence')).toBeOnTheScreen();
  });
});
