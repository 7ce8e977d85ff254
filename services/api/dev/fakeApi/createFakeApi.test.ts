import path from 'node:path';
import {
  coursesResponseSchema,
  dailyReadWeekSchema,
  dictionaryResponseSchema,
  entitlementSchema,
  entriesResponseSchema,
  feedbackResponseSchema,
  lessonSchema,
  storySchema,
  syncResponseSchema,
  weeksResponseSchema,
} from '@mynah/shared';
import { pino } from 'pino';
import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { loadContent } from '../../src/admin/content/loadContent';
import { parseServerConfig } from '../../src/config/config';
import { createCachingSpeechService } from '../../src/modules/speech/createCachingSpeechService';
import { BEARER, createSubscriberToken } from '../../test/createTestTokens';
import { toneSynthesizer } from '../../test/testAudio';
import { COURSE_PATH, COURSE_YAML, LESSON_YAML, writeTestContent } from '../../test/writeTestContent';
import { buildCard } from '../buildSyncRecords';
import { createDevSettingsStore, createOffsetClock } from '../devSettings';
import { devEnvironment } from '../environment';
import { createFakeMailer } from '../fakes/fakeMailer';
import { createFakeApi } from './createFakeApi';

const ANSWER = {
  lessonId: 'a-slow-morning',
  mode: 'write',
  input: "She don't like coffee.",
  nativeLang: 'es',
  level: 'A2',
};

let client: ReturnType<typeof supertest>;

const updateSettings = (changes: object) => client.patch('/dev/settings').send(changes);

async function createAccountToken(email: string) {
  await client.post('/auth/request').send({ email }).expect(204);
  const { code } = (await client.get('/dev/sign-in-code').query({ email })).body;
  return (await client.post('/auth/verify').send({ email, code }).expect(200)).body.token;
}

beforeEach(async () => {
  const directory = writeTestContent({
    [COURSE_PATH]: COURSE_YAML.replace('morning]', 'morning, paid]'),
    'courses/general-a2/paid.yaml': LESSON_YAML.replace('true', 'false'),
  });
  const config = parseServerConfig({ ...devEnvironment, MEDIA_DIRECTORY: path.join(directory, 'media') });
  const settingsStore = createDevSettingsStore({ hasRealTranscriber: false });
  const print = () => undefined;
  client = supertest(
    createFakeApi({
      config,
      settingsStore,
      print,
      content: await loadContent(directory),
      logger: pino({ level: 'silent' }),
      clock: createOffsetClock(settingsStore),
      speech: createCachingSpeechService(toneSynthesizer, config.MEDIA_DIRECTORY),
      fakeMailer: createFakeMailer(print),
    }),
  );
});

it.each([
  ['/courses', coursesResponseSchema, { courses: [{ id: 'general-a2' }] }],
  ['/lessons/a-slow-morning', lessonSchema, { audioUrl: expect.any(String) }],
  ['/daily-read/current', dailyReadWeekSchema, { question: 'Why rest?' }],
  ['/daily-read/weeks', weeksResponseSchema, { weeks: [{ question: 'Why rest?' }] }],
  ['/dictionary?q=Took', dictionaryResponseSchema, { entries: [{ headword: 'take' }] }],
  ['/dictionary/completions?q=so', entriesResponseSchema, { entries: [{ headword: 'son' }] }],
  ['/entitlement', entitlementSchema, { status: 'none' }],
])('answers GET %s in the shared schema', async (url, schema, expectedBody) => {
  const response = await client.get(url).expect(200);

  expect(schema.parse(response.body)).toMatchObject(expectedBody);
});

it('generates a story', async () => {
  const response = await client
    .post('/story')
    .send({ headwords: ['son', 'time', 'take', 'pick'], level: 'A2' });

  expect(storySchema.parse(response.body).blanks).toHaveLength(4);
});

it('gives checked feedback', async () => {
  const response = await client.post('/feedback').send(ANSWER);

  expect(feedbackResponseSchema.parse(response.body).feedback!.errors).toMatchObject([{ start: 4, end: 9 }]);
});

it('unlocks a paid lesson after a fake purchase', async () => {
  await client.get('/lessons/paid').expect(403);

  const token = await createSubscriberToken(client, 'trial', new Date());

  await client.get('/lessons/paid').auth(token, BEARER).expect(200);
});

it('syncs a card between two devices of one account', async () => {
  const card = buildCard();
  const phoneToken = await createAccountToken('mina@example.com');
  const tabletToken = await createAccountToken('mina@example.com');
  await client
    .post('/sync')
    .auth(phoneToken, BEARER)
    .send({ cursor: 0, cards: [card] });

  const response = await client.post('/sync').auth(tabletToken, BEARER).send({ cursor: 0, cards: [] });

  expect(syncResponseSchema.parse(response.body).cards).toMatchObject([card]);
});

describe('the dev settings', () => {
  it('make the verifier unsure', async () => {
    await updateSettings({ isVerifierUnsure: true });

    await client.post('/feedback').send(ANSWER).expect(200, { verified: false, feedback: null });
  });

  it('move the clock past the end of a trial', async () => {
    const token = await createSubscriberToken(client, 'trial', new Date());

    await updateSettings({ clockOffsetMs: 8 * 24 * 3_600_000 });

    await client.get('/lessons/paid').auth(token, BEARER).expect(403);
  });

  it('make the server refuse', async () => {
    await updateSettings({ fault: 'refusing' });

    await client.get('/courses').expect(503);
  });

  it('make the server unreachable, except for /dev', async () => {
    await updateSettings({ fault: 'unreachable' });

    await expect(client.get('/health')).rejects.toMatchObject({ code: 'ECONNRESET' });
    await client.get('/dev/settings').expect(200);
  });

  it('make the server slow', async () => {
    await updateSettings({ fault: 'slow' });

    await expect(client.get('/health').timeout(300)).rejects.toMatchObject({ code: 'ECONNABORTED' });
  });

  it('refuse an unknown fault', () => updateSettings({ fault: 'broken' }).expect(400));
});
