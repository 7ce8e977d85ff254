import { screen } from '@testing-library/react-native';
import {
  listRecordingPaths,
  listRequests,
  mockFeedback,
  recordSpeech,
  renderStep,
  startRecording,
  submitTypedAnswer,
} from '@test/answerHelpers';
import { API_URL } from '@test/createTestServices';
import {
  buildFeedback,
  buildFeedbackError,
  EXAMPLE,
  EXPLANATION,
  SPOKEN_ANSWER,
  SPOKEN_FEEDBACK,
  TIP,
} from '@test/feedbackBuilders';
import { readStoredCards } from '@test/readStoredCards';
import { advanceTimers, pressControl } from '@test/renderApp';
import { AccessibilityInfo } from 'react-native';

const FIRST_MISTAKE = 'Mistake 1 of 2: waking';
const SECOND_MISTAKE = 'Mistake 2 of 2: make';
const UPGRADE_URL = `${API_URL}/speech/upgrade.m4a`;

async function renderFeedback(feedback = SPOKEN_FEEDBACK) {
  const services = await renderStep('Speaking');
  mockFeedback(services, feedback);
  await submitTypedAnswer(SPOKEN_ANSWER);
  return services;
}

describe('verdict', () => {
  it('is announced to a screen reader', async () => {
    await renderFeedback();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 corrections');
  });

  it('does not say "No errors found" for an empty list of errors', async () => {
    await renderFeedback(buildFeedback());

    expect(screen.getByText(/That doesn’t mean that everything is right/)).toBeOnTheScreen();
    expect(screen.queryByText('No errors found')).toBeNull();
  });

  it('says that the rest of a partly verified answer was not checked', async () => {
    await renderFeedback({ ...SPOKEN_FEEDBACK, isPartial: true });

    expect(screen.getByText(/The rest of your answer was not checked/)).toBeOnTheScreen();
  });

  it('lists the phrases used well, then those missed', async () => {
    await renderFeedback();

    const texts = screen.getAllByText(/^(Used well|To try next time|take my time|used to)$/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      'Used well',
      'take my time',
      'To try next time',
      'used to',
    ]);
  });
});

