import { feedbackResponseSchema, sliceSpan } from '@mynah/shared';
import { describe, expect, it, vi } from 'vitest';
import { createRecordingLogger } from '../../../test/createRecordingLogger';
import { BEARER, createSubscriberToken } from '../../../test/createTestTokens';
import { buildError, createStubEngine } from '../../../test/feedbackBuilders';
import { insertTestLesson } from '../../../test/insertTestLesson';
import { setUpTestApi } from '../../../test/setUpTestApi';
import { createSpeechUrl } from '../speech/speechUrl';

const { client, createClient, database, dependencies } = await setUpTestApi();
const freeLesson = await insertTestLesson(database);
const paidLesson = await insertTestLesson(database, { free: false });

const REQUEST = {
  lessonId: freeLesson.id,
  mode: 'write',
  input: "She don't like coffee.",
  nativeLang: 'es',
  level: 'A2',
};

function postFeedback(overrides = {}, apiClient = client) {
  return apiClient.post('/feedback').send({ ...REQUEST, ...overrides });
}

describe('with the built-in engine', () => {
  it.each(["don't", 'don’t'])('underlines "%s" in a free lesson, without a token', async (mistake) => {
    const input = `She ${mistake} like coffee.`;

    const response = await postFeedback({ input });

    const { feedback } = feedbackResponseSchema.parse(response.body);
    expect(feedback?.errors.map((error) => sliceSpan(input, error))).toEqual([mistake]);
  });

  it.each(["don't", 'don’t'])(
    'explains "%s" in the native language, with a tip and an example',
    async (mistake) => {
      const response = await postFeedback({ input: `She ${mistake} like coffee.` });

      expect(response.body.feedback.errors).toMatchObject([
        {
          explanation: expect.stringMatching(`verbo.*${mistake}`),
          tip: expect.stringMatching(/\w/),
          example: expect.stringContaining("doesn't"),
        },
      ]);
    },
  );

  it('counts offsets in UTF-16 code units', async () => {
    const response = await postFeedback({ input: '😀😀 She don’t like coffee.' });

    expect(response.body.feedback.errors).toMatchObject([{ start: 9, end: 14 }]);
  });

  it.each(['I have', "I've", 'I’ve'])('finds no error in "%s lived here for two years."', async (opening) => {
    const response = await postFeedback({ input: `${opening} lived here for two years.` });

    expect(response.body).toMatchObject({ verified: true, feedback: { errors: [], isCorrect: true } });
  });
});

it('answers verified=false when the verifier is unsure', async () => {
  const feedbackEngine = createStubEngine({}, { verdict: 'unsure' });

  const response = await postFeedback({}, createClient({ feedbackEngine }));

  expect(response).toMatchObject({ status: 200, body: { verified: false, feedback: null } });
});

it('adds audio URLs for the example and the upgrade', async () => {
  const error = buildError(REQUEST.input, "don't", "doesn't");
  const upgrade = { original: "She doesn't like coffee.", improved: "She isn't a fan of coffee." };
  const { SERVER_SECRET } = dependencies.config;

  const response = await postFeedback(
    {},
    createClient({ feedbackEngine: createStubEngine({ errors: [error], upgrade }) }),
  );

  expect(response.body.feedback).toMatchObject({
    errors: [{ exampleAudioUrl: createSpeechUrl(SERVER_SECRET, error.example) }],
    upgrade: { audioUrl: createSpeechUrl(SERVER_SECRET, upgrade.improved) },
  });
});

it.each([
  ['speak', freeLesson.speakingPrompt],
  ['write', freeLesson.writingPrompt],
])("gives the engine the lesson's prompt for mode %s", async (mode, prompt) => {
  const feedbackEngine = createStubEngine({});
  const generateFeedback = vi.spyOn(feedbackEngine.generator, 'generateFeedback');

  await postFeedback({ mode }, createClient({ feedbackEngine }));

  expect(generateFeedback.mock.calls[0]?.[0]).toMatchObject({
    prompt,
    targetPhrases: freeLesson.targetPhrases,
  });
});

it('logs a failure without the answer', async () => {
  const { logger, getLog } = createRecordingLogger();
  const feedbackEngine = createStubEngine({});
  feedbackEngine.generator.generateFeedback = ({ input }) => Promise.reject(new Error(input));

  await postFeedback({}, createClient({ feedbackEngine, logger }));

  expect(getLog()).toContain('Feedback failed');
  expect(getLog()).not.toContain('coffee');
});

describe('access', () => {
  it('refuses a paid lesson without a purchase', async () => {
    const response = await postFeedback({ lessonId: paidLesson.id });

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'access_required' } } });
  });

  it('accepts a paid lesson from a subscriber', async () => {
    const token = await createSubscriberToken(client);

    const response = await postFeedback({ lessonId: paidLesson.id }).auth(token, BEARER);

    expect(response.status).toBe(200);
  });

  it('answers not_found for an unknown lesson', async () => {
    expect((await postFeedback({ lessonId: 'unknown' })).status).toBe(404);
  });
});

it.each([
  ['a blank answer', { input: '  ' }, 'Must not be blank'],
  ['two written sentences', { input: 'I ran. I fell.' }, 'Must be one sentence'],
  ['a written sentence of 301 characters', { input: 'a'.repeat(301) }, 'at most 300'],
  ['a transcript of 2,001 characters', { mode: 'speak', input: 'a'.repeat(2001) }, '2000'],
  ['an unsupported language', { nativeLang: 'xx' }, 'nativeLang'],
])('rejects %s and names the cause', async (_description, overrides, expectedMessage) => {
  const response = await postFeedback(overrides);

  expect(response.body.error).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(expectedMessage),
  });
});
