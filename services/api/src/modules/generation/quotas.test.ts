import { addDays } from 'date-fns/addDays';
import { beforeEach, describe, expect, it } from 'vitest';
import { BEARER, createInstallationToken } from '../../../test/createTestTokens';
import { createStubEngine } from '../../../test/feedbackBuilders';
import { insertTestLesson } from '../../../test/insertTestLesson';
import { replyWithOutput, setUpMockEndpoint } from '../../../test/setUpMockEndpoint';
import { setUpTestApi } from '../../../test/setUpTestApi';
import { createFeedbackEngine } from '../../adapters/model/createFeedbackEngine';
import { rateLimits } from '../../db/schema/rateLimits';

const { client, createClient, database, dependencies, clock } = await setUpTestApi();
const endpoint = await setUpMockEndpoint();
const lesson = await insertTestLesson(database);

const REQUEST = { lessonId: lesson.id, mode: 'write', input: 'I like tea.', nativeLang: 'en', level: 'A1' };
const QUOTA_EXCEEDED = { status: 429, body: { error: { code: 'quota_exceeded' } } };

beforeEach(async () => {
  await database.delete(rateLimits);
});

describe('with a daily quota of 1', () => {
  const config = { ...dependencies.config, DAILY_QUOTA_PER_INSTALLATION: 1 };

  /** Each request reaches a new API instance, so only the database can hold the count. */
  function sendRequest(token?: string, path = '/feedback') {
    const request = createClient({ config, feedbackEngine: createStubEngine({}) })
      .post(path)
      .send(REQUEST);
    return token ? request.auth(token, BEARER) : request;
  }

  async function createExhaustedToken(path?: string) {
    const token = await createInstallationToken(client);
    await sendRequest(token, path);
    return token;
  }

  it.each(['/feedback', '/transcribe', '/story'])(
    "refuses an installation's second request to %s",
    async (path) => {
      const token = await createExhaustedToken(path);

      expect(await sendRequest(token, path)).toMatchObject(QUOTA_EXCEEDED);
    },
  );

  it('counts each installation separately', async () => {
    await createExhaustedToken();

    expect((await sendRequest(await createInstallationToken(client))).status).toBe(200);
  });

  it('counts stories separately from feedback', async () => {
    const token = await createExhaustedToken('/story');

    expect((await sendRequest(token)).status).toBe(200);
  });

  it('accepts a request again a day later', async () => {
    const token = await createExhaustedToken();
    clock.now = addDays(clock.now, 1);

    expect((await sendRequest(token)).status).toBe(200);
  });

  it('accepts 50 of 55 parallel requests from an IP address without a token', async () => {
    const responses = await Promise.all(Array.from({ length: 55 }, () => sendRequest()));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(50);
  });
});

describe('with a model call budget of 1', () => {
  const config = { ...dependencies.config, DAILY_MODEL_CALL_BUDGET: 1 };
  const modelEnvironment = { LLM_BASE_URL: endpoint.baseUrl, LLM_MODEL: 'test-model' };

  function postFeedback(environment: Record<string, string>) {
    const feedbackEngine = createFeedbackEngine(environment, { ...dependencies, config });
    return createClient({ config, feedbackEngine }).post('/feedback').send(REQUEST);
  }

  it('answers quota_exceeded instead of making the second call', async () => {
    endpoint.queueReplies(replyWithOutput({ errors: [], phrasesUsed: [], upgrade: null }));

    const response = await postFeedback(modelEnvironment);

    expect(response).toMatchObject(QUOTA_EXCEEDED);
    expect(endpoint.requests).toHaveLength(1);
  });

  it('does not limit the built-in engine', async () => {
    await postFeedback(modelEnvironment);

    expect((await postFeedback({ FEEDBACK_ENGINE: 'rules' })).status).toBe(200);
  });
});
