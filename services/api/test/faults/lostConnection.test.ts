import { describe, expect, it, onTestFinished } from 'vitest';
import { buildCard } from '../../dev/buildSyncRecords';
import { openDatabase } from '../../src/db/database';
import { createAccountToken } from '../createTestTokens';
import { setUpTestAdmin } from '../setUpTestAdmin';
import { writeTestContent } from '../writeTestContent';
import { sendSync } from './sendSync';
import { startDatabaseProxy } from './startDatabaseProxy';

const api = await setUpTestAdmin();

async function startProxiedInstance() {
  const proxy = await startDatabaseProxy(api.environment.DATABASE_URL);
  const database = await openDatabase(proxy.url, api.dependencies.logger);
  onTestFinished(() => void database.$client.end());
  return { proxy, pool: database.$client, client: api.createClient({ database }) };
}

describe.each([
  'from "installations"',
  'begin',
  'for update',
  'insert into "cards"',
  'update "accounts"',
  'commit',
])('a sync that loses its connection at %s', (statement) => {
  const cards = [buildCard(), buildCard()];

  async function runInterruptedSync() {
    const { proxy, pool, client } = await startProxiedInstance();
    const token = await createAccountToken(api);
    proxy.setFailingStatement(statement);
    const response = await sendSync(client, token, cards);
    proxy.setFailingStatement(null);
    return { pool, client, token, response };
  }

  it('answers service_unavailable', async () => {
    const { response } = await runInterruptedSync();

    expect(response.body.error.code).toBe('service_unavailable');
  });

  it('stores each card once when it is repeated', async () => {
    const { client, token } = await runInterruptedSync();

    const response = await sendSync(client, token, cards);

    expect(response.body).toMatchObject({ cards, cursor: cards.length });
  });

  it('leaves no connection checked out of the pool', async () => {
    const { pool } = await runInterruptedSync();

    expect(pool.totalCount).toBe(pool.idleCount);
  });
});

describe.each(['/health', '/courses', '/dictionary?q=time'])('GET %s', (url) => {
  it('answers service_unavailable while the database is down', async () => {
    const { proxy, client } = await startProxiedInstance();
    proxy.stop();

    const response = await client.get(url);

    expect(response.body.error.code).toBe('service_unavailable');
  });

  it('recovers after a database restart', async () => {
    const { proxy, client } = await startProxiedInstance();
    await client.get(url).expect(200);
    proxy.stop();
    await client.get(url).expect(503);

    await proxy.restart();

    await client.get(url).expect(200);
  });
});

it('does not cache a lesson query that lost its connection', async () => {
  const { proxy, client } = await startProxiedInstance();
  await api.publishFiles();
  proxy.setFailingStatement('from "lessons"');
  await client.get('/lessons/a-slow-morning').expect(503);

  proxy.setFailingStatement(null);

  await client.get('/lessons/a-slow-morning').expect(200);
});

describe.each(['pg_advisory_lock', 'insert into "lessons"', 'insert into "dictionary_entries"'])(
  'a publication that loses its connection at %s',
  (statement) => {
    async function runInterruptedPublication() {
      const proxy = await startDatabaseProxy(api.environment.DATABASE_URL);
      proxy.setFailingStatement(statement);
      const baseDictionary = { version: statement, loadEntries: () => [] };
      return api
        .runAdmin(['publish', '--content', writeTestContent()], { databaseUrl: proxy.url, baseDictionary })
        .catch((error: Error) => error.message);
    }

    it('names the cause', async () => {
      expect(await runInterruptedPublication()).toMatch(/^The database connection was lost\./);
    });

    it('publishes nothing', async () => {
      await runInterruptedPublication();

      expect(await api.runAdmin(['show-status'])).toContain('Courses: 0');
    });
  },
);
