import { coursesResponseSchema, lessonSchema, WAVEFORM_BAR_COUNT } from '@mynah/shared';
import { subDays } from 'date-fns/subDays';
import { describe, expect, it } from 'vitest';
import { BEARER, createInstallationToken, createSubscriberToken } from '../../../test/createTestTokens';
import { insertTestLesson } from '../../../test/insertTestLesson';
import { setUpTestAdmin } from '../../../test/setUpTestAdmin';
import { TEST_NOW } from '../../../test/setUpTestApi';
import { COURSE_PATH, COURSE_YAML, LESSON_PATH, LESSON_YAML } from '../../../test/writeTestContent';

const { client, database, publishFiles, runAdmin } = await setUpTestAdmin();

describe('GET /courses', () => {
  it("lists a course's lessons in the editor's order, without a token", async () => {
    await publishFiles({
      [COURSE_PATH]: COURSE_YAML.replace('[a-slow', '[paid, a-slow'),
      'courses/general-a2/paid.yaml': LESSON_YAML.replace('true', 'false'),
    });

    const { courses } = coursesResponseSchema.parse((await client.get('/courses')).body);

    expect(courses).toMatchObject([
      {
        id: 'general-a2',
        free: false,
        lessons: [
          { id: 'paid', free: false },
          { id: 'a-slow-morning', free: true, wordCount: 9, phraseCount: 2, durationMs: 1230 },
        ],
      },
    ]);
  });

  it('omits a course without lessons', async () => {
    await publishFiles();

    await runAdmin(['unpublish', 'a-slow-morning']);

    await client.get('/courses').expect(200, { courses: [] });
  });

  it('answers 304 for a current ETag', async () => {
    const { headers } = await client.get('/courses');

    await client.get('/courses').set('If-None-Match', headers.etag!).expect(304);
  });

  it.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])('follows Accept-Encoding: %s', async (acceptedEncoding, expectedEncoding) => {
    const response = await client
      .get('/courses')
      .set('Accept-Encoding', acceptedEncoding)
      .expect({ courses: [] });

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
  });
});

describe('GET /lessons/:id', () => {
  it('serves a free lesson with tokens, timings and audio, without a token', async () => {
    await publishFiles();

    const lesson = lessonSchema.parse((await client.get('/lessons/a-slow-morning')).body);

    expect(lesson).toMatchObject({
      level: 'A2',
      audioUrl: expect.stringMatching(/\.m4a$/),
      audioExpiresAt: null,
    });
    expect(lesson.sentences[0]).toMatchObject({ audioStartMs: 120, audioEndMs: 320 });
    expect(lesson.sentences[0]!.tokens.map(({ lemma }) => lemma)).toEqual(['Mina', 'take', 'her', 'time']);
    expect(lesson.sentences[0]!.waveform).toHaveLength(WAVEFORM_BAR_COUNT);
  });

  it('serves an edit at once, although the old version was cached', async () => {
    await publishFiles();
    await client.get('/lessons/a-slow-morning');

    await publishFiles({ [LESSON_PATH]: LESSON_YAML.replace('A slow morning', 'A new title') });

    expect((await client.get('/lessons/a-slow-morning')).body.title).toBe('A new title');
  });

  it('answers 404 for an unknown id', () => client.get('/lessons/unknown').expect(404));

  it('answers 400 for a malformed id', () => client.get('/lessons/a%00b').expect(400));
});

describe('a paid lesson', () => {
  const insertPaidLesson = async () => `/lessons/${(await insertTestLesson(database, { free: false })).id}`;

  it('is refused without a token, even after a subscriber read it', async () => {
    const url = await insertPaidLesson();
    const token = await createSubscriberToken(client);
    await client.get(url).auth(token, BEARER).expect(200);

    const response = await client.get(url).expect(403);

    expect(response.body.error.code).toBe('access_required');
  });

  it('is refused to an installation without a purchase', async () => {
    const token = await createInstallationToken(client);

    await client
      .get(await insertPaidLesson())
      .auth(token, BEARER)
      .expect(403);
  });

  it('is refused after a trial has ended', async () => {
    const token = await createSubscriberToken(client, 'trial', subDays(TEST_NOW, 8));

    await client
      .get(await insertPaidLesson())
      .auth(token, BEARER)
      .expect(403);
  });

  it('is kept out of shared caches', async () => {
    const token = await createSubscriberToken(client, 'trial');

    await client
      .get(await insertPaidLesson())
      .auth(token, BEARER)
      .expect(200)
      .expect('Cache-Control', /private/);
  });
});
