import { act, screen } from '@testing-library/react-native';
import {
  listRecordingPaths,
  listRequests,
  mockFeedback,
  recordSpeech,
  renderStep,
  startRecording,
  submitTypedAnswer,
} from '@test/answerHelpers';
import { createTestServices } from '@test/createTestServices';
import { buildErrorBody } from '@test/fakes/mockApi';
import { SPOKEN_ANSWER, SPOKEN_FEEDBACK } from '@test/feedbackBuilders';
import { pressControl, typeText } from '@test/renderApp';
import { setAppState } from '@test/setAppState';

const INTERRUPTED_MESSAGE = 'The recording was interrupted. What you said until then is saved.';

describe('recording', () => {
  it('shows the elapsed time', async () => {
    await renderStep('Speaking');

    await startRecording(3000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:03');
  });

  it('stops at 90 seconds', async () => {
    await renderStep('Speaking');
    await startRecording();

    act(() => jest.advanceTimersByTime(90_000));

    expect(await screen.findByText(/^Recording stops at 90 seconds/)).toBeOnTheScreen();
  });

  it('does not upload silence', async () => {
    const services = await renderStep('Speaking');
    services.microphone.decibels = -70;

    await recordSpeech();

    expect(screen.getByText('We couldn’t hear anything')).toBeOnTheScreen();
    expect(listRequests(services, '/transcribe')).toEqual([]);
  });

  it('keeps no file of a discarded recording', async () => {
    const services = await renderStep('Speaking');
    await startRecording();

    await pressControl('Discard recording');

    expect(listRecordingPaths(services)).toEqual([]);
  });

  it('can transcribe a recording that a call interrupted', async () => {
    const { microphone } = await renderStep('Speaking');
    await startRecording();
    microphone.interruptRecording();
    await screen.findByText(INTERRUPTED_MESSAGE);

    await pressControl('Turn it into text');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(SPOKEN_ANSWER);
  });

  it('stops when the app enters the background', async () => {
    await renderStep('Speaking');
    await startRecording();

    act(() => setAppState('background'));

    expect(await screen.findByText(INTERRUPTED_MESSAGE)).toBeOnTheScreen();
  });

  it('asks before replacing an unfinished answer', async () => {
    const { microphone } = await renderStep('Speaking');
    await recordSpeech();
    await pressControl('Record your answer');

    await pressControl('Record');

    expect(screen.getByText('It replaces your unfinished answer.')).toBeOnTheScreen();
    expect(microphone.isRecording()).toBe(false);
  });

  it('stays playable in the feedback', async () => {
    const services = await renderStep('Speaking');
    mockFeedback(services, SPOKEN_FEEDBACK);
    await recordSpeech();
    await pressControl('Get feedback');

    await pressControl('Play your recording');

    expect(services.audioPlayer.playedUrls).toEqual([expect.stringContaining('recordings/attempts/')]);
  });
});

describe('transcript', () => {
  it('is not requested without consent', async () => {
    const services = await renderStep('Speaking', { preferences: { hasFeedbackConsent: false } });
    await recordSpeech();

    await pressControl('Not now');

    expect(listRequests(services, '/transcribe')).toEqual([]);
  });

  it('is sent only as the learner edited it', async () => {
    const services = await renderStep('Speaking');
    await recordSpeech();
    await screen.findByText('Is this what you said?');
    await typeText('Your answer', 'I used to wake up late.');

    await pressControl('Get feedback');

    const requestBodies = listRequests(services, '/feedback').map(({ data }) => JSON.parse(data));
    expect(requestBodies).toMatchObject([{ mode: 'speak', input: 'I used to wake up late.' }]);
  });

  it('is sent whole when it is longer than a typed answer may be', async () => {
    const services = await renderStep('Speaking');
    const text = 'I drink tea. '.repeat(100);
    services.mockApi.onPost('/transcribe').reply(200, { text });
    await recordSpeech();

    await pressControl('Get feedback');

    expect(listRequests(services, '/feedback').map(({ data }) => JSON.parse(data).input)).toEqual([text]);
  });

  it('can be cancelled in favour of typing', async () => {
    const { mockApi } = await renderStep('Speaking');
    mockApi.onPost('/transcribe').reply(() => new Promise(() => undefined));
    await recordSpeech();
    await screen.findByText('Writing down what you said…');

    await pressControl('Type it myself');

    expect(screen.getByPlaceholderText('Type what you said')).toBeOnTheScreen();
  });

  it.each([
    ['transcription_unavailable', /couldn’t be turned into text/],
    ['quota_exceeded', /can’t turn more recordings into text today/],
  ] as const)('leaves the recording playable after %s', async (code, expectedMessage) => {
    const { mockApi, audioPlayer } = await renderStep('Speaking');
    mockApi.onPost('/transcribe').reply(503, buildErrorBody(code));
    await recordSpeech();

    await pressControl('Play your recording');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(audioPlayer.clip.state).toBe('playing');
  });

  it('offers a new recording when the API hears no speech', async () => {
    const { mockApi, microphone } = await renderStep('Speaking');
    mockApi.onPost('/transcribe').reply(422, buildErrorBody('audio_silent'));
    await recordSpeech();

    await pressControl('Record again');
    await startRecording();

    expect(microphone.isRecording()).toBe(true);
  });
});

describe('typing', () => {
  it('refuses more than 600 characters', async () => {
    await renderStep('Speaking');

    await submitTypedAnswer('a'.repeat(601));

    expect(screen.getByText('Shorten this to 600 characters.')).toBeOnTheScreen();
  });

  it('gets feedback while the microphone is denied', async () => {
    const services = createTestServices();
    services.microphone.permission = 'blocked';
    mockFeedback(services, SPOKEN_FEEDBACK);
    await renderStep('Speaking', { services });
    await screen.findByText('The microphone is off');

    await submitTypedAnswer(SPOKEN_ANSWER);

    expect(screen.getByText('Tap an underlined word to see why')).toBeOnTheScreen();
  });
});

describe('frames', () => {
  async function fillSecondFrame() {
    await pressControl('Make it easier');
    await pressControl('I take my time when I blank.');
    await typeText('Your words', 'cook');
    await pressControl('Done');
  }

  it('shows only the filled frames while recording', async () => {
    await renderStep('Speaking');
    await fillSecondFrame();

    await startRecording();

    expect(screen.getByText('I take my time when I cook.')).toBeOnTheScreen();
    expect(screen.queryByText(/but now I/)).toBeNull();
  });

  it('starts a typed answer from the filled frames', async () => {
    await renderStep('Speaking');
    await fillSecondFrame();

    await pressControl('Type your answer');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('I take my time when I cook.');
  });

  it('are offered after a short answer even when feedback fails', async () => {
    const { mockApi } = await renderStep('Speaking');
    mockApi.onPost('/feedback').networkError();

    await submitTypedAnswer('I like tea.');

    expect(screen.getByRole('button', { name: 'Use sentence frames' })).toBeOnTheScreen();
  });
});
