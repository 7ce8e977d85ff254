import { act, screen } from '@testing-library/react-native';
import { listRequests, mockFeedback, renderStep, submitSentence } from '@test/answerHelpers';
import { buildErrorBody } from '@test/fakes/mockApi';
import { buildFeedback, buildFeedbackError, EXPLANATION } from '@test/feedbackBuilders';
import type { StoredData } from '@test/openTestRuntime';
import { pressControl, typeText } from '@test/renderApp';

const SENTENCE = 'He have two brother.';
const FEEDBACK = buildFeedback({
  errors: [buildFeedbackError(SENTENCE, 'have', 'has'), buildFeedbackError(SENTENCE, 'brother', 'brothers')],
});
const NO_CONSENT = { preferences: { hasFeedbackConsent: false } };

async function renderWriting(data?: StoredData) {
  const services = await renderStep('Writing', data);
  mockFeedback(services, FEEDBACK);
  await screen.findByLabelText('Your sentence');
  return services;
}

describe('input', () => {
  it.each([
    ['a blank field', '  ', 'Write your answer first.'],
    ['two sentences', 'I run. I swim.', 'Write just one sentence.'],
    ['301 characters', 'a'.repeat(301), 'Shorten this to 300 characters.'],
  ])('refuses %s', async (_title, text, expectedMessage) => {
    await renderWriting();

    await submitSentence(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('sends a sentence with "Dr." and "3.5" exactly as typed', async () => {
    const services = await renderWriting();
    const input = ' Dr. Lee’s walk is 3.5 km. ';

    await submitSentence(input);

    expect(listRequests(services, '/feedback').map(({ data }) => JSON.parse(data))).toEqual([
      { lessonId: 'morning', mode: 'write', input, nativeLang: 'vi', level: 'A2' },
    ]);
  });

  it('restores an unsent sentence after a relaunch', async () => {
    const services = await renderWriting();
    await typeText('Your sentence', 'I used to');
    screen.unmount();

    await renderStep('Writing', { services });

    expect(await screen.findByLabelText('Your sentence')).toHaveDisplayValue('I used to');
  });
});

describe('consent', () => {
  it('sends nothing when it is declined', async () => {
    const services = await renderWriting(NO_CONSENT);
    await submitSentence(SENTENCE);

    await pressControl('Not now');

    expect(listRequests(services, '/feedback')).toEqual([]);
  });

  it('is asked for only once', async () => {
    const services = await renderWriting(NO_CONSENT);
    await submitSentence(SENTENCE);
    await pressControl('Agree and send');
    await pressControl('Try again');

    await submitSentence(SENTENCE);

    expect(listRequests(services, '/feedback')).toHaveLength(2);
  });
});

describe('feedback', () => {
  it('teaches every mistake without a tap', async () => {
    await renderWriting();

    await submitSentence(SENTENCE);

    expect(screen.getByLabelText('Change “have” to “has”')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change “brother” to “brothers”')).toBeOnTheScreen();
  });

  it('returns a wrong sentence to the field for "Try again"', async () => {
    await renderWriting();
    await submitSentence(SENTENCE);

    await pressControl('Try again');

    expect(screen.getByLabelText('Your sentence')).toHaveDisplayValue(SENTENCE);
  });

  it('is shown with a warning when it cannot be stored', async () => {
    const { fileStore } = await renderWriting();
    fileStore.isDiskFull = true;

    await submitSentence(SENTENCE);

    expect(screen.getByText('What to change')).toBeOnTheScreen();
    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
  });
});

describe('without feedback', () => {
  it('waits 35 seconds for the API', async () => {
    const services = await renderWriting();

    await submitSentence(SENTENCE);

    expect(listRequests(services, '/feedback')).toMatchObject([{ timeout: 35_000 }]);
  });

  it('keeps the sentence when the check is cancelled', async () => {
    const { mockApi } = await renderWriting();
    mockApi.onPost('/feedback').reply(() => new Promise(() => undefined));
    await submitSentence(SENTENCE);
    await screen.findByText('Checking your English…');

    await pressControl('Cancel');

    expect(screen.getByLabelText('Your sentence')).toHaveDisplayValue(SENTENCE);
  });

  it.each([
    ['quota_exceeded', 429, 'That’s all the feedback for today'],
    ['access_required', 403, 'Feedback here needs full access'],
    ['internal_error', 500, 'Your answer is saved, but not checked'],
  ] as const)('explains %s and keeps the sentence', async (code, status, expectedTitle) => {
    const { mockApi } = await renderWriting();
    mockApi.onPost('/feedback').reply(status, buildErrorBody(code));
    await submitSentence(SENTENCE);
    await screen.findByText(expectedTitle);

    await pressControl('Edit my answer');

    expect(screen.getByLabelText('Your sentence')).toHaveDisplayValue(SENTENCE);
  });

  it('sends the sentence again after being offline', async () => {
    const { connectivity } = await renderWriting();
    act(() => connectivity.setIsOnline(false));
    await submitSentence(SENTENCE);
    await screen.findByText('Feedback needs a connection. Your answer is saved on this phone.');
    act(() => connectivity.setIsOnline(true));

    await pressControl('Try again');

    expect(screen.getByText('What to change')).toBeOnTheScreen();
  });
});

describe('earlier answers', () => {
  async function reopenVerifiedAttempt() {
    await renderWriting();
    await submitSentence(SENTENCE);
    await pressControl('Try again');
    await pressControl(/2 corrections/);
  }

  async function reopenUncheckedAttempt(draftText: string) {
    mockFeedback(await renderWriting(), null);
    await submitSentence(SENTENCE);
    await pressControl('Edit my answer');
    await typeText('Your sentence', draftText);
    await pressControl(/No feedback/);
  }

  it('reopens one with its feedback', async () => {
    await reopenVerifiedAttempt();

    expect(screen.getAllByText(EXPLANATION)).toHaveLength(2);
  });

  it('deletes one', async () => {
    await reopenVerifiedAttempt();
    await pressControl('Delete this answer');

    await pressControl('Delete');

    await screen.findByLabelText('Your sentence');
    expect(screen.queryByText('Earlier answers')).toBeNull();
  });

  it('returns one that got no feedback to the field', async () => {
    await reopenUncheckedAttempt('');

    await pressControl('Edit and send again');

    expect(screen.getByLabelText('Your sentence')).toHaveDisplayValue(SENTENCE);
  });

  it('asks before one replaces an unfinished sentence', async () => {
    await reopenUncheckedAttempt('I used to');

    await pressControl('Edit and send again');

    expect(screen.getByText('It replaces your unfinished answer.')).toBeOnTheScreen();
  });
});
