import { addSeconds } from 'date-fns/addSeconds';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buildCard, buildProfile } from '../../../dev/buildSyncRecords';
import { createFakeMailer } from '../../../dev/fakes/fakeMailer';
import {
  BEARER,
  createAccountToken,
  createInstallationToken,
  createSubscriberToken,
  createUniqueEmail,
} from '../../../test/createTestTokens';
import { setUpTestApi, TEST_NOW } from '../../../test/setUpTestApi';
import { rateLimits } from '../../db/schema/rateLimits';

const api = await setUpTestApi();
const { database, clock } = api;
const mailer = createFakeMailer(() => undefined);
const client = api.createClient({ mailer });

async function isTokenAccepted(token: string) {
  return (await client.get('/entitlement').auth(token, BEARER)).status !== 401;
}

async function requestCredentials(email = createUniqueEmail()) {
  await client.post('/auth/request').send({ email }).expect(204);
  return { email, code: mailer.findLastCode(email) };
}

/** Returns every row of every table as text. */
async function dumpDatabase(): Promise<string> {
  const { rows } = await database.$client.query(`SELECT schema_to_xml('public', true, false, '') AS dump`);
  return rows[0].dump;
}

describe('POST /installations', () => {
  it('issues a token that the API accepts', async () => {
    expect(await isTokenAccepted(await createInstallationToken(client))).toBe(true);
  });

  it('does not store the token', async () => {
    const token = await createInstallationToken(client);

    expect(await dumpDatabase()).not.toContain(token);
  });
});

it.each([
  ['/installations', 1000],
  ['/auth/request', 300],
])('limits POST %s to %i an hour for each IP address', async (path, limit) => {
  const ip = '192.0.2.1';
  const proxiedClient = api.createClient({ config: { ...api.dependencies.config, TRUST_PROXY_HOPS: 1 } });
  const postFromIp = () =>
    proxiedClient.post(path).set('X-Forwarded-For', ip).send({ email: createUniqueEmail() });
  await postFromIp();
  await database
    .update(rateLimits)
    .set({ usedCount: limit - 1 })
    .where(eq(rateLimits.subject, ip));

  const responses = [await postFromIp(), await postFromIp()];

  expect(responses).toMatchObject([{ ok: true }, { status: 429 }]);
});

describe('POST /auth/verify', () => {
  it('issues a token without an installation token', async () => {
    expect(await isTokenAccepted(await createAccountToken(api))).toBe(true);
  });

  it('revokes the installation token that it replaces', async () => {
    const installationToken = await createInstallationToken(client);

    await createAccountToken(api, createUniqueEmail(), installationToken);

    expect(await isTokenAccepted(installationToken)).toBe(false);
  });

  it('returns the same account for each spelling of an address', async () => {
    const first = await client.post('/auth/verify').send(await requestCredentials('mai@example.com'));
    clock.now = addSeconds(TEST_NOW, 60);

    const second = await client.post('/auth/verify').send(await requestCredentials(' Mai@Example.com '));

    expect(second.body).toEqual({ token: expect.any(String), accountId: first.body.accountId });
  });

  it('leaves the code usable after refusing an unknown token', async () => {
    const credentials = await requestCredentials();
    await client.post('/auth/verify').auth('unknown', BEARER).send(credentials).expect(401);

    const response = await client.post('/auth/verify').send(credentials);

    expect(response.status).toBe(200);
  });

  it('signs out the oldest of eleven installations', async () => {
    const email = createUniqueEmail();

    const tokens = [];
    for (let index = 0; index < 11; index++) tokens.push(await createAccountToken(api, email));

    expect(await Promise.all(tokens.map(isTokenAccepted))).toEqual([false, ...Array(10).fill(true)]);
  });
});

it('revokes only the caller’s token at sign-out', async () => {
  const email = createUniqueEmail();
  const phoneToken = await createAccountToken(api, email);
  const tabletToken = await createAccountToken(api, email);

  await client.post('/auth/sign-out').auth(phoneToken, BEARER).expect(204);

  expect(await isTokenAccepted(phoneToken)).toBe(false);
  expect(await isTokenAccepted(tabletToken)).toBe(true);
});

describe('DELETE /account', () => {
  const deleteAccount = (token: string) => client.delete('/account').auth(token, BEARER);

  it('leaves no copy of the account’s data in any table', async () => {
    const [card, profile, credentials] = [buildCard(), buildProfile(), await requestCredentials()];
    const subscriberToken = await createSubscriberToken(client, 'trial');
    const { body } = await client.post('/auth/verify').auth(subscriberToken, BEARER).send(credentials);
    await client
      .post('/sync')
      .auth(body.token, BEARER)
      .send({ cursor: 0, cards: [card], profile });
    const accountValues = [credentials.email, body.accountId, card.id, profile.id, 'fake:trial'];
    const listStoredValues = (dump: string) => accountValues.filter((value) => dump.includes(value));
    expect(listStoredValues(await dumpDatabase())).toEqual(accountValues);

    await deleteAccount(body.token).expect(204);

    expect(listStoredValues(await dumpDatabase())).toEqual([]);
  });

  it('revokes the tokens of the account’s other installations', async () => {
    const email = createUniqueEmail();
    const tabletToken = await createAccountToken(api, email);

    await deleteAccount(await createAccountToken(api, email));

    expect(await isTokenAccepted(tabletToken)).toBe(false);
  });

  it('leaves other accounts signed in', async () => {
    const otherToken = await createAccountToken(api);

    await deleteAccount(await createAccountToken(api)).expect(204);

    expect(await isTokenAccepted(otherToken)).toBe(true);
  });

  it('refuses a token without an account', async () => {
    const response = await deleteAccount(await createInstallationToken(client));

    expect(response.status).toBe(401);
  });
});