describe('mistake', () => {
  it('opens with its suggestion, explanation, tip and example', async () => {
    await renderFeedback();

    await pressControl(SECOND_MISTAKE);

    expect(screen.getByLabelText('Change “make” to “makes”')).toBeOnTheScreen();
    for (const text of [EXPLANATION, TIP, EXAMPLE]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    [FIRST_MISTAKE, 'Next mistake', 'Change “make” to “makes”'],
    [SECOND_MISTAKE, 'Previous mistake', 'Change “waking” to “wake”'],
  ])('steps from "%s" with "%s"', async (mistakeName, buttonName, expectedHeading) => {
    await renderFeedback();
    await pressControl(mistakeName);

    await pressControl(buttonName);

    expect(screen.getByLabelText(expectedHeading)).toBeOnTheScreen();
  });

  it('plays its example', async () => {
    const { audioPlayer } = await renderFeedback();
    await pressControl(FIRST_MISTAKE);

    await pressControl('Play the example');

    expect(audioPlayer.playedUrls).toEqual([`${API_URL}/speech/example.m4a`]);
  });

  it('is saved as a card of its own sentence', async () => {
    const services = await renderFeedback();
    await pressControl(FIRST_MISTAKE);

    await pressControl('Save mistake');

    expect(await readStoredCards(services)).toMatchObject([
      { wrong: 'I used to waking up late.', correct: 'I used to wake up late.' },
    ]);
  });

  it('loses its card when "Saved" is pressed', async () => {
    const services = await renderFeedback();
    await pressControl(FIRST_MISTAKE);
    await pressControl('Save mistake');

    await pressControl('Saved');

    expect(await readStoredCards(services)).toMatchObject([{ deleted: true }]);
  });
});

describe('"This correction is wrong"', () => {
  async function disputeSavedMistake() {
    const services = await renderFeedback();
    await pressControl(FIRST_MISTAKE);
    await pressControl('Save mistake');
    await pressControl('This correction is wrong');
    return services;
  }

  it('removes the underline without sending a report', async () => {
    const services = await disputeSavedMistake();

    await pressControl('Only remove it');

    expect(screen.getByRole('button', { name: 'Mistake 1 of 1: make' })).toBeOnTheScreen();
    expect(listRequests(services, '/reports')).toEqual([]);
  });

  it('deletes the card of the correction', async () => {
    const services = await disputeSavedMistake();

    await pressControl('Only remove it');

    expect(await readStoredCards(services)).toMatchObject([{ deleted: true }]);
  });

  it('restores the underline and the card on Undo', async () => {
    const services = await disputeSavedMistake();
    await pressControl('Only remove it');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: FIRST_MISTAKE })).toBeOnTheScreen();
    expect(await readStoredCards(services)).toMatchObject([{ deleted: false }]);
  });

  describe('beside a saved mistake of the same sentence', () => {
    async function removeSecondCorrection() {
      const services = await renderFeedback(
        buildFeedback({
          errors: [
            buildFeedbackError(SPOKEN_ANSWER, 'waking', 'wake', 'I used to waking up late.'),
            buildFeedbackError(SPOKEN_ANSWER, 'late', 'lately', 'I used to waking up late.'),
          ],
        }),
      );
      for (const label of [
        FIRST_MISTAKE,
        'Save mistake',
        'Next mistake',
        'This correction is wrong',
        'Only remove it',
      ])
        await pressControl(label);
      return async () => (await readStoredCards(services)).filter((card) => !card.deleted);
    }

    it('takes the correction out of that card', async () => {
      const readLiveCards = await removeSecondCorrection();

      expect(await readLiveCards()).toMatchObject([{ correct: 'I used to wake up' }]);
    });

    it('restores that card on Undo', async () => {
      const readLiveCards = await removeSecondCorrection();

      await pressControl('Undo');

      expect(await readLiveCards()).toMatchObject([{ correct: 'I used to wake up lately.' }]);
    });
  });

  it('reports only the sentence of the correction', async () => {
    const services = await disputeSavedMistake();

    await pressControl('Remove and report');

    expect(listRequests(services, '/reports').map(({ data }) => JSON.parse(data))).toEqual([
      { kind: 'correction', input: 'I used to waking up late.', output: `waking → wake\n${EXPLANATION}` },
    ]);
  });

  it('says when the report was not sent', async () => {
    const { mockApi } = await disputeSavedMistake();
    mockApi.onPost('/reports').networkError();

    await pressControl('Remove and report');

    expect(screen.getByText('Removed, but the report wasn’t sent.')).toBeOnTheScreen();
  });
});

describe('upgrade', () => {
  it('can be heard', async () => {
    const { audioPlayer } = await renderFeedback();

    await pressControl('Listen');

    expect(audioPlayer.playedUrls).toEqual([UPGRADE_URL]);
  });

  it('can be shadowed', async () => {
    const { audioPlayer } = await renderFeedback();
    await pressControl('Practise it');

    await recordSpeech();
    await advanceTimers(1000);

    expect(audioPlayer.playedUrls.slice(-2)).toEqual([UPGRADE_URL, expect.stringContaining('recordings/')]);
  });

  async function closeSheetWhileRecording() {
    const services = await renderFeedback();
    await pressControl('Practise it');
    await startRecording();
    await pressControl('Done');
    await advanceTimers(500);
    return services;
  }

  it('releases the microphone when its sheet closes', async () => {
    const services = await closeSheetWhileRecording();

    expect(services.microphone.isRecording()).toBe(false);
  });

  it('keeps no recording file when its sheet closes', async () => {
    const services = await closeSheetWhileRecording();

    expect(listRecordingPaths(services)).toEqual([]);
  });

  it('is not called more natural when it is unchanged', async () => {
    const sentence = 'I used to wake up late.';
    const upgrade = { original: sentence, improved: sentence, audioUrl: '/speech/upgrade.m4a' };

    await renderFeedback({ ...SPOKEN_FEEDBACK, upgrade });

    expect(screen.getByText('A sentence to practise')).toBeOnTheScreen();
  });

  it('is removed alone when disputed', async () => {
    await renderFeedback();
    await pressControl('This suggestion is wrong');

    await pressControl('Only remove it');

    expect(screen.queryByText('Say it more naturally')).toBeNull();
    expect(screen.getByRole('button', { name: FIRST_MISTAKE })).toBeOnTheScreen();
  });
});
