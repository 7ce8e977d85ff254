import { afterAll, describe, expect, it } from 'vitest';
import { buildCard } from '../../dev/buildSyncRecords';
import { createFakeMailer } from '../../dev/fakes/fakeMailer';
import { openDatabase } from '../../src/db/database';
import {
  BEARER,
  createAccountToken,
  createInstallationToken,
  createSubscriberToken,
  createUniqueEmail,
} from '../createTestTokens';
import { insertTestLesson } from '../insertTestLesson';
import { setUpTestAdmin } from '../setUpTestAdmin';
import { buildWeekYaml, LESSON_PATH, LESSON_YAML, WEEK_PATH } from '../writeTestContent';
import { sendSync } from './sendSync';

const DAILY_QUOTA = 5;
const LESSON_URL = '/lessons/a-slow-morning';
const PAID_LESSON = { [LESSON_PATH]: LESSON_YAML.replace('free: true', 'free: false') };

const api = await setUpTestAdmin();
const mailer = createFakeMailer(() => undefined);

/** Each instance has its own connection pool and caches. */
async function startInstance() {
  const config = { ...api.dependencies.config, DAILY_QUOTA_PER_INSTALLATION: DAILY_QUOTA };
  const database = await openDatabase(config.DATABASE_URL, api.dependencies.logger);
  afterAll(() => database.$client.end());
  return api.createClient({ config, database, mailer });
}
const first = await startInstance();
const second = await startInstance();
const selectInstance = (index: number) => (index % 2 === 0 ? first : second);

describe('tokens', () => {
  it('carry a purchase to the other instance', async () => {
    const token = await createSubscriberToken(first);

    const response = await second.get('/entitlement').auth(token, BEARER);

    expect(response.body.status).toBe('active');
  });

  it('are revoked on both instances at once', async () => {
    const token = await createAccountToken(api);
    await sendSync(second, token).expect(200);

    await first.post('/auth/sign-out').auth(token, BEARER).expect(204);

    await sendSync(second, token).expect(401);
  });
});

describe('sign-in codes', () => {
  it('are accepted once when both instances get one at the same time', async () => {
    const email = createUniqueEmail();
    await first.post('/auth/request').send({ email }).expect(204);

    const responses = await Promise.all(
      [first, second].map((client) =>
        client.post('/auth/verify').send({ email, code: mailer.findLastCode(email) }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('share one resend interval', async () => {
    const email = createUniqueEmail();

    await first.post('/auth/request').send({ email }).expect(204);

    await second.post('/auth/request').send({ email }).expect(429);
  });
});

it('shares a daily quota between concurrent requests', async () => {
  const token = await createInstallationToken(first);
  const { id: lessonId } = await insertTestLesson(api.database);
  const answer = { lessonId, mode: 'write', input: 'I take my time.', nativeLang: 'en', level: 'A2' };

  const responses = await Promise.all(
    Array.from({ length: 4 * DAILY_QUOTA }, (_, index) =>
      selectInstance(index).post('/feedback').auth(token, BEARER).send(answer),
    ),
  );

  expect(responses.filter(({ ok }) => ok)).toHaveLength(DAILY_QUOTA);
});

describe('concurrent syncs', () => {
  it('keep every card', async () => {
    const token = await createAccountToken(api);
    const cards = Array.from({ length: 20 }, () => buildCard());

    await Promise.all(cards.map((card, index) => sendSync(selectInstance(index), token, [card])));

    expect(new Set((await sendSync(first, token)).body.cards)).toEqual(new Set(cards));
  });

  it('keep the newest version of a card', async () => {
    const token = await createAccountToken(api);
    const { id } = buildCard();
    const versions = [9, 3, 7, 1].map((day) => buildCard({ id, updatedAt: `2027-01-0${day}T08:00:00.000Z` }));

    await Promise.all(versions.map((card, index) => sendSync(selectInstance(index), token, [card])));

    expect((await sendSync(second, token)).body.cards).toEqual([versions[0]]);
  });
});

describe('published content', () => {
  const getTexts = (url: string) =>
    Promise.all([first, second].map(async (client) => (await client.get(url).expect(200)).text));

  it.each(['/courses', LESSON_URL, '/daily-read/current', '/daily-read/weeks'])(
    'replaces the cached %s on both instances',
    async (url) => {
      await api.publishFiles();
      await getTexts(url);

      await api.publishFiles({
        [LESSON_PATH]: LESSON_YAML.replace('A slow morning', 'Edited'),
        [WEEK_PATH]: buildWeekYaml().replace('Why rest?', 'Edited'),
      });

      expect(await getTexts(url)).toEqual([
        expect.stringContaining('Edited'),
        expect.stringContaining('Edited'),
      ]);
    },
  );

  it('stops serving cached free audio once its lesson is paid', async () => {
    await api.publishFiles();
    const { audioUrl } = (await first.get(LESSON_URL)).body;
    await second.get(audioUrl).expect(200);

    await api.publishFiles(PAID_LESSON);

    await second.get(audioUrl).expect(403);
  });

  it('has signed audio URLs that the other instance accepts', async () => {
    await api.publishFiles(PAID_LESSON);
    const token = await createSubscriberToken(first);

    const { audioUrl } = (await first.get(LESSON_URL).auth(token, BEARER)).body;

    await second.get(audioUrl).expect(200);
  });
});
