import { readdirSync } from 'node:fs';
import path from 'node:path';
import { addHours } from 'date-fns/addHours';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { BEARER, createSubscriberToken } from '../../../test/createTestTokens';
import { setUpTestAdmin } from '../../../test/setUpTestAdmin';
import { LESSON_PATH, LESSON_YAML } from '../../../test/writeTestContent';

const { client, clock, environment, publishFiles } = await setUpTestAdmin();

async function getLessonAsSubscriber() {
  const token = await createSubscriberToken(client);
  return (await client.get('/lessons/a-slow-morning').auth(token, BEARER).expect(200)).body;
}

async function publishLesson({ free }: { free: boolean }) {
  await publishFiles({ [LESSON_PATH]: LESSON_YAML.replace('true', String(free)) });
  return getLessonAsSubscriber();
}

describe('a cover', () => {
  it('is immutable', async () => {
    const { coverUrl } = await publishLesson({ free: false });

    await client.get(coverUrl).expect(200).expect('Cache-Control', 'public, max-age=31536000, immutable');
  });

  it('is rasterized at 1440 × 960, with sharp edges', async () => {
    const { coverUrl } = await publishLesson({ free: true });

    const { body: image } = await client.get(coverUrl);

    const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 1440, height: 960 });
    expect(data[720]! - data[719]!).toBeGreaterThan(230);
  });
});

describe('free audio', () => {
  it('is immutable', async () => {
    const { audioUrl } = await publishLesson({ free: true });

    await client
      .get(audioUrl)
      .expect('Content-Type', 'audio/mp4')
      .expect('Cache-Control', 'public, max-age=31536000, immutable');
  });

  it('is refused once its lesson becomes paid', async () => {
    const { audioUrl } = await publishLesson({ free: true });
    await client.get(audioUrl).expect(200);

    await publishLesson({ free: false });

    await client.get(audioUrl).expect(403);
  });

  it('includes the Daily Read', async () => {
    await publishFiles();

    const { body: week } = await client.get('/daily-read/current');

    await client.get(week.days[0].audioUrl).expect(200);
  });
});

it.each([true, false])('serves a byte range of audio (free: %s)', async (free) => {
  const { audioUrl } = await publishLesson({ free });

  const response = await client.get(audioUrl).set('Range', 'bytes=4-7').expect(206);

  expect(response.body.toString()).toBe('ftyp');
});

it('answers 416 for a range past the end', async () => {
  const { audioUrl } = await publishLesson({ free: true });

  await client
    .get(audioUrl)
    .set('Range', 'bytes=9999999-')
    .expect(416)
    .expect('Content-Range', /^bytes \*/);
});

describe('paid audio', () => {
  it('is served without a token until just before audioExpiresAt, to private caches', async () => {
    const { audioUrl, audioExpiresAt } = await publishLesson({ free: false });

    clock.now = new Date(Date.parse(audioExpiresAt) - 1);

    await client
      .get(audioUrl)
      .expect(200)
      .expect('Cache-Control', /^private/);
  });

  it('is refused from audioExpiresAt', async () => {
    const { audioUrl, audioExpiresAt } = await publishLesson({ free: false });

    clock.now = new Date(audioExpiresAt);

    await client.get(audioUrl).expect(403);
  });

  it('gets a valid URL when the lesson is requested again', async () => {
    await publishLesson({ free: false });
    clock.now = addHours(clock.now, 24);

    const { audioUrl } = await getLessonAsSubscriber();

    await client.get(audioUrl).expect(200);
  });

  it.each([
    ['a later expiry', /expires=/, 'expires=9'],
    ['another signature', /.$/, 'x'],
    ['an empty signature', /signature=.*/, 'signature='],
    ['another file name', /\.m4a/, '0.m4a'],
    ['no query string', /\?.*/, ''],
  ])('is refused with %s', async (_name, pattern, replacement) => {
    const { audioUrl } = await publishLesson({ free: false });

    await client.get(audioUrl.replace(pattern, replacement)).expect(403);
  });

  it.each(['/media/', '/media/covers/', '/media/covers/..%2Fnarration%2F'])(
    'is not under %s',
    async (prefix) => {
      const { audioUrl } = await publishLesson({ free: false });

      await client.get(prefix + path.basename(audioUrl.split('?')[0])).expect(404);
    },
  );

  it("does not expose the cache's manifests", async () => {
    await publishLesson({ free: false });

    const manifestName = readdirSync(path.join(environment.MEDIA_DIRECTORY, 'narration')).find((name) =>
      name.endsWith('.json'),
    )!;

    await client.get(`/media/narration/${manifestName}`).expect(403);
  });
});
